import { Refusal } from '../../core/rules/index.js';
import { explain, STATUS_CODES } from '../text/index.js';

export const statusCodeOf = refusal => STATUS_CODES[refusal.code] ?? 422;

/** Any error as a refusal that is safe to show. Our own faults are logged. */
export function asRefusal(error, request) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    return new Refusal('BAD_REQUEST', { cause: error.message });
  }
  if (error.code?.startsWith?.('FST_') && error.statusCode < 500) {
    return error.statusCode === 413
      ? new Refusal('BODY_TOO_LARGE')
      : new Refusal('BAD_REQUEST', { cause: error.message });
  }
  request.log.error({ err: error }, 'call failed');
  return new Refusal('SERVER_ERROR');
}

export function sendRefusal(error, request, reply) {
  const refusal = asRefusal(error, request);
  return reply.code(statusCodeOf(refusal)).send(explain(request.t, refusal));
}

/** Someone else's id gets the same answer as one that does not exist. */
export function orNotFound(row) {
  if (!row) {
    throw new Refusal('NOT_FOUND');
  }
  return row;
}

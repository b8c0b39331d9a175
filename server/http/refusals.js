import { Refusal } from '../../core/rules/index.js';
import { explain } from '../text/index.js';

const STATUS_CODES = {
  BAD_REQUEST: 400,
  BODY_TOO_DEEP: 400,
  KEY_REQUIRED: 400,
  SIGNED_OUT: 401,
  NOT_FOUND: 404,
  KEY_IN_USE: 409,
  KEY_CLOSED: 410,
  BODY_TOO_LARGE: 413,
  TOO_MANY_CALLS: 429,
  CODE_TOO_SOON: 429,
  CODES_PER_NUMBER: 429,
  CODES_PER_ADDRESS: 429,
  REQUESTS_SENT: 429,
  REQUESTS_RECEIVED: 429,
  REQUESTS_TO_PAYER: 429,
  SERVER_ERROR: 500,
  TEXT_NOT_SENT: 503,
};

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
export function found(row) {
  if (!row) {
    throw new Refusal('NOT_FOUND');
  }
  return row;
}

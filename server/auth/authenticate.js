import { Refusal } from '../../core/rules/index.js';
import { requireSession } from './sessions.js';

// Until a guardian agrees, a child may read, say no, leave, and settle money that has already moved.
const OPEN_TO_A_CHILD = [
  'consent',
  'guardian',
  'sign-out',
  'load',
  'loaded',
  'debit',
  'debited',
  'cancel',
  'abandon',
  'refund-as-reward',
  'withdraw',
  'decline',
  'block',
];

const needsGuardian = ({ user, method, routeOptions }) =>
  user.consent === 'GUARDIAN_NEEDED' &&
  !['GET', 'HEAD', 'DELETE'].includes(method) &&
  !OPEN_TO_A_CHILD.includes(routeOptions.url.split('/').at(-1));

/** The hook in front of every call that needs a bearer token. Sets `request.user`. */
export const authenticate = ctx => async (request, reply) => {
  reply.header('cache-control', 'no-store');
  const [, token] = /^Bearer (.+)$/i.exec(request.headers.authorization) ?? [];
  request.user = await requireSession(ctx, token, request.lang);
  if (needsGuardian(request)) {
    throw new Refusal('GUARDIAN_NEEDED');
  }
};

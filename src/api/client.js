import account from './resources/account.js';
import payments from './resources/payments.js';
import recharges from './resources/recharges.js';
import requests from './resources/requests.js';
import rewards from './resources/rewards.js';
import shop from './resources/shop.js';
import stops from './resources/stops.js';
import wallet from './resources/wallet.js';

export const CALLS = {
  ...account,
  ...payments,
  ...recharges,
  ...requests,
  ...rewards,
  ...shop,
  ...stops,
  ...wallet,
};

/** The server said no. `message` is for the user, in their language. */
export const refused = ({ code, message, field }) =>
  Object.assign(new Error(message), { code, field, fromServer: true });

/** No answer, or a broken one: the call may or may not have been carried out. */
export const unanswered = (code = 'NO_REPLY') =>
  Object.assign(new Error(code), { code, unanswered: true });

/** An error as plain data. `fromServer` means that `message` is for the user. */
export const plainError = ({ code, message, field, fromServer }) => ({
  code,
  message,
  field,
  fromServer,
});

/**
 * The client interface: `client.payRecharge({ id, key, ...fields })`. `id` goes in
 * the path, `key` is the Idempotency-Key, and the rest is the query or the body.
 * Each call resolves to the reply, or rejects as `refused` or `unanswered`.
 */
export function buildClient(send) {
  const functions = Object.entries(CALLS).map(([name, route]) => {
    const [method, path] = route.split(' ');
    const call = ({ id, key, ...fields } = {}) => {
      const url = path.replace(':id', encodeURIComponent(id));
      return send({ name, method, url, key, fields });
    };
    return [name, call];
  });
  return Object.fromEntries(functions);
}

import { initialise, relay, selectPurse } from '../../core/card/index.js';
import { described, testDetails } from './testServer.js';

export const byCard = {
  method: 'CREDIT_CARD',
  details: testDetails('CREDIT_CARD'),
};

export const rechargeBody = (card, choice) => ({
  card: described(card),
  amount: 10000,
  rewardPart: 0,
  method: 'CREDIT_CARD',
  ...choice,
});

/** Creates a recharge and pays it. Resolves to the last reply: the recharge or a refusal. */
export async function recharge(user, card, options = {}) {
  const { details, save, savedMethodId, ...choice } = options;
  const body = rechargeBody(card, choice);
  const created = await user.post('/recharges', body);
  return created.id
    ? user.post(`/recharges/${created.id}/pay`, {
        details: details ?? testDetails(body.method),
        save,
        savedMethodId,
      })
    : created;
}

export const ask = (requester, payer, card, extra) =>
  requester.post('/requests', {
    payerPhone: payer.phone,
    card: described(card),
    amount: 10000,
    ...extra,
  });

/** Holds the card and initialises: the `tap` to post, and `send` for the card's next command. */
export async function hold(card, amount = 10000, operation = 'LOAD') {
  const { transceive } = card.enterField();
  const { selectReply } = await selectPurse(transceive, card.aid);
  const { initReply } = await initialise(transceive, operation, amount);
  return {
    tap: { selectReply, initReply },
    send: command => relay(transceive, command),
  };
}

/** Gets as far as holding the write command, which `write()` then gives to the card. */
export async function beginLoad(user, card, { id, amount }) {
  const { tap, send } = await hold(card, amount);
  const reply = await user.post(`/recharges/${id}/load`, tap);
  return { ...reply, tap, send, write: () => send(reply.command) };
}

export async function load(user, card, paid) {
  const proof = await (await beginLoad(user, card, paid)).write();
  return user.post(`/recharges/${paid.id}/loaded`, { proof });
}

/** Stands in for one function of a provider until the test ends. */
export function replace(t, provider, name, standIn) {
  const real = provider[name];
  return t.mock.method(provider, name, (...args) => standIn(real, ...args));
}

export const times = (count, work) =>
  Promise.all(Array.from({ length: count }, (_, n) => work(n)));

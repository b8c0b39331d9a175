import { randomUUID } from 'node:crypto';
import { described, testDetails } from '../../../server/testing/testServer.js';
import { createHttpClient } from '../../api/httpClient.js';
import { createMoneyFlows } from '../money.js';
import { injectAdapter } from './injectAdapter.js';

const never = new Promise(() => {});

/**
 * The app's real client and money flows for a signed-in user, on a network that a
 * test can break: `phone.interfere = (route, deliver) => …` sees each call, such
 * as 'POST /recharges/:id/pay', and stands in for it.
 */
export function createTestPhone(server, user) {
  const disk = new Map();
  const deliverToServer = injectAdapter(() => server.app);
  const phone = { disk, written: [], calls: [], callsWhileHeld: 0 };
  let nextTap;
  let isHeld = false;

  const client = createHttpClient({
    baseURL: 'https://localhost',
    getToken: () => user.token,
    getLanguage: () => 'en',
    onReachable() {},
    onSignedOut() {},
    async adapter(config) {
      const path = config.url.replace(/[0-9a-f-]{36}/, ':id');
      const route = `${config.method.toUpperCase()} ${path}`;
      const deliver = () => deliverToServer(config);
      phone.calls.push({ route, key: config.headers['Idempotency-Key'] });
      phone.callsWhileHeld += isHeld;
      return phone.interfere ? phone.interfere(route, deliver) : deliver();
    },
  });

  function restart() {
    phone.interfere = null;
    phone.flows = createMoneyFlows({
      client,
      userId: user.id,
      newKey: randomUUID,
      now: server.ctx.now,
      onWritten: write => phone.written.push(write),
      storage: {
        getItem: async key => disk.get(key) ?? null,
        setItem: async (key, text) => disk.set(key, text),
        removeItem: async key => disk.delete(key),
      },
      async withCard(work) {
        isHeld = true;
        phone.field = nextTap();
        return work(phone.field.transceive).finally(() => (isHeld = false));
      },
    });
  }
  restart();

  const on = (pattern, fault) => {
    phone.interfere = (route, deliver) =>
      pattern.test(route) ? fault(deliver) : deliver();
  };
  const lost = () => Promise.reject(new Error('Network Error'));
  const write = flow => (subject, card, pull) => {
    nextTap = () => card.enterField(pull);
    return phone.flows[flow](subject, { aid: card.aid });
  };
  const pay = (card, choice) =>
    phone.flows.payRecharge({
      card: described(card),
      amount: 10000,
      method: 'CREDIT_CARD',
      details: testDetails('CREDIT_CARD'),
      ...choice,
    });

  return Object.assign(phone, {
    client,
    restart,
    pay,
    load: write('load'),
    debit: write('debit'),
    loseCalls: pattern => on(pattern, lost),
    loseReplies: pattern => on(pattern, deliver => deliver().then(lost, lost)),

    /** Runs `flow` until the matching call has reached the server, then kills the app. */
    async killAfter(pattern, flow) {
      await new Promise(resolve => {
        on(pattern, deliver =>
          deliver()
            .then(resolve)
            .then(() => never),
        );
        flow();
      });
      restart();
    },

    /** Pays, and resolves to the PAID recharge. */
    paidRecharge: async (card, choice) =>
      client.getRecharge({ id: (await pay(card, choice)).rechargeId }),

    /** An ordinary scan's part: whatever is waiting for this card. */
    tap: async (card, pull) =>
      phone.flows.finishWaiting(
        card.enterField(pull).transceive,
        card,
        await client.getAccount(),
      ),
  });
}

import { randomUUID } from 'node:crypto';
import {
  described,
  testDetails,
} from '../../../../server/testing/testServer.js';
import { createHttpClient } from '../../../api/httpClient.js';
import { injectAdapter } from '../../../flows/testing/injectAdapter.js';
import {
  debitCard,
  loadCard,
  payRecharge,
  poll,
  selectItem,
  selectNotices,
} from '../index.js';
import { openMoneyStore } from './moneyStore.js';

const never = new Promise(() => {});
const lost = () => Promise.reject(new Error('Network Error'));

export const payingBy = (method, outcome) => ({
  method,
  details: testDetails(method, outcome),
});

/**
 * The app's real client and follower for a signed-in user, on a network that a test
 * can break: `phone.interfere = (route, deliver) => …` sees each call, such as
 * 'POST /recharges/:id/pay', and stands in for it. Timers fire only on `fireTimers`.
 */
export async function openTestPhone(server, user, disk = new Map()) {
  const deliverToServer = injectAdapter(() => server.app);
  const timers = new Set();
  const phone = { disk, timers, written: [], calls: [], callsWhileHeld: 0 };
  let store;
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

  /** Starts the app afresh on the same disk, and makes no call. */
  async function restart() {
    phone.interfere = null;
    timers.clear();
    store = await openMoneyStore({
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
      async withCard(work, { card, pull }) {
        isHeld = true;
        phone.field = card.enterField(pull);
        return work(phone.field.transceive).finally(() => (isHeld = false));
      },
      setTimeout(fire, pause) {
        const timer = { fire, pause };
        timers.add(timer);
        return timer;
      },
      clearTimeout: timer => timers.delete(timer),
    });
  }
  await restart();

  const run = thunk => store.dispatch(thunk);
  const select = (selector, ...args) => selector(store.getState(), ...args);
  const on = (pattern, fault) => {
    phone.interfere = (route, deliver) =>
      pattern.test(route) ? fault(deliver) : deliver();
  };

  return Object.assign(phone, {
    client,
    restart,
    run,
    select,
    poll: () => run(poll()),
    item: id => select(selectItem, id),

    /** Home's banners, each as "READY 10000". */
    notices: () =>
      select(selectNotices).map(({ stage, amount }) => `${stage} ${amount}`),

    pay: (card, choice) =>
      run(
        payRecharge({
          card: described(card),
          amount: 10000,
          ...payingBy('CREDIT_CARD'),
          ...choice,
        }),
      ),

    /** Holds `card`, pulled away as `pull` says, for all that waits for `number`. */
    load: (card, pull, { number, aid } = card) =>
      run(loadCard({ number, aid, card, pull })),
    debit: (order, card, pull) =>
      run(debitCard(order.id, { aid: card.aid, card, pull })),

    loseCalls: (pattern = /./) => on(pattern, lost),
    loseReplies: pattern => on(pattern, deliver => deliver().then(lost, lost)),
    reconnect() {
      phone.interfere = null;
      return phone.poll();
    },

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
      await restart();
    },

    /** Has the server answer `flow`'s matching call. Resolves to what lets that reply arrive. */
    delayReply: (pattern, flow) =>
      new Promise(resolve => {
        on(pattern, async deliver => {
          phone.interfere = null;
          const reply = await deliver();
          await new Promise(arrive => resolve(() => arrive() ?? running));
          return reply;
        });
        const running = flow();
      }),

    /** Fires the timers set for at most `pause`. Resolves to the calls that they made. */
    async fireTimers(pause) {
      const before = phone.calls.length;
      for (const timer of [...timers]) {
        if (timer.pause <= pause && timers.delete(timer)) {
          await timer.fire();
        }
      }
      return phone.calls.slice(before).map(({ route }) => route);
    },
  });
}

/** A new user with a phone, and a card that holds `balance`. */
export async function newCommuter(server, { rewardCash, balance = 5000 } = {}) {
  const user = await server.signIn({ rewardCash });
  return {
    user,
    phone: await openTestPhone(server, user),
    card: server.newCard({ balance }),
    statuses: async () =>
      (await user.get('/recharges')).items.map(({ status }) => status),
  };
}

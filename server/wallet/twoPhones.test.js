import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { openTestPhone } from '../../src/store/money/testing/testPhone.js';
import wallet, {
  editWallet,
  exchangeEdits,
  selectCopy,
  selectItemsOf,
} from '../../src/store/walletCopies.js';
import { serverForThisFile } from '../testing/testServer.js';

const server = serverForThisFile();

/** The app's own wallet slice and client. A call lasts until `hangUp`. */
async function walletPhone(user) {
  const network = await openTestPhone(server, user);
  const extraArgument = { newKey: randomUUID, server: network };
  const store = configureStore({
    reducer: { wallet },
    middleware: defaults => defaults({ thunk: { extraArgument } }),
  });
  const lost = () => Promise.reject(new Error('Network Error'));
  const delayed = [];
  let hangUp = async () => {};

  return {
    items: () => selectItemsOf(store.getState(), user.id),
    unsent: () => selectCopy(store.getState(), user.id).edits,
    edit: (seen, fields) => store.dispatch(editWallet(user.id, seen, fields)),
    hangUp: () => hangUp(),
    deliverLate: () => delayed.shift()?.(),

    async call(fate) {
      await hangUp();
      await new Promise(handled => {
        network.interfere = async (_route, deliver) => {
          const reply = fate.endsWith('CALL') ? null : await deliver();
          if (fate === 'LATE_CALL') {
            delayed.push(deliver);
          }
          await new Promise(release => {
            hangUp = () => release() ?? ended;
            handled();
          });
          return fate === 'ANSWERED' ? reply : lost();
        };
        const ended = store
          .dispatch(exchangeEdits(user.id))
          .catch(error => assert.ok(error.unanswered, error));
      });
    },
  };
}

const step = fc.record({
  phone: fc.nat(1),
  pick: fc.nat(2),
  does: fc.constantFrom(
    ...['add', 'change', 'change', 'delete'],
    ...['call', 'call', 'hangUp', 'hangUp', 'deliverLate'],
  ),
  fate: fc.constantFrom(
    ...['ANSWERED', 'ANSWERED', 'LOST_REPLY', 'LOST_CALL', 'LATE_CALL'],
  ),
});

async function play(steps) {
  const user = await server.signIn();
  const phones = [await walletPhone(user), await walletPhone(user)];
  // Every version typed, less those that someone saw and replaced or deleted.
  const standing = new Set();
  let typed = 0;

  function edit(phone, seen, isDelete) {
    const name = `Version ${++typed}`;
    const rest = { kind: 'COUPON', format: 'QR', barcode: 'A', expiry: null };
    standing.delete(seen?.name);
    if (!isDelete) {
      standing.add(name);
    }
    phone.edit(seen, isDelete ? null : { name, ...rest });
  }

  async function settle() {
    for (const phone of [...phones, phones[0]]) {
      await phone.call('ANSWERED');
      await phone.hangUp();
    }
  }

  edit(phones[0]);
  await settle();
  for (const { phone: which, does, pick, fate } of steps) {
    const phone = phones[which];
    const seen = phone.items()[pick % phone.items().length];
    if (does === 'add') {
      edit(phone);
    } else if (phone[does]) {
      await phone[does](fate);
    } else if (seen) {
      edit(phone, seen, does === 'delete');
    }
  }
  await settle();

  const [first, second] = phones.map(phone => phone.items());
  assert.deepEqual(first, second);
  assert.deepEqual(first.map(item => item.name).sort(), [...standing].sort());
  assert.equal(new Set(first.map(item => item.id)).size, first.length);
  assert.deepEqual(
    phones.flatMap(phone => phone.unsent()),
    [],
  );
}

it('two phones on a bad network lose no edit, and double none', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 50 }), play),
    {
      seed: 20270106,
      numRuns: 60,
    },
  ));

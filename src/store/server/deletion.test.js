import { createSimulatedCard } from '../../../core/simulator/index.js';
import { createMemoryClient } from '../../api/memoryClient';
import records from '../../api/memoryRecords';
import { selectCards } from '../cards';
import { selectErasure } from '../erasure';
import { fetchAccount } from '../money/index.js';
import { startApp } from '../testing/phone';
import { saveWalletItem, selectWalletItems } from '../wallet';
import { deleteAccount } from './deletion';
import { selectProfile, selectSessionExpired, signedIn } from './session';
import { syncWallet } from './wallet';

// The query cache sets timers that would outlive the tests.
jest.useFakeTimers({ advanceTimers: true });

const profile = records.updateProfile;
const coupon = name => ({ kind: 'COUPON', name, format: 'QR', barcode: 'A' });
const everything = app => JSON.stringify([...app.storage.items]);

async function usedPhone(script) {
  let hooks;
  const app = await startApp(undefined, {
    createClient: given => (hooks = given) && createMemoryClient(script),
    readToken: async () => 'token',
    clearToken: async () => {},
  });
  const card = createSimulatedCard();
  await app.run(signedIn({ ...profile, id: 'someone-else' }));
  await app.run(saveWalletItem(coupon('THEIRS')));
  await app.run(signedIn(profile));
  await app.run(fetchAccount());
  await app.run(saveWalletItem(coupon('MINE')));
  await app.tap(card);
  app.storage.items.set(`journal:${profile.id}`, '{"version":1,"entries":[]}');
  return { ...app, card, hooks };
}

function expectErased(app) {
  const traces = [
    profile.id,
    profile.phone.slice(1),
    app.card.number,
    'MINE',
    'history:',
  ];
  expect(everything(app)).not.toMatch(new RegExp(traces.join('|')));
  expect(everything(app)).toContain('THEIRS');
  expect(app.select(selectErasure)).toBe('CLEAN');
}

test('deletion erases this account from the phone, and no other', async () => {
  const app = await usedPhone({ syncWallet: { delayMs: 20 } });
  const lateReply = app.run(syncWallet());
  await app.run(deleteAccount());
  await lateReply;
  expectErased(app);
});

test('a phone that hears of a deletion made elsewhere erases it too', async () => {
  const app = await usedPhone();
  const hear = () => app.hooks.onSignedOut('token', 'ACCOUNT_DELETED');
  await app.run(() => Promise.all([hear(), hear()]));
  expectErased(app);
  expect(app.select(selectSessionExpired)).toBe(false);
});

test('deletion also takes what was damaged', async () => {
  const { storage } = await usedPhone();
  storage.items.set('slice:wallet', '{"copies":"MINE');
  const app = await startApp(storage, { clearToken: async () => {} });
  await app.run(deleteAccount());
  expect(everything(app)).not.toContain('MINE');
});

test('a deletion that the server did not confirm erases nothing', async () => {
  const app = await usedPhone({ deleteAccount: { fail: true } });

  await expect(app.run(deleteAccount())).rejects.toThrow('NO_REPLY');

  expect(app.select(selectProfile)).toEqual(profile);
  expect(app.select(selectCards)).toHaveLength(1);
  expect(app.select(selectWalletItems)).toMatchObject([{ name: 'MINE' }]);
});

test('it says so when storage keeps something, and still ends the session', async () => {
  const app = await usedPhone();
  app.storage.failWrites = /^history:/;
  await app.run(deleteAccount());
  expect(app.select(selectErasure)).toBe('LEFTOVERS');
  expect(app.select(selectProfile)).toBeNull();
});

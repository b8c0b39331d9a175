import { createSimulatedCard } from '../../../core/simulator/index.js';
import { createMemoryClient } from '../../api/memoryClient';
import records from '../../api/memoryRecords';
import { selectCards } from '../cards';
import { startApp } from '../testing/phone';
import { saveWalletItem, selectWalletItems } from '../wallet';
import { deleteAccount } from './deletion';
import { selectProfile, signedIn } from './session';
import { syncWallet } from './wallet';

const profile = records.updateProfile;
const coupon = name => ({ kind: 'COUPON', name, format: 'QR', barcode: 'A' });
const everything = app => JSON.stringify([...app.storage.items]);

async function usedPhone(script) {
  const app = await startApp(undefined, {
    createClient: () => createMemoryClient(script),
    clearToken: async () => {},
  });
  await app.run(signedIn({ ...profile, id: 'someone-else' }));
  await app.run(saveWalletItem(coupon('THEIRS')));
  await app.run(signedIn(profile));
  await app.run(saveWalletItem(coupon('MINE')));
  await app.tap(createSimulatedCard());
  app.storage.items.set(`journal:${profile.id}`, '{"version":1,"entries":[]}');
  return app;
}

test('deletion erases this account from the phone, and no other', async () => {
  const app = await usedPhone({ syncWallet: { delayMs: 20 } });
  const lateReply = app.run(syncWallet());

  expect(await app.run(deleteAccount(() => {}))).toBe(true);
  await lateReply;

  expect(everything(app)).not.toMatch(/MINE|history:|journal:/);
  expect(everything(app)).not.toContain(profile.id);
  expect(everything(app)).toContain('THEIRS');
});

test('a deletion that the server did not confirm erases nothing', async () => {
  const app = await usedPhone({ deleteAccount: { fail: true } });

  await expect(app.run(deleteAccount(() => {}))).rejects.toThrow('NO_REPLY');

  expect(app.select(selectProfile)).toEqual(profile);
  expect(app.select(selectCards)).toHaveLength(1);
  expect(app.select(selectWalletItems)).toMatchObject([{ name: 'MINE' }]);
});

test('it says so when storage keeps something, and still ends the session', async () => {
  const app = await usedPhone();
  app.storage.failWrites = /^history:/;

  expect(await app.run(deleteAccount(() => {}))).toBe(false);
  expect(app.select(selectProfile)).toBeNull();
});

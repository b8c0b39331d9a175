import { createSimulatedCard } from '../../../core/simulator/index.js';
import { createMemoryClient } from '../../api/memoryClient';
import records from '../../api/memoryRecords';
import { selectCards } from '../cards';
import { startApp } from '../testing/phone';
import { saveWalletItem, selectWalletItems } from '../wallet';
import { deleteAccount, deletionApi } from './deletion';
import { selectProfile, signedIn } from './session';
import { syncWallet } from './wallet';

// The query cache sets timers that would outlive the tests.
jest.useFakeTimers({ advanceTimers: true });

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

test('what is at stake counts every page, and leaves out gifts and settled money', async () => {
  const recharges = [
    { status: 'PAID', amount: 10000 },
    { status: 'PAID', amount: 1000, refund: {} },
    { status: 'CREATED', amount: 2000 },
    { status: 'LOADING', amount: 5000 },
  ];
  const orders = [{ status: 'DEBITING', amount: 300 }];
  const own = { status: 'ACTIVE' };
  const gift = { ...own, recipientPhone: '+821020002000' };
  const app = await startApp(undefined, {
    createClient: () => ({
      ...createMemoryClient({
        getAccount: { reply: { ...records.getAccount, recharges, orders } },
      }),
      listVouchers: async ({ before }) =>
        before
          ? { items: [own, { status: 'USED' }], next: null }
          : { items: [own, gift], next: 'more' },
    }),
  });
  await app.run(signedIn(profile));

  const { data } = await app.run(
    deletionApi.endpoints.deletionStakes.initiate(),
  );

  expect(data).toEqual({
    rewardCash: 3000,
    requestsSent: 1,
    requestsWaiting: 1,
    ownVouchers: 2,
    toRefund: 10000,
    unsettled: 5300,
  });
});

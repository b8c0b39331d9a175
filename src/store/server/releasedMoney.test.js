import { createMemoryClient } from '../../api/memoryClient';
import { poll, selectJournalDamaged, selectNotices } from '../money/index.js';
import { selectStorageTrouble } from '../storageTrouble';
import { createMemoryStorage, startApp } from '../testing/phone';
import stored from '../testing/releasedMoney.json';
import { selectProfile, selectService } from './session';

// What the first release stored, as version 1 of the session and the journal, after:
// paying ₩3,000; a torn ₩3,000 shop debit; loading ₩4,000 with its proof undelivered;
// and paying ₩10,000 with no reply.
function releasedStorage() {
  const storage = createMemoryStorage();
  storage.items = new Map(Object.entries(stored));
  return storage;
}

const shownBy = app =>
  app
    .select(selectNotices)
    .map(({ kind, stage, amount, proofPending }) =>
      [kind, stage, amount, proofPending && 'on the card']
        .filter(Boolean)
        .join(' '),
    )
    .sort();

test("the first release's session and journal open whole, and again after a restart", async () => {
  const first = await startApp(releasedStorage());
  const second = await startApp(first.storage);

  for (const app of [first, second]) {
    expect(app.select(selectProfile).phone).toBe('+821020001000');
    expect(app.select(selectService).sandbox).toBe(true);
    expect(app.select(selectStorageTrouble)).toBeNull();
    expect(app.select(selectJournalDamaged)).toBe(false);
    expect(shownBy(app)).toEqual([
      'ORDER UNCONFIRMED 3000',
      'RECHARGE CHECKING',
      'RECHARGE READY 3000',
      'RECHARGE UNCONFIRMED 4000 on the card',
    ]);
  }
});

test("the first release's proof is delivered, and its payment's key looked up", async () => {
  const client = createMemoryClient();
  const app = await startApp(releasedStorage(), { createClient: () => client });
  const journalKey = `journal:${app.select(selectProfile).id}`;
  const [{ attemptId, proof }, { key }] = JSON.parse(
    stored[journalKey],
  ).entries;

  await app.run(poll());

  expect(client.sent.slice(0, 2)).toMatchObject([
    { name: 'proveLoad', fields: { attemptId, proof } },
    { name: 'closeKey', url: `/keys/${key}` },
  ]);
  expect(app.storage.items.has(journalKey)).toBe(false);
});

import { spendingByMonth } from '../../core/card/index.js';
import version1 from '../../core/card/testing/version1.json';
import {
  createSimulatedCard,
  restoreCard,
} from '../../core/simulator/index.js';
import { HANPAY } from '../../core/simulator/invented.js';
import {
  cardRenamed,
  cardWritten,
  forgetAllCards,
  forgetCard,
  refreshDigests,
  selectCard,
  selectCards,
} from './cards';
import { loadHistory, loadWholeHistory } from './histories';
import { serviceFetched } from './server/session';
import { discardCorrupt, saveAgain } from './storageTrouble';
import { createMemoryStorage, startApp } from './testing/phone';

const rideTimes = (card, times) =>
  Array.from({ length: times }, () => card.ride());

async function rideAndTap(app, card, scans) {
  for (let scan = 0; scan < scans; scan++) {
    rideTimes(card, 9);
    await app.tap(card);
  }
}

async function ridesAfterRestart({ storage }, { number }) {
  const history = await (await startApp(storage)).run(loadWholeHistory(number));
  return history.rides.length;
}

test('a card, its nickname and its history are there after a restart', async () => {
  const card = createSimulatedCard({ balance: 20000 });
  rideTimes(card, 2);
  const first = await startApp();
  const result = await first.tap(card);
  await first.run(cardRenamed(card.number, '출근 <b>'));

  const app = await startApp(first.storage);

  expect(app.select(selectCard, card.number)).toMatchObject({
    nickname: '출근 <b>',
    type: 'TMONEY',
    capability: 'FULL',
    lastBalance: 16900,
    snapshot: { balance: 16900, rawHash: result.rawHash },
  });
  expect(await app.run(loadHistory(card.number))).toEqual(result);
});

test('start-up reads no history, and what it reads does not grow with rides', async () => {
  const card = createSimulatedCard({ balance: 400000 });
  const first = await startApp();
  const sizes = [];
  for (let scans = 0; scans < 10; scans++) {
    rideTimes(card, 9);
    await first.tap(card);
    sizes.push(first.storage.items.get('slice:cards').length);
  }
  first.storage.reads = [];

  const app = await startApp(first.storage);

  expect(app.storage.reads.filter(key => /history/.test(key))).toEqual([]);
  expect(sizes[9]).toBeLessThan(sizes[0] * 1.1);
  expect((await app.run(loadWholeHistory(card.number))).rides).toHaveLength(90);
});

test('a later read keeps the id and nickname, and moves the card to the front', async () => {
  let clock = Date.parse('2027-01-06T00:00:00Z');
  const app = await startApp(undefined, {
    now: () => new Date((clock += 1000)),
  });
  const [one, other] = [1, 2].map(seed => createSimulatedCard({ seed }));
  await app.tap(one);
  await app.run(cardRenamed(one.number, 'Mine'));
  const { id } = app.select(selectCard, one.number);
  await app.tap(other);

  await app.tap(one);

  expect(app.select(selectCards)).toMatchObject([
    { number: one.number, id, nickname: 'Mine' },
    { number: other.number, nickname: null },
  ]);
});

test('a read torn at any command leaves the saved card as it was', async () => {
  const card = createSimulatedCard({ balance: 20000 });
  const app = await startApp();
  await app.tap(card);
  const saved = new Map(app.storage.items);
  rideTimes(card, 2);

  for (let leaveAfter = 1; leaveAfter <= 10; leaveAfter++) {
    await expect(app.tap(card, { leaveAfter })).rejects.toMatchObject({
      code: 'CARD_MOVED',
    });
  }

  expect(app.storage.items).toEqual(saved);
  expect(app.select(selectCard, card.number).lastBalance).toBe(20000);
});

test('our own load shows at once, and once only after the next read', async () => {
  const card = createSimulatedCard({ balance: 1000 });
  const first = await startApp();
  await first.tap(card);
  card.topUp(5000);
  const { terminal } = card.books().pop();
  const at = '2027-01-06T01:02:03.000Z';
  const load = { kind: 'RECHARGE', amount: 5000, at };
  const app = await startApp(first.storage);

  await app.run(
    cardWritten({
      ...load,
      number: card.number,
      terminal,
      balanceAfter: 6000,
      balance: 6000,
      readAt: new Date().toISOString(),
    }),
  );

  expect(app.select(selectCard, card.number)).toMatchObject({
    lastBalance: 6000,
    recent: [load, { amount: 1000 }],
  });
  expect((await app.tap(card)).txns).toMatchObject([load, { amount: 1000 }]);
});

test('a load confirmed late does not replace a newer balance', async () => {
  const card = createSimulatedCard({ balance: 1000 });
  card.topUp(5000);
  const { number } = card;
  const { terminal } = card.books().pop();
  card.pay(2000);
  const app = await startApp();
  await app.tap(card);
  const at = '2026-01-06T01:02:03.000Z';
  const load = { kind: 'RECHARGE', amount: 5000, balanceAfter: 6000, at };

  await app.run(
    cardWritten({ ...load, number, terminal, balance: 6000, readAt: at }),
  );

  expect(app.select(selectCard, number)).toMatchObject({
    lastBalance: 4000,
    recent: [{ amount: 2000 }, load, { amount: 1000 }],
  });
});

test('a forgotten card leaves nothing on the phone', async () => {
  const card = createSimulatedCard({ balance: 100000 });
  const app = await startApp();
  await rideAndTap(app, card, 5);

  await app.run(forgetCard(card.number));

  expect(JSON.stringify([...app.storage.items])).not.toContain(card.number);
});

test('a card whose history cannot be erased stays listed', async () => {
  const card = createSimulatedCard();
  const app = await startApp();
  await app.tap(card);
  app.storage.failWrites = /history/;

  await expect(app.run(forgetCard(card.number))).rejects.toThrow();

  expect(app.select(selectCards)).toHaveLength(1);
});

test('forgetting all cards also erases histories that no card lists', async () => {
  const card = createSimulatedCard({ balance: 100000 });
  const first = await startApp();
  await rideAndTap(first, card, 5);
  first.storage.items.set('slice:cards', `{${card.number}`);
  const app = await startApp(first.storage);

  await app.run(forgetAllCards());

  expect(JSON.stringify([...app.storage.items])).not.toContain(card.number);
});

describe('a long history', () => {
  let card;
  let app;

  beforeEach(async () => {
    card = createSimulatedCard({ balance: 400000 });
    const first = await startApp();
    await rideAndTap(first, card, 8);
    app = await startApp(first.storage);
  });

  test('is scanned without its older pages, and still adds up whole', async () => {
    await rideAndTap(app, card, 3);

    expect(app.storage.reads.filter(key => /history:\d+:/.test(key))).toEqual(
      [],
    );
    expect((await app.run(loadHistory(card.number))).hasOlder).toBe(true);
    const whole = await app.run(loadWholeHistory(card.number));
    expect(whole.rides).toHaveLength(99);
    expect(app.select(selectCard, card.number).spending).toEqual(
      spendingByMonth(whole),
    );
  });

  test('loses nothing while its pages cannot be written', async () => {
    app.storage.failWrites = /history:\d+:/;
    await rideAndTap(app, card, 4);

    expect(await ridesAfterRestart(app, card)).toBe(108);
  });

  test('keeps its pages while its recent part cannot be read', async () => {
    app.storage.failReads = /history/;
    await rideAndTap(app, card, 6);
    await app.run(saveAgain());
    app.storage.failReads = null;

    expect(await ridesAfterRestart(app, card)).toBe(72);
  });

  test('shows a hole where a damaged page was given up', async () => {
    app.storage.items.set(`history:${card.number}:1`, '[{');
    await expect(app.run(loadWholeHistory(card.number))).rejects.toThrow();

    await app.run(discardCorrupt());

    const { rides, holes } = await app.run(loadWholeHistory(card.number));
    expect(holes).toMatchObject([{ spent: (72 - rides.length) * 1550 }]);
  });
});

test('a Hanpay that was read before its type was known can then be recharged', async () => {
  const [hanpay, other] = ['HANPAY', 'OTHER'].map(type =>
    createSimulatedCard({ type }),
  );
  const app = await startApp();
  await app.tap(hanpay);
  await app.tap(other);

  await app.run(serviceFetched({ cardTypes: [HANPAY] }));

  expect(app.select(selectCard, hanpay.number)).toMatchObject({
    type: 'HANPAY',
    capability: 'FULL',
  });
  expect(app.select(selectCard, other.number).capability).toBe('READ_ONLY');
  expect((await app.tap(hanpay)).type).toBe('HANPAY');
});

test('a nickname that is too long is refused, not cut', () => {
  expect(() => cardRenamed('1', '가'.repeat(21))).toThrow('TEXT_TOO_LONG');
});

test('what version 1 stored opens whole, repaired, and reads on', async () => {
  const [commuter, busan, hanpay] = Object.values(version1.cards).map(
    restoreCard,
  );
  const storage = createMemoryStorage();
  storage.items = new Map(Object.entries(version1.stored));
  const now = () => new Date('2027-01-07T03:00:00Z');
  const app = await startApp(storage, { now });

  await app.run(refreshDigests());
  await app.run(serviceFetched({ cardTypes: [HANPAY] }));

  expect(app.select(selectCard, hanpay.number).type).toBe('HANPAY');
  expect(app.select(selectCard, busan.number)).toMatchObject({
    lastBalance: 16600,
    spending: {
      months: [
        { month: '2026-12', total: 1800, complete: true },
        { month: '2027-01', total: 1600, complete: true },
      ],
    },
  });
  expect(await ridesAfterRestart(app, commuter)).toBe(14);
  await app.tap(commuter);
  expect(await ridesAfterRestart(app, commuter)).toBe(15);
});

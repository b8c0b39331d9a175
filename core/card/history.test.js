import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { restoreCard } from '../simulator/index.js';
import { HISTORY_LIMIT, noteOwnWrite, spendingByMonth } from './index.js';
import {
  booked,
  movements,
  newCard,
  read,
  repeat,
  scan,
} from './testing/cards.js';

describe('history across scans', () => {
  it('makes one ride of a boarding in one scan and its alighting in the next', async () => {
    const card = newCard();
    card.board();
    const first = await read(card);
    card.alight({ extraFare: 200 });
    const { rides } = await read(card, first);
    assert.deepEqual(rides, (await read(card)).rides);
    assert.deepEqual([rides[0].id, rides[0].fare], [first.rides[0].id, 1750]);
  });

  it('knows a record whose counter a load has raised', async () => {
    const card = newCard();
    card.pay(1000);
    const first = await read(card);
    card.topUp(5000);
    const { txns } = await read(card, first);
    assert.deepEqual(movements(txns), booked(card));
    assert.deepEqual(txns.slice(1), first.txns);
    assert.deepEqual(
      txns.map(txn => txn.seq),
      [3, 2, 1],
    );
  });

  it('keeps old rows, and finds missed loads, when the logs have turned over', async () => {
    const card = newCard();
    card.ride({ mode: 'BUS' });
    const first = await read(card);
    card.topUp(7000);
    repeat(12, () => card.ride());
    const { txns, rides } = await read(card, first);
    assert.deepEqual(txns.slice(-2), first.txns);
    assert.deepEqual([txns.length, txns[10].amount], [13, 7000]);
    assert.deepEqual(rides.slice(10), first.rides);
  });

  it("keeps other cards' rows out", async () => {
    const [mine, theirs] = [newCard({ seed: 1 }), newCard({ seed: 2 })];
    theirs.ride();
    assert.deepEqual(await read(mine, await read(theirs)), await read(mine));
  });

  it('joins separate results for one card, in any order', async () => {
    const card = newCard();
    const separate = [];
    for (let round = 0; round < 4; round++) {
      card.alight();
      repeat(round === 2 ? 9 : 6, () => card.ride());
      card.topUp(1000);
      card.board();
      separate.push(await read(card));
    }
    const [a, b, c, d] = separate;
    const { txns, rides } = await read(card, a, b, c, d);
    assert.deepEqual(movements(txns).length, new Set(txns.map(t => t.id)).size);
    assert.deepEqual(movements(txns), booked(card));
    assert.equal(rides.length, 31);
    assert.ok(rides.slice(1).every(ride => ride.boardAt && ride.alightAt));
    assert.deepEqual((await read(card, c, a, d, b, a)).rides, rides);
  });

  it('lists nothing twice when the card is older than the history', async () => {
    const card = newCard();
    card.ride();
    const saved = card.toJSON();
    card.ride();
    const latest = await read(card);
    const { txns, rides } = await read(restoreCard(saved), latest);
    assert.deepEqual([txns, rides], [latest.txns, latest.rides]);
  });

  it("loads one card's history after showing its balance", async () => {
    const card = newCard();
    const first = await read(card);
    const events = [];
    const { commands, result } = await scan(card, {
      onBalance: () => events.push('balance'),
      known: async number => events.push(number) && first,
    });
    assert.deepEqual(events, ['balance', card.number]);
    assert.deepEqual([commands.length, result.rawHash], [4, first.rawHash]);
  });

  it('fails rather than start afresh when the history cannot be loaded', async () => {
    const known = () => Promise.reject(new Error('disk'));
    await assert.rejects(scan(newCard(), { known }), /disk/);
  });

  it('drops only the oldest rows at the limit, and stays small', async () => {
    const card = newCard();
    let result;
    while (card.books().length < HISTORY_LIMIT.txns + 100) {
      repeat(9, () => card.ride({ extraFare: 100 }));
      card.topUp(9 * 1650);
      result = await read(card, result);
    }
    const { txns, rides } = result;
    assert.deepEqual(
      movements(txns),
      booked(card).slice(0, HISTORY_LIMIT.txns),
    );
    assert.equal(txns[0].seq, card.books().length);
    assert.equal(new Set(rides.map(ride => ride.id)).size, HISTORY_LIMIT.rides);
    assert.ok(JSON.stringify(result).length < 1_200_000);
  });
});

describe('noteOwnWrite', () => {
  const at = '2026-02-01T03:00:00.000Z';
  const newest = card => ({ ...card.books().pop(), at });

  it('shows the write at once, and once only after the next read', async () => {
    const card = newCard();
    const first = await read(card);
    card.ride();
    card.topUp(5000);
    const noted = noteOwnWrite(first, newest(card));
    assert.deepEqual([noted.txns[0].at, first.txns.length], [at, 1]);
    assert.deepEqual(noteOwnWrite(noted, newest(card)).txns, noted.txns);

    card.pay(700);
    const { txns, rides } = await read(card, {
      ...noted,
      balance: card.balance,
    });
    assert.deepEqual(movements(txns), booked(card));
    assert.deepEqual([txns[1].at, rides.length], [at, 1]);
  });

  it('dates a record that is already listed', async () => {
    const card = newCard();
    card.topUp(5000);
    const write = newest(card);
    card.pay(700);
    const first = await read(card);
    const { txns } = await read(card, noteOwnWrite(first, write), first);
    assert.deepEqual(movements(txns), booked(card));
    assert.equal(txns[1].at, at);
  });

  it('lets a ride of the same amount keep its own date', async () => {
    const card = newCard({ type: 'CASHBEE' });
    const first = await read(card);
    card.ride({ fare: 1500 });
    card.pay(1500);
    const { txns, rides } = await read(card, noteOwnWrite(first, newest(card)));
    assert.deepEqual([txns[0].at, txns[1].at], [at, rides[0].boardAt]);
  });
});

it('spendingByMonth adds payments by Seoul month', () => {
  const txns = [
    { kind: 'PAYMENT', amount: 100, at: '2026-12-31T15:00:00.000Z' },
    { kind: 'PAYMENT', amount: 200, at: '2026-12-31T14:59:59.000Z' },
    { kind: 'PAYMENT', amount: 400, at: '2026-12-01T00:00:00.000Z' },
    { kind: 'PAYMENT', amount: 800, at: null },
    { kind: 'RECHARGE', amount: 5000, at: '2026-11-01T00:00:00.000Z' },
  ];
  assert.deepEqual(spendingByMonth({ txns }), {
    months: [
      { month: '2026-12', total: 600 },
      { month: '2027-01', total: 100 },
    ],
    undated: 800,
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { restoreCard } from '../simulator/index.js';
import { joinParts, openHistory, withoutRows } from './history/history.js';
import { olderPart, splitHistory } from './history/parts.js';
import { noteOwnWrite, spendingByMonth } from './index.js';
import {
  booked,
  movements,
  newCard,
  read,
  readOn,
  repeat,
  scan,
  seoul,
  shownOf,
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
    assert.deepEqual(
      shownOf(await read(mine, await read(theirs))),
      shownOf(await read(mine)),
    );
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

  it('derives every row again from the bytes that it stored', async () => {
    const card = newCard();
    card.ride({ extraFare: 100 });
    const first = await read(card);
    repeat(12, () => card.ride({ mode: 'BUS' }));
    const result = await read(card, first);
    const stored = withoutRows(result);
    assert.deepEqual(stored.reads[0].taps, card.toJSON().records[3]);
    assert.deepEqual(openHistory(stored), result);
  });

  it('does not grow with reads that show no change', async () => {
    const card = newCard();
    let result = await readOn('01-01 09:00', card);
    for (const day of ['01-02', '01-03', '01-04']) {
      result = await readOn(`${day} 09:00`, card, result);
    }
    assert.deepEqual(
      result.reads.map(({ at }) => at),
      [seoul('01-04 09:00'), seoul('01-01 09:00')],
    );
  });

  it('reads on from its recent part as from the whole', async () => {
    const card = newCard();
    const pages = [];
    let [whole, recent] = [];
    for (let round = 1; round <= 30; round++) {
      card.alight({ extraFare: 100 });
      repeat(round % 13, () => card.ride({ mode: 'BUS' }));
      card.topUp(10_000, Date.UTC(2026, 1, 7 * round));
      card.board();
      const now = new Date(card.clock);
      whole = (await scan(card, { known: [whole], now })).result;
      const parts = splitHistory(
        (await scan(card, { known: [recent], now })).result,
      );
      recent = parts.recent;
      pages.push(...parts.pages);
    }
    assert.ok(recent.rides.length < 30 && whole.holes.length > 0);
    assert.deepEqual(spendingByMonth(recent), spendingByMonth(whole));
    assert.deepEqual(joinParts(recent, olderPart(recent, pages)), whole);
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

  it('dates two debits that are settled in the other order', async () => {
    const card = newCard({ type: 'CASHBEE' });
    let result = await readOn('01-31 23:00', card);
    card.pay(3000, seoul('01-31 23:30'));
    card.pay(4000, seoul('02-01 09:00'));
    for (const debit of card.books().slice(1).reverse()) {
      result = noteOwnWrite(result, debit);
    }
    for (const history of [result, await readOn('02-02 09:00', card, result)]) {
      const { months, undated } = spendingByMonth(history);
      assert.deepEqual(movements(history.txns), booked(card));
      assert.deepEqual(
        [...months.map(({ total }) => total), undated],
        [3000, 4000, 0],
      );
      assert.deepEqual(history.holes, []);
    }
  });

  it('counts a write once when its record rolls off unread, whenever it is noted', async () => {
    const card = newCard({ type: 'CASHBEE' });
    const first = await readOn('01-02 09:00', card);
    card.topUp(30_000, seoul('01-02 09:30'));
    card.pay(4000);
    const writes = card.books().slice(1);
    repeat(12, () => card.ride());
    const early = await readOn(
      '01-09 09:00',
      card,
      writes.reduce(noteOwnWrite, first),
    );
    const late = writes.reduce(
      noteOwnWrite,
      await readOn('01-09 09:00', card, first),
    );
    assert.deepEqual(shownOf(late), shownOf(early));
    assert.equal(early.holes[0].spent, 2 * 1550);
    assert.equal(spendingByMonth(early).months[0].total, 4000 + 12 * 1550);
  });
});

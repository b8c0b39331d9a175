import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { fromHex, toHex } from './bytes.js';
import { describeStop, readCard, spendingByMonth } from './index.js';
import {
  answering,
  booked,
  editedCard,
  movements,
  newCard,
  patch,
  read,
  repeat,
  scan,
} from './testing/cards.js';

const MOVED = { code: 'CARD_MOVED' };

function usedCard(options) {
  const card = newCard(options);
  card.ride({ extraFare: 100 });
  card.ride({ mode: 'BUS' });
  card.pay(3000);
  return card;
}

const readWith = async (card, field, ...known) =>
  (await scan(card, { field, known })).result;

describe('status words', () => {
  for (const [habit, quirks] of Object.entries({
    'holds every reply back with 61xx': { getResponse: true },
    'wants the exact Le with 6Cxx': { exactLe: true },
    'does both': { getResponse: true, exactLe: true },
    'pads its logs with 00': { padWith: '00' },
    'pads its logs with FF': { padWith: 'FF' },
  })) {
    it(`reads the same from a card that ${habit}`, async () => {
      assert.deepEqual(
        await read(usedCard({ quirks })),
        await read(usedCard()),
      );
    });
  }

  it('learns the Le once for each log', async () => {
    const plain = await scan(usedCard());
    const fussy = await scan(usedCard({ quirks: { exactLe: true } }));
    assert.equal(fussy.commands.length, plain.commands.length + 3);
  });

  it('joins a reply that comes in pieces', async () => {
    const pieces = { '904C000004': '00016102', '00C0000002': '02039000' };
    const script = command => pieces[toHex(command)];
    assert.equal((await readWith(usedCard(), { script })).balance, 0x010203);
  });

  for (const status of ['6A82', '6A83', '6982', '6986', '6D00', '6F00']) {
    it(`still gives the balance when the logs answer ${status}`, async () => {
      const card = usedCard();
      const result = await readWith(card, answering('00B2', status));
      assert.deepEqual(
        [result.balance, result.txns, result.rides],
        [card.balance, [], []],
      );
    });
  }

  it('keeps the history while a log is locked, and catches up after', async () => {
    const card = usedCard();
    const first = await read(card);
    card.ride();
    const locked = await readWith(card, answering('00B2', '6982'), first);
    assert.deepEqual(locked.txns, first.txns);
    assert.deepEqual(movements((await read(card, locked)).txns), booked(card));
  });

  it('counts once what a locked log showed only in the balance', async () => {
    const card = usedCard();
    const first = await read(card);
    card.ride();
    const locked = await readWith(card, answering('00B2', '6982'), first);
    assert.equal(locked.holes[0].spent, 1550);
    card.pay(700);
    const result = await read(card, locked);
    assert.deepEqual(result.holes, []);
    assert.equal(
      spendingByMonth(result).months[0].total,
      100_000 - card.balance,
    );
  });

  it('gives up on a fault in the middle of a log', async () => {
    await assert.rejects(
      readWith(usedCard(), answering('00B202', '6F00')),
      MOVED,
    );
  });

  it('gives up on a card that always has more to say', async () => {
    await assert.rejects(readWith(usedCard(), answering('00', '6110')), MOVED);
  });
});

describe('odd records', () => {
  it('dates records cut to 26 bytes from their rides', async () => {
    const card = usedCard({ quirks: { cutMoneyRecordsTo: 26 } });
    const { txns, rides } = await read(card);
    assert.deepEqual(movements(txns), booked(card));
    assert.deepEqual(
      txns.map(txn => txn.at),
      [null, rides[0].boardAt, rides[1].alightAt, rides[1].boardAt, null],
    );
  });

  it('asks again for a record that was cut too short to use', async () => {
    const card = usedCard();
    const field = answering('00B2012400', '012C00009000');
    assert.deepEqual(
      movements((await readWith(card, field)).txns),
      booked(card),
    );
  });

  it('skips blank slots and unknown kinds of record', async () => {
    const card = usedCard();
    const edit = ({ records: { 4: money } }) => {
      const odd = ['00'.repeat(46), 'FF'.repeat(46), patch(money[1], 0, '05')];
      return { records: { 4: [money[0], ...odd, ...money.slice(1)] } };
    };
    const { txns } = await read(editedCard(edit, card));
    assert.deepEqual(movements(txns), booked(card));
  });

  it('stops on a log that never ends', async () => {
    const script = (command, reply) =>
      command[1] === 0xb2 ? `${'012C'.padEnd(92, '1')}9000` : reply;
    const { commands } = await scan(usedCard(), { field: { script } });
    assert.ok(commands.length <= 3 + 3 * 40);
  });
});

describe('faults reported in other readers', () => {
  it('identifies a card by SELECT alone', async () => {
    const { commands } = await scan(usedCard());
    assert.deepEqual(commands.slice(0, 2), [
      '00A4040007A000000452000100',
      '00A4040007D410000003000100',
    ]);
  });

  it('does not take any tag that says 9000 for T-money', async () => {
    for (const reply of ['9000', '6F0584031122339000']) {
      await assert.rejects(
        readCard(async () => fromHex(reply)),
        { code: 'CARD_UNSUPPORTED' },
      );
    }
  });

  it('knows the mode of each ride', async () => {
    const { rides } = await read(usedCard());
    assert.deepEqual(
      rides.map(ride => ride.mode),
      ['BUS', 'SUBWAY'],
    );
  });

  it('says "moved" at whichever command the card leaves, then reads well', async () => {
    const card = usedCard();
    const { commands, result } = await scan(card);
    for (let n = 1; n <= commands.length; n++) {
      await assert.rejects(readWith(card, { leaveBefore: n }), MOVED);
      await assert.rejects(readWith(card, { leaveAfter: n }), MOVED);
    }
    assert.deepEqual(await read(card), result);
  });

  it('says "moved" for a reply with no status word', async () => {
    for (const reply of [[], [0x90], null, [0x00, 0x01, 0x02]]) {
      await assert.rejects(
        readCard(async () => reply),
        MOVED,
      );
    }
  });

  it('shows sums in the millions as unknown', async () => {
    const card = editedCard(({ records }) => ({
      balance: '7F000000',
      records: { 4: [patch(records[4][0], 10, '7F000000')] },
    }));
    const { balance, txns, capability } = await read(card);
    assert.deepEqual([balance, txns, capability], [null, [], 'READ_ONLY']);
  });

  it('falls back to the number of a new station', async () => {
    const card = newCard();
    card.ride({ boardStop: '201-0000999' });
    const [ride] = (await read(card)).rides;
    const { name, number } = describeStop(ride.boardStop, 'ko');
    assert.deepEqual([name, number], [null, '0000999']);
  });

  it('reads the balance straight after selecting its purse', async () => {
    const { commands } = await scan(usedCard({ type: 'CASHBEE' }));
    assert.deepEqual(commands.slice(1, 3), [
      '00A4040007D410000014000100',
      '905C000004',
    ]);
  });

  it('tries the other balance command, and never shows a false 0', async () => {
    const card = editedCard(() => ({ balanceCommand: '905C000004' }));
    assert.equal((await read(card)).balance, 100_000);
    for (const reply of ['6D00', '6E00', '9000', '00009000']) {
      assert.equal(
        (await readWith(card, answering('90', reply))).balance,
        null,
      );
    }
  });

  it('never sends a load or a purchase that the card calls its balance command', async () => {
    for (const trap of ['9040000004', '9042000010', '9002000004']) {
      const card = editedCard(({ config }) => ({
        config: config.replace('904C000004', trap),
      }));
      const { commands, result } = await scan(card);
      assert.ok(!commands.includes(trap));
      assert.equal(result.balance, 100_000);
    }
  });

  it('reads a T-money card that has no log files', async () => {
    const result = await read(editedCard(() => ({ records: {} })));
    assert.deepEqual([result.balance, result.txns], [100_000, []]);
  });

  it("reads Cashbee's short records and leaves its SFI 5 alone", async () => {
    const card = newCard({ type: 'CASHBEE' });
    repeat(19, () => card.pay(100));
    const { result, commands } = await scan(card);
    assert.deepEqual(movements(result.txns), booked(card));
    assert.ok(!commands.includes('00B2012C00'));
  });
});

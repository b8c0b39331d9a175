import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { noteOwnWrite, readCard } from './index.js';
import {
  booked,
  movements,
  newCard,
  read,
  repeat,
  scan,
} from './testing/cards.js';

const MOST_COMMANDS = 200;

const bytes = fc.array(fc.nat(255), { maxLength: 60, size: 'max' });
const status = fc.constantFrom(
  ...[0x9000, 0x9000, 0x6a82, 0x6a83, 0x6110, 0x6c2e, 0x6d00, 0x6f00].map(
    word => [word >> 8, word & 0xff],
  ),
);

/** Each turns an honest reply into a damaged one. */
const damage = fc.oneof(
  bytes.map(noise => () => noise),
  fc.tuple(bytes, status).map(parts => () => parts.flat()),
  fc.nat(54).map(length => reply => reply.slice(0, length)),
  fc
    .tuple(fc.nat(52), status)
    .map(([length, word]) => reply => [
      ...reply.slice(0, -2).slice(0, length),
      ...word,
    ]),
  fc.tuple(fc.nat(54), fc.nat(255)).map(
    ([at, value]) =>
      reply =>
        reply.map((b, i) => (i === at ? value : b)),
  ),
);

const isSum = value => Number.isInteger(value) && value >= 0 && value <= 2e6;
const isTime = at => at === null || new Date(at).toISOString() === at;

function assertWellFormed({ number, balance, txns, rides }) {
  assert.match(number, /^\d{16}$/);
  assert.ok(balance === null || isSum(balance));
  assert.ok(txns.every(txn => isSum(txn.amount) && isTime(txn.at)));
  assert.ok(rides.every(ride => isTime(ride.boardAt) && isTime(ride.alightAt)));
  assert.ok(rides.every(ride => ride.fare === null || isSum(ride.fare)));
  for (const rows of [txns, rides]) {
    assert.equal(new Set(rows.map(row => row.id)).size, rows.length);
  }
}

test('random and cut-off replies give a result or one of two errors, in bounded commands', async () => {
  const card = newCard();
  repeat(4, () => card.ride());
  const earlier = await read(card);
  repeat(4, () => card.ride({ mode: 'BUS' }));
  const outcomes = new Set();

  const plan = fc.record({
    damages: fc.array(damage, { minLength: 1, maxLength: 6 }),
    from: fc.nat(12),
    every: fc.integer({ min: 1, max: 9 }),
    known: fc.constantFrom([], [earlier]),
  });
  await fc.assert(
    fc.asyncProperty(plan, async ({ damages, from, every, known }) => {
      const script = (_, reply, n) =>
        n > from && n % every === 0
          ? damages[n % damages.length](reply)
          : reply;
      const { transceive, commands } = card.enterField({ script });
      const outcome = await readCard(transceive, { known }).then(
        result => assertWellFormed(result) ?? 'RESULT',
        error => error.code ?? error.stack,
      );
      outcomes.add(outcome);
      assert.match(outcome, /^(RESULT|CARD_MOVED|CARD_UNSUPPORTED)$/);
      assert.ok(commands.length <= MOST_COMMANDS);
    }),
    { seed: 2, numRuns: 2000 },
  );
  assert.equal(outcomes.size, 3);
});

const step = fc.record({
  action: fc.constantFrom(
    'board',
    'board',
    'alight',
    'alight',
    'pay',
    'topUp',
    'ownLoad',
    'scan',
  ),
  transportCode: fc.constantFrom(201, 500, 601, 820),
  transfer: fc.boolean(),
  amount: fc.constantFrom(1500, 1500, 100),
});

/** Uses a card, keeping apart from it what a complete history has to show. */
function commuter(card) {
  const life = { rides: [], records: 0, taps: 0 };
  const tapped = () => {
    life.taps++;
    life.records++;
  };
  life.take = ({ action, transportCode, transfer, amount }) => {
    const mode = transportCode === 201 ? 'SUBWAY' : 'BUS';
    if (action === 'board') {
      card.board({ mode, transportCode, transfer, fare: amount });
      life.rides.unshift([mode, amount, false]);
      tapped();
    } else if (action === 'alight') {
      const extraFare = transfer ? amount : 0;
      if (card.alight({ extraFare })) {
        life.rides[0] = [life.rides[0][0], life.rides[0][1] + extraFare, true];
        tapped();
      }
    } else {
      card[action === 'pay' ? 'pay' : 'topUp'](amount);
      life.records++;
    }
  };
  return life;
}

test("any life, scanned before its logs turn over, reads as the card's books", async () => {
  const lives = fc.tuple(
    fc.constantFrom('TMONEY', 'CASHBEE'),
    fc.array(step, { maxLength: 150, size: 'max' }),
    fc.boolean(),
  );
  await fc.assert(
    fc.asyncProperty(lives, async ([type, steps, keepsEveryResult]) => {
      const card = newCard({ type, balance: 250_000 });
      const life = commuter(card);
      let known = [await read(card)];
      async function catchUp() {
        const { result, commands } = await scan(card, { known });
        const { records, taps } = life;
        assert.ok(commands.length <= (records ? records + taps + 5 : 4));
        known = keepsEveryResult ? [result, ...known] : [result];
        life.records = life.taps = 0;
      }
      for (const next of steps) {
        if (next.action === 'scan' || life.records === 19) {
          await catchUp();
        } else {
          life.take(next);
          if (next.action === 'ownLoad') {
            known[0] = noteOwnWrite(known[0], card.books().pop());
          }
        }
      }
      await catchUp();

      const [{ txns, rides }] = known;
      const books = card.books().reverse();
      assertWellFormed(known[0]);
      assert.deepEqual(movements(txns), booked(card));
      assert.deepEqual(
        rides.map(ride => [ride.mode, ride.fare, ride.alightAt !== null]),
        life.rides,
      );
      txns.forEach(({ at }, i) => assert.ok(at === null || at === books[i].at));
    }),
    { seed: 3, numRuns: 200 },
  );
});

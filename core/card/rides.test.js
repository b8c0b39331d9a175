import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  editedCard,
  newCard,
  patch,
  read,
  repeat,
  ridesOf,
} from './testing/cards.js';

const ALIGHT = { end: '01', stop: '00000290', time: '20260105083000' };

describe('times', () => {
  const boardAt = async tap => (await ridesOf(tap))[0].boardAt;

  it('decodes BCD, as Seoul time', async () => {
    const time = '20270101001930';
    assert.equal(await boardAt({ time }), '2026-12-31T15:19:30.000Z');
  });

  it('decodes the packed form, with its 33rd bit', async () => {
    // 0011010 0011 01111 10111 111011 111011: 2026-03-15 23:59:59
    const time = '346FBF7D800000';
    assert.equal(await boardAt({ time }), '2026-03-15T14:59:59.000Z');
  });

  it("decodes Busan's form at each end", async () => {
    // 1001 0111 10101: 2025 is 9 modulo 16, on 21 July; at 08:05 and at 08:40.
    const [ride] = await ridesOf(
      { ...ALIGHT, code: 870, time: '97AA0597AA2800' },
      { code: 870, time: '97AA05FBF00000' },
    );
    assert.deepEqual(
      [ride.boardAt, ride.alightAt],
      ['2025-07-20T23:05:00.000Z', '2025-07-20T23:40:00.000Z'],
    );
  });

  it("takes Busan's year as the latest that is not after the read", async () => {
    const dayOf = async time =>
      (await boardAt({ code: 877, time })).slice(0, 10);
    assert.equal(await dayOf('B1230000000000'), '2027-01-04');
    assert.equal(await dayOf('C1230000000000'), '2012-01-04');
  });

  it('gives null for what is not a time', async () => {
    for (const tap of [
      { time: '00000000000000' },
      { time: 'FFFFFFFFFFFFFF' },
      { time: '345E4000000000' }, // 30 February
      { code: 601, time: 'FBF00000000000' },
      { code: 621, time: '346FBF7D800000' }, // Ulsan's form is not known
    ]) {
      assert.equal(await boardAt(tap), null);
    }
  });
});

describe('pairing taps', () => {
  it('makes one ride of two taps, across operators, and adds their fares', async () => {
    const [ride, ...others] = await ridesOf(
      { ...ALIGHT, code: 203, amount: 200 },
      { amount: 1550 },
    );
    assert.deepEqual(
      [ride.boardStop, ride.alightStop, ride.fare, ride.transportCode, others],
      ['201-0000095', '203-0000029', 1750, 201, []],
    );
  });

  for (const [difference, change] of Object.entries({
    journey: { journey: 2 },
    'transfer count': { transfers: 1 },
    mode: { code: 115 },
    month: { time: '20260305083000' },
  })) {
    it(`leaves taps of another ${difference} apart`, async () => {
      const [later, earlier] = await ridesOf({ ...ALIGHT, ...change }, {});
      assert.deepEqual([later.boardAt, later.boardStop], [null, null]);
      assert.deepEqual([earlier.alightAt, earlier.alightStop], [null, null]);
    });
  }

  it('makes no ride of a tap that is neither end', async () => {
    assert.deepEqual(await ridesOf({ end: '07' }), []);
  });

  it("makes no ride of an unused card's filler", async () => {
    for (const time of ['00000000000000', '00998877665544', 'C4998877665544']) {
      assert.deepEqual(await ridesOf({ code: 0, time }), []);
    }
  });

  it("gives the number on the station's sign in Busan and Daegu", async () => {
    for (const [code, boarding, alighting, ...expected] of [
      [870, '00136E00', '0113F300', '870-0000110', '870-0000243'],
      [872, '22100000', '22102290', '872-0000221', '872-0000229'],
      [870, '00001100', '00000000', '870-00001100', null],
    ]) {
      const [ride] = await ridesOf(
        { ...ALIGHT, code, stop: alighting },
        { code, stop: boarding },
      );
      assert.deepEqual([ride.boardStop, ride.alightStop], expected);
    }
  });

  it('invents no stop and no free fare', async () => {
    const [ride] = await ridesOf({ code: 601, stop: '00000000', amount: 0 });
    assert.deepEqual([ride.boardStop, ride.fare], [null, null]);
  });
});

describe('dating money records', () => {
  const BUS = { mode: 'BUS', fare: 1500 };
  const dates = ({ txns }) =>
    txns.filter(txn => txn.kind === 'PAYMENT').map(txn => txn.at);
  const boardings = ({ rides }) => rides.map(ride => ride.boardAt);

  it('dates identical fares in order, also once the logs are full', async () => {
    const card = newCard({ type: 'CASHBEE' });
    for (let day = 0; day < 14; day++) {
      card.ride(BUS);
      card.topUp(1000);
      const result = await read(card);
      assert.deepEqual(
        dates(result),
        boardings(result).slice(0, dates(result).length),
      );
    }
  });

  it('leaves two records undated when either could be the tap', async () => {
    const card = newCard({ type: 'CASHBEE' });
    card.ride({ ...BUS, alightStop: null });
    card.pay(1500);
    assert.deepEqual(dates(await read(card)), [null, null]);
  });

  it('is not shifted by a shop payment of exactly one fare', async () => {
    const card = newCard({ type: 'CASHBEE' });
    repeat(9, () => card.ride(BUS));
    card.pay(1500);
    repeat(2, () => card.ride(BUS));
    const result = await read(card);
    const [newest, , ...older] = boardings(result);
    assert.deepEqual(dates(result), [newest, null, null, ...older.slice(0, 7)]);
  });

  it('leaves a shop payment undated beside rides with no tap-off', async () => {
    const card = newCard({ type: 'CASHBEE' });
    repeat(12, () => card.ride(BUS));
    repeat(2, () => card.ride({ ...BUS, alightStop: null }));
    card.pay(1500);
    assert.equal(dates(await read(card))[0], null);
  });

  it('gives right times or none, wherever a purchase of one fare lies in a full log', async () => {
    for (let ridesAfter = 0; ridesAfter <= 20; ridesAfter++) {
      const card = newCard({ type: 'CASHBEE' });
      const ride = () =>
        card.ride({ mode: 'BUS', fare: 1450, alightStop: null });
      repeat(25 - ridesAfter, ride);
      card.pay(1450);
      repeat(ridesAfter, ride);
      const books = card.books().reverse();
      const wrong = dates(await read(card)).filter(
        (at, i) => at && at !== books[i].at,
      );
      assert.deepEqual(wrong, []);
    }
  });

  it('dates identical fares in a log that is not full, though its first load is missing', async () => {
    const card = newCard({ type: 'CASHBEE' });
    repeat(6, () => card.ride({ ...BUS, alightStop: null }));
    const withoutLoad = ({ records }) => ({
      records: { 3: records[3], 4: records[4].slice(0, -1) },
    });
    const result = await read(editedCard(withoutLoad, card));
    assert.deepEqual(dates(result), boardings(result));
  });

  it('is not shifted by taps from a region that keeps its fare elsewhere', async () => {
    const card = newCard({ type: 'CASHBEE' });
    repeat(12, i => card.ride({ ...BUS, transportCode: i % 3 ? 115 : 621 }));
    const blankFare = hex =>
      hex.slice(18, 22) === '026D' ? patch(hex, 34, '0000') : hex;
    const edit = ({ records }) => ({
      records: { ...records, 3: records[3].map(blankFare) },
    });
    const result = await read(editedCard(edit, card));
    assert.deepEqual(
      dates(result),
      result.rides.map(ride => (ride.fare === null ? null : ride.boardAt)),
    );
  });

  it('dates a full log by its fares alone when they vary, but for the oldest', async () => {
    const card = newCard({ type: 'CASHBEE' });
    repeat(25, i => card.ride({ fare: 1210 + 20 * i, alightStop: null }));
    const result = await read(card);
    assert.deepEqual(dates(result), [...boardings(result).slice(0, -1), null]);
  });

  it("gives no ride's time to a purchase among the oldest records of a full log", async () => {
    const board = card => card.board({ fare: 1160 });
    const pay = card => card.pay(1160);
    const alight = card => card.alight();
    for (const oldest of [[pay], [board, pay], [pay, alight]]) {
      const card = newCard({ type: 'CASHBEE' });
      [board, ...oldest].forEach(step => step(card));
      repeat(20 - oldest.length, i => card.board({ fare: 1210 + 20 * i }));
      const times = dates(await read(card));
      const books = card.books().reverse();
      assert.deepEqual(
        times.filter((at, i) => at && at !== books[i].at),
        [],
      );
      assert.equal(times.filter(Boolean).length, 20 - oldest.length);
    }
  });

  it('dates the oldest fare when the hole before it has no room for another', async () => {
    const card = newCard();
    repeat(20, () =>
      card.ride({ ...BUS, transportCode: 500, alightStop: null }),
    );
    const result = await read(card);
    assert.deepEqual(dates(result), boardings(result));
  });

  it('never gives a tap to a record that has its own date', async () => {
    const card = newCard();
    card.ride(BUS);
    card.pay(1500);
    const truth = card.books().map(movement => movement.at);
    assert.deepEqual(dates(await read(card)), [truth[2], truth[1]]);
  });
});

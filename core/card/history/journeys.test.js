import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLow, journeysLeft, journeysOf } from '../index.js';
import { commute, newCard, read, repeat } from '../testing/cards.js';
import { usualFareOf } from './journeys.js';

const shapes = result =>
  journeysOf(result).map(({ fare, rides, whole }) => [
    fare,
    rides.length,
    whole,
  ]);

test('rides joined by transfers are one journey, also across two reads', async () => {
  const card = newCard({ balance: 10_000 });
  card.ride({ extraFare: 200 });
  const first = await read(card);
  card.ride({ mode: 'BUS', transfer: true });
  card.ride({ mode: 'BUS' });
  const result = await read(card, first);

  assert.deepEqual(shapes(result), [
    [1500, 1, true],
    [1750, 2, true],
  ]);
  assert.deepEqual(
    journeysOf(result)[1].rides.map(ride => [
      ride.transfers,
      ride.boardFare,
      ride.alightFare,
      ride.balanceAfter,
    ]),
    [
      [1, 0, 0, 8250],
      [0, 1550, 200, 8250],
    ],
  );
});

test('a journey that began before the oldest tap is not whole', async () => {
  const card = newCard();
  ['01-04', '01-05', '01-06'].forEach(day => commute(card, day));
  card.ride();
  assert.deepEqual(shapes(await read(card)).slice(-2), [
    [1750, 2, true],
    [250, 1, false],
  ]);
});

test('a payment says what it was charged for, and where', async () => {
  const card = newCard();
  card.ride({
    boardStop: '201-0000047',
    alightStop: '201-0000031',
    extraFare: 200,
  });
  card.ride({ mode: 'OTHER', fare: 0, extraFare: 9800 });
  card.pay(2300);
  const { txns, rides } = await read(card);
  assert.deepEqual(
    txns
      .slice(0, 4)
      .map(({ amount, charge, stop, tapId }) => [amount, charge, stop, tapId]),
    [
      [2300, null, null, null],
      [9800, 'FARE', null, rides[0].alightId],
      [200, 'SURCHARGE', '201-0000031', rides[1].alightId],
      [1550, 'FARE', '201-0000047', rides[1].id],
    ],
  );
});

test('a card is low by its own recent fares, which one odd journey does not move', async () => {
  const card = newCard({ fareClass: 'YOUTH' });
  repeat(4, () => card.ride({ fare: 800 }));
  card.ride({ mode: 'BUS', transportCode: 820, fare: 17_000 });
  const usualFare = usualFareOf(await read(card));
  const judged = lastBalance =>
    [journeysLeft, isLow].map(ask => ask({ lastBalance, usualFare }));

  assert.deepEqual(judged(3000), [3, false]);
  assert.deepEqual(judged(1590), [1, true]);
  assert.deepEqual(judged(null), [null, false]);
});

test('a card with no fares yet is judged by its fare class, and promises no journeys', () => {
  const card = { lastBalance: 2000, usualFare: null };
  assert.deepEqual(
    ['YOUTH', 'ADULT', null].map(fareClass => isLow({ ...card, fareClass })),
    [false, true, true],
  );
  assert.equal(journeysLeft(card), null);
});

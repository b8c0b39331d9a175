import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HANPAY } from '../simulator/invented.js';
import {
  booked,
  editedCard,
  movements,
  newCard,
  patch,
  read,
  scan,
} from './testing/cards.js';

const UNSUPPORTED = { code: 'CARD_UNSUPPORTED' };

// Offsets in the reply to selecting the purse.
const ISSUER = 7;
const EXPIRY = 25;
const USER_CODE = 29;
const MAXIMUM = 31;

const withPurseInfo = (changes, fields) =>
  editedCard(({ fci }) => ({
    fci: changes.reduce((hex, change) => patch(hex, ...change), fci),
    ...fields,
  }));

for (const [type, capability] of Object.entries({
  TMONEY: 'FULL',
  CASHBEE: 'FULL',
  YUPAY: 'FULL',
  RAILPLUS: 'READ_ONLY',
  HIPASS: 'READ_ONLY',
  UPASS: 'READ_ONLY',
  OTHER: 'READ_ONLY',
})) {
  test(`${type} is ${capability} and gives its balance`, async () => {
    const card = newCard({ type, balance: 12_340 });
    const { result, shown } = await scan(card);
    assert.deepEqual(shown, { type, number: card.number, balance: 12_340 });
    assert.equal(result.capability, capability);
    assert.equal(result.aid, card.aid);
  });
}

test('Hanpay is OTHER until the issuer has declared it', async () => {
  const card = newCard({ type: 'HANPAY' });
  assert.equal((await read(card)).type, 'OTHER');
  const { result } = await scan(card, { cardTypes: [HANPAY] });
  assert.deepEqual([result.type, result.capability], ['HANPAY', 'FULL']);
});

test("T-money's application id with another issuer is OTHER", async () => {
  assert.equal((await read(withPurseInfo([[ISSUER, '03']]))).type, 'OTHER');
});

for (const [type, purse, fare] of [
  ['CLIMATE_PASS', 'PASS', 0],
  ['POSTPAID', 'POSTPAID', 1550],
]) {
  test(`a ${purse} card has rides but no balance`, async () => {
    const card = newCard({ type });
    card.ride();
    const result = await read(card);
    assert.deepEqual(
      [result.purse, result.balance, result.maxBalance, result.capability],
      [purse, null, null, 'READ_ONLY'],
    );
    assert.equal(result.rides[0].fare, fare);
    assert.ok(result.txns.every(txn => txn.balanceAfter === null));
  });
}

test('an empty card has a true zero', async () => {
  const result = await read(newCard({ balance: 0 }));
  assert.deepEqual([result.balance, result.txns, result.rides], [0, [], []]);
});

test("gives the fare class, expiry and the card's own maximum", async () => {
  for (const fareClass of ['ADULT', 'YOUTH', 'CHILD']) {
    const result = await read(newCard({ fareClass, maxBalance: 200_000 }));
    assert.deepEqual(
      [result.fareClass, result.expiresOn, result.maxBalance],
      [fareClass, '2035-12-31', 200_000],
    );
  }
});

test('blank or unknown purse fields are null', async () => {
  for (const blank of ['00000000', 'FFFFFFFF']) {
    const changes = [
      [EXPIRY, blank],
      [USER_CODE, '06'],
      [MAXIMUM, blank],
    ];
    const result = await read(withPurseInfo(changes, { config: null }));
    assert.deepEqual(
      [result.fareClass, result.expiresOn, result.maxBalance, result.balance],
      [null, null, null, 100_000],
    );
  }
});

test('a purse with no purse info is described by the config DF', async () => {
  const card = newCard({ type: 'RAILPLUS' });
  const result = await read(editedCard(() => ({ fci: '6F00' }), card));
  assert.deepEqual(
    [result.type, result.number, result.expiresOn, result.balance],
    ['RAILPLUS', card.number, '2035-12-31', 100_000],
  );
});

test('a card with no config DF is found by its application id', async () => {
  for (const type of ['TMONEY', 'CASHBEE', 'RAILPLUS']) {
    const result = await read(newCard({ type, quirks: { noConfig: true } }));
    assert.deepEqual([result.type, result.balance], [type, 100_000]);
  }
});

test('the ride log is read from the file that the config DF names', async () => {
  const card = newCard();
  card.ride();
  const moved = editedCard(
    ({ config, records }) => ({
      config: config.replace('E30034', 'EA0034'),
      records: { 4: records[4], 10: records[3] },
    }),
    card,
  );
  assert.equal((await read(moved)).rides.length, 1);
});

test("Rail Plus's money log is read from SFI 14", async () => {
  const card = newCard({ type: 'RAILPLUS' });
  const moved = editedCard(
    ({ records }) => ({ records: { 14: records[4] } }),
    card,
  );
  assert.equal((await read(moved)).txns[0].amount, 100_000);
});

test('foreign cards on the same application id are not shown as won', async () => {
  const snapper = [
    [ISSUER, '01'],
    [USER_CODE, '20'],
  ];
  const tuLlave = [
    [MAXIMUM, '00989680'],
    [USER_CODE, '11'],
  ];
  for (const changes of [snapper, tuLlave]) {
    await assert.rejects(read(withPurseInfo(changes)), UNSUPPORTED);
    const bare = withPurseInfo(changes.slice(0, 1), { config: null });
    await assert.rejects(read(bare), UNSUPPORTED);
  }
});

test('unusual Korean cards are not taken for foreign ones', async () => {
  const registered = [[MAXIMUM, '001E8480']];
  const senior = [[USER_CODE, '06']];
  for (const card of [
    withPurseInfo([...registered, ...senior], { config: null }),
    withPurseInfo([[ISSUER, '01']]),
  ]) {
    assert.equal((await read(card)).balance, 100_000);
  }
});

test('a tag with no purse is not supported', async () => {
  await assert.rejects(read(newCard({ type: 'NOT_TRANSIT' })), UNSUPPORTED);
});

test('money records that end after the amount are read, and each only once', async () => {
  const card = newCard({ type: 'RAILPLUS' });
  const cutShort = () =>
    editedCard(
      ({ records }) => ({
        records: {
          14: records[4].map(hex => patch(hex, 1, '00').slice(0, 28)),
        },
      }),
      card,
    );
  card.pay(1600);
  const first = await read(cutShort());
  card.topUp(1600);
  card.pay(1600);
  card.topUp(1600);
  assert.deepEqual(
    movements((await read(cutShort(), first)).txns),
    booked(card),
  );
});

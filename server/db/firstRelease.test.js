// A database that the first release wrote (testing/writeFirstRelease.js), opened by this code.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, it } from 'node:test';
import { sql } from 'kysely';
import { DAY, HOUR, MINUTE, SECOND } from '../../core/rules/index.js';
import { restoreCard } from '../../core/simulator/index.js';
import { buildApp } from '../app.js';
import { createContext } from '../context.js';
import { listCases } from '../operator/cases.js';
import { reportDay } from '../operator/report.js';
import { readSettings } from '../settings.js';
import { createCallers } from '../testing/callers.js';
import { openTestDatabase } from '../testing/database.js';
import { ask, byCard, hold, load } from '../testing/steps.js';
import { script } from './migrations/script.js';
import { connect } from './open.js';

const fixture = name =>
  readFile(new URL(`testing/${name}`, import.meta.url), 'utf8');
const saved = JSON.parse(await fixture('firstRelease.json'));

// Each story's stage on opening, and once it has been carried to its end.
const STAGES = {
  'recharges: unpaid': ['UNPAID', 'LOADED'],
  'recharges: needs a code': ['NEEDS_USER', 'LOADED'],
  'recharges: needs approval': ['NEEDS_USER', 'FAILED'],
  'recharges: slow': ['CHECKING', 'LOADED'],
  'recharges: cancelling': ['CHECKING', 'FAILED'],
  'recharges: declined': ['FAILED', 'LOADED'],
  'recharges: paid': ['READY', 'LOADED'],
  'recharges: torn before the write': ['UNCONFIRMED', 'LOADED'],
  'recharges: torn after the write': ['UNCONFIRMED', 'LOADED'],
  'recharges: torn for days': ['IN_REVIEW', 'LOADED'],
  'recharges: rolled off the log': ['IN_REVIEW', 'LOADED'],
  'recharges: resolved': ['LOADED', 'LOADED'],
  'recharges: loaded': ['LOADED', 'LOADED'],
  'recharges: refunding': ['REFUNDING', 'REFUNDED'],
  'recharges: refund given up': ['IN_REVIEW', 'REFUNDED'],
  'recharges: refund refused': ['IN_REVIEW', 'REFUNDED'],
  'recharges: refunded': ['REFUNDED', 'REFUNDED'],
  'requests: sent': ['UNPAID', 'LOADED'],
  'requests: being paid': ['NEEDS_USER', 'FAILED'],
  'requests: paid': ['READY', 'REFUNDED'],
  'requests: loaded': ['LOADED', 'LOADED'],
  'requests: refunded': ['REFUNDED', 'REFUNDED'],
  'requests: timed out': ['FAILED', 'FAILED'],
  'requests: withdrawn': ['FAILED', 'FAILED'],
  'requests: blocked': ['FAILED', 'FAILED'],
  'orders: created': ['UNPAID', 'FAILED'],
  'orders: reserved': ['UNPAID', 'FAILED'],
  'orders: debiting': ['UNCONFIRMED', 'ISSUED'],
  'orders: gift paid': ['ISSUING', 'ISSUED'],
  'orders: gift issued': ['ISSUED', 'ISSUED'],
  'orders: lapsed': ['FAILED', 'FAILED'],
};

let ctx;
let callers;
let close;

before(async () => {
  const { pool, drop } = await openTestDatabase();
  await script(await fixture('firstRelease.sql')).up(connect(pool));
  const env = { PUBLIC_URL: 'http://localhost', LOG_LEVEL: 'error' };
  ctx = await createContext(readSettings(env, { sandbox: true }), {
    pool,
    now: () => new Date('2027-03-02T01:00:00Z'),
  });
  const app = await buildApp(ctx);
  callers = createCallers(async request => {
    const response = await app.inject(request);
    return { statusCode: response.statusCode, body: response.json() };
  });
  close = () => app.close().then(ctx.close).then(drop);
});
after(() => close());

const cards = new Map(
  Object.entries(saved.stories).map(([name, { card }]) => [
    name,
    restoreCard(card),
  ]),
);
function story(name) {
  const told = saved.stories[name];
  return {
    ...told,
    row: told.said.row,
    card: cards.get(name),
    user: callers.holderOf(told.token),
  };
}
const advance = span =>
  callers.call('POST', '/sandbox/clock', { advanceSeconds: span / SECOND });

async function checkStages(column) {
  const [actual, expected] = [{}, {}];
  for (const name of Object.keys(saved.stories)) {
    const { user, url } = story(name);
    actual[name] = (await user.get(url)).stage;
    expected[name] = STAGES[name][column];
  }
  assert.deepEqual(actual, expected);
}

/** `now`, cut down to the fields that `then` had. A refusal may be reworded. */
function fieldsOf(then, now) {
  if (typeof then !== 'object' || !then || !now) {
    return now;
  }
  const kept = Array.isArray(then) ? [...now] : { ...then };
  for (const key of Object.keys(then)) {
    if (!(key === 'message' && then.code)) {
      kept[key] = fieldsOf(then[key], now[key]);
    }
  }
  return kept;
}

it('says all that it said of each row, profile and wallet, and gives each its stage', async () => {
  assert.equal(ctx.now().toISOString(), saved.now);
  for (const name of Object.keys(saved.stories)) {
    const { user, url, said } = story(name);
    const says = {
      row: await user.get(url),
      profile: (await user.get('/account')).profile,
      wallet: await user.post('/wallet/sync', { edits: [] }),
    };
    // Once a refund has begun, the time that it was due is no longer given.
    if (said.row.refund) {
      says.row.refundAt = said.row.refundAt;
    }
    // The first release did not tell the customer that this one was a case.
    if (name === 'recharges: torn for days') {
      said.row.withOperator = true;
    }
    assert.deepEqual({ name, ...fieldsOf(said, says) }, { name, ...said });
  }
  await checkStages(0);
});

it('sends the queued texts that are still true, in EUC-KR', async () => {
  await advance(1.5 * MINUTE);
  const textsFor = name => callers.texts(story(name).payer.phone).then(String);
  assert.match(
    await textsFor('requests: sent'),
    /asks you to pay for a KRW 10,000/,
  );
  assert.doesNotMatch(await textsFor('requests: withdrawn'), /asks you/);
  const { recipientPhone, voucher } = story('orders: gift issued').row;
  const gifts = await callers.texts(recipientPhone);
  assert.deepEqual(
    [gifts.length, gifts.join().includes(voucher.code)],
    [2, true],
  );
});

it('remembers keys, daily counts and blocks', async () => {
  const paid = story('recharges: paid');
  const repeat = await paid.user.post(
    `${paid.url}/pay`,
    { details: byCard.details },
    { key: 'first-payment' },
  );
  assert.deepEqual(
    [repeat.payment?.id, repeat.stage],
    [paid.row.payment.id, 'READY'],
  );

  const checkIn = await story('recharges: loaded').user.post(
    '/rewards/checkin',
  );
  assert.equal(checkIn.code, 'CHECKED_IN');

  const { user, payer, card } = story('requests: blocked');
  assert.equal((await ask(user, payer, card)).code, 'PAYER_UNAVAILABLE');
});

it('finds payees in paid requests, and lists earlier blocks', async () => {
  const listed = async (name, url) => {
    const { said, payer } = story(name);
    const { items } = await callers.holderOf(payer.token).get(url);
    return items.map(({ phone }) => phone === said.profile.phone);
  };
  assert.deepEqual(await listed('requests: loaded', '/payees'), [true]);
  assert.deepEqual(await listed('requests: sent', '/payees'), []);
  assert.deepEqual(await listed('requests: blocked', '/blocks'), [true]);
});

it('carries every row to its end, with no won lost or doubled', async () => {
  const post = (name, action, body) =>
    story(name).user.post(`${story(name).url}/${action}`, body);
  for (const name of ['recharges: unpaid', 'recharges: declined']) {
    await post(name, 'pay', { details: byCard.details });
  }
  const { user, row, code } = story('recharges: needs a code');
  await user.post(`/payments/${row.payment.id}/confirm`, { code });
  for (const name of [
    'recharges: torn after the write',
    'recharges: rolled off the log',
  ]) {
    await post(name, 'loaded', { proof: story(name).proof });
  }
  await post('orders: debiting', 'debited', {
    proof: story('orders: debiting').proof,
  });
  for (const name of [
    'recharges: torn before the write',
    'recharges: torn for days',
  ]) {
    const { command } = await post(name, 'load', {});
    const answer = await (await hold(story(name).card)).send(command);
    await post(name, 'load', { answer });
  }
  const sent = story('requests: sent');
  await callers.holderOf(sent.payer.token).post(`${sent.url}/pay`, byCard);

  for (const [name, [, end]] of Object.entries(STAGES)) {
    const told = story(name);
    const [latest] = (await told.user.get('/recharges')).items;
    if (end === 'LOADED' && latest.stage === 'READY') {
      await load(told.user, told.card, latest);
    }
  }
  await advance(HOUR);
  await post('recharges: refund refused', 'refund-as-reward');
  await advance(4 * DAY);

  await checkStages(1);
  assert.deepEqual(await listCases(ctx), []);
  for (const day of ['2027-03-02', '2027-03-06', '2027-03-09']) {
    assert.deepEqual((await reportDay(ctx, { day })).differences, []);
  }

  // Each user began with ₩5,000 of reward cash and ₩20,000 on a card. One checked in, and one card was topped up in shops.
  const { rows } = await sql`select
    (select sum(amount) from sandbox.charges where status = 'PAID') as charged,
    (select sum(reward_cash) from users) as reward_cash,
    (select sum(amount) from orders join vouchers using (id)) as vouchers`.execute(
    ctx.db,
  );
  const [{ charged, rewardCash, vouchers }] = rows;
  const onCards = [...cards.values()].reduce(
    (sum, card) => sum + card.balance,
    0,
  );
  assert.equal(
    onCards + rewardCash + vouchers,
    cards.size * 25000 + 50 + 40000 + charged,
  );
});

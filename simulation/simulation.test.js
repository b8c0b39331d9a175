import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { judge } from './checks/judge.js';
import { simulate } from './run.js';
import { describeBroken, summarise } from './summary.js';
import { openHost } from './world/host.js';

const seeds = count => Array.from({ length: count }, (_, n) => n + 1);

let host;
let server;
let world;
const watchedHost = {
  serve: next => (server = host.serve((world = next))),
};
before(async () => (host = await openHost()));
after(() => host.close());

function command(...args) {
  const file = fileURLToPath(new URL('./index.js', import.meta.url));
  return new Promise(resolve =>
    execFile(
      process.execPath,
      ['--liftoff-only', file, ...args],
      (error, stdout) => resolve({ code: error ? error.code : 0, stdout }),
    ),
  );
}

async function searchFor(options, isCaught) {
  for (const seed of seeds(50)) {
    const result = await simulate(host, seed, options);
    if (isCaught(result)) {
      return result;
    }
  }
  return assert.fail(`${options.mutant} went unnoticed`);
}

describe('a mutant', () => {
  const costsMoney = ({ won }) => won.lost + won.doubled > 0;
  const onlyMisleads = result =>
    result.falseStatements > 0 && !costsMoney(result);

  for (const [mutant, story, isCaught, rule] of [
    [
      'loaded-if-balance-rose',
      'recharge',
      costsMoney,
      /is somewhere|unpaid, refunded or twice/,
    ],
    ['refund-loading', 'recharge', costsMoney, /unpaid, refunded or twice/],
    ['new-key-on-retry', 'buyWithRewardCash', costsMoney, /charged once/],
    ['paid-means-ready', 'cancelWhileTapping', onlyMisleads, /latest known/],
  ]) {
    it(`is caught: ${mutant}`, async () => {
      const stories = Array(4).fill(story);
      const { seed, problems } = await searchFor({ mutant, stories }, isCaught);
      assert.match(problems.map(problem => problem.rule).join(), rule);
      assert.deepEqual((await simulate(host, seed, { stories })).problems, []);
    });
  }

  it('makes the command exit 1 with a seed, which replays exactly whatever ran before it', async () => {
    const mutant = 'paid-means-ready';
    const result = await searchFor({ mutant }, onlyMisleads);
    const args = [
      '--runs',
      '1',
      '--seed',
      `${result.seed}`,
      '--mutant',
      mutant,
    ];
    assert.deepEqual(await command(...args), {
      code: 1,
      stdout: `${describeBroken(result, mutant)}\n${summarise([result])}\n`,
    });
  });
});

describe('the judge', () => {
  const rulesBroken = async () =>
    (
      await judge({ db: server.outside.db, cards: world.cards, cases: [] })
    ).problems
      .map(problem => problem.rule)
      .join();
  before(() =>
    simulate(watchedHost, 1, { stories: Array(6).fill('recharge') }),
  );

  for (const [tampering, rule] of Object.entries({
    "update sandbox.charges set status = 'REFUNDED'": /given unpaid/,
    "update sandbox.charges set status = 'PAID', amount = amount + 1":
      /is somewhere/,
    'update users set reward_cash = reward_cash + 1': /equals its ledger/,
    "update recharges set status = 'LOADING'": /only operator cases/,
    "update recharges set status = 'REFUNDED'": /tells the truth/,
    'delete from card_attempts': /has its attempt/,
  })) {
    it(`notices: ${tampering}`, async t => {
      assert.equal(await rulesBroken(), '');
      server.query('begin');
      t.after(() => server.query('rollback'));
      server.query(tampering);
      assert.match(await rulesBroken(), rule);
    });
  }
});

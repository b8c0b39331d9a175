import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { judge } from './checks/judge.js';
import { simulate } from './run.js';
import { summarise } from './summary.js';
import { openHost } from './world/host.js';

const CI_RUNS = 50;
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
    execFile(process.execPath, [file, ...args], (error, stdout) =>
      resolve({ code: error?.code ?? 0, stdout }),
    ),
  );
}

const found = {};
const firstBroken = mutant => (found[mutant] ??= searchFor(mutant));

async function searchFor(mutant) {
  for (const seed of seeds(CI_RUNS)) {
    const result = await simulate(host, seed, { mutant });
    if (result.problems.length > 0) {
      return result;
    }
  }
  return assert.fail(`${mutant} went unnoticed`);
}

it('replays a seed exactly, whatever ran before it and on however many threads', async () => {
  const threaded = command('--runs', '4', '--seed', '1', '--workers', '2');
  const results = [];
  for (const seed of seeds(4).reverse()) {
    results.unshift(await simulate(host, seed));
  }
  assert.deepEqual(await simulate(host, 3), results[2]);
  assert.equal(new Set(results.map(({ digest }) => digest)).size, 4);
  assert.deepEqual(await threaded, {
    code: 0,
    stdout: `${summarise(results)}\n`,
  });
});

describe('within the runs that CI makes', () => {
  for (const [mutant, rule] of Object.entries({
    'loaded-if-balance-rose': /is somewhere|unpaid, refunded or twice/,
    'refund-loading': /unpaid, refunded or twice/,
    'new-key-on-retry': /charged once/,
  })) {
    it(`catches ${mutant}`, async () => {
      const { seed, problems, won } = await firstBroken(mutant);
      assert.match(problems.map(problem => problem.rule).join(), rule);
      assert.ok(won.lost + won.doubled > 0);
      assert.deepEqual((await simulate(host, seed)).problems, []);
    });
  }

  it('catches paid-means-ready, by what is said alone', async () => {
    const { falseStatements, won } = await firstBroken('paid-means-ready');
    assert.ok(falseStatements > 0);
    assert.equal(won.lost + won.doubled, 0);
  });

  it('exits 1 and prints the seed of a broken run', async () => {
    const mutant = 'loaded-if-balance-rose';
    const { seed } = await firstBroken(mutant);
    const args = ['--runs', '1', '--seed', `${seed}`, '--mutant', mutant];
    const { code, stdout } = await command(...args);
    assert.equal(code, 1);
    assert.ok(stdout.startsWith(`BROKEN: seed ${seed}\n`));
  });
});

describe('the judge', () => {
  for (const [tampering, rule] of Object.entries({
    "update sandbox.charges set status = 'REFUNDED'": /given unpaid/,
    "update sandbox.charges set status = 'PAID', amount = amount + 1":
      /is somewhere/,
    'update users set reward_cash = reward_cash + 1': /equals its ledger/,
    "update recharges set status = 'LOADING'": /only operator cases/,
    "update recharges set status = 'REFUNDED'": /tells the truth/,
    'delete from card_attempts': /has its attempt/,
  })) {
    it(`notices: ${tampering}`, async () => {
      await simulate(watchedHost, 1);
      const { db } = server.outside;
      const rulesBroken = async () =>
        (await judge({ db, cards: world.cards, cases: [] })).problems
          .map(problem => problem.rule)
          .join();
      assert.equal(await rulesBroken(), '');
      server.query(tampering);
      assert.match(await rulesBroken(), rule);
    });
  }
});

// npm run test:crash. Real processes, real sockets and a PostgreSQL of its own.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createContext } from '../../server/context.js';
import { listCases } from '../../server/operator/cases.js';
import { readSettings } from '../../server/settings.js';
import { createCallers, overHttp } from '../../server/testing/callers.js';
import { startCluster } from '../../server/testing/cluster.js';
import { UNTHROTTLED } from '../../server/testing/serverProcess.js';
import { times } from '../../server/testing/steps.js';
import { indexBy } from '../checks/books.js';
import { judge } from '../checks/judge.js';
import { createCommuter } from './commuter.js';
import { startFleet } from './fleet.js';

const COMMUTERS = 16;
const KILLS = 12;
const MS_BETWEEN_KILLS = 500;

async function wreakHavoc(fleet, cluster) {
  for (let kill = 1; kill <= KILLS; kill++) {
    await sleep(MS_BETWEEN_KILLS);
    if (kill === KILLS / 2) {
      await cluster.crashAndRestart();
    }
    assert.ok(await fleet.kill(), 'a server died by itself');
    // The last time it stays down, so that one process has all the settling to do.
    if (kill < KILLS) {
      await fleet.revive();
    }
  }
}

async function liveThrough(havoc, commuters) {
  let isOver = false;
  await Promise.all([
    havoc.finally(() => (isOver = true)),
    times(COMMUTERS, async n => {
      for (let errand = 0; !isOver; errand++) {
        const friend = commuters[(n + errand + 1) % COMMUTERS];
        await commuters[n].runErrand(n + errand, friend);
      }
    }),
  ]);
}

async function settle(callers, commuters) {
  const wait = advanceSeconds =>
    callers.call('POST', '/sandbox/clock', { advanceSeconds });
  await wait(3600);
  await times(COMMUTERS, n => commuters[n].tapWaitingCards());
  await wait(2 * 24 * 3600);
  // An order that lapsed in that jump gives its stock back in the next round.
  await wait(3600);
}

async function judgeDatabase(env, cards) {
  const ctx = await createContext(readSettings(env, { sandbox: true }));
  const cases = await listCases(ctx);
  return judge({ db: ctx.db, cards, cases }).finally(ctx.close);
}

it('loses and doubles nothing while a server is killed and the database crashes', async t => {
  const cluster = await startCluster();
  const env = { ...UNTHROTTLED, DATABASE_URL: cluster.url };
  const fleet = await startFleet(env);
  t.after(() => fleet.stop().then(cluster.stop));
  const callers = createCallers(overHttp(fleet.steady.url));
  const commuters = await times(COMMUTERS, () =>
    createCommuter(fleet, callers),
  );

  await liveThrough(wreakHavoc(fleet, cluster), commuters);
  await settle(callers, commuters);
  assert.ok(await fleet.steady.stop(), 'the other server died too');

  const cards = commuters.flatMap(commuter => commuter.cards);
  const { problems, won, paid, books } = await judgeDatabase(env, cards);
  t.diagnostic(JSON.stringify({ kills: KILLS, ...fleet.counts, paid, ...won }));
  assert.deepEqual(problems, []);
  assert.equal(won.withOperator, 0);

  const paymentsWith = indexBy(books.payments, 'id');
  for (const id of commuters.flatMap(commuter => commuter.toldPaid)) {
    assert.equal(paymentsWith(id)[0]?.status, 'PAID');
  }
  const paidOn = indexBy(
    [...books.recharges, ...books.orders].filter(row => row.paidAt),
    'cardNumber',
  );
  assert.deepEqual(
    cards.filter(({ number }) => paidOn(number).length > 1),
    [],
  );

  assert.ok(won.moved > 0, 'no money moved');
  assert.ok(fleet.counts.cutOff > 0, 'no kill cut a call off');
  assert.ok(fleet.counts.failed > 0, 'the database crash failed no call');
});

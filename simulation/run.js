import { DAY, MINUTE } from '../core/rules/index.js';
import { runDueJobs } from '../server/jobs.js';
import { listCases } from '../server/operator/cases.js';
import { resolveCase } from '../server/operator/resolve.js';
import {
  poll,
  selectNotices,
  takeRefundAsReward,
} from '../src/store/money/index.js';
import { checkAllowances, checkBillingKeys } from './checks/allowances.js';
import { judge } from './checks/judge.js';
import {
  checkCasesAreShown,
  checkEarnings,
  checkIntents,
} from './checks/promises.js';
import { MUTANTS } from './mutants.js';
import { tellStories } from './stories/index.js';
import { scan } from './stories/tapping.js';
import { populate } from './world/people.js';
import { SERVER } from './world/server.js';
import { createWorld } from './world/world.js';

// Longer than any call is delayed, and than any payment stays open.
const LULL = 20 * MINUTE;

/** Home's banners, once the app has caught up. */
async function noticesOn(phone) {
  const look = () =>
    phone.act(({ run, select }) =>
      run(poll()).then(() => select(selectNotices)),
    );
  const { value } = await look();
  // That look may only have found that the session has ended.
  return phone.session ? value : (await look()).value;
}

async function tapEachCard(world, { phone, otherPhone }) {
  if (otherPhone.disk.get(`journal:${otherPhone.session?.userId}`)) {
    await noticesOn(otherPhone);
  }
  const waiting = (await noticesOn(phone)).filter(({ unseen }) => !unseen);
  for (const card of world.cards) {
    if (waiting.some(subject => subject.card?.number === card.number)) {
      await scan(phone, card);
    }
  }
}

async function takeSomeRefundsAsReward(world, cases) {
  for (const { phone } of cases.some(({ kind }) => kind === 'REFUND')
    ? world.people
    : []) {
    for (const { id, refund } of await noticesOn(phone)) {
      if (refund?.canTakeAsReward && world.random.chance(0.7)) {
        world.count('refused refund taken as reward cash');
        await phone.run(takeRefundAsReward(id));
      }
    }
  }
  return listCases(world.server.ctx);
}

/** Lets every timer run out, and resolves to the operator's cases. */
async function letSettle(world) {
  const { ctx, jobs } = world.server;
  jobs.lookSoon();
  await world.wait(4 * DAY);
  await runDueJobs(ctx);
  return listCases(ctx);
}

/** The operator, who has the issuer's records, decides each case rightly. */
async function resolveCases(world, { withOperator }) {
  for (const { id, kind, taken, given, cause } of withOperator) {
    const isWritten = (kind === 'order' ? taken : given) > 0;
    await resolveCase(world.server.ctx, {
      id,
      outcome: isWritten ? 'loaded' : 'refunded',
      route: cause === 'refund refused' ? 'outside' : undefined,
      operator: 'simulation',
      note: "By the card's own books",
    });
  }
}

async function live(world, stories) {
  const { server, cards } = world;
  async function judgeNow(cases) {
    const verdict = await judge({ db: server.outside.db, cards, cases });
    verdict.problems.forEach(({ rule, detail }) => world.broke(rule, detail));
    return verdict;
  }

  world.mutant.alongside?.(world);
  await tellStories(world, stories);
  world.isCalm = true;
  world.trace('CALM');
  await world.wait(LULL);
  for (const name of server.jobs.running) {
    world.broke('no job stops for good', name);
  }
  for (const person of world.people) {
    await tapEachCard(world, person);
  }

  const cases = await takeSomeRefundsAsReward(world, await letSettle(world));
  const verdict = await judgeNow(cases);
  verdict.won.doubled += checkIntents(world, verdict);
  checkEarnings(world, verdict);
  if (verdict.withOperator.length > 0 && world.problems.length === 0) {
    const seen = [];
    for (const person of [...world.people, world.stranger]) {
      seen.push(...(await noticesOn(person.phone)));
    }
    checkCasesAreShown(world, verdict, seen);
    await resolveCases(world, verdict);
    await judgeNow(await letSettle(world));
  }
  world.claims.checkLasting();
  checkBillingKeys(world);
  return { ...verdict, byAllowance: checkAllowances(world) };
}

/** One run, of the named `stories` or of random ones. The same arguments give the same result. */
export async function simulate(host, seed, { mutant, onTrace, stories } = {}) {
  const world = createWorld(seed, { mutant: MUTANTS[mutant], onTrace });
  populate(world, host.serve(world));
  const verdict = await world.clock
    .run(() => live(world, stories), SERVER)
    .catch(error => world.broke('the run ends', error.stack));
  const { actions, faults, problems } = world;
  return {
    seed,
    digest: world.digest(),
    actions,
    faults,
    problems,
    statements: world.statements,
    falseStatements: world.falseStatements.size,
    inWindow: world.paysInWindow,
    byAllowance: verdict?.byAllowance ?? 0,
    won: verdict?.won ?? {},
    paid: verdict?.paid ?? 0,
    causes: verdict?.withOperator.map(({ cause }) => cause).sort() ?? [],
  };
}

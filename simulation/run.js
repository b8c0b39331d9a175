import { DAY, MINUTE } from '../core/rules/index.js';
import { runDueJobs } from '../server/jobs.js';
import { listCases, resolveCase } from '../server/operator/cases.js';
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

/** The recharges and orders that the person's app lists as waiting. */
async function waitingFor({ phone }) {
  const look = () => phone.act(({ client }) => client.getAccount());
  // The first look may only find that the session has ended.
  const account = (await look()).value ?? (await look()).value;
  return [...account.recharges, ...account.orders];
}

async function tapEachCard(world, person) {
  for (const phone of person.phones) {
    if (phone.disk.get(`journal:${phone.session?.userId}`)) {
      await phone.act(({ flows }) => flows.recover());
    }
  }
  const waiting = await waitingFor(person);
  for (const card of world.cards) {
    if (waiting.some(subject => subject.card?.number === card.number)) {
      await scan(person.phone, card);
    }
  }
}

/** Lets every timer run out, and resolves to the operator's cases. */
async function letSettle(world) {
  const { ctx, jobs } = world.server;
  // Listing the cases finds the refunds that went through unheard.
  await listCases(ctx);
  jobs.lookSoon();
  await world.wait(4 * DAY);
  await runDueJobs(ctx);
  return listCases(ctx);
}

/** The operator, who has the issuer's records, decides each case rightly. */
async function resolveCases(world, { withOperator }) {
  for (const { id, kind, taken, given } of withOperator) {
    const isWritten = (kind === 'order' ? taken : given) > 0;
    await resolveCase(world.server.ctx, {
      id,
      outcome: isWritten ? 'loaded' : 'refunded',
      operator: 'simulation',
      note: "By the card's own books",
    });
  }
}

async function live(world) {
  const { server, cards } = world;
  async function judgeNow(cases) {
    const verdict = await judge({ db: server.outside.db, cards, cases });
    verdict.problems.forEach(({ rule, detail }) => world.broke(rule, detail));
    return verdict;
  }

  world.mutant.alongside?.(world);
  await tellStories(world);
  world.isCalm = true;
  world.trace('CALM');
  await world.wait(LULL);
  for (const name of server.jobs.running) {
    world.broke('no job stops for good', name);
  }
  for (const person of world.people) {
    await tapEachCard(world, person);
  }

  const verdict = await judgeNow(await letSettle(world));
  verdict.won.doubled += checkIntents(world, verdict);
  checkEarnings(world, verdict);
  if (verdict.withOperator.length > 0 && world.problems.length === 0) {
    const seen = [];
    for (const person of [...world.people, world.stranger]) {
      seen.push(...(await waitingFor(person)));
    }
    checkCasesAreShown(world, verdict, seen);
    await resolveCases(world, verdict);
    await judgeNow(await letSettle(world));
  }
  return verdict;
}

/** One run. Its result depends on the seed and the mutant alone. */
export async function simulate(host, seed, { mutant, onTrace } = {}) {
  const world = createWorld(seed, { mutant: MUTANTS[mutant], onTrace });
  populate(world, host.serve(world));
  const verdict = await world.clock
    .run(() => live(world), SERVER)
    .catch(error => world.broke('the run ends', error.stack));
  const { actions, faults, problems } = world;
  return {
    seed,
    digest: world.digest(),
    actions,
    faults,
    problems,
    won: verdict?.won ?? {},
    paid: verdict?.paid ?? 0,
    causes: verdict?.withOperator.map(({ cause }) => cause).sort() ?? [],
  };
}

import { SECOND } from '../../core/rules/index.js';
import { JOBS, runJob } from '../../server/jobs.js';

const leased = Object.entries(JOBS)
  .filter(([, { table }]) => table)
  .map(
    ([name, { table }]) =>
      `(select min(due_at) from ${table.replace(
        /[A-Z]/g,
        '_$&',
      )}) as "${name}"`,
  );
const NEXT_DUE = `select ${leased},
  (select min(refund_at) from recharges
    where status = 'PAID' and refund_reason is null) as "refundUnloaded",
  (select min(expires_at) from requests
    where status = 'SENT' and not paying) as "expireRequests"`;

/**
 * Stands in for the server's scheduler, which asks each job every second. This
 * skips the idle days, and is up to a minute late. As there, each job has a loop
 * of its own, which waits for the round before.
 */
export function createJobRunner(world, server) {
  const { clock, random } = world;
  const running = new Set();
  let nextLook = null;

  function lookAfter(span) {
    if (!nextLook || clock.now().getTime() + span < nextLook.at) {
      clock.cancel(nextLook);
      nextLook = clock.after(span, look);
    }
  }
  const lookSoon = () => lookAfter(random.int(SECOND, 60 * SECOND));

  const round = name =>
    runJob(server.ctx, JOBS[name]).catch(err => server.ctx.log.error({ err }));

  async function run(name) {
    if (running.has(name) || !server.currentLife()()) {
      return;
    }
    running.add(name);
    // As by a second process.
    const twin = world.strikes('job run twice') && round(name);
    await Promise.all([round(name), twin]);
    running.delete(name);
    lookSoon();
  }

  function look() {
    nextLook = null;
    const [nextDue] = server.query(NEXT_DUE).rows;
    for (const [name, at] of Object.entries(nextDue)) {
      if (at > clock.now()) {
        lookAfter(at - clock.now() + random.int(0, 30 * SECOND));
      } else if (at) {
        run(name);
      }
    }
  }

  return { run, lookSoon, running, forgetRunning: () => running.clear() };
}

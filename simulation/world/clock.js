import { setImmediate as untilIdle } from 'node:timers/promises';

/** What a killed process waits on. */
export const never = () => new Promise(() => {});

/**
 * Simulated time. One timer fires, all that it sets off runs until it waits on
 * another, and only then does the next fire: so the order is the seed's alone.
 * No two timers share a millisecond, so no two transactions' rows tie on time.
 */
export function createClock(start) {
  let now = start;
  let timers = [];
  const watchers = [];

  function after(span, fire, owner) {
    const timer = { at: now + span, fire, owner };
    const later = timers.findLastIndex(other => other.at > timer.at);
    timers.splice(later + 1, 0, timer);
    return timer;
  }
  const drop = isDropped => {
    timers = timers.filter(timer => !isDropped(timer));
  };
  const cancel = timer => drop(other => other === timer);

  async function drive(main) {
    let isOver = false;
    const result = main().finally(() => (isOver = true));
    result.catch(() => {});
    for (await untilIdle(); !isOver; await untilIdle()) {
      watchers.forEach(watch => watch());
      const timer = timers.pop();
      if (!timer) {
        throw new Error('Everything is waiting, and nothing is due');
      }
      now = Math.max(now + 1, timer.at);
      timer.fire();
    }
    return result;
  }

  return {
    now: () => new Date(now),
    after,
    cancel,
    sleep: (span, owner) => new Promise(wake => after(span, wake, owner)),
    afterEachStep: watch => watchers.push(watch),
    cancelAllOf: owner => drop(timer => timer.owner === owner),

    /** Runs `main` to its end. Meanwhile the global timers are this clock's, and belong to `owner`. */
    async run(main, owner) {
      const { setTimeout, clearTimeout, setImmediate } = global;
      Object.assign(global, {
        setTimeout: (fire, span) => after(span, fire, owner),
        clearTimeout: cancel,
        setImmediate: (fire, ...args) => after(0, () => fire(...args), owner),
      });
      try {
        return await drive(main);
      } finally {
        Object.assign(global, { setTimeout, clearTimeout, setImmediate });
      }
    },
  };
}

import { createHash } from 'node:crypto';
import { DAY } from '../../core/rules/index.js';
import { createClaims, createFacts } from '../checks/claims.js';
import { CHANCES, FAULTS } from '../faults.js';
import { createClock } from './clock.js';
import { createRandom } from './random.js';

// Runs begin in a month's last days, after which phone billing cannot be refunded.
export const MONTH_END = Date.parse('2027-04-01T00:00:00+09:00');

/** What all the parts of one run share: time, chance, faults and the record. */
export function createWorld(seed, { mutant = {}, onTrace }) {
  const random = createRandom(seed);
  const clock = createClock(MONTH_END - random.int(0, 6 * DAY));
  const digest = createHash('sha256');
  // With some faults off and others rife, runs go deep in different ways.
  const chances = Object.fromEntries(
    Object.entries(CHANCES).map(([fault, chance]) => [
      fault,
      chance * random.pick([0, 1, 1, 2]),
    ]),
  );

  const world = {
    random,
    clock,
    mutant,
    paysInWindow: random.chance(0.35),
    isCalm: false,
    cards: [],
    people: [],
    problems: [],
    faults: {},
    actions: 0,
    statements: 0,
    falseStatements: new Set(),
    allowanceChanges: [],
    /** The wish of its user that each idempotency key was sent for. */
    intentOfKey: new Map(),
    phoneOfUser: new Map(),
    adTickets: new Set(),

    trace(line) {
      digest.update(`${clock.now().getTime()} ${line}\n`);
      onTrace?.(`${clock.now().toISOString()} ${line}`);
    },
    digest: () => digest.copy().digest('hex'),

    count(fault) {
      if (!FAULTS.includes(fault)) {
        throw new Error(`"${fault}" is not listed in faults.js`);
      }
      world.faults[fault] = (world.faults[fault] ?? 0) + 1;
      world.trace(`FAULT ${fault}`);
    },
    strikes(fault, weight = 1) {
      const isStruck = !world.isCalm && random.chance(chances[fault] * weight);
      if (isStruck) {
        world.count(fault);
      }
      return isStruck;
    },
    broke(rule, detail) {
      world.problems.push({ rule, detail });
      world.trace(`BROKEN ${rule}`);
    },
    failed: error => world.broke('no fault of our own', error.stack),
    saidFalsely(rule, detail) {
      if (!world.falseStatements.has(detail)) {
        world.falseStatements.add(detail);
        world.broke(rule, detail);
      }
    },

    wait: (min, max = min, owner) => clock.sleep(random.int(min, max), owner),
    waitUntil: instant =>
      clock.sleep(Math.max(0, new Date(instant) - clock.now())),
  };
  return Object.assign(world, {
    facts: createFacts(world),
    claims: createClaims(world),
  });
}

/** An error that the simulation made, which the product is expected to meet. */
export const injected = message =>
  Object.assign(new Error(message), { injected: true });

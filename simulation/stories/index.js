import { HOUR, MINUTE, SECOND } from '../../core/rules/index.js';
import * as accounts from './accounts.js';
import * as family from './family.js';
import * as lies from './lies.js';
import * as recharges from './recharges.js';
import * as requests from './requests.js';
import * as shop from './shop.js';

const STORIES = {
  ...accounts,
  ...family,
  ...lies,
  ...recharges,
  ...requests,
  ...shop,
};
const STORIES_PER_RUN = 8;
const WEIGHTS = {
  recharge: 16,
  commute: 2,
  neverTap: 2,
  cancelWhileTapping: 3,
  tapAtTheDeadline: 3,
  loadFromTwoPhones: 3,
  twoEqualRecharges: 2,
  fillACard: 2,
  billAtAMonthsEnd: 1,
  sendUnasked: 2,
  useUpAnAllowance: 4,
  stopAnAllowance: 4,
  takeOverANumber: 1,
  askAndBePaid: 6,
  raceForARequest: 6,
  buyByCard: 6,
  buyWithRewardCash: 8,
  spendRewardCashTwice: 2,
  earn: 2,
  loseThePhone: 4,
  deleteWhilePaying: 1,
  deleteWhileLoading: 1,
  deleteWhileAsked: 2,
  deleteWhileBuying: 2,
  denyALoad: 2,
  cheatTheShop: 2,
  forwardALink: 2,
  claimACard: 2,
};

/** Starts stories, most of them while others are under way, and waits for them all. */
export async function tellStories(world, chosen = Array(STORIES_PER_RUN)) {
  const { random } = world;
  const told = [];
  for (const choice of chosen) {
    const name = choice ?? random.weighted(WEIGHTS);
    const person = random.pick(world.people);
    world.trace(`STORY ${name}`);
    const story = STORIES[name](world, person, random.pick(person.cards));
    told.push(story.catch(world.failed));
    await world.wait(0, random.pick([SECOND, SECOND, MINUTE, 20 * HOUR]));
  }
  await Promise.all(told);
}

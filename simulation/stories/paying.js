import { SECOND } from '../../core/rules/index.js';
import { TEST_DETAILS } from '../../server/providers/gateway/testDetails.js';
import { described } from '../../server/testing/testServer.js';
import * as money from '../../src/store/money/index.js';
import { payInWindow } from '../world/browser.js';

const MAX_TRIES = 3;
const MAX_STEPS = 4;
const METHODS = {
  CREDIT_CARD: 8,
  PHONE_BILLING: 2,
  ACCOUNT_TRANSFER: 2,
  MOBILE_PAY: 2,
  OK_CASHBAG: 1,
  CULTURELAND: 1,
  BOOKNLIFE: 1,
  SMART_MUNSANG: 1,
  REWARD_CASH: 1,
};
const REFUSED_FOR_GOOD =
  /LIMIT|FULL|^REQUEST_|ALREADY_PAID|NOT_FOUND|CARD_BALANCE|DECLINES|SIGNED_OUT|DELETED/;

export const anyAmount = ({ random }) =>
  random.pick([1000, 3000, 5000, 10000, 10000, 20000, 50000]);

/** A way to pay: mostly with good details, sometimes with any that the sandbox knows. */
export function anyChoice(
  { random },
  person,
  method = random.weighted(METHODS),
) {
  const rows = TEST_DETAILS.filter(row => row.method === method);
  const details = (random.chance(0.75) ? rows[0] : random.pick(rows))?.details;
  const isOwnLine = details?.phone && details === rows[0].details;
  return {
    method,
    rewardPart: random.pick([0, 0, 0, 0, 0, 0, 500, 1000]),
    details: isOwnLine ? { ...details, phone: person.number } : details,
    save: random.chance(0.2),
  };
}

/** Reads the screen that follows this Item. */
const lookAt =
  id =>
  async ({ run, select }) => {
    const item = select(money.selectItem, id);
    await run(money.acknowledge(id));
    return item;
  };

async function approve(world, payment, { details }) {
  const isApproved = world.random.chance(0.85);
  if (world.paysInWindow) {
    const answer = isApproved ? 'approve' : 'cancel';
    await payInWindow(world, payment, { answer, details });
  } else {
    const { gateway } = world.server.outside.sandbox;
    world.wait(0, 1500).then(() => gateway.answer(payment.id, isApproved));
  }
  await world.wait(SECOND, 5 * SECOND);
}

/** What the person does about a pending payment: an action, or null to walk away. */
async function nextStep(world, person, { id, stage, payment }, choice) {
  const { random } = world;
  const waitingFor = stage === 'NEEDS_USER' && payment.waitingFor;
  await world.wait(SECOND, 10 * SECOND);
  if (random.chance(waitingFor ? 0.1 : 0.3)) {
    world.count(
      waitingFor ? 'second step abandoned' : 'another method while unanswered',
    );
    return null;
  }
  if (waitingFor === 'APPROVAL') {
    await approve(world, payment, choice);
  }
  if (payment && random.chance(0.12)) {
    return onScreen(id, money.cancelPayment(id));
  }
  if (waitingFor === 'CODE') {
    const texted =
      random.chance(0.85) && (await person.textedCode(/Test payment/));
    return onScreen(id, money.confirmPayment(id, texted || '000000'));
  }
  return lookAt(id);
}

/** Presses a button of a payment's screen, if the app still shows that it is open. */
const onScreen = (id, thunk) => async app => {
  const item = app.select(money.selectItem, id);
  if (item?.payment && money.isBeingPaid(item)) {
    await app.run(thunk).catch(error => error.code || Promise.reject(error));
  }
  return lookAt(id)(app);
};

/**
 * One wish to pay, pursued as a person would: they try again, by any method,
 * until the app says that it is paid. `pay(choice, failed)` gives each try's thunk.
 * `choices` are the first ways tried. Resolves to the Item, if it went through.
 */
function pursue(world, phone, pay, choices = []) {
  const { random } = world;

  function press({ run }, thunk) {
    const first = run(thunk);
    if (random.chance(0.06)) {
      world.count('double tap');
      run(thunk).catch(() => {});
    }
    return first;
  }

  function findOnHome(app) {
    const isThisWish = ({ key }) =>
      key && world.intentOfKey.get(key) === phone.intent;
    const item = app.select(money.selectItems).findLast(isThisWish);
    return item && lookAt(item.id)(app);
  }

  async function tryOnce(act, choice, failed) {
    let seen = await act(app => press(app, pay(choice, failed)));
    for (let step = 0; step < MAX_STEPS; step++) {
      const { value, error } = seen;
      if (error?.code === 'KILLED' && !error.hasLetGo && random.chance(0.5)) {
        seen = await act(findOnHome);
      } else if (value && money.isBeingPaid(value)) {
        const action = await nextStep(world, phone.person, value, choice);
        if (!action) {
          break;
        }
        seen = await act(action);
      }
    }
    return seen;
  }

  return phone.inHand(async act => {
    phone.intent = random.uuid();
    let failed;
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const choice = choices[tries] ?? anyChoice(world, phone.person);
      const { value, error } = await tryOnce(act, choice, failed);
      const isEarlier = error?.code === 'EARLIER_PAYMENT_MADE' && tries > 0;
      if (isEarlier || error?.hasLetGo || REFUSED_FOR_GOOD.test(error?.code)) {
        return { error };
      }
      if (value && (money.tookMoney(value) || money.awaitsCard(value))) {
        return { value };
      }
      failed = value;
      await world.wait(SECOND, 10 * SECOND);
    }
    return {};
  });
}

/** Resolves to `{recharge}` if it was paid, and `{error}` if it was refused for good. */
export async function payRecharge(world, phone, card, amount, ...choices) {
  const pay = (choice, retryOf) =>
    money.payRecharge({ card: described(card), amount, retryOf, ...choice });
  const { value, error } = await pursue(world, phone, pay, choices);
  return { recharge: value, error };
}

/** The payer opens the request, and pays it. */
export async function payRequest(world, phone, { id }, ...choices) {
  const opening = money.updateRequest(client => client.getRequest({ id }));
  const { value: request } = await phone.run(opening);
  const pay = choice => money.payRequest({ request, ...choice });
  return request ? pursue(world, phone, pay, choices) : {};
}

export const sendRecharge = (world, phone, payee, ...choices) => {
  const amount = anyAmount(world);
  const pay = choice => money.sendRecharge({ payee, amount, ...choice });
  return pursue(world, phone, pay, choices);
};

export async function buyVoucher(world, phone, fields) {
  return (await pursue(world, phone, () => money.buyVoucher(fields))).value;
}

import { SECOND } from '../../core/rules/index.js';
import { TEST_DETAILS } from '../../server/providers/gateway/testDetails.js';
import { described } from '../../server/testing/testServer.js';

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

export const anyAmount = ({ random }) =>
  random.pick([1000, 3000, 5000, 10000, 10000, 20000, 50000]);

/** A way to pay: mostly with good details, sometimes with any that the sandbox knows. */
function anyChoice({ random }, person) {
  const method = random.weighted(METHODS);
  const rows = TEST_DETAILS.filter(row => row.method === method);
  const details = (random.chance(0.75) ? rows[0] : random.pick(rows))?.details;
  const isOwnLine = details?.phone && details === rows[0].details;
  return {
    method,
    rewardPart: random.pick([0, 0, 0, 500, 1000]),
    details: isOwnLine ? { ...details, phone: person.number } : details,
  };
}

/** What the person does about a pending payment: an action, or null to walk away. */
async function nextStep(world, person, payment) {
  const { random } = world;
  const { waitingFor, id } = payment;
  const isSecondStep = ['CODE', 'APPROVAL'].includes(waitingFor);
  await world.wait(SECOND, 20 * SECOND);
  if (random.chance(isSecondStep ? 0.1 : 0.3)) {
    world.count(
      isSecondStep
        ? 'second step abandoned'
        : 'another method while unanswered',
    );
    return null;
  }
  if (waitingFor === 'APPROVAL') {
    const { gateway } = world.server.outside.sandbox;
    const isApproved = random.chance(0.85);
    world.wait(0, 1500).then(() => gateway.answer(id, isApproved));
    await world.wait(SECOND);
  }
  if (id && random.chance(0.12)) {
    return ({ flows }) => flows.cancelPayment(payment);
  }
  if (waitingFor === 'CODE') {
    const texted =
      random.chance(0.85) && (await person.textedCode(/Test payment/));
    return ({ flows }) => flows.confirmPayment(payment, texted || '000000');
  }
  return ({ flows }) => flows.check(payment);
}

/**
 * One wish to pay, pursued as a person would: they try again, by any method,
 * until the app says that it is paid. `start(flows, last)` makes each try.
 * Resolves to the payment or order, if it went through.
 */
function pursue(world, phone, start) {
  const { random } = world;

  function doubleTap({ flows }, last) {
    world.count('double tap');
    const first = start(flows, last);
    start(flows, last).catch(() => {});
    return first;
  }

  async function reopen(act) {
    const { value, error } = await act(({ flows }) => flows.recover());
    return { error, value: value?.at(-1) };
  }

  async function tryOnce(act, last) {
    let seen = await act(app =>
      random.chance(0.06) ? doubleTap(app, last) : start(app.flows, last),
    );
    for (let step = 0; step < MAX_STEPS; step++) {
      const { value, error } = seen;
      if (error?.code === 'KILLED' && !error.hasLetGo && random.chance(0.5)) {
        seen = await reopen(act);
      } else if (value?.status === 'PENDING') {
        const action = await nextStep(world, phone.person, value);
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
    let last;
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const { value, error } = await tryOnce(act, last);
      const isEarlier = error?.code === 'EARLIER_PAYMENT_MADE' && tries > 0;
      if (isEarlier || error?.hasLetGo || error?.code === 'SIGNED_OUT') {
        return { error };
      }
      if (value && !['PENDING', 'FAILED', 'CANCELLED'].includes(value.status)) {
        return { value };
      }
      if (/LIMIT|FULL|^REQUEST_|NOT_FOUND|CARD_BALANCE/.test(error?.code)) {
        return { error };
      }
      last = value;
      await world.wait(SECOND, 20 * SECOND);
    }
    return {};
  });
}

/** Resolves to `{recharge}` if it was paid, and `{error}` if it was refused for good. */
export async function payRecharge(world, phone, card, amount, firstChoice) {
  const { value, error } = await pursue(world, phone, (flows, last) =>
    flows.payRecharge({
      card: described(card),
      amount,
      rechargeId: last?.status === 'FAILED' ? last.rechargeId : undefined,
      ...((!last && firstChoice) || anyChoice(world, phone.person)),
    }),
  );
  const { value: recharge } = value?.rechargeId
    ? await phone.act(({ client }) =>
        client.getRecharge({ id: value.rechargeId }),
      )
    : {};
  // What a reopened app found may be an earlier payment, for another card.
  const isThisCard = recharge?.card.number === card.number;
  return { recharge: isThisCard ? recharge : undefined, error };
}

export const payRequest = (world, phone, { id }) =>
  pursue(world, phone, flows =>
    flows.payRequest({ id, ...anyChoice(world, phone.person) }),
  );

export async function buyVoucher(world, phone, fields) {
  const { value } = await pursue(world, phone, flows =>
    flows.buyVoucher(fields),
  );
  return value?.productId === fields.productId ? value : undefined;
}

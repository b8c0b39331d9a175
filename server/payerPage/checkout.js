import {
  chargeAfterReward,
  knownDetails,
  parseWon,
  PAYMENT_METHODS,
  tryRule,
} from '../../core/rules/index.js';
import { listMethods } from '../payments/availability.js';
import { priceOf } from '../payments/open.js';
import { TEST_DETAILS } from '../providers/gateway/testDetails.js';
import { messageOf, paymentFields } from './fields.js';

function splitByReward({ amount }, { rewardCash }, typed) {
  const rewardPart = typed.trim() ? parseWon(typed) : 0;
  const charged = chargeAfterReward({ amount, rewardPart, rewardCash });
  return { rewardPart, charged };
}

/** Those that can be used come first. Reward cash, as a method, pays the whole amount. */
function methodsFor(ctx, { t, user }, { amount }, charged) {
  const forWhole = listMethods(ctx, user, amount);
  return listMethods(ctx, user, charged)
    .map((row, place) => (row.method === 'REWARD_CASH' ? forWhole[place] : row))
    .map(({ method, refusal }) => ({ method, reason: messageOf(t, refusal) }))
    .sort((a, b) => Boolean(a.reason) - Boolean(b.reason));
}

function formPage(ctx, { t, user }, price, { typed, faults, error }) {
  const { method, rewardPart } = price;
  const reward = method === 'REWARD_CASH' ? 0 : rewardPart;
  const sample =
    ctx.settings.sandbox && TEST_DETAILS.find(row => row.method === method);
  return {
    view: 'pay',
    query: { method, reward },
    price,
    secondStep: PAYMENT_METHODS[method].secondStep,
    fields: paymentFields(t, method, typed ?? knownDetails(user), faults),
    sample: sample?.details,
    key: ctx.random.uuid(),
    error,
  };
}

/** The last payment's refusal, which the payer may not have been here to see. */
export const lastRefusal = ({ payment }) => payment?.refusal?.message;

/**
 * An open request: the choice of method, or that method's form once `choice`
 * ({ method, reward, useAll }) is one that can be paid. `form` refills the form.
 */
export function checkoutPage(ctx, visit, request, choice, form = {}) {
  const { t, w, user } = visit;
  const { amount, payment } = request;
  const mostReward = Math.min(user.rewardCash, amount);
  const reward = String(
    choice.useAll ? mostReward : choice.reward ?? payment?.rewardPart ?? '',
  );
  const split = tryRule(splitByReward, request, user, reward);
  const { rewardPart = 0, charged = amount } = split.value ?? {};
  const method = charged === 0 ? 'REWARD_CASH' : choice.method;
  const price =
    method && split.value
      ? tryRule(priceOf, ctx, user, amount, { method, rewardPart })
      : {};
  if (price.value) {
    return formPage(ctx, visit, price.value, form);
  }

  const [failed, why] = price.refusal
    ? [method, messageOf(t, price.refusal)]
    : [payment?.method, lastRefusal(request)];
  return {
    view: 'request',
    query: { reward: rewardPart },
    error: why && `${t(`methods.${failed}`)}: ${why}`,
    price: { rewardPart, charged },
    methods: methodsFor(ctx, visit, request, charged),
    rewardField: user.rewardCash > 0 && {
      name: 'reward',
      label: w.reward.label,
      keypad: 'numeric',
      optional: true,
      value: split.refusal ? reward : rewardPart || '',
      error: messageOf(t, split.refusal),
      focus: Boolean(split.refusal),
    },
    rewardCash: user.rewardCash,
  };
}

import {
  formOf,
  knownDetails,
  METHOD_GROUPS,
  rewardWithinMinimum,
  splitByReward,
  tryRule,
} from '../../core/rules/index.js';
import { listMethods } from '../payments/availability.js';
import { TEST_DETAILS } from '../providers/gateway/testDetails.js';
import { messageOf, paymentFields } from './fields.js';

/** A method's row of the server's list. Reward cash, as a method, pays the whole amount. */
export const offerOf = (ctx, user, method, { amount, charged } = {}) =>
  listMethods(ctx, user, method === 'REWARD_CASH' ? amount : charged).find(
    row => row.method === method,
  );

/** A method that reward cash has left under its minimum is offered with less reward cash. */
function methodRow({ t }, { method, refusal, minimum }, { amount, charged }) {
  const reward = rewardWithinMinimum(amount, charged, minimum);
  const canMend = refusal?.code === 'BELOW_MINIMUM' && reward !== null;
  return {
    method,
    note: messageOf(t, refusal),
    disabled: Boolean(refusal) && !canMend,
    instead: canMend && {
      label: t(reward ? 'minimum.use' : 'minimum.useNone', { reward }),
      query: { method, reward: String(reward) },
    },
  };
}

function formPage(ctx, { t, w, user }, offer, price, { typed, faults, error }) {
  const { method, refundAt } = offer;
  const fields = paymentFields(t, offer, typed ?? knownDetails(user), faults);
  const byReward = method === 'REWARD_CASH';
  const sample =
    ctx.settings.sandbox && TEST_DETAILS.find(row => row.method === method);
  return {
    view: 'pay',
    query: { method, reward: byReward ? 0 : price.rewardPart },
    method,
    price: byReward ? { rewardPart: price.amount, charged: 0 } : price,
    nextStep: formOf(offer).nextStep,
    fields,
    earlyRefund: refundAt && t('refundTime.early', { when: w.when(refundAt) }),
    sample: fields.length > 0 && sample?.details,
    key: ctx.random.uuid(),
    error,
  };
}

/** The last payment's refusal, which the payer may not have been here to see. */
export const lastRefusal = ({ payment }) => payment?.refusal?.message;

/** A payment that was given up, and then found to be charged, leaves the request unpaid. */
export const earlierCharge = (w, { payment }) =>
  w.earlierCharge[payment?.stage];

/**
 * An open request: the choice of method, or that method's form once `choice`
 * ({ method, reward, useAll }) is one that can be paid. `form` refills the form.
 */
export function checkoutPage(ctx, visit, request, choice, form = {}) {
  const { t, w, user } = visit;
  const { rewardCash } = user;
  const { amount, payment } = request;
  const reward = choice.useAll
    ? Math.min(rewardCash, amount)
    : choice.reward ?? Math.min(rewardCash, payment?.rewardPart ?? 0);
  const split = tryRule(splitByReward, { amount, rewardCash }, reward);
  const price = { amount, rewardPart: 0, charged: amount, ...split.value };
  const method = price.charged === 0 ? 'REWARD_CASH' : choice.method;
  const offer = split.value && offerOf(ctx, user, method, price);
  if (offer && !offer.refusal) {
    return formPage(ctx, visit, offer, price, form);
  }

  const [failed, why] = offer
    ? [method, messageOf(t, offer.refusal)]
    : [payment?.method, lastRefusal(request)];
  const notice = earlierCharge(w, request);
  return {
    view: 'request',
    query: { reward: price.rewardPart },
    error: why && (offer || !notice) && `${t(`methods.${failed}`)}: ${why}`,
    notice,
    price,
    groups: Object.entries(METHOD_GROUPS).map(([group, methods]) => ({
      group,
      methods: methods.map(name =>
        methodRow(visit, offerOf(ctx, user, name, price), price),
      ),
    })),
    rewardField: rewardCash > 0 && {
      name: 'reward',
      label: w.reward.label,
      keypad: 'numeric',
      placeholder: '0',
      optional: true,
      value: split.refusal ? reward : price.rewardPart || '',
      error: messageOf(t, split.refusal),
      focus: Boolean(split.refusal),
    },
    rewardCash,
  };
}

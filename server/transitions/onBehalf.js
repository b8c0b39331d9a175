import { formatPhone } from '../../core/rules/index.js';
import { hasBlocked } from '../blocks/blocks.js';
import { findById, updateById } from '../db/queries.js';
import { cancelTexts, queueText } from '../messages/outbox.js';
import { findAllowance, findPayeeOf, rememberPayee } from './payees.js';
import {
  linkTo,
  markDeclined,
  markPayerGone,
  moveRequest,
  textAbout,
} from './requests.js';

// These name the time of the refund, so they are true only while the money waits.
const WAITING_TEXTS = ['requestPaid', 'youPaid', 'rechargeSent'];

/** The texts that this file queues, all of them about the recharge's id. */
export const ON_BEHALF_TEXTS = [
  ...WAITING_TEXTS,
  'allowanceUsed',
  'allowanceLastUsed',
  'loadedForThem',
  'notLoadedInTime',
  'cancelledByPayer',
  'returnedToPayer',
];

// A payment that was given up and then found charged is PAID, and already being refunded.
const isLoadable = ({ status, refundReason }) =>
  status === 'PAID' && !refundReason;

const paysFor = (recharge, request) =>
  recharge.status === 'CREATED' ||
  (request.rechargeId === recharge.id && (request.paying || request.paidAt));

/** Whatever the payer did during the payment takes effect now that it has failed. */
async function reopenRequest(ctx, trx, request, { recharge, owner, payer }) {
  const parties = { request, requester: owner, payer };
  await updateById(trx, 'requests', request.id, { paying: false });
  if (payer.deletedAt) {
    await markPayerGone(ctx, trx, parties);
  } else if (await hasBlocked(ctx, trx, payer, owner.phone)) {
    await markDeclined(ctx, trx, parties);
  } else if (recharge.byAllowance) {
    await textAbout(ctx, trx, parties, payer, 'allowanceFailed');
  }
}

async function keepRequestInStep(ctx, trx, request, locked) {
  const { recharge, payer } = locked;
  const move = changes => moveRequest(trx, request, changes);
  const endedAt = ctx.now();

  if (recharge.status === 'CREATED') {
    const claim = { paying: true, rechargeId: recharge.id };
    await updateById(trx, 'requests', request.id, claim);
  } else if (request.paying && !isLoadable(recharge)) {
    await reopenRequest(ctx, trx, request, locked);
  } else if (request.paying) {
    await move({ paying: false, status: 'PAID', paidAt: recharge.paidAt });
    // An allowance's payment must not bring back a payee who was ended meanwhile.
    if (!recharge.byAllowance && !payer.deletedAt) {
      await rememberPayee(ctx, trx, recharge);
    }
  } else if (recharge.status === 'LOADED') {
    await move({ status: 'LOADED', endedAt });
  } else if (recharge.status === 'REFUNDED') {
    await move({ status: 'EXPIRED', reason: 'REFUNDED', endedAt });
  }
}

function refundTextOf({ refundReason, refundBy }) {
  if (refundReason === 'NOT_LOADED') {
    return 'notLoadedInTime';
  }
  return refundBy === 'PAYER' ? 'cancelledByPayer' : 'returnedToPayer';
}

async function tellBoth(ctx, trx, { recharge, owner, payer }, before) {
  const payee = await findPayeeOf(trx, recharge);
  const number = formatPhone(owner.phone);
  const facts = {
    amount: recharge.amount,
    who: payee?.name ? `${payee.name} (${number})` : number,
    payer: payer.phone && formatPhone(payer.phone),
    card: recharge.cardNumber.slice(-4),
    deadline: recharge.refundAt,
    link: linkTo(ctx, recharge.requestId),
  };
  const text = (to, name, more) =>
    queueText(
      ctx,
      trx,
      to,
      name,
      { ...facts, ...more },
      {
        about: recharge.id,
        until: WAITING_TEXTS.includes(name) ? recharge.refundAt : undefined,
      },
    );

  async function tellOfAllowance() {
    const allowance = payee && (await findAllowance(ctx, trx, payee));
    await (allowance
      ? text(payer, 'allowanceUsed', { left: allowance.left, at: ctx.now() })
      : text(payer, 'allowanceLastUsed'));
    // A requester who was answered at once is already holding their card.
    if (recharge.paidAt - recharge.createdAt >= ctx.settings.GATEWAY_WAIT_MS) {
      await text(owner, 'requestPaid');
    }
  }

  const isJustPaid = isLoadable(recharge) && !before.paidAt;
  if (isJustPaid && recharge.byAllowance) {
    await tellOfAllowance();
  } else if (isJustPaid && recharge.requestId) {
    await text(owner, 'requestPaid');
    await text(payer, 'youPaid');
  } else if (isJustPaid) {
    await text(owner, 'rechargeSent');
  } else if (recharge.status === 'LOADED') {
    await text(payer, 'loadedForThem');
  } else if (recharge.status === 'REFUNDED') {
    await text(owner, refundTextOf(recharge));
  }
}

/**
 * Follows a change to a recharge that one person pays for another: keeps its request,
 * if it has one, in step, and tells both people. `before` is the row as it was.
 */
export async function followRecharge(ctx, trx, locked, before) {
  const { recharge, owner } = locked;
  const hasMoved =
    recharge.status !== before.status ||
    recharge.paymentId !== before.paymentId;
  if (before.status === 'PAID' && (hasMoved || recharge.refundReason)) {
    await cancelTexts(trx, recharge.id, WAITING_TEXTS);
  }
  // A deleted owner's requests and payees went with their account.
  if (!hasMoved || owner.deletedAt) {
    return;
  }
  if (recharge.requestId) {
    const request = await findById(trx, 'requests', recharge.requestId);
    if (!paysFor(recharge, request)) {
      return;
    }
    await keepRequestInStep(ctx, trx, request, locked);
  }
  await tellBoth(ctx, trx, locked, before);
}

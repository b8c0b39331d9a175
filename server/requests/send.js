import {
  after,
  parsePhone,
  parseRechargeAmount,
  parseWords,
  Refusal,
  REQUEST_LIFETIME,
  TEXT_LIMITS,
} from '../../core/rules/index.js';
import { hasBlocked } from '../blocks/blocks.js';
import { insertRow, updateById } from '../db/queries.js';
import { openAllowancePayment } from '../payees/allowances.js';
import { charge } from '../payments/progress.js';
import { spendQuota, spendTextAbroad } from '../quotas.js';
import { acceptCard, checkRoom } from '../recharges/cards.js';
import { textAbout } from '../transitions/requests.js';
import { findUserByPhone, lockUsers, stillSignedUp } from '../users/users.js';
import { expireLapsed, payerOf } from './end.js';
import { checkOpen, isRequester, lockRequest } from './lock.js';
import { hasOpenRequest } from './view.js';

const SENT = { name: 'REQUESTS_SENT', limit: 10 };
const TO_PAYER = { name: 'REQUESTS_TO_PAYER', limit: 5 };
const RECEIVED = { name: 'REQUESTS_RECEIVED', limit: 20 };

async function textPayer(ctx, trx, { request, requester }, name) {
  const { payerPhone: phone } = request;
  const payer = await payerOf(trx, request, requester);
  const isBlocked =
    payer.id && (await hasBlocked(ctx, trx, payer, requester.phone));
  if (!phone || isBlocked) {
    throw new Refusal('PAYER_UNAVAILABLE');
  }
  await spendQuota(ctx, trx, SENT, requester.phone);
  await spendQuota(ctx, trx, TO_PAYER, requester.phone + phone);
  await spendQuota(ctx, trx, RECEIVED, phone);
  await spendTextAbroad(ctx, trx, phone);
  await textAbout(ctx, trx, { request, requester }, payer, name);
}

// The payer is locked too, so that a block or a stopped allowance is never missed.
async function lockBoth(trx, caller, payerPhone) {
  const account = await findUserByPhone(trx, payerPhone);
  const ids = account ? [caller.id, account.id] : [caller.id];
  const [requester, payer] = await lockUsers(trx, ...ids);
  return { requester: stillSignedUp(requester), payer };
}

/** Paid at once if an allowance covers it. Otherwise the payer is texted its link. */
export async function sendRequest(ctx, caller, body, commit) {
  const payerPhone = parsePhone(body.payerPhone);
  if (payerPhone === caller.phone) {
    throw new Refusal('ASKING_YOURSELF');
  }
  const { displayName = caller.displayName } = body;
  const requesterName = parseWords(displayName, TEXT_LIMITS.name);
  const amount = parseRechargeAmount(body.amount);
  const message = parseWords(body.message, TEXT_LIMITS.message);
  const card = await acceptCard(ctx, body.card);
  const id = ctx.random.uuid();

  const opened = await commit(id, async trx => {
    const { requester, payer } = await lockBoth(trx, caller, payerPhone);
    await expireLapsed(ctx, trx, requester);
    if (await hasOpenRequest(ctx, trx, requester, card.cardNumber)) {
      throw new Refusal('REQUEST_ALREADY_OPEN');
    }
    await checkRoom(trx, requester.id, card, amount);
    const request = await insertRow(trx, 'requests', {
      id,
      requesterId: requester.id,
      requesterName,
      payerPhone,
      ...card,
      amount,
      message,
      status: 'SENT',
      createdAt: ctx.now(),
      expiresAt: after(ctx.now(), REQUEST_LIFETIME),
    });
    const payment =
      payer &&
      (await openAllowancePayment(ctx, trx, request, {
        owner: requester,
        payer,
      }));
    if (!payment) {
      await textPayer(ctx, trx, { request, requester }, 'request');
    }
    return payment;
  });
  if (opened) {
    await charge(ctx, opened);
  }
}

export const remindPayer = (ctx, caller, id) =>
  ctx.transaction(async trx => {
    const locked = await lockRequest(trx, id, caller, isRequester);
    checkOpen(ctx, locked.request);
    if (locked.request.remindedAt) {
      throw new Refusal('ALREADY_REMINDED');
    }
    await updateById(trx, 'requests', id, { remindedAt: ctx.now() });
    await textPayer(ctx, trx, locked, 'reminder');
  });

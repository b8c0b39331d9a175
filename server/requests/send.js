import {
  after,
  parsePhone,
  parseRechargeAmount,
  parseWords,
  Refusal,
  REQUEST_LIFETIME,
  TEXT_LIMITS,
} from '../../core/rules/index.js';
import { findUserByPhone, lockCaller } from '../users/users.js';
import { updateById } from '../db/queries.js';
import { queueText } from '../messages/outbox.js';
import { spendQuota } from '../quotas.js';
import { acceptCard, checkRoom } from '../recharges/cards.js';
import { blocksOf } from './blocks.js';
import { expireLapsed } from './end.js';
import { factsOf } from '../transitions/requests.js';
import { checkOpen, isRequester, lockRequest } from './lock.js';

const SENT = { name: 'REQUESTS_SENT', limit: 10 };
const TO_PAYER = { name: 'REQUESTS_TO_PAYER', limit: 5 };
const RECEIVED = { name: 'REQUESTS_RECEIVED', limit: 20 };

async function textPayer(ctx, trx, request, requester, name) {
  const { payerPhone: phone } = request;
  const payer = await findUserByPhone(trx, phone);
  if (!phone || (payer && (await blocksOf(ctx, trx, payer))(requester.phone))) {
    throw new Refusal('PAYER_UNAVAILABLE');
  }
  await spendQuota(ctx, trx, SENT, requester.phone);
  await spendQuota(ctx, trx, TO_PAYER, requester.phone + phone);
  await spendQuota(ctx, trx, RECEIVED, phone);
  const to = payer ?? { phone, language: requester.language };
  const facts = factsOf(ctx, request, requester);
  await queueText(ctx, trx, to, name, facts, request.expiresAt);
}

export async function sendRequest(ctx, caller, body, commit) {
  const payerPhone = parsePhone(body.payerPhone);
  if (payerPhone === caller.phone) {
    throw new Refusal('ASKING_YOURSELF');
  }
  const amount = parseRechargeAmount(body.amount);
  const message = parseWords(body.message, TEXT_LIMITS.message);
  const card = await acceptCard(ctx, body.card);
  const id = ctx.random.uuid();

  await commit(id, async trx => {
    const requester = await lockCaller(trx, caller);
    await expireLapsed(ctx, trx, requester.id);
    const request = await trx
      .insertInto('requests')
      .values({
        id,
        requesterId: requester.id,
        payerPhone,
        ...card,
        amount,
        message,
        status: 'SENT',
        createdAt: ctx.now(),
        expiresAt: after(ctx.now(), REQUEST_LIFETIME),
      })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!request) {
      throw new Refusal('REQUEST_ALREADY_OPEN');
    }
    await checkRoom(trx, requester.id, card, amount);
    await textPayer(ctx, trx, request, requester, 'request');
  });
}

export const remindPayer = (ctx, caller, id) =>
  ctx.transaction(async trx => {
    const locked = await lockRequest(trx, id, caller, isRequester);
    const { request, requester } = locked;
    checkOpen(ctx, request);
    if (request.remindedAt) {
      throw new Refusal('ALREADY_REMINDED');
    }
    await updateById(trx, 'requests', id, { remindedAt: ctx.now() });
    await textPayer(ctx, trx, request, requester, 'reminder');
  });

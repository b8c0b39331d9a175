import { embed, statusIn } from '../db/queries.js';
import { cancelTexts, textStatus } from '../messages/outbox.js';
import { textCode } from './texts.js';

/** Unused codes would be lost with the account, and a waiting gift's text names its sender. */
async function textCodesAgain(ctx, trx, user) {
  const orders = await trx
    .selectFrom('orders')
    .innerJoin('vouchers', 'vouchers.id', 'orders.id')
    .selectAll('orders')
    .select(embed('voucher', 'vouchers', 'orders.id'))
    .select(textStatus('orders.id', ['gift']).as('text'))
    .where('userId', '=', user.id)
    .where('used', '=', false)
    .where('expiresAt', '>', ctx.now())
    .orderBy('seq')
    .execute();
  const buyer = { ...user, phone: null };
  for (const { voucher, text, ...order } of orders) {
    if (!order.isGift) {
      await textCode(ctx, trx, { order, buyer, voucher }, user.phone);
    } else if (order.recipientPhone && ['WAITING', 'FAILING'].includes(text)) {
      await cancelTexts(trx, order.id);
      await textCode(ctx, trx, { order, buyer, voucher }, order.recipientPhone);
    }
  }
}

async function forgetAsRecipient(trx, { phone }) {
  // The buyer's kept reply quotes the number. Without it, a repeat is answered afresh.
  await trx
    .updateTable('idempotencyKeys')
    .from('orders')
    .set({ reply: null })
    .where('orders.recipientPhone', '=', phone)
    .whereRef('idempotencyKeys.userId', '=', 'orders.userId')
    .where(eb =>
      eb('idempotencyKeys.subjectId', 'in', [
        eb.ref('orders.id'),
        eb.ref('orders.attemptId'),
      ]),
    )
    .execute();
  await trx
    .updateTable('orders')
    .set({ recipientPhone: null })
    .where('recipientPhone', '=', phone)
    .execute();
}

/**
 * For an account's deletion. Its number stays only where a code that was, or may
 * have been, paid for has still to be texted to it.
 */
export async function forgetOrdersOf(ctx, trx, user) {
  await textCodesAgain(ctx, trx, user);
  await forgetAsRecipient(trx, user);
  const own = trx.updateTable('orders').where('userId', '=', user.id);
  await own
    .set({ deliverTo: user.phone })
    .where(statusIn('DEBITING', 'PAID'))
    .where('isGift', '=', false)
    .execute();
  await own.set({ cardNumber: null, recipientPhone: null }).execute();
  await trx
    .updateTable('vouchers')
    .from('orders')
    .set(eb => ({ dueAt: eb.ref('vouchers.expiresAt') }))
    .whereRef('orders.id', '=', 'vouchers.id')
    .where('orders.userId', '=', user.id)
    .execute();
}

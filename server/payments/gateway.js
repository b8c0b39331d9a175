import { MINUTE } from '../../core/rules/index.js';
import { updateById } from '../db/queries.js';
import { decrypt, encrypt } from '../encryption.js';
import {
  gatewayCharge,
  gatewayConfirm,
  gatewayLookup,
  gatewayRefund,
} from '../providers/gateway/calls.js';

/** Twice as long as a gateway may take. An older call can no longer take effect. */
export const CALL_LIFETIME = 2 * MINUTE;

/** An adapter's own notes on an order. They may hold keys, so they are encrypted. */
export function orderState(ctx, id) {
  const select = db =>
    db.selectFrom('payments').select('gatewayState').where('id', '=', id);
  async function read(query) {
    const { gatewayState } = await query.executeTakeFirstOrThrow();
    return gatewayState ? JSON.parse(decrypt(ctx, id, gatewayState)) : {};
  }
  return {
    read: () => read(select(ctx.db)),
    update: change =>
      ctx.transaction(async trx => {
        const state = change(await read(select(trx).forNoKeyUpdate()));
        await updateById(trx, 'payments', id, {
          gatewayState: encrypt(ctx, id, JSON.stringify(state)),
        });
        return state;
      }),
  };
}

/** What every call tells the adapter. The amount is always our own. */
export const orderOf = (ctx, { id, charged }) => ({
  orderId: id,
  amount: charged,
  state: orderState(ctx, id),
});

// An error, silence or an answer outside the contract is never a failed payment.
const orUnknown = call => (ctx, payment, fields) =>
  call(ctx, { ...orderOf(ctx, payment), ...fields }).catch(() => ({
    outcome: 'UNKNOWN',
    unanswered: true,
  }));

export const chargeOrder = orUnknown(gatewayCharge);
export const confirmOrder = orUnknown(gatewayConfirm);
export const lookUpOrder = orUnknown(gatewayLookup);
export const refundOrder = orUnknown(gatewayRefund);

export const askGateway = (ctx, operation, payment) =>
  lookUpOrder(ctx, payment);

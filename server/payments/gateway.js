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
export class OrderState {
  #ctx;
  #id;

  constructor(ctx, id) {
    this.#ctx = ctx;
    this.#id = id;
  }

  async #readFrom(payments) {
    const { gatewayState: stored } = await payments
      .select('gatewayState')
      .where('id', '=', this.#id)
      .executeTakeFirstOrThrow();
    return stored ? JSON.parse(decrypt(this.#ctx, this.#id, stored)) : {};
  }

  read() {
    return this.#readFrom(this.#ctx.db.selectFrom('payments'));
  }

  /** Stores `change(notes)` and resolves to it. Updates take turns, across processes too. */
  update(change) {
    return this.#ctx.transaction(async trx => {
      const locked = trx.selectFrom('payments').forNoKeyUpdate();
      const notes = change(await this.#readFrom(locked));
      await updateById(trx, 'payments', this.#id, {
        gatewayState: encrypt(this.#ctx, this.#id, JSON.stringify(notes)),
      });
      return notes;
    });
  }
}

/** What every call tells the adapter. The amount is always our own. */
export const orderOf = (ctx, { id, charged }) => ({
  orderId: id,
  amount: charged,
  state: new OrderState(ctx, id),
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

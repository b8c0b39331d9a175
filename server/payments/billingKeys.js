import { after } from '../../core/rules/index.js';
import { backoff, leasedJob } from '../db/leases.js';
import { insertRow, updateById } from '../db/queries.js';
import { decrypt, encrypt } from '../encryption.js';
import { gatewayEndBillingKey } from '../providers/gateway/calls.js';
import { CALL_LIFETIME, OrderState } from './gateway.js';

/**
 * A payment that asked to save, and saved nothing, may still have left a key at
 * the gateway. It is ended by its order, once no call can be about to issue it.
 */
export const endUnsavedKey = (ctx, trx, { id }, billingKey) =>
  insertRow(trx, 'endedBillingKeys', {
    id,
    encryptedKey: billingKey ? encrypt(ctx, id, billingKey) : null,
    dueAt: after(ctx.now(), billingKey ? 0 : CALL_LIFETIME),
  });

export const endBillingKeys = leasedJob({
  table: 'endedBillingKeys',
  retryAfter: ({ createdAt }, now) => backoff(createdAt ?? now, now),
  async run(ctx, { id, encryptedKey, createdAt }) {
    const order = {
      orderId: id,
      billingKey: encryptedKey && decrypt(ctx, id, encryptedKey),
      state: new OrderState(ctx, id),
    };
    try {
      await gatewayEndBillingKey(ctx, order);
    } catch {
      // The trigger that queues a key has no clock, so waits grow from the first failure.
      return updateById(ctx.db, 'endedBillingKeys', id, {
        createdAt: createdAt ?? ctx.now(),
      });
    }
    return ctx.db.deleteFrom('endedBillingKeys').where('id', '=', id).execute();
  },
});

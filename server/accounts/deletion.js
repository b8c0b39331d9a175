import { endSessionsOfDeleted } from '../auth/sessions.js';
import { involves } from '../db/involves.js';
import { statusIn, updateById } from '../db/queries.js';
import { cancelTextsTo } from '../messages/outbox.js';
import { erasePaymentLabels } from '../payments/labels.js';
import { endPayOnBehalf } from '../requests/erase.js';
import { forgetOrdersOf } from '../shop/forget.js';
import { encryptAttemptsOf } from '../taps/references.js';
import { forgetGuardian } from './guardians.js';

const OWN_TABLES = ['adTickets', 'consents', 'idempotencyKeys', 'walletItems'];

// PAID ones fall due for the usual refund now; LOADING ones if they turn out not to be loaded.
const bringRefundsForward = (ctx, trx, user) =>
  trx
    .updateTable('recharges')
    .set({ refundAt: ctx.now() })
    .where(statusIn('PAID', 'LOADING'))
    .where(involves(user.id))
    .execute();

/** Money rows stay so that they can settle, with nothing in them that names the person. */
export const deleteAccount = (ctx, caller) =>
  ctx.transaction(async trx => {
    // First, since it locks the caller together with everyone who pays for or with them.
    const user = await endPayOnBehalf(ctx, trx, caller);
    await bringRefundsForward(ctx, trx, user);
    await forgetGuardian(trx, user.id);
    await trx
      .deleteFrom('guardianRequests')
      .where('guardianPhone', '=', user.phone)
      .execute();
    // A voucher that was paid for must still arrive.
    await cancelTextsTo(trx, user.phone, { except: ['gift', 'voucher'] });
    await forgetOrdersOf(ctx, trx, user);
    await trx
      .updateTable('recharges')
      .set({ cardNumber: null })
      .where('userId', '=', user.id)
      .execute();
    await erasePaymentLabels(trx, user.id);
    await encryptAttemptsOf(ctx, trx, user.id);
    // Saved methods go with their sessions.
    await endSessionsOfDeleted(trx, user.id);
    for (const table of OWN_TABLES) {
      await trx.deleteFrom(table).where('userId', '=', user.id).execute();
    }
    await updateById(trx, 'users', user.id, {
      phone: null,
      displayName: null,
      deletedAt: ctx.now(),
    });
  });

import { maskCardNumber } from '../../core/rules/index.js';
import { involves } from '../db/involves.js';
import { translator } from '../text/index.js';

/** Names a typed card or account on receipts, until the gateway gives a fuller label. */
export function labelOf(method, details, language) {
  if (method === 'CREDIT_CARD') {
    return maskCardNumber(details.number);
  }
  if (method === 'ACCOUNT_TRANSFER') {
    const bank = translator(language)(`choices.${details.bank}`);
    return `${bank} ${maskCardNumber(details.account)}`;
  }
  return null;
}

// Found through their recharges, which are indexed by owner and by payer.
export const erasePaymentLabels = (trx, userId) =>
  trx
    .updateTable('payments')
    .set({ label: null })
    .where('payerId', '=', userId)
    .where('rechargeId', 'in', eb =>
      eb.selectFrom('recharges').select('id').where(involves(userId)),
    )
    .execute();

import accounts from './001-accounts.js';
import money from './002-money.js';
import wallet from './003-wallet.js';
import paymentsByRecharge from './004-payments-by-recharge.js';
import stages from './005-stages.js';
import savedMethods from './006-saved-methods.js';
import payees from './007-payees.js';
import shop from './008-shop.js';
import operations from './009-operations.js';
import consent from './010-consent.js';

// A released migration never changes: add the next one.
export const migrations = {
  '001-accounts': accounts,
  '002-money': money,
  '003-wallet': wallet,
  '004-payments-by-recharge': paymentsByRecharge,
  '005-stages': stages,
  '006-saved-methods': savedMethods,
  '007-payees': payees,
  '008-shop': shop,
  '009-operations': operations,
  '010-consent': consent,
};

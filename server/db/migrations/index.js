import accounts from './001-accounts.js';
import money from './002-money.js';
import wallet from './003-wallet.js';
import paymentsByRecharge from './004-payments-by-recharge.js';

// A released migration never changes: add the next one.
export const migrations = {
  '001-accounts': accounts,
  '002-money': money,
  '003-wallet': wallet,
  '004-payments-by-recharge': paymentsByRecharge,
};

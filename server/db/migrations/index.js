import accounts from './001-accounts.js';
import money from './002-money.js';

// A released migration never changes: add the next one.
export const migrations = {
  '001-accounts': accounts,
  '002-money': money,
};

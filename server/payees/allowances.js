export const stopAllowancesFor = (trx, payer, user) =>
  trx
    .deleteFrom('allowances')
    .using('payees')
    .whereRef('payees.id', '=', 'allowances.id')
    .where('payerId', '=', payer.id)
    .where('userId', '=', user.id)
    .execute();

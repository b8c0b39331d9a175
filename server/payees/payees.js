import { parseWords, TEXT_LIMITS } from '../../core/rules/index.js';
import { updateById } from '../db/queries.js';
import { clearAllowances } from './allowances.js';
import { isEither, isPayer, lockPayee } from './lock.js';

export const renamePayee = (ctx, caller, id, typed) =>
  ctx.transaction(async trx => {
    const name = parseWords(typed, TEXT_LIMITS.name);
    await lockPayee(trx, id, caller, isPayer);
    await updateById(trx, 'payees', id, { name });
  });

/** The row stays, so that earlier payments keep the payer's name for them. */
export const endPayee = (ctx, caller, id) =>
  ctx.transaction(async trx => {
    await lockPayee(trx, id, caller, isEither);
    await clearAllowances(trx, { id });
    await updateById(trx, 'payees', id, { endedAt: ctx.now() });
  });

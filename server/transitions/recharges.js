import { sql } from 'kysely';
import { checkMove, MOVES } from '../../core/rules/index.js';
import { findById, updateById } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import { followRecharge } from './onBehalf.js';

/** Locks the card's owner and the payer, as `lockUsers` does, then reads the recharge. */
export async function lockRecharge(trx, id) {
  const { rows: users } = await sql`
    select * from users
    where id in (select unnest(array[user_id, payer_id]) from recharges where id = ${id})
    order by id for no key update`.execute(trx);
  const recharge = orNotFound(await findById(trx, 'recharges', id));
  return {
    recharge,
    owner: users.find(user => user.id === recharge.userId),
    payer: users.find(user => user.id === recharge.payerId),
  };
}

/** Every change to a recharge goes through here, so its request never falls out of step. */
export async function moveRecharge(ctx, trx, locked, changes) {
  const before = locked.recharge;
  checkMove(MOVES.recharge, before.status, changes.status);
  locked.recharge = await updateById(trx, 'recharges', before.id, changes);
  if (before.userId !== before.payerId) {
    await followRecharge(ctx, trx, locked, before);
  }
}

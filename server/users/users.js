import { Refusal } from '../../core/rules/index.js';
import {
  id,
  instant,
  integer,
  object,
  oneOf,
  orNull,
  string,
} from '../http/schemas.js';

export const consentStatus = oneOf(['NOT_GIVEN', 'GUARDIAN_NEEDED', 'GIVEN']);

export const profileSchema = object({
  id,
  phone: string,
  displayName: orNull(string),
  rewardCash: integer,
  createdAt: instant,
  consent: consentStatus,
});

/**
 * Every transaction that moves money first locks the people whose money it is,
 * always in id order. Their rows then change one transaction at a time, and no
 * two transactions wait on each other. Returns the users in the order asked.
 */
export async function lockUsers(trx, ...ids) {
  const users = await trx
    .selectFrom('users')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return ids.map(wanted => users.find(user => user.id === wanted));
}

/** The account may have been deleted while this call was on its way. */
export function stillSignedUp(user) {
  if (user.deletedAt) {
    throw new Refusal('ACCOUNT_DELETED');
  }
  return user;
}

export const lockCaller = async (trx, caller) =>
  stillSignedUp((await lockUsers(trx, caller.id))[0]);

/** A reply that was kept after its account's deletion may quote a card number. */
export async function dropKeysIfDeleted(db, userId) {
  // The lock waits for a deletion that is under way.
  const { deletedAt } = await db
    .selectFrom('users')
    .select('deletedAt')
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirst();
  if (deletedAt) {
    await db
      .deleteFrom('idempotencyKeys')
      .where('userId', '=', userId)
      .execute();
  }
}

export const findUserByPhone = (db, phone) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .executeTakeFirst();

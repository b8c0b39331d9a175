import { updateById } from '../db/queries.js';
import { boolean, object } from '../http/schemas.js';
import { describeService } from '../service/details.js';

/** Sending it agrees to the policies that `GET /service` names. */
export const consentSchema = object({ under14: boolean });

/** What is being agreed to now, as the columns of a consent. */
export function currentAgreement(ctx) {
  const { policies } = describeService(ctx.settings);
  return {
    policyVersion: policies.version,
    termsUrl: policies.terms,
    privacyUrl: policies.privacy,
    agreedAt: ctx.now(),
  };
}

const hasRow = async (db, table, columns) =>
  Boolean(
    await db
      .selectFrom(table)
      .select('userId')
      .where(eb => eb.and(columns))
      .executeTakeFirst(),
  );

/** Records that a locked user agreed, by `channel` APP or WEB. Resolves to the user. */
export async function recordConsent(ctx, trx, user, { under14, channel }) {
  const userId = user.id;
  // A child cannot skip the guardian by answering again. An adult can undo a slip.
  const staysChild =
    user.consent === 'GUARDIAN_NEEDED' &&
    !(await hasRow(trx, 'consents', { userId, isChild: false }));
  const isChild = under14 || staysChild;
  await trx
    .insertInto('consents')
    .values({ userId, isChild, channel, ...currentAgreement(ctx) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const needsGuardian =
    isChild && !(await hasRow(trx, 'guardianConsents', { userId }));
  return updateById(trx, 'users', userId, {
    consent: needsGuardian ? 'GUARDIAN_NEEDED' : 'GIVEN',
  });
}

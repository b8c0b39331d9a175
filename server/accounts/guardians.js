import {
  after,
  DAY,
  formatPhone,
  parsePhone,
  parseWords,
  Refusal,
  TEXT_LIMITS,
} from '../../core/rules/index.js';
import { currentAgreement } from '../auth/consent.js';
import { updateById } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import { cancelTexts, queueText } from '../messages/outbox.js';
import { clearAllowances } from '../payees/allowances.js';
import { spendQuota, spendTextAbroad } from '../quotas.js';
import { findUserByPhone, lockCaller, lockUsers } from '../users/users.js';

// Without an answer, the guardian's number is dropped after this long.
const REQUEST_LIFETIME = 5 * DAY;
const PER_CHILD = { name: 'GUARDIAN_ASKS', limit: 5 };
const PER_GUARDIAN = { name: 'GUARDIAN_ASKED', limit: 10 };

const hashOf = (ctx, token) => ctx.keyedHash('guardian link', token);
const linkOf = (ctx, token) =>
  `${ctx.settings.PUBLIC_URL}/account/guardian/${token}`;

/** Drops the request, the consent and any text about them that is still queued. */
export async function forgetGuardian(trx, userId) {
  for (const table of ['guardianRequests', 'guardianConsents']) {
    await trx.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await cancelTexts(trx, userId, ['guardianAsk', 'guardianAgreed']);
}

const textGuardian = (ctx, trx, { to, name, child, token }) =>
  queueText(
    ctx,
    trx,
    to,
    name,
    { child: formatPhone(child.phone), link: linkOf(ctx, token) },
    { about: child.id },
  );

/** Texts the guardian a secret link, in place of any earlier one. */
export const askGuardian = (ctx, caller, typed) =>
  ctx.transaction(async trx => {
    const phone = parsePhone(typed);
    const child = await lockCaller(trx, caller);
    if (child.consent !== 'GUARDIAN_NEEDED') {
      return;
    }
    if (phone === child.phone) {
      throw new Refusal('GUARDIAN_IS_SELF');
    }
    await spendQuota(ctx, trx, PER_CHILD, child.phone);
    await spendQuota(ctx, trx, PER_GUARDIAN, phone);
    await spendTextAbroad(ctx, trx, phone);
    await forgetGuardian(trx, child.id);
    const token = ctx.random.hex(16);
    await trx
      .insertInto('guardianRequests')
      .values({
        userId: child.id,
        tokenHash: hashOf(ctx, token),
        guardianPhone: phone,
        expiresAt: after(ctx.now(), REQUEST_LIFETIME),
      })
      .execute();
    const { language } = (await findUserByPhone(trx, phone)) ?? child;
    const to = { phone, language };
    await textGuardian(ctx, trx, { to, name: 'guardianAsk', child, token });
  });

const openRequests = (ctx, db) =>
  db
    .selectFrom('guardianRequests')
    .selectAll()
    .where('expiresAt', '>', ctx.now());

/** The number that this child's open request went to, or null. */
export async function askedGuardian(ctx, user) {
  const request = await openRequests(ctx, ctx.db)
    .where('userId', '=', user.id)
    .executeTakeFirst();
  return request?.guardianPhone ?? null;
}

/** The request or the consent that a link stands for. Only a consent has `agreedAt`. */
export async function findByLink(ctx, db, token) {
  const byToken = eb => eb('tokenHash', '=', hashOf(ctx, token));
  return orNotFound(
    (await openRequests(ctx, db).where(byToken).executeTakeFirst()) ??
      (await db
        .selectFrom('guardianConsents')
        .selectAll()
        .where(byToken)
        .executeTakeFirst()),
  );
}

async function lockByLink(ctx, trx, token) {
  const { userId } = await findByLink(ctx, trx, token);
  const [child] = await lockUsers(trx, userId);
  return { child, ...(await findByLink(ctx, trx, token)) };
}

export const agreeAsGuardian = (ctx, token, { name, language }) =>
  ctx.transaction(async trx => {
    const { child, guardianPhone, tokenHash, agreedAt } = await lockByLink(
      ctx,
      trx,
      token,
    );
    if (agreedAt) {
      return;
    }
    const guardianName = parseWords(name, TEXT_LIMITS.name);
    if (!guardianName) {
      throw new Refusal('GUARDIAN_NAME_MISSING');
    }
    await forgetGuardian(trx, child.id);
    await trx
      .insertInto('guardianConsents')
      .values({
        userId: child.id,
        tokenHash,
        guardianHash: ctx.keyedHash('guardian', guardianPhone),
        guardianName,
        ...currentAgreement(ctx),
      })
      .execute();
    await updateById(trx, 'users', child.id, { consent: 'GIVEN' });
    const to = { phone: guardianPhone, language };
    await textGuardian(ctx, trx, { to, name: 'guardianAgreed', child, token });
  });

/** Refuses a request, or withdraws a consent. The child may ask again. */
export const refuseAsGuardian = (ctx, token) =>
  ctx.transaction(async trx => {
    const { child, agreedAt } = await lockByLink(ctx, trx, token);
    await forgetGuardian(trx, child.id);
    if (agreedAt) {
      await updateById(trx, 'users', child.id, { consent: 'GUARDIAN_NEEDED' });
      // An allowance would go on paying with no call from the child.
      await clearAllowances(trx, { payerId: child.id });
    }
  });

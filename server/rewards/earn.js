import {
  after,
  DAY,
  Refusal,
  SECOND,
  seoulDay,
  seoulInstant,
} from '../../core/rules/index.js';
import { lockCaller } from '../users/users.js';
import { findById, newestFirst, toPage } from '../db/queries.js';
import { quotaLeft, spendQuota } from '../quotas.js';
import { recordReward } from './ledger.js';

const ADS = { name: 'ADS_WATCHED', limit: 10, reason: 'AD', reward: 20 };
const CHECKINS = {
  name: 'CHECKED_IN',
  limit: 1,
  reason: 'CHECKIN',
  reward: 50,
};
const AD_SECONDS = 5;
// A phone that lost its network during the ad claims the reward when it is back.
const TICKET_LIFETIME = DAY;

async function earn(ctx, trx, user, quota) {
  await spendQuota(ctx, trx, quota, user.phone);
  await recordReward(ctx, trx, {
    userId: user.id,
    delta: quota.reward,
    reason: quota.reason,
  });
}

export const checkIn = (ctx, caller, commit) =>
  commit(caller.id, async trx =>
    earn(ctx, trx, await lockCaller(trx, caller), CHECKINS),
  );

/** A user holds one ticket at a time, so ads cannot be watched side by side. */
export async function issueAdTicket(ctx, user) {
  if ((await quotaLeft(ctx, ADS, user.phone)) === 0) {
    throw new Refusal(ADS.name, { limit: ADS.limit });
  }
  const ticket = {
    id: ctx.random.uuid(),
    readyAt: after(ctx.now(), AD_SECONDS * SECOND),
    expiresAt: after(ctx.now(), TICKET_LIFETIME),
  };
  await ctx.transaction(async trx => {
    await lockCaller(trx, user);
    await trx
      .insertInto('adTickets')
      .values({ userId: user.id, ...ticket })
      .onConflict(conflict => conflict.column('userId').doUpdateSet(ticket))
      .execute();
  });
  return { ticket: ticket.id, seconds: AD_SECONDS };
}

export const claimAdReward = (ctx, caller, ticket, commit) =>
  commit(caller.id, async trx => {
    const user = await lockCaller(trx, caller);
    const used = await trx
      .deleteFrom('adTickets')
      .where('userId', '=', user.id)
      .where('id', '=', ticket)
      .where('readyAt', '<=', ctx.now())
      .where('expiresAt', '>', ctx.now())
      .returning('id')
      .executeTakeFirst();
    if (!used) {
      throw new Refusal('AD_NOT_WATCHED');
    }
    await earn(ctx, trx, user, ADS);
  });

function secondsToMidnight(now) {
  const midnight = seoulInstant(seoulDay(after(now, DAY)));
  return Math.ceil((midnight - now) / SECOND);
}

export async function showRewards(ctx, caller, before) {
  const user = await findById(ctx.db, 'users', caller.id);
  const offer = async quota => ({
    reward: quota.reward,
    limit: quota.limit,
    left: await quotaLeft(ctx, quota, caller.phone),
  });
  const entries = await newestFirst(
    ctx.db
      .selectFrom('rewardEntries')
      .selectAll()
      .where('userId', '=', user.id),
    'rewardEntries',
    before,
  ).execute();
  return {
    rewardCash: user.rewardCash,
    resetsInSeconds: secondsToMidnight(ctx.now()),
    ads: await offer(ADS),
    checkIn: await offer(CHECKINS),
    ...toPage(entries, entry => entry),
  };
}

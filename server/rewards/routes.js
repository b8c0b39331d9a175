import * as s from '../http/schemas.js';
import { idempotentRoute } from '../idempotency/idempotentRoute.js';
import { checkIn, claimAdReward, issueAdTicket, showRewards } from './earn.js';

const offer = s.object({
  reward: s.integer,
  limit: s.integer,
  left: s.integer,
});
const entry = s.object({
  id: s.id,
  userId: s.id,
  delta: s.integer,
  reason: s.oneOf(['AD', 'CHECKIN', 'SPEND', 'REFUND']),
  at: s.instant,
});
const rewards = s.object({
  rewardCash: s.integer,
  resetsInSeconds: s.integer,
  ads: offer,
  checkIn: offer,
  ...s.pageOf(entry).properties,
});

export default async function rewardRoutes(app, { ctx }) {
  const earning = {
    returns: rewards,
    present: ({ user }) => showRewards(ctx, user),
  };

  app.get(
    '/rewards',
    {
      schema: {
        summary: 'Reward cash, what can still be earned today, and the ledger',
        querystring: s.pageQuery,
        response: { 200: rewards },
      },
    },
    ({ user, query }) => showRewards(ctx, user, query.before),
  );

  idempotentRoute(app, ctx, '/rewards/checkin', {
    summary: "Earn today's check-in reward",
    ...earning,
    act: ({ user }, commit) => checkIn(ctx, user, commit),
  });

  app.post(
    '/rewards/ad-tickets',
    {
      schema: {
        summary: 'A one-use ticket, good once its ad has run for `seconds`',
        response: { 200: s.object({ ticket: s.id, seconds: s.integer }) },
      },
    },
    ({ user }) => issueAdTicket(ctx, user),
  );

  idempotentRoute(app, ctx, '/rewards/ad', {
    summary: 'Earn the reward for a watched ad',
    body: s.object({ ticket: s.id }),
    ...earning,
    act: ({ user, body }, commit) =>
      claimAdReward(ctx, user, body.ticket, commit),
  });
}

import * as s from '../http/schemas.js';
import { listOpenRecharges, rechargeSchema } from '../recharges/view.js';
import {
  countWaiting,
  listOpenRequests,
  requestSchema,
} from '../requests/view.js';
import { listOpenOrders, orderSchema } from '../shop/view.js';
import { profileSchema } from '../users/users.js';

export const summarySchema = s.object({
  profile: profileSchema,
  recharges: s.listOf(rechargeSchema),
  orders: s.listOf(orderSchema),
  requests: s.listOf(requestSchema),
  requestsWaiting: s.integer,
});

/** The reply to `GET /account`. `caller` is `{ user, lang, t }`. */
export const summariseAccount = async (ctx, caller) => ({
  profile: caller.user,
  recharges: await listOpenRecharges(ctx, caller),
  orders: await listOpenOrders(ctx, caller),
  requests: await listOpenRequests(ctx, caller),
  requestsWaiting: await countWaiting(ctx, caller.user),
});

import { LIVE, pagedList, serverApi } from './api';
import { selectWaiting } from './session';

export const {
  useListRechargesInfiniteQuery,
  useGetRechargeQuery,
  useListPaymentMethodsQuery,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    listRecharges: build.infiniteQuery(pagedList('listRecharges')),
    getRecharge: build.query({
      query: id => ['getRecharge', { id }],
      providesTags: LIVE,
    }),
    listPaymentMethods: build.query({
      query: charge => ['listPaymentMethods', { charge }],
      providesTags: LIVE,
    }),
  }),
});

/** Puts a recharge that a flow has just returned in place of the cached one. */
export const rechargeReturned = recharge =>
  serverApi.util.upsertQueryEntries([
    { endpointName: 'getRecharge', arg: recharge.id, value: recharge },
  ]);

/** The won already on their way to this card, which take up its room. */
export const selectWaitingAmount = (state, number) =>
  selectWaiting(state)
    .recharges.filter(({ card, refund }) => card.number === number && !refund)
    .reduce((sum, { amount }) => sum + amount, 0);

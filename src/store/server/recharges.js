import { selectIncoming } from '../money/index.js';
import { followedList, LIVE, serverApi } from './api';

export const { useListRechargesInfiniteQuery, useListPaymentMethodsQuery } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      listRecharges: build.infiniteQuery(
        followedList('RECHARGE', (client, page) => client.listRecharges(page)),
      ),
      listPaymentMethods: build.query({
        query: charge => client => client.listPaymentMethods({ charge }),
        providesTags: LIVE,
      }),
    }),
  });

export function selectWaitingAmount(state, number) {
  const { ready, unsure } = selectIncoming(state, number);
  return ready + unsure;
}

import { selectIncoming } from '../money/index.js';
import { followedList, serverApi } from './api';

export const { useListRechargesInfiniteQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    listRecharges: build.infiniteQuery(
      followedList('RECHARGE', (client, page) => client.listRecharges(page)),
    ),
  }),
});

export function selectWaitingAmount(state, number) {
  const { ready, unsure } = selectIncoming(state, number);
  return ready + unsure;
}

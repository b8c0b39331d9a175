import { followedList, serverApi } from './api';

export const { useListRechargesInfiniteQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    listRecharges: build.infiniteQuery(
      followedList('RECHARGE', (client, page) => client.listRecharges(page)),
    ),
  }),
});

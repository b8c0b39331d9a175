import { pagedList, serverApi } from './api';

export const { useRewardsInfiniteQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    rewards: build.infiniteQuery(pagedList('getRewards')),
  }),
});

/** Resolves to { ticket, seconds }: good for one reward, once its ad has run. */
export const takeAdTicket =
  () =>
  (_dispatch, _getState, { server }) =>
    server.client.getAdTicket();

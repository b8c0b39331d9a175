import { pagedList, serverApi } from './api';

const rewardsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    rewards: build.infiniteQuery(
      pagedList((client, page) => client.getRewards(page)),
    ),
  }),
});

export const { useRewardsInfiniteQuery } = rewardsApi;

export const refetchRewards = () =>
  rewardsApi.endpoints.rewards.initiate(undefined, {
    subscribe: false,
    forceRefetch: true,
  });

/** Resolves to { ticket, seconds }: good for one reward, once its ad has run. */
export const takeAdTicket =
  () =>
  (_dispatch, _getState, { server }) =>
    server.client.getAdTicket();

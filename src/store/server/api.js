import { createApi } from '@reduxjs/toolkit/query/react';
import { plainError } from '../../api/client.js';
import { updateList } from '../money/updates.js';

export { plainError };

/**
 * A query is fetched again when an item of a kind that it is tagged with changes
 * stage, and when the app comes back. These are all the kinds.
 */
export const LIVE = ['RECHARGE', 'REQUEST', 'ORDER'];

/**
 * The cache of server data. A feature adds its endpoints with `injectEndpoints`;
 * a `query` gives the call to make: `id => client => client.getRecharge({ id })`.
 */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: (call, { dispatch, extra }) =>
    call(extra.server.client, dispatch).then(
      data => ({ data }),
      error => ({ error: plainError(error) }),
    ),
  tagTypes: [...LIVE],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** `build.infiniteQuery`'s options. `fetchPage(client, fields)` replies { items, next }. */
export const pagedList = fetchPage => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: page => page.next,
  },
  query:
    ({ queryArg, pageParam }) =>
    (client, dispatch) =>
      fetchPage(
        client,
        { ...queryArg, before: pageParam || undefined },
        dispatch,
      ),
  providesTags: LIVE,
});

/** The same for a list of recharges, requests or orders, which the follower hears too. */
export const followedList = (kind, fetchPage) => ({
  ...pagedList((_client, fields, dispatch) =>
    dispatch(updateList(kind, client => fetchPage(client, fields))),
  ),
  providesTags: [kind],
});

import { createApi } from '@reduxjs/toolkit/query/react';

/** An error as plain data. `fromServer` means that `message` is for the user. */
export const plainError = ({ code, message, field, fromServer }) => ({
  code,
  message,
  field,
  fromServer,
});

/**
 * The cache of server data. A feature adds its endpoints with `injectEndpoints`;
 * a `query` gives the call to make: `id => client => client.getRecharge({ id })`.
 */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: (call, { dispatch, extra }) =>
    (Array.isArray(call)
      ? extra.server.client[call[0]](call[1])
      : call(extra.server.client, dispatch)
    ).then(
      data => ({ data }),
      error => ({ error: plainError(error) }),
    ),
  // Everything on show is fetched again after money moves, or the app comes back.
  tagTypes: ['Live'],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export const LIVE = ['Live'];

/** `build.infiniteQuery`'s options. `fetchPage(client, fields)` replies { items, next }. */
export const pagedList = fetchPage => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: page => page.next,
  },
  query: ({ queryArg, pageParam }) => {
    const fields = { ...queryArg, before: pageParam || undefined };
    return typeof fetchPage === 'string'
      ? [fetchPage, fields]
      : (client, dispatch) => fetchPage(client, fields, dispatch);
  },
  providesTags: LIVE,
});

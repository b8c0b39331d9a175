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
 * a `query` gives `[call, fields]`, naming a function of the client.
 */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: ([call, fields], { extra }) =>
    extra.server.client[call](fields).then(
      data => ({ data }),
      error => ({ error: plainError(error) }),
    ),
  // Everything on show is fetched again after money moves, or the app comes back.
  tagTypes: ['Live'],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export const LIVE = ['Live'];

/** The options of `build.infiniteQuery` for a call that replies { items, next }. */
export const pagedList = call => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: page => page.next,
  },
  query: ({ queryArg, pageParam }) => [
    call,
    { ...queryArg, before: pageParam || undefined },
  ],
  providesTags: LIVE,
});

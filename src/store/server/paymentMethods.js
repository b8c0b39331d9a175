import { LIVE, serverApi } from './api';

export const {
  useListPaymentMethodsQuery,
  useListSavedMethodsQuery,
  useRemoveSavedMethodMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    listPaymentMethods: build.query({
      query: () => client => client.listPaymentMethods(),
      providesTags: LIVE,
    }),
    listSavedMethods: build.query({
      query: () => client => client.listSavedMethods(),
      transformResponse: ({ items }) => items,
      providesTags: LIVE,
    }),
    // An allowance ends with its method, so more than this list changes.
    removeSavedMethod: build.mutation({
      query: id => client => client.removeSavedMethod({ id }),
      invalidatesTags: LIVE,
    }),
  }),
});

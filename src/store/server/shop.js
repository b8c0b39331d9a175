import { createSlice } from '@reduxjs/toolkit';
import { persisted } from '../persistence';
import { pagedList, serverApi } from './api';

const shopApi = serverApi.injectEndpoints({
  endpoints: build => ({
    // Takes the language, as the names come in it.
    products: build.query({ query: () => ['listProducts'] }),
    vouchers: build.infiniteQuery(pagedList('listVouchers')),
  }),
});

export const { useProductsQuery, useVouchersInfiniteQuery } = shopApi;

// The last catalogue seen, so that the shop opens at once and can be browsed offline.
const slice = createSlice({
  name: 'catalogue',
  initialState: { products: null },
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      shopApi.endpoints.products.matchFulfilled,
      (state, { payload }) => {
        state.products = payload;
      },
    ),
});

export default persisted(slice.reducer, { version: 1 });

export const selectProducts = state => state.catalogue.products;
export const selectProduct = (state, productId) =>
  selectProducts(state)?.find(({ id }) => id === productId);

import { createSlice } from '@reduxjs/toolkit';
import { updateOrder } from '../money/updates.js';
import { persisted } from '../persistence';
import { pagedList, serverApi } from './api';

const shopApi = serverApi.injectEndpoints({
  endpoints: build => ({
    // Takes the language, as the names come in it.
    products: build.query({
      query: () => client => client.listProducts(),
      // An order may find a product sold out.
      providesTags: ['ORDER'],
    }),
    vouchers: build.infiniteQuery({
      ...pagedList((client, page) => client.listVouchers(page)),
      providesTags: ['ORDER'],
    }),
  }),
});

export const { useProductsQuery, useVouchersInfiniteQuery } = shopApi;
export const vouchersFetched = shopApi.endpoints.vouchers.matchFulfilled;

export const refreshShop = () => serverApi.util.invalidateTags(['ORDER']);

/** If the call is lost, the order lapses by itself. */
export const abandonOrder = id => dispatch =>
  dispatch(updateOrder(client => client.abandonOrder({ id }))).catch(() => {});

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

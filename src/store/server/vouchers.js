import { createSelector, createSlice } from '@reduxjs/toolkit';
import { seoulDay } from '../../../core/rules/index.js';
import { accountErased } from '../erasure';
import { persisted } from '../persistence';
import { selectProfile, signedOut } from './session';
import { vouchersFetched } from './shop';

const NONE = { items: [] };

// The unused codes that My vouchers has shown, for a till with no signal.
const slice = createSlice({
  name: 'vouchers',
  initialState: NONE,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(accountErased, () => NONE)
      .addCase(signedOut, (state, { payload }) =>
        payload.expired ? state : NONE,
      )
      .addMatcher(vouchersFetched, (state, { payload: { pages } }) => {
        const fetched = pages.flatMap(page => page.items);
        const ids = new Set(fetched.map(({ id }) => id));
        const older = pages[pages.length - 1].next
          ? state.items.filter(({ id }) => !ids.has(id))
          : [];
        state.items = [...fetched, ...older]
          .filter(({ status }) => status === 'ACTIVE')
          .map(voucher => ({
            ...voucher,
            recipientPhone: null,
            giftText: null,
          }));
      }),
});

export default persisted(slice.reducer, { version: 1 });

export const selectKeptVouchers = createSelector(
  state => state.vouchers.items,
  state => selectProfile(state)?.id,
  () => seoulDay(new Date()),
  (items, userId, today) =>
    items.filter(
      ({ buyerId, expiresAt }) => buyerId === userId && expiresAt >= today,
    ),
);

import { createSlice } from '@reduxjs/toolkit';

// How far erasing a deleted account from this phone has got, until the user is told.
const slice = createSlice({
  name: 'erasure',
  initialState: null,
  reducers: {
    /** Takes the account's id. Every slice drops what it keeps of that account. */
    accountErased: () => 'ERASING',
    erasureEnded: (_state, { payload: isClean }) =>
      isClean ? 'CLEAN' : 'LEFTOVERS',
    erasureShown: () => null,
  },
});

export const { accountErased, erasureEnded, erasureShown } = slice.actions;
export default slice.reducer;

export const selectErasure = state => state.erasure;

import { createSlice } from '@reduxjs/toolkit';
import { accountErased } from './erasure';
import { persisted } from './persistence';

// What the next recharge starts from. `lastAmounts` goes by a card's id on this phone.
const NEVER_PAID = {
  lastAmount: 10000,
  lastAmounts: {},
  lastMethod: 'CREDIT_CARD',
  lastSavedId: null,
};

const slice = createSlice({
  name: 'settings',
  // A null language follows the phone.
  initialState: { language: null, onboarded: false, ...NEVER_PAID },
  reducers: {
    languageChosen(state, { payload }) {
      state.language = payload;
    },
    amountUsed(state, { payload: { cardId, amount } }) {
      state.lastAmount = amount;
      state.lastAmounts[cardId] = amount;
    },
    methodUsed(state, { payload: { method, savedId = null } }) {
      state.lastMethod = method;
      state.lastSavedId = savedId;
    },
    onboardingFinished(state) {
      state.onboarded = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountErased, state => ({ ...state, ...NEVER_PAID })),
});

export const { amountUsed, languageChosen, methodUsed, onboardingFinished } =
  slice.actions;
export default persisted(slice.reducer, { version: 1 });

export const selectLastAmount = state => state.settings.lastAmount;
export const selectLastAmountOf = (state, card) =>
  state.settings.lastAmounts[card?.id];
export const selectLastMethod = state => state.settings.lastMethod;
export const selectLastSavedId = state => state.settings.lastSavedId;
export const selectOnboarded = state => state.settings.onboarded;
export const selectLanguage = state =>
  state.settings.language ?? state.device.language;

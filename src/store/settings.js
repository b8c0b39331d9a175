import { createSlice } from '@reduxjs/toolkit';
import { persisted } from './persistence';

const slice = createSlice({
  name: 'settings',
  // A null language follows the phone.
  initialState: {
    language: null,
    onboarded: false,
    lastAmount: 10000,
    lastMethod: 'CREDIT_CARD',
  },
  reducers: {
    languageChosen(state, { payload }) {
      state.language = payload;
    },
    amountUsed(state, { payload }) {
      state.lastAmount = payload;
    },
    methodUsed(state, { payload }) {
      state.lastMethod = payload;
    },
    onboardingFinished(state) {
      state.onboarded = true;
    },
  },
});

export const { amountUsed, languageChosen, methodUsed, onboardingFinished } =
  slice.actions;
export default persisted(slice.reducer, { version: 1 });

export const selectLastAmount = state => state.settings.lastAmount;
export const selectLastMethod = state => state.settings.lastMethod;
export const selectOnboarded = state => state.settings.onboarded;
export const selectLanguage = state =>
  state.settings.language ?? state.device.language;

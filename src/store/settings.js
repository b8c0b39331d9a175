import { createSlice } from '@reduxjs/toolkit';
import { persisted } from './persistence';

const slice = createSlice({
  name: 'settings',
  // A null language follows the phone.
  initialState: { language: null, onboarded: false },
  reducers: {
    languageChosen(state, { payload }) {
      state.language = payload;
    },
    onboardingFinished(state) {
      state.onboarded = true;
    },
  },
});

export const { languageChosen, onboardingFinished } = slice.actions;
export default persisted(slice.reducer, { version: 1 });

export const selectOnboarded = state => state.settings.onboarded;
export const selectLanguage = state =>
  state.settings.language ?? state.device.language;

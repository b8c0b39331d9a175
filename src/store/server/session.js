import { createSlice } from '@reduxjs/toolkit';
import { recordsOfReleased } from '../money/released.js';
import { accountFetched, restored } from '../money/slice.js';
import { persisted } from '../persistence';

// A copy of what the server last said, for the first frame and for offline.
const slice = createSlice({
  name: 'session',
  initialState: {
    profile: null,
    service: { sandbox: false, cardTypes: [] },
    expired: false,
  },
  reducers: {
    signedIn(state, { payload: profile }) {
      Object.assign(state, { profile, expired: false });
    },
    signedOut(state, { payload: { expired } }) {
      Object.assign(state, { profile: null, expired });
    },
    serviceFetched(state, { payload }) {
      state.service = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountFetched, (state, { payload: { account } }) => {
        const { profile } = account;
        // A reply may outlive the session that asked for it.
        if (state.profile?.id === profile.id) {
          state.profile = profile;
        }
      })
      .addCase(restored, state => {
        delete state.earlierRecords;
      }),
});

export const { signedIn, signedOut, serviceFetched } = slice.actions;

export default persisted(slice.reducer, {
  version: 2,
  whitelist: ['profile', 'service'],
  migrations: {
    // The follower takes `earlierRecords` over, and stores them under its own key.
    2: ({ waiting, ...session }) => ({
      ...session,
      earlierRecords: recordsOfReleased(waiting),
    }),
  },
});

export const selectProfile = state => state.session.profile;
export const selectService = state => state.session.service;
/** True once a 401 has ended the session, until the next sign-in. */
export const selectSessionExpired = state => state.session.expired;

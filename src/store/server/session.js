import { createSelector, createSlice } from '@reduxjs/toolkit';
import { persisted } from '../persistence';

const NOTHING_WAITING = { recharges: [], orders: [], requestsWaiting: 0 };

// A copy of what the server last said, for the first frame and for offline.
const slice = createSlice({
  name: 'session',
  initialState: {
    profile: null,
    waiting: NOTHING_WAITING,
    service: { sandbox: false, cardTypes: [] },
    expired: false,
    // Payments and orders that no screen saw to their end, by key. Null once told.
    found: {},
  },
  reducers: {
    signedIn(state, { payload: profile }) {
      Object.assign(state, {
        profile,
        waiting: NOTHING_WAITING,
        expired: false,
      });
    },
    signedOut(state, { payload: { expired } }) {
      Object.assign(state, {
        profile: null,
        waiting: NOTHING_WAITING,
        expired,
        found: {},
      });
    },
    accountFetched(state, { payload: { profile, ...waiting } }) {
      // A reply may outlive the session that asked for it.
      if (state.profile?.id === profile.id) {
        Object.assign(state, { profile, waiting });
      }
    },
    outcomesFound(state, { payload: outcomes }) {
      for (const outcome of outcomes) {
        if (state.profile && state.found[outcome.key] !== null) {
          state.found[outcome.key] = outcome;
        }
      }
    },
    outcomeTold(state, { payload: key }) {
      state.found[key] = null;
    },
    serviceFetched(state, { payload }) {
      state.service = payload;
    },
  },
});

export const {
  signedIn,
  signedOut,
  accountFetched,
  outcomesFound,
  outcomeTold,
  serviceFetched,
} = slice.actions;

export default persisted(slice.reducer, {
  version: 1,
  whitelist: ['profile', 'waiting', 'service'],
});

export const selectProfile = state => state.session.profile;
export const selectWaiting = state => state.session.waiting;
export const selectFound = createSelector(
  state => state.session.found,
  found => Object.values(found).filter(Boolean),
);
export const selectService = state => state.session.service;
/** True once a 401 has ended the session, until the next sign-in. */
export const selectSessionExpired = state => state.session.expired;

import { createSlice } from '@reduxjs/toolkit';
import { isOpen, markOutdated, takeIn } from './records.js';

const NOBODY = {
  userId: null,
  isRestored: false,
  // The last that the server said of each recharge, request and order, by id.
  records: {},
  journal: [],
  // Why the last fetch of an id failed.
  errors: {},
};

// A reply may outlive the session that asked for it.
const forThisUser = reduce => (state, action) => {
  if (action.payload.userId === state.userId) {
    reduce(state, action.payload);
  }
};

const slice = createSlice({
  name: 'money',
  initialState: {
    ...NOBODY,
    // Counts changes to records, so that a reply can be placed among them.
    revision: 0,
    watched: [],
    isFollowing: false,
  },
  reducers: {
    userChanged(state, { payload: userId }) {
      Object.assign(state, NOBODY, { userId });
    },
    restored: forThisUser((state, { records, journal }) => {
      for (const record of records) {
        state.records[record.id] = { ...record, changedAt: 0 };
      }
      Object.assign(state, { journal, isRestored: true });
    }),
    journalChanged: forThisUser((state, { journal }) => {
      state.journal = journal;
    }),

    heard: forThisUser((state, { kind, subjects, ...call }) => {
      subjects.forEach(subject => takeIn(state, kind, subject, call));
    }),
    accountFetched: forThisUser((state, { account, askedAt }) => {
      const lists = {
        RECHARGE: account.recharges,
        ORDER: account.orders,
        REQUEST: account.requests ?? [],
      };
      const listed = new Set();
      for (const [kind, subjects] of Object.entries(lists)) {
        for (const subject of subjects) {
          takeIn(state, kind, subject, { askedAt });
          listed.add(subject.id);
        }
      }
      for (const record of Object.values(state.records)) {
        if (isOpen(record) && !listed.has(record.id)) {
          markOutdated(state, record, askedAt);
        }
      }
    }),
    fetchFailed: forThisUser((state, { id, error }) => {
      state.errors[id] = error;
      if (error.code === 'NOT_FOUND') {
        delete state.records[id];
      }
    }),
    callDidNothing: forThisUser((state, { record }) => {
      state.records[record.id] = record;
    }),
    seen(state, { payload: id }) {
      if (state.records[id]) {
        state.records[id].unseen = false;
      }
    },

    watchStarted(state, { payload: target }) {
      state.watched.push(target);
    },
    watchStopped({ watched }, { payload: target }) {
      watched.splice(
        watched.findIndex(({ id }) => id === target.id),
        1,
      );
    },
    followingChanged(state, { payload }) {
      state.isFollowing = payload;
    },
  },
});

export const {
  userChanged,
  restored,
  journalChanged,
  heard,
  accountFetched,
  fetchFailed,
  callDidNothing,
  seen,
  watchStarted,
  watchStopped,
  followingChanged,
} = slice.actions;

export default slice.reducer;

import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { noteOwnWrite, spendingByMonth } from '../../core/card/index.js';
import { scanCard } from '../flows/scan.js';
import { withTapAmong } from '../utils/fares';
import {
  historyToContinue,
  removeHistory,
  saveHistory,
  selectHistory,
} from './histories';
import { persisted } from './persistence';

const RECENT_ROWS = 5;

const adapter = createEntityAdapter({
  selectId: card => card.number,
  sortComparer: (a, b) => b.lastReadAt.localeCompare(a.lastReadAt),
});

// Summaries only, so that start-up does not grow with a card's history.
const slice = createSlice({
  name: 'cards',
  initialState: adapter.getInitialState(),
  reducers: {
    cardSaved: adapter.upsertOne,
    cardChanged: (state, { payload: { number, ...changes } }) =>
      adapter.updateOne(state, { id: number, changes }),
    cardRemoved: adapter.removeOne,
  },
});

const { cardSaved, cardChanged, cardRemoved } = slice.actions;

export default persisted(slice.reducer, {
  version: 1,
  isWhole: ({ ids, entities }) => ids.every(id => entities[id].lastReadAt),
});

export const { selectAll: selectCards, selectById: selectCard } =
  adapter.getSelectors(state => state.cards);
export const selectLastCard = state => selectCards(state)[0];

/** Whether the card can be recharged, and can pay in the shop. */
export const isRechargeable = card =>
  card.capability === 'FULL' && card.lastBalance !== null;

const digestOf = history => ({
  recent: history.txns.slice(0, RECENT_ROWS).map(withTapAmong(history.rides)),
  spending: spendingByMonth(history),
});

export const cardRenamed = (number, nickname) =>
  cardChanged({ number, nickname });

/** Saves a complete result of the reader. */
export const cardRead = result => (dispatch, getState, parts) => {
  const { number, type, aid, capability, purse, balance, rawHash } = result;
  const { fareClass, expiresOn, maxBalance } = result;
  const earlier = selectCard(getState(), number);
  const readAt = parts.now().toISOString();
  dispatch(
    cardSaved({
      id: earlier?.id ?? parts.newKey(),
      nickname: earlier?.nickname ?? null,
      number,
      type,
      aid,
      capability,
      purse,
      fareClass,
      expiresOn,
      maxBalance,
      lastBalance: balance,
      lastReadAt: readAt,
      snapshot: { id: parts.newKey(), balance, readAt, rawHash },
      ...digestOf(result),
    }),
  );
  return dispatch(saveHistory(result));
};

/** Waits for a card, reads it and saves it. `options` are scanCard's. */
export const scan =
  options =>
  (dispatch, _getState, { withCard }) =>
    scanCard(
      {
        withCard,
        loadKnown: number => dispatch(historyToContinue(number)),
        save: result => dispatch(cardRead(result)),
      },
      options,
    );

/**
 * Shows our own load or debit without another read. The card held `balance` at
 * `readAt`; a write may be confirmed much later, so a newer read stands.
 */
export const cardWritten =
  ({ number, balance, readAt, ...write }) =>
  async (dispatch, getState) => {
    const card = () => selectCard(getState(), number);
    if (balance !== undefined && card()?.lastReadAt <= readAt) {
      dispatch(
        cardChanged({ number, lastBalance: balance, lastReadAt: readAt }),
      );
    }
    await dispatch(historyToContinue(number));
    const known = selectHistory(getState(), number);
    if (known && card()) {
      const current = { ...known, balance: card().lastBalance };
      const history = noteOwnWrite(current, write);
      dispatch(cardChanged({ number, ...digestOf(history) }));
      await dispatch(saveHistory(history));
    }
  };

/** Rejects, keeping the card, when its history could not be erased. */
export const forgetCard = number => async dispatch => {
  await dispatch(removeHistory(number));
  dispatch(cardRemoved(number));
};

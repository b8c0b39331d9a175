import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { HISTORY_VERSION } from '../../core/card/history/history.js';
import { usualFareOf } from '../../core/card/history/journeys.js';
import { isWellBefore } from '../../core/card/history/reads.js';
import { NO_SPENDING } from '../../core/card/history/spending.js';
import {
  declaredTypeOf,
  noteOwnWrite,
  parseNickname,
  spendingByMonth,
  transactionRows,
} from '../../core/card/index.js';
import { shortcutTo } from '../../core/card/purse.js';
import { scanCard } from '../flows/scan.js';
import {
  historyToContinue,
  loadWholeHistory,
  removeHistories,
  saveHistory,
} from './histories';
import { persisted } from './persistence';
import { selectService, serviceFetched } from './server/session';

/**
 * A saved card: all that lists and Home show, so that start-up reads no history.
 *
 * @typedef {object} Card
 * @property {string} id
 * @property {string} number 16 digits.
 * @property {?string} nickname
 * @property {string} type TMONEY, CASHBEE, HANPAY, YUPAY, RAILPLUS, HIPASS, UPASS or OTHER.
 * @property {'FULL' | 'READ_ONLY'} capability
 * @property {string} aid Its purse's application id, in hex.
 * @property {?string} issuer One byte, in hex.
 * @property {'PREPAID' | 'POSTPAID' | 'PASS'} purse
 * @property {?('ADULT' | 'YOUTH' | 'CHILD')} fareClass
 * @property {?string} expiresOn YYYY-MM-DD
 * @property {?number} maxBalance
 * @property {?number} lastBalance Null for a pass, a post-pay card or a refused balance.
 * @property {string} lastReadAt When it held `lastBalance`.
 * @property {{id: string, balance: ?number, readAt: string, rawHash: ?string}} snapshot The last full read.
 * @property {?object} shortcut The reader's quickest way to its balance, if this phone has read it.
 * @property {object[]} recent The newest of `transactionRows`.
 * @property {import('../../core/card/history/spending.js').Spending} spending
 * @property {?number} usualFare What its recent journeys cost.
 * @property {?number} digestVersion The history version that those three were worked out with.
 */

export const CARDS_KEY = 'slice:cards';
const RECENT_ROWS = 5;

export const NO_DIGEST = {
  recent: [],
  spending: NO_SPENDING,
  usualFare: null,
  digestVersion: null,
};

export const digestOf = (history, card) => ({
  recent: transactionRows(history).slice(0, RECENT_ROWS),
  spending: spendingByMonth(history),
  usualFare: usualFareOf(history) ?? card?.usualFare ?? null,
  digestVersion: HISTORY_VERSION,
});

const adapter = createEntityAdapter({
  selectId: card => card.number,
  sortComparer: (a, b) => b.lastReadAt.localeCompare(a.lastReadAt),
});

const slice = createSlice({
  name: 'cards',
  initialState: adapter.getInitialState(),
  reducers: {
    cardSaved: adapter.upsertOne,
    cardChanged: (state, { payload: { number, ...changes } }) =>
      adapter.updateOne(state, { id: number, changes }),
    cardRemoved: adapter.removeOne,
    allCardsRemoved: adapter.removeAll,
  },
  extraReducers: builder =>
    builder.addCase(serviceFetched, (state, { payload: { cardTypes } }) => {
      for (const card of Object.values(state.entities)) {
        Object.assign(card, declaredTypeOf(card, cardTypes));
      }
    }),
});

export const { cardSaved } = slice.actions;
const { cardChanged, cardRemoved, allCardsRemoved } = slice.actions;

export default persisted(slice.reducer, {
  version: 2,
  migrations: {
    // Version 1's digests took no account of holes. `refreshDigests` makes new ones.
    2: ({ ids, entities }) => ({
      ids,
      entities: Object.fromEntries(
        Object.entries(entities).map(([number, card]) => [
          number,
          { ...card, ...NO_DIGEST, issuer: null, shortcut: shortcutTo(card) },
        ]),
      ),
    }),
  },
  isWhole: ({ ids, entities }) => ids.every(id => entities[id].lastReadAt),
});

export const { selectAll: selectCards, selectById: selectCard } =
  adapter.getSelectors(state => state.cards);
export const selectLastCard = state => selectCards(state)[0];

/** Whether the card can be recharged, and can pay in the shop. */
export const isRechargeable = card =>
  card.capability === 'FULL' && card.lastBalance !== null;

/** Throws a Refusal for a nickname that is too long. */
export const cardRenamed = (number, nickname) =>
  cardChanged({ number, nickname: parseNickname(nickname) });

// A history is loaded, added to and saved; two such changes at once would lose one.
const historyMutex = new Mutex();
export const changingHistories = work => historyMutex.runExclusive(work);

/** Saves a complete result of the reader. */
const cardRead =
  result =>
  (dispatch, getState, { newKey }) => {
    const { number, type, aid, issuer, capability, purse } = result;
    const { fareClass, expiresOn, maxBalance, balance, readAt, rawHash } =
      result;
    const earlier = selectCard(getState(), number);
    dispatch(
      cardSaved({
        id: earlier?.id ?? newKey(),
        nickname: earlier?.nickname ?? null,
        number,
        type,
        aid,
        issuer,
        capability,
        purse,
        fareClass,
        expiresOn,
        maxBalance,
        lastBalance: balance,
        lastReadAt: readAt,
        snapshot: { id: newKey(), balance, readAt, rawHash },
        shortcut: shortcutTo(result),
        ...digestOf(result, earlier),
      }),
    );
    return dispatch(saveHistory(result));
  };

const scanWith =
  (withCard, options) =>
  (dispatch, getState, { now }) =>
    scanCard(
      {
        withCard,
        exclusively: changingHistories,
        loadKnown: number => dispatch(historyToContinue(number)),
        readerOptions: () => ({
          shortcuts: selectCards(getState()).map(card => card.shortcut),
          cardTypes: selectService(getState()).cardTypes,
          now: now(),
        }),
        save: result => dispatch(cardRead(result)),
      },
      options,
    );

/** Waits for a card, reads it and saves it. `options` are scanCard's. */
export const scan =
  options =>
  (dispatch, _getState, { withCard }) =>
    dispatch(scanWith(withCard, options));

/** Reads and saves a card that is already connected. */
export const readHeldCard = transceive => scanWith(work => work(transceive));

const historyRevised = history => (dispatch, getState) => {
  const { number } = history;
  const card = selectCard(getState(), number);
  dispatch(cardChanged({ number, ...digestOf(history, card) }));
  return dispatch(saveHistory(history));
};

/** The part of a card's history that holds whatever happened `at` that time. */
const historyReaching = (number, at) => async dispatch => {
  const recent = await dispatch(historyToContinue(number));
  const { opening } = recent ?? {};
  return !opening || isWellBefore(opening.at ?? opening.cardTime, at)
    ? recent
    : dispatch(loadWholeHistory(number)).catch(() => null);
};

/**
 * Shows our own load or debit without another read. The card held `balance` at
 * `readAt`; a write may be confirmed much later, so a newer read stands.
 */
export const cardWritten =
  ({ number, balance, readAt, ...write }) =>
  (dispatch, getState) =>
    changingHistories(async () => {
      const history = await dispatch(historyReaching(number, write.at));
      const card = selectCard(getState(), number);
      if (balance !== undefined && card?.lastReadAt <= readAt) {
        dispatch(
          cardChanged({ number, lastBalance: balance, lastReadAt: readAt }),
        );
      }
      if (history && card) {
        await dispatch(historyRevised(noteOwnWrite(history, write)));
      }
    });

/** After an update, derives each card's history anew. One that is unreadable waits for the next start. */
export const refreshDigests = () => async (dispatch, getState) => {
  for (const { number, digestVersion } of selectCards(getState())) {
    if (digestVersion !== HISTORY_VERSION) {
      await changingHistories(async () => {
        const history = await dispatch(loadWholeHistory(number)).catch(
          () => null,
        );
        await (history && dispatch(historyRevised(history)));
      });
    }
  }
};

/** Rejects, keeping the card, when its history could not be erased. */
export const forgetCard = number => dispatch =>
  changingHistories(async () => {
    await dispatch(removeHistories(number));
    dispatch(cardRemoved(number));
  });

/** Leaves no card's number on the phone, even in damaged data. Rejects if it cannot. */
export const forgetAllCards =
  () =>
  (dispatch, _getState, { disk }) =>
    changingHistories(async () => {
      await dispatch(removeHistories());
      await disk.remove(CARDS_KEY);
      dispatch(allCardsRemoved());
    });

import { createSelector, createSlice } from '@reduxjs/toolkit';
import { joinParts } from '../../core/card/history/history.js';
import { olderPart } from '../../core/card/history/parts.js';
import {
  HISTORY_PREFIX,
  NO_PAGES,
  openPage,
  openRecent,
  pageKeys,
  recentKey,
  recentText,
  turnPages,
} from './historyPages';
import { selectStorageTrouble } from './storageTrouble';

// By card number, for the cards opened since the start: {recent, pages, older},
// where `older` is null until its pages are loaded. Null is a card with nothing stored.
const slice = createSlice({
  name: 'histories',
  initialState: {},
  reducers: {
    historyChanged(state, { payload: { number, entry } }) {
      // Frozen at the top, it is spared Immer's walk through every row.
      state[number] = Object.freeze(entry);
    },
    historyDropped(state, { payload: number }) {
      delete state[number];
    },
  },
});

const { historyChanged, historyDropped } = slice.actions;
export default slice.reducer;

const selectEntry = (state, number) => state.histories[number];

/** As much of a card's history as is loaded. `hasOlder` says that there is more. */
export const selectHistory = createSelector(selectEntry, entry => {
  if (!entry?.pages.count) {
    return entry && entry.recent;
  }
  const { recent, older } = entry;
  return older ? joinParts(recent, older) : { ...recent, hasOlder: true };
});

/** Resolves to at least the card's recent history. Rejects when it is stored but unreadable. */
export const loadHistory = number => async (dispatch, getState) => {
  await dispatch(loadEntry(number));
  return selectHistory(getState(), number);
};

const loadEntry =
  number =>
  async (dispatch, getState, { disk, now }) => {
    const inMemory = () => selectEntry(getState(), number);
    const before = inMemory();
    if (before === undefined || disk.isUnreadable(recentKey(number))) {
      const card = getState().cards.entities[number];
      const open = text => openRecent(text, card, now());
      const entry = (await disk.load(recentKey(number), open)) ?? null;
      if (inMemory() === before) {
        dispatch(historyChanged({ number, entry }));
      }
    }
    return inMemory();
  };

/** The same, with every older page. */
export const loadWholeHistory =
  number =>
  async (dispatch, getState, { disk }) => {
    const entry = await dispatch(loadEntry(number));
    if (!entry?.pages.count || entry.older) {
      return selectHistory(getState(), number);
    }
    const pages = await Promise.all(
      pageKeys(number, entry.pages).map(key => disk.load(key, openPage)),
    );
    if (selectEntry(getState(), number) === entry) {
      // A page that was given up as damaged leaves a hole.
      const older = olderPart(entry.recent, pages.filter(Boolean));
      dispatch(historyChanged({ number, entry: { ...entry, older } }));
    }
    return dispatch(loadWholeHistory(number));
  };

/** The recent part, which a new read continues. An unreadable history is left alone on the disk. */
export const historyToContinue = number => async (dispatch, getState) => {
  await dispatch(loadEntry(number)).catch(() => {});
  return selectEntry(getState(), number)?.recent;
};

/** Null unless every new page is on the disk, so that no saved history lacks one. */
async function savePages(history, stored, { disk, storage, logError }) {
  // The pages of a history that could not be read must not be written over.
  if (disk.isUnreadable(recentKey(history.number))) {
    return null;
  }
  const { items, ...entry } = turnPages(history, stored);
  try {
    await Promise.all(items.map(item => storage.setItem(...item)));
    return entry;
  } catch (error) {
    logError(error, 'storage write');
    return null;
  }
}

/** Saves a continued recent part, or a whole history in place of all that was stored. */
export const saveHistory =
  history => async (dispatch, getState, dependencies) => {
    const { disk, logError } = dependencies;
    const { number } = history;
    const before = selectEntry(getState(), number) ?? { pages: NO_PAGES };
    const isWhole = !history.opening;
    const kept = isWhole
      ? { first: before.pages.first + before.pages.count, count: 0 }
      : before.pages;

    const { recent = history, pages = kept } =
      (await savePages(history, kept, dependencies)) ?? {};
    const older = !isWhole && pages.count === kept.count ? before.older : null;
    dispatch(historyChanged({ number, entry: { recent, pages, older } }));
    await disk.save(recentKey(number), recentText(recent, pages));

    if (isWhole && !selectStorageTrouble(getState())) {
      const replaced = pageKeys(number, before.pages);
      await Promise.all(replaced.map(disk.remove)).catch(error =>
        logError(error, 'storage write'),
      );
    }
  };

/** Removes one card's history, or with no `number` every history, also of cards no longer listed. */
export const removeHistories =
  (number = '') =>
  async (dispatch, getState, { disk, storage }) => {
    const opened = Object.keys(getState().histories).filter(each =>
      each.startsWith(number),
    );
    const stored = (await storage.getAllKeys()).filter(key =>
      key.startsWith(HISTORY_PREFIX + number),
    );
    // A history that is still waiting to be saved has no stored key.
    await Promise.all(
      [...new Set([...opened.map(recentKey), ...stored])].map(disk.remove),
    );
    opened.forEach(each => dispatch(historyDropped(each)));
  };

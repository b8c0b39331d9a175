import { createSlice } from '@reduxjs/toolkit';
import { upgrade } from './persistence';

const FORMAT = {
  version: 1,
  migrations: {},
  isWhole: ({ txns, rides }) => Array.isArray(txns) && Array.isArray(rides),
};

const keyOf = number => `history:${number}`;

function openHistory(text) {
  const { version, history } = JSON.parse(text);
  return upgrade(history, version, FORMAT);
}

// The reader's results by card number, for the cards opened since the start.
// Null is a card with nothing stored.
const slice = createSlice({
  name: 'histories',
  initialState: {},
  reducers: {
    historyChanged(state, { payload: { number, history } }) {
      // Frozen at the top, it is spared Immer's walk through every row.
      state[number] = Object.freeze(history);
    },
    historyDropped(state, { payload: number }) {
      delete state[number];
    },
  },
});

const { historyChanged, historyDropped } = slice.actions;
export default slice.reducer;

export const selectHistory = (state, number) => state.histories[number];

/** Resolves to the card's history. Rejects when it is stored but unreadable. */
export const loadHistory =
  number =>
  async (dispatch, getState, { disk }) => {
    const inMemory = () => selectHistory(getState(), number);
    const before = inMemory();
    if (before === undefined || disk.isUnreadable(keyOf(number))) {
      const history = (await disk.load(keyOf(number), openHistory)) ?? null;
      if (inMemory() === before) {
        dispatch(historyChanged({ number, history }));
      }
    }
    return inMemory();
  };

/** What a new read continues: an unreadable history is left alone on the disk. */
export const historyToContinue = number => (dispatch, getState) =>
  dispatch(loadHistory(number)).catch(() => selectHistory(getState(), number));

export const saveHistory =
  history =>
  (dispatch, _getState, { disk }) => {
    const { number } = history;
    dispatch(historyChanged({ number, history }));
    const text = JSON.stringify({ version: FORMAT.version, history });
    return disk.save(keyOf(number), text);
  };

export const removeHistory =
  number =>
  async (dispatch, _getState, { disk }) => {
    await disk.remove(keyOf(number));
    dispatch(historyDropped(number));
  };

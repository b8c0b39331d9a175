import { createSlice } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { blockOfStop } from '../../core/card/stops.js';
import {
  forgetCheck,
  readBlock,
  readIndex,
  updatePack,
} from '../flows/stopStorage.js';

// `pack` is a StopPack that holds only the blocks that rides on screen have needed.
const slice = createSlice({
  name: 'stops',
  initialState: { pack: null },
  reducers: {
    packReplaced(state, { payload: index }) {
      state.pack = index;
    },
    blocksRead(state, { payload: { index, blocks } }) {
      state.pack ??= {
        ...index,
        blocks: index.blocks.map(block => ({ ...block })),
      };
      if (state.pack.slot === index.slot) {
        for (const { position, names } of blocks) {
          state.pack.blocks[position].names = names;
        }
      }
    },
  },
});

const { packReplaced, blocksRead } = slice.actions;
export default slice.reducer;

export const selectStopPack = state => state.stops.pack;

function unreadBlocks(pack, rides) {
  const stops = new Set(
    rides.flatMap(ride => [ride.boardStop, ride.alightStop]),
  );
  const positions = new Set([...stops].map(stop => blockOfStop(pack, stop)));
  return [...positions].filter(
    position => position >= 0 && pack.blocks[position].names === undefined,
  );
}

/** Reads the names that these rides need, and resolves to the pack. Never rejects. */
export const loadStops =
  rides =>
  async (dispatch, getState, { storage, logError }) => {
    try {
      const index = selectStopPack(getState()) ?? (await readIndex(storage));
      const blocks = await Promise.all(
        (index ? unreadBlocks(index, rides) : []).map(async position => ({
          position,
          names: await readBlock(storage, index, position),
        })),
      );
      if (blocks.length > 0) {
        dispatch(blocksRead({ index, blocks }));
      }
      if (!index || blocks.some(({ names }) => !names)) {
        forgetCheck(storage).catch(error => logError(error, 'stop names'));
      }
    } catch (error) {
      logError(error, 'stop names');
    }
    return selectStopPack(getState());
  };

/** Looks for a new pack now and on each return to the front. Returns the function that stops. */
export const watchStops = () => (dispatch, _getState, dependencies) => {
  const { server, storage, now, logError, onForegroundChange } = dependencies;
  const mutex = new Mutex();
  const update = () =>
    mutex
      .runExclusive(() => updatePack({ client: server.client, storage, now }))
      .then(index => index && dispatch(packReplaced(index)))
      .catch(error => error.unanswered || logError(error, 'stop names'));
  update();
  return onForegroundChange(inFront => inFront && update());
};

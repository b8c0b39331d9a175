import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { cardWritten, readHeldCard } from '../cards';
import { rememberPayments } from '../lastPayment';
import { createFollower } from '../money/follower.js';
import { createPolling } from '../money/polling.js';
import { accountFetched, heard } from '../money/slice.js';
import { fetchAccount } from '../money/updates.js';
import { serverApi } from './api';
import { selectProfile, selectSessionExpired } from './session';

const userIdOf = state => selectProfile(state)?.id;

const mayMoveRewardCash = ({ rewardPart, payWith, stage }) =>
  rewardPart > 0 || payWith === 'REWARD_CASH' || stage === 'REFUNDED';

/** Ties the follower to the rest of the store: the session, saved cards and lists. */
export function connectFollower(dependencies, store) {
  const { client, storage, newKey, now, logError } = dependencies;
  const follower = createFollower(
    {
      client,
      storage,
      newKey,
      now,
      // The next read puts the saved card right, so a failure here stops no payment.
      onWritten: write =>
        store
          .dispatch(cardWritten(write))
          .catch(error => logError(error, 'saved card')),
      readHeldCard: transceive => store.dispatch(readHeldCard(transceive)),
      // `onHeld` tells a screen that the card has arrived, and the write may begin.
      withCard: (work, { onHeld, ...session } = {}) =>
        dependencies.withCard(transceive => {
          onHeld?.();
          return work(transceive);
        }, session),
    },
    store,
  );
  const listener = createListenerMiddleware({
    onError: error => logError(error, 'follower'),
  });

  listener.startListening({
    predicate: (_action, state, before) => userIdOf(state) !== userIdOf(before),
    async effect(_action, { getState, getOriginalState }) {
      const state = getState();
      const earlierId = userIdOf(getOriginalState());
      if (userIdOf(state)) {
        await follower.open(userIdOf(state), state.session.earlierRecords);
      } else {
        follower.close();
        if (!selectSessionExpired(state)) {
          await follower.forgetCopy(earlierId);
        }
      }
    },
  });

  // Only a change of stage is a reason to fetch anything else.
  listener.startListening({
    matcher: isAnyOf(heard, accountFetched),
    async effect(action, { dispatch, getState, getOriginalState }) {
      const before = getOriginalState().money.records;
      dispatch(rememberPayments(before));
      const moved = Object.values(getState().money.records).filter(
        ({ id, stage }) =>
          before[id] ? before[id].stage !== stage : !action.payload.isList,
      );
      if (moved.length > 0) {
        const kinds = [...new Set(moved.map(({ kind }) => kind))];
        dispatch(serverApi.util.invalidateTags(kinds));
      }
      if (heard.match(action) && moved.some(mayMoveRewardCash)) {
        await dispatch(fetchAccount()).catch(() => {});
      }
    },
  });

  const timers = {
    setTimeout: (work, pause) => setTimeout(work, pause),
    clearTimeout: timer => clearTimeout(timer),
  };
  return { follower, middleware: [listener.middleware, createPolling(timers)] };
}

import { createListenerMiddleware, createSelector } from '@reduxjs/toolkit';
import { SECOND } from '../../../core/rules/dates.js';
import { hasEnded } from '../../../core/rules/stages.js';
import { isUnsettled, settleCall } from './calls.js';
import { isOpen } from './records.js';
import { sendAdClaim } from './rewards.js';
import { isPlaceholder, selectItem, selectItems } from './selectors.js';
import { fetchAccount, fetchItem } from './updates.js';
import { sendProof } from './writes.js';

function settle(entry) {
  if (entry.kind === 'PROOF') {
    return sendProof(entry);
  }
  return entry.kind === 'AD' ? sendAdClaim(entry) : settleCall(entry);
}

/** Settles the journal's calls and sends its proofs: all, or those that `isWanted`. */
export const settleJournal =
  (isWanted = () => true) =>
  async (dispatch, getState, { follower }) => {
    const user = await follower.user();
    for (const entry of (await user.journal.entries()).filter(isWanted)) {
      if (isUnsettled(getState(), user, entry)) {
        await dispatch(settle(entry));
      }
    }
  };

/** Brings one Item up to date, and nothing else. Rejects if it cannot. */
export const refreshItem = (kind, id) => async (dispatch, getState) => {
  const item = selectItem(getState(), id);
  if (item?.unanswered || item?.proofPending) {
    await dispatch(
      settleJournal(entry => [entry.key, entry.id].includes(item.id)),
    );
  } else if (!item || !isPlaceholder(item)) {
    await dispatch(fetchItem(kind, item?.id ?? id));
  }
};

// The Offline banner tells of a poll that failed, and the next one tries again.
const ignoreExpected = error => {
  if (!error.code) {
    throw error;
  }
};

/** Catches up with everything: the journal, the account, and what has left its lists. */
export const poll = () => async (dispatch, getState) => {
  await dispatch(settleJournal()).catch(ignoreExpected);
  await dispatch(fetchAccount()).catch(ignoreExpected);
  // Only a payment's own fetch makes the server ask the gateway.
  const due = selectItems(getState()).filter(
    ({ kind, needsFetch, payment }) =>
      needsFetch || (kind === 'RECHARGE' && payment?.status === 'PENDING'),
  );
  for (const { kind, id } of due) {
    await dispatch(refreshItem(kind, id)).catch(ignoreExpected);
  }
};

/** Watched like an Item, for all that is open at once. */
export const ACCOUNT = { kind: 'ACCOUNT', id: 'account' };

const PAUSES = {
  unsettled: 2 * SECOND,
  approval: 3 * SECOND,
  watched: 4 * SECOND,
  // While a code is being typed, a poll only notices that it has lapsed.
  code: 10 * SECOND,
  account: 30 * SECOND,
};
// Polls that bring no change grow apart, up to the account's pause.
const BACKOFF_STEP = 200;

function pauseFor(item, isWatched) {
  if (item.unanswered || item.proofPending) {
    return PAUSES.unsettled;
  }
  if (item.needsFetch) {
    return 0;
  }
  if (item.kind !== 'REQUEST' && item.stage === 'NEEDS_USER') {
    return item.payment?.waitingFor === 'CODE' ? PAUSES.code : PAUSES.approval;
  }
  if (item.kind !== 'REQUEST' && ['CHECKING', 'ISSUING'].includes(item.stage)) {
    return PAUSES.unsettled;
  }
  return isWatched && !hasEnded(item.stage) ? PAUSES.watched : undefined;
}

/** What is to be asked about, each as { kind, id, pause }. */
const selectPolls = createSelector(
  state => state.money.isFollowing && state.money.isRestored,
  state => state.money.watched,
  state => state.money.errors,
  state => state.money.journal.length > 0,
  selectItems,
  (isFollowing, watched, errors, hasEntries, items) => {
    if (!isFollowing) {
      return [];
    }
    const isWatched = ({ id, key }) =>
      watched.some(target => target.id === id || target.id === key);
    const needsAccount = hasEntries || isWatched(ACCOUNT) || items.some(isOpen);
    const neverFetched = watched.filter(
      ({ id }) =>
        errors[id] &&
        !errors[id].fromServer &&
        !items.some(item => item.id === id),
    );
    return [
      ...items.map(item => ({
        kind: item.kind,
        id: item.id,
        pause: pauseFor(item, isWatched(item)),
      })),
      ...neverFetched.map(target => ({ ...target, pause: 0 })),
      { ...ACCOUNT, pause: needsAccount ? PAUSES.account : undefined },
    ].filter(({ pause }) => pause !== undefined);
  },
);

/** The app's only money timers: one for each thing that may change by itself. */
export function createPolling({ setTimeout, clearTimeout }) {
  const running = new Map();

  function start(dispatch, { kind, id, pause }) {
    const task = { pause };
    function wait(tries) {
      const backoff = Math.min(tries * BACKOFF_STEP, PAUSES.account);
      const ask = () =>
        dispatch(id === ACCOUNT.id ? poll() : refreshItem(kind, id))
          .catch(ignoreExpected)
          .finally(() => running.get(id) === task && wait(tries + 1));
      task.timer = setTimeout(ask, Math.max(pause, backoff));
    }
    running.set(id, task);
    wait(0);
  }

  const listener = createListenerMiddleware();
  listener.startListening({
    predicate: (_action, state, before) =>
      state.money !== before.money &&
      (state.money.isFollowing || running.size > 0),
    effect(_action, { dispatch, getState }) {
      const polls = selectPolls(getState());
      for (const [id, { pause, timer }] of running) {
        if (!polls.some(due => due.id === id && due.pause === pause)) {
          clearTimeout(timer);
          running.delete(id);
        }
      }
      polls
        .filter(({ id }) => !running.has(id))
        .forEach(due => start(dispatch, due));
    },
  });
  return listener.middleware;
}

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ACCOUNT,
  acknowledge,
  refreshItem,
  selectFetchError,
  selectItem,
  watchStarted,
  watchStopped,
} from '../store/money/index.js';

function useWatch(kind, id) {
  const dispatch = useDispatch();
  const isWatched = useIsFocused() && Boolean(id);
  useEffect(() => {
    if (isWatched) {
      dispatch(watchStarted({ kind, id }));
      return () => dispatch(watchStopped({ kind, id }));
    }
  }, [dispatch, isWatched, kind, id]);
  return isWatched;
}

/**
 * One of the follower's Items, kept current while the screen is on top, which
 * counts as the user having seen it. `error` is why the last fetch failed.
 */
function useFollowed(kind, id) {
  const dispatch = useDispatch();
  const isWatched = useWatch(kind, id);
  const item = useSelector(state => selectItem(state, id));
  const error = useSelector(state => selectFetchError(state, id));
  const refresh = useCallback(
    () => dispatch(refreshItem(kind, id)).catch(() => {}),
    [dispatch, kind, id],
  );

  useEffect(() => {
    if (isWatched) {
      refresh();
    }
  }, [isWatched, refresh]);

  const { stage, key, unseen } = item ?? {};
  useEffect(() => {
    if (isWatched && stage) {
      dispatch(acknowledge(id));
    }
  }, [dispatch, isWatched, id, stage, key, unseen]);

  return { item, error, refresh };
}

export const useRecharge = id => useFollowed('RECHARGE', id);
export const useRequest = id => useFollowed('REQUEST', id);
export const useOrder = id => useFollowed('ORDER', id);

/** Has the account polled while the screen is on top, even if nothing is open. */
export function useFollowAccount() {
  useWatch(ACCOUNT.kind, ACCOUNT.id);
}

/** A row of a `followedList`, as the follower has it now. */
export const useListed = row =>
  useSelector(state => selectItem(state, row.id)) ?? row;

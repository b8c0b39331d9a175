import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useStops } from '../../hooks/useStops';
import {
  loadHistory,
  loadWholeHistory,
  selectHistory,
} from '../../store/histories';

/**
 * A card's saved `history`: undefined while it loads, null when there is none. It
 * is only the newest part until `loadOlder` is called, unless `whole` is set.
 * `describe` names its stops.
 */
export default function useHistory(number, { whole = false } = {}) {
  const dispatch = useDispatch();
  const history = useSelector(state => selectHistory(state, number));
  const [wantsWhole, setWantsWhole] = useState(whole);
  const [failed, setFailed] = useState(false);
  const missing =
    history === undefined || (wantsWhole && Boolean(history?.hasOlder));

  useEffect(() => {
    if (missing && !failed) {
      const load = wantsWhole ? loadWholeHistory : loadHistory;
      dispatch(load(number)).catch(() => setFailed(true));
    }
  }, [dispatch, number, missing, wantsWhole, failed]);

  // Waiting for the names saves drawing every row twice.
  const { describe, hasRead } = useStops(history?.rides);
  const isLoading = (whole && missing) || (history && !hasRead);

  return {
    history: isLoading ? undefined : history,
    describe,
    failed: failed && missing,
    retry: () => setFailed(false),
    loadOlder: () => setWantsWhole(true),
  };
}

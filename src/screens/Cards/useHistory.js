import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadHistory, selectHistory } from '../../store/histories';

/** A card's saved history: undefined while it loads, null when there is none. */
export default function useHistory(number) {
  const dispatch = useDispatch();
  const history = useSelector(state => selectHistory(state, number));
  const [failed, setFailed] = useState(false);
  const missing = history === undefined;

  const load = useCallback(() => {
    setFailed(false);
    dispatch(loadHistory(number)).catch(() => setFailed(true));
  }, [dispatch, number]);

  useEffect(() => {
    if (missing) {
      load();
    }
  }, [missing, load]);

  return { history, failed: failed && missing, onRetry: load };
}

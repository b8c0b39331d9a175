import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeStop } from '../../core/card/stops.js';
import { loadStops, selectStopPack } from '../store/stops';

/**
 * Names the stops of these rides. `describe(stop)` changes when more names arrive.
 * `hasRead` turns true once the phone's pack has been looked in.
 */
export function useStops(rides) {
  const dispatch = useDispatch();
  const { language } = useTranslation().i18n;
  const pack = useSelector(selectStopPack);
  const [hasRead, setHasRead] = useState(false);
  const slot = pack?.slot;

  useEffect(() => {
    if (rides) {
      dispatch(loadStops(rides)).then(() => setHasRead(true));
    }
  }, [dispatch, rides, slot]);

  const describe = useCallback(
    stop => describeStop(stop, language, pack),
    [language, pack],
  );
  return { describe, hasRead };
}

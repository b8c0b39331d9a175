import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeStop } from '../../core/card/stops.js';
import { loadStops, selectStopPack } from '../store/stops';

/** Names the stops of these rides. `describe(stop)` changes when more names arrive. */
export function useStops(rides) {
  const dispatch = useDispatch();
  const { language } = useTranslation().i18n;
  const pack = useSelector(selectStopPack);
  const slot = pack?.slot;

  useEffect(() => {
    if (rides) {
      dispatch(loadStops(rides));
    }
  }, [dispatch, rides, slot]);

  return useMemo(
    () => ({ pack, describe: stop => describeStop(stop, language, pack) }),
    [language, pack],
  );
}

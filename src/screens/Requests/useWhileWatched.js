import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { onForegroundChange } from '../../device/appState';
import useEvery from '../../utils/useEvery';

/** Keeps calling `refresh` while this screen is on top and the app is in front. */
export default function useWhileWatched(pauseMs, refresh) {
  const focused = useIsFocused();
  const [inFront, setInFront] = useState(true);
  useEffect(() => onForegroundChange(setInFront), []);
  useEvery(focused && inFront && pauseMs, refresh);
}

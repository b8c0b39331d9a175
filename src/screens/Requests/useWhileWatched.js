import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onForegroundChange } from '../../device/appState';

/** Calls `refresh` every `everyMs` while this screen is on top and the app in front. */
export default function useWhileWatched(refresh, everyMs) {
  useFocusEffect(
    useCallback(() => {
      if (!everyMs) {
        return undefined;
      }
      let inFront = true;
      const stopListening = onForegroundChange(now => (inFront = now));
      const timer = setInterval(() => inFront && refresh(), everyMs);
      return () => {
        clearInterval(timer);
        stopListening();
      };
    }, [refresh, everyMs]),
  );
}

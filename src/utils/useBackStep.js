import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

// Several parts of one screen may hold the swipe off at once.
const holds = new WeakMap();

/** Turns iOS's back swipe off for as long as the caller is on the screen. */
export function useNoBackSwipe() {
  const navigation = useNavigation();
  useEffect(() => {
    function count(change) {
      holds.set(navigation, (holds.get(navigation) ?? 0) + change);
      navigation.setOptions({ gestureEnabled: holds.get(navigation) === 0 });
    }
    count(1);
    return () => count(-1);
  }, [navigation]);
}

/** For a step within a screen: the back key calls `onBack` and the screen stays. */
export default function useBackStep(onBack) {
  const focused = useIsFocused();
  const stepBack = useEffectEvent(onBack);
  useNoBackSwipe();
  useEffect(() => {
    const backKey = BackHandler.addEventListener('hardwareBackPress', () => {
      if (focused) {
        stepBack();
      }
      return focused;
    });
    return () => backKey.remove();
  }, [focused]);
}

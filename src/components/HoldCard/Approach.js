import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radius } from '../../constants';
import { AWAY, HELD } from './poses';

const LOOP_MS = 2800;
// A point of the loop at which the card rests against the phone.
const RESTING = 0.6;

/** Slides `children`, the card, to the phone over and over, above ripples. */
export function Approach({ style, children }) {
  const looping = !useReducedMotion();
  const time = useSharedValue(RESTING);

  useEffect(() => {
    if (looping) {
      const linear = { duration: LOOP_MS, easing: Easing.linear };
      time.value = 0;
      time.value = withRepeat(withTiming(1, linear), -1);
    }
  }, [looping, time]);

  const sliding = useAnimatedStyle(() => {
    const away = interpolate(time.value, [0, 0.3, 0.85, 1], [1, 0, 0, 1]) ** 2;
    const between = part => interpolate(away, [0, 1], [HELD[part], AWAY[part]]);
    return {
      transform: [
        { translateX: between('x') },
        { translateY: between('y') },
        { rotate: `${between('angle')}deg` },
      ],
    };
  });

  return (
    <>
      {looping && <Ripple time={time} lag={0} />}
      {looping && <Ripple time={time} lag={0.5} />}
      <Animated.View style={[style, sliding]}>{children}</Animated.View>
    </>
  );
}

function Ripple({ time, lag }) {
  const spreading = useAnimatedStyle(() => {
    const progress = (time.value + lag) % 1;
    return {
      opacity: 0.9 * (1 - progress),
      transform: [{ scale: 0.5 + progress * 0.62 }],
    };
  });
  return <Animated.View style={[styles.ripple, spreading]} />;
}

const styles = StyleSheet.create({
  ripple: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.gold,
  },
});

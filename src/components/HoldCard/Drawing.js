import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, gradients, radius, tones } from '../../constants';
import CardFace from '../CardFace';
import Gradient from '../Gradient';
import Icon from '../Icon';

const SIZE = 236;
const LOOP_MS = 2800;
// The point of the loop at which the card rests against the phone.
const HELD = 0.6;
const CARD_TOP = { BACK: 72, TOP: 8 };
const MARKS = {
  waiting: {
    icon: 'contactless-payment',
    ink: colors.gold,
    fill: colors.glass,
  },
  reading: { icon: 'contactless-payment', ink: colors.navy, fill: colors.gold },
  done: { icon: 'check-bold', ink: colors.success, fill: tones.success.tint },
  failed: {
    icon: 'exclamation-thick',
    ink: colors.error,
    fill: tones.error.tint,
  },
};

export default function Drawing({ state, position, cardType }) {
  const reducedMotion = useReducedMotion();
  const looping = !reducedMotion && ['waiting', 'reading'].includes(state);
  const waiting = state === 'waiting';
  const away = state === 'failed';
  const time = useSharedValue(HELD);

  useEffect(() => {
    if (looping) {
      const linear = { duration: LOOP_MS, easing: Easing.linear };
      time.value = 0;
      time.value = withRepeat(withTiming(1, linear), -1);
    } else {
      time.value = HELD;
    }
  }, [looping, time]);

  const sliding = useAnimatedStyle(() => {
    const distance = waiting
      ? interpolate(time.value, [0, 0.3, 0.85, 1], [1, 0, 0, 1])
      : Number(away);
    const eased = distance * distance;
    return {
      transform: [
        { translateX: 26 + eased * 40 },
        { translateY: eased * 12 },
        { rotate: `${-6 + eased * 18}deg` },
      ],
    };
  });

  const { icon, ink, fill } = MARKS[state];
  return (
    <View aria-hidden style={[styles.stage, styles.center]}>
      <View style={[styles.disc, styles.backdrop]} />
      {looping && <Ripple time={time} lag={0} />}
      {looping && <Ripple time={time} lag={0.5} />}
      <Animated.View
        style={[styles.card, { top: CARD_TOP[position] }, sliding]}
      >
        <CardFace type={cardType} width={138} />
      </Animated.View>
      <Gradient colors={gradients.navy} style={[styles.phone, styles.center]}>
        <View style={styles.speaker} />
        <View style={[styles.mark, styles.center, { backgroundColor: fill }]}>
          <Icon name={icon} color={ink} size={32} />
        </View>
      </Gradient>
    </View>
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
  return <Animated.View style={[styles.disc, styles.ripple, spreading]} />;
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  stage: { width: SIZE, height: SIZE },
  disc: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
  },
  backdrop: { backgroundColor: colors.sand },
  ripple: { borderWidth: 2, borderColor: colors.gold },
  card: { position: 'absolute' },
  phone: {
    width: 96,
    height: 176,
    marginRight: 36,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.nearBlack,
  },
  speaker: {
    position: 'absolute',
    top: 8,
    width: 26,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.goldEdge,
  },
  mark: { width: 56, height: 56, borderRadius: radius.pill },
});

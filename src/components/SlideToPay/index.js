import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors, gradients, motion, radius, space } from '../../constants';
import { useNoBackSwipe } from '../../utils/useBackStep';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Text from '../Text';

const THUMB = 52;
const INSET = 4;
const FAR_ENOUGH = 0.8;
const ACTIONS = [{ name: 'activate' }];

/** Confirms by a drag, a screen reader's action or a key. A stray tap does nothing. */
export default function SlideToPay({
  label,
  onConfirm,
  busy = false,
  disabled = false,
}) {
  const { t } = useTranslation();
  const [travel, setTravel] = useState(0);
  const offset = useSharedValue(0);
  const startX = useRef(0);
  const ready = !busy && !disabled;
  useNoBackSwipe();

  const trail = useAnimatedStyle(
    () => ({ width: THUMB + (busy ? travel : offset.value) }),
    [busy, travel, offset],
  );

  const confirm = () => ready && onConfirm();
  const dragged = ({ nativeEvent }) =>
    Math.min(travel, Math.max(0, nativeEvent.pageX - startX.current));
  const springBack = () => {
    offset.value = withTiming(0, { duration: motion.calm });
  };
  const drag = {
    onStartShouldSetResponder: () => ready,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      startX.current = nativeEvent.pageX;
    },
    onResponderMove(event) {
      offset.value = dragged(event);
    },
    onResponderRelease(event) {
      springBack();
      if (dragged(event) > travel * FAR_ENOUGH) {
        confirm();
      }
    },
    onResponderTerminate: springBack,
  };

  return (
    <View
      accessible
      focusable
      role="button"
      aria-label={label}
      aria-busy={busy}
      aria-disabled={!ready}
      accessibilityHint={t('payment.slideHint')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={confirm}
      // VoiceOver's double tap goes here alone, and TalkBack's to the action.
      onAccessibilityTap={confirm}
      // A click that no pointer made comes from a keyboard or a switch.
      onClick={({ nativeEvent }) =>
        !nativeEvent.pointerType && !nativeEvent.detail && confirm()
      }
      onLayout={({ nativeEvent }) =>
        setTravel(nativeEvent.layout.width - THUMB - 2 * INSET)
      }
      testID="slide-to-pay"
      style={[styles.track, disabled && styles.disabled]}
      {...drag}
    >
      <Text
        center
        variant="heading"
        color={colors.white}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
      <Animated.View style={[styles.trail, trail]}>
        <Gradient colors={gradients.gold} style={styles.thumb}>
          {busy ? (
            <ActivityIndicator aria-hidden color={colors.navy} />
          ) : (
            <Icon name="chevron-double-right" size={28} />
          )}
        </Gradient>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: THUMB + 2 * INSET,
    justifyContent: 'center',
    borderRadius: radius.hero,
    backgroundColor: colors.navy,
    userSelect: 'none',
  },
  disabled: { opacity: 0.45 },
  label: { marginLeft: THUMB + space.sm, marginRight: space.xl },
  trail: {
    position: 'absolute',
    left: INSET,
    alignItems: 'flex-end',
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  thumb: {
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

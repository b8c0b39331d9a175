import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radius, space } from '../../constants';
import Icon from '../Icon';
import Text from '../Text';

const CLEAR_OF_FOOTERS = 92;

/** A passing word that something was done. `tone`: 'success' or 'error'. */
export function toast(message, tone = 'success') {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

const bubble =
  (icon, backgroundColor, color) =>
  ({ text1, isVisible }) =>
    isVisible && (
      <View testID="toast" style={[styles.bubble, { backgroundColor }]}>
        <Icon name={icon} color={color} size={20} />
        <Text color={colors.white} style={styles.words}>
          {text1}
        </Text>
      </View>
    );

const BUBBLES = {
  success: bubble('check-circle', colors.navy, colors.gold),
  error: bubble('alert-circle', colors.error, colors.white),
};

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={BUBBLES}
      position="bottom"
      bottomOffset={bottom + CLEAR_OF_FOOTERS}
      visibilityTime={3500}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '90%',
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.row,
  },
  words: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../constants';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const DARK = { color: colors.gold, tint: colors.charcoal };
const ICONS = {
  success: 'check-circle-outline',
  pending: 'clock-outline',
  error: 'alert-circle-outline',
};

/** A banner. With `action` ({label, onPress}) the whole banner is the button. */
export default function Notice({
  tone = 'gold',
  icon = ICONS[tone] ?? 'information-outline',
  title,
  message,
  action,
  testID,
  style,
}) {
  const dark = tone === 'dark';
  const { color, tint } = dark ? DARK : tones[tone];
  const Frame = action ? Touchable : View;
  const behaviour = action
    ? { onPress: action.onPress }
    : { role: tone === 'error' ? 'alert' : 'status', accessible: true };
  return (
    <Frame
      aria-live="polite"
      testID={testID}
      style={[styles.frame, { backgroundColor: tint }, style]}
      {...behaviour}
    >
      <Icon name={icon} color={color} size={20} style={styles.icon} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" color={dark ? colors.white : colors.text}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Text variant="strong" color={color} style={styles.action}>
            {action.label}
          </Text>
        )}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.goldEdge,
  },
  icon: { alignSelf: 'flex-start' },
  words: { flex: 1, gap: 2 },
  action: { marginTop: 2, textDecorationLine: 'underline' },
});

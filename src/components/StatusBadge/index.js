import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../constants';
import Text from '../Text';

export default function StatusBadge({ label, tone = 'neutral', style }) {
  const { color, tint } = tones[tone];
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: tint, borderColor: `${color}33` },
        style,
      ]}
    >
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.badge,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { flexShrink: 1, letterSpacing: 0 },
});

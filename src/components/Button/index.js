import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../constants';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const KINDS = {
  primary: { fill: colors.navy, ink: colors.white },
  gold: { fill: colors.gold, ink: colors.navy },
  outline: { fill: colors.white, ink: colors.navy, edge: colors.fieldEdge },
  danger: { fill: colors.error, ink: colors.white },
  text: { fill: colors.clear, ink: colors.navy },
  glass: { fill: colors.glass, ink: colors.gold, edge: colors.goldEdge },
};

export default function Button({
  label,
  icon,
  kind = 'primary',
  compact = false,
  busy = false,
  disabled = false,
  style,
  ...props
}) {
  const { fill, ink, edge = colors.clear } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        busy && styles.busy,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon name={icon} color={ink} size={20} />}
      <Text
        center
        variant={compact ? 'strong' : 'heading'}
        color={ink}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET, borderRadius: radius.pill, gap: 6 },
  busy: { opacity: 0.85 },
  label: { flexShrink: 1 },
});

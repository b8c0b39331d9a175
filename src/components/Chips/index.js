import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

// [fill, edge, ink], at rest and when chosen.
const ON_LIGHT = {
  rest: [colors.sand, colors.line, colors.text],
  chosen: [colors.navy, colors.navy, colors.gold],
};
const ON_DARK = {
  rest: [colors.glass, colors.goldEdge, colors.white],
  chosen: [colors.gold, colors.gold, colors.navy],
};

/** One choice among a few. `options`: [{value, label, icon, disabled}]. */
export default function Chips({
  label,
  options,
  value,
  onChange,
  dark = false,
  scroll = false,
  chipStyle,
  style,
}) {
  const looks = dark ? ON_DARK : ON_LIGHT;
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, !scroll && styles.wrap, style]}
    >
      {options.map(option => {
        const chosen = option.value === value;
        const [fill, edge, ink] = chosen ? looks.chosen : looks.rest;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              { backgroundColor: fill, borderColor: edge },
              chipStyle,
            ]}
          >
            {option.icon && <Icon name={option.icon} color={ink} size={18} />}
            <Text variant="strong" color={ink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  return scroll ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.well,
    borderWidth: 1,
  },
});

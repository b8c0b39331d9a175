import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants';
import Icon from '../Icon';
import IconWell from '../IconWell';
import Panel from '../Panel';
import RowLabel from '../RowLabel';
import Sheet from '../Sheet';

/**
 * Pick one of `options`: [{value, label, hint, icon, leading, disabled}].
 * A disabled option's `hint` is its reason, and stays readable.
 */
export default function ChoiceSheet({ options, value, onChoose, ...sheet }) {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title} style={styles.options}>
        {options.map(option => (
          <Choice
            key={option.value}
            option={option}
            chosen={option.value === value}
            onPress={() => {
              sheet.onClose();
              onChoose(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

function Choice({ option, chosen, onPress }) {
  const { label, hint, icon, leading, disabled } = option;
  return (
    <Panel
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen, disabled && styles.greyed]}
    >
      {leading}
      {icon && (
        <IconWell
          icon={icon}
          size={38}
          tone={disabled ? 'neutral' : 'gold'}
          style={chosen && styles.chosenWell}
        />
      )}
      <RowLabel
        label={label}
        hint={hint}
        color={disabled ? colors.textSoft : colors.text}
      />
      {chosen && <Icon name="check-circle" color={colors.goldText} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  chosen: { borderColor: colors.fieldEdge, backgroundColor: colors.card },
  chosenWell: { backgroundColor: colors.white },
  greyed: {
    opacity: 1,
    borderColor: colors.rule,
    backgroundColor: colors.clear,
  },
});

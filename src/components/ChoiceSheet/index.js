import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants';
import Icon from '../Icon';
import IconWell from '../IconWell';
import Panel from '../Panel';
import RowLabel from '../RowLabel';
import Sheet from '../Sheet';
import Text from '../Text';

/** Choices in a sheet, which closes when one is made. */
export default function ChoiceSheet({ options, value, onChoose, ...sheet }) {
  return (
    <Sheet {...sheet}>
      <Choices
        title={sheet.title}
        options={options}
        value={value}
        onChoose={chosen => {
          sheet.onClose();
          onChoose(chosen);
        }}
      />
    </Sheet>
  );
}

/**
 * Pick one of `options`: [{value, label, hint, icon, leading, disabled}].
 * A disabled option's `hint` is its reason, and stays readable.
 */
export function Choices({ title, titled, options, value, onChoose }) {
  return (
    <View role="radiogroup" aria-label={title} style={styles.options}>
      {titled && (
        <Text variant="label" color={colors.textSoft} style={styles.title}>
          {title}
        </Text>
      )}
      {options.map(option => (
        <Choice
          key={option.value}
          option={option}
          chosen={option.value === value}
          onPress={() => onChoose(option.value)}
        />
      ))}
    </View>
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
  title: { marginLeft: space.xs },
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

import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { parseWon, RECHARGE, tryRule } from '../../../core/rules/index.js';
import { won } from '../../i18n';
import {
  colors,
  maxFontScale,
  radius,
  space,
  typography,
} from '../../constants';
import useLargeText from '../../utils/useLargeText';
import BandedCard from '../BandedCard';
import Chips from '../Chips';
import { FieldNote } from '../Field';
import Text from '../Text';

/** 10000 → "10,000", as an amount stands in a field. */
export const amountAsTyped = amount => won(amount).replace(/[₩원]/, '');

const Unit = props => (
  <Text aria-hidden variant="title" color={colors.gold} {...props} />
);

/** Presets and a typed amount. `value` and `onChange` carry the text as typed. */
export default function AmountPanel({
  title,
  presets = RECHARGE.presets,
  value,
  onChange,
  onBlur,
  error,
  hint,
}) {
  const { t } = useTranslation();
  const label = title ?? t('payment.amount.title');
  const largeText = useLargeText();
  const amount = tryRule(parseWon, value).value;
  const [prefix, suffix] = won(0).split('0');

  // Tidied only afterwards: rewriting it mid-entry would move the caret.
  function leave() {
    if (amount !== undefined && amountAsTyped(amount) !== value) {
      onChange(amountAsTyped(amount));
    }
    onBlur?.();
  }

  return (
    <View style={styles.panel}>
      <BandedCard dark icon="cash-plus" title={label}>
        <View style={[styles.well, error && styles.invalid]}>
          {prefix ? <Unit>{prefix}</Unit> : null}
          <TextInput
            selectTextOnFocus
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error || undefined}
            inputMode="numeric"
            returnKeyType="done"
            maxFontSizeMultiplier={maxFontScale.money}
            placeholder="0"
            placeholderTextColor={colors.textSoftOnDark}
            selectionColor={colors.gold}
            value={String(value ?? '')}
            onChangeText={onChange}
            onBlur={leave}
            style={[styles.input, suffix ? styles.beforeUnit : null]}
          />
          {suffix ? <Unit>{suffix}</Unit> : null}
        </View>
        {/* Above the chips, where the keyboard does not cover it. */}
        {error ? (
          <View style={styles.error}>
            <FieldNote error={error} />
          </View>
        ) : null}
        <Chips
          dark
          label={t('payment.amount.presets')}
          options={presets.map(one => ({ value: one, label: won(one) }))}
          value={amount}
          onChange={preset => onChange(amountAsTyped(preset))}
          chipStyle={[styles.chip, largeText && styles.wideChip]}
        />
      </BandedCard>
      <FieldNote hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.row,
    borderWidth: 1.5,
    borderColor: colors.goldEdge,
    backgroundColor: colors.glass,
  },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 60,
    padding: 0,
    color: colors.white,
    fontSize: typography.money.fontSize,
    fontWeight: typography.money.fontWeight,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  beforeUnit: { textAlign: 'right' },
  error: {
    padding: 10,
    borderRadius: radius.well,
    backgroundColor: colors.white,
  },
  chip: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0 },
  wideChip: { flexBasis: '45%' },
});

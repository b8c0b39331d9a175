import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import {
  BARCODE_FORMATS,
  parseBarcode,
  parseWalletExpiry,
  parseWalletName,
  WALLET_KINDS,
} from '../../../core/rules/index.js';
import { BandedCard, Chips, Field, Text } from '../../components';
import { colors } from '../../constants';
import { validateWith } from '../../utils/forms';
import { KIND_ICONS } from './kinds';

// Keyboards that offer no Hangul, and correct nothing.
const CODE_KEYS = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
});
const DATE_KEYS = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const validateBarcode = (typed, { format }) =>
  validateWith(input => parseBarcode(input, format))(typed);

export default function ItemFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const format = useWatch({ control, name: 'format' });
  return (
    <BandedCard title={t('wallet.form.about')} icon="wallet-outline">
      <Choice
        control={control}
        name="kind"
        options={WALLET_KINDS.map(value => ({
          value,
          label: t(`wallet.kinds.${value}`),
          icon: KIND_ICONS[value],
        }))}
      />
      <Typed
        control={control}
        name="name"
        validate={validateWith(parseWalletName)}
        placeholder={t('wallet.form.nameExample')}
      />
      <Choice
        control={control}
        name="format"
        options={BARCODE_FORMATS.map(value => ({
          value,
          label: t(`wallet.formats.${value}.name`),
        }))}
        onChosen={() => form.getValues('barcode') && form.trigger('barcode')}
      />
      <Typed
        control={control}
        name="barcode"
        validate={validateBarcode}
        hint={t(`wallet.formats.${format}.hint`)}
        keyboardType={format === 'EAN13' ? 'number-pad' : CODE_KEYS}
        autoCapitalize="none"
        autoCorrect={false}
        smartInsertDelete={false}
      />
      <Typed
        control={control}
        name="expiry"
        validate={validateWith(parseWalletExpiry)}
        placeholder="2030-03-01"
        keyboardType={DATE_KEYS}
      />
    </BandedCard>
  );
}

function Typed({ control, name, validate, ...props }) {
  const { t } = useTranslation();
  const rules = { validate };
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Field
      {...field}
      label={t(`wallet.form.${name}`)}
      error={fieldState.error?.message}
      autoComplete="off"
      returnKeyType="done"
      {...props}
    />
  );
}

function Choice({ control, name, options, onChosen }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const label = t(`wallet.form.${name}`);
  return (
    <View style={styles.choice}>
      <Text aria-hidden variant="label" color={colors.textSoft}>
        {label}
      </Text>
      <Chips
        label={label}
        options={options}
        value={field.value}
        onChange={value => {
          field.onChange(value);
          onChosen?.();
        }}
        chipStyle={styles.chip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 6 },
  chip: { flexGrow: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAYMENT_METHODS } from '../../../core/rules/index.js';
import {
  BandedCard,
  ChoiceSheet,
  FieldNote,
  Icon,
  IconWell,
  Panel,
  Text,
} from '../../components';
import { colors, space } from '../../constants';
import useLargeText from '../../utils/useLargeText';
import DetailField from './DetailField';
import { METHOD_ICONS } from './methodIcons';

/** The chosen method, with its form. */
export default function MethodCard({ choice, onChange, onSubmit }) {
  const { t } = useTranslation();
  const roomy = !useLargeText();
  const { form, method } = choice;
  const { fields, secondStep } = PAYMENT_METHODS[method];
  const whyNot = choice.whyNot(method);
  const name = t(`rules.methods.${method}`);
  const notes = [
    secondStep && t(`payment.method.next.${secondStep}`),
    fields.length > 0 && t('payment.method.notKept'),
  ];
  return (
    <BandedCard icon="wallet-outline" title={t('payment.method.title')}>
      <Panel
        aria-label={`${t('payment.method.label')}, ${name}`}
        testID="method"
        onPress={onChange}
        style={styles.row}
      >
        {roomy && (
          <IconWell
            icon={METHOD_ICONS[method]}
            tone={whyNot ? 'neutral' : 'gold'}
          />
        )}
        <View style={styles.words}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color={colors.textSoft}>
            {t(`payment.method.hints.${method}`)}
          </Text>
        </View>
        <Icon name="chevron-down" color={colors.goldText} />
      </Panel>
      {!whyNot &&
        fields.map((field, index) => {
          const next = fields[index + 1];
          return (
            <DetailField
              key={`${method}.${field.name}`}
              form={form}
              method={method}
              field={field}
              isLast={!next}
              onNext={
                next ? () => form.setFocus(`${method}.${next.name}`) : onSubmit
              }
            />
          );
        })}
      <FieldNote error={whyNot} hint={notes.filter(Boolean).join(' ')} />
    </BandedCard>
  );
}

/** Every method: those that can be used first, the rest greyed out with the reason. */
export function MethodSheet({ choice, onChoose, ...sheet }) {
  const { t } = useTranslation();
  const options = Object.keys(PAYMENT_METHODS).map(method => ({
    value: method,
    icon: METHOD_ICONS[method],
    label: t(`rules.methods.${method}`),
    hint: choice.whyNot(method) ?? t(`payment.method.hints.${method}`),
    disabled: Boolean(choice.whyNot(method)),
  }));
  return (
    <ChoiceSheet
      title={t('payment.method.sheet')}
      value={choice.method}
      options={[
        ...options.filter(one => !one.disabled),
        ...options.filter(one => one.disabled),
      ]}
      onChoose={onChoose}
      {...sheet}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 10,
  },
  words: { flex: 1 },
});

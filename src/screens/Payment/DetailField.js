import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupAsTyped } from '../../../core/rules/entry.js';
import { tryRule } from '../../../core/rules/index.js';
import {
  ChoiceSheet,
  Field,
  FieldNote,
  Icon,
  Text,
  Touchable,
} from '../../components';
import { colors, radius, space } from '../../constants';
import { refusalText, validateWith } from '../../utils/forms';
import { afterTyping, isPastMending } from './entry';

/** One `field` of a method's row in the table of payment methods. */
export default function DetailField({
  form,
  method,
  field: rule,
  onNext,
  isLast,
}) {
  const { t } = useTranslation();
  const name = `${method}.${rule.name}`;
  const { field, fieldState } = useController({
    name,
    control: form.control,
    defaultValue: '',
    rules: { validate: validateWith(rule.parse) },
  });
  const text = field.value ?? '';
  const { refusal } = tryRule(rule.parse, text);
  const atOnce =
    refusal && isPastMending(refusal, text) && refusalText(refusal);
  const shared = {
    label: t(`rules.fields.${name}`),
    value: text,
    error: atOnce || fieldState.error?.message,
    testID: `detail-${rule.name}`,
    onChange(typed) {
      form.clearErrors(name);
      field.onChange(groupAsTyped(rule.layout, text, typed));
    },
  };

  if (rule.choices) {
    return <ChoiceField {...shared} ref={field.ref} choices={rule.choices} />;
  }
  return (
    <Field
      {...shared}
      ref={field.ref}
      inputMode={rule.keypad}
      secureTextEntry={rule.secret}
      autoComplete={rule.autoComplete ?? 'off'}
      autoCapitalize={rule.secret ? 'none' : 'characters'}
      autoCorrect={false}
      returnKeyType={isLast ? 'done' : 'next'}
      suffix={
        !refusal && (
          <Icon
            name="check"
            color={colors.success}
            size={20}
            style={styles.tick}
          />
        )
      }
      onSubmitEditing={onNext}
      onBlur={() => {
        if (text) {
          field.onChange(afterTyping(rule, text));
          form.trigger(name);
        }
      }}
    />
  );
}

function ChoiceField({ label, value, choices, error, onChange, testID, ref }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // Pay with nothing chosen opens the choices: the field may be out of sight.
  useImperativeHandle(ref, () => ({ focus: () => setOpen(true) }), []);
  const shown = t(value ? `rules.choices.${value}` : 'payment.method.choose');
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color={colors.textSoft}>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}, ${shown}`}
        testID={testID}
        onPress={() => setOpen(true)}
        style={[styles.box, error && styles.invalid]}
      >
        <Text
          variant="input"
          color={value ? colors.text : colors.placeholder}
          style={styles.value}
        >
          {shown}
        </Text>
        <Icon name="chevron-down" color={colors.goldText} />
      </Touchable>
      <FieldNote error={error} />
      <ChoiceSheet
        visible={open}
        title={label}
        value={value}
        options={choices.map(choice => ({
          value: choice,
          label: t(`rules.choices.${choice}`),
        }))}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { marginRight: space.sm },
  field: { gap: 6 },
  box: {
    minHeight: 53,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.well,
    borderWidth: 1.5,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.white,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1 },
});

import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupAsTyped, isFullyTyped } from '../../../core/rules/entry.js';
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

/** One `field` of the table of payment methods. `onFull` means that it is right and whole. */
export default function DetailField({
  form,
  method,
  field: rule,
  isLast,
  inputRef,
  onFull,
  onNext,
  style,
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
    style,
    ref(input) {
      field.ref(input);
      inputRef(input);
    },
    onChange(typed) {
      const shown = groupAsTyped(rule.layout, text, typed);
      form.clearErrors(name);
      field.onChange(shown);
      if (
        isFullyTyped(rule.layout, shown) &&
        !tryRule(rule.parse, shown).refusal
      ) {
        onFull();
      }
    },
  };

  if (rule.choices) {
    return <ChoiceField {...shared} choices={rule.choices} />;
  }
  return (
    <Field
      {...shared}
      inputMode={rule.keypad}
      secureTextEntry={rule.secret}
      autoComplete={rule.autoComplete ?? 'off'}
      autoCapitalize={rule.secret ? 'none' : 'characters'}
      autoCorrect={false}
      placeholder={rule.placeholder}
      returnKeyType={isLast ? 'done' : 'next'}
      submitBehavior="submit"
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
        // The focus may move on before the last key has been drawn.
        const latest = form.getValues(name);
        if (latest) {
          field.onChange(afterTyping(rule, latest));
          form.trigger(name);
        }
      }}
    />
  );
}

function ChoiceField({
  label,
  value,
  choices,
  error,
  onChange,
  testID,
  style,
  ref,
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // Pay with nothing chosen opens the choices: the field may be out of sight.
  useImperativeHandle(ref, () => ({ focus: () => setOpen(true) }), []);
  const shown = t(value ? `rules.choices.${value}` : 'payment.method.choose');
  return (
    <View style={[styles.field, style]}>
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
  field: { gap: space.xs },
  box: {
    minHeight: 51,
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

import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import useLargeText from '../../utils/useLargeText';
import DetailField from './DetailField';

/** A method's fields, the short ones side by side. */
export default function DetailFields({ choice, onSubmit }) {
  const roomy = !useLargeText();
  const { form, method, fields } = choice;
  // The form's own setFocus waits a tick, in which a quick key lands in the old field.
  const inputs = useRef([]);
  return (
    <View style={styles.fields}>
      {fields.map((field, index) => {
        const next = fields[index + 1];
        const focusNext = () => inputs.current[index + 1].focus();
        return (
          <DetailField
            key={`${method}.${field.name}`}
            form={form}
            method={method}
            field={field}
            isLast={!next}
            inputRef={input => (inputs.current[index] = input)}
            onFull={() =>
              next && !form.getValues(`${method}.${next.name}`) && focusNext()
            }
            onNext={next ? focusNext : onSubmit}
            style={roomy && field.short ? styles.half : styles.whole}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  whole: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
});

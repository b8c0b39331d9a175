import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../../core/rules/index.js';
import { colors, radius, space } from '../../constants';
import { FieldNote } from '../Field';
import Text from '../Text';

const PLACES = [...Array(CODE_LENGTH).keys()];
const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

// A whole text message may be pasted, with other figures in it.
function codeIn(typed) {
  const text = typed.normalize('NFKC');
  return (
    WHOLE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}

/**
 * Six boxes drawn under one input, so that paste and SMS autofill work.
 * `onComplete(code)` runs on the last digit; the boxes empty once it has settled.
 */
export default function CodeInput({ label, error, onComplete }) {
  const [code, setCode] = useState('');
  const [focused, setFocused] = useState(false);
  const isComplete = code.length === CODE_LENGTH;

  // Never made read-only meanwhile, which would close the keyboard.
  async function change(typed) {
    if (isComplete) {
      return;
    }
    const digits = codeIn(typed);
    setCode(digits);
    if (digits.length === CODE_LENGTH) {
      await onComplete(digits);
      setCode('');
    }
  }

  const shownError = code ? undefined : error;
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {PLACES.map(place => (
            <View
              key={place}
              style={[
                styles.box,
                shownError && styles.invalid,
                place < code.length && styles.filled,
                focused && place === code.length && styles.next,
              ]}
            >
              <Text variant="hero" color={colors.navy}>
                {code[place]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={label}
          aria-invalid={Boolean(shownError)}
          aria-busy={isComplete}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          value={code}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldNote error={shownError} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', gap: space.sm },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.well,
    borderWidth: 1.5,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.sand,
  },
  invalid: { borderColor: colors.error },
  filled: { borderColor: colors.navy, backgroundColor: colors.white },
  next: {
    borderWidth: 2.5,
    borderColor: colors.navy,
    backgroundColor: colors.white,
  },
  // Not quite 0: iOS gives no touches, and so no paste menu, to a view below 0.01.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: colors.clear,
    fontSize: 16,
  },
});

import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import {
  CODE_LENGTH,
  codeAfterTyping,
  tryRule,
} from '../../../core/rules/index.js';
import { colors, radius, space } from '../../constants';
import { refusalText } from '../../utils/forms';
import { FieldNote } from '../Field';
import Text from '../Text';

const PLACES = [...Array(CODE_LENGTH).keys()];

/**
 * Six boxes drawn under one input, so that paste and SMS autofill work.
 * `onComplete(code)` runs on the last digit; the boxes empty once it has settled.
 */
export default function CodeInput({ label, error, onComplete }) {
  const [code, setCode] = useState('');
  const [refusal, setRefusal] = useState();
  const [focused, setFocused] = useState(false);
  const isComplete = code.length === CODE_LENGTH;

  // Never made read-only meanwhile, which would close the keyboard.
  async function change(typed) {
    if (isComplete) {
      return;
    }
    const entry = tryRule(codeAfterTyping, code, typed);
    const digits = entry.value ?? code;
    setRefusal(entry.refusal);
    setCode(digits);
    if (digits.length === CODE_LENGTH) {
      await onComplete(digits);
      setCode('');
    }
  }

  const shownError = refusal ? refusalText(refusal) : !code && error;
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
          // The caret is hidden, so a paste must land where the user expects it.
          selection={{ start: code.length, end: code.length }}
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

import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  colors,
  radius,
  space,
  TOUCH_TARGET,
  typography,
} from '../../constants';
import Icon from '../Icon';
import Text from '../Text';

/**
 * A labelled input with its error beneath. `onChange` receives the text, so a
 * Controller's `field` can be spread in: `<Field {...field} error={…} />`.
 * `aside` ends the label's line. Other props, `ref` included, go to the TextInput.
 */
export default function Field({
  label,
  aside,
  hint,
  error,
  icon,
  prefix,
  suffix,
  value,
  onChange,
  onFocus,
  onBlur,
  disabled = false,
  style,
  inputStyle,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const follow = (isFocused, listener) => event => {
    setFocused(isFocused);
    listener?.(event);
  };
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labels}>
        <Text
          aria-hidden
          variant="label"
          color={colors.textSoft}
          style={styles.label}
        >
          {label}
        </Text>
        {aside && (
          <Text variant="caption" color={colors.textSoft}>
            {aside}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.box,
          !suffix && styles.noSuffix,
          focused && styles.focused,
          error && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} color={colors.goldText} size={20} />}
        <Affix>{prefix}</Affix>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          value={value ?? ''}
          readOnly={disabled}
          placeholderTextColor={colors.placeholder}
          onChangeText={onChange}
          onFocus={follow(true, onFocus)}
          onBlur={follow(false, onBlur)}
          style={[styles.input, inputStyle]}
          {...props}
        />
        <Affix>{suffix}</Affix>
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

function Affix({ children }) {
  return typeof children === 'string' ? (
    <Text variant="input" color={colors.textSoft} style={styles.affix}>
      {children}
    </Text>
  ) : (
    children
  );
}

/** The line under any input: its error, or else its hint. */
export function FieldNote({ error, hint }) {
  if (error) {
    return (
      <View role="alert" aria-live="polite" style={styles.error}>
        <Icon name="alert-circle" color={colors.error} size={17} />
        <Text variant="small" color={colors.error} style={styles.errorText}>
          {error}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text variant="caption" color={colors.textSoft}>
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  label: { flexShrink: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    paddingRight: space.xs,
    borderRadius: radius.well,
    borderWidth: 1.5,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.white,
  },
  noSuffix: { paddingRight: 14 },
  focused: { borderColor: colors.navy },
  invalid: { borderColor: colors.error },
  disabled: { backgroundColor: colors.sand },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    color: colors.text,
    fontSize: typography.input.fontSize,
    fontWeight: typography.input.fontWeight,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  affix: { marginRight: space.xs },
  error: { flexDirection: 'row', gap: space.xs },
  errorText: { flex: 1 },
});

import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants';

/** The base of every control: thumb-sized, and dimmed while pressed. */
export default function Touchable({ style, disabled = false, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.7 },
});

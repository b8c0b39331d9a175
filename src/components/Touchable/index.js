import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants';
import isSecondTap from './isSecondTap';

/**
 * The base of every control: thumb-sized, and dimmed while pressed. The second
 * tap of a double tap is dropped, also when it lands on what the first one opened,
 * unless the control is `repeatable`.
 */
export default function Touchable({
  style,
  disabled = false,
  repeatable = false,
  onPress,
  ...props
}) {
  function press(event) {
    if (!isSecondTap(event?.nativeEvent) || repeatable) {
      onPress?.(event);
    }
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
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

import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { colors, maxFontScale, typography } from '../../constants';

export default function Text({
  variant = 'body',
  color = colors.text,
  center = false,
  style,
  ...props
}) {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScale[variant]}
      style={[
        styles.wholeWords,
        typography[variant],
        { color },
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  wholeWords: Platform.select({ web: { wordBreak: 'keep-all' }, default: {} }),
  center: { textAlign: 'center' },
});

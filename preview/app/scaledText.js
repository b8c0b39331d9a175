import { createContext, forwardRef, useContext } from 'react';
import {
  Animated as WebAnimated,
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
} from 'react-native-web';
import { phone } from '../../src/device/previewPhone';

const { textScale } = phone.state;

// Nested text takes its size and its scaling rules from the text around it.
const Surrounding = createContext({ fontSize: 14, allowFontScaling: true });

function withPhoneTextSize(Component) {
  if (textScale === 1) {
    return Component;
  }
  return forwardRef(function ScaledText(props, ref) {
    const around = useContext(Surrounding);
    const {
      allowFontScaling = around.allowFontScaling,
      maxFontSizeMultiplier = around.maxFontSizeMultiplier,
    } = props;
    const { fontSize = around.fontSize, lineHeight } =
      StyleSheet.flatten(props.style) ?? {};
    const scale = allowFontScaling
      ? Math.min(textScale, maxFontSizeMultiplier || Infinity)
      : 1;
    const scaled = {
      fontSize: fontSize * scale,
      ...(lineHeight && { lineHeight: lineHeight * scale }),
    };
    return (
      <Surrounding
        value={{ fontSize, allowFontScaling, maxFontSizeMultiplier }}
      >
        <Component {...props} ref={ref} style={[props.style, scaled]} />
      </Surrounding>
    );
  });
}

export const Text = withPhoneTextSize(WebText);
export const TextInput = withPhoneTextSize(WebTextInput);
TextInput.State = WebTextInput.State;
export const Animated = {
  ...WebAnimated,
  Text: WebAnimated.createAnimatedComponent(Text),
};

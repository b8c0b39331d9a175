import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants';
import Touchable from '../Touchable';

/** The white, amber-lined surface of rows and groups; a button with `onPress`. */
export default function Panel({ style, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  return <Frame style={[styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    padding: 14,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
});

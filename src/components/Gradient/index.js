import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

const START = { x: 0, y: 0 };
const ENDS = {
  diagonal: { x: 1, y: 1 },
  down: { x: 0, y: 1 },
  across: { x: 1, y: 0 },
};

// On iOS, padding or a border on the library's view insets it and clips its
// children. So it only paints the ground of a plain view.
export default function Gradient({
  colors,
  direction = 'diagonal',
  style,
  children,
  ...props
}) {
  return (
    <View style={[styles.frame, style]} {...props}>
      <LinearGradient
        colors={colors}
        start={START}
        end={ENDS[direction]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants';
import Icon from '../Icon';
import Touchable from '../Touchable';

const KINDS = {
  plain: { fill: colors.clear, ink: colors.textSoft },
  onDark: { fill: colors.clear, ink: colors.gold },
  white: { fill: colors.white, ink: colors.navy },
  sand: { fill: colors.sand, ink: colors.navy },
  gold: { fill: colors.gold, ink: colors.navy },
  glass: { fill: colors.glass, ink: colors.gold, edge: colors.goldEdge },
};

export default function IconButton({
  icon,
  label,
  kind = 'plain',
  style,
  ...props
}) {
  const { fill, ink, edge = colors.clear } = KINDS[kind];
  return (
    <Touchable aria-label={label} style={[styles.center, style]} {...props}>
      <View
        style={[
          styles.center,
          styles.disc,
          { backgroundColor: fill, borderColor: edge },
        ]}
      >
        <Icon name={icon} color={ink} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 38, height: 38, borderRadius: radius.pill, borderWidth: 1 },
});

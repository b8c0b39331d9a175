import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** A cream card under a charcoal band. `badge` is a node at the band's end. */
export default function BandedCard({
  title,
  icon,
  badge,
  dark = false,
  bodyStyle,
  style,
  children,
  ...props
}) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[styles.card, dark && styles.dark, style]} {...props}>
      <View style={styles.band}>
        {icon && <Icon name={icon} color={colors.gold} size={18} />}
        <Text
          variant="label"
          color={colors.gold}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {badge}
      </View>
      <View style={[styles.body, dark && styles.darkBody, bodyStyle]}>
        {children}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  dark: { backgroundColor: colors.charcoal },
  band: {
    minHeight: 42,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.charcoal,
  },
  title: { flex: 1, minWidth: 96, textTransform: 'uppercase' },
  body: { padding: space.lg, gap: space.md },
  darkBody: { paddingTop: space.xs },
});

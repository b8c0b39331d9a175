import { StyleSheet, View } from 'react-native';
import { formatWon } from '../../../core/rules/index.js';
import { CardFace, Gradient, Text } from '../../components';
import { colors, gradients, radius, space } from '../../constants';
import Person from './Person';

/** Who asks, or is asked, for how much, on which card, in what words. */
export default function Ask({ caption, badge, person, amount, card, message }) {
  return (
    <Gradient colors={gradients.navy} style={styles.surface}>
      <View style={styles.line}>
        <Text variant="label" color={colors.gold}>
          {caption}
        </Text>
        {badge}
      </View>
      <Person dark {...person} />
      {message ? (
        <View style={styles.bubble}>
          <Text color={colors.white} testID="request-message">
            {message}
          </Text>
        </View>
      ) : null}
      <View style={[styles.line, styles.ruled]}>
        <View style={styles.money}>
          <Text variant="money" color={colors.white} testID="request-amount">
            {formatWon(amount)}
          </Text>
          <Text variant="small" color={colors.textSoftOnDark}>
            {card.label}
          </Text>
        </View>
        <CardFace type={card.type} width={72} style={styles.face} />
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  surface: { gap: space.md, padding: space.lg, borderRadius: 22 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.row,
    borderTopLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.goldEdge,
    backgroundColor: colors.glass,
  },
  ruled: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.goldEdge,
  },
  money: { flex: 1 },
  face: { marginRight: 2, transform: [{ rotate: '-8deg' }] },
});

import { StyleSheet, View } from 'react-native';
import { won } from '../../i18n';
import { CardFace, Gradient, Text } from '../../components';
import { colors, gradients, space } from '../../constants';

/** A navy panel: `children` say who, over an amount and its `card` {type, label}. */
export default function MoneyPanel({
  caption,
  amount,
  card,
  testID,
  children,
}) {
  return (
    <Gradient colors={gradients.navy} style={styles.surface}>
      {children}
      <View style={styles.ruled}>
        <View style={styles.money}>
          {caption ? (
            <Text variant="label" color={colors.gold}>
              {caption}
            </Text>
          ) : null}
          <Text variant="money" color={colors.white} testID={testID}>
            {won(amount)}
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
  ruled: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.goldEdge,
  },
  money: { flex: 1 },
  face: { marginRight: 2, transform: [{ rotate: '-8deg' }] },
});

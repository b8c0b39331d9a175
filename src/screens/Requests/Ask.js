import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { won } from '../../i18n';
import { CardFace, Gradient, Text } from '../../components';
import { colors, gradients, radius, space } from '../../constants';
import Person from './Person';

/** Who, how much, which card, and the message. `own`: the user is the one asking. */
export default function Ask({ own, badge, person, amount, card, message }) {
  const { t } = useTranslation();
  return (
    <Gradient colors={gradients.navy} style={styles.surface}>
      <View style={styles.line}>
        <Text variant="label" color={colors.gold}>
          {t(own ? 'requests.to' : 'requests.from')}
        </Text>
        {badge}
      </View>
      <Person dark verified={!own} {...person} />
      {message ? (
        <View style={[styles.bubble, own ? styles.own : styles.theirs]}>
          <Text
            color={own ? colors.navy : colors.white}
            testID="request-message"
          >
            {message}
          </Text>
        </View>
      ) : null}
      <View style={[styles.line, styles.ruled]}>
        <View style={styles.money}>
          <Text variant="money" color={colors.white} testID="request-amount">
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
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.row,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.sand,
  },
  theirs: {
    alignSelf: 'flex-start',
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

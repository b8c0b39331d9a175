import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { colors, radius, space } from '../../constants';
import MoneyPanel from './MoneyPanel';
import Person from './Person';

/** Who, how much, which card, and the message. `own`: the user is the one asking. */
export default function Ask({ own, badge, person, amount, card, message }) {
  const { t } = useTranslation();
  return (
    <MoneyPanel testID="request-amount" amount={amount} card={card}>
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
    </MoneyPanel>
  );
}

const styles = StyleSheet.create({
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
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailRows, Gradient, Text } from '../../components';
import { colors, gradients, radius, space } from '../../constants';
import { cardLabel } from '../../utils/cardWords';
import { formatAsOf } from '../../utils/dates';
import { sumText } from './words';

const isRecharge = line => line.kind === 'RECHARGE';

export default function MonthTotals({ card, statement }) {
  const { t } = useTranslation();
  const { total, complete, unseen, recharged, lines, unplaced } = statement;
  // What was not seen may have been fares or anything else.
  const splitIsExact = complete && unseen === 0;
  const rechargesAreExact =
    complete &&
    !unplaced.some(isRecharge) &&
    lines.filter(isRecharge).every(line => line.exact);
  const part = (name, exact) => ({
    label: t(`cards.month.${name}`),
    value:
      statement[name] > 0 || exact
        ? sumText(statement[name], exact)
        : t('cards.month.noneKnown'),
  });
  return (
    <View testID="month-totals" style={styles.totals}>
      <Gradient accessible colors={gradients.balanceCard} style={styles.hero}>
        <Text variant="label" color={colors.gold}>
          {t('cards.month.spentWith', { card: cardLabel(card) })}
        </Text>
        <Text variant="money" color={colors.white}>
          {sumText(total, complete)}
        </Text>
        <Text variant="caption" color={colors.textSoftOnDark}>
          {complete ? formatAsOf(card.lastReadAt) : t('cards.month.incomplete')}
        </Text>
      </Gradient>
      <DetailRows
        style={styles.parts}
        rows={[
          part('fares', splitIsExact),
          part('other', splitIsExact),
          unseen > 0 && part('unseen', complete),
          {
            ...part('recharged', rechargesAreExact),
            color: recharged > 0 ? colors.success : colors.text,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    marginBottom: space.xs,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  hero: { gap: 2, padding: space.lg },
  parts: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});

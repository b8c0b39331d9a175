import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailRows, Gradient, Text } from '../../components';
import { colors, gradients, radius, space } from '../../constants';
import { won } from '../../i18n';
import { cardLabel } from '../../utils/cardWords';
import { formatAsOf } from '../../utils/dates';
import { sumText } from './words';

export default function MonthTotals({ card, statement }) {
  const { t } = useTranslation();
  const { total, complete, unseen, recharged } = statement;
  const part = name => ({
    label: t(`cards.month.${name}`),
    value:
      statement[name] > 0 || complete
        ? won(statement[name])
        : t('cards.month.noneSeen'),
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
          part('fares'),
          part('other'),
          unseen > 0 && part('unseen'),
          {
            ...part('recharged'),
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

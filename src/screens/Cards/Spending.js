import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { won } from '../../i18n';
import { Panel, Text } from '../../components';
import { colors, space } from '../../constants';
import { formatMonth } from '../../utils/dates';
import { lastMonths } from '../../utils/spending';
import useLargeText from '../../utils/useLargeText';

const MONTHS = 5;
const BAR_HEIGHT = 38;

/** This month's spending beside a bar for each of the last few months. */
export default function Spending({ spending }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const months = lastMonths(spending, MONTHS);
  const highest = Math.max(...months.map(({ total }) => total));
  if (highest === 0) {
    return null;
  }
  const spoken = months
    .map(({ month, total }) => `${formatMonth(month)} ${won(total)}`)
    .join(', ');
  return (
    <Panel testID="spending" style={styles.panel}>
      <View style={!largeText && styles.row}>
        <View accessible style={styles.total}>
          <Text variant="caption" color={colors.textSoft}>
            {t('cards.spending.thisMonth')}
          </Text>
          <Text variant="title" color={colors.navy}>
            {won(months[MONTHS - 1].total)}
          </Text>
        </View>
        <View
          accessible
          role="img"
          aria-label={t('cards.spending.chart', { months: spoken })}
          style={[styles.row, styles.chart]}
        >
          {months.map(({ month, total }, index) => (
            <View key={month} style={styles.column}>
              <View
                style={[
                  styles.bar,
                  index === MONTHS - 1 && styles.currentBar,
                  { height: 3 + (BAR_HEIGHT * total) / highest },
                ]}
              />
              <Text
                variant="caption"
                color={colors.textSoft}
                maxFontSizeMultiplier={1.6}
              >
                {formatMonth(month)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {spending.undated > 0 && (
        <Text variant="caption" color={colors.textSoft}>
          {t('cards.spending.undated', { amount: won(spending.undated) })}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.xs,
    paddingVertical: space.md,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row' },
  total: { flexGrow: 1, justifyContent: 'center' },
  chart: { flexGrow: 1, alignItems: 'flex-end' },
  column: { flexGrow: 1, minWidth: 31, alignItems: 'center', gap: 2 },
  bar: {
    width: 16,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.gold,
  },
  currentBar: { backgroundColor: colors.navy },
});

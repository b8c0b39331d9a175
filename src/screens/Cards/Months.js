import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spendingIn } from '../../../core/card/index.js';
import { seoulMonth } from '../../../core/rules/index.js';
import { Icon, Panel, Text } from '../../components';
import { colors, space } from '../../constants';
import { formatMonthOfYear } from '../../utils/dates';
import { sumText } from './words';

const MONTH_WIDTH = 140;

/** Newest first: this month, those with spending, and any whose only news is a recent recharge. */
function monthsOf({ spending, recent }) {
  const months = new Set([
    seoulMonth(new Date()),
    ...spending.months.map(({ month }) => month),
    ...recent.filter(({ at }) => at).map(({ at }) => seoulMonth(at)),
  ]);
  return [...months]
    .sort()
    .reverse()
    .map(month => spendingIn(spending, month));
}

/** What was spent in each month. A press opens its statement. */
export default function Months({ card }) {
  const { number, spending } = card;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  if (spending.months.length === 0 && spending.undated === 0) {
    return null;
  }
  const months = monthsOf(card);
  const highest = Math.max(1, ...months.map(({ total }) => total));
  const equalPart =
    (width - 2 * space.lg + space.sm) / months.length - space.sm;
  return (
    <View testID="spending">
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        initialNumToRender={3}
        data={months}
        keyExtractor={({ month }) => month}
        style={styles.strip}
        contentContainerStyle={styles.months}
        renderItem={({ item }) => (
          <Month
            {...item}
            share={months.length > 1 ? item.total / highest : null}
            minWidth={Math.max(MONTH_WIDTH, equalPart)}
            onPress={() =>
              navigation.navigate('CardMonth', { number, month: item.month })
            }
          />
        )}
      />
      {spending.undated > 0 && (
        <Text variant="caption" color={colors.textSoft} style={styles.undated}>
          {t('cards.spending.undated', { amount: spending.undated })}
        </Text>
      )}
    </View>
  );
}

function Month({ month, total, complete, share, minWidth, onPress }) {
  const { t } = useTranslation();
  const current = month === seoulMonth(new Date());
  return (
    <Panel
      testID="month-total"
      onPress={onPress}
      style={[styles.month, { minWidth }]}
    >
      <View style={styles.heading}>
        <Text variant="caption" color={colors.textSoft}>
          {current ? t('cards.spending.thisMonth') : formatMonthOfYear(month)}
        </Text>
        <Icon name="chevron-right" color={colors.goldText} size={18} />
      </View>
      <Text variant="heading" color={colors.navy} maxFontSizeMultiplier={1.6}>
        {sumText(total, complete)}
      </Text>
      {share !== null && (
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              current && styles.currentBar,
              { width: `${share * 100}%` },
            ]}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  months: { gap: space.sm, paddingHorizontal: space.lg },
  month: {
    padding: space.md,
    paddingTop: 10,
    backgroundColor: colors.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.xs,
  },
  track: { marginTop: 6, borderRadius: 2, backgroundColor: colors.goldEdge },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.goldText },
  currentBar: { backgroundColor: colors.navy },
  undated: { paddingTop: 6, paddingHorizontal: space.xs },
});

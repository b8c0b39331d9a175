import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { seoulMonth } from '../../../core/rules/index.js';
import { PagedList, Screen, Text } from '../../components';
import { colors, space } from '../../constants';
import { useListRechargesInfiniteQuery } from '../../store/server/recharges';
import { formatMonthOfYear } from '../../utils/dates';
import RechargeReceipt from './RechargeReceipt';
import RechargeRow from './RechargeRow';

/** The server's totals for each month, by the id of that month's first row. */
function headingsOf(pages = []) {
  const totals = pages.flatMap(page => page.months ?? []);
  const headings = new Map();
  let lastMonth;
  for (const { id, createdAt } of pages.flatMap(page => page.items)) {
    const month = seoulMonth(createdAt);
    if (month !== lastMonth) {
      headings.set(id, totals.find(row => row.month === month) ?? { month });
    }
    lastMonth = month;
  }
  return headings;
}

/** Every recharge, newest first. The param `id` is the one whose receipt is open. */
export default function Recharges({ navigation, route }) {
  const { t } = useTranslation();
  const query = useListRechargesInfiniteQuery();
  const headings = useMemo(() => headingsOf(query.data?.pages), [query.data]);
  const openId = route.params?.id;
  const show = id => navigation.setParams({ id });
  return (
    <Screen
      needsNetwork
      scroll={false}
      title={t('recharge.list.title')}
      testID="recharges"
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <>
            {headings.has(item.id) && (
              <MonthHeading {...headings.get(item.id)} />
            )}
            <RechargeRow recharge={item} onPress={() => show(item.id)} />
          </>
        )}
        empty={{
          icon: 'receipt-text-outline',
          title: t('recharge.list.empty.title'),
          message: t('recharge.list.empty.message'),
          action: {
            label: t('recharge.title'),
            onPress: () => navigation.navigate('Recharge'),
          },
        }}
      />
      {openId && (
        <RechargeReceipt id={openId} onClose={() => show(undefined)} />
      )}
    </Screen>
  );
}

function MonthHeading({ month, paid, received }) {
  const { t } = useTranslation();
  const totals = [
    (paid > 0 || received === 0) && t('recharge.list.paid', { amount: paid }),
    received > 0 && t('recharge.list.received', { amount: received }),
  ];
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      testID="month"
      style={styles.month}
    >
      <Text variant="heading">{formatMonthOfYear(month)}</Text>
      <Text variant="small" color={colors.textSoft}>
        {totals.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  month: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
});

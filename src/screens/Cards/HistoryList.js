import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { journeyRows, transactionRows } from '../../../core/card/index.js';
import { List, StateView, StorageNotice, Text } from '../../components';
import { colors, space } from '../../constants';
import DayHeading, { withDayHeadings } from './DayHeading';
import HistoryPending from './HistoryPending';
import HoleRow from './HoleRow';
import JourneyRow from './JourneyRow';
import TransactionRow from './TransactionRow';

const LISTS = {
  txns: { rowsOf: transactionRows, emptyIcon: 'swap-vertical' },
  rides: {
    rowsOf: history => withDayHeadings(journeyRows(history)),
    emptyIcon: 'train-bus',
  },
};
const ROWS = {
  DAY: DayHeading,
  HOLE: HoleRow,
  JOURNEY: JourneyRow,
  PAYMENT: TransactionRow,
  RECHARGE: TransactionRow,
};

/** One tab of Card detail, from useHistory. `list` is 'txns' or 'rides'; `children` head it. */
export default function HistoryList({
  list,
  history,
  describe,
  loadOlder,
  failed,
  retry,
  children,
}) {
  const { t } = useTranslation();
  const { rowsOf, emptyIcon } = LISTS[list];
  const rows = useMemo(
    () => (history ? rowsOf(history) : []),
    [history, rowsOf],
  );
  const renderItem = useCallback(
    ({ item }) => {
      const Row = ROWS[item.kind];
      return <Row row={item} describe={describe} />;
    },
    [describe],
  );

  function ending() {
    if (history === undefined || history?.hasOlder) {
      return <HistoryPending failed={failed} retry={retry} />;
    }
    return rows.length === 0 ? (
      <StateView
        icon={emptyIcon}
        title={t(`cards.empty.${list}.title`)}
        message={t(`cards.empty.${list}.message`)}
      />
    ) : (
      <Text
        center
        variant="caption"
        color={colors.textSoft}
        style={styles.advice}
      >
        {t('cards.readOften')}
      </Text>
    );
  }

  return (
    <List
      testID={`${list}-list`}
      data={rows}
      renderItem={renderItem}
      initialNumToRender={8}
      onEndReached={history?.hasOlder ? loadOlder : undefined}
      onEndReachedThreshold={0.3}
      contentContainerStyle={styles[list]}
      ListHeaderComponent={
        <View style={styles.notes}>
          <StorageNotice style={!children && styles.alone} />
          {children}
        </View>
      }
      ListFooterComponent={ending()}
      ListFooterComponentStyle={styles.ending}
    />
  );
}

const styles = StyleSheet.create({
  txns: { paddingTop: space.md },
  rides: { paddingTop: 0, gap: 6 },
  notes: { gap: space.sm },
  alone: { marginTop: space.md },
  ending: { flexGrow: 1 },
  advice: { padding: space.md },
});

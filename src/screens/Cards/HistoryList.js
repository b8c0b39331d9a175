import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HISTORY_LIMIT, isLow } from '../../../core/card/index.js';
import { List, Notice, StateView, StorageNotice, Text } from '../../components';
import { colors, space } from '../../constants';
import { withBalanceAmong, withTapAmong } from '../../utils/fares';
import RepeatRecharge from '../Payment/RepeatRecharge';
import QuickAsk from '../Requests/QuickAsk';
import RideRow from './RideRow';
import Spending from './Spending';
import TransactionRow from './TransactionRow';

const LISTS = {
  txns: {
    Row: TransactionRow,
    emptyIcon: 'swap-vertical',
    completer: history => withTapAmong(history.rides),
  },
  rides: {
    Row: RideRow,
    emptyIcon: 'train-bus',
    completer: history => withBalanceAmong(history.txns),
  },
};
const FOLD_AFTER = 40;
// Folding lengthens the list's window. With less than this left to scroll, the
// list would spring back to its top and unfold again.
const ROOM_TO_FOLD = 320;

/** One tab of Card detail. `rows` is 'txns' or 'rides'. */
export default function HistoryList({
  card,
  rows,
  history,
  failed,
  onRetry,
  onFold,
}) {
  const { t } = useTranslation();
  const folded = useRef(false);
  useFocusEffect(useCallback(() => onFold(folded.current), [onFold]));

  function follow({ nativeEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const room = contentSize.height - layoutMeasurement.height;
    folded.current = folded.current
      ? contentOffset.y > 0
      : contentOffset.y > FOLD_AFTER && room > ROOM_TO_FOLD;
    onFold(folded.current);
  }

  const renderItem = useMemo(() => {
    const { Row, completer } = LISTS[rows];
    const complete = history && completer(history);
    return ({ item }) => <Row {...complete(item)} />;
  }, [rows, history]);

  const data = history?.[rows] ?? [];
  const limit = HISTORY_LIMIT[rows].toLocaleString('en');
  const empty = failed ? (
    <StateView
      state="error"
      title={t('cards.historyFailed.title')}
      message={t('cards.historyFailed.message')}
      onRetry={onRetry}
    />
  ) : (
    <StateView
      state={history === undefined ? 'loading' : 'empty'}
      icon={LISTS[rows].emptyIcon}
      title={t(`cards.empty.${rows}.title`)}
      message={t(`cards.empty.${rows}.message`)}
    />
  );

  return (
    <List
      testID={`${rows}-list`}
      data={data}
      renderItem={renderItem}
      initialNumToRender={7}
      onScroll={follow}
      scrollEventThrottle={32}
      ListHeaderComponent={rows === 'txns' ? <Notes card={card} /> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={
        data.length > 0 ? (
          <Text
            center
            variant="caption"
            color={colors.textSoft}
            style={styles.limit}
          >
            {t(`cards.limit.${rows}`, { limit })}
          </Text>
        ) : null
      }
    />
  );
}

function Notes({ card }) {
  const { t } = useTranslation();
  return (
    <View style={styles.notes}>
      <StorageNotice />
      {card.capability === 'READ_ONLY' && (
        <Notice
          icon="eye-outline"
          title={t(
            card.lastBalance === null ? 'cards.viewOnly' : 'cards.readOnly',
          )}
        />
      )}
      <QuickAsk card={card} low={isLow(card)} />
      <RepeatRecharge card={card} />
      <Spending spending={card.spending} />
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.sm },
  limit: { padding: space.md },
});

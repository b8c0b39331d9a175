import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  statementCsv,
  statementFileName,
  statementOf,
} from '../../../core/card/statement/index.js';
import {
  Button,
  List,
  Screen,
  SectionTitle,
  StateView,
  Text,
  toast,
} from '../../components';
import { colors, space } from '../../constants';
import { shareFile } from '../../device/files';
import { loadStops } from '../../store/stops';
import { formatMonthOfYear } from '../../utils/dates';
import fileErrorText from './fileErrorText';
import HistoryPending from './HistoryPending';
import MonthTotals from './MonthTotals';
import StatementLine from './StatementLine';
import useHistory from './useHistory';
import withSavedCard from './withSavedCard';

/** The statement of the param `month`, 'YYYY-MM'. */
function CardMonth({ card, route }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { month } = route.params;
  const { history, describe, failed, retry } = useHistory(card.number, {
    whole: true,
  });
  const statement = useMemo(
    () => history && statementOf(history, month, new Date()),
    [history, month],
  );
  const [sharing, setSharing] = useState(false);
  const lines = statement ? [...statement.lines, ...statement.unplaced] : [];

  async function share() {
    setSharing(true);
    try {
      const text = statementCsv(history, {
        month,
        language: i18n.language,
        nickname: card.nickname,
        pack: await dispatch(loadStops(history.rides)),
        now: new Date(),
      });
      await shareFile({
        name: statementFileName(history, month),
        type: 'text/csv',
        text,
      });
    } catch (error) {
      toast(fileErrorText(error), 'error');
    }
    setSharing(false);
  }

  return (
    <Screen
      title={formatMonthOfYear(month)}
      scroll={false}
      testID="card-month"
      footer={
        lines.length > 0 && (
          <Button
            icon="share-variant-outline"
            label={t('cards.month.share')}
            busy={sharing}
            onPress={share}
          />
        )
      }
    >
      <List
        data={lines}
        ListHeaderComponent={
          statement ? <MonthTotals card={card} statement={statement} /> : null
        }
        renderItem={({ item }) => (
          <>
            {item === statement.unplaced[0] && <UnplacedHeading />}
            <StatementLine line={item} describe={describe} />
          </>
        )}
        ListEmptyComponent={
          history === undefined ? (
            <HistoryPending failed={failed} retry={retry} />
          ) : (
            <StateView
              icon="calendar-blank-outline"
              title={t('cards.month.empty')}
            />
          )
        }
      />
    </Screen>
  );
}

export default withSavedCard(CardMonth);

function UnplacedHeading() {
  const { t } = useTranslation();
  return (
    <View style={styles.unplaced}>
      <SectionTitle title={t('cards.month.unplaced.title')} />
      <Text variant="caption" color={colors.textSoft} style={styles.note}>
        {t('cards.month.unplaced.message')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  unplaced: { paddingTop: space.md, paddingBottom: space.sm },
  note: { paddingHorizontal: space.xs },
});

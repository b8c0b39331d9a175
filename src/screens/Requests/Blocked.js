import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  IconWell,
  List,
  Panel,
  RowLabel,
  Screen,
  StateView,
} from '../../components';
import { space } from '../../constants';
import { removeBlock, useBlocksQuery } from '../../store/server/payees';
import { useContact } from '../../utils/contacts';
import { formatDay } from '../../utils/dates';
import useLargeText from '../../utils/useLargeText';
import NotLoaded from './NotLoaded';
import useActions from './useActions';

const renderItem = ({ item }) => <Row block={item} />;

export default function Blocked() {
  const { t } = useTranslation();
  const query = useBlocksQuery();
  return (
    <Screen
      needsNetwork
      scroll={false}
      testID="blocked"
      title={t('requests.blocked.title')}
    >
      <List
        data={query.data}
        renderItem={renderItem}
        ListEmptyComponent={
          query.data ? (
            <StateView
              icon="cancel"
              title={t('requests.blocked.empty.title')}
              message={t('requests.blocked.empty.message')}
            />
          ) : (
            <NotLoaded query={query} />
          )
        }
      />
    </Screen>
  );
}

function Row({ block: { id, phone, lastDigits, createdAt } }) {
  const { t } = useTranslation();
  const stacked = useLargeText();
  const partOfNumber = lastDigits
    ? t('requests.blocked.ending', { lastDigits })
    : t('requests.formerUser');
  const { name, number = partOfNumber } = useContact(phone);
  const lift = useActions('requests.blocked')('lift', {
    thunk: removeBlock(id),
  });
  const details = [
    name && number,
    createdAt && t('requests.blocked.since', { day: formatDay(createdAt) }),
  ];
  return (
    <Panel testID="blocked-row" style={[styles.panel, !stacked && styles.row]}>
      <IconWell icon="cancel" tone="neutral" />
      <RowLabel
        label={name ?? number}
        hint={details.filter(Boolean).join('\n')}
      />
      <Button
        compact
        kind="outline"
        aria-label={`${lift.label}, ${name ?? number}`}
        {...lift}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
});

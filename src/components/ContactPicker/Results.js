import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parsePhone, tryRule } from '../../../core/rules/index.js';
import { space } from '../../constants';
import { useContacts } from '../../utils/contacts';
import List from '../List';
import SectionTitle from '../SectionTitle';
import StateView from '../StateView';
import ContactRow from './ContactRow';

export default memo(function Results({ query, recent, onPick }) {
  const { t } = useTranslation();
  const { status, book, reload } = useContacts();
  const rows = useMemo(
    () => rowsFor(book, recent, query),
    [book, recent, query],
  );
  const renderItem = useCallback(
    ({ item }) =>
      item.heading ? (
        <SectionTitle title={t(item.heading)} style={styles.heading} />
      ) : (
        <ContactRow contact={item} onPick={onPick} />
      ),
    [t, onPick],
  );

  const absence = status === 'error' ? 'failed' : query ? 'noMatch' : 'none';
  return (
    <List
      // A new search starts at its top, and draws only its first screenful.
      key={query}
      testID="contact-list"
      data={rows}
      renderItem={renderItem}
      initialNumToRender={9}
      windowSize={3}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <StateView
          state={['loading', 'error'].includes(status) ? status : 'empty'}
          icon="account-search-outline"
          title={t(`contacts.${absence}.title`)}
          message={t(`contacts.${absence}.message`)}
          onRetry={status === 'error' ? reload : undefined}
        />
      }
    />
  );
});

function rowsFor(book, recent, query) {
  const matches = book.search(query);
  const rowOf = ({ name, number }) => ({
    id: `number ${number}`,
    name: book.nameOf(number) ?? name,
    numbers: [{ number }],
  });
  const section = (heading, rows) =>
    rows.length > 0 ? [{ id: heading, heading }, ...rows] : [];

  if (query.trim()) {
    const { value: number } = tryRule(parsePhone, query);
    return number && matches.length === 0 ? [rowOf({ number })] : matches;
  }
  return recent.length === 0
    ? matches
    : [
        ...section('contacts.recent', recent.map(rowOf)),
        ...section('contacts.all', matches),
      ];
}

const styles = StyleSheet.create({
  list: { paddingTop: space.xs },
  heading: { marginTop: space.sm },
});

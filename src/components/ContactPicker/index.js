import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parsePhone, TEXT_LIMITS, tryRule } from '../../../core/rules/index.js';
import { space } from '../../constants';
import { useContacts } from '../../utils/contacts';
import Field from '../Field';
import IconButton from '../IconButton';
import List from '../List';
import SectionTitle from '../SectionTitle';
import Sheet from '../Sheet';
import StateView from '../StateView';
import ContactRow from './ContactRow';

const NOBODY = [];

/**
 * A sheet of the phone's contacts, under `recent` ([{name, number}]). Mount it to
 * open it. `onPick` receives {name, number}, the number in E.164.
 */
export default function ContactPicker({ recent = NOBODY, onPick, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // The list follows the typing, and never holds it up.
  const query = useDeferredValue(text);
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
  const clear = (
    <IconButton
      icon="close-circle"
      label={t('contacts.clear')}
      onPress={() => setText('')}
    />
  );
  return (
    <Sheet
      visible
      scroll={false}
      title={t('contacts.title')}
      testID="contact-picker"
      onClose={onClose}
      style={styles.sheet}
    >
      <Field
        label={t('contacts.search')}
        placeholder={t('contacts.searchExample')}
        icon="magnify"
        suffix={text ? clear : null}
        value={text}
        onChange={setText}
        maxLength={TEXT_LIMITS.name}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.search}
      />
      <List
        // A new search starts at its top, and draws only its first screenful.
        key={query}
        testID="contact-list"
        data={rows}
        renderItem={renderItem}
        initialNumToRender={9}
        windowSize={5}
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
    </Sheet>
  );
}

function rowsFor(book, recent, query) {
  const found = book.search(query);
  const rowOf = ({ name, number }) => ({
    id: `number ${number}`,
    name: book.nameOf(number) ?? name,
    numbers: [{ number }],
  });
  const section = (heading, rows) =>
    rows.length > 0 ? [{ id: heading, heading }, ...rows] : [];

  if (query.trim()) {
    const { value: number } = tryRule(parsePhone, query);
    return number && found.length === 0 ? [rowOf({ number })] : found;
  }
  return recent.length === 0
    ? found
    : [
        ...section('contacts.recent', recent.map(rowOf)),
        ...section('contacts.all', found),
      ];
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 1, flexBasis: 0 },
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingTop: space.xs },
  heading: { marginTop: space.sm },
});

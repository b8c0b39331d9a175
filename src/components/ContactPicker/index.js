import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TEXT_LIMITS } from '../../../core/rules/index.js';
import { space } from '../../constants';
import Field from '../Field';
import IconButton from '../IconButton';
import Sheet from '../Sheet';
import Results from './Results';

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
      <Results query={query} recent={recent} onPick={onPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 1, flexBasis: 0 },
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});

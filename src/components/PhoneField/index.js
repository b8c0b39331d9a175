import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatPhone, parsePhone, tryRule } from '../../../core/rules/index.js';
import { useContacts } from '../../utils/contacts';
import ContactPicker from '../ContactPicker';
import Field from '../Field';
import IconButton from '../IconButton';

/**
 * A mobile number, typed or picked from contacts; only typed when they are denied.
 * A pick reaches `onChange` as text, then `onPick` as {name, number}. `recent`
 * ([{name, number}]) leads the picker. Other props are Field's.
 */
export default function PhoneField({
  value,
  hint,
  recent,
  onChange,
  onBlur,
  onPick,
  ...props
}) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { status, book } = useContacts();
  const denied = status === 'denied';
  const { value: phone } = tryRule(parsePhone, value);
  const name = phone && book.nameOf(phone);
  const note = hint ?? (denied ? t('contacts.denied') : undefined);

  function tidy(event) {
    if (phone && value !== formatPhone(phone)) {
      onChange(formatPhone(phone));
    }
    onBlur?.(event);
  }

  function pick(contact) {
    setPicking(false);
    onChange(formatPhone(contact.number));
    onPick?.(contact);
  }

  const contactButton = (
    <IconButton
      kind="gold"
      icon="account-search"
      label={t('contacts.open')}
      disabled={props.disabled}
      onPress={() => {
        Keyboard.dismiss();
        setPicking(true);
      }}
    />
  );

  return (
    <>
      <Field
        inputMode="tel"
        // Autofill would offer the user's own number.
        autoComplete="off"
        placeholder="010-0000-0000"
        value={value}
        hint={name ? t('contacts.savedAs', { name }) : note}
        suffix={denied ? null : contactButton}
        onChange={onChange}
        onBlur={tidy}
        {...props}
      />
      {picking && !denied && (
        <ContactPicker
          recent={recent}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

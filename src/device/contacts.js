import Contacts from 'react-native-contacts';
import { codedError } from './codedError';
import { checkPermissions } from './permissions';

const HANGUL_ONLY = /^[가-힣]+$/;

// iOS gives only the parts. A Korean name runs family first, with no space.
function nameOf({ displayName, givenName, familyName, company }) {
  const parts = [givenName, familyName].filter(Boolean);
  const joined = parts.every(part => HANGUL_ONLY.test(part))
    ? parts.reverse().join('')
    : parts.join(' ');
  return displayName || joined || company;
}

export async function readContacts() {
  // Reading without the permission crashes or hangs in native code.
  if ((await checkPermissions()).contacts !== 'granted') {
    throw codedError('CONTACTS_DENIED');
  }
  const contacts = await Contacts.getAllWithoutPhotos();
  return contacts
    .filter(contact => contact.phoneNumbers?.length > 0)
    .map(contact => ({
      id: contact.recordID,
      name: nameOf(contact) || contact.phoneNumbers[0].number,
      numbers: contact.phoneNumbers.map(({ label, number }) => ({
        label,
        number,
      })),
    }));
}

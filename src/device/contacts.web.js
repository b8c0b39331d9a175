import { codedError } from './codedError';
import { checkPermissions } from './permissions';
import { phone } from './previewPhone';

export async function readContacts() {
  if ((await checkPermissions()).contacts !== 'granted') {
    throw codedError('CONTACTS_DENIED');
  }
  return window.structuredClone(phone.state.contacts);
}

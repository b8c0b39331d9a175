import { useEffect, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { formatPhone } from '../../core/rules/index.js';
import { readContacts } from '../device/contacts';
import { selectRefused } from '../store/device';
import { createContactBook } from './contactBook';

const withoutBook = status => ({ status, book: createContactBook([]) });
const LOADING = withoutBook('loading');
const DENIED = withoutBook('denied');

// Kept out of the store, so that nothing can save, log or send it.
let current = LOADING;
let readFor;
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function publish(next) {
  current = next;
  listeners.forEach(listener => listener());
}

async function reload() {
  try {
    publish({ status: 'ready', book: createContactBook(await readContacts()) });
  } catch (error) {
    publish(error.code === 'CONTACTS_DENIED' ? DENIED : withoutBook('error'));
  }
}

/**
 * {status: 'loading' | 'ready' | 'denied' | 'error', book, reload}. Read when first
 * needed, and once more after each return to the front, when they may have changed.
 */
export function useContacts() {
  const refused = useSelector(state => selectRefused(state, 'contacts'));
  const frontSince = useSelector(state => state.device.frontSince);
  useEffect(() => {
    const occasion = `${frontSince} ${refused}`;
    if (readFor !== occasion) {
      readFor = occasion;
      reload();
    }
  }, [frontSince, refused]);
  const known = useSyncExternalStore(subscribe, () => current);
  return { ...(refused ? DENIED : known), reload };
}

/** An E.164 number as {name, number}, to show. `name` is `ownName` or the contact's, if any. */
export function useContact(phone, ownName) {
  const { book } = useContacts();
  return phone
    ? { name: ownName ?? book.nameOf(phone), number: formatPhone(phone) }
    : {};
}

/**
 * Who a recharge was paid for or by: the payer's own name for them, their name in
 * Contacts, or their number. Null for one's own recharge, or a deleted account.
 */
export function useOtherName({ other }) {
  const { name, number } = useContact(other?.phone, other?.name);
  return name ?? number ?? null;
}

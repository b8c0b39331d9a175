import { Mutex } from 'async-mutex';
import { isOpen } from './records.js';

const VERSION = 1;

/**
 * The records worth showing after a restart with no network. The server lists what
 * is open, so this is only a hint: one that cannot be read or written is done without.
 */
export function createStoredCopy(storage, userId, getState) {
  const storageKey = `money:${userId}`;
  const mutex = new Mutex();
  let storedText;

  async function read() {
    storedText = await storage.getItem(storageKey);
    const { version, records } = JSON.parse(storedText);
    return version === VERSION ? records.filter(({ id }) => id) : [];
  }

  async function write(records) {
    const text =
      records.length > 0 ? JSON.stringify({ version: VERSION, records }) : null;
    if (text !== storedText) {
      storedText = undefined;
      await (text
        ? storage.setItem(storageKey, text)
        : storage.removeItem(storageKey));
      storedText = text;
    }
  }

  async function save() {
    const { money } = getState();
    if (money.userId === userId && money.isRestored) {
      const keys = money.journal.map(({ key }) => key);
      await write(
        Object.values(money.records).filter(
          record =>
            isOpen(record) || record.unseen || keys.includes(record.key),
        ),
      );
    }
  }

  return {
    read: () => mutex.runExclusive(read).catch(() => []),
    save: () => mutex.runExclusive(save).catch(() => {}),
    erase: () => mutex.runExclusive(() => write([])),
  };
}

import { Mutex } from 'async-mutex';
import { flowError } from './errors.js';

const VERSION = 1;

/** Stands for whatever a damaged journal held, until the server has listed what is open. */
const DAMAGED = { kind: 'DAMAGED', key: 'damaged' };

function parse(text) {
  try {
    const { version, entries } = JSON.parse(text);
    const isWhole = version > VERSION || entries.every(e => e.kind && e.key);
    return isWhole ? { version, entries } : { entries: [DAMAGED] };
  } catch {
    return { entries: [DAMAGED] };
  }
}

const failingAs = code => cause => Promise.reject(flowError(code, { cause }));

/**
 * What this phone has begun for a user and not shown the end of: the keys of
 * calls that move money, and cards' proofs. Each entry is { kind, key, ...facts }.
 * Writes go straight to storage and are awaited. It never holds payment details.
 */
export function createJournal(storage, userId, onChange = () => {}) {
  const storageKey = `journal:${userId}`;
  const mutex = new Mutex();
  let entries;

  function set(next) {
    entries = next;
    onChange(next);
  }

  async function read() {
    if (!entries) {
      const text = await storage
        .getItem(storageKey)
        .catch(failingAs('STORAGE_UNREADABLE'));
      const stored = text === null ? { entries: [] } : parse(text);
      if (stored.version > VERSION) {
        throw flowError('NEWER_FORMAT');
      }
      set(stored.entries);
    }
    return entries;
  }

  const write = next =>
    (next.length > 0
      ? storage.setItem(
          storageKey,
          JSON.stringify({ version: VERSION, entries: next }),
        )
      : storage.removeItem(storageKey)
    ).catch(failingAs('STORAGE_FAILED'));

  const changeEvenIfUnsaved = change =>
    mutex
      .runExclusive(async () => {
        set(change(await read()));
        await write(entries);
      })
      .catch(() => {});

  return {
    entries: () => mutex.runExclusive(read),

    /** For a call that must not be sent unless its key is on disk. */
    add: entry =>
      mutex.runExclusive(async () => {
        const next = [...(await read()), entry];
        await write(next);
        set(next);
      }),

    /** For what goes ahead anyway: if the disk is full, it is kept in memory. */
    remember: entry => changeEvenIfUnsaved(all => [...all, entry]),

    // A leftover entry is only looked up again, so failing to remove it harms nothing.
    remove: isDone => changeEvenIfUnsaved(all => all.filter(e => !isDone(e))),

    erase: () =>
      mutex.runExclusive(() => {
        set([]);
        return write([]);
      }),
  };
}

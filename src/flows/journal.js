import { Mutex } from 'async-mutex';
import { flowError } from './errors.js';

const VERSION = 1;

/**
 * What this phone has begun for a user and not seen the end of: the keys of
 * payments, and cards' proofs. Written straight to storage and awaited. It never
 * holds payment details.
 */
export function createJournal(storage, userId) {
  const place = `journal:${userId}`;
  const turn = new Mutex();

  async function read() {
    const text = await storage.getItem(place);
    const { version, entries } = JSON.parse(text) ?? { entries: [] };
    if (version > VERSION) {
      throw new Error('Saved by a later release');
    }
    return entries;
  }

  const guarded = work =>
    turn.runExclusive(work).catch(cause => {
      throw flowError('STORAGE_FAILED', { cause });
    });

  const rewrite = change =>
    guarded(async () => {
      const entries = change(await read());
      await (entries.length > 0
        ? storage.setItem(place, JSON.stringify({ version: VERSION, entries }))
        : storage.removeItem(place));
    });

  return {
    entries: () => guarded(read),
    add: entry => rewrite(entries => [...entries, entry]),
    // A leftover entry is only looked up again, so failing to remove it harms nothing.
    remove: isDone =>
      rewrite(entries => entries.filter(entry => !isDone(entry))).catch(
        () => {},
      ),
    erase: () => guarded(() => storage.removeItem(place)),
  };
}

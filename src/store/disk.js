import { Mutex } from 'async-mutex';

/**
 * Storage that never writes over what it could not read, and never loses a
 * write silently. `onTrouble` hears {unreadable: {key: reason}, unsaved: [key]}.
 */
export function createDisk({ storage, logError }, onTrouble) {
  const unreadable = new Map();
  const failed = new Set();
  // The newest text of each key that is not known to be on the disk.
  const waiting = new Map();

  // Storage does not promise to finish writes in the order they were made.
  const writer = new Mutex();
  const inOrder = write => writer.runExclusive(write);

  const report = () =>
    onTrouble({
      unreadable: Object.fromEntries(unreadable),
      unsaved: [...failed],
    });

  function clearTrouble(key) {
    waiting.delete(key);
    if ([unreadable.delete(key), failed.delete(key)].includes(true)) {
      report();
    }
  }

  /** Resolves to `open(text)`, or undefined when nothing is stored. */
  async function load(key, open) {
    let reason = 'FAILED';
    try {
      const text = await storage.getItem(key);
      reason = 'CORRUPT';
      const value = text === null ? undefined : open(text);
      if (unreadable.has(key)) {
        clearTrouble(key);
      }
      return value;
    } catch (error) {
      logError(error, 'storage read');
      unreadable.set(key, error.code === 'NEWER_FORMAT' ? 'NEWER' : reason);
      report();
      throw error;
    }
  }

  /** Never rejects: a failure is reported, and kept for `saveAgain`. */
  async function save(key, text) {
    waiting.set(key, text);
    if (unreadable.has(key)) {
      return;
    }
    try {
      await inOrder(() => storage.setItem(key, text));
      if (waiting.get(key) === text && !unreadable.has(key)) {
        clearTrouble(key);
      }
    } catch (error) {
      logError(error, 'storage write');
      failed.add(key);
      report();
    }
  }

  async function remove(key) {
    await inOrder(() => storage.removeItem(key));
    clearTrouble(key);
  }

  const saveAgain = () =>
    Promise.all([...waiting].map(([key, text]) => save(key, text)));

  /** Only at the user's word: gives up damaged data, so that saving resumes. */
  async function discardCorrupt() {
    for (const [key, reason] of [...unreadable]) {
      if (reason === 'CORRUPT') {
        await inOrder(() => storage.removeItem(key));
        unreadable.delete(key);
        report();
      }
    }
    await saveAgain();
  }

  return {
    load,
    save,
    remove,
    saveAgain,
    discardCorrupt,
    isUnreadable: key => unreadable.has(key),
  };
}

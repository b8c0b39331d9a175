import { flowError } from '../../flows/errors.js';
import { createJournal } from '../../flows/journal.js';
import { journalChanged, restored, userChanged } from './slice.js';
import { createStoredCopy } from './storedCopy.js';

/**
 * What the money thunks reach outside the state; they get it as `follower`.
 * `dependencies`: { client, storage, withCard, onWritten, newKey, now, setTimeout,
 * clearTimeout }, and optionally `readHeldCard(transceive)`.
 */
export function createFollower(dependencies, { dispatch, getState }) {
  const { storage } = dependencies;
  // Kept past a sign-out, since that user's calls may still be under way.
  const users = new Map();
  let current;

  function userFor(userId) {
    if (!users.has(userId)) {
      users.set(userId, {
        userId,
        journal: createJournal(storage, userId, journal =>
          dispatch(journalChanged({ userId, journal })),
        ),
        copy: createStoredCopy(storage, userId, getState),
        // The keys of calls in flight, which a poll must leave open.
        sending: new Set(),
        isPaying: false,
      });
    }
    return users.get(userId);
  }

  async function restore(user, earlierRecords) {
    const [records, journal] = await Promise.all([
      user.copy.read(),
      // A journal that cannot be read is tried again, and reported, before a payment.
      user.journal.entries().catch(() => []),
    ]);
    dispatch(
      restored({
        userId: user.userId,
        records: [...earlierRecords, ...records],
        journal,
      }),
    );
    if (earlierRecords.length > 0) {
      await user.copy.save();
    }
    return user;
  }

  function close() {
    current = undefined;
    dispatch(userChanged(null));
  }

  return {
    ...dependencies,
    close,

    /** Starts following this user, from what the phone has stored. */
    open(userId, earlierRecords = []) {
      dispatch(userChanged(userId));
      current = restore(userFor(userId), earlierRecords);
      return current;
    },

    /** The signed-in user's journal and stored copy, once both have been read. */
    user: () => current ?? Promise.reject(flowError('SIGNED_OUT')),

    /** The journal stays, so that nothing is paid twice after signing in again. */
    forgetCopy: userId => userFor(userId).copy.erase(),

    async erase(userId) {
      if (getState().money.userId === userId) {
        close();
      }
      const { journal, copy } = userFor(userId);
      await Promise.all([journal.erase(), copy.erase()]);
    },
  };
}

/** Removes all that the phone keeps of a user's money. Rejects if it cannot. */
export const eraseMoney =
  userId =>
  (_dispatch, _getState, { follower }) =>
    follower.erase(userId);

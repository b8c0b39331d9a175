import { refused } from '../api/client.js';
import { flowError } from './errors.js';

/**
 * Sends a call that must not happen twice. With no reply it is looked up by its
 * key, and sent again only with that same key. Resolves to the reply, or to
 * `fetchSubject(id)` if only the reply was lost. Rejects `unanswered` while the
 * outcome is still not known.
 */
export async function sendOnce(client, { key, send, fetchSubject }) {
  try {
    return await send(key);
  } catch (error) {
    if (!error.unanswered) {
      throw error;
    }
  }
  const unknown = error => {
    // The first call may yet arrive, so a refusal of a later one settles nothing.
    throw Object.assign(error, { unanswered: true });
  };
  const call = await client.lookUpKey({ id: key }).catch(unknown);
  if (call.state === 'REFUSED') {
    throw refused(call.refusal);
  }
  return call.subjectId
    ? fetchSubject(call.subjectId).catch(unknown)
    : send(key).catch(unknown);
}

/** Settles a key for good: its subject's id, or the error that says it did nothing. */
export async function closeKey(client, key) {
  const { subjectId, refusal } = await client.closeKey({ id: key });
  return subjectId
    ? { subjectId }
    : { error: refusal ? refused(refusal) : flowError('NOT_SENT') };
}

import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';
import { logEvent } from './log';
import { androidReader } from './nfcAndroid';
import { iosReader } from './nfcIos';
import { createSession, within } from './nfcSession';

const CARD_WAIT_MS = 30000;
const REPLY_WAIT_MS = 8000;
const RELEASE_WAIT_MS = 3000;

const reader = Platform.OS === 'ios' ? iosReader : androidReader;
// The library allows one request at a time, across every screen.
const owner = new Mutex();

export const {
  cardHoldPosition,
  getNfcStatus,
  onCardPresented,
  onNfcStatusChange,
  openNfcSettings,
  wasLaunchedByCard,
} = reader;

let describeFailure = () => '';

/** Gives the words, by error code, that iOS's sheet shows when a tap fails. */
export function describeFailuresWith(describe) {
  describeFailure = describe;
}

const failureOf = error =>
  error?.code === 'NFC_CANCELLED' ? undefined : describeFailure(error?.code);

async function connect(session, options) {
  try {
    const status = await session.step(getNfcStatus);
    if (status === 'READY') {
      await reader.connect(session, options);
    } else {
      session.stop(`NFC_${status}`);
    }
  } catch (error) {
    session.stop(reader.codeOf(error) ?? 'NFC_BUSY', error);
  }
  session.throwIfStopped();
}

// Stopping never cuts a command short: the card may be in the middle of a write.
async function transceive(session, command) {
  session.throwIfStopped();
  try {
    const reply = NfcManager.isoDepHandler.transceive(Array.from(command));
    return await within(REPLY_WAIT_MS, reply);
  } catch (error) {
    session.stop(reader.codeOf(error) ?? 'CARD_MOVED', error);
    throw session.error;
  }
}

function release(outcome) {
  return within(RELEASE_WAIT_MS, reader.release(outcome)).catch(error =>
    logEvent('nfc release failed', { reason: error.message }),
  );
}

/**
 * Waits for a card and resolves to `work(transceive)`. Once `work` has begun it
 * is always awaited, so a caller that cancels still learns what reached the card.
 */
export async function withCard(work, { signal, prompt, presented } = {}) {
  const session = createSession();
  const cancel = () => session.stop('NFC_CANCELLED');
  const timer = setTimeout(() => session.stop('NFC_TIMEOUT'), CARD_WAIT_MS);
  const acquired = owner.acquire();
  let failure;
  signal?.addEventListener('abort', cancel);
  if (signal?.aborted) {
    cancel();
  }

  try {
    await session.step(() => acquired);
    await connect(session, { prompt, presented });
    clearTimeout(timer);
    return await work(command =>
      transceive(session, command).catch(error => {
        // The work may go on without the card, as when a read is whole and its load torn.
        failure = failureOf(error);
        throw error;
      }),
    );
  } catch (thrown) {
    // The card reader calls every lost command CARD_MOVED; the session knows the cause.
    const error = (thrown?.code === 'CARD_MOVED' && session.error) || thrown;
    failure = failureOf(error);
    logEvent('nfc failed', {
      code: error?.code,
      reason: error?.cause?.message,
    });
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancel);
    cancel();
    acquired.then(unlock => release({ failure }).finally(unlock));
  }
}

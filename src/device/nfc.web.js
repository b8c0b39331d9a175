import { Mutex } from 'async-mutex';
import { createSession } from './nfcSession';
import { onPhoneEvent, phone } from './previewPhone';

const CARD_WAIT_MS = 30000;
const STATUS = { on: 'READY', off: 'OFF', none: 'UNSUPPORTED' };
const owner = new Mutex();

const status = () => STATUS[phone.state.nfc];

export const cardHoldPosition = 'BACK';

export const getNfcStatus = async () => status();

export const onNfcStatusChange = listener =>
  onPhoneEvent('nfc', () => listener(status()));

export const openNfcSettings = async () => phone.record('openNfcSettings');

// Only iOS has a sheet to word.
export const describeFailuresWith = () => {};

/** True once for each card that is held with no scan open. */
function takeNewCard() {
  const card = phone.antenna.unclaimedCard();
  if (!card || card.isAnnounced || phone.state.isScanning) {
    return false;
  }
  card.isAnnounced = true;
  return true;
}

export const wasLaunchedByCard = async () => takeNewCard();

export const onCardPresented = listener =>
  onPhoneEvent('card', () => takeNewCard() && listener());

async function waitForCard(session) {
  const arrival = Promise.withResolvers();
  function look() {
    if (status() !== 'READY') {
      session.stop(`NFC_${status()}`);
    } else if (phone.antenna.unclaimedCard()) {
      arrival.resolve(phone.antenna.unclaimedCard());
    }
  }
  const timer = setTimeout(() => session.stop('NFC_TIMEOUT'), CARD_WAIT_MS);
  const watches = [onPhoneEvent('card', look), onPhoneEvent('nfc', look)];
  phone.saved.set({ isScanning: true });
  look();
  try {
    return await session.step(() => arrival.promise);
  } finally {
    clearTimeout(timer);
    watches.forEach(stopWatching => stopWatching());
    phone.saved.set({ isScanning: false });
  }
}

async function transceive(session, card, command) {
  session.throwIfStopped();
  return card.transceive(command).catch(error => {
    session.stop(status() === 'OFF' ? 'NFC_OFF' : 'CARD_MOVED', error);
    throw session.error;
  });
}

export const withCard = (work, { signal } = {}) =>
  owner.runExclusive(async () => {
    const session = createSession();
    signal?.addEventListener('abort', () => session.stop('NFC_CANCELLED'));
    if (signal?.aborted) {
      session.stop('NFC_CANCELLED');
    }
    const card = await waitForCard(session);
    card.claim();
    try {
      return await work(command => transceive(session, card, command));
    } catch (error) {
      throw (error?.code === 'CARD_MOVED' && session.error) || error;
    } finally {
      card.leave();
    }
  });

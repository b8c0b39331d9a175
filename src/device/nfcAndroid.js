import NfcManager, {
  NfcAdapter,
  NfcEvents,
  NfcTech,
} from 'react-native-nfc-manager';
import { codedError } from './codedError';
import { logError } from './log';

/* eslint-disable no-bitwise */
const READER_MODE = {
  isReaderModeEnabled: true,
  // The NDEF check upsets some cards, and the system's chime makes people lift theirs early.
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
  // Few presence checks, since a load leaves the card idle while the server answers.
  readerModeDelay: 2000,
};
/* eslint-enable no-bitwise */

// The system's own limit is well under a second on some phones: too short for a write.
const COMMAND_TIMEOUT_MS = 5000;
// Reader mode outlasts a scan, or the system would offer the resting card to other apps.
const LINGER_MS = 10000;
// A card found this soon after a scan, or after reader mode ends, is the one just read.
const SAME_CARD_MS = 1500;

const statusListeners = new Set();
const cardListeners = new Set();
let scan = null;
let lingerTimer;
let quietUntil = 0;

// The library can omit the technologies of a tag that holds NDEF data.
const speaksIsoDep = tag =>
  tag.techTypes?.includes('android.nfc.tech.IsoDep') ?? true;

function handleTag(tag) {
  if (scan) {
    scan.onTag?.(tag);
  } else if (speaksIsoDep(tag) && Date.now() >= quietUntil) {
    cardListeners.forEach(listener => listener());
  }
}

function handleAdapterState({ state }) {
  if (state === 'on') {
    statusListeners.forEach(listener => listener('READY'));
  } else if (state === 'off') {
    statusListeners.forEach(listener => listener('OFF'));
  }
  if (state.endsWith('off')) {
    scan?.session.stop('NFC_OFF');
  }
}

// The library holds one listener for each event, so they are shared out from here.
function listen() {
  NfcManager.setEventListener(NfcEvents.DiscoverTag, handleTag);
  NfcManager.setEventListener(NfcEvents.DiscoverBackgroundTag, handleTag);
  NfcManager.setEventListener(NfcEvents.StateChanged, handleAdapterState);
}

/** Starts the adapter's events for this activity, and gives the tag that launched it. */
async function start() {
  listen();
  try {
    if (await NfcManager.isSupported()) {
      await NfcManager.start();
      return await NfcManager.getLaunchTagEvent();
    }
  } catch (error) {
    logError(error, 'nfc start');
  }
  return null;
}

const connectToLastTag = () =>
  NfcManager.connect([NfcTech.IsoDep]).then(
    () => true,
    () => false,
  );

// Not `requestTechnology`: it misses a card found before the request is lodged,
// and gives null both for a foreign tag and for a card that only brushed past.
async function waitForCard(session) {
  const nextTag = () =>
    new Promise(resolve => {
      scan.onTag = resolve;
    });
  // Only a fresh start of reader mode finds a card that is already on the phone.
  await session.step(() => NfcManager.unregisterTagEvent());
  let arrival = nextTag();
  await session.step(() => NfcManager.registerTagEvent(READER_MODE));
  do {
    const tag = await session.step(() => arrival);
    if (!speaksIsoDep(tag)) {
      throw codedError('CARD_UNSUPPORTED');
    }
    arrival = nextTag();
  } while (!(await session.step(connectToLastTag)));
}

function leaveReaderMode() {
  quietUntil = Date.now() + SAME_CARD_MS;
  NfcManager.unregisterTagEvent().catch(error => logError(error, 'nfc'));
}

export const androidReader = {
  cardHoldPosition: 'BACK',

  async getNfcStatus() {
    if (await NfcManager.isEnabled()) {
      return 'READY';
    }
    return (await NfcManager.isSupported()) ? 'OFF' : 'UNSUPPORTED';
  },

  openNfcSettings: () => NfcManager.goToNfcSetting(),

  onNfcStatusChange(listener) {
    statusListeners.add(listener);
    start();
    return () => statusListeners.delete(listener);
  },

  /** Ask once for each mount of the app. */
  wasLaunchedByCard: async () => Boolean(await start()),

  onCardPresented(listener) {
    cardListeners.add(listener);
    listen();
    return () => cardListeners.delete(listener);
  },

  async connect(session, { presented }) {
    listen();
    clearTimeout(lingerTimer);
    scan = { session };
    // A presented card may have left while the app was opening; then wait for it as usual.
    if (!presented || !(await session.step(connectToLastTag))) {
      await waitForCard(session);
    }
    await session.step(() => NfcManager.setTimeout(COMMAND_TIMEOUT_MS));
  },

  async release() {
    if (scan) {
      scan = null;
      quietUntil = Date.now() + SAME_CARD_MS;
      lingerTimer = setTimeout(leaveReaderMode, LINGER_MS);
      await NfcManager.cancelTechnologyRequest();
    }
  },

  // Android reports every fault of the link alike, so the library's errors say nothing more.
  codeOf: error => error.code,
};

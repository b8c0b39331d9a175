import NfcManager, {
  NfcError,
  NfcEvents,
  NfcTech,
} from 'react-native-nfc-manager';
import { codedError } from './codedError';

// iOS stays busy while the last sheet slides away.
const BUSY_RETRIES = 8;
const BUSY_PAUSE_MS = 500;

// A kind of tag that is not asked for would leave the sheet waiting in silence.
const TAG_KINDS = [NfcTech.IsoDep, NfcTech.MifareIOS, NfcTech.Iso15693IOS];

const CODES = [
  [NfcError.UserCancel, 'NFC_CANCELLED'],
  [NfcError.Timeout, 'NFC_TIMEOUT'],
  [NfcError.SystemBusy, 'NFC_BUSY'],
  [NfcError.RadioDisabled, 'NFC_OFF'],
  [NfcError.UnsupportedFeature, 'NFC_UNSUPPORTED'],
  // A bank card, or an application that Info.plist does not list.
  [NfcError.SecurityViolation, 'CARD_UNSUPPORTED'],
  [NfcError.TagConnectionLost, 'CARD_MOVED'],
  [NfcError.TagNotConnected, 'CARD_MOVED'],
  [NfcError.TagResponseError, 'CARD_MOVED'],
  [NfcError.RetryExceeded, 'CARD_MOVED'],
];

const codeOf = error =>
  error.code ?? CODES.find(([kind]) => error instanceof kind)?.[1];

const isBusy = error =>
  error instanceof NfcError.SystemBusy ||
  error.message === 'Duplicated registration';

const pause = () => new Promise(resolve => setTimeout(resolve, BUSY_PAUSE_MS));

async function openSheet(session, prompt, retries = BUSY_RETRIES) {
  try {
    return await session.step(() =>
      NfcManager.requestTechnology(TAG_KINDS, { alertMessage: prompt }),
    );
  } catch (error) {
    if (!isBusy(error) || retries === 0) {
      throw error;
    }
    await session.step(pause);
    return openSheet(session, prompt, retries - 1);
  }
}

// iOS has no NFC switch, and hands an app no transit card unasked.
const neverFires = () => () => {};

export const iosReader = {
  cardHoldPosition: 'TOP',
  onNfcStatusChange: neverFires,
  onCardPresented: neverFires,
  wasLaunchedByCard: async () => false,
  openNfcSettings: async () => {},
  codeOf,

  async getNfcStatus() {
    const supported = await NfcManager.isSupported(NfcTech.IsoDep);
    return supported ? 'READY' : 'UNSUPPORTED';
  },

  async connect(session, { prompt = '' }) {
    if ((await openSheet(session, prompt)) !== NfcTech.IsoDep) {
      throw codedError('CARD_UNSUPPORTED');
    }
    // With a card connected, iOS's own time limit is as good as losing the card.
    NfcManager.setEventListener(NfcEvents.SessionClosed, error =>
      session.stop(error ? 'CARD_MOVED' : 'NFC_CANCELLED', error),
    );
  },

  async release({ failed, prompt = '' }) {
    NfcManager.setEventListener(NfcEvents.SessionClosed, null);
    if (await NfcManager.isTagSessionAvailableIOS()) {
      // A plain close draws a tick, which would say that a failed tap had worked.
      await (failed
        ? NfcManager.invalidateSessionWithErrorIOS(prompt)
        : NfcManager.cancelTechnologyRequest());
    }
  },
};

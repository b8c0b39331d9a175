import NfcManager, {
  NfcError,
  NfcEvents,
  NfcTech,
} from 'react-native-nfc-manager';
import { codedError } from './codedError';

// iOS stays busy while the last sheet slides away.
const BUSY_RETRIES = 8;
const BUSY_PAUSE_MS = 500;
// iOS drops a card 20 s after finding it, even in the middle of a write.
const HOLD_LIMIT_MS = 18000;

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

// Why the sheet closed with a card connected. The library gives no error for Cancel.
function closingCode(error) {
  if (!error) {
    return 'NFC_CANCELLED';
  }
  return error instanceof NfcError.Timeout ? 'NFC_EXPIRED' : 'CARD_MOVED';
}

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

let holdTimer;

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
    holdTimer = setTimeout(() => session.stop('NFC_EXPIRED'), HOLD_LIMIT_MS);
    NfcManager.setEventListener(NfcEvents.SessionClosed, error =>
      session.stop(closingCode(error), error),
    );
  },

  async release({ failure }) {
    clearTimeout(holdTimer);
    NfcManager.setEventListener(NfcEvents.SessionClosed, null);
    if (await NfcManager.isTagSessionAvailableIOS()) {
      // A plain close draws a tick, which would say that a failed tap had worked.
      await (failure === undefined
        ? NfcManager.cancelTechnologyRequest()
        : NfcManager.invalidateSessionWithErrorIOS(failure));
    }
  },
};

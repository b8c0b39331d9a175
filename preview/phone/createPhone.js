import { createDisk } from '../disk';
import { createSavedState } from '../savedState';
import { createAntenna } from './antenna';
import { SAMPLE_CONTACTS } from './contacts';

const EVENTS_KEPT = 100;
const CARD_STAY_MS = 3000;
const CARD_STAY_WHILE_STARTING_MS = 15000;

const factorySettings = () => ({
  nfc: 'on',
  network: true,
  unlock: 'pass',
  permissions: { phone: 'granted', contacts: 'granted', storage: 'granted' },
  permissionsAsked: false,
  language: navigator.language.startsWith('ko') ? 'ko' : 'en',
  width: 360,
  textScale: 1,
  contacts: SAMPLE_CONTACTS,
  events: [],
});

const closed = {
  isRunning: false,
  inFront: false,
  isScanning: false,
  isBright: false,
  launchUrl: null,
};

/**
 * A simulated Android phone. The tray and the browser tests work it from the
 * outside; the `.web.js` files of src/device call it from inside its frame.
 */
export function createPhone(name) {
  const saved = createSavedState(`phone-${name}`, factorySettings(), {
    ...closed,
    launchCount: 0,
    tap: null,
  });
  const antenna = createAntenna({ onChange: saved.set });
  let frame = null;

  // Events go to the frame's window, so that listeners die with the app.
  const tellApp = (type, detail) =>
    frame?.contentWindow?.dispatchEvent(
      new CustomEvent(`phone:${type}`, { detail }),
    );

  function setInFront(inFront) {
    if (saved.get().inFront !== inFront) {
      saved.set({ inFront });
      tellApp('foreground', inFront);
    }
  }

  function launch(launchUrl = null) {
    frame = null;
    saved.set({
      isRunning: true,
      inFront: true,
      launchUrl,
      launchCount: saved.get().launchCount + 1,
    });
  }

  const phone = {
    name,
    saved,
    antenna,
    storage: createDisk(`storage-${name}`),
    keychain: createDisk(`keychain-${name}`),

    get state() {
      return saved.get();
    },

    attach(element) {
      frame = element;
      if (element) {
        element.simulatedPhone = phone;
      }
    },

    /** Notes something that the app asked of the phone. */
    record(type, value = null) {
      const event = { type, value, at: new Date().toISOString() };
      saved.set({
        events: [...phone.state.events, event].slice(-EVENTS_KEPT),
      });
    },

    setNfc(nfc) {
      antenna.clear();
      saved.set({ nfc });
      tellApp('nfc');
    },

    setNetwork(network) {
      saved.set({ network });
      tellApp('network', network);
    },

    /** What the user does when asked to unlock: 'pass', 'cancel', or 'none' for no lock. */
    setUnlock: unlock => saved.set({ unlock }),

    setPermission(permission, answer) {
      saved.set({
        permissions: { ...phone.state.permissions, [permission]: answer },
      });
      // On a phone this takes a trip to the system settings and back.
      if (phone.state.inFront) {
        setInFront(false);
        setInFront(true);
      }
    },

    /** Language and text size, which the app reads when it starts. */
    reconfigure(settings) {
      saved.set(settings);
      phone.restart();
    },

    foreground: () => (phone.state.isRunning ? setInFront(true) : launch()),
    background: () => setInFront(false),
    back: () => phone.state.inFront && tellApp('back'),

    close() {
      antenna.clear();
      saved.set(closed);
    },

    restart() {
      phone.close();
      launch();
    },

    reinstall() {
      phone.close();
      phone.storage.clear();
      phone.keychain.clear();
      saved.set({ permissionsAsked: false, events: [] });
      launch();
    },

    openLink(url) {
      if (phone.state.isRunning) {
        // An app that is still starting finds it there instead.
        saved.set({ launchUrl: url });
        setInFront(true);
        tellApp('url', url);
      } else {
        launch(url);
      }
    },

    /** A new tab stands for the phone's browser; coming back reopens the app. */
    openBrowser(url) {
      phone.record('openUrl', url);
      phone.background();
      window.open(url, '_blank', 'noopener');
      document.addEventListener('visibilitychange', function comeBack() {
        if (!document.hidden) {
          document.removeEventListener('visibilitychange', comeBack);
          phone.foreground();
        }
      });
    },

    openShortcut: () => phone.openLink('transitcard://wallet'),

    /** As on Android, a card opens the app if it is not already in front. */
    async holdCard(card, { pull, onCommand }) {
      if (phone.state.nfc !== 'on') {
        return [];
      }
      const stayMs = phone.state.isRunning
        ? CARD_STAY_MS
        : CARD_STAY_WHILE_STARTING_MS;
      phone.foreground();
      const commands = antenna.hold(card, { pull, stayMs, onCommand });
      tellApp('card');
      return commands;
    },
  };
  return phone;
}

import { AppState, Platform } from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import { logError } from './log';

const FULL = 1;
const FOLLOW_SYSTEM = -1;

// Android can light our window alone. iOS has only the whole screen's level.
const screen =
  Platform.OS === 'ios'
    ? {
        usualLevel: () => ScreenBrightness.getBrightness(),
        setLevel: level => ScreenBrightness.setBrightness(level),
      }
    : {
        usualLevel: () => FOLLOW_SYSTEM,
        setLevel: level => ScreenBrightness.setAppBrightness(level),
      };

let holders = 0;
let savedLevel = null;
let changes = Promise.resolve();

async function applyLevel() {
  // Not 'inactive' either: iOS ignores a change made once in the background.
  const wanted = holders > 0 && AppState.currentState === 'active';
  if (wanted && savedLevel === null) {
    savedLevel = await screen.usualLevel();
    await screen.setLevel(FULL);
  } else if (!wanted && savedLevel !== null) {
    await screen.setLevel(savedLevel);
    savedLevel = null;
  }
}

// One change at a time, or full brightness could be saved as the usual level.
function update() {
  changes = changes
    .then(applyLevel)
    .catch(error => logError(error, 'brightness'));
}

/** Full brightness while the app is in front, until the result is called. */
export function raiseBrightness() {
  let subscription = AppState.addEventListener('change', update);
  holders += 1;
  update();
  return function restore() {
    if (subscription) {
      subscription.remove();
      subscription = null;
      holders -= 1;
      update();
    }
  };
}

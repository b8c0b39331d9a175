import { AppState } from 'react-native';

// iOS is 'inactive' under its own NFC sheet, which is not leaving the app.
const isInFront = state => state !== 'background';

export function onForegroundChange(listener) {
  let inFront = isInFront(AppState.currentState);
  const subscription = AppState.addEventListener('change', state => {
    if (isInFront(state) !== inFront) {
      inFront = !inFront;
      listener(inFront);
    }
  });
  return () => subscription.remove();
}

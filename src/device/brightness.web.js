import { onForegroundChange } from './appState';
import { phone } from './previewPhone';

function setBright(isBright) {
  if (phone.state.isBright !== isBright) {
    phone.saved.set({ isBright });
    phone.record('brightness', isBright ? 'full' : 'normal');
  }
}

export function raiseBrightness() {
  setBright(true);
  const stopFollowing = onForegroundChange(setBright);
  return () => {
    stopFollowing();
    setBright(false);
  };
}

import { onForegroundChange } from './appState';

/**
 * The placeholder for an ad network's rewarded ad: a timer. Resolves to true
 * once it has run for `seconds`, or to false if `signal` aborts or the app
 * leaves the front first.
 */
export const showRewardedAd = ({ seconds, signal }) =>
  new Promise(resolve => {
    const leave = () => end(false);
    const timer = setTimeout(() => end(true), seconds * 1000);
    const stopWatching = onForegroundChange(inFront => inFront || leave());
    signal.addEventListener('abort', leave);

    function end(watched) {
      clearTimeout(timer);
      stopWatching();
      signal.removeEventListener('abort', leave);
      resolve(watched);
    }
  });

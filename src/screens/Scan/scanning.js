import { logError } from '../../device/log';
import i18n from '../../i18n';
import { scanAndFinish } from '../../store/server/scan';

// How long the first screen waits for a card that may already have been lifted.
const HEAD_START_MS = 400;

let launchScan = null;

/**
 * Begins a scan that needs no screen. `progress` is {state, startedAt, card,
 * errorCode} and scanAndFinish's outcome. Set `onProgress` to hear of each change.
 */
export function startScan(dispatch, { presented }) {
  const controller = new AbortController();
  const scan = {
    progress: { state: 'waiting', startedAt: Date.now() },
    onProgress: null,
    cancel: () => controller.abort(),
  };
  function update(changes) {
    if (!controller.signal.aborted) {
      scan.progress = { ...scan.progress, ...changes };
      scan.onProgress?.(scan.progress);
    }
  }
  dispatch(
    scanAndFinish({
      signal: controller.signal,
      prompt: i18n.t('common.hold.TOP.title'),
      presented,
      onBalance: card => update({ state: 'reading', card }),
      onWaiting: waiting => update({ waiting }),
    }),
  ).then(
    outcome => update({ state: 'done', ...outcome }),
    error => {
      if (!error.code) {
        logError(error, 'scan');
      }
      update({ state: 'failed', errorCode: error.code });
    },
  );
  return scan;
}

/**
 * Reads the card that opened the app before any screen is loaded, since loading
 * one holds up every command. Resolves once there is a balance to draw.
 */
export function startLaunchScan(dispatch) {
  launchScan = startScan(dispatch, { presented: true });
  return new Promise(resolve => {
    launchScan.onProgress = resolve;
    setTimeout(resolve, HEAD_START_MS);
  });
}

export const launchProgress = () => launchScan?.progress;

export function takeLaunchScan() {
  const scan = launchScan;
  launchScan = null;
  return scan;
}

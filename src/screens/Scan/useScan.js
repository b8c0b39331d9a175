import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectNfc } from '../../store/device';
import { launchProgress, startScan, takeLaunchScan } from './scanning';

const WAITING = { state: 'waiting' };

/**
 * Scans while `active` and NFC is on, and cancels when either ends. `card` is
 * set as soon as the balance is known. A new `presentedAt` starts afresh, on
 * the card that the phone already holds. `onRead` is called only when nothing was
 * `waiting` for the card; otherwise scanAndFinish's outcome is returned, to be shown.
 */
export default function useScan({ active, presentedAt, onRead }) {
  const dispatch = useDispatch();
  const nfc = useSelector(selectNfc);
  const [progress, setProgress] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const answeredAt = useRef();
  const canScan = active && nfc !== 'OFF' && nfc !== 'UNSUPPORTED';

  useEffect(() => {
    if (!canScan) {
      return;
    }
    const presented =
      Boolean(presentedAt) && answeredAt.current !== presentedAt;
    answeredAt.current = presentedAt;
    const scan = takeLaunchScan() ?? startScan(dispatch, { presented });
    scan.onProgress = setProgress;
    setProgress(scan.progress);
    return scan.cancel;
  }, [canScan, presentedAt, attempt, dispatch]);

  const finish = useEffectEvent(onRead);
  useEffect(() => {
    if (progress?.state === 'done' && !progress.waiting) {
      finish(progress);
    }
  }, [progress]);

  return {
    ...(progress ?? launchProgress() ?? WAITING),
    nfc,
    retry: () => setAttempt(attempt + 1),
  };
}

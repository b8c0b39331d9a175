import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { logError } from '../../device/log';
import { selectNfc } from '../../store/device';
import { scanAndFinish } from '../../store/server/scan';

const WAITING = { state: 'waiting' };

/**
 * Scans while `active` and NFC is on, and cancels when either ends. `card` is
 * set as soon as the balance is known. A new `presentedAt` starts afresh, on
 * the card that the phone already holds. `onRead` is called only when nothing was
 * `waiting` for the card; otherwise scanAndFinish's outcome is returned, to be shown.
 */
export default function useScan({ active, presentedAt, onRead }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const nfc = useSelector(selectNfc);
  const [progress, setProgress] = useState(WAITING);
  const [attempt, setAttempt] = useState(0);
  const answeredAt = useRef();
  const canScan = active && nfc !== 'OFF' && nfc !== 'UNSUPPORTED';
  const finish = useEffectEvent(onRead);

  const start = useEffectEvent(signal => {
    const update = changes =>
      !signal.aborted && setProgress(before => ({ ...before, ...changes }));
    const presented =
      Boolean(presentedAt) && answeredAt.current !== presentedAt;
    answeredAt.current = presentedAt;
    setProgress({ ...WAITING, startedAt: Date.now() });
    dispatch(
      scanAndFinish({
        signal,
        prompt: t('common.hold.TOP.title'),
        presented,
        onBalance: card => update({ state: 'reading', card }),
        onWaiting: waiting => update({ waiting }),
      }),
    ).then(
      outcome => {
        update({ state: 'done', ...outcome });
        return !signal.aborted && !outcome.waiting && finish(outcome);
      },
      error => {
        if (!error.code) {
          logError(error, 'scan');
        }
        update({ state: 'failed', errorCode: error.code });
      },
    );
  });

  useEffect(() => {
    const controller = new AbortController();
    if (canScan) {
      start(controller.signal);
    }
    return () => controller.abort();
  }, [canScan, presentedAt, attempt]);

  return { ...progress, nfc, retry: () => setAttempt(attempt + 1) };
}

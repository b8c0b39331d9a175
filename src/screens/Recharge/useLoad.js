import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { logError } from '../../device/log';
import { onCardPresented } from '../../device/nfc';
import { money } from '../../store/server/account';
import { rechargeReturned } from '../../store/server/recharges';

/**
 * Waits for the card and loads it, while `active`. `state` is 'waiting', 'reading',
 * 'done' (the card has answered) or 'failed'; `held` is whether the tap had begun.
 */
export default function useLoad({ recharge, aid, active }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [progress, setProgress] = useState({ state: 'waiting' });
  const [attempt, setAttempt] = useState({ presented: false });
  const { state } = progress;

  const start = useEffectEvent(signal => {
    const update = changes =>
      !signal.aborted && setProgress(before => ({ ...before, ...changes }));
    setProgress({ state: 'waiting', startedAt: Date.now() });
    const tap = {
      aid,
      signal,
      presented: attempt.presented,
      prompt: t('recharge.load.hold'),
      onHeld: () => update({ state: 'reading', held: true }),
    };
    dispatch(money('load', recharge, tap)).then(
      result => {
        dispatch(rechargeReturned(result));
        update({ state: result.status === 'PAID' ? 'failed' : 'done' });
      },
      error => {
        if (!error.code) {
          logError(error, 'load');
        }
        update({ state: 'failed', error });
      },
    );
  });

  // Once the card has arrived, losing the network or NFC is the tap's to report.
  const [wanted, setWanted] = useState(active);
  if (
    wanted !== active &&
    (state === 'waiting' || (state === 'failed' && active))
  ) {
    setWanted(active);
  }

  useEffect(() => {
    const controller = new AbortController();
    if (wanted) {
      start(controller.signal);
    }
    return () => controller.abort();
  }, [wanted, attempt]);

  // After a failure, holding the card again is enough.
  useEffect(
    () =>
      state === 'failed' && active
        ? onCardPresented(() => setAttempt({ presented: true }))
        : undefined,
    [state, active],
  );

  return { ...progress, retry: () => setAttempt({ presented: false }) };
}

import { useEffect, useEffectEvent, useState } from 'react';
import { logError } from '../device/log';
import { onCardHeld } from '../utils/heldCard';

/**
 * Waits for the card and writes to it, while `active`. `write(session)` is given
 * withCard's options, and resolves to whether the card took the write. `state` is
 * 'waiting', 'reading', 'done' (the card has answered) or 'failed'.
 */
export default function useCardWrite({ active, write }) {
  const [progress, setProgress] = useState({ state: 'waiting' });
  const [attempt, setAttempt] = useState({ presented: false });
  const { state } = progress;

  const start = useEffectEvent(signal => {
    const update = changes =>
      !signal.aborted && setProgress(before => ({ ...before, ...changes }));
    setProgress({ state: 'waiting', startedAt: Date.now() });
    write({
      signal,
      presented: attempt.presented,
      onHeld: () => update({ state: 'reading' }),
    }).then(
      written => update({ state: written ? 'done' : 'failed' }),
      error => {
        if (!error.code) {
          logError(error, 'card write');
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
        ? onCardHeld(() => setAttempt({ presented: true }))
        : undefined,
    [state, active],
  );

  return { ...progress, retry: () => setAttempt({ presented: false }) };
}

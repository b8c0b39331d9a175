import { useEffect, useEffectEvent } from 'react';

/** Runs `work` again `pauseMs` after each run has ended. A falsy pause stops it. */
export default function useEvery(pauseMs, work) {
  const run = useEffectEvent(work);
  useEffect(() => {
    let timer;
    let stopped = !pauseMs;
    function wait() {
      if (!stopped) {
        timer = setTimeout(() => Promise.resolve(run()).finally(wait), pauseMs);
      }
    }
    wait();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [pauseMs]);
}

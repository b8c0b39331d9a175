import { useEffect, useId, useSyncExternalStore } from 'react';

let questions = [];
let hosts = [];
let lastId = 0;
const listeners = new Set();

const changed = () => listeners.forEach(listener => listener());

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Asks {title, message, confirmLabel, cancelLabel, tone, icon} and resolves to
 * true or false. `cancelLabel: null` leaves one button. Questions queue.
 */
export function confirm(options) {
  return new Promise(resolve => {
    const question = {
      ...options,
      id: ++lastId,
      answer(confirmed) {
        questions = questions.filter(other => other !== question);
        changed();
        resolve(confirmed);
      },
    };
    questions = [...questions, question];
    changed();
  });
}

export const isAsking = () => questions.length > 0;

/** The open question, for the topmost host only: iOS cannot show sibling modals. */
export function useQuestion(isHost = true) {
  const host = useId();
  useEffect(() => {
    if (!isHost) {
      return;
    }
    hosts = [...hosts, host];
    changed();
    return () => {
      hosts = hosts.filter(other => other !== host);
      changed();
    };
  }, [host, isHost]);
  return useSyncExternalStore(subscribe, () =>
    hosts[hosts.length - 1] === host ? questions[0] : undefined,
  );
}

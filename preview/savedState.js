import { useSyncExternalStore } from 'react';

/**
 * State that the tray draws and that outlives a reload of the page.
 * `passing` holds the fields that start afresh instead.
 */
export function createSavedState(name, initial, passing = {}) {
  const key = `preview/v1/${name}`;
  const listeners = new Set();
  let state = {
    ...initial,
    ...JSON.parse(localStorage.getItem(key)),
    ...passing,
  };
  return {
    get: () => state,
    set(changes) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
      localStorage.setItem(key, JSON.stringify(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useSavedState = saved =>
  useSyncExternalStore(saved.subscribe, saved.get);

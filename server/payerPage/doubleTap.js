import { SECOND } from '../../core/rules/index.js';

const SAME_TAP_WITHIN = 5 * SECOND;

/**
 * Without scripts, a double tap posts a form twice and the browser drops the first
 * reply. Gives `share(key, work)`, by which both posts get the first one's outcome
 * if they reach the same process.
 */
export function shareDoubleTaps() {
  const outcomes = new Map();
  return function share(key, work) {
    if (!outcomes.has(key)) {
      outcomes.set(key, work());
      setTimeout(() => outcomes.delete(key), SAME_TAP_WITHIN).unref();
    }
    return outcomes.get(key);
  };
}

const listeners = new Set();

/** For a screen that `ownsCard`: a card was held to the phone with no scan open. */
export function onCardHeld(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const offerHeldCard = () => listeners.forEach(listener => listener());

import { forgetCard, selectCards } from './cards';

/** Erases every card, with its rides and any statement left from sharing. Rejects if one stays. */
export const eraseCards =
  () =>
  (dispatch, getState, { clearSharedFiles }) =>
    Promise.all([
      ...selectCards(getState()).map(card => dispatch(forgetCard(card.number))),
      clearSharedFiles(),
    ]);

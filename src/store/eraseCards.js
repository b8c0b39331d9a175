import { forgetAllCards } from './cards';

/** Erases every card, with its rides and any statement left from sharing. Rejects if one stays. */
export const eraseCards =
  () =>
  (dispatch, _getState, { clearSharedFiles }) =>
    Promise.all([dispatch(forgetAllCards()), clearSharedFiles()]);

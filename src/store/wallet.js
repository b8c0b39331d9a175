import {
  parseWalletItem,
  Refusal,
  WALLET_LIMITS,
} from '../../core/rules/index.js';
import { persisted } from './persistence';
import { selectProfile } from './server/session';
import reducer, { editWallet, selectCopy, selectItemsOf } from './walletCopies';

export default persisted(reducer, {
  version: 1,
  whitelist: ['copies'],
  isWhole: ({ copies }) =>
    Object.values(copies).every(
      ({ items, edits }) =>
        (items === null || Array.isArray(items)) && Array.isArray(edits),
    ),
});

const ownerOf = state => selectProfile(state)?.id;

export const selectWalletItems = state => selectItemsOf(state, ownerOf(state));
export const selectWalletItem = (state, id) =>
  selectWalletItems(state).find(item => item.id === id);
export const selectUnsentEdits = state =>
  selectCopy(state, ownerOf(state)).edits;
export const selectWalletFetched = state =>
  selectCopy(state, ownerOf(state)).items !== null;
export const selectSyncError = state => state.wallet.syncError;

/** The Refusal that adding an item would meet, or null. */
export const refusalToAdd = items =>
  items.length >= WALLET_LIMITS.items
    ? new Refusal('WALLET_FULL', { limit: WALLET_LIMITS.items })
    : null;

/** `seen` is the item as the form opened it; without one, this adds. */
export const saveWalletItem = (typed, seen) => (dispatch, getState) =>
  dispatch(editWallet(ownerOf(getState()), seen, parseWalletItem(typed)));

export const deleteWalletItem = seen => (dispatch, getState) =>
  dispatch(editWallet(ownerOf(getState()), seen, null));

import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'storageTrouble',
  initialState: { unreadable: {}, unsaved: [] },
  reducers: { troubleChanged: (_, { payload }) => payload },
});

export const { troubleChanged } = slice.actions;
export default slice.reducer;

/** The most pressing of 'NEWER', 'FAILED', 'CORRUPT' and 'UNSAVED', or null. */
export function selectStorageTrouble({ storageTrouble }) {
  const reasons = Object.values(storageTrouble.unreadable);
  return (
    ['NEWER', 'FAILED', 'CORRUPT'].find(reason => reasons.includes(reason)) ??
    (storageTrouble.unsaved.length > 0 ? 'UNSAVED' : null)
  );
}

export const saveAgain =
  () =>
  (_dispatch, _getState, { disk }) =>
    disk.saveAgain();

export const discardCorrupt =
  () =>
  (_dispatch, _getState, { disk }) =>
    disk.discardCorrupt();

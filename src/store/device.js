import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'device',
  // Null until the phone has answered; nothing waits for that.
  initialState: {
    nfc: null,
    permissions: null,
    language: null,
    frontSince: null,
    online: true,
  },
  reducers: {
    deviceChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

const { deviceChanged } = slice.actions;
export default slice.reducer;

export const connectionChanged = online => deviceChanged({ online });

export const selectNfc = state => state.device.nfc;
export const selectOnline = state => state.device.online;
export const selectPermissions = state => state.device.permissions;
export const selectRefused = (state, permission) =>
  (state.device.permissions?.[permission] ?? 'granted') !== 'granted';

const permissionsAnswered =
  permissions =>
  (dispatch, _getState, { setLogStorage }) => {
    setLogStorage(permissions.storage === 'granted');
    dispatch(deviceChanged({ permissions }));
  };

export const askPermissions =
  () =>
  async (dispatch, _getState, { requestPermissions }) =>
    dispatch(permissionsAnswered(await requestPermissions()));

/** Keeps the slice true to the phone. Returns the function that stops. */
export const watchDevice = () => (dispatch, _getState, dependencies) => {
  const nfcChanged = nfc => dispatch(deviceChanged({ nfc }));

  // Any of these may have been changed in the system's settings meanwhile.
  function look() {
    dispatch(
      deviceChanged({
        language: dependencies.phoneLanguage(),
        frontSince: dependencies.now().toISOString(),
      }),
    );
    Promise.all([
      dependencies.getNfcStatus().then(nfcChanged),
      dependencies
        .checkPermissions()
        .then(answers => dispatch(permissionsAnswered(answers))),
    ]).catch(error => dependencies.logError(error, 'device status'));
  }

  look();
  const watches = [
    dependencies.onNfcStatusChange(nfcChanged),
    dependencies.onForegroundChange(inFront => inFront && look()),
  ];
  return () => watches.forEach(stop => stop());
};

/** Apart from `watchDevice`, since it calls the server. Returns the function that stops. */
export const watchConnection = () => (dispatch, _getState, dependencies) =>
  dependencies.onConnectionChange(online =>
    dispatch(connectionChanged(online)),
  );

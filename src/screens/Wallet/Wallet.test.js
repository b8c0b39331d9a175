import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createSimulatedCard } from '../../../core/simulator/index.js';
import records from '../../api/memoryRecords';
import '../../i18n';
import Navigator from '../../navigation/Navigator';
import { watchDevice } from '../../store/device';
import { watchServer } from '../../store/server/account';
import { signedIn } from '../../store/server/session';
import { watchWallet } from '../../store/server/wallet';
import { onboardingFinished } from '../../store/settings';
import { startApp } from '../../store/testing/phone';
import { saveWalletItem } from '../../store/wallet';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../device/links', () => ({
  getLaunchUrl: async () => 'transitcard://wallet',
  onUrl: () => () => {},
}));
jest.mock('../../device/nfc', () => ({
  onCardPresented: () => () => {},
  wasLaunchedByCard: () => new Promise(() => {}),
}));
jest.mock('../../device/brightness', () => ({ raiseBrightness: () => {} }));
jest.mock('../../device/log', () => ({}));
jest.mock('../../device/permissions', () => ({}));
jest.mock('../../navigation/routes', () => [
  { name: 'Home', getComponent: () => () => null },
  ...jest.requireActual('./routes').default,
]);

const never = () => new Promise(() => {});
const unheard = () => () => {};

test('the shortcut shows a barcode though the keychain, permissions and server never answer', async () => {
  const earlier = await startApp();
  await earlier.run(onboardingFinished());
  await earlier.run(signedIn(records.updateProfile));
  await earlier.tap(createSimulatedCard());
  const item = { kind: 'COUPON', format: 'EAN13', barcode: '4006381333931' };
  await earlier.run(saveWalletItem({ ...item, name: 'Latte' }));
  earlier.storage.reads = [];

  const { store, storage } = await startApp(earlier.storage, {
    createClient: () => new Proxy({}, { get: () => never }),
    readToken: never,
    checkPermissions: never,
    getNfcStatus: never,
    phoneLanguage: () => 'en',
    onNfcStatusChange: unheard,
    onConnectionChange: unheard,
    onForegroundChange: unheard,
  });
  store.dispatch(watchDevice());
  store.dispatch(watchServer(store.subscribe));
  store.dispatch(watchWallet(store.subscribe));
  render(
    <Provider store={store}>
      <Navigator />
    </Provider>,
  );
  fireEvent.press(await screen.findByText('Latte'));

  expect(screen.UNSAFE_getByType('BarcodeCreatorView').props).toMatchObject({
    format: 'EAN_13',
    value: item.barcode,
    background: '#FFFFFF',
    foregroundColor: '#000000',
  });
  expect(storage.reads.filter(key => key.startsWith('history'))).toEqual([]);
});

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { DialogHost, ToastHost } from './src/components';
import { installWalletShortcut } from './src/device/links';
import { describeFailuresWith } from './src/device/nfc';
import i18n, { keepTextsCurrent } from './src/i18n';
import { navigationRef } from './src/navigation/navigationRef';
import Navigator from './src/navigation/Navigator';
import { createStore } from './src/store';
import { watchConnection, watchDevice } from './src/store/device';
import { watchServer } from './src/store/server/account';
import { watchWallet } from './src/store/server/wallet';
import { dependencies } from './src/store/dependencies';
import { watchStops } from './src/store/stops';

const { store, persistor } = createStore(dependencies);
keepTextsCurrent(store);
describeFailuresWith(code =>
  i18n.t([`scan.errors.${code}.title`, 'scan.unfinished']),
);

function Upkeep() {
  const shortcutTitle = useTranslation().t('wallet.title');
  useEffect(() => store.dispatch(watchConnection()), []);
  useEffect(() => store.dispatch(watchServer(store.subscribe)), []);
  useEffect(() => store.dispatch(watchWallet(store.subscribe)), []);
  useEffect(() => store.dispatch(watchStops()), []);
  useEffect(() => {
    installWalletShortcut(shortcutTitle);
  }, [shortcutTitle]);
  return null;
}

// The keychain and the network are left alone until there is something to see.
function AfterFirstScreen({ children }) {
  const [isDrawn, setDrawn] = useState(navigationRef.isReady);
  useEffect(() => navigationRef.addListener('ready', () => setDrawn(true)), []);
  return isDrawn && children;
}

export default function App() {
  useEffect(() => store.dispatch(watchDevice()), []);
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PersistGate persistor={persistor}>
          <Navigator />
          <AfterFirstScreen>
            <Upkeep />
          </AfterFirstScreen>
        </PersistGate>
        <DialogHost />
        <ToastHost />
      </SafeAreaProvider>
    </Provider>
  );
}

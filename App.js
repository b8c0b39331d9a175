import { useEffect } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { DialogHost, ToastHost } from './src/components';
import { keepTextsCurrent } from './src/i18n';
import Navigator from './src/navigation/Navigator';
import { createStore } from './src/store';
import { watchDevice } from './src/store/device';
import { watchServer } from './src/store/server/account';
import { parts } from './src/store/parts';

const { store, persistor } = createStore(parts);
keepTextsCurrent(store);

// Only once the saved session is back, and after the first screen is drawn.
function ServerWatch() {
  useEffect(() => store.dispatch(watchServer(store.subscribe)), []);
  return null;
}

export default function App() {
  useEffect(() => store.dispatch(watchDevice()), []);
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PersistGate persistor={persistor}>
          <Navigator />
          <ServerWatch />
        </PersistGate>
        <DialogHost />
        <ToastHost />
      </SafeAreaProvider>
    </Provider>
  );
}

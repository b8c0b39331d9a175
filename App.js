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
import { parts } from './src/store/parts';

const { store, persistor } = createStore(parts);
keepTextsCurrent(store);

export default function App() {
  useEffect(() => store.dispatch(watchDevice()), []);
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PersistGate persistor={persistor}>
          <Navigator />
        </PersistGate>
        <DialogHost />
        <ToastHost />
      </SafeAreaProvider>
    </Provider>
  );
}

/* eslint-env jest */
import { EventEmitter } from 'node:events';

/**
 * Resets the modules and puts a small React Native in place, with the given
 * native libraries. Require the module under test afterwards.
 */
export function fakePhone({ os = 'android', version = 36, libraries = {} }) {
  const events = new EventEmitter();
  function subscribe(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  }
  const AppState = { currentState: 'active', addEventListener: subscribe };
  const Linking = {
    addEventListener: subscribe,
    getInitialURL: jest.fn(async () => null),
    openURL: jest.fn(),
  };
  const modules = {
    'react-native': {
      AppState,
      DeviceEventEmitter: { addListener: subscribe },
      Linking,
      Platform: { OS: os, Version: version },
    },
    ...libraries,
  };

  jest.resetModules();
  jest.useFakeTimers();
  jest.clearAllTimers();
  for (const [name, module] of Object.entries(modules)) {
    jest.doMock(name, () => module);
  }
  return {
    Linking,
    emit: (name, event) => events.emit(name, event),
    setAppState(state) {
      AppState.currentState = state;
      events.emit('change', state);
    },
  };
}

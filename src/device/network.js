import NetInfo from '@react-native-community/netinfo';
import { onForegroundChange } from './appState';
import { API_URL } from './settings';

// Online means that our server answers. The default probe calls a Google host.
// The last option works on Android only with our patch to the library.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async response => response.status < 500,
  useNativeReachability: false,
});

export function onConnectionChange(listener) {
  // Both facts are null until they are known, and that is not offline.
  const stopWatching = NetInfo.addEventListener(state =>
    listener(
      state.isConnected !== false && state.isInternetReachable !== false,
    ),
  );
  // A probe that failed in the background would otherwise stand after the return.
  const stopRefreshing = onForegroundChange(
    inFront => inFront && NetInfo.refresh(),
  );
  return () => {
    stopWatching();
    stopRefreshing();
  };
}

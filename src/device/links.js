import { DeviceEventEmitter, Linking } from 'react-native';
import QuickActions from 'react-native-quick-actions';

// Android's shortcut code crashes without `userInfo.url` or a real drawable.
const walletShortcut = {
  type: 'wallet',
  icon: 'shortcut_wallet',
  userInfo: { url: 'transitcard://wallet' },
};

export function installWalletShortcut(title) {
  QuickActions.setShortcutItems([{ ...walletShortcut, title }]);
}

export async function getLaunchUrl() {
  const shortcut = await QuickActions.popInitialAction();
  return shortcut?.userInfo.url ?? Linking.getInitialURL();
}

export function onUrl(listener) {
  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => listener(url)),
    DeviceEventEmitter.addListener('quickActionShortcut', shortcut =>
      listener(shortcut.userInfo.url),
    ),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export const openUrl = url => Linking.openURL(url);

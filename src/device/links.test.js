import { fakePhone } from './testing/fakePhone';

const REQUEST = 'https://api.example.com/r/abc';

let phone, links, shortcuts, launchedBy;

beforeEach(() => {
  launchedBy = null;
  const quickActions = {
    setShortcutItems: items => (shortcuts = items),
    popInitialAction: async () => launchedBy,
  };
  phone = fakePhone({
    libraries: { 'react-native-quick-actions': quickActions },
  });
  links = require('./links');
  links.installWalletShortcut('지갑');
});

test('a cold start gives the link, or the wallet when it came by the shortcut', async () => {
  phone.Linking.getInitialURL.mockResolvedValue(REQUEST);
  expect(await links.getLaunchUrl()).toBe(REQUEST);
  [launchedBy] = shortcuts;
  expect(await links.getLaunchUrl()).toBe('transitcard://wallet');
});

test('a running app hears links and the shortcut until it unsubscribes', () => {
  const heard = [];
  const unsubscribe = links.onUrl(url => heard.push(url));
  phone.emit('url', { url: REQUEST });
  phone.emit('quickActionShortcut', shortcuts[0]);
  unsubscribe();
  phone.emit('url', { url: REQUEST });
  expect(heard).toEqual([REQUEST, 'transitcard://wallet']);
});

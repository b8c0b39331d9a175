import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { Provider } from 'react-redux';
import { getLaunchUrl, onUrl } from '../device/links';
import { onCardPresented, wasLaunchedByCard } from '../device/nfc';
import '../i18n';
import { onboardingFinished } from '../store/settings';
import { startApp } from '../store/testing/phone';
import { navigationRef } from './navigationRef';
import Navigator from './Navigator';
import useMoneyAction from '../hooks/useMoneyAction';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../device/links', () => ({
  getLaunchUrl: jest.fn(),
  onUrl: jest.fn(() => () => {}),
}));
jest.mock('../device/nfc', () => ({
  onCardPresented: jest.fn(() => () => {}),
  wasLaunchedByCard: jest.fn(),
}));
jest.mock('../device/log', () => ({}));
jest.mock('../device/permissions', () => ({}));
jest.mock('../screens/Scan/scanning', () => ({ startLaunchScan: jest.fn() }));
jest.mock('./routes', () =>
  [
    { name: 'Onboarding' },
    { name: 'Home' },
    { name: 'Scan' },
    { name: 'SignIn' },
    { name: 'Request', link: 'r/:id', ownsCard: true },
  ].map(route => ({ ...route, getComponent: () => MockScreen })),
);

function MockScreen() {
  const open = useMoneyAction();
  return <Button title="Pay" onPress={() => open('Request', { id: '7' })} />;
}

const stack = () => navigationRef.getRootState().routes;
const tell = (subscribe, news) => act(() => subscribe.mock.lastCall[0](news));
const request = { name: 'Request', params: { id: '7' } };

async function launch({ url = null, onboarded = true, byCard = false } = {}) {
  const app = await startApp();
  if (onboarded) {
    await app.run(onboardingFinished());
  }
  getLaunchUrl.mockResolvedValue(url);
  wasLaunchedByCard.mockResolvedValue(byCard);
  render(
    <Provider store={app.store}>
      <Navigator />
    </Provider>,
  );
  // The first screen is drawn once the launch link and card have been asked for.
  await act(async () => {});
  return app;
}

test('a link that starts the app opens above Home', async () => {
  await launch({ url: 'transitcard://r/7' });

  expect(stack()).toMatchObject([{ name: 'Home' }, request]);
});

test('a link opens in the running app', async () => {
  await launch();

  tell(onUrl, 'https://cards.example/r/7');

  expect(stack()).toMatchObject([{ name: 'Home' }, request]);
});

test('a link waits through onboarding', async () => {
  const app = await launch({ url: 'transitcard://r/7', onboarded: false });
  expect(stack()).toMatchObject([{ name: 'Onboarding' }]);

  await act(() => app.run(onboardingFinished()));

  expect(stack()).toMatchObject([{ name: 'Home' }, request]);
});

test('a card that starts the app opens Scan above Home', async () => {
  await launch({ byCard: true });

  expect(stack()).toMatchObject([
    { name: 'Home' },
    { name: 'Scan', params: { presentedAt: expect.any(Number) } },
  ]);
});

test('a card that starts a new install is read at once, and not again after onboarding', async () => {
  const app = await launch({ byCard: true, onboarded: false });
  expect(stack()).toMatchObject([{ name: 'Onboarding' }, { name: 'Scan' }]);

  await act(() => app.run(onboardingFinished()));

  expect(stack()).toMatchObject([{ name: 'Home' }]);
});

test('a held card opens Scan, unless the screen on top owns the card', async () => {
  await launch({ url: 'transitcard://r/7' });
  tell(onCardPresented);
  expect(stack()).toMatchObject([{ name: 'Home' }, request]);

  act(() => navigationRef.goBack());
  tell(onCardPresented);

  expect(stack()).toMatchObject([{ name: 'Home' }, { name: 'Scan' }]);
});

test('a guest’s money action goes to sign-in, and says where to go next', async () => {
  await launch();

  fireEvent.press(screen.getByText('Pay'));

  expect(stack()[1]).toMatchObject({
    name: 'SignIn',
    params: { then: request },
  });
});

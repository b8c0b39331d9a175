import { fakePhone } from './testing/fakePhone';
import { pass } from './testing/time';

jest.mock('./log', () => ({}));

describe.each([
  ['ios', 'setBrightness', 0.4],
  ['android', 'setAppBrightness', -1],
])('brightness on %s', (os, setter, usual) => {
  let level, phone, raiseBrightness;

  beforeEach(() => {
    level = usual;
    const library = {
      getBrightness: async () => level,
      [setter]: async next => (level = next),
    };
    phone = fakePhone({
      os,
      libraries: { 'react-native-screen-brightness': library },
    });
    ({ raiseBrightness } = require('./brightness'));
  });

  const levelNow = () => pass(0).then(() => level);

  test('is full only while the app is in front and until restored', async () => {
    const restore = raiseBrightness();
    expect(await levelNow()).toBe(1);
    phone.setAppState('inactive');
    expect(await levelNow()).toBe(usual);
    phone.setAppState('active');
    expect(await levelNow()).toBe(1);

    restore();
    phone.setAppState('active');
    expect(await levelNow()).toBe(usual);
  });

  test('overlapping barcodes and a double restore keep the usual level', async () => {
    const restoreFirst = raiseBrightness();
    const restoreSecond = raiseBrightness();
    restoreFirst();
    restoreFirst();
    expect(await levelNow()).toBe(1);
    restoreSecond();
    expect(await levelNow()).toBe(usual);
  });
});

import { createSimulatedCard } from '../../core/simulator/index.js';
import { selectCards } from './cards';
import { loadHistory } from './histories';
import { upgrade } from './persistence';
import { onboardingFinished, selectOnboarded } from './settings';
import {
  discardCorrupt,
  saveAgain,
  selectStorageTrouble,
} from './storageTrouble';
import { createMemoryStorage, startApp } from './testing/phone';

let card;
let storage;

beforeEach(async () => {
  card = createSimulatedCard({ balance: 20000 });
  card.ride();
  storage = createMemoryStorage();
  await (await startApp(storage)).tap(card);
});

const keyLike = pattern =>
  [...storage.items.keys()].find(key => pattern.test(key));
const rewrite = change => key =>
  storage.items.set(key, change(storage.items.get(key)));

describe.each([
  ['the card list', /cards/],
  ['a history', /history/],
])('when %s cannot be opened', (_, pattern) => {
  test.each([
    ['the read fails', 'FAILED', () => (storage.failReads = pattern)],
    ['it is cut short', 'CORRUPT', rewrite(text => text.slice(0, -9))],
    ['it is empty', 'CORRUPT', rewrite(() => '')],
    ['it has no version', 'CORRUPT', rewrite(() => '{}')],
    [
      'a field is gone',
      'CORRUPT',
      rewrite(text => text.replace(/"(ids|reads)"/, '"x"')),
    ],
    [
      'it is newer',
      'NEWER',
      rewrite(text => text.replace(/(version\\?":)\d+/, '$199')),
    ],
  ])(
    'because %s, it is told and never overwritten',
    async (_why, trouble, spoil) => {
      const key = keyLike(pattern);
      spoil(key);
      const stored = storage.items.get(key);
      const app = await startApp(storage);
      card.ride();

      const result = await app.tap(card);
      await app.run(saveAgain());

      expect(result.balance).toBe(16900);
      expect(app.select(selectCards)[0].lastBalance).toBe(16900);
      expect(app.select(selectStorageTrouble)).toBe(trouble);
      expect(storage.items.get(key)).toBe(stored);
    },
  );
});

test('one unreadable slice does not stop the others from being saved', async () => {
  storage.failReads = /cards/;
  await (await startApp(storage)).run(onboardingFinished());
  storage.failReads = null;

  const app = await startApp(storage);

  expect(app.select(selectOnboarded)).toBe(true);
  expect(app.select(selectCards)).toHaveLength(1);
});

test('a history that can be read again is continued, not replaced', async () => {
  const app = await startApp(storage);
  for (let rides = 0; rides < 10; rides++) {
    card.ride({ fare: 100 });
  }
  storage.failReads = /history/;
  expect((await app.tap(card)).rides).toHaveLength(10);
  storage.failReads = null;

  expect((await app.tap(card)).rides).toHaveLength(11);
  expect(app.select(selectStorageTrouble)).toBeNull();
});

test('a failed write is told, and saved when asked again', async () => {
  const app = await startApp(storage);
  storage.failWrites = /./;
  card.ride();
  await app.tap(card);
  expect(app.select(selectStorageTrouble)).toBe('UNSAVED');
  storage.failWrites = null;

  await app.run(saveAgain());

  expect(app.select(selectStorageTrouble)).toBeNull();
  const restarted = await startApp(storage);
  expect(restarted.select(selectCards)[0].lastBalance).toBe(16900);
  expect((await restarted.run(loadHistory(card.number))).rides).toHaveLength(2);
});

test('starting afresh erases damaged data only, and saving resumes', async () => {
  storage.items.set('slice:cards', '{');
  storage.failReads = /history/;
  const history = storage.items.get(keyLike(/history/));
  const app = await startApp(storage);
  card.ride();
  await app.tap(card);

  await app.run(discardCorrupt());

  expect(storage.items.get(keyLike(/history/))).toBe(history);
  expect((await startApp(storage)).select(selectCards)).toHaveLength(1);
});

test('older data passes through each later migration in turn', () => {
  const migrations = Object.fromEntries(
    [2, 3, 4].map(version => [version, steps => [...steps, version]]),
  );

  expect(upgrade([], 2, { version: 4, migrations })).toEqual([3, 4]);
});

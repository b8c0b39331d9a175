import { fakePhone } from './testing/fakePhone';

jest.mock('./crashReports', () => ({ reportError() {} }));

let log, files, diskIsFull;

const fileSystem = {
  CachesDirectoryPath: '/cache',
  exists: async () => files.size > 0,
  mkdir: async () => {},
  readDir: async () =>
    [...files].map(([path, text]) => ({
      path,
      name: path.split('/').pop(),
      size: text.length,
    })),
  async appendFile(path, text) {
    if (diskIsFull) {
      throw new Error('ENOSPC');
    }
    files.set(path, (files.get(path) ?? '') + text);
  },
  unlink: async path =>
    [...files.keys()].forEach(key => key.startsWith(path) && files.delete(key)),
};

beforeEach(() => {
  files = new Map();
  diskIsFull = false;
  fakePhone({
    libraries: {
      '@dr.pogodin/react-native-fs': fileSystem,
      'react-native-device-info': require('react-native-device-info/jest/react-native-device-info-mock'),
    },
  });
  log = require('./log');
});

const written = () => log.logFiles().then(() => [...files.values()].join(''));

test('the last 200 lines wait in memory until storage is allowed', async () => {
  for (let count = 1; count <= 300; count++) {
    log.logEvent('scan', { count });
  }
  expect(await log.logFiles()).toEqual([]);

  log.setLogStorage(true);
  const lines = (await written()).match(/scan count=.*/g);
  expect(lines).toHaveLength(200);
  expect(lines[199]).toContain('300');
});

test('numbers, secrets and objects never reach a file', async () => {
  log.setLogStorage(true);
  log.logEvent('pay', {
    amount: 5000,
    note: 'for 010 1234 5678',
    pinPrefix: 'zz',
    details: { code: 'zz' },
  });
  log.logError(new Error('card 9999010000001234'), 'load');

  const text = await written();
  expect(text).toContain('amount="5000"');
  expect(text).toContain('error in load: card [removed]');
  expect(text).not.toMatch(/1234 5678|zz|99990100/);
});

test('files stay within about a megabyte, and the newest lines are kept', async () => {
  log.setLogStorage(true);
  for (let count = 1; count <= 1000; count++) {
    log.logEvent('scan', { count, padding: 'x'.repeat(3000) });
    await log.logFiles();
  }
  const sizes = (await log.logFiles()).map(file => file.sizeBytes);
  expect(sizes).toHaveLength(4);
  expect(Math.max(...sizes)).toBeLessThan(260 * 1024);
  expect(await written()).toContain('count="1000"');
});

test('a line that the disk refused is written later, once', async () => {
  log.setLogStorage(true);
  diskIsFull = true;
  log.logEvent('first');
  expect(await written()).toBe('');

  diskIsFull = false;
  log.logEvent('second');
  expect((await written()).match(/first|second/g)).toEqual(['first', 'second']);
});

test('clearing empties both the files and the memory', async () => {
  log.setLogStorage(true);
  log.logEvent('on disk');
  await written();
  log.setLogStorage(false);
  log.logEvent('in memory');

  await log.clearLogs();
  log.setLogStorage(true);
  expect(await log.logFiles()).toEqual([]);
});

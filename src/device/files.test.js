import { readFile } from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import { pickTextFile, saveFile, shareFile } from './files';

const mockDisk = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const pathOf = uri => uri.replace('file://', '');
  const under = folder =>
    [...mockDisk.keys()].filter(path => path.startsWith(pathOf(folder)));
  return {
    CachesDirectoryPath: '/cache',
    exists: async path => under(path).length > 0,
    mkdir: async () => {},
    writeFile: async (path, text) => mockDisk.set(path, text),
    readFile: jest.fn(async path => mockDisk.get(pathOf(path))),
    stat: async path => ({ size: mockDisk.get(pathOf(path)).length }),
    unlink: async path => under(path).forEach(each => mockDisk.delete(each)),
  };
});
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = { name: 'cards.json', type: 'application/json', text: '{}' };
const cancelled = { code: 'OPERATION_CANCELED' };

beforeEach(() => {
  mockDisk.clear();
  jest.clearAllMocks();
});

function offer(text, size) {
  pick.mockResolvedValue([{ uri: 'content://drive/7', size }]);
  keepLocalCopy.mockImplementation(async () => {
    mockDisk.set('/cache/a b/picked', text);
    return [{ status: 'success', localUri: 'file:///cache/a%20b/picked' }];
  });
}

test('only the last shared file stays in the cache', async () => {
  await shareFile({ name: 'may.csv', type: 'text/csv', text: 'a,b' });
  await shareFile(file);

  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///cache/outbox/cards.json',
  );
  expect([...mockDisk]).toEqual([['/cache/outbox/cards.json', '{}']]);
});

test('a save says whether it happened, and leaves no copy behind', async () => {
  saveDocuments.mockResolvedValueOnce([{ error: null }]);
  expect(await saveFile(file)).toBe(true);

  saveDocuments.mockRejectedValueOnce(cancelled);
  expect(await saveFile(file)).toBe(false);

  saveDocuments.mockResolvedValueOnce([{ error: 'No output stream' }]);
  await expect(saveFile(file)).rejects.toThrow('No output stream');
  expect(mockDisk.size).toBe(0);
});

test('a picked file is read and its copy erased, and a cancel gives null', async () => {
  offer('hello', 5);
  expect(await pickTextFile({ maxBytes: 5 })).toBe('hello');
  expect(mockDisk.size).toBe(0);

  pick.mockRejectedValue(cancelled);
  expect(await pickTextFile({ maxBytes: 5 })).toBeNull();
});

test.each([6, null])(
  'an oversized file whose stated size is %s is refused unread',
  async size => {
    offer('hello!', size);

    await expect(pickTextFile({ maxBytes: 5 })).rejects.toMatchObject({
      code: 'FILE_TOO_LARGE',
    });
    expect(readFile).not.toHaveBeenCalled();
    expect(mockDisk.size).toBe(0);
  },
);

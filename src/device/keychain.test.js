import { getGenericPassword } from 'react-native-keychain';
import { readToken } from './keychain';

jest.mock('./log', () => ({ logError() {} }));
jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }));

test('a token that is absent or cannot be decrypted is signed out', async () => {
  getGenericPassword
    .mockResolvedValueOnce({ password: 'token' })
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('Could not decrypt data'));

  expect(await readToken()).toBe('token');
  expect(await readToken()).toBeNull();
  expect(await readToken()).toBeNull();
});

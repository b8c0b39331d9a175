import * as keychain from 'react-native-keychain';
import { unlock } from './unlock';

jest.mock('./log', () => ({ logError() {} }));
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { USER_PRESENCE: 'UserPresence' },
  ACCESSIBLE: {},
  ERROR_CODE: { AUTH_CANCELED: 'E_AUTH_CANCELED' },
  STORAGE_TYPE: { AES_GCM: 'KeystoreAESGCM' },
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const prompt = { title: 'Pay ₩10,000' };

beforeEach(() => {
  jest.resetAllMocks();
  keychain.isPasscodeAuthAvailable.mockResolvedValue(true);
  keychain.getGenericPassword.mockResolvedValue({ password: 'unlock' });
});

test('it passes once a guarded item has been read back', async () => {
  expect(await unlock(prompt)).toBe('UNLOCKED');
  expect(keychain.setGenericPassword.mock.calls[0][2]).toMatchObject({
    accessControl: 'UserPresence',
    storage: 'KeystoreAESGCM',
    authenticationPrompt: prompt,
  });

  keychain.getGenericPassword.mockResolvedValue(false);
  expect(await unlock(prompt)).toBe('FAILED');
});

test.each([
  ['setGenericPassword', 'E_AUTH_CANCELED', 'CANCELLED'],
  ['getGenericPassword', 'E_AUTH_CANCELED', 'CANCELLED'],
  ['setGenericPassword', 'E_BIOMETRIC_LOCKOUT', 'FAILED'],
])('%s rejecting with %s is %s', async (call, code, answer) => {
  ({ ...keychain })[call].mockRejectedValue({ code });

  expect(await unlock(prompt)).toBe(answer);
});

test('a phone with no lock never passes, and a fingerprint alone is a lock', async () => {
  keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
  expect(await unlock(prompt)).toBe('NO_LOCK');

  keychain.getSupportedBiometryType.mockResolvedValue('Fingerprint');
  expect(await unlock(prompt)).toBe('UNLOCKED');
});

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
  ['E_AUTH_CANCELED', 'Android', 'CANCELLED', keychain.setGenericPassword],
  ['E_AUTH_CANCELED', 'iOS', 'CANCELLED', keychain.getGenericPassword],
  ['E_BIOMETRIC_LOCKOUT', 'Android', 'FAILED', keychain.setGenericPassword],
])('%s at the prompt on %s is %s', async (code, _system, answer, prompting) => {
  prompting.mockRejectedValue({ code });

  expect(await unlock(prompt)).toBe(answer);
});

test('a phone with no lock never passes, and a fingerprint alone is a lock', async () => {
  keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
  expect(await unlock(prompt)).toBe('NO_LOCK');

  keychain.getSupportedBiometryType.mockResolvedValue('Fingerprint');
  expect(await unlock(prompt)).toBe('UNLOCKED');
});

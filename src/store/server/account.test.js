import { createSimulatedCard } from '../../../core/simulator/index.js';
import { createMemoryClient } from '../../api/memoryClient';
import { selectCards } from '../cards';
import { fetchAccount, selectNotices } from '../money/index.js';
import { startApp } from '../testing/phone';
import { selectProfile, selectSessionExpired } from './session';
import { signIn } from './signIn';

async function signedInApp(script) {
  const keychain = {};
  let hooks;
  const app = await startApp(undefined, {
    createClient: given => (hooks = given) && createMemoryClient(script),
    readToken: async () => keychain.token,
    saveToken: async token => (keychain.token = token),
    clearToken: async () => delete keychain.token,
  });
  await app.run(signIn('+821020001000', '123456'));
  await app.run(fetchAccount());
  return { ...app, keychain, hooks };
}

test('the token goes to the keychain and nowhere else', async () => {
  const { keychain, storage } = await signedInApp();
  expect(keychain.token).toBe('in-memory-token');
  expect(JSON.stringify([...storage.items])).not.toContain(keychain.token);
});

test('what is waiting is known after a restart, before any call', async () => {
  const app = await startApp((await signedInApp()).storage);
  expect(app.select(selectNotices)).toMatchObject([{ stage: 'READY' }]);
});

test('a 401 signs the user out and keeps their cards', async () => {
  const app = await signedInApp();
  await app.tap(createSimulatedCard());

  await app.hooks.onSignedOut('an-earlier-token');
  expect(app.select(selectProfile)).not.toBeNull();

  await app.hooks.onSignedOut(app.keychain.token);
  expect(app.select(selectProfile)).toBeNull();
  expect(app.select(selectSessionExpired)).toBe(true);
  expect(app.select(selectCards)).toHaveLength(1);
});

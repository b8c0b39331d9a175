import assert from 'node:assert/strict';
import { it } from 'node:test';
import { buildApp } from '../app.js';
import { readSettings } from '../settings.js';
import { serverForThisFile } from '../testing/testServer.js';

const ANDROID = '/.well-known/assetlinks.json';
const APPLE = '/.well-known/apple-app-site-association';

const server = serverForThisFile({
  ANDROID_PACKAGE: 'kr.example.cards',
  ANDROID_CERT_SHA256: 'AA:BB, cc:dd',
  IOS_APP_ID: 'TEAM123456.kr.example.cards',
});

it('vouches for the Android app with every certificate', async () => {
  assert.deepEqual((await server.call('GET', ANDROID)).body, [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'kr.example.cards',
        sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
      },
    },
  ]);
});

it('vouches for the iOS app, for request links only', async () => {
  const response = await server.app.inject(APPLE);
  assert.match(response.headers['content-type'], /^application\/json/);
  assert.deepEqual(response.json().applinks.details, [
    { appIDs: ['TEAM123456.kr.example.cards'], components: [{ '/': '/r/*' }] },
  ]);
});

it('vouches for no app until it is set up', async () => {
  const settings = readSettings({}, { sandbox: true });
  const app = await buildApp({ ...server.ctx, settings });
  assert.equal((await app.inject(ANDROID)).statusCode, 404);
  assert.equal((await app.inject(APPLE)).statusCode, 404);
});

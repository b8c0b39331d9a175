import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, it } from 'node:test';
import { serverForThisFile } from '../../server/testing/testServer.js';
import { CALLS } from './client.js';
import { createHttpClient } from './httpClient.js';
import { createMemoryClient } from './memoryClient.js';

const server = serverForThisFile();

function clientFor(baseURL, token) {
  const heard = [];
  const client = createHttpClient({
    baseURL,
    allowPlainHttp: true,
    getToken: () => token,
    getLanguage: () => 'ko',
    onReachable: reachable => heard.push(reachable),
    onSignedOut: refused => heard.push(`signed out ${refused}`),
  });
  return { ...client, heard };
}

describe('the axios client', () => {
  it('names only routes that the server has', () => {
    const missing = Object.values(CALLS).filter(route => {
      const [method, url] = route.split(' ');
      return !server.app.findRoute({ method, url: url.replace(':id', 'x') });
    });
    assert.deepEqual(missing, []);
  });

  it('sends its token and language, and reports a 401 once', async () => {
    const address = await server.app.listen({ host: '127.0.0.1', port: 0 });
    const user = await server.signIn();
    assert.equal(
      (await clientFor(address, user.token).getAccount()).profile.id,
      user.id,
    );

    const stale = clientFor(address, 'stale');
    await assert.rejects(stale.getAccount(), {
      code: 'SIGNED_OUT',
      message: '다시 로그인해 주세요.',
    });
    assert.deepEqual(stale.heard, [true, 'signed out stale']);
  });

  for (const status of [200, 401, 502]) {
    it(`takes someone else's ${status} page for no reply`, async t => {
      const portal = createServer((request, response) =>
        response.writeHead(status, { connection: 'close' }).end('<p>Wi-Fi</p>'),
      );
      await once(portal.listen(0, '127.0.0.1'), 'listening');
      t.after(() => portal.close());

      const client = clientFor(`http://127.0.0.1:${portal.address().port}`);
      await assert.rejects(client.getAccount(), { unanswered: true });
      assert.deepEqual(client.heard, [false]);
    });
  }

  it('refuses plain HTTP unless it is allowed', () => {
    assert.throws(
      () => createHttpClient({ baseURL: 'http://localhost' }),
      /https/,
    );
  });
});

describe('the in-memory client', () => {
  it('has a record for every call', async () => {
    const client = createMemoryClient();
    for (const name of Object.keys(CALLS)) {
      assert.ok(await client[name](), name);
    }
  });

  it('can delay, fail or refuse', async () => {
    const refuse = { code: 'SOLD_OUT', message: 'Sold out' };
    const client = createMemoryClient({
      getRewards: { delayMs: 20, reply: 'slow' },
      health: { reply: 'quick' },
      payRecharge: { fail: true },
      buyVoucher: { refuse },
    });
    assert.equal(
      await Promise.race([client.getRewards(), client.health()]),
      'quick',
    );
    await assert.rejects(client.payRecharge(), { unanswered: true });
    await assert.rejects(client.buyVoucher(), refuse);
  });
});

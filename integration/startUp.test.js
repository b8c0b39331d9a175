import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { describe, it } from 'node:test';
import { overHttp } from '../server/testing/callers.js';
import { runCommand } from '../server/testing/serverProcess.js';
import { beginLoad, recharge, times } from '../server/testing/steps.js';
import { eventually, serviceForThisFile } from './testing/service.js';

const service = serviceForThisFile();

async function refusalOf(changes, args = ['serve']) {
  const env = { ...service.settings, HOST: '127.0.0.1', PORT: 0, ...changes };
  const { code, stderr } = await runCommand(env, args);
  assert.equal(code, 1);
  return stderr;
}

describe('the server refuses to start, naming the cause,', () => {
  for (const [name, value] of [
    ['TRUST_PROXY', ''],
    ['TRUST_PROXY', '1'],
    ['GATEWAY_WAIT_MS', '0'],
    ['SECRET', 'a'.repeat(40)],
  ]) {
    it(`with ${name}="${value}"`, async () => {
      assert.match(await refusalOf({ [name]: value }), new RegExp(name));
    });
  }

  it('with an adapter that lacks a function', async t => {
    const { gateway } = service.providers;
    const { charge } = gateway;
    t.after(() => Object.assign(gateway, { charge }));
    delete gateway.charge;
    assert.match(await refusalOf(), /GATEWAY_ADAPTER.* has no charge\./);
  });

  it('with a changed SECRET, and the torn load is settled under the old one', async () => {
    const [user, card] = [await service.signIn(), service.newCard()];
    const paid = await recharge(user, card);
    const proof = await (await beginLoad(user, card, paid)).write();
    const SECRET = randomBytes(32).toString('hex');
    assert.match(await refusalOf({ SECRET }), /SECRET is not the one/);

    // As in a database from before the secret was recorded.
    await service.db.deleteFrom('installation').execute();
    assert.match(await refusalOf({ SECRET }), /SECRET is not the one/);

    await service.restart();
    const loaded = await user.post(`/recharges/${paid.id}/loaded`, { proof });
    assert.equal(loaded.status, 'LOADED');
  });

  it('as a sandbox on a database of real money', async () => {
    assert.match(await refusalOf({}, ['serve', '--sandbox']), /real money/);
  });
});

it('has no sandbox routes', async () => {
  const asking = overHttp(service.url)({
    method: 'GET',
    url: '/sandbox/messages',
  });
  assert.equal((await asking).statusCode, 404);
  assert.equal((await service.call('GET', '/service')).body.sandbox, false);
});

it('counts callers behind the proxy apart, and turns off each listed method', async () => {
  await service.restart({
    CODES_PER_ADDRESS: 3,
    DISABLED_METHODS: 'OK_CASHBAG, MOBILE_PAY',
  });
  const askFrom = async address => {
    const { statusCode } = await overHttp(service.url)({
      method: 'POST',
      url: '/auth/otp',
      body: { phone: service.newPhone() },
      headers: { 'x-forwarded-for': address },
    });
    return statusCode;
  };
  await times(3, () => askFrom('192.0.2.1'));
  assert.equal(await askFrom('192.0.2.9, 192.0.2.1'), 429);
  assert.equal(await askFrom('192.0.2.2'), 200);

  const user = await service.signIn();
  for (const method of ['OK_CASHBAG', 'MOBILE_PAY']) {
    const { code } = await recharge(user, service.newCard(), { method });
    assert.equal(code, 'METHOD_DISABLED');
  }
});

it('warns when the proxy is not the one that TRUST_PROXY names', async () => {
  assert.doesNotMatch(service.log(), /TRUST_PROXY/);
  await service.restart({ TRUST_PROXY: '192.0.2.1' });
  const headers = { 'x-forwarded-for': '192.0.2.2' };
  await overHttp(service.url)({ method: 'GET', url: '/health', headers });
  await eventually(() => assert.match(service.log(), /TRUST_PROXY/));
});

/** A relay to the database. `silence` makes its open connections drop everything, as a failover can. */
async function relayTo(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const { port, hostname } = url;
  const sockets = [];
  const relay = createServer(near => {
    const far = connect(port, hostname);
    near.pipe(far).pipe(near);
    sockets.push(...[near, far].map(socket => socket.on('error', () => {})));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    relay.close();
    sockets.forEach(socket => socket.destroy());
  });
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    silence: () => sockets.forEach(socket => socket.unpipe().pause()),
  };
}

it('is healthy again within 30 s of its connections going silent', async t => {
  const relay = await relayTo(t, service.settings.DATABASE_URL);
  await service.restart({ DATABASE_URL: relay.url });
  const health = async () => (await service.call('GET', '/health')).statusCode;
  await times(40, health);

  relay.silence();
  const silentAt = Date.now();
  assert.ok((await times(20, health)).includes(500));
  await eventually(async () =>
    assert.deepEqual(await times(20, health), Array(20).fill(200)),
  );
  t.diagnostic(`Healthy after ${Date.now() - silentAt} ms`);
  assert.ok(Date.now() - silentAt < 30000);
});

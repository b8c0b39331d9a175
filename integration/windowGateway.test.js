import assert from 'node:assert/strict';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { it } from 'node:test';
import { merchantKeysOf } from '../server/providers/gateway/window/server.js';
import { byCard, recharge } from '../server/testing/steps.js';
import { openWindowGateway } from '../server/testing/windowGateway.js';
import { eventually, serviceForThisFile } from './testing/service.js';

const ADAPTER = new URL(
  '../server/providers/gateway/window/adapter.js',
  import.meta.url,
);

const service = serviceForThisFile();

// PUBLIC_URL is the proxy's address, and there is no proxy here.
async function visit(publicUrl) {
  const { pathname, search } = new URL(publicUrl);
  return (await fetch(service.url + pathname + search)).text();
}

async function useCopiedAdapter(t) {
  const { ctx } = service.outside;
  const gateway = await openWindowGateway(ctx);
  const dir = await mkdtemp(path.join(tmpdir(), 'transit-gateway-'));
  t.after(() =>
    Promise.all([gateway.app.close(), rm(dir, { recursive: true })]),
  );
  const copy = path.join(dir, 'gateway.mjs');
  await copyFile(ADAPTER, copy);
  const { clientKey, secretKey, webhookSecret } = merchantKeysOf(ctx);
  const env = {
    GATEWAY_ADAPTER: copy,
    GATEWAY_URL: await gateway.app.listen({ port: 0, host: '127.0.0.1' }),
    GATEWAY_CLIENT_KEY: clientKey,
    GATEWAY_SECRET_KEY: secretKey,
    GATEWAY_WEBHOOK_SECRET: webhookSecret,
  };
  await service.restart(env);
  return { ...gateway, restart: () => service.restart(env) };
}

it('pays, saves, refunds and ends a key through a copy of the window adapter, across a crash', async t => {
  const { finishWindow, restart } = await useCopiedAdapter(t);
  const user = await service.signIn();
  const card = service.newCard();
  const { payment } = await recharge(user, card, { save: true });
  const back = await finishWindow(await visit(payment.approvalUrl), byCard);
  await restart();
  await visit(back);
  assert.equal(await service.booked(payment.id), 'PAID 10000');

  const [{ id: savedMethodId }] = (await user.get('/saved-methods')).items;
  const again = await recharge(user, card, { savedMethodId });
  await user.post(`/recharges/${again.id}/cancel`);
  await user.post('/auth/sign-out');
  await eventually(async () => {
    assert.equal(await service.booked(again.payment.id), 'REFUNDED 10000');
    assert.deepEqual(await service.outside.ctx.sandbox.gateway.billingKeys(), [
      { orderId: payment.id, status: 'ENDED' },
    ]);
  });
  assert.doesNotMatch(service.log(), /bk_|ak_|test_sk_/);
});

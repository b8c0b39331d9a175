import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { SECOND } from '../../../../core/rules/index.js';
import { createBooks } from '../books.js';
import { createVault } from '../vault.js';
import { signatureOf } from './adapter.js';
import api from './api.js';
import pages from './pages.js';

/** The merchant's keys, as a gateway's console would give them. */
export const merchantKeysOf = ctx => ({
  clientKey: 'test_ck_sandbox',
  secretKey: `test_sk_${ctx.keyedHash('gateway secret key')}`,
  webhookSecret: `whsec_${ctx.keyedHash('gateway webhook secret')}`,
});

/**
 * A gateway that takes payments in its own window, as an HTTP server that is not yet
 * listening. Its clock, randomness and database are those of `ctx`. It hands each
 * webhook to `sendWebhook({ headers, body })`, and neither waits nor tries again.
 */
export function buildWindowGateway(ctx, { sendWebhook }) {
  const keys = merchantKeysOf(ctx);
  const books = createBooks(ctx);
  const gateway = {
    keys,
    books,
    vault: createVault(ctx, books),
    paymentKeyOf: id => `pk_${id}_${ctx.keyedHash('payment key', id)}`,
    authKeyOf: id => `ak_${ctx.keyedHash('auth key', id)}`,

    notify(type, orderId) {
      const timestamp = ctx.now();
      const body = JSON.stringify({ type, timestamp, data: { orderId } });
      const headers = {
        'content-type': 'application/json',
        'webhook-id': ctx.random.uuid(),
        'webhook-timestamp': String(Math.floor(timestamp / SECOND)),
      };
      const signature = signatureOf(keys.webhookSecret, headers, body);
      sendWebhook({
        headers: { ...headers, 'webhook-signature': signature },
        body,
      });
    },
  };
  return Fastify({
    forceCloseConnections: true,
    routerOptions: { maxParamLength: 200 },
  })
    .register(formbody)
    .register(pages, { ctx, gateway })
    .register(api, { prefix: '/v1', gateway });
}

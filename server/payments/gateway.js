import { askProvider } from '../providers/ask.js';

/** Calls the gateway about a payment. An error or silence is UNKNOWN, never a failure. */
export async function askGateway(ctx, operation, payment, extra) {
  const order = { orderId: payment.id, amount: payment.charged, ...extra };
  try {
    return await askProvider(ctx, 'gateway', operation, order);
  } catch (err) {
    ctx.log.warn({ err, operation }, 'no answer from the gateway');
    return { outcome: 'UNKNOWN' };
  }
}

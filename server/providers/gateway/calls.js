import * as v from 'valibot';
import { providerCall } from '../ask.js';

// A faulty extra is dropped: it casts no doubt on the outcome beside it.
const extra = (...checks) => v.fallback(v.pipe(...checks), null);
const reason = extra(v.string(), v.regex(/^[A-Z][A-Z_]{0,63}$/));
const action = (name, fields) =>
  v.object({
    outcome: v.literal('ACTION'),
    action: v.literal(name),
    reason,
    ...fields,
  });
const hasFewDigits = label => label.replace(/\D/g, '').length <= 8;

const parseOrder = v.parser(
  v.union([
    v.object({
      outcome: v.literal('PAID'),
      reference: extra(v.union([v.string(), v.number()]), v.transform(String)),
      remainder: extra(
        v.union([v.pipe(v.string(), v.digits()), v.number()]),
        v.transform(Number),
        v.integer(),
        v.minValue(0),
        v.maxValue(2 ** 31 - 1),
      ),
      label: extra(v.string(), v.maxLength(60), v.check(hasFewDigits)),
      billingKey: extra(v.string(), v.nonEmpty()),
      expiry: extra(v.string(), v.regex(/^\d\d\/\d\d$/)),
    }),
    v.object({ outcome: v.literal('DECLINED'), reason }),
    action('CODE'),
    action('APPROVAL', { url: v.pipe(v.string(), v.url()) }),
    action('WINDOW'),
    v.object({ outcome: v.picklist(['REFUNDED', 'UNKNOWN']) }),
  ]),
  { message: 'The answer is outside the gateway contract' },
);

const parseRefund = v.parser(
  v.object({ outcome: v.picklist(['REFUNDED', 'REFUSED', 'UNKNOWN']) }),
);
const parseLaunch = v.parser(
  v.union([
    v.object({ url: v.pipe(v.string(), v.url()) }),
    v.object({ html: v.string() }),
  ]),
);
const parseWebhook = v.parser(
  v.nullable(v.object({ orderId: extra(v.string(), v.uuid()) })),
);

const call = (operation, parse) =>
  providerCall('gateway', operation, { parse });

export const gatewayCharge = call('charge', parseOrder);
export const gatewayConfirm = call('confirm', parseOrder);
export const gatewayLookup = call('lookup', parseOrder);
export const gatewayRefund = call('refund', parseRefund);
export const gatewayLaunch = call('launch', parseLaunch);
export const gatewayReadWebhook = call('readWebhook', parseWebhook);
export const gatewayEndBillingKey = call('endBillingKey');

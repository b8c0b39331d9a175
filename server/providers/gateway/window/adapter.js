// The adapter for the sandbox's window gateway. It imports nothing of this
// project, so that it can be copied as the start of a real one: see docs/gateway.md.
import { createHmac, timingSafeEqual } from 'node:crypto';

const TIMEOUT_MS = 60000;
// A call sent longer ago than this can no longer take effect.
const CALL_LIFETIME_MS = 2 * TIMEOUT_MS;

const ORDER_NAMES = { ko: '교통카드 충전', en: 'Transit card recharge' };
const NEEDS_SCRIPTS = {
  ko: '결제창을 열려면 브라우저에서 자바스크립트를 켜 주세요.',
  en: 'Turn on JavaScript in your browser to open the payment window.',
};

const inWindow = { entry: 'WINDOW' };
const METHODS = {
  CREDIT_CARD: { ...inWindow, canSave: true },
  ACCOUNT_TRANSFER: { ...inWindow, canSave: true },
  PHONE_BILLING: inWindow,
  OK_CASHBAG: inWindow,
  CULTURELAND: inWindow,
  BOOKNLIFE: inWindow,
  SMART_MUNSANG: inWindow,
  MOBILE_PAY: inWindow,
};

/** The gateway's failure codes as ours. One that is not here is a plain decline. */
export const REASONS = {
  PAY_PROCESS_CANCELED: 'PAYMENT_CANCELLED',
  EXPIRED_PAYMENT: 'PAYMENT_TIMED_OUT',
  NOT_FOUND_BILLING_KEY: 'SAVED_METHOD_GONE',
  INVALID_CARD_NUMBER: 'NOT_TEST_DETAILS',
  BELOW_MINIMUM_AMOUNT: 'CREDIT_MINIMUM',
  REJECT_CARD_PAYMENT: 'CREDIT_LIMIT',
  INVALID_CARD_EXPIRATION: 'CREDIT_EXPIRED',
  INVALID_CARD_LOST_OR_STOLEN: 'CREDIT_LOST',
  INVALID_CARD_PASSWORD: 'CREDIT_WRONG_PIN',
  NOT_SUPPORTED_CARD: 'CREDIT_FOREIGN',
  REJECT_MINOR: 'BILLING_MINOR',
  REJECT_PHONE_LINE: 'BILLING_BLOCKED',
  EXCEED_MAX_MONTHLY_AMOUNT: 'BILLING_LIMIT',
  NOT_ENOUGH_POINTS: 'POINTS_TOO_FEW',
  NOT_REGISTERED_CARD: 'POINTS_UNREGISTERED',
  INVALID_PASSWORD: 'PASSWORD_WRONG',
  EXCEED_MAX_AUTH_COUNT: 'PASSWORD_LOCKED',
  REJECT_ACCOUNT_PAYMENT: 'ACCOUNT_FUNDS',
  EXCEED_MAX_ONE_DAY_AMOUNT: 'ACCOUNT_LIMIT',
  INVALID_CERTIFICATE: 'CERTIFICATE_INVALID',
  USED_CERTIFICATE: 'CERTIFICATE_USED',
  NOT_ENOUGH_CERTIFICATE: 'CERTIFICATE_TOO_LOW',
  EXCEED_MAX_CERTIFICATE_AMOUNT: 'CERTIFICATE_DAILY_CAP',
};

/** The Standard Webhooks signature of a message. */
export const signatureOf = (secret, headers, body) =>
  'v1,' +
  createHmac('sha256', Buffer.from(secret.replace(/^whsec_/, ''), 'base64'))
    .update(`${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`)
    .digest('base64');

const inScript = value => JSON.stringify(value).replaceAll('<', '\\u003c');
const declined = reason => ({ outcome: 'DECLINED', reason });

/**
 * This gateway moves money only when we call it, and cannot close an unpaid order.
 * So an order's `state` holds `closed`, after which we never call, and `calls`,
 * the times of calls that were sent and have no answer.
 */
export default function createAdapter({
  url = process.env.GATEWAY_URL,
  clientKey = process.env.GATEWAY_CLIENT_KEY,
  secretKey = process.env.GATEWAY_SECRET_KEY,
  webhookSecret = process.env.GATEWAY_WEBHOOK_SECRET,
  fetch = globalThis.fetch,
  now = Date.now,
} = {}) {
  if (!url || !clientKey || !secretKey || !webhookSecret) {
    throw new Error(
      'Set GATEWAY_URL, GATEWAY_CLIENT_KEY, GATEWAY_SECRET_KEY and GATEWAY_WEBHOOK_SECRET.',
    );
  }

  /** Resolves to `{ body }`, or to the `{ code }` of a firm refusal. Anything else throws. */
  async function send(method, path, fields) {
    const response = await fetch(`${url}/v1${path}`, {
      method,
      headers: {
        authorization: `Basic ${Buffer.from(`${secretKey}:`).toString(
          'base64',
        )}`,
        ...(fields && { 'content-type': 'application/json' }),
      },
      body: fields && JSON.stringify(fields),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.json();
    if (response.ok) {
      return { body };
    }
    if ([400, 403, 404].includes(response.status) && body.code) {
      return { code: body.code };
    }
    throw new Error(`${response.status} ${body.code}`);
  }

  // Only the one code means "there is none": another refusal says nothing of the order.
  async function find(path, missing) {
    const { body, code } = await send('GET', path);
    if (code && code !== missing) {
      throw new Error(code);
    }
    return body;
  }
  const findPayment = ({ orderId }) =>
    find(`/payments/orders/${orderId}`, 'NOT_FOUND_PAYMENT');
  // Each saved method is a customer of its own, named by the order that saved it.
  const findBilling = ({ orderId }) =>
    find(`/billing/customers/${orderId}`, 'NOT_FOUND_BILLING_KEY');

  const close = ({ state }, reason) =>
    state.update(notes => ({ closed: reason, ...notes }));
  const mayBeCharging = ({ calls = [] }) =>
    calls.some(sentAt => now() - sentAt < CALL_LIFETIME_MS);

  /** The only way to a call that takes money. Resolves to the order's payment, if it has one. */
  async function takeMoney(order, path, fields) {
    const { orderId, amount, state } = order;
    const sentAt = Number(now());
    const { closed } = await state.update(notes =>
      notes.closed
        ? notes
        : { ...notes, calls: [...(notes.calls ?? []), sentAt] },
    );
    if (closed) {
      return findPayment(order);
    }
    const { body } = await send('POST', path, { ...fields, orderId, amount });
    await state.update(({ calls, ...notes }) => ({
      ...notes,
      calls: calls.toSpliced(calls.indexOf(sentAt), 1),
    }));
    return body ?? findPayment(order);
  }

  const capture = (order, paymentKey) =>
    takeMoney(order, '/payments/confirm', { paymentKey });
  const chargeKey = (order, { billingKey, customerKey }) =>
    takeMoney(order, `/billing/${billingKey}`, {
      customerKey,
      orderName: ORDER_NAMES.ko,
    });

  async function paid(order, payment) {
    const { save } = await order.state.read();
    const billing = save && (await findBilling(order));
    return {
      outcome: 'PAID',
      reference: payment.approveNo,
      label: payment.label,
      remainder: payment.giftCertificate?.balance,
      ...(billing && {
        billingKey: `${billing.customerKey}:${billing.billingKey}`,
        expiry: billing.expiry,
      }),
    };
  }

  /** The outcome of a payment that has ended, or nothing. */
  function outcomeOf(order, payment) {
    switch (payment?.status) {
      case 'DONE':
        // Another amount is never PAID. The server gives it up, which refunds it.
        return payment.totalAmount === order.amount
          ? paid(order, payment)
          : { outcome: 'UNKNOWN' };
      case 'CANCELED':
        return { outcome: 'REFUNDED' };
      case 'ABORTED':
      case 'EXPIRED':
        return declined(REASONS[payment.failure.code]);
    }
  }

  /** Does what a lost return would have prompted. Resolves to the payment as it then stands. */
  async function catchUp(order, notes, payment) {
    if (payment?.status === 'IN_PROGRESS') {
      return capture(order, payment.paymentKey);
    }
    const billing = !payment && notes.save && (await findBilling(order));
    return billing ? chargeKey(order, billing) : payment;
  }

  async function lookup(order) {
    const notes = await order.state.read();
    // Judged before asking, since a call may land while the answer is on its way.
    const isInDoubt = mayBeCharging(notes);
    let payment = await findPayment(order);
    if (
      payment?.status === 'IN_PROGRESS' &&
      payment.totalAmount !== order.amount
    ) {
      // The amount was changed in the browser, and ours can never be confirmed.
      return declined((await close(order, 'PAYMENT_DECLINED')).closed);
    }
    if (!notes.closed) {
      payment = await catchUp(order, notes, payment);
    }
    const outcome = await outcomeOf(order, payment);
    if (outcome || isInDoubt) {
      return outcome ?? { outcome: 'UNKNOWN' };
    }
    if (notes.closed) {
      return declined(notes.closed);
    }
    return notes.inWindow && !payment
      ? { outcome: 'ACTION', action: 'WINDOW' }
      : { outcome: 'UNKNOWN' };
  }

  const outcomeOrLookup = async (order, payment) =>
    (await outcomeOf(order, payment)) ?? lookup(order);

  return {
    methods: METHODS,
    lookup,

    async launch(order) {
      const { orderId, amount, method, save, language, returnUrl } = order;
      await order.state.update(notes => ({ ...notes, inWindow: true, save }));
      const request = {
        method,
        language,
        successUrl: returnUrl,
        failUrl: returnUrl,
        orderId,
        orderName: ORDER_NAMES[language],
        amount,
        ...(save && { customerKey: orderId }),
      };
      const open = save ? 'requestBillingAuth' : 'requestPayment';
      return {
        html: `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${ORDER_NAMES[language]}</title>
<noscript>${NEEDS_SCRIPTS[language]}</noscript>
<script src="${url}/sdk.js"></script>
<script>TestPayments(${inScript(clientKey)}).${open}(${inScript(
          request,
        )})</script>`,
      };
    },

    async confirm({ returned, ...order }) {
      const { paymentKey, authKey } = returned;
      const { save, closed } = await order.state.update(notes => ({
        ...notes,
        inWindow: true,
      }));
      if (authKey && save && !closed) {
        const customerKey = order.orderId;
        await send('POST', '/billing/authorizations/issue', {
          authKey,
          customerKey,
        });
      }
      const payment = paymentKey && (await capture(order, paymentKey));
      return outcomeOrLookup(order, payment);
    },

    /** Only a saved method is charged without the window. */
    async charge(order) {
      const [customerKey, billingKey] = order.billingKey.split(':');
      const payment = await chargeKey(order, { customerKey, billingKey });
      return outcomeOrLookup(order, payment);
    },

    async refund(order) {
      const isInDoubt = mayBeCharging(await close(order, 'PAYMENT_CANCELLED'));
      const payment = await findPayment(order);
      if (payment?.status !== 'DONE') {
        const isOpen = !payment || payment.status === 'IN_PROGRESS';
        return { outcome: isOpen && isInDoubt ? 'UNKNOWN' : 'REFUNDED' };
      }
      const { code } = await send(
        'POST',
        `/payments/${payment.paymentKey}/cancel`,
        { cancelReason: 'Not loaded' },
      );
      const isBack = !code || code === 'ALREADY_CANCELED_PAYMENT';
      return { outcome: isBack ? 'REFUNDED' : 'REFUSED' };
    },

    async endBillingKey(order) {
      const billing = await findBilling(order);
      const { code } = billing
        ? await send('DELETE', `/billing/${billing.billingKey}`)
        : {};
      if (code) {
        throw new Error(code);
      }
    },

    // A replay only prompts another look-up, so the timestamp's age does not matter.
    async readWebhook({ headers, body }) {
      const expected = Buffer.from(signatureOf(webhookSecret, headers, body));
      const isSigned = (headers['webhook-signature'] ?? '')
        .split(' ')
        .map(signature => Buffer.from(signature))
        .some(
          given =>
            given.length === expected.length &&
            timingSafeEqual(given, expected),
        );
      return isSigned ? { orderId: JSON.parse(body).data.orderId } : null;
    },

    async transactions({ from, until }) {
      const span = new URLSearchParams({
        startDate: from.toISOString(),
        endDate: until.toISOString(),
      });
      const rows = await find(`/transactions?${span}`);
      return rows.map(({ orderId, amount, status }) => ({
        orderId,
        amount,
        status: status === 'DONE' ? 'PAID' : 'REFUNDED',
      }));
    },
  };
}

import * as s from '../../../http/schemas.js';
import { referenceOf } from '../books.js';
import { REASONS } from './adapter.js';

const STATUSES = {
  APPROVAL: 'IN_PROGRESS',
  PAID: 'DONE',
  REFUNDED: 'CANCELED',
  DECLINED: 'ABORTED',
};

export const merchantId = { ...s.string, pattern: '^[A-Za-z0-9-]{6,64}$' };

export const failureCodeOf = reason =>
  Object.keys(REASONS).find(code => REASONS[code] === reason);

const refuse = (statusCode, code) =>
  Object.assign(new Error(code), { statusCode, code });

const withBody = properties => ({ schema: { body: s.object(properties) } });

/** What the merchant's server calls. The paths and statuses follow Toss Payments' API. */
export default async function api(app, { gateway }) {
  const { keys, books, vault, paymentKeyOf, authKeyOf, notify } = gateway;
  const credentials = Buffer.from(`${keys.secretKey}:`).toString('base64');

  app.addHook('onRequest', async ({ headers }) => {
    if (headers.authorization !== `Basic ${credentials}`) {
      throw refuse(401, 'UNAUTHORIZED_KEY');
    }
  });

  async function findOrder(orderId) {
    const row = await books.current(orderId);
    if (!row) {
      throw refuse(404, 'NOT_FOUND_PAYMENT');
    }
    return row;
  }

  function findByKey(paymentKey) {
    const [, orderId] = paymentKey.split('_');
    return findOrder(paymentKey === paymentKeyOf(orderId) ? orderId : '');
  }

  function present(row) {
    if (books.isStillSlow(row)) {
      throw refuse(500, 'FAILED_PAYMENT_INTERNAL_SYSTEM_PROCESSING');
    }
    const { orderId, status, reason, remainder } = row;
    return {
      paymentKey: paymentKeyOf(orderId),
      orderId,
      status: reason === 'PAYMENT_TIMED_OUT' ? 'EXPIRED' : STATUSES[status],
      method: row.method,
      totalAmount: row.amount,
      approveNo: referenceOf(orderId),
      label: row.label,
      giftCertificate: remainder === null ? null : { balance: remainder },
      failure: reason && { code: failureCodeOf(reason) },
    };
  }

  function presentBilling(saved) {
    if (saved?.status !== 'ACTIVE') {
      throw refuse(404, 'NOT_FOUND_BILLING_KEY');
    }
    const { id, label, expiry } = saved;
    return { customerKey: id, billingKey: vault.keyOf(id), label, expiry };
  }

  app.get('/payments/orders/:orderId', async ({ params }) =>
    present(await findOrder(params.orderId)),
  );

  app.post(
    '/payments/confirm',
    withBody({ paymentKey: s.string, orderId: merchantId, amount: s.won }),
    async ({ body }) => {
      const { orderId, amount, status } = await findByKey(body.paymentKey);
      if (orderId !== body.orderId || amount !== body.amount) {
        throw refuse(403, 'FORBIDDEN_REQUEST');
      }
      const paid = await books.change(orderId, ['APPROVAL'], {
        status: 'PAID',
      });
      if (!paid) {
        throw status === 'DECLINED'
          ? refuse(404, 'NOT_FOUND_PAYMENT_SESSION')
          : refuse(400, 'ALREADY_PROCESSED_PAYMENT');
      }
      notify('Transaction.Paid', orderId);
      return present(paid);
    },
  );

  app.post('/payments/:paymentKey/cancel', async ({ params }) => {
    const row = await findByKey(params.paymentKey);
    if (row.status === 'REFUNDED') {
      throw refuse(400, 'ALREADY_CANCELED_PAYMENT');
    }
    if (row.status !== 'PAID' || !(await books.refund(row))) {
      throw refuse(403, 'NOT_CANCELABLE_PAYMENT');
    }
    notify('Transaction.Cancelled', row.orderId);
    return present({ ...row, status: 'REFUNDED' });
  });

  app.post(
    '/billing/authorizations/issue',
    withBody({ authKey: s.string, customerKey: merchantId }),
    async ({ body: { authKey, customerKey } }) =>
      presentBilling(
        authKey === authKeyOf(customerKey) &&
          (await vault.activate(customerKey)),
      ),
  );

  app.get('/billing/customers/:customerKey', async ({ params }) =>
    presentBilling(await vault.find(params.customerKey)),
  );

  app.post(
    '/billing/:billingKey',
    withBody({ customerKey: merchantId, orderId: merchantId, amount: s.won }),
    async ({ params: { billingKey }, body }) => {
      if (billingKey !== vault.keyOf(body.customerKey)) {
        throw refuse(400, 'NOT_MATCHES_CUSTOMER_KEY');
      }
      const row = await vault.charge({ ...body, billingKey });
      if (!row) {
        throw refuse(400, 'DUPLICATED_ORDER_ID');
      }
      notify(
        row.reason ? 'Transaction.Failed' : 'Transaction.Paid',
        row.orderId,
      );
      if (row.reason) {
        throw refuse(403, failureCodeOf(row.reason));
      }
      return present(row);
    },
  );

  app.delete('/billing/:billingKey', async ({ params }) => {
    const saved = await vault.findByKey(params.billingKey);
    await vault.end(presentBilling(saved).customerKey);
    return {};
  });

  app.get(
    '/transactions',
    {
      schema: {
        querystring: s.object({ startDate: s.instant, endDate: s.instant }),
      },
    },
    async ({ query }) => {
      const rows = await books.transactions({
        from: new Date(query.startDate),
        until: new Date(query.endDate),
      });
      return rows.map(row => ({ ...row, status: STATUSES[row.status] }));
    },
  );
}

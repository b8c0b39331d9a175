import {
  after,
  formatPhone,
  formatWon,
  MINUTE,
  parsePaymentDetails,
  PAYMENT_METHODS,
  tryRule,
} from '../../../../core/rules/index.js';
import * as s from '../../../http/schemas.js';
import { sendSmallPage, THEMES } from '../../../pages/smallPage.js';
import { explain, LANGUAGES, translator } from '../../../text/index.js';
import { declined } from '../books.js';
import { TEST_DETAILS } from '../testDetails.js';
import { VERDICTS } from '../verdicts.js';
import { failureCodeOf, merchantId } from './api.js';

const TIME_TO_CONFIRM = 10 * MINUTE;

const WORDS = {
  ko: {
    brand: '테스트 결제창',
    note: '결제대행사의 결제창을 대신하는 페이지예요. 실제 돈은 나가지 않으니 진짜 결제 정보는 입력하지 마세요.',
    pay: '결제하기',
    saveAndPay: '저장하고 결제하기',
    cancel: '취소',
  },
  en: {
    brand: 'Test payment window',
    note: "This stands in for a payment gateway's window. No real money moves, so enter no real details.",
    pay: 'Pay',
    saveAndPay: 'Save and pay',
    cancel: 'Cancel',
  },
};

const SDK = `{
  const { origin } = new URL(document.currentScript.src);
  window.TestPayments = clientKey => {
    const open = request =>
      location.replace(origin + '/window?' + new URLSearchParams({ clientKey, ...request }));
    return { requestPayment: open, requestBillingAuth: open };
  };
}`;

const webAddress = { ...s.string, format: 'uri', pattern: '^https?://' };

function sampleOf(method) {
  const { details = {} } =
    TEST_DETAILS.find(row => row.method === method) ?? {};
  return { ...details, phone: details.phone && formatPhone(details.phone) };
}

function sendForm(reply, order, typed, fault) {
  const { method, language } = order;
  const t = translator(language);
  const { brand, note, pay, saveAndPay, cancel } = WORDS[language];
  return sendSmallPage(reply, {
    language,
    theme: THEMES.provider,
    brand,
    note,
    heading: t(`methods.${method}`),
    text: order.orderName,
    amount: formatWon(order.amount, language),
    fields: PAYMENT_METHODS[method].fields.map(field => ({
      ...field,
      label: t(`fields.${method}.${field.name}`),
      options: field.choices?.map(value => [value, t(`choices.${value}`)]),
      value: typed[field.name],
      error:
        fault?.field === field.name &&
        explain(t, { code: fault.code, values: fault.values }).message,
    })),
    buttons: { approve: order.customerKey ? saveAndPay : pay, cancel },
  });
}

/** What the payer sees. Nothing here moves money: the merchant's server must confirm. */
export default async function pages(app, { ctx, gateway }) {
  const { keys, books, vault, paymentKeyOf, authKeyOf, notify } = gateway;
  const querystring = s.object(
    {
      clientKey: s.oneOf([keys.clientKey]),
      method: s.oneOf(Object.keys(VERDICTS)),
      language: s.oneOf(LANGUAGES),
      successUrl: webAddress,
      failUrl: webAddress,
      orderId: merchantId,
      orderName: s.typed,
      amount: s.won,
    },
    { customerKey: merchantId },
  );

  /** Where a finished window sends the payer, or nothing if it is not finished. */
  async function wayBack({ orderId, customerKey, successUrl, failUrl }) {
    const row = await books.current(orderId);
    const to = (url, fields) => `${url}?${new URLSearchParams(fields)}`;
    if (row?.status === 'DECLINED') {
      return to(failUrl, { orderId, code: failureCodeOf(row.reason) });
    }
    if (customerKey) {
      const authKey = authKeyOf(customerKey);
      const saved = await vault.find(customerKey);
      return saved && to(successUrl, { customerKey, authKey });
    }
    const paymentKey = paymentKeyOf(orderId);
    return row && to(successUrl, { orderId, paymentKey, amount: row.amount });
  }

  async function authorise(order) {
    const expiresAt = after(ctx.now(), TIME_TO_CONFIRM);
    const held = ({ status }) =>
      status !== 'DECLINED' && { status: 'APPROVAL' };
    const row = await books.judgeAndEnter({ ...order, expiresAt }, held);
    if (row) {
      const type = row.reason ? 'Transaction.Failed' : 'Transaction.PayPending';
      notify(type, order.orderId);
    }
  }

  async function fail({ orderId, method, amount }, reason) {
    if (await books.enter({ orderId, method, amount, ...declined(reason) })) {
      notify('Transaction.Failed', orderId);
    }
  }

  function register(order) {
    const judged = { ...order, now: ctx.now(), settings: ctx.settings };
    const { reason } = VERDICTS[order.method].judge(judged, []);
    return reason
      ? fail(order, reason)
      : vault.add(order.customerKey, order, 'AUTHORISED');
  }

  app.get('/sdk.js', (request, reply) =>
    reply.type('text/javascript').send(SDK),
  );

  app.get('/window', { schema: { querystring } }, async ({ query }, reply) => {
    const back = await wayBack(query);
    return back
      ? reply.redirect(back, 303)
      : sendForm(reply, query, sampleOf(query.method));
  });

  app.post(
    '/window',
    { schema: { querystring, body: s.details } },
    async ({ query, body }, reply) => {
      if (body.answer === 'cancel') {
        await fail(query, 'PAYMENT_CANCELLED');
      } else {
        const typed = tryRule(parsePaymentDetails, query.method, body);
        if (typed.refusal) {
          return sendForm(reply.code(422), query, body, typed.refusal);
        }
        const order = { ...query, details: typed.value };
        await (order.customerKey ? register(order) : authorise(order));
      }
      return reply.redirect(await wayBack(query), 303);
    },
  );
}

import { CODE_LENGTH, formatWon } from '../../../core/rules/index.js';
import { fitForCarriers } from '../sms/encoding.js';
import { createBooks, declined, referenceOf, WAITING } from './books.js';
import { everyMethodBy } from './declarations.js';
import { createVault } from './vault.js';

const MAX_CODE_TRIES = 5;
const CODE_TEXTS = {
  ko: (amount, code) => `[테스트 결제] ${amount} 결제 인증번호: ${code}`,
  en: (amount, code) => `[Test payment] The code to pay ${amount} is ${code}.`,
};

/** A gateway that takes typed details, and is its own adapter. */
export function createSandboxGateway(ctx, sms) {
  const books = createBooks(ctx);
  const vault = createVault(ctx, books);
  const codeHashOf = (orderId, code) => ctx.keyedHash('gateway', orderId, code);

  async function paidOutcome({ orderId, remainder, label, saves }) {
    const saved = saves && (await vault.find(orderId));
    return {
      outcome: 'PAID',
      reference: referenceOf(orderId),
      remainder,
      label,
      ...(saved && { billingKey: vault.keyOf(orderId), expiry: saved.expiry }),
    };
  }

  function outcomeOf(row) {
    if (!row || books.isStillSlow(row)) {
      return { outcome: 'UNKNOWN' };
    }
    const { status, reason, orderId } = row;
    if (!WAITING.includes(status)) {
      return status === 'PAID' ? paidOutcome(row) : { outcome: status, reason };
    }
    const page = `${ctx.settings.PUBLIC_URL}/sandbox/approvals/${orderId}`;
    const url = status === 'APPROVAL' ? page : null;
    return { outcome: 'ACTION', action: status, url, reason };
  }

  const lookup = async ({ orderId }) => outcomeOf(await books.current(orderId));

  async function chargeDetails(order) {
    const { orderId, amount, language, returnUrl, save } = order;
    const code = ctx.random.digits(CODE_LENGTH);
    if (save) {
      await vault.add(orderId, order, 'ACTIVE');
    }
    const row = await books.judgeAndEnter(order, () => ({
      returnUrl,
      codeHash: codeHashOf(orderId, code),
      saves: save,
    }));
    if (row?.status === 'CODE') {
      const text = CODE_TEXTS[language](formatWon(amount, language), code);
      const to = order.details.phone ?? order.payerPhone;
      await sms.send({ to, ...fitForCarriers(text) });
    }
    return row;
  }

  return {
    methods: everyMethodBy('TYPED'),
    lookup,

    async charge(order) {
      const row = await (order.billingKey
        ? vault.charge(order)
        : chargeDetails(order));
      return row ? outcomeOf(row) : lookup(order);
    },

    async confirm({ orderId, code }) {
      const row = await books.current(orderId);
      if (row?.status === 'CODE') {
        const wrong =
          row.tries + 1 < MAX_CODE_TRIES
            ? { tries: row.tries + 1, reason: 'PAYMENT_CODE_WRONG' }
            : declined('PAYMENT_CODE_LOCKED');
        const right = { status: 'PAID', reason: null };
        const isRight = row.codeHash === codeHashOf(orderId, code);
        await books.change(orderId, ['CODE'], isRight ? right : wrong);
      }
      return lookup({ orderId });
    },

    async refund({ orderId, amount }) {
      const cancelled = declined('PAYMENT_CANCELLED');
      await books.enter({ orderId, amount, ...cancelled });
      await books.change(orderId, WAITING, cancelled);
      const isBack = await books.refund(await books.current(orderId));
      return { outcome: isBack ? 'REFUNDED' : 'REFUSED' };
    },

    async endBillingKey({ orderId }) {
      await vault.end(orderId);
    },

    transactions: books.transactions,

    // What follows is the sandbox's own, and no part of the interface.

    approval: orderId =>
      books.current(orderId).then(row => row?.method === 'MOBILE_PAY' && row),

    async answer(orderId, approved) {
      await books.current(orderId);
      const verdict = approved
        ? { status: 'PAID' }
        : declined('PAYMENT_CANCELLED');
      await books.change(orderId, ['APPROVAL'], verdict);
    },

    books: books.list,
    billingKeys: vault.list,
  };
}

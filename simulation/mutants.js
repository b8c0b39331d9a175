import { statusIn } from '../server/db/queries.js';
import { claimRefund } from '../server/payments/refunds.js';
import { lockRecharge, moveRecharge } from '../server/transitions/recharges.js';
import { HOUR } from '../core/rules/index.js';

/** Wrong rules, put in from outside the product to show that the checks can fail. */
export const MUTANTS = {
  'loaded-if-balance-rose': {
    issuer: (issuer, world) => ({
      ...issuer,
      async authorise(tap) {
        const grant = await issuer.authorise(tap);
        const reference = { ...grant?.reference, before: grant?.balance };
        return grant && { ...grant, reference };
      },
      async verifyAnswer(question) {
        const verdict = await issuer.verifyAnswer(question);
        const { operation, cardNumber, before } = question.reference;
        if (!verdict || operation !== 'LOAD') {
          return verdict;
        }
        const { balance } = world.cards.find(c => c.number === cardNumber);
        return { outcome: balance > before ? 'LANDED' : 'NOT_LANDED' };
      },
    }),
  },

  'refund-loading': {
    async alongside(world) {
      const { outside: ctx, jobs } = world.server;
      while (!world.isCalm) {
        await world.wait(HOUR);
        await ctx.transaction(async trx => {
          const overdue = await trx
            .selectFrom('recharges')
            .select(['id', 'attemptId'])
            .where(statusIn('LOADING'))
            .where('refundAt', '<=', ctx.now())
            .orderBy('seq')
            .execute();
          for (const { id, attemptId } of overdue) {
            const locked = await lockRecharge(trx, id);
            await trx
              .updateTable('cardAttempts')
              .set({ status: 'NOT_LANDED', challenge: null })
              .where('id', '=', attemptId)
              .execute();
            await moveRecharge(ctx, trx, locked, { status: 'PAID' });
            await claimRefund(ctx, trx, locked, 'NOT_LOADED');
            jobs.lookSoon();
          }
        });
      }
    },
  },

  'new-key-on-retry': {
    client(client, world) {
      const sent = new Set();
      const rekeyed = call => fields => {
        const key = sent.has(fields.key) ? world.random.uuid() : fields.key;
        sent.add(key);
        return call({ ...fields, key });
      };
      return {
        ...client,
        createRecharge: rekeyed(client.createRecharge),
        payRecharge: rekeyed(client.payRecharge),
        payRequest: rekeyed(client.payRequest),
        sendRecharge: rekeyed(client.sendRecharge),
        buyVoucher: rekeyed(client.buyVoucher),
      };
    },
  },

  // The books still balance under this one, so only the check of what is said can catch it.
  'paid-means-ready': {
    client(client) {
      const byStatus = recharge =>
        recharge.status === 'PAID' ? { ...recharge, stage: 'READY' } : recharge;
      return {
        ...client,
        getRecharge: fields => client.getRecharge(fields).then(byStatus),
        cancelRecharge: fields => client.cancelRecharge(fields).then(byStatus),
        async getAccount() {
          const account = await client.getAccount();
          return { ...account, recharges: account.recharges.map(byStatus) };
        },
      };
    },
  },
};

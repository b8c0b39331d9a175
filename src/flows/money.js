import { createJournal } from './journal.js';
import { sendOnce } from './sendOnce.js';
import { createSpending } from './spending.js';
import { createWrites } from './writes.js';

/**
 * One signed-in user's money flows. `dependencies`: { userId, client, storage, withCard,
 * newKey, now, onWritten }. A `card` is { number, type, balance, maxBalance }.
 */
export function createMoneyFlows(dependencies) {
  const { client, newKey } = dependencies;
  const journal = createJournal(dependencies.storage, dependencies.userId);
  const spending = createSpending({ ...dependencies, journal });
  const writes = createWrites({ ...dependencies, journal });

  const keyed = (call, fetch) => fields =>
    sendOnce(client, {
      key: newKey(),
      send: key => client[call]({ ...fields, key }),
      fetchSubject: id => client[fetch]({ id }),
    });
  const createRecharge = keyed('createRecharge', 'getRecharge');

  const paying = (call, fields) => key =>
    client[call]({ ...fields, key }).then(reply => reply.payment);

  return {
    /** Resolves to the payment. `rechargeId` tries a FAILED recharge again. */
    payRecharge: ({ rechargeId, card, amount, details, ...choice }) =>
      spending.spend('PAYMENT', async () => {
        const id =
          rechargeId ?? (await createRecharge({ card, amount, ...choice })).id;
        return paying('payRecharge', { id, details, ...choice });
      }),

    /** { id, method, rewardPart, details }. Resolves to the payment. */
    payRequest: fields =>
      spending.spend('PAYMENT', () => paying('payRequest', fields)),

    /** { productId, payWith, card, recipientPhone }. Resolves to the order. */
    buyVoucher: fields =>
      spending.spend(
        'ORDER',
        () => key => client.buyVoucher({ ...fields, key }),
      ),

    check: spending.check,
    confirmPayment: spending.confirm,
    cancelPayment: spending.cancel,

    /** The second argument is the card's `aid`, and `withCard`'s options. */
    load: (recharge, tap) => writes.write('LOAD', recharge, tap),
    debit: (order, tap) => writes.write('DEBIT', order, tap),
    finishWaiting: writes.finishWaiting,

    cancelRecharge: keyed('cancelRecharge', 'getRecharge'),
    sendRequest: keyed('sendRequest', 'getRequest'),
    checkIn: keyed('checkIn', 'getRewards'),
    claimAdReward: keyed('claimAdReward', 'getRewards'),

    /** Finishes what a lost reply or a killed app left. Resolves to what it found. */
    async recover() {
      await writes.sendProofs();
      return spending.recover();
    },
    erase: journal.erase,
  };
}

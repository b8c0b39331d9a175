import { SAMPLE_CATALOGUE } from '../../server/providers/supplier/sampleCatalogue.js';
import { indexBy, sum } from './books.js';

const priceOf = productId =>
  SAMPLE_CATALOGUE.find(({ id }) => id === productId).price;

/**
 * One account for each recharge and each order. `taken` is the won that left a
 * payer and has not gone back, and `given` is what reached a card or a voucher.
 * Both come from the providers' and the cards' books; `claim` is what our status
 * says: DONE, NOTHING or PENDING. `cause` is why only the operator can settle it.
 */
export function drawUpAccounts(books) {
  const paymentsOf = indexBy(books.payments, 'rechargeId');
  const chargesOf = indexBy(books.charges, 'orderId');
  const rewardsOf = indexBy(books.rewards, 'sourceId');
  const writesOf = indexBy(books.writes, 'subjectId');
  const textsOf = indexBy(books.outbox, 'about');
  const stockOf = indexBy(books.stock, 'orderId');
  const [userOf, attemptOf, refundOf, voucherOf] = [
    books.users,
    books.attempts,
    books.refunds,
    books.vouchers,
  ].map(rows => {
    const find = indexBy(rows, 'id');
    return id => find(id)[0];
  });

  const rewardTaken = (userId, sourceIds) =>
    sum(sourceIds.flatMap(rewardsOf), entry =>
      entry.userId === userId ? -entry.delta : 0,
    );
  const written = (subject, kind) =>
    sum(
      writesOf(subject.id).filter(
        write =>
          write.kind === kind &&
          write.cardNumber === (subject.cardNumber ?? write.cardNumber),
      ),
    );

  function causeOf({ id, userId, attemptId }) {
    const attempt = attemptOf(attemptId)?.status;
    return (
      (attempt === 'UNKNOWN' && 'log rolled over') ||
      (attempt === 'OPEN' && userOf(userId).deletedAt && 'account deleted') ||
      (refundOf(id)?.status === 'STUCK' && 'refund refused') ||
      null
    );
  }

  function ofRecharge(recharge) {
    const { id, status, paymentId, payerId } = recharge;
    const paymentIds = paymentsOf(id).map(payment => payment.id);
    const charged = sum(
      paymentIds.flatMap(chargesOf).filter(row => row.status === 'PAID'),
    );
    const isRepaidByHand = refundOf(id)?.route === 'OUTSIDE';
    const isVoid = ['FAILED', 'REFUNDED'].includes(status) || !paymentId;
    return {
      kind: 'recharge',
      subject: recharge,
      amount: recharge.amount,
      taken:
        (isRepaidByHand ? 0 : charged) +
        rewardTaken(payerId, [id, ...paymentIds]),
      given: written(recharge, 'RECHARGE'),
      claim: status === 'LOADED' ? 'DONE' : isVoid ? 'NOTHING' : 'PENDING',
      cause: causeOf(recharge),
    };
  }

  function ofOrder(order) {
    const { id, status, userId } = order;
    const [stock] = stockOf(id);
    const voucher = voucherOf(id);
    const isHeld = Boolean(stock) && stock.status !== 'RELEASED';
    // Without its account, a code has reached someone only if it was texted.
    const isHandedOver = userOf(userId).deletedAt
      ? status === 'ISSUED' && textsOf(id).some(text => text.status === 'SENT')
      : voucher?.code === stock?.code;
    const isVoid = status === 'CANCELLED' && !isHeld;
    return {
      kind: 'order',
      subject: order,
      amount: priceOf(order.productId),
      taken: written(order, 'PAYMENT') + rewardTaken(userId, [id]),
      given: isHeld && isHandedOver ? priceOf(stock.productId) : 0,
      claim: status === 'ISSUED' ? 'DONE' : isVoid ? 'NOTHING' : 'PENDING',
      cause: causeOf(order),
    };
  }

  return [...books.recharges.map(ofRecharge), ...books.orders.map(ofOrder)];
}

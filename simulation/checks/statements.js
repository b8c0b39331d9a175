// What a reply says of where money is: `{id, stage, isFinal, isMoving}` for each
// recharge, request and order in it. A hint may be shown, but outdates nothing.
import { hasEnded } from '../../core/rules/index.js';

const isRequest = subject => 'payerPhone' in subject;
const isOrder = subject => 'productId' in subject;
const isPayment = subject => 'waitingFor' in subject;

const about = (id, stage, isRecharge) => ({
  id,
  stage,
  // A failed recharge can be paid again.
  isFinal: hasEnded(stage) && !(isRecharge && stage === 'FAILED'),
});
const moving = statement => ({
  ...statement,
  isMoving: !hasEnded(statement.stage) && statement.stage !== 'UNPAID',
});

function ofRequest({ id, stage, rechargeId, payment }) {
  const ofItsRecharge = rechargeId
    ? about(rechargeId, stage, true)
    : payment && about(payment.rechargeId, payment.stage, true);
  return [about(id, stage), ofItsRecharge ?? []].flat();
}

function ofRecharge({ id, stage, requestId, refund }) {
  const own = moving(about(id, stage, true));
  if (!requestId) {
    return [own];
  }
  // A payment that failed or was given up leaves its request to be paid again.
  const reopened = { id: requestId, stage: 'UNPAID', isHint: true };
  if (stage === 'FAILED') {
    return [own, reopened];
  }
  return refund
    ? [own, reopened, { id: requestId, stage, isHint: true }]
    : [own, about(requestId, stage)];
}

export function statementsIn(reply) {
  const { recharges, orders, requests, items, subject } = reply;
  return [recharges, orders, requests, items, subject, reply]
    .flat()
    .filter(one => one?.stage && !isPayment(one))
    .flatMap(one => {
      if (isOrder(one)) {
        return moving(about(one.id, one.stage));
      }
      return isRequest(one) ? ofRequest(one) : ofRecharge(one);
    });
}

/** The `id` and `stage` of the recharge or the order that a call has acted on. */
export function subjectOf(reply) {
  const payment = isPayment(reply) ? reply : reply.payment;
  return payment ? { id: payment.rechargeId, stage: payment.stage } : reply;
}

// Version 1 of the stored session held open recharges and orders, with no stage.

const STAGES = {
  RECHARGE: { PAID: 'READY', LOADING: 'UNCONFIRMED' },
  ORDER: { DEBITING: 'UNCONFIRMED', PAID: 'ISSUING' },
};

function stageOfReleased(kind, { status, payment, refund, withOperator }) {
  if (withOperator) {
    return 'IN_REVIEW';
  }
  if (refund && status === 'PAID') {
    return 'REFUNDING';
  }
  if (payment?.status === 'PENDING') {
    return payment.waitingFor === 'GATEWAY' ? 'CHECKING' : 'NEEDS_USER';
  }
  return STAGES[kind][status];
}

const recordOf = kind => subject => ({
  ...subject,
  kind,
  stage: stageOfReleased(kind, subject),
});

/** That session's `waiting`, as the follower's records. */
export const recordsOfReleased = ({ recharges, orders }) => [
  ...recharges.map(recordOf('RECHARGE')),
  ...orders.map(recordOf('ORDER')),
];

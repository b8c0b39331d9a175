export default {
  listRecharges: 'GET /recharges',
  getRecharge: 'GET /recharges/:id',
  createRecharge: 'POST /recharges',
  payRecharge: 'POST /recharges/:id/pay',
  relayLoad: 'POST /recharges/:id/load',
  proveLoad: 'POST /recharges/:id/loaded',
  cancelRecharge: 'POST /recharges/:id/cancel',
  takeRefundAsReward: 'POST /recharges/:id/refund-as-reward',
};

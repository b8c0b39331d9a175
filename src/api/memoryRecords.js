const at = '2027-01-04T00:00:00.000Z';
const id = n => `00000000-0000-4000-8000-00000000000${n}`;
const page = (...items) => ({ items, next: null });

const profile = {
  id: id(1),
  phone: '+821020001000',
  displayName: null,
  rewardCash: 3000,
  createdAt: at,
};
const guardian = { consent: 'GIVEN', guardianPhone: null };
const card = {
  type: 'TMONEY',
  number: '9999000000000001',
  masked: '•••• 0001',
};
const payment = {
  id: id(2),
  rechargeId: id(3),
  status: 'PAID',
  method: 'CREDIT_CARD',
  charged: 10000,
  rewardPart: 0,
};
const recharge = {
  id: id(3),
  role: 'SELF',
  card,
  amount: 10000,
  rewardPart: 0,
  charged: 10000,
  method: 'CREDIT_CARD',
  status: 'PAID',
  stage: 'READY',
  payment,
  createdAt: at,
  paidAt: at,
  refundAt: '2027-01-05T00:00:00.000Z',
};
const refunded = { ...recharge, status: 'REFUNDED', stage: 'REFUNDED' };
const request = {
  id: id(4),
  role: 'REQUESTER',
  requester: profile,
  payerPhone: '+821020002000',
  card,
  amount: 10000,
  status: 'SENT',
  stage: 'UNPAID',
  createdAt: at,
};
const ended = (status, reason) => ({
  ...request,
  status,
  reason,
  stage: 'FAILED',
});
const payee = {
  id: id(8),
  phone: '+821020003000',
  name: null,
  card,
  monthTotal: 10000,
  lastAmount: 10000,
  allowance: null,
};
const product = {
  id: 'americano',
  category: 'COFFEE',
  name: 'Americano',
  price: 3000,
  validityDays: 90,
};
const voucher = {
  id: id(5),
  productId: product.id,
  name: product.name,
  code: '0000-0000-0000',
  status: 'ACTIVE',
  expiresAt: '2027-04-04',
};
const order = {
  id: id(5),
  amount: 3000,
  status: 'ISSUED',
  stage: 'ISSUED',
  voucher,
};
const offer = { reward: 20, limit: 10, left: 10 };
const rewards = { rewardCash: 3000, ads: offer, checkIn: offer, ...page() };

/** The fixed reply to each call. */
export default {
  health: { status: 'ok', sandbox: true },
  getService: { sandbox: true, cardTypes: [] },
  sendCode: { expiresInSeconds: 180, resendInSeconds: 60 },
  verifyCode: { accessToken: 'in-memory-token', profile },
  signOut: {},
  endSession: {},
  getAccount: {
    profile,
    recharges: [recharge],
    orders: [],
    requests: [request],
    requestsWaiting: 1,
  },
  updateProfile: profile,
  giveConsent: profile,
  getGuardian: guardian,
  askGuardian: guardian,
  getStakes: {
    rewardCash: 3000,
    requestsSent: 1,
    requestsWaiting: 1,
    ownVouchers: 0,
    toRefund: 10000,
    unconfirmed: 0,
    issuing: 0,
  },
  deleteAccount: {},
  lookUpKey: { state: 'UNSEEN' },
  closeKey: { state: 'CLOSED' },
  listPaymentMethods: [{ method: 'CREDIT_CARD', available: true }],
  getPayment: payment,
  confirmPayment: payment,
  cancelPayment: { ...payment, status: 'FAILED' },
  listSavedMethods: page({
    id: id(7),
    method: 'CREDIT_CARD',
    label: 'Shinhan •••• 4242',
    usable: true,
  }),
  removeSavedMethod: {},
  listRecharges: page(recharge),
  getRecharge: recharge,
  createRecharge: {
    ...recharge,
    status: 'CREATED',
    stage: 'UNPAID',
    payment: null,
  },
  payRecharge: recharge,
  relayLoad: { step: 'DONE', subject: recharge },
  proveLoad: { ...recharge, status: 'LOADED', stage: 'LOADED' },
  cancelRecharge: refunded,
  takeRefundAsReward: refunded,
  listRequests: page(request),
  getRequest: request,
  sendRequest: request,
  payRequest: { ...request, status: 'PAID', stage: 'READY', payment },
  declineRequest: ended('DECLINED', 'DECLINED'),
  withdrawRequest: ended('EXPIRED', 'WITHDRAWN'),
  remindPayer: { ...request, remindedAt: at },
  blockRequester: { ...request, blocked: true },
  unblockRequester: request,
  getRequestRecharge: recharge,
  listBlocks: page(),
  removeBlock: {},
  listPayees: page(payee),
  getPayee: payee,
  renamePayee: payee,
  endPayee: {},
  listPayeeRecharges: page(recharge),
  sendRecharge: recharge,
  setAllowance: {
    ...payee,
    allowance: { monthlyLimit: 30000, used: 0, left: 30000 },
  },
  stopAllowance: payee,
  listPayers: page(),
  getRewards: rewards,
  checkIn: rewards,
  getAdTicket: { ticket: id(6), seconds: 5 },
  claimAdReward: rewards,
  listProducts: [product],
  listVouchers: page(voucher),
  buyVoucher: order,
  getOrder: order,
  relayDebit: { step: 'DONE', subject: order },
  proveDebit: order,
  abandonOrder: order,
  getStopsEdition: { edition: null },
  getStops: {
    format: 'transit-card-stops',
    version: 1,
    edition: '0',
    blocks: [],
  },
  syncWallet: { items: [] },
};

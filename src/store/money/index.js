export { eraseMoney } from './follower.js';
export {
  buyVoucher,
  cancelPayment,
  cancelRecharge,
  confirmPayment,
  payRecharge,
  payRequest,
  sendRecharge,
  sendRequest,
  takeRefundAsReward,
} from './paying.js';
export { ACCOUNT, poll, refreshItem } from './polling.js';
export { checkIn, claimAdReward } from './rewards.js';
export {
  awaitsCard,
  isBeingPaid,
  isPlaceholder,
  selectCardWork,
  selectFetchError,
  selectIncoming,
  selectItem,
  selectItems,
  selectJournalDamaged,
  selectMoneyWaiting,
  selectNotices,
  selectOpenOrders,
  selectOpenRecharges,
  selectOpenRequests,
  tookMoney,
} from './selectors.js';
export { followingChanged, watchStarted, watchStopped } from './slice.js';
export {
  acknowledge,
  acknowledgeDamage,
  fetchAccount,
  updateList,
  updateOrder,
  updateRequest,
} from './updates.js';
export { debitCard, finishHeldCard, loadCard } from './writes.js';

export default {
  listRequests: 'GET /requests',
  getRequest: 'GET /requests/:id',
  sendRequest: 'POST /requests',
  payRequest: 'POST /requests/:id/pay',
  declineRequest: 'POST /requests/:id/decline',
  withdrawRequest: 'POST /requests/:id/withdraw',
  remindPayer: 'POST /requests/:id/remind',
  blockRequester: 'POST /requests/:id/block',
  unblockRequester: 'POST /requests/:id/unblock',
};

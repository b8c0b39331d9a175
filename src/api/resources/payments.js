export default {
  listPaymentMethods: 'GET /payment-methods',
  listSavedMethods: 'GET /saved-methods',
  removeSavedMethod: 'DELETE /saved-methods/:id',
  getPayment: 'GET /payments/:id',
  confirmPayment: 'POST /payments/:id/confirm',
  cancelPayment: 'POST /payments/:id/cancel',
};

export default {
  listPaymentMethods: 'GET /payment-methods',
  getPayment: 'GET /payments/:id',
  confirmPayment: 'POST /payments/:id/confirm',
  cancelPayment: 'POST /payments/:id/cancel',
};

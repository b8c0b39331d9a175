export default {
  listProducts: 'GET /products',
  listVouchers: 'GET /vouchers',
  buyVoucher: 'POST /vouchers',
  getOrder: 'GET /orders/:id',
  abandonOrder: 'POST /orders/:id/abandon',
  relayDebit: 'POST /orders/:id/debit',
  proveDebit: 'POST /orders/:id/debited',
};

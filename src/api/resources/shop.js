export default {
  listProducts: 'GET /products',
  listVouchers: 'GET /vouchers',
  buyVoucher: 'POST /vouchers',
  getOrder: 'GET /orders/:id',
  relayDebit: 'POST /orders/:id/debit',
  proveDebit: 'POST /orders/:id/debited',
};

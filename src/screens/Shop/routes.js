export default [
  { name: 'Shop', getComponent: () => require('./Shop').default },
  { name: 'Product', getComponent: () => require('./Product').default },
  {
    name: 'Purchase',
    getComponent: () => require('./Purchase').default,
    needsAccount: true,
  },
  {
    name: 'Order',
    getComponent: () => require('./Order').default,
    needsAccount: true,
    skipsConsent: true,
    ownsCard: true,
  },
  {
    name: 'Vouchers',
    getComponent: () => require('./Vouchers').default,
    needsAccount: true,
    skipsConsent: true,
  },
];

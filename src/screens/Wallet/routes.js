export default [
  {
    name: 'Wallet',
    getComponent: () => require('./Wallet').default,
    link: 'wallet',
    needsAccount: true,
  },
  {
    name: 'WalletBarcode',
    getComponent: () => require('./WalletBarcode').default,
    needsAccount: true,
  },
  {
    name: 'WalletForm',
    getComponent: () => require('./WalletForm').default,
    needsAccount: true,
  },
];

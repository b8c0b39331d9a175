// The wallet must open at a till, offline too, so no question about consent comes first.
const access = { needsAccount: true, skipsConsent: true };

export default [
  {
    name: 'Wallet',
    getComponent: () => require('./Wallet').default,
    link: 'wallet',
    ...access,
  },
  {
    name: 'WalletBarcode',
    getComponent: () => require('./WalletBarcode').default,
    // A transit card in the phone's case must not replace the barcode.
    ownsCard: true,
    ...access,
  },
  {
    name: 'WalletForm',
    getComponent: () => require('./WalletForm').default,
    ...access,
  },
];

export default [
  {
    name: 'Recharge',
    getComponent: () => require('./Recharge').default,
    needsAccount: true,
    ownsCard: true,
  },
  {
    name: 'Load',
    getComponent: () => require('./Load').default,
    needsAccount: true,
    skipsConsent: true,
    ownsCard: true,
  },
  {
    name: 'FinishPayment',
    getComponent: () => require('./FinishPayment').default,
    needsAccount: true,
    skipsConsent: true,
    ownsCard: true,
  },
  {
    name: 'Recharges',
    getComponent: () => require('./Recharges').default,
    needsAccount: true,
    skipsConsent: true,
  },
];

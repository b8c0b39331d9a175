export default [
  { name: 'Payees', getComponent: () => require('./Payees').default },
  { name: 'Payee', getComponent: () => require('./Payee').default },
  { name: 'Allowance', getComponent: () => require('./Allowance').default },
  {
    name: 'SendRecharge',
    ownsCard: true,
    getComponent: () => require('./SendRecharge').default,
  },
].map(route => ({ ...route, needsAccount: true }));

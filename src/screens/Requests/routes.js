export default [
  { name: 'Requests', getComponent: () => require('./Requests').default },
  { name: 'NewRequest', getComponent: () => require('./NewRequest').default },
  {
    name: 'PayRequest',
    ownsCard: true,
    getComponent: () => require('./PayRequest').default,
  },
  {
    name: 'Request',
    link: 'r/:id',
    getComponent: () => require('./Request').default,
  },
].map(route => ({ ...route, needsAccount: true }));

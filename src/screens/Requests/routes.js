export default [
  { name: 'Requests', getComponent: () => require('./Requests').default },
  {
    name: 'NewRequest',
    ownsCard: true,
    getComponent: () => require('./NewRequest').default,
  },
  { name: 'Blocked', getComponent: () => require('./Blocked').default },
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

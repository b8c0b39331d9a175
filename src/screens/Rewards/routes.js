export default [
  {
    name: 'Rewards',
    getComponent: () => require('./Rewards').default,
    needsAccount: true,
  },
];

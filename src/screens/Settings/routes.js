export default [
  { name: 'Settings', getComponent: () => require('./Settings').default },
  {
    name: 'DeleteAccount',
    getComponent: () => require('./DeleteAccount').default,
    needsAccount: true,
  },
];

export default [
  {
    name: 'SavedMethods',
    getComponent: () => require('./SavedMethods').default,
    needsAccount: true,
  },
];

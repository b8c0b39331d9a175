export default [
  { name: 'Settings', getComponent: () => require('./Settings').default },
  {
    name: 'DeleteAccount',
    getComponent: () => require('./DeleteAccount').default,
    needsAccount: true,
    // Nothing may stand between a user and leaving.
    skipsConsent: true,
    skipsPhonePermission: true,
  },
];

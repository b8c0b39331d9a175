export default [
  { name: 'SignIn', getComponent: () => require('./SignIn').default },
];

export default [
  { name: 'Home', getComponent: () => require('./Home').default },
];

export default [
  { name: 'Scan', getComponent: () => require('./Scan').default },
];

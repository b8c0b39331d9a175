export default [
  { name: 'Notices', getComponent: () => require('./Notices').default },
];

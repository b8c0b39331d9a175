export default [
  { name: 'Support', getComponent: () => require('./Support').default },
];

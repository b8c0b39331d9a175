export default [
  { name: 'Cards', getComponent: () => require('./Cards').default },
  { name: 'CardDetail', getComponent: () => require('./CardDetail').default },
];

export default [
  { name: 'Cards', getComponent: () => require('./Cards').default },
  { name: 'CardDetail', getComponent: () => require('./CardDetail').default },
  { name: 'CardInfo', getComponent: () => require('./CardInfo').default },
  { name: 'CardMonth', getComponent: () => require('./CardMonth').default },
  { name: 'CardBackup', getComponent: () => require('./CardBackup').default },
];

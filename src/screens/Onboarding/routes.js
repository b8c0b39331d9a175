export default [
  { name: 'Onboarding', getComponent: () => require('./Onboarding').default },
];

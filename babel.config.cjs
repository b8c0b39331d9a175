module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['TRANSIT_API_URL', 'TRANSIT_SUPPORT_PHONE'] },
    ],
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Otherwise the first screen loads every component, and Reanimated with them.
      test: path => /src[\\/]components[\\/]index\.js$/.test(path),
      plugins: [['@babel/transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['TRANSIT_API_URL', 'TRANSIT_SUPPORT_PHONE'] },
    ],
    'react-native-worklets/plugin',
  ],
};

const siblingZones = require('./scripts/importOrder.cjs');

const nativeLibraries = [
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  'react-native-contacts',
  'react-native-device-info',
  'react-native-keychain',
  'react-native-nfc-manager',
  'react-native-permissions',
  'react-native-quick-actions',
  'react-native-screen-brightness',
  'react-native-share',
];
const drawingLibraries = [
  '@react-native-vector-icons/*',
  'react-native-barcode-creator',
  'react-native-linear-gradient',
];
const react = ['react', 'react-*', '@react-*/*'];
const banning = patterns => ({
  'no-restricted-imports': ['error', { patterns }],
});
const tests = ['*.test.js', '**/testing/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 2022 },
  ignorePatterns: ['preview/dist/', 'build/', '/data/', '!.*.cjs'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.web.js', '.json'] } },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'react/react-in-jsx-scope': 'off',
    // The resolver knows nothing of packages' `exports`, so package.json vouches for those.
    'import/no-unresolved': ['error', { commonjs: true, ignore: ['^[^.]'] }],
    'import/no-extraneous-dependencies': 'error',
    'import/named': 'error',
    'import/default': 'error',
    'import/namespace': ['error', { allowComputed: true }],
    'import/export': 'error',
    // Imports run one way: screens → store and flows → api and device → core.
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...siblingZones,
          { target: './core', from: ['./src', './server', './preview'] },
          { target: './server', from: ['./src', './preview'] },
          {
            target: './src',
            from: ['./server', './core/simulator', './preview'],
          },
          { target: './src/flows', from: './src/device' },
          { target: './src/screens', from: './src/api' },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: ['src/device/**', 'src/components/**'],
      rules: banning([...nativeLibraries, ...drawingLibraries]),
    },
    { files: ['src/components/**'], rules: banning(nativeLibraries) },
    { files: ['src/api/**', 'src/flows/**'], rules: banning(react) },
    {
      files: ['core/**'],
      rules: { ...banning([...react, 'node:*']), 'no-bitwise': 'off' },
    },
    {
      files: ['*.web.js', 'preview/**', 'e2e/**'],
      env: { browser: true },
    },
    {
      files: [
        '{bench,cli,e2e,integration,scripts,server,simulation}/**',
        '*.cjs',
        ...tests,
      ],
      env: { node: true },
    },
    {
      files: tests,
      rules: {
        'import/no-restricted-paths': 'off',
        'no-restricted-imports': 'off',
      },
    },
  ],
};

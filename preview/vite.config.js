import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

const here = path => fileURLToPath(new URL(path, import.meta.url));
const isOurSource = id => id.endsWith('.js') && !id.includes('/node_modules/');

const jsxInJsFiles = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform: (code, id) =>
    isOurSource(id) ? transformWithOxc(code, id, { lang: 'jsx' }) : null,
};

// Without this Babel plugin, Reanimated's animations silently stand still.
const worklets = {
  name: 'worklets',
  transform: (code, id) =>
    isOurSource(id) && code.includes('react-native-reanimated')
      ? transformAsync(code, {
          filename: id,
          configFile: false,
          babelrc: false,
          plugins: ['react-native-worklets/plugin'],
        })
      : null,
};

export default defineConfig(({ mode }) => ({
  base: './',
  plugins: [jsxInJsFiles, worklets],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions: ['.web.js', '.js', '.mjs', '.json'],
    alias: [
      { find: /^react-native$/, replacement: here('app/reactNative.js') },
      // React Navigation follows links and the back button as on a phone,
      // instead of using the browser's address bar and history.
      {
        find: /^\.\/(useLinking|useBackButton|useDocumentTitle)$/,
        replacement: './$1.native.js',
      },
    ],
  },
  build: {
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      input: [here('index.html'), here('app.html')],
      moduleTypes: { '.js': 'jsx' },
      // Libraries' "use client" lines mean nothing here.
      checks: { moduleLevelDirective: false },
    },
  },
}));

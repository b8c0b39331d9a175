import { SourceMap } from 'node:module';
import babel from '@babel/core';

// What Node and browsers have, but Hermes with React Native cannot be counted on for.
const GLOBALS =
  /^(Buffer|structuredClone|TextDecoder|crypto|WebAssembly|SharedArrayBuffer|Atomics|FinalizationRegistry|localStorage)$/;
const STATICS =
  /^(Intl\.(PluralRules|RelativeTimeFormat|ListFormat|Segmenter|DisplayNames|Locale)|AbortSignal\.(timeout|any|abort)|(Object|Map)\.groupBy|Array\.fromAsync|Promise\.(withResolvers|try)|URL\.(canParse|parse))$/;
const METHODS = /^(toSorted|toReversed|toSpliced|throwIfAborted|randomUUID)$/;

// Library uses that have been read, and why each is safe.
const HARMLESS = [
  // The first two are inside try/catch; the others run only for a string that asks for them.
  /\/i18next\.js: Intl\.(PluralRules|Locale|RelativeTimeFormat|ListFormat)$/,
  // Each calls it only when it exists.
  /^node_modules\/(uuid|react-hook-form)\/.*: randomUUID$/,
  // Only in fetchBaseQuery, which the app does not use.
  /^node_modules\/@reduxjs\/toolkit\/.*rtk-query.*: AbortSignal\.abort$/,
  // Only in its url, grapheme and word checks, which the app does not use.
  /^node_modules\/valibot\/.*: (URL\.canParse|Intl\.Segmenter)$/,
  // Only in bytesToUtf8, which hashing does not call.
  /^node_modules\/@noble\/hashes\/.*utils\.js: TextDecoder$/,
];

function apiAt(path) {
  const { node, scope } = path;
  if (path.isIdentifier()) {
    const isGlobal = GLOBALS.test(node.name) && !scope.getBinding(node.name);
    return isGlobal && path.isReferencedIdentifier() ? node.name : null;
  }
  const member = node.computed ? '' : node.property.name;
  const fullName = `${node.object.name}.${member}`;
  return (
    (STATICS.test(fullName) && fullName) || (METHODS.test(member) && member)
  );
}

/**
 * Lines "file: API". A library file that tests for an API with `typeof` is
 * taken to manage without it; our own files get no such allowance.
 */
export function findMissingApis(code, map) {
  const sourceMap = new SourceMap(map);
  const used = new Set();
  const tested = new Set();
  const ast = babel.parseSync(code, {
    configFile: false,
    sourceType: 'script',
  });
  babel.traverse(ast, {
    'Identifier|MemberExpression'(path) {
      const api = apiAt(path);
      if (api) {
        const { line, column } = path.node.loc.start;
        const file = sourceMap.findEntry(line - 1, column).originalSource;
        const isTest =
          file.includes('node_modules/') &&
          path.parentPath.isUnaryExpression({ operator: 'typeof' });
        (isTest ? tested : used).add(`${file}: ${api}`);
      }
    },
  });
  const isHarmless = use => HARMLESS.some(pattern => pattern.test(use));
  return [...used].filter(use => !tested.has(use) && !isHarmless(use));
}

import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { findMissingApis } from './hermes.js';
import { OUTPUT, ROOT, assertNone, reactNative, run } from './project.js';

const SETTINGS = {
  TRANSIT_API_URL: 'https://release-check.example.com',
  TRANSIT_SUPPORT_PHONE: '02-0000-0001',
};
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const DEVELOPMENT_ONLY =
  /^(core\/simulator|preview|server|simulation|src\/api\/memory)|^(core|src)\/.*(\/testing\/|\.(web|test)\.js$)/;
const TEST_PAYMENT_DETAILS = /(4242[ -]?){4}|4000[ -]?0000[ -]?0000[ -]?\d{4}/g;

const megabytes = file => `${(statSync(file).size / 1e6).toFixed(2)} MB`;

export function bundleChecks(platform) {
  const script = join(OUTPUT, `${platform}.js`);
  const bytecode = join(OUTPUT, `${platform}.hbc`);
  const code = () => readFileSync(script, 'utf8');
  function sourceMap() {
    const map = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
    return { ...map, sources: map.sources.map(path => relative(ROOT, path)) };
  }

  return {
    'the bundle builds, and Hermes compiles it'() {
      reactNative(
        [
          ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
          ...['--dev', 'false', '--max-workers', '2'],
          ...['--bundle-output', script, '--sourcemap-output', `${script}.map`],
        ],
        SETTINGS,
      );
      const hermesc = join(
        ROOT,
        'node_modules/hermes-compiler/hermesc',
        HERMESC,
      );
      run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
      return `${megabytes(script)}, ${megabytes(bytecode)} as bytecode`;
    },

    'the bundle holds the build settings'() {
      for (const [name, value] of Object.entries(SETTINGS)) {
        assert.ok(code().includes(value), `${name} did not reach the bundle`);
      }
    },

    'the bundle holds no simulator, preview, in-memory client or test card'() {
      const { sources } = sourceMap();
      assertNone(
        sources.filter(path => DEVELOPMENT_ONLY.test(path)),
        'Development files',
      );
      assertNone(code().match(TEST_PAYMENT_DETAILS) ?? [], 'Test card numbers');
      return `${sources.length} modules`;
    },

    'the bundle relies on no API that Hermes lacks'() {
      assertNone(findMissingApis(code(), sourceMap()), 'Not on every phone');
    },
  };
}

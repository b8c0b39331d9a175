import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { OUTPUT, ROOT, reactNative, run } from './project.js';

export const SETTINGS = {
  TRANSIT_API_URL: 'https://release-check.example.com',
  TRANSIT_SUPPORT_PHONE: '02-0000-0001',
};
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const megabytes = file => Number((statSync(file).size / 1e6).toFixed(2));

const scriptOf = platform => join(OUTPUT, `${platform}.js`);
const built = {};

function build(platform) {
  const script = scriptOf(platform);
  mkdirSync(OUTPUT, { recursive: true });
  reactNative(
    [
      ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--max-workers', '2'],
      ...['--bundle-output', script, '--sourcemap-output', `${script}.map`],
    ],
    SETTINGS,
  );
  const map = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  return {
    code: readFileSync(script, 'utf8'),
    map: { ...map, sources: map.sources.map(path => relative(ROOT, path)) },
  };
}

/** The release bundle, {code, map}, which Metro builds on first use. */
export const bundleOf = platform => (built[platform] ??= build(platform));

/** Compiles the bundle with Hermes, and gives both sizes in megabytes. */
export function compileBundle(platform) {
  bundleOf(platform);
  const script = scriptOf(platform);
  const bytecode = join(OUTPUT, `${platform}.hbc`);
  const hermesc = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC);
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
  return { script: megabytes(script), bytecode: megabytes(bytecode) };
}

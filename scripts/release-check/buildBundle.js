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

/** Builds a release bundle with Metro and compiles it with Hermes. */
export function buildBundle(platform) {
  const script = join(OUTPUT, `${platform}.js`);
  const bytecode = join(OUTPUT, `${platform}.hbc`);
  mkdirSync(OUTPUT, { recursive: true });
  reactNative(
    [
      ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--max-workers', '2'],
      ...['--bundle-output', script, '--sourcemap-output', `${script}.map`],
    ],
    SETTINGS,
  );
  const hermesc = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC);
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);

  const map = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  return {
    code: readFileSync(script, 'utf8'),
    map: { ...map, sources: map.sources.map(path => relative(ROOT, path)) },
    megabytes: { script: megabytes(script), bytecode: megabytes(bytecode) },
  };
}

import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import en from '../../src/i18n/en/home.js';
import ko from '../../src/i18n/ko/home.js';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const OUTPUT = join(ROOT, 'build/release-check');
export const PLATFORMS = ['android', 'ios'];

export const read = path => readFileSync(join(ROOT, path), 'utf8');
export const packageJson = JSON.parse(read('package.json'));

export const APP_NAMES = { en: en.appName, ko: ko.appName };

// A library with native code ships a podspec. React Native's own is not autolinked.
export const nativeLibraries = Object.keys(packageJson.devDependencies)
  .filter(name => name !== 'react-native')
  .filter(name =>
    readdirSync(join(ROOT, 'node_modules', name)).some(file =>
      file.endsWith('.podspec'),
    ),
  );

/** A command's output. If it fails, the error's message holds what it printed. */
export const run = (command, args, env) =>
  execFileSync(command, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

export const reactNative = (args, env) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args], env);

const appSource = readdirSync(join(ROOT, 'src'), { recursive: true })
  .filter(path => /(?<!\.web|\.test)\.js$/.test(path))
  .filter(path => !path.includes('testing'))
  .map(path => read(join('src', path)))
  .join('\n');

/** Each distinct first group of `pattern` in the phone's source. Finding none is an error. */
export function usedInApp(pattern) {
  const values = [...appSource.matchAll(pattern)].map(match => match[1]);
  if (values.length === 0) {
    throw new Error(`Nothing in src/ matches ${pattern} any more`);
  }
  return [...new Set(values)];
}

export function assertNone(offenders, what) {
  if (offenders.length > 0) {
    throw new Error(`${what}:\n${[...new Set(offenders)].join('\n')}`);
  }
}

export const assertHolds = (list, wanted, where) =>
  assertNone(
    wanted.filter(item => !list.includes(item)),
    `Missing from ${where}`,
  );

export const appSchemes = () =>
  usedInApp(/['"`](?!https?:|file:)([a-z]+):\/\//g);
export const shortcutIcons = () => usedInApp(/icon: '(shortcut_\w+)'/g);

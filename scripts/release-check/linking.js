import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  OUTPUT,
  ROOT,
  assertHolds,
  assertNone,
  nativeLibraries,
  reactNative,
  read,
  run,
} from './project.js';

// Gradle 9 has no jcenter, and AndroidX no support library.
function usesRemovedTools(name) {
  const folder = `node_modules/${name}/android`;
  const sources = readdirSync(join(ROOT, folder), { recursive: true }).filter(
    file => /^build\.gradle$|^src.main.*\.(java|kt)$/.test(file),
  );
  return sources.some(file =>
    /^\s*(jcenter\(\)|import android\.support\.)/m.test(
      read(`${folder}/${file}`),
    ),
  );
}

export const linkingChecks = platform => ({
  'autolinking finds every native library'() {
    const { dependencies } = JSON.parse(
      reactNative(['config', '--platform', platform]),
    );
    const linked = Object.keys(dependencies).filter(
      name => dependencies[name].platforms[platform],
    );
    assertHolds(linked, nativeLibraries, 'autolinking');
    if (platform === 'android') {
      assertNone(linked.filter(usesRemovedTools), 'Cannot build unpatched');
    }
    return `${linked.length} libraries`;
  },

  'codegen runs'() {
    const folder = join(OUTPUT, `codegen-${platform}`);
    run(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', ROOT, '--targetPlatform', platform, '--outputPath', folder],
    ]);
    // The script can log a failure and still exit 0.
    const files = existsSync(folder)
      ? readdirSync(folder, { recursive: true })
      : [];
    assertHolds(files.join(), ['NfcManager'], 'the generated code');
    return `${files.filter(file => /\.\w+$/.test(file)).length} files`;
  },
});

import assert from 'node:assert/strict';
import { bundleOf, compileBundle, SETTINGS } from './buildBundle.js';
import { findMissingApis } from './hermes.js';
import { assertNone } from './project.js';
import {
  isReanimated,
  measureStarts,
  MOST_MODULES_BEFORE_COMMAND,
} from './standIn/starts.js';

const DEVELOPMENT_ONLY =
  /^(core\/simulator|preview|server|simulation|src\/api\/memory)|^(core|src)\/.*(\/testing\/|\.(web|test)\.js$)/;
const TEST_PAYMENT_DETAILS = /(4242[ -]?){4}|4000[ -]?0000[ -]?0000[ -]?\d{4}/g;

export function bundleChecks(platform) {
  const bundle = () => bundleOf(platform);
  let measured;
  const starts = () => (measured ??= measureStarts(bundle(), platform));

  return {
    'the bundle builds, and Hermes compiles it'() {
      const { script, bytecode } = compileBundle(platform);
      return `${script} MB, ${bytecode} MB as bytecode`;
    },

    'the bundle holds the build settings'() {
      const { code } = bundle();
      for (const [name, value] of Object.entries(SETTINGS)) {
        assert.ok(code.includes(value), `${name} did not reach the bundle`);
      }
    },

    'the bundle holds no simulator, preview, in-memory client or test card'() {
      const { code, map } = bundle();
      assertNone(
        map.sources.filter(path => DEVELOPMENT_ONLY.test(path)),
        'Development files',
      );
      assertNone(code.match(TEST_PAYMENT_DETAILS) ?? [], 'Test card numbers');
      return `${map.sources.length} modules`;
    },

    'the bundle relies on no API that Hermes lacks'() {
      const { code, map } = bundle();
      assertNone(findMissingApis(code, map), 'Not on every phone');
    },

    async 'the bundle starts, and draws or reads before it calls the network or the keychain'() {
      assertNone(
        (await starts()).flatMap(start =>
          start.slowCalls.map(call => `${start.name}: ${call}`),
        ),
        'Called before the first screen or card command',
      );
    },

    ...(platform === 'android' && {
      async 'the bundle starts from a card with little loaded, and no Reanimated'() {
        const { modules, beforeCommand } = (await starts()).find(
          start => start.beforeCommand,
        );
        assertNone(
          modules.filter(isReanimated).map(({ path }) => path),
          'Run before the balance is drawn',
        );
        const note = `${beforeCommand.length} modules before the first command`;
        assert.ok(beforeCommand.length <= MOST_MODULES_BEFORE_COMMAND, note);
        return note;
      },
    }),
  };
}

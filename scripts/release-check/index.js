// Everything about a phone release that can be checked with neither SDK.
import { mkdirSync, rmSync } from 'node:fs';
import { androidChecks } from './android.js';
import { bundleChecks } from './bundle.js';
import { iosChecks } from './ios.js';
import { linkingChecks } from './linking.js';
import { checkNotices } from './notices.js';
import { OUTPUT, PLATFORMS } from './project.js';

const checks = PLATFORMS.flatMap(platform =>
  Object.entries({
    ...(platform === 'ios' ? iosChecks : androidChecks),
    ...linkingChecks(platform),
    ...bundleChecks(platform),
  }).map(([name, check]) => ({ name: `${platform}: ${name}`, check })),
);
checks.push({
  name: 'the open-source notices are current',
  check: checkNotices,
});

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

// An argument picks checks by name: node scripts/release-check/index.js "ios:"
const chosen = checks.filter(({ name }) =>
  name.includes(process.argv[2] ?? ''),
);
let failed = 0;
for (const { name, check } of chosen) {
  try {
    const note = await check();
    console.log(`ok    ${name}${note ? ` (${note})` : ''}`);
  } catch (error) {
    failed += 1;
    console.log(`FAIL  ${name}\n${error.message.replace(/^/gm, '      ')}`);
  }
}
console.log(`${chosen.length - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 || chosen.length === 0 ? 1 : 0;

// npm run notices
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { currentNotices, NOTICES_FILE } from './notices.js';
import { ROOT } from './project.js';

writeFileSync(join(ROOT, NOTICES_FILE), currentNotices());
console.log(`Wrote ${NOTICES_FILE}`);

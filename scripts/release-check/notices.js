// The app's libraries are devDependencies, so only the bundles say which ones ship.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { bundleOf } from './buildBundle.js';
import { nativeLibraries, PLATFORMS, read, ROOT } from './project.js';

export const NOTICES_FILE = 'src/screens/Notices/notices.json';

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LEGAL_FILE = /^(licen[cs]e|copying|notice)(\W|$)/i;

// Licences are wrapped for a terminal, which a phone would wrap again.
const unwrapped = text =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

function noticeOf(folder) {
  const { name, license, author } = JSON.parse(read(`${folder}/package.json`));
  const texts = readdirSync(join(ROOT, folder))
    .filter(file => LEGAL_FILE.test(file))
    .sort()
    .map(file => unwrapped(read(`${folder}/${file}`)));
  return {
    name,
    license,
    author: author?.name ?? author,
    text: texts.join('\n\n'),
  };
}

/** The text of the notices file, for every package in either platform's release. */
export function currentNotices() {
  const folders = [
    ...PLATFORMS.flatMap(platform => bundleOf(platform).map.sources).flatMap(
      path => path.match(PACKAGE_FOLDER)?.[0] ?? [],
    ),
    ...nativeLibraries.map(name => `node_modules/${name}`),
  ];
  const byName = new Map(
    [...new Set(folders)]
      .sort()
      .map(noticeOf)
      .map(notice => [notice.name, notice]),
  );
  const notices = [...byName.keys()].sort().map(name => byName.get(name));
  return `${JSON.stringify(notices, null, 2)}\n`;
}

export function checkNotices() {
  const notices = currentNotices();
  assert.ok(
    read(NOTICES_FILE) === notices,
    `${NOTICES_FILE} is out of date. Run: npm run notices`,
  );
  return `${JSON.parse(notices).length} packages`;
}

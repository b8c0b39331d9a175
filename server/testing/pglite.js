import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import writeFileAtomic from 'write-file-atomic';

const inModules = name =>
  fileURLToPath(new URL(`../../node_modules/${name}`, import.meta.url));

async function emptyDataDir() {
  const release = createHash('sha256')
    .update(await readFile(inModules('@electric-sql/pglite/package.json')))
    .digest('hex');
  const file = inModules(`.cache/empty-pglite-${release.slice(0, 12)}.tar`);
  if (!existsSync(file)) {
    const pglite = await PGlite.create();
    const dump = await pglite.dumpDataDir('none');
    await pglite.close();
    await mkdir(inModules('.cache'), { recursive: true });
    await writeFileAtomic(file, Buffer.from(await dump.arrayBuffer()));
  }
  return new Blob([await readFile(file)]);
}

/**
 * An empty PGlite, in memory or in `dataDir`. It is a copy of one made earlier,
 * since initdb takes six CPU seconds and most test files need a database.
 */
export const openEmptyPglite = async dataDir =>
  PGlite.create({ dataDir, loadDataDir: await emptyDataDir() });

/** A temporary DATA_DIR that already holds an empty database. */
export async function newDataDir() {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'transit-data-'));
  await (await openEmptyPglite(path.join(dataDir, 'postgres'))).close();
  return dataDir;
}

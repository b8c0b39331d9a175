// Every test that needs a server, in one process. Loading and warming up the server
// and its database costs more than most files' tests, so they share that work.
import { readdirSync } from 'node:fs';
import { describe } from 'node:test';

const FOLDERS = ['server', 'src/api', 'src/flows', 'src/store/money'];

for (const folder of FOLDERS) {
  const root = new URL(`../${folder}/`, import.meta.url);
  const files = readdirSync(root, { recursive: true });
  for (const file of files.filter(name => name.endsWith('.test.js')).sort()) {
    describe(`${folder}/${file}`, () => import(new URL(file, root)));
  }
}

import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const projectDir = fileURLToPath(new URL('../..', import.meta.url));
export const previewDir = resolve(
  projectDir,
  process.env.PREVIEW_DIR ?? 'preview/dist',
);

export default async function buildPreview() {
  await build({
    root: resolve(projectDir, 'preview'),
    logLevel: 'warn',
    // PREVIEW_DIR may name any folder, so nothing in it is deleted.
    build: { outDir: previewDir, emptyOutDir: false },
  });
}

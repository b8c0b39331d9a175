import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

export const projectDir = fileURLToPath(new URL('../..', import.meta.url));
export const previewDir = resolve(
  projectDir,
  process.env.PREVIEW_DIR ?? 'preview/dist',
);

export default async function buildPreview() {
  await build({
    root: resolve(projectDir, 'preview'),
    logLevel: 'warn',
    build: { outDir: previewDir },
  });
}

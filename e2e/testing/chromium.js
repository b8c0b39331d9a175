import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export function chromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(delimiter)
      .map(folder => join(folder, 'chromium'))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Put chromium on PATH, or name it in CHROMIUM_PATH.');
  }
  return {
    executablePath,
    args: [
      // No host but this machine resolves.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      // Emulating a GPU is slower than drawing without one.
      '--disable-gpu',
      '--disable-software-rasterizer',
    ],
  };
}

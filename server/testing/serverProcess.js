import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../cli/index.js', import.meta.url));

// Optimising the embedded database's WebAssembly costs more than a test gains from it.
const NODE_FLAG = '--liftoff-only';

export const UNTHROTTLED = {
  CALLS_PER_MINUTE: 1e9,
  CODES_PER_ADDRESS: 1e9,
  TEXTS_ABROAD_PER_DAY: 1e9,
};

/** The real command in a process of its own, on a free loopback port. */
export async function spawnServer(
  env,
  args = ['serve', '--sandbox'],
  cli = CLI,
) {
  const child = spawn(process.execPath, [NODE_FLAG, cli, ...args], {
    env: { HOST: '127.0.0.1', PORT: '0', ...env },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const read = chunk => {
      output += chunk;
      const [address] =
        `${chunk}`.match(/http:\/\/127\.0\.0\.1:[1-9]\d*/) ?? [];
      if (address) {
        resolve(address);
      }
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
  return {
    url,
    pid: child.pid,
    log: () => output,
    /** Resolves to whether it was still running. */
    async stop(signal = 'SIGTERM') {
      const wasRunning = child.kill(signal);
      await exited;
      return wasRunning;
    },
  };
}

/** Runs the real command to its end. Resolves to `{ code, stdout, stderr }`. */
export const runCommand = (env, args, cli = CLI) =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      [NODE_FLAG, cli, ...args],
      { env },
      (error, stdout, stderr) =>
        resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });

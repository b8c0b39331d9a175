import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { previewDir, projectDir } from './buildPreview.js';

async function startServer() {
  const dataDir = await mkdtemp(join(tmpdir(), 'transit-e2e-'));
  const command = existsSync(join(projectDir, 'cli/index.js'))
    ? ['cli/index.js', 'demo']
    : [
        'node_modules/vite/bin/vite.js',
        'preview',
        'preview',
        '--outDir',
        previewDir,
        '--host',
        '127.0.0.1',
        '--port',
        '0',
      ];
  const server = spawn(process.execPath, command, {
    cwd: projectDir,
    env: {
      ...process.env,
      FORCE_COLOR: '0',
      NO_COLOR: '1',
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: undefined,
      PREVIEW_DIR: previewDir,
    },
  });
  const exited = once(server, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const read = chunk => {
      output += chunk;
      const [address] = output.match(/http:\/\/127\.0\.0\.1:[1-9]\d*/) ?? [];
      if (address) {
        resolve(address);
      }
    };
    server.stdout.on('data', read);
    server.stderr.on('data', read);
    exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
  return {
    url,
    log: () => output,
    async stop() {
      server.kill('SIGTERM');
      await exited;
      await rm(dataDir, { recursive: true });
    },
  };
}

/** A real sandbox server with an empty database, on a free loopback port. */
export async function startSandbox() {
  const server = await startServer();
  let numbersGiven = 0;

  async function call(path, body) {
    const reply = await fetch(
      `${server.url}/sandbox/${path}`,
      body && {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    expect(reply.ok, `/sandbox/${path} gave ${reply.status}`).toBe(true);
    return reply.json();
  }

  const messages = phone =>
    call(phone ? `messages?${new URLSearchParams({ phone })}` : 'messages');

  return {
    ...server,
    messages,
    charges: () => call('charges'),
    testDetails: () => call('test-details'),
    advance: advanceSeconds => call('clock', { advanceSeconds }),
    newPhoneNumber: () => `010${70000000 + ++numbersGiven}`,
    async lastCode(phone) {
      let code;
      await expect(async () => {
        const [newest] = await messages(phone);
        [code] = newest?.text.match(/(?<![\w/-])\d{6}(?![\w-])/) ?? [];
        expect(code, `a code in the last text to ${phone}`).toBeDefined();
      }).toPass({ timeout: 15000 });
      return code;
    },
  };
}

import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { previewDir, projectDir } from './buildPreview.js';

async function startServer() {
  const dataDir = await mkdtemp(join(tmpdir(), 'transit-e2e-'));
  const server = spawn(process.execPath, ['cli/index.js', 'demo'], {
    cwd: projectDir,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: undefined,
      PUBLIC_URL: undefined,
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
      const wasRunning = server.kill('SIGTERM');
      await exited;
      await rm(dataDir, { recursive: true });
      expect(wasRunning, `the server outlived its tests:\n${output}`).toBe(
        true,
      );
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
    giveRewardCash: (phone, amount) => call('rewards', { phone, amount }),
    redeem: code => call('redeem', { code }),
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

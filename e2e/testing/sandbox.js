import { expect } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../../server/testing/serverProcess.js';
import { previewDir } from './buildPreview.js';

async function startServer() {
  const dataDir = await mkdtemp(join(tmpdir(), 'transit-e2e-'));
  const server = await spawnServer(
    { DATA_DIR: dataDir, PREVIEW_DIR: previewDir },
    ['demo'],
  );
  return {
    url: server.url,
    log: server.log,
    async stop() {
      const wasRunning = await server.stop();
      await rm(dataDir, { recursive: true });
      expect(
        wasRunning,
        `the server outlived its tests:\n${server.log()}`,
      ).toBe(true);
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

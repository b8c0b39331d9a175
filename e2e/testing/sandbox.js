import { expect } from '@playwright/test';
import { rm } from 'node:fs/promises';
import { createCallers, overHttp } from '../../server/testing/callers.js';
import { newDataDir } from '../../server/testing/pglite.js';
import { spawnServer } from '../../server/testing/serverProcess.js';
import { previewDir } from './buildPreview.js';

async function startServer(env) {
  const dataDir = await newDataDir();
  const server = await spawnServer(
    { DATA_DIR: dataDir, PREVIEW_DIR: previewDir, ...env },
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
export async function startSandbox(env) {
  const server = await startServer(env);
  let numbersGiven = 0;

  const deliver = overHttp(server.url);
  const callers = createCallers(async request => {
    const reply = await deliver(request);
    expect(reply.statusCode, `${request.url} was refused`).toBeLessThan(300);
    return reply;
  });
  const call = async (path, body) =>
    (await callers.call(body ? 'POST' : 'GET', `/sandbox/${path}`, body)).body;
  const newPhoneNumber = () => `010${70000000 + ++numbersGiven}`;

  const messages = phone =>
    call(phone ? `messages?${new URLSearchParams({ phone })}` : 'messages');

  return {
    ...server,
    messages,
    /** Gives a function that lists what the gateway has booked since, as "PAID 5000". */
    async watchCharges() {
      const before = new Set((await call('charges')).map(row => row.orderId));
      return async () =>
        (await call('charges'))
          .filter(({ orderId }) => !before.has(orderId))
          .map(({ status, amount }) => `${status} ${amount}`)
          .sort();
    },
    testDetails: () => call('test-details'),
    advance: advanceSeconds => call('clock', { advanceSeconds }),
    giveRewardCash: (phone, amount) => call('rewards', { phone, amount }),
    redeem: code => call('redeem', { code }),
    newPhoneNumber,
    /** An account that calls the API with no phone. A refusal fails the test. */
    newUser: (phone = newPhoneNumber()) => callers.signIn({ phone }),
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

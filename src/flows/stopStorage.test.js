import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, beforeEach, describe, it } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { DAY } from '../../core/rules/index.js';
import { buildPack } from '../../core/stops/buildPack.js';
import { openServedPack } from '../../server/stops/servedPack.js';
import { serverForThisFile } from '../../server/testing/testServer.js';
import { createHttpClient } from '../api/httpClient.js';
import {
  forgetCheck,
  readBlock,
  readIndex,
  updatePack,
} from './stopStorage.js';
import { injectAdapter } from './testing/injectAdapter.js';

const dir = await mkdtemp(path.join(tmpdir(), 'transit-pack-'));
after(() => rm(dir, { recursive: true }));
const STOPS_FILE = path.join(dir, 'pack.json');
const packNaming = name => buildPack({ seoul: new Map([['0000001', name]]) });
const publish = name => writeFile(STOPS_FILE, JSON.stringify(packNaming(name)));

await publish('가람시장');
const server = serverForThisFile({ STOPS_FILE });

function newPhone() {
  const items = new Map();
  const inject = injectAdapter(() => server.app);
  const phone = { items, calls: [], days: 0, spoil: reply => reply };
  const storage = {
    getItem: async key => items.get(key) ?? null,
    removeItem: async key => items.delete(key),
    async setItem(key, text) {
      assert.notEqual(key, phone.unwritable);
      items.set(key, text);
    },
  };
  const client = createHttpClient({
    baseURL: 'https://localhost',
    getToken: () => null,
    getLanguage: () => 'en',
    onReachable() {},
    adapter(config) {
      phone.calls.push(config.url);
      return inject(config).then(phone.spoil);
    },
  });
  const now = () => new Date(phone.days * DAY);
  return Object.assign(phone, {
    storage,
    update: () => updatePack({ client, storage, now }),
    names: async () => readBlock(storage, await readIndex(storage), 0),
  });
}

describe('the server', () => {
  const get = headers => server.app.inject({ url: '/stops', headers });

  it('gives a guest the whole pack, compressed and cacheable', async () => {
    const { headers, rawPayload } = await get({ 'accept-encoding': 'gzip' });
    assert.deepEqual(
      JSON.parse(gunzipSync(rawPayload)),
      packNaming('가람시장'),
    );
    assert.match(headers['cache-control'], /^public, max-age/);
    assert.equal(
      (await get({ 'if-none-match': headers.etag })).statusCode,
      304,
    );
  });

  it('keeps its pack if the file is damaged, and does not start on it', async () => {
    await writeFile(STOPS_FILE, '{"format":');
    assert.deepEqual((await get()).json(), packNaming('가람시장'));
    await assert.rejects(
      openServedPack(server.ctx),
      /^Error: STOPS_FILE: .* not a whole pack/,
    );
  });
});

describe('the phone', () => {
  let phone;
  beforeEach(async () => {
    await publish('가람시장');
    phone = newPhone();
    await phone.update();
    phone.calls.length = 0;
  });

  it('asks weekly, and downloads only a new edition', async () => {
    for (phone.days = 1; phone.days <= 13; phone.days++) {
      await phone.update();
    }
    assert.deepEqual(phone.calls, ['/stops/edition']);

    await publish('새가람시장');
    await phone.update();
    assert.equal(await phone.names(), '\n0000001새가람시장');
    assert.equal(phone.items.size, 3);
  });

  for (const [fault, arrange] of Object.entries({
    'a download that is cut short': () => {
      phone.spoil = reply => ({ ...reply, data: reply.data.slice(0, 90) });
    },
    'a full disk': () => (phone.unwritable = 'stops:index'),
  })) {
    it(`keeps the last good pack through ${fault}, and tries again`, async () => {
      await publish('새가람시장');
      phone.days = 7;
      arrange();
      await assert.rejects(phone.update());
      assert.equal(await phone.names(), '\n0000001가람시장');

      Object.assign(phone, { spoil: reply => reply, unwritable: null });
      await phone.update();
      assert.equal(await phone.names(), '\n0000001새가람시장');
    });
  }

  it('shows nothing of a damaged block, and can fetch it again', async () => {
    phone.items.set('stops:a:0', '\n0000001가람');
    assert.equal(await phone.names(), '');
    await forgetCheck(phone.storage);
    await phone.update();
    assert.equal(await phone.names(), '\n0000001가람시장');
  });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { WALLET_LIMITS } from '../../core/rules/index.js';
import { times } from '../testing/steps.js';
import { serverForThisFile } from '../testing/testServer.js';

const server = serverForThisFile();

const adding = fields => ({
  id: randomUUID(),
  revision: randomUUID(),
  replaces: null,
  fields: {
    kind: 'COUPON',
    name: 'Coffee',
    barcode: 'A-1',
    format: 'CODE128',
    expiry: null,
    sortIndex: 0,
    ...fields,
  },
});
const deleting = ({ id, revision }) => ({
  id,
  revision: randomUUID(),
  replaces: revision,
  fields: null,
});
const many = (count, fields) =>
  Array.from({ length: count }, () => adding(fields));
const sync = (user, ...edits) => user.post('/wallet/sync', { edits });

describe('syncing a wallet', () => {
  it('keeps a QR code exactly, and reads a typed date', async () => {
    const user = await server.signIn();
    const fields = { format: 'QR', barcode: ' "a\\b" ', name: 'Half \ud83c' };
    const edit = adding({ ...fields, expiry: '2031/7/9' });
    await sync(user, edit);
    assert.deepEqual((await sync(user)).items, [
      {
        ...edit.fields,
        id: edit.id,
        userId: user.id,
        revision: edit.revision,
        expiry: '2031-07-09',
      },
    ]);
  });

  it('refuses a whole call that holds a bad item, naming the cause', async () => {
    const user = await server.signIn();
    const bad = adding({ format: 'EAN13', barcode: '4006381333932' });
    assert.equal((await sync(user, adding(), bad)).code, 'BARCODE_CHECK_DIGIT');
    assert.deepEqual(await sync(user), { items: [] });
  });

  it('does not bring a deleted item back when a call is repeated', async () => {
    const user = await server.signIn();
    const edit = adding();
    await sync(user, edit, edit);
    await sync(user, deleting(edit));
    assert.deepEqual(await sync(user, edit), { items: [] });
  });

  it("neither shows nor changes another account's items", async () => {
    const [owner, other] = await times(2, () => server.signIn());
    const edit = adding();
    await sync(owner, edit);
    assert.deepEqual(await sync(other, deleting(edit)), { items: [] });
    assert.equal((await sync(owner)).items.length, 1);
  });

  it('loses none of the calls that arrive together', async () => {
    const user = await server.signIn();
    await times(8, () => sync(user, adding()));
    assert.equal((await sync(user)).items.length, 8);
  });

  it('takes the largest call, and then only what leaves room', async () => {
    const user = await server.signIn();
    const largest = many(WALLET_LIMITS.editsPerCall, {
      name: '🎁'.repeat(40),
      format: 'QR',
      barcode: '"'.repeat(WALLET_LIMITS.QR),
      expiry: '2031-07-09',
    });
    assert.equal((await sync(user, ...largest)).items.length, 1000);

    const extra = adding();
    assert.equal((await sync(user, extra)).code, 'WALLET_FULL');
    const { items } = await sync(user, extra, deleting(largest[0]));
    assert.equal(items.at(-1).id, extra.id);
    assert.equal((await sync(user, ...many(1001))).code, 'BAD_REQUEST');
  });

  it('goes with the account', async () => {
    const user = await server.signIn();
    await sync(user, adding({ name: 'MY-COUPON' }));
    await user.send('DELETE', '/account');
    assert.ok(!(await server.dump()).includes('MY-COUPON'));
  });
});

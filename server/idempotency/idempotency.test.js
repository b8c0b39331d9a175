import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, MINUTE } from '../../core/rules/index.js';
import { deleteAccount } from '../accounts/deletion.js';
import { byCard, rechargeBody, replace, times } from '../testing/steps.js';
import { serverForThisFile } from '../testing/testServer.js';
import { once } from './once.js';

const server = serverForThisFile();
const key = { key: 'the-key' };

async function unpaid() {
  const user = await server.signIn();
  const body = rechargeBody(server.newCard());
  const { id } = await user.post('/recharges', body);
  const pay = (details = byCard.details) =>
    user.send('POST', `/recharges/${id}/pay`, { details }, key);
  return { user, body, pay };
}

describe('an idempotency key', () => {
  it('is required by every call that creates or moves money', async () => {
    const user = await server.signIn();
    const urls = [
      ...['', '/:id/pay', '/:id/load', '/:id/loaded', '/:id/cancel'].map(
        path => `/recharges${path}`,
      ),
      ...['/requests', '/requests/:id/pay', '/vouchers', '/orders/:id/debit'],
      ...['/payments/:id/confirm', '/rewards/ad', '/rewards/checkin'],
    ];
    for (const url of urls) {
      const path = url.replace(':id', user.id);
      const { statusCode, body } = await user.send(
        'POST',
        path,
        {},
        { key: null },
      );
      assert.deepEqual([statusCode, body.code], [400, 'KEY_REQUIRED'], url);
    }
  });

  it('gives its first reply again for a week, in any field order', async () => {
    const { pay } = await unpaid();
    const first = await pay();
    await server.advance(7 * DAY);
    const reordered = Object.fromEntries(
      Object.entries(byCard.details).reverse(),
    );
    assert.deepEqual(await pay(reordered), first);
  });

  it('is 422 with another body', async () => {
    const { pay } = await unpaid();
    await pay();
    const { statusCode, body } = await pay({
      ...byCard.details,
      pinPrefix: '34',
    });
    assert.deepEqual([statusCode, body.code], [422, 'KEY_REUSED']);
  });

  it('is 409 while the first call runs', async t => {
    const { pay } = await unpaid();
    let second;
    replace(t, server.ctx.providers.gateway, 'charge', async (real, order) => {
      second = await pay();
      return real(order);
    });
    assert.equal((await pay()).body.status, 'PAID');
    assert.equal(second.statusCode, 409);
  });

  it('gives the present state if the first call died after its change', async () => {
    const { user, pay } = await unpaid();
    await pay();
    await server.ctx.db
      .updateTable('idempotencyKeys')
      .set({ reply: null })
      .where('userId', '=', user.id)
      .execute();
    await server.advance(MINUTE);
    assert.equal((await pay()).body.status, 'PAID');
  });

  it('makes one thing when raced', async () => {
    const { user, body } = await unpaid();
    const replies = await times(8, () => user.post('/recharges', body, key));
    assert.equal(new Set(replies.map(({ id }) => id).filter(Boolean)).size, 1);
  });

  it('belongs to one user', async () => {
    const [one, other] = await times(2, unpaid);
    assert.notEqual((await one.pay()).body.id, (await other.pay()).body.id);
  });

  it('keeps a refusal, so that a late duplicate cannot succeed', async () => {
    const user = await server.signIn();
    const purchase = { productId: 'americano', payWith: 'REWARD_CASH' };
    const first = await user.post('/vouchers', purchase, key);
    await server.call('POST', '/sandbox/rewards', {
      phone: user.phone,
      amount: 9000,
    });

    assert.equal(first.code, 'REWARD_TOO_LOW');
    assert.deepEqual(await user.post('/vouchers', purchase, key), first);
    assert.deepEqual((await user.get('/keys/the-key')).refusal, first);
  });
});

it('signs out a repeat whose account is deleted before it finds the first reply', async () => {
  const { user, pay } = await unpaid();
  await pay();
  const repeat = once(
    server.ctx,
    { userId: user.id, ...key, content: [] },
    {
      act: commit =>
        commit(user.id, assert.fail).finally(() =>
          deleteAccount(server.ctx, user),
        ),
    },
  );
  await assert.rejects(repeat, { code: 'SIGNED_OUT' });
});

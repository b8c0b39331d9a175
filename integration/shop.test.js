import assert from 'node:assert/strict';
import { it } from 'node:test';
import { replace, times } from '../server/testing/steps.js';
import { described } from '../server/testing/testServer.js';
import { fail, hang, serviceForThisFile } from './testing/service.js';

const service = serviceForThisFile();
const getProducts = () => service.call('GET', '/products');

it('asks the supplier once for many guests, and does not hang with it', async t => {
  const { supplier } = service.providers;
  const down = replace(t, supplier, 'catalogue', fail('503'));
  assert.equal((await getProducts()).body.code, 'SHOP_UNAVAILABLE');
  down.mock.restore();

  const up = replace(t, supplier, 'catalogue', real => real());
  await times(20, getProducts);
  assert.equal(up.mock.callCount(), 1);
  up.mock.restore();

  replace(t, supplier, 'catalogue', hang);
  assert.equal((await getProducts()).body.length, 12);
});

it('reserves stock for no more than five unpaid orders of one account', async t => {
  const user = await service.signIn();
  const card = described(service.newCard({ balance: 30000 }));
  const reserved = t.mock.method(service.providers.supplier, 'reserve');
  const orders = await times(30, () =>
    user.post('/vouchers', { productId: 'store-30000', payWith: 'CARD', card }),
  );
  assert.equal(
    orders.filter(({ code }) => code === 'TOO_MANY_ORDERS').length,
    25,
  );
  assert.equal(reserved.mock.callCount(), 5);
});

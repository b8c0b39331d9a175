import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  DAY,
  HOUR,
  MINUTE,
  PRODUCT_CATEGORIES,
} from '../../core/rules/index.js';
import { hold, replace, times } from '../testing/steps.js';
import { described, serverForThisFile } from '../testing/testServer.js';
import { decideDebit, repayOrder } from './review.js';

const server = serverForThisFile();
const shopper = () => server.signIn({ rewardCash: 5000 });
const buy = (user, extra) =>
  user.send('POST', '/vouchers', {
    productId: 'americano',
    payWith: 'REWARD_CASH',
    ...extra,
  });
const orderBy = async (user, card, extra) =>
  (await buy(user, { payWith: 'CARD', card: described(card), ...extra })).body;

it("lists six categories to a guest, in the guest's language", async () => {
  const { body } = await server.call('GET', '/products', undefined, {
    language: 'ko',
  });
  assert.deepEqual([...new Set(body.map(p => p.category))], PRODUCT_CATEGORIES);
  assert.equal(body.find(({ id }) => id === 'americano').name, '아메리카노');
});

describe('the list of products', () => {
  const listed = async productId =>
    (await server.call('GET', '/products')).body.find(
      ({ id }) => id === productId,
    );

  it('does not ask the supplier for each guest', async t => {
    await listed('latte');
    const asked = replace(t, server.ctx.providers.supplier, 'catalogue', real =>
      real(),
    );
    await times(20, () => listed('latte'));
    assert.ok(asked.mock.callCount() <= 1);
  });

  it('follows a price that an order found changed', async t => {
    const user = await shopper();
    assert.equal((await listed('latte')).price, 4200);
    replace(t, server.ctx.providers.supplier, 'catalogue', async real =>
      (await real()).map(product => ({ ...product, price: 4500 })),
    );
    const { body } = await buy(user, {
      productId: 'latte',
      expectedPrice: 4200,
    });
    assert.match(body.message, /now ₩4,500/);
    assert.equal((await listed('latte')).price, 4500);
  });

  it('marks what the supplier lists or refuses as sold out', async t => {
    assert.equal((await listed('melon-soda')).soldOut, true);
    assert.equal((await listed('yuja-ade')).soldOut, false);
    replace(t, server.ctx.providers.supplier, 'reserve', () => false);
    await buy(await shopper(), { productId: 'yuja-ade' });
    assert.equal((await listed('yuja-ade')).soldOut, true);
    await server.advance(15 * MINUTE);
    assert.equal((await listed('yuja-ade')).soldOut, false);
  });
});

describe('paying from reward cash', () => {
  it("charges the catalogue's price, whatever the client says", async () => {
    const user = await shopper();
    const { statusCode, body } = await buy(user, { price: 1, amount: 1 });
    assert.deepEqual([statusCode, body.voucher.status], [200, 'ACTIVE']);
    assert.equal(await user.rewardCash(), 2000);
  });

  it('is refused if the price is not the one that the user confirmed', async () => {
    const user = await shopper();
    const { body } = await buy(user, { expectedPrice: 2500 });
    assert.deepEqual(
      [body.code, await user.rewardCash()],
      ['PRICE_CHANGED', 5000],
    );
  });

  it('cannot overspend when raced', async () => {
    const user = await shopper();
    await times(5, () => buy(user));
    assert.equal((await user.get('/vouchers')).items.length, 1);
    assert.equal(await user.rewardCash(), 2000);
  });

  it('is undone if the product is sold out', async () => {
    const user = await shopper();
    const { body } = await buy(user, { productId: 'melon-soda' });
    assert.deepEqual(
      [body.refusal.code, await user.rewardCash()],
      ['SOLD_OUT', 5000],
    );
  });

  it('shows no code until the supplier has answered', async t => {
    const user = await shopper();
    const down = replace(t, server.ctx.providers.supplier, 'issue', () =>
      assert.fail(),
    );
    const { statusCode, body } = await buy(user);
    assert.deepEqual(
      [statusCode, body.stage, body.voucher],
      [202, 'ISSUING', null],
    );

    down.mock.restore();
    await server.advance(MINUTE);
    assert.equal((await user.get(`/orders/${body.id}`)).status, 'ISSUED');
  });
});

it('takes a reservation outside the contract as no answer, not as sold out', async t => {
  replace(t, server.ctx.providers.supplier, 'reserve', () => undefined);
  assert.equal((await buy(await shopper())).body.stage, 'ISSUING');
});

describe('paying from a card', () => {
  it('holds stock for five unpaid orders at most, however they race', async () => {
    const user = await shopper();
    const card = server.newCard({ balance: 9000 });
    const orders = await times(12, () => orderBy(user, card));
    const placed = orders.filter(({ code }) => code !== 'TOO_MANY_ORDERS');
    assert.deepEqual(
      placed.map(order => order.stage),
      Array(5).fill('UNPAID'),
    );

    const url = `/orders/${placed[0].id}/abandon`;
    assert.equal((await (await shopper()).post(url)).code, 'NOT_FOUND');
    assert.equal((await user.post(url)).stage, 'FAILED');
    assert.equal((await orderBy(user, card)).stage, 'UNPAID');
  });

  it('needs a FULL card with enough on it, and stock', async () => {
    const user = await shopper();
    const order = (card, extra) => orderBy(user, server.newCard(card), extra);
    assert.equal(
      (await order({ type: 'RAILPLUS', balance: 9000 })).code,
      'CARD_READ_ONLY',
    );
    assert.equal((await order({ balance: 2999 })).code, 'CARD_BALANCE_TOO_LOW');
    const soldOut = await order({ balance: 9000 }, { productId: 'melon-soda' });
    assert.equal(soldOut.status, 'CANCELLED');
  });

  it('takes no smaller debit, and no claimed one', async () => {
    const user = await shopper();
    const card = server.newCard({ balance: 9000 });
    const url = `/orders/${(await orderBy(user, card)).id}`;
    const debit = async amount =>
      user.post(`${url}/debit`, (await hold(card, amount, 'DEBIT')).tap);
    assert.equal((await debit(1)).code, 'CARD_REPLY_INVALID');

    assert.equal((await debit(3000)).step, 'WRITE');
    const claim = await user.post(`${url}/debited`, {
      proof: '0000177000000000',
    });
    assert.equal(claim.code, 'CARD_REPLY_INVALID');
    assert.deepEqual((await user.get('/vouchers')).items, []);
  });

  it('lapses if the card is never tapped', async () => {
    const user = await shopper();
    const card = server.newCard({ balance: 9000 });
    const { id } = await orderBy(user, card);
    await server.advance(15 * MINUTE);
    const { tap } = await hold(card, 3000, 'DEBIT');
    assert.equal(
      (await user.post(`/orders/${id}/debit`, tap)).code,
      'ORDER_LAPSED',
    );
  });
});

describe('a voucher', () => {
  it('that is a gift is texted to its recipient, until the text gets through', async t => {
    const user = await shopper();
    const down = replace(t, server.ctx.providers.sms, 'send', async () =>
      assert.fail(),
    );
    const { body } = await buy(user, { recipientPhone: '010 7777.8888' });
    const giftText = async () =>
      (await user.get('/vouchers')).items[0].giftText;
    await server.advance(DAY);
    assert.deepEqual(await server.texts('+821077778888'), []);
    assert.equal(await giftText(), 'FAILING');

    down.mock.restore();
    await server.advance(HOUR);
    const texts = await server.texts('+821077778888');
    assert.equal(texts.length, 1);
    assert.ok(
      texts[0].includes(`Neurinjan Americano. Code ${body.voucher.code}`),
    );
    assert.equal(await giftText(), 'SENT');
  });

  it('becomes USED at the shop, or EXPIRED after its last day', async () => {
    const user = await server.signIn({ rewardCash: 3000 });
    const [used] = await times(2, () => buy(user, { productId: 'gimbap' }));
    await server.call('POST', '/sandbox/redeem', {
      code: used.body.voucher.code,
    });
    const statuses = async () =>
      (await user.get('/vouchers')).items.map(v => v.status).sort();
    await server.advance(30 * DAY);
    assert.deepEqual(await statuses(), ['ACTIVE', 'USED']);
    await server.advance(DAY);
    assert.deepEqual(await statuses(), ['EXPIRED', 'USED']);
  });
});

describe('an order with the operator', () => {
  async function tornOrder(user, { written }) {
    const card = server.newCard({ balance: 9000 });
    const { id } = await orderBy(user, card);
    const { tap, send } = await hold(card, 3000, 'DEBIT');
    const { command, subject } = await user.post(`/orders/${id}/debit`, tap);
    assert.equal(subject.stage, 'UNCONFIRMED');
    if (written) {
      await send(command);
    }
    await server.advance(DAY + MINUTE);
    assert.equal((await user.get(`/orders/${id}`)).stage, 'IN_REVIEW');
    return id;
  }
  async function lastText(user) {
    await server.advance(MINUTE);
    return (await server.texts(user.phone))[0];
  }

  it('is cancelled if the card was not charged, and the buyer is told', async () => {
    const user = await shopper();
    const id = await tornOrder(user, { written: false });
    assert.equal(await decideDebit(server.ctx, id, { landed: false }), true);
    assert.equal((await user.get(`/orders/${id}`)).stage, 'FAILED');
    assert.match(await lastText(user), /was not charged/);
    assert.equal(await user.rewardCash(), 5000);
  });

  it('comes back once, as reward cash, if the card paid and no code came', async t => {
    const user = await shopper();
    replace(t, server.ctx.providers.supplier, 'issue', () => ({}));
    const id = await tornOrder(user, { written: true });
    await decideDebit(server.ctx, id, { landed: true });
    const repaid = await times(2, () =>
      repayOrder(server.ctx, id, 'REWARD_CASH'),
    );
    assert.deepEqual(repaid.sort(), [false, true]);

    const { stage, refusal } = await user.get(`/orders/${id}`);
    assert.deepEqual([stage, refusal.code], ['REFUNDED', 'ORDER_NOT_ISSUED']);
    assert.match(await lastText(user), /3,000 was added to your reward cash/);
    assert.equal(await user.rewardCash(), 8000);
  });
});

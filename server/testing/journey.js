import { ask, beginLoad, byCard, hold, recharge } from './steps.js';
import { described } from './testServer.js';

/** Two users make every kind of call once, and succeed. `user` needs ₩3,000 of reward cash. */
export async function everyCall(callers, user, payer) {
  const card = callers.newCard({ balance: 20000 });
  for (const url of ['/health', '/service', '/products']) {
    await callers.call('GET', url);
  }

  const paid = await recharge(user, card);
  const proof = await (await beginLoad(user, card, paid)).write();
  await user.post(`/recharges/${paid.id}/loaded`, { proof }, { key: paid.id });
  await user.post(`/recharges/${(await recharge(user, card)).id}/cancel`);

  const transfer = async () =>
    (await recharge(user, card, { method: 'ACCOUNT_TRANSFER' })).payment.id;
  await user.post(`/payments/${await transfer()}/cancel`);
  const paymentId = await transfer();
  await user.get(`/payments/${paymentId}`);
  const code = await callers.lastCode(user.phone);
  await user.post(`/payments/${paymentId}/confirm`, { code });

  let request;
  for (const steps of [
    [
      [user, 'remind'],
      [user, 'withdraw'],
    ],
    [
      [payer, 'decline'],
      [payer, 'block'],
      [payer, 'unblock'],
    ],
    [[payer, 'pay', byCard]],
  ]) {
    request = await ask(user, payer, card, { message: 'For the bus' });
    for (const [who, action, body] of steps) {
      await who.post(`/requests/${request.id}/${action}`, body);
    }
  }

  const americano = { productId: 'americano', recipientPhone: payer.phone };
  await user.post('/vouchers', { ...americano, payWith: 'REWARD_CASH' });
  const order = await user.post('/vouchers', {
    ...americano,
    payWith: 'CARD',
    card: described(card),
  });
  const { tap, send } = await hold(card, order.amount, 'DEBIT');
  const { command } = await user.post(`/orders/${order.id}/debit`, tap);
  await user.post(`/orders/${order.id}/debited`, {
    proof: await send(command),
  });

  await user.post('/rewards/checkin');
  await user.post('/rewards/ad-tickets');
  await user.post('/wallet/sync', { edits: [] });
  await user.send('PATCH', '/account', { displayName: 'Commuter' });
  await user.send('DELETE', `/keys/${order.id}`);
  await payer.get('/requests?box=received');
  for (const url of [
    ...['/account', '/payment-methods', '/rewards', '/vouchers'],
    ...['/recharges', `/recharges/${paid.id}`, `/keys/${paid.id}`],
    ...['/requests', `/requests/${request.id}`, `/orders/${order.id}`],
  ]) {
    await user.get(url);
  }
}

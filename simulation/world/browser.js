import { MINUTE, SECOND } from '../../core/rules/index.js';

// A dead server never answers, and a person or a gateway gives up on it.
const patiently = (world, work) =>
  Promise.race([work.catch(() => null), world.wait(MINUTE)]);

async function visit(world, request) {
  await world.wait(20, 400);
  const response = await patiently(world, world.server.visit(request));
  world.trace(`browser ${request.url} → ${response?.statusCode}`);
  return response;
}

export async function deliverWebhook(world, message) {
  const request = { method: 'POST', url: '/gateway/webhook', ...message };
  const send = () =>
    world
      .wait(0, world.random.pick([50, 5 * SECOND, 5 * MINUTE]))
      .then(() => visit(world, request));
  if (!world.strikes('webhook lost')) {
    await Promise.all([send(), world.strikes('webhook repeated') && send()]);
  }
}

/** What a payer's browser does with a payment's `approvalUrl`, on the window gateway. */
export async function payInWindow(world, { approvalUrl: url }, choice) {
  if (world.strikes('return forged')) {
    await visit(world, {
      url: `${url}/return?paymentKey=pk_forged&amount=1000`,
    });
  }
  const launch = await visit(world, { url });
  if (!launch?.body.includes('TestPayments')) {
    return;
  }
  await world.wait(SECOND, 15 * SECOND);
  const tamper = world.strikes('window amount changed') ? { amount: 1001 } : {};
  const back = await patiently(
    world,
    world.server.window.finishWindow(launch.body, { ...choice, tamper }),
  );
  if (back && !world.strikes('return lost')) {
    const comeBack = () => visit(world, { url: back });
    await Promise.all([
      comeBack(),
      world.strikes('return repeated') && comeBack(),
    ]);
  }
}

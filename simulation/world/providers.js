import { MINUTE, SECOND } from '../../core/rules/index.js';
import { checkText } from '../checks/texts.js';
import { never } from './clock.js';
import { injected } from './world.js';

const NONSENSE = [
  {},
  null,
  'OK',
  { outcome: 'SUCCESS' },
  { status: 'DECLINED' },
];
const httpReply = (statusCode, body) => ({ statusCode, json: () => body });

/**
 * Carries one call to a provider. That lives outside the server, so a call that
 * has left goes on even if the server dies; only its answer is then lost.
 */
function reach(world, server, name, carryOut) {
  const isAlive = server.currentLife();
  if (!isAlive()) {
    return never();
  }
  const isSlow = world.strikes(`${name} slow`);
  const travel = () =>
    isSlow ? world.wait(SECOND, MINUTE) : world.wait(10, 400);

  async function thereAndBack() {
    await travel();
    if (world.strikes(`${name} down`)) {
      throw injected(`The ${name} is down`);
    }
    const answer = await carryOut();
    await travel();
    if (world.strikes(`${name} reply lost`)) {
      throw injected(`The ${name} hung up`);
    }
    return world.strikes(`${name} silent`) ? never() : answer;
  }
  return thereAndBack().finally(() => isAlive() || never());
}

function mayDieAfterCharge(world, server, tookMoney) {
  if (tookMoney && world.strikes('server killed after the charge')) {
    server.kill();
  }
}

function unreliableGateway(world, server, gateway) {
  const unreliable = call => order =>
    reach(world, server, 'gateway', async () => {
      const answer = await call(order);
      world.trace(`gateway ${call.name} ${order.orderId} ${answer?.outcome}`);
      mayDieAfterCharge(
        world,
        server,
        call !== gateway.lookup && answer?.outcome === 'PAID',
      );
      return world.strikes('gateway answers nonsense')
        ? world.random.pick(NONSENSE)
        : answer;
    });

  async function refund(order) {
    // Only money that was taken can fail to come back.
    const isRefused =
      world.strikes('refund refused') &&
      (await gateway.lookup(order)).outcome === 'PAID';
    return isRefused ? { outcome: 'REFUSED' } : gateway.refund(order);
  }

  return {
    ...gateway,
    charge: unreliable(gateway.charge),
    confirm: unreliable(gateway.confirm),
    lookup: unreliable(gateway.lookup),
    refund: unreliable(refund),
    endBillingKey: unreliable(gateway.endBillingKey),
  };
}

/** The window gateway's adapter is part of the server, so the faults strike its HTTP calls. */
export const callWindowGateway = (world, server, send, { method, url }) =>
  reach(world, server, 'gateway', async () => {
    if (url.endsWith('/cancel') && world.strikes('refund refused')) {
      return httpReply(403, { code: 'NOT_CANCELABLE_PAYMENT' });
    }
    const response = await send();
    const { status, code } = response.json();
    world.trace(`gateway ${method} ${url} ${status ?? code}`);
    mayDieAfterCharge(world, server, method === 'POST' && status === 'DONE');
    return response;
  });

function unreliableSupplier(world, server, supplier) {
  const unreliable = call => order =>
    reach(world, server, 'supplier', async () => {
      const answer = await call(order);
      world.trace(`supplier ${call.name} ${order.orderId}`);
      return world.strikes('supplier answers nonsense')
        ? world.random.pick(NONSENSE)
        : answer;
    });
  return {
    ...supplier,
    reserve: unreliable(supplier.reserve),
    issue: unreliable(supplier.issue),
    release: unreliable(supplier.release),
  };
}

/** The providers as the server reaches them. */
export const unreliableProviders = (
  world,
  server,
  { gateway, supplier, sms, issuer },
) => ({
  gateway: world.paysInWindow
    ? server.window.adapter
    : unreliableGateway(world, server, gateway),
  supplier: unreliableSupplier(world, server, supplier),
  sms: {
    send(message) {
      checkText(world, message);
      return reach(world, server, 'sms', () => sms.send(message));
    },
  },
  issuer: world.mutant.issuer?.(issuer, world) ?? issuer,
});

import { MINUTE, SECOND } from '../../core/rules/index.js';
import { never } from './clock.js';
import { injected } from './world.js';

const UNRELIABLE = {
  gateway: ['charge', 'confirm', 'lookup', 'refund'],
  supplier: ['reserve', 'issue', 'release'],
  sms: ['send'],
};

/**
 * The providers as the server reaches them. They live outside it, so a call that
 * has left goes on even if the server dies; only its answer is then lost.
 */
export function unreliableProviders(world, server, providers) {
  async function call(name, operation, order) {
    const isAlive = server.currentLife();
    if (!isAlive()) {
      return never();
    }
    const isSlow = world.strikes(`${name} slow`);
    const travel = () =>
      isSlow ? world.wait(SECOND, MINUTE) : world.wait(10, 400);

    async function carryOut() {
      await travel();
      if (world.strikes(`${name} down`)) {
        throw injected(`The ${name} is down`);
      }
      if (operation === 'refund' && world.strikes('refund refused')) {
        // Only money that was taken can fail to come back.
        if ((await providers.gateway.lookup(order)).outcome === 'PAID') {
          return { outcome: 'REFUSED' };
        }
      }
      const answer = await providers[name][operation](order);
      world.trace(`${name} ${operation} ${order.orderId} ${answer?.outcome}`);
      const tookMoney = operation !== 'lookup' && answer?.outcome === 'PAID';
      if (tookMoney && world.strikes('server killed after the charge')) {
        server.kill();
      }
      await travel();
      if (world.strikes(`${name} reply lost`)) {
        throw injected(`The ${name} hung up`);
      }
      return world.strikes(`${name} silent`) ? never() : answer;
    }

    return carryOut().finally(() => isAlive() || never());
  }

  const wrapped = Object.entries(UNRELIABLE).map(([name, operations]) => [
    name,
    {
      ...providers[name],
      ...Object.fromEntries(
        operations.map(operation => [
          operation,
          order => call(name, operation, order),
        ]),
      ),
    },
  ]);
  const issuer = world.mutant.issuer?.(providers.issuer, world);
  return { ...Object.fromEntries(wrapped), issuer: issuer ?? providers.issuer };
}

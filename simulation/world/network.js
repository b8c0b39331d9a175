import { MINUTE, SECOND } from '../../core/rules/index.js';
import { injected } from './world.js';

// The calls that take money meet the most faults.
const SPENDING = /\/pay$|^\/vouchers$|^\/payees\/.*\/(recharges|allowance)$/;

/**
 * An axios adapter that loses, delays and repeats one phone's calls.
 * `tookEffect(response)` hears of each that the server carries out, answered or not.
 */
export function createNetwork(world, server, phoneName) {
  const { clock, random } = world;
  let offlineUntil = 0;

  async function deliver(config, route, tookEffect) {
    const outcome = await server.receive(config).then(
      response => ({ response }),
      error => ({ error, response: error.response }),
    );
    const { status = 'refused', data = '' } = outcome.response ?? {};
    world.trace(`${route} → ${status} ${data}`);
    if (!outcome.error) {
      tookEffect?.(outcome.response);
    }
    return outcome;
  }

  async function carry(config, tookEffect) {
    const route = `${phoneName} ${config.method.toUpperCase()} ${config.url}`;
    const weight = SPENDING.test(config.url) ? 4 : 1;
    const strikes = fault => world.strikes(fault, weight);
    const hungUp = { error: injected('Network Error') };

    if (strikes('phone offline')) {
      offlineUntil = clock.now().getTime() + random.int(SECOND, 40 * SECOND);
    }
    await world.wait(20, 250);
    if (clock.now() < offlineUntil || strikes('call lost')) {
      return hungUp;
    }
    if (strikes('call delivered twice')) {
      const gap = random.pick([50, 2 * SECOND, 3 * MINUTE]);
      world.wait(0, gap).then(() => deliver(config, route, tookEffect));
    }
    if (strikes('call delivered late')) {
      await world.wait(config.timeout, random.pick([17 * SECOND, 2 * MINUTE]));
    }
    const outcome = await deliver(config, route, tookEffect);
    await world.wait(20, 250);
    return strikes('reply lost') ? hungUp : outcome;
  }

  return (config, tookEffect) =>
    new Promise((resolve, reject) => {
      const timer = clock.after(config.timeout, () =>
        reject(injected('Timed out')),
      );
      carry(config, tookEffect).then(({ error, response }) => {
        clock.cancel(timer);
        return error ? reject(error) : resolve(response);
      });
    });
}

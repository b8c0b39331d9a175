import { Mutex } from 'async-mutex';
import { createHttpClient } from '../../src/api/httpClient.js';
import { createMoneyFlows } from '../../src/flows/money.js';
import { checkShownWrite } from '../checks/promises.js';
import { never } from './clock.js';
import { createStorage, holdCard } from './hardware.js';
import { createNetwork } from './network.js';

/** A phone with the app's real client and flows. Only `disk` and `session` outlive a kill. */
export function createPhone(world, server, person, name) {
  const network = createNetwork(world, server, name);
  const turn = new Mutex();
  const phone = { person, disk: new Map(), session: null, intent: null };
  let app = null;
  let interrupt;
  let hasLetGo;

  function launch(session) {
    const launched = { session };

    async function mayDie(fault) {
      if (app === launched && world.strikes(fault)) {
        app = null;
        interrupt({ error: { code: 'KILLED', hasLetGo } });
      }
      return app === launched || never();
    }

    const http = createHttpClient({
      baseURL: 'https://localhost',
      getToken: () => session.token,
      getLanguage: () => 'en',
      onReachable() {},
      onSignedOut() {
        phone.session = null;
      },
      async adapter(config) {
        await mayDie('app killed at the network');
        world.intentOfKey.set(config.headers['Idempotency-Key'], phone.intent);
        const reply = network(config);
        reply.catch(() => {});
        await mayDie('app killed at the network');
        return reply.finally(() => mayDie('app killed at the network'));
      },
    });
    const client = world.mutant.client?.(http, world) ?? http;
    const storage = createStorage(world, phone.disk, mayDie, () => {
      hasLetGo = true;
    });
    const withCard = (work, { card }) => holdCard(world, card, mayDie, work);
    const flows = createMoneyFlows({
      client,
      storage,
      withCard,
      userId: session.userId,
      newKey: world.random.uuid,
      now: world.clock.now,
      onWritten: write => checkShownWrite(world, write),
    });
    return Object.assign(launched, { client, storage, withCard, flows });
  }

  /**
   * One action in the app, which is opened if need be. Resolves to `{value}` or
   * `{error}`. A KILLED error's `hasLetGo` says that the flow had cleared its
   * journal, which is the last thing it does before the answer is on the screen.
   */
  async function act(work) {
    if (!phone.session) {
      return { error: { code: 'SIGNED_OUT' } };
    }
    if (app?.session !== phone.session) {
      app = launch(phone.session);
    }
    world.actions++;
    hasLetGo = false;
    const outcome = await new Promise(resolve => {
      interrupt = resolve;
      work(app).then(
        value => resolve({ value }),
        error => resolve({ error }),
      );
    });
    if (outcome.error && !outcome.error.code) {
      world.broke('no fault of our own', outcome.error.stack);
    }
    world.trace(`${name} sees ${outcome.error?.code ?? outcome.value?.status}`);
    return outcome;
  }

  /** A person does one thing at a time on a phone. `work(act)` starts signed in. */
  phone.inHand = work =>
    turn.runExclusive(async () => {
      phone.session ??= await person.signIn();
      phone.intent = null;
      return work(act);
    });
  phone.act = work => phone.inHand(() => act(work));
  return phone;
}

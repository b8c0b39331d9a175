import { Mutex } from 'async-mutex';
import { createHttpClient } from '../../src/api/httpClient.js';
import { followingChanged, poll } from '../../src/store/money/index.js';
import { openMoneyStore } from '../../src/store/money/testing/moneyStore.js';
import { checkShownWrite } from '../checks/promises.js';
import { createWitness } from '../checks/witness.js';
import { never } from './clock.js';
import { createStorage, holdCard } from './hardware.js';
import { createNetwork } from './network.js';

/** A phone with the app's real client and follower. Only `disk` and `session` outlive a kill. */
export function createPhone(world, server, person, name) {
  const { clock, mutant, random } = world;
  const witness = createWitness(world, name);
  const network = createNetwork(world, server, name);
  const mutex = new Mutex();
  const phone = { person, disk: new Map(), session: null, intent: null };
  let app = null;
  let interrupt;
  let hasLetGo;

  function close() {
    clock.cancelAllOf(app);
    witness.appClosed();
    app = null;
  }

  const clientOf = (session, adapter) =>
    createHttpClient({
      baseURL: 'https://localhost',
      getToken: () => session.token,
      getLanguage: () => 'en',
      onReachable() {},
      onSignedOut() {
        if (phone.session === session) {
          phone.session = null;
        }
      },
      adapter,
    });

  async function launch(session) {
    const launched = (app = { session });

    async function mayDie(fault) {
      if (app === launched && world.strikes(fault)) {
        close();
        interrupt({ error: { code: 'KILLED', hasLetGo } });
      }
      return app === launched || never();
    }

    const http = clientOf(session, async config => {
      await mayDie('app killed at the network');
      const key = config.headers['Idempotency-Key'];
      if (!world.intentOfKey.has(key)) {
        world.intentOfKey.set(key, phone.intent);
      }
      const call = witness.callSent(config);
      const reply = network(config, call.tookEffect);
      reply.catch(() => {});
      await mayDie('app killed at the network');
      return reply
        .finally(() => mayDie('app killed at the network'))
        .then(call.answered);
    });
    const withCard = (work, { card }) => holdCard(world, card, mayDie, work);

    witness.appOpened(session);
    const store = await openMoneyStore({
      userId: session.userId,
      client: mutant.client?.(http, world) ?? http,
      storage: witness.watchStorage(
        createStorage(world, phone.disk, mayDie, () => (hasLetGo = true)),
      ),
      withCard,
      newKey: random.uuid,
      now: clock.now,
      onWritten: write => checkShownWrite(world, write),
      setTimeout: (fire, span) =>
        clock.after(span, () => fire().catch(world.failed), launched),
      clearTimeout: clock.cancel,
    });
    witness.watchStore(store);
    return Object.assign(launched, {
      withCard,
      run: store.dispatch,
      select: (selector, ...args) => selector(store.getState(), ...args),
      /** For calls that the follower has no part in. */
      client: clientOf(session, network),
    });
  }

  async function openAnd(work) {
    if (app?.session !== phone.session) {
      if (app) {
        close();
      }
      await launch(phone.session);
    }
    const opened = app;
    if (!opened.isInFront) {
      opened.isInFront = true;
      opened.run(followingChanged(true));
      // Home catches up as it opens. A person does not always pass it, or wait for that.
      const catchingUp =
        random.chance(0.4) && opened.run(poll()).catch(world.failed);
      await (random.chance(0.5) && catchingUp);
    }
    return work(opened);
  }

  /**
   * One action in the app, which is opened if need be. Resolves to `{value}` or
   * `{error}`. A KILLED error's `hasLetGo` says that the follower had cleared its
   * journal, which is the last thing it does before the answer is on the screen.
   */
  async function act(work) {
    if (!phone.session) {
      return { error: { code: 'SIGNED_OUT' } };
    }
    world.actions++;
    hasLetGo = false;
    const outcome = await new Promise(resolve => {
      interrupt = resolve;
      openAnd(work).then(
        value => resolve({ value }),
        error => resolve({ error }),
      );
    });
    if (outcome.error && !outcome.error.code) {
      world.failed(outcome.error);
    }
    world.trace(`${name} sees ${outcome.error?.code ?? outcome.value?.stage}`);
    return outcome;
  }

  function putAway() {
    if (app?.isInFront) {
      app.isInFront = false;
      app.run(followingChanged(false));
    }
  }

  /** A person does one thing at a time on a phone. `work(act)` starts signed in. */
  phone.inHand = work =>
    mutex.runExclusive(async () => {
      phone.session ??= await person.signIn();
      phone.intent = null;
      return work(act).finally(putAway);
    });
  phone.act = work => phone.inHand(() => act(work));
  phone.run = thunk => phone.act(({ run }) => run(thunk));
  return phone;
}

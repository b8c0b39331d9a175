import { selectItems, selectNotices } from '../../src/store/money/index.js';
import { statementsIn, subjectOf } from './statements.js';

const SPENDS = /\/pay$|^\/vouchers$|^\/payees\/.*\/recharges$/;
const ACTS = /\/(confirm|cancel|refund-as-reward)$/;

const knowNothing = () => ({
  /** For each id, a time before which whatever was heard is known to be out of date. */
  outdatedAt: new Map(),
  /** For each id, the stage that it is known to have ended at. */
  endedAt: new Map(),
  /** For each id of money known to be on its way, the key of our call that sent it. */
  moving: new Map(),
});

/**
 * Hears all that one phone hears, and judges what it shows after every step. `known`
 * is what the running app could know, and `stored` what it has had time to write.
 */
export function createWitness(world, phoneName) {
  const now = () => world.clock.now().getTime();
  const firstSentAt = new Map();
  let heard, known, stored, owner, store;
  let shownState, hasNews, launch;

  const isCurrent = ({ id, heardAt }) =>
    heardAt >= (known.outdatedAt.get(id) ?? 0);

  function outdate(knowledge, id, at) {
    const before = knowledge.outdatedAt.get(id) ?? 0;
    knowledge.outdatedAt.set(id, Math.max(before, at));
  }

  function hear(statement, askedAt) {
    const { id, stage, isFinal, isMoving, isHint } = statement;
    const all = [...(heard.get(id) ?? []), { ...statement, heardAt: now() }];
    heard.set(id, all);
    if (isHint) {
      return;
    }
    outdate(known, id, askedAt);
    if (isFinal) {
      known.endedAt.set(id, stage);
    }
    if (!isMoving) {
      known.moving.delete(id);
      stored.moving.delete(id);
    } else if (
      !known.endedAt.has(id) &&
      all.filter(isCurrent).every(one => one.isMoving)
    ) {
      known.moving.set(id, known.moving.get(id));
    }
  }

  function judgeStage(item) {
    const { id, kind, stage, unanswered, proofPending, outdated } = item;
    const shown = `${phoneName} shows ${kind} ${id} as ${stage}`;
    const ended = known.endedAt.get(id);
    const current = (heard.get(id) ?? []).filter(isCurrent);
    // Each of these is worded as what the phone itself knows, or does not know yet.
    const isOwnWord = unanswered || proofPending || outdated || id === item.key;
    if (ended && stage !== ended) {
      world.saidFalsely('a known end is not undone', `${shown}, not ${ended}`);
    } else if (!isOwnWord && !current.some(one => one.stage === stage)) {
      const stages = [...new Set(current.map(one => one.stage))];
      world.saidFalsely(
        'a stage is the latest known',
        `${shown}, not [${stages}]`,
      );
    }
    world.claims.add(item, shown);
  }

  function judgeScreens(state) {
    selectItems(state).forEach(judgeStage);
    const notices = selectNotices(state);
    for (const [id, key] of known.moving) {
      if (!notices.some(item => item.id === id || item.id === key)) {
        world.saidFalsely(
          'no payment is missing from view',
          `${phoneName} hides ${id}`,
        );
      }
    }
  }

  world.clock.afterEachStep(() => {
    const state = store?.getState();
    if (state && (hasNews || state !== shownState)) {
      shownState = state;
      hasNews = false;
      judgeScreens(state);
      if (launch.storageCalls === 0 && !launch.hasStorageFailed) {
        stored = structuredClone(known);
      }
    }
  });

  /** A phone cannot know what its storage failed to keep, or to give back. */
  function forgetWhatWasStored() {
    launch.hasStorageFailed = true;
    stored = knowNothing();
    if (!store) {
      known = knowNothing();
    }
  }

  return {
    appOpened(session) {
      if (owner !== session) {
        owner = session;
        heard ??= new Map();
        stored = knowNothing();
      }
      known = structuredClone(stored);
      launch = { storageCalls: 0, hasStorageFailed: false };
    },
    watchStore: opened => (store = opened),
    appClosed: () => (store = undefined),

    watchStorage({ getItem, setItem, removeItem }) {
      const watched =
        call =>
        async (...args) => {
          launch.storageCalls++;
          try {
            return await call(...args);
          } catch (error) {
            forgetWhatWasStored();
            throw error;
          } finally {
            launch.storageCalls--;
            hasNews = true;
          }
        };
      return {
        getItem: watched(getItem),
        setItem: watched(setItem),
        removeItem: watched(removeItem),
      };
    },

    callSent({ method, url, headers }) {
      const key = headers['Idempotency-Key'];
      const session = owner;
      const sender = launch;
      // A repeat of a key may be given the reply that was kept from its first call.
      const askedAt = (key && firstSentAt.get(key)) || now();
      firstSentAt.set(key, askedAt);
      const isPost = method === 'post';
      let hasTakenEffect = askedAt < now();

      return {
        /** The server has done it. The phone knows that it may have, even with no reply. */
        tookEffect({ data }) {
          if (hasTakenEffect || !isPost || session !== owner) {
            return;
          }
          hasTakenEffect = true;
          hasNews = true;
          const { id, stage } = subjectOf(JSON.parse(data));
          const tookNothing = stage === 'FAILED' || stage === 'UNPAID';
          const hasHeardSince = heard
            .get(id)
            ?.some(one => one.heardAt > askedAt);
          if (ACTS.test(url)) {
            // A call that came too late changed nothing, so what was heard still holds.
            hear({ id, stage, isHint: true });
          }
          const isOnDisk = !sender.hasStorageFailed && !launch.hasStorageFailed;
          const inMemory = sender === launch ? [known] : [];
          for (const knowledge of isOnDisk ? [known, stored] : inMemory) {
            if (ACTS.test(url)) {
              outdate(knowledge, id, askedAt);
            } else if (SPENDS.test(url) && !hasHeardSince && !tookNothing) {
              knowledge.moving.set(id, key);
            }
          }
        },

        answered(response) {
          hasNews = true;
          for (const statement of statementsIn(JSON.parse(response.data))) {
            hear(statement, askedAt);
          }
          return response;
        },
      };
    },
  };
}

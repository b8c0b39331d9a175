import { Mutex } from 'async-mutex';
import { flowError } from './errors.js';
import { closeKey, sendOnce } from './sendOnce.js';

const SECOND_STEPS = ['CODE', 'APPROVAL'];

const KINDS = {
  PAYMENT: {
    fetch: 'getPayment',
    isOpen: payment => payment.status === 'PENDING',
    tookMoney: payment => payment.status === 'PAID',
  },
  ORDER: {
    fetch: 'getOrder',
    isOpen: () => false,
    tookMoney: order => ['PAID', 'ISSUED'].includes(order.status),
  },
};

/**
 * Calls that take the user's money, one at a time. Each key is on disk before its
 * call and stays until the outcome is known, and nothing new is sent until then.
 */
export function createSpending({ client, journal, newKey }) {
  const turn = new Mutex();
  let busy = false;

  const fetchSubject = (kind, id) => client[KINDS[kind].fetch]({ id });
  const forget = key => journal.remove(entry => entry.key === key);

  async function note({ kind, key }, subject) {
    if (!KINDS[kind].isOpen(subject)) {
      await forget(key);
    }
    return { ...subject, kind, key };
  }

  const noReplyYet = entry => ({
    ...entry,
    status: 'PENDING',
    waitingFor: 'REPLY',
  });

  /** Where a call stands now. Rejects with its refusal if it did nothing. */
  async function check({ kind, key, id: knownId }) {
    const { subjectId, error } = knownId
      ? { subjectId: knownId }
      : await closeKey(client, key);
    if (error) {
      await forget(key);
      throw Object.assign(error, { didNothing: true });
    }
    return note({ kind, key }, await fetchSubject(kind, subjectId));
  }

  /** Checks what was left unfinished, and resolves to whatever did happen. */
  async function checkEarlier() {
    const outcomes = [];
    for (const entry of await journal.entries()) {
      if (entry.kind in KINDS) {
        const outcome = await check(entry).catch(error =>
          error.didNothing ? null : Promise.reject(error),
        );
        outcomes.push(outcome);
      }
    }
    return outcomes.filter(Boolean);
  }

  const act = async (payment, call, fields) =>
    note(
      payment,
      await sendOnce(client, {
        key: newKey(),
        send: key => client[call]({ id: payment.id, key, ...fields }),
        fetchSubject: id => fetchSubject('PAYMENT', id),
      }),
    );
  const cancel = payment => act(payment, 'cancelPayment');

  async function clearTheWay() {
    for (const found of await checkEarlier()) {
      const abandoned = SECOND_STEPS.includes(found.waitingFor);
      const earlier = abandoned ? await cancel(found) : found;
      if (KINDS[earlier.kind].isOpen(earlier)) {
        throw flowError('EARLIER_PAYMENT_OPEN', { earlier });
      }
      if (KINDS[earlier.kind].tookMoney(earlier)) {
        throw flowError('EARLIER_PAYMENT_MADE', { earlier });
      }
    }
  }

  async function send(kind, prepare) {
    await clearTheWay();
    const call = await prepare();
    const entry = { kind, key: newKey() };
    await journal.add(entry);
    try {
      const subject = await sendOnce(client, {
        key: entry.key,
        send: call,
        fetchSubject: id => fetchSubject(kind, id),
      });
      return await note(entry, subject);
    } catch (error) {
      if (error.unanswered) {
        return noReplyYet(entry);
      }
      await forget(entry.key);
      throw error;
    }
  }

  return {
    /**
     * `prepare()` resolves to the function that sends a key. Resolves to the payment
     * or order, or to a PENDING one waiting for REPLY: pass either to `check`.
     */
    async spend(kind, prepare) {
      if (busy) {
        throw flowError('ALREADY_PAYING');
      }
      busy = true;
      return turn
        .runExclusive(() => send(kind, prepare))
        .finally(() => (busy = false));
    },
    check,
    cancel,
    confirm: (payment, code) => act(payment, 'confirmPayment', { code }),
    recover: () => turn.runExclusive(checkEarlier),
  };
}

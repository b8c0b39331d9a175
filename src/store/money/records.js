import { hasEnded } from '../../../core/rules/stages.js';

// How far the money has gone by steps that are never undone.
function progressOf({ kind, stage, status, refund, paidAt }) {
  const canBePaidAgain = kind === 'RECHARGE' && stage === 'FAILED';
  if (hasEnded(stage) && !canBePaidAgain) {
    return 3;
  }
  return refund ? 2 : Number(Boolean(paidAt) || status === 'PAID');
}

/** Above 0 if `a` can only have come after `b`, below 0 if only before, or else 0. */
function compareProgress(a, b) {
  const isSettled = ({ payment }) => Number(payment.status !== 'PENDING');
  const isSamePayment = a.payment && a.payment.id === b.payment?.id;
  return (
    progressOf(a) - progressOf(b) ||
    (isSamePayment ? isSettled(a) - isSettled(b) : 0)
  );
}

const saysNothingNew = (heard, known) =>
  Object.keys(heard).every(
    name => JSON.stringify(heard[name]) === JSON.stringify(known[name]),
  );

/** Whether `GET /account` lists it. */
export const isOpen = ({ kind, stage }) =>
  !hasEnded(stage) && (kind === 'REQUEST' || stage !== 'UNPAID');

/** What a request says of the recharge that pays for it. */
function rechargeOf(request) {
  const { rechargeId, payment, stage, paidAt, refundAt, refund } = request;
  const id = rechargeId ?? payment?.rechargeId;
  return (
    id && {
      id,
      requestId: request.id,
      role: request.role,
      card: request.card,
      amount: request.amount,
      stage: payment?.status === 'FAILED' ? 'FAILED' : payment?.stage ?? stage,
      payment,
      paidAt,
      refundAt,
      refund,
      ...(payment && {
        method: payment.method,
        charged: payment.charged,
        rewardPart: payment.rewardPart,
      }),
    }
  );
}

/**
 * Takes in one recharge, request or order, unless it may be older than what is
 * known. `askedAt` is the state's revision when its call was sent: a record that
 * has changed since then gives way only to a step that is never undone.
 */
function keep(state, kind, subject, askedAt) {
  const refusal = subject.payment?.refusal ?? subject.refusal;
  const heard = {
    ...subject,
    kind,
    refusal: refusal ? { ...refusal, fromServer: true } : null,
  };
  const known = state.records[heard.id];
  if (known) {
    const overlaps = known.changedAt > askedAt;
    if (saysNothingNew(heard, known)) {
      if (!overlaps) {
        Object.assign(known, { needsFetch: false, outdated: false });
      }
      return;
    }
    const order = compareProgress(heard, known);
    if (order < 0 || (order === 0 && overlaps)) {
      known.needsFetch ||= order === 0;
      return;
    }
  }

  const isNews = known && (known.unseen || isOpen(known));
  state.records[heard.id] = {
    ...known,
    ...heard,
    changedAt: ++state.revision,
    unseen: Boolean(isNews) && kind !== 'REQUEST' && hasEnded(heard.stage),
    needsFetch: false,
    outdated: false,
  };
}

/** A reply has shown that this record has moved on, but not where to. */
export function markOutdated(state, record, askedAt) {
  if (!record.outdated && record.changedAt <= askedAt) {
    record.changedAt = ++state.revision;
    Object.assign(record, { outdated: true, needsFetch: true });
  }
}

/**
 * The same, and keeps a request and its recharge in step. `key` ties the record
 * to the journal entry of the call that made it.
 */
export function takeIn(state, kind, subject, { askedAt, key }) {
  const before = state.records[subject.id]?.stage;
  keep(state, kind, subject, askedAt);
  delete state.errors[subject.id];

  const request = state.records[subject.requestId];
  if (request && state.records[subject.id].stage !== before) {
    request.needsFetch = true;
  }

  const entry = state.journal.find(one => one.key === key);
  const isPayment = entry?.kind === 'PAYMENT';
  const recharge = kind === 'REQUEST' && rechargeOf(subject);
  if (recharge) {
    const known = state.records[recharge.id];
    const isWanted = known
      ? known.stage !== recharge.stage
      : isPayment || isOpen(recharge);
    if (isWanted) {
      keep(state, 'RECHARGE', recharge, askedAt);
      state.records[recharge.id].createdAt ??= recharge.paidAt ?? entry?.at;
      state.records[recharge.id].needsFetch = true;
    }
    // A request has one open payment at a time, so any earlier one has ended.
    for (const earlier of Object.values(state.records)) {
      const { id, requestId, payment } = earlier;
      if (
        requestId === subject.id &&
        id !== recharge.id &&
        payment?.status === 'PENDING'
      ) {
        markOutdated(state, earlier, askedAt);
      }
    }
  }

  if (entry) {
    const record = state.records[(isPayment && recharge?.id) || subject.id];
    record.unseen = record.kind !== 'REQUEST' && hasEnded(record.stage);
    record.key = key;
  }
}

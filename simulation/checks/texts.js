import { fitForCarriers } from '../../server/providers/sms/encoding.js';

const BEING_SENT = 'select name, about, text from outbox where phone = $1';

const request = holds => ({
  select: 'select * from requests where id = $1',
  holds,
});
const recharge = holds => ({
  select: 'select * from recharges where id = coalesce($1, id)',
  holds: (row, world) => holds(world.facts.ofRecharge(row.id), row, world),
});
const order = holds => ({
  select: 'select * from orders where id = $1',
  holds: (row, world, text) => holds(world.facts.ofOrder(row.id), text),
});

const stillAsking = request(
  (row, { clock }) => row.status === 'SENT' && row.expires_at > clock.now(),
);
const endedBy = reason => request(row => row.reason === reason);
const waitingForItsCard = recharge(
  (facts, row, { clock }) =>
    facts.wasPaid &&
    !facts.isWritten &&
    !row.refund_reason &&
    row.refund_at > clock.now(),
);
const loaded = recharge(facts => facts.isWritten);
const refunded = (also = () => true) =>
  recharge(
    (facts, row) =>
      facts.wasPaid &&
      facts.isBack &&
      !facts.isWritten &&
      row.status === 'REFUNDED' &&
      also(row),
  );
const byAllowance = recharge((facts, row) => facts.wasPaid && row.by_allowance);
const itsCode = order(
  (facts, text) => facts.wasPaid && text.includes(facts.code),
);

/** For each text, what must be so of the row that it is about. */
const MEANINGS = {
  request: stillAsking,
  reminder: stillAsking,
  allowanceFailed: stillAsking,
  requestDeclined: endedBy('DECLINED'),
  youDeclined: endedBy('DECLINED'),
  requestWithdrawn: endedBy('WITHDRAWN'),
  requestExpired: endedBy('TIMED_OUT'),
  requestClosed: endedBy('ACCOUNT_DELETED'),
  requestPaid: waitingForItsCard,
  youPaid: waitingForItsCard,
  rechargeSent: waitingForItsCard,
  allowanceUsed: byAllowance,
  allowanceLastUsed: byAllowance,
  loadedForThem: loaded,
  reviewLoaded: loaded,
  refunded: refunded(),
  returnedToPayer: refunded(),
  notLoadedInTime: refunded(row => row.refund_reason === 'NOT_LOADED'),
  cancelledByPayer: refunded(row => row.refund_by === 'PAYER'),
  refundRefused: recharge((facts, row) => row.refund_reason && !facts.isBack),
  reviewNotCharged: recharge(facts => !facts.wasPaid),
  reviewReversed: recharge(facts => facts.isBack),
  gift: itsCode,
  voucher: itsCode,
  orderNotCharged: order(facts => !facts.wasPaid),
  orderRefunded: order(facts => facts.isBack),
  orderRepaid: order(facts => facts.isBack),
};

/** Judges a text at the moment that the server hands it to the SMS provider. */
export function checkText(world, { to, text }) {
  const { query } = world.server;
  const amount = /KRW ([\d,]+)/.exec(text)?.[1].replaceAll(',', '');

  function isTrue({ name, about }) {
    const { select, holds } = MEANINGS[name];
    return query(select, [about]).rows.some(
      row =>
        Number(amount ?? row.amount) === row.amount && holds(row, world, text),
    );
  }
  const queued = query(BEING_SENT, [to]).rows.filter(
    row => fitForCarriers(row.text).text === text,
  );
  world.statements++;
  if (!queued.some(row => row.name in MEANINGS && isTrue(row))) {
    world.saidFalsely(
      'a text is true when sent',
      `${queued[0]?.about} ${text}`,
    );
  }
}

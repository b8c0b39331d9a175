import { won } from '../../i18n';
import i18n from '../../i18n';
import { formatDateTime } from '../../utils/dates';
import { labelOf } from '../Recharge/looks';

const say = (key, values) => i18n.t(`requests.${key}`, values);

const TONES = {
  SENT: 'pending',
  PAID: 'info',
  LOADED: 'success',
  DECLINED: 'error',
  EXPIRED: 'neutral',
};

/** StatusBadge's props. */
export const badgeOf = ({ status, reason, paying }) => ({
  tone: TONES[status],
  label: paying
    ? say('paying')
    : i18n.t([`requests.endings.${reason}`, `rules.requestStatuses.${status}`]),
});

/** Why it ended, said as "you" where the reader did it or got the money back. */
export const reasonOf = ({ reason, role }) =>
  reason &&
  i18n.t([
    `requests.ownReasons.${role}.${reason}`,
    `rules.requestReasons.${reason}`,
  ]);

/** DetailRows' rows for a payer: `who` asked, and for which card. */
export const partiesOf = (request, who) => [
  { label: say('checkout.for'), value: who },
  { label: say('checkout.card'), value: labelOf(request) },
];

/** Rounded down, so that it never promises time that is not there. */
export function timeLeft(seconds) {
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (hours > 0) {
    return say('left.hours', { hours });
  }
  return minutes > 0 ? say('left.minutes', { minutes }) : say('left.moments');
}

/** One line on where a request stands, for a list. */
export function standingOf(request) {
  const { status, role, paying, secondsLeft } = request;
  if (status === 'SENT') {
    return paying ? say('line.paying') : timeLeft(secondsLeft);
  }
  return reasonOf(request) ?? say(`line.${status}.${role}`);
}

export const shareWords = ({ amount, link }) =>
  say('shareText', { amount: won(amount), link });

/** Timeline's steps: what has happened, then what is still to come. */
export function stepsOf(request) {
  const { status, reason, createdAt, remindedAt, paidAt, endedAt } = request;
  const { role, expiresAt, refundAt, paying } = request;
  const past = (name, at, state = 'done') =>
    at && { title: say(`steps.${name}`), time: formatDateTime(at), state };
  const current = (name, deadline) => ({
    title: say(`steps.${name}`),
    note: deadline && say(`steps.${name}By`, { at: formatDateTime(deadline) }),
    state: 'current',
  });
  const rest = {
    SENT: () => [
      paying ? current('paying') : current('toPay', expiresAt),
      { title: say('steps.ahead'), state: 'ahead' },
    ],
    PAID: () => [current('toLoad', refundAt)],
    LOADED: () => [past('LOADED', endedAt)],
  }[status];
  return [
    past(role === 'PAYER' ? 'received' : 'SENT', createdAt),
    past('reminded', remindedAt),
    past('PAID', paidAt),
    ...(rest?.() ?? [past(reason, endedAt, 'stopped')]),
  ].filter(Boolean);
}

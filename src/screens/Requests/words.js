import { SECOND } from '../../../core/rules/index.js';
import i18n from '../../i18n';
import { formatDateTime } from '../../utils/dates';

const say = (key, values) => i18n.t(`requests.${key}`, values);

/** How each stage is drawn. One with an `icon` still waits for something. */
export const LOOKS = {
  UNPAID: { tone: 'pending', icon: 'timer-sand' },
  NEEDS_USER: { tone: 'pending', icon: 'timer-sand' },
  CHECKING: { tone: 'pending', icon: 'timer-sand' },
  FAILED: { tone: 'neutral' },
  READY: { tone: 'info', icon: 'cellphone-nfc' },
  UNCONFIRMED: { tone: 'pending', icon: 'help-circle-outline' },
  LOADED: { tone: 'success' },
  REFUNDING: { tone: 'pending', icon: 'undo-variant' },
  REFUNDED: { tone: 'neutral' },
  IN_REVIEW: { tone: 'pending', icon: 'headset' },
};

/** StatusBadge's props. */
export const badgeOf = ({ stage, reason, outdated }) => ({
  tone: reason === 'DECLINED' ? 'error' : LOOKS[stage].tone,
  label: say(
    outdated ? 'outdated' : `badges.${stage === 'FAILED' ? reason : stage}`,
  ),
});

function refundCause({ role, refund }) {
  const topic = `requests.refunds.${role}`;
  return i18n.t([
    `${topic}.${refund?.reason}_BY_${refund?.by}`,
    `${topic}.${refund?.reason}`,
    'requests.refunds.other',
  ]);
}

/** Where a request stands, as its reader's side is told: {title, message}. */
export function standingOf(request) {
  const { role, stage, reason, proofPending } = request;
  if (request.outdated) {
    return { title: say('outdated') };
  }
  if (stage === 'UNPAID') {
    return { title: timeLeft(request) };
  }
  if (stage === 'FAILED') {
    return {
      title: i18n.t([
        `requests.ownReasons.${role}.${reason}`,
        `rules.requestReasons.${reason}`,
      ]),
    };
  }
  const topic = proofPending ? 'confirming' : `stages.${role}.${stage}`;
  const isRefund = ['REFUNDING', 'REFUNDED'].includes(stage);
  return {
    title: say(`${topic}.title`),
    message: isRefund ? refundCause(request) : say(`${topic}.message`),
  };
}

/** Rounded down, so that it never promises time that is not there. */
export function timeLeft({ secondsLeft, expiresAt }) {
  // The server's count may have been heard long ago, if the phone is offline.
  const seconds = Math.min(
    secondsLeft,
    (new Date(expiresAt) - Date.now()) / SECOND,
  );
  if (seconds < 0) {
    return say('left.none');
  }
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (hours > 0) {
    return say('left.hours', { hours });
  }
  return minutes > 0 ? say('left.minutes', { minutes }) : say('left.moments');
}

const step = (name, state, at) => ({
  title: say(`steps.${name}`),
  time: at && formatDateTime(at),
  state,
});

const stepDue = (name, deadline) => ({
  ...step(name, 'current'),
  note: deadline && say(`deadlines.${name}`, { at: formatDateTime(deadline) }),
});

function lastSteps({ stage, reason, expiresAt, refundAt, endedAt }) {
  switch (stage) {
    case 'UNPAID':
      return [stepDue(stage, expiresAt), step('ahead', 'ahead')];
    case 'NEEDS_USER':
    case 'CHECKING':
      return [step('paying', 'current'), step('ahead', 'ahead')];
    case 'READY':
      return [stepDue(stage, refundAt)];
    case 'LOADED':
      return [step(stage, 'done', endedAt)];
    case 'REFUNDED':
      return [step(stage, 'stopped', endedAt)];
    case 'FAILED':
      return [step(reason, 'stopped', endedAt)];
    default:
      return [step(stage, 'current')];
  }
}

/** Timeline's steps: what has happened, then what is still to come. */
export function stepsOf(request) {
  const { role, createdAt, remindedAt, paidAt, byAllowance } = request;
  return [
    step(role === 'PAYER' ? 'received' : 'sent', 'done', createdAt),
    request.reminderText === 'SENT' && step('reminded', 'done', remindedAt),
    paidAt && step(byAllowance ? 'paidByAllowance' : 'paid', 'done', paidAt),
    ...lastSteps(request),
  ].filter(Boolean);
}

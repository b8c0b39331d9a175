import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { maskCardNumber } from '../../core/rules/index.js';
import { selectCard } from '../store/cards';
import { selectOnline } from '../store/device';
import { cardLabel, cardTypeName } from './cardWords';
import { useOtherName } from './contacts';
import { errorText } from './errorText';

const LOOKS = {
  UNPAID: { tone: 'info', icon: 'timer-sand' },
  CODE: { tone: 'pending', icon: 'message-lock-outline' },
  APPROVAL: { tone: 'pending', icon: 'cellphone-check' },
  CHECKING: { tone: 'pending', icon: 'timer-sand' },
  CANCELLING: { tone: 'pending', icon: 'timer-sand' },
  OUTDATED: { tone: 'pending', icon: 'timer-sand' },
  LAPSED: { tone: 'pending', icon: 'timer-sand' },
  FAILED: { tone: 'error', icon: 'close-thick' },
  READY: { tone: 'pending', icon: 'cellphone-nfc' },
  UNCONFIRMED: { tone: 'pending', icon: 'help-circle-outline' },
  ON_CARD: { tone: 'pending', icon: 'cloud-upload-outline' },
  LOADED: { tone: 'success', icon: 'check-bold' },
  ISSUING: { tone: 'pending', icon: 'gift-outline' },
  ISSUED: { tone: 'success', icon: 'gift-outline' },
  REFUNDING: { tone: 'pending', icon: 'undo-variant' },
  REFUNDED: { tone: 'info', icon: 'undo-variant' },
  IN_REVIEW: { tone: 'pending', icon: 'headset' },
};

// A payer has nothing left to do, so theirs does not call for attention.
const PAID_FOR_ANOTHER = { tone: 'info', icon: 'check-bold' };

/** The key that an Item is worded under: its stage, or the finer thing that is known. */
function topicOf(item, online) {
  const { stage, outdated, proofPending, unanswered, payment, refundAt } = item;
  if (proofPending) {
    return 'ON_CARD';
  }
  if (outdated) {
    return 'OUTDATED';
  }
  const isCancelling = stage === 'CHECKING' && payment?.cancelling;
  if (isCancelling || unanswered === 'CANCEL' || unanswered === 'REFUND') {
    return 'CANCELLING';
  }
  // Online the server says so itself, by a clock that we can trust.
  if (!online && stage === 'READY' && new Date(refundAt) < new Date()) {
    return 'LAPSED';
  }
  return stage === 'NEEDS_USER' ? payment.waitingFor : stage;
}

/** A recharge's or a request's card, by its nickname if it is `saved` on this phone. */
export const labelOf = ({ card }, saved) =>
  saved
    ? cardLabel(saved)
    : [
        card.type && cardTypeName(card.type),
        card.number ? maskCardNumber(card.number) : card.masked,
      ]
        .filter(Boolean)
        .join(' ');

function refundNote(t, { stage, role, refund, rewardPart, charged }) {
  const { reason, by, route, canTakeAsReward } = refund;
  const say = (key, values) => t(`recharge.refund.${key}`, values);
  const isMine = by === (role === 'REQUESTER' ? 'OWNER' : 'PAYER');
  const why =
    reason === 'CANCELLED'
      ? say(`cancelled.${isMine ? 'ME' : by ?? 'UNKNOWN'}`)
      : say(`reasons.${reason}`);
  if (canTakeAsReward) {
    return [why, say('refused')];
  }
  if (stage === 'IN_REVIEW') {
    return [why, say('inReview')];
  }
  if (role === 'REQUESTER') {
    return [why, say(`toPayer.${stage}`)];
  }
  if (charged === 0 || route === 'REWARD_CASH') {
    return [why, say(`asReward.${stage}`)];
  }
  return [
    why,
    say(route === 'OUTSIDE' ? 'outside' : `toMethod.${stage}`),
    rewardPart > 0 && say('rewardPart', { amount: rewardPart }),
  ];
}

/**
 * How a recharge's or an order's Item is shown: { topic, tone, icon, badge, title,
 * note }, with its `card`, its payment `method` and the other person, `who`.
 */
export function useMoneyWords(item) {
  const { t } = useTranslation();
  const saved = useSelector(state => selectCard(state, item.card?.number));
  const who = useOtherName(item);
  const { kind, role, refund, refusal, method, name } = item;
  const topic = topicOf(item, useSelector(selectOnline));
  const card = item.card && labelOf(item, saved);
  const say = part =>
    t(`recharge.${kind === 'ORDER' ? 'orders' : 'stages'}.${topic}.${part}`, {
      context: role,
      card,
      name: name ?? t('recharge.orders.unnamed'),
    });

  let notes = [say('note')];
  if (refund && ['REFUNDING', 'REFUNDED', 'IN_REVIEW'].includes(topic)) {
    notes = refundNote(t, item);
  } else if (refusal && ['FAILED', 'REFUNDED'].includes(topic)) {
    // Only this refusal's message does not say where the money went.
    const isSoldOut = topic === 'REFUNDED' && refusal.code === 'SOLD_OUT';
    notes = [
      errorText(refusal),
      isSoldOut && t('recharge.refund.asReward.REFUNDED'),
    ];
  }

  return {
    topic,
    ...(topic === 'READY' && role === 'PAYER'
      ? PAID_FOR_ANOTHER
      : LOOKS[topic]),
    badge: kind !== 'ORDER' && say('badge'),
    title: say('title'),
    note: notes.filter(Boolean).join(' '),
    card,
    who,
    method: method && role !== 'REQUESTER' && t(`rules.methods.${method}`),
  };
}

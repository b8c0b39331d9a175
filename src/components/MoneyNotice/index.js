import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { won } from '../../i18n';
import {
  acknowledge,
  awaitsCard,
  isPlaceholder,
} from '../../store/money/index.js';
import { formatDateTime } from '../../utils/dates';
import { useMoneyWords } from '../../utils/moneyWords';
import Notice from '../Notice';

/** The one thing to do about an Item: its label's key, and the route with its params. */
function nextStep(item, asksForCard) {
  const { id, kind, stage, refund, outdated } = item;
  if (stage === 'FAILED' && item.unseen) {
    return ['common.ok'];
  }
  if (isPlaceholder(item)) {
    return [];
  }
  if (stage === 'IN_REVIEW' && !refund?.canTakeAsReward) {
    return ['recharge.support', 'Support'];
  }
  if (kind === 'ORDER') {
    return awaitsCard(item)
      ? ['recharge.load.again', 'Order', { id }]
      : [
          'recharge.banners.see',
          stage === 'ISSUED' ? 'Vouchers' : 'Order',
          { id },
        ];
  }
  if (stage === 'NEEDS_USER' && !outdated) {
    return ['recharge.paying.resume', 'FinishPayment', { id }];
  }
  return asksForCard
    ? ['recharge.loadNow', 'Load', { id }]
    : ['recharge.banners.see', 'Recharges', { id }];
}

/**
 * Where a recharge's or an order's money is, with its amount, method and time.
 * `open(route, params)` goes to a screen. With a `title`, the usual one moves down.
 */
export default function MoneyNotice({ item, open, title, testID }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const words = useMoneyWords(item);
  const { topic, card, method, who } = words;
  const { id, kind, role, amount, refundAt, paidAt, createdAt } = item;
  const asksForCard =
    kind === 'RECHARGE' && awaitsCard(item) && topic !== 'LAPSED';
  const [label, route, params] = nextStep(item, asksForCard);

  const say = part =>
    t(`recharge.banners.${topic}.${part}`, {
      amount,
      card,
      when: refundAt && formatDateTime(refundAt),
    });
  const headline = asksForCard
    ? say('title')
    : [words.title, amount && won(amount)].filter(Boolean).join(' · ');
  const at = paidAt ?? createdAt;
  const facts = [
    who && t(`recharge.banners.other.${role}`, { who }),
    method,
    item.payWith === 'REWARD_CASH' && t('rules.methods.REWARD_CASH'),
    item.payWith === 'CARD' && card,
    at && formatDateTime(at),
  ];
  const lines = [
    title && headline,
    asksForCard ? say('message') : words.note,
    facts.filter(Boolean).join(' · '),
  ];

  function onPress() {
    dispatch(acknowledge(id));
    if (route) {
      open(route, params);
    }
  }

  return (
    <Notice
      tone={topic === 'FAILED' ? 'gold' : words.tone}
      icon={words.icon}
      title={title ?? headline}
      message={lines.filter(Boolean).join('\n')}
      action={label && { label: t(label), onPress }}
      testID={testID}
    />
  );
}

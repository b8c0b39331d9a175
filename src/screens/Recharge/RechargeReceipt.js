import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice, OfflineBanner, Receipt } from '../../components';
import { useRecharge } from '../../hooks/useFollowed';
import { won } from '../../i18n';
import { selectNfc, selectOnline } from '../../store/device';
import { awaitsCard } from '../../store/money/index.js';
import { selectService } from '../../store/server/session';
import { formatDateTime } from '../../utils/dates';
import { errorText } from '../../utils/errorText';
import { useMoneyWords } from '../../utils/moneyWords';
import useRechargeButtons from './useRechargeButtons';

/** The live receipt of a recharge, at any stage, with what can be done about it. */
export default function RechargeReceipt({ id, ...receipt }) {
  const { item } = useRecharge(id);
  return item ? <ReceiptOf recharge={item} {...receipt} /> : null;
}

function rowsOf(t, recharge, { topic, card, method, who }, business) {
  const { role, payment, rewardPart, refund, paidAt } = recharge;
  const row = (name, value, more) =>
    value && { label: t(`recharge.rows.${name}`), value, ...more };
  const timeRow = (name, instant) =>
    row(name, instant && formatDateTime(instant), { instant });
  const wonIfKnown = amount => Number.isInteger(amount) && won(amount);
  const isOnCard = topic === 'LOADED' || topic === 'ON_CARD';
  const iPaid = role !== 'REQUESTER' && paidAt;
  return [
    row('newBalance', isOnCard && wonIfKnown(recharge.balanceAfter), {
      strong: true,
    }),
    row('paidFor', role === 'PAYER' && who),
    row('card', card),
    row(
      'paidBy',
      role === 'REQUESTER' && (who ?? t('recharge.rows.someoneElse')),
    ),
    row('method', [method, payment?.label].filter(Boolean).join(' · ')),
    row('reward', iPaid && rewardPart > 0 && won(-rewardPart)),
    row('charged', iPaid && wonIfKnown(recharge.charged)),
    row('remainder', !refund && wonIfKnown(payment?.certificateRemainder)),
    timeRow('refundAt', topic === 'READY' && recharge.refundAt),
    timeRow('paidAt', refund?.doneAt && paidAt),
    row('reference', recharge.paymentRef),
    row('seller', iPaid && business?.name),
    row('sellerNumber', iPaid && business?.registrationNumber),
  ];
}

function ReceiptOf({ recharge, onClose, onLeave = onClose, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const nfc = useSelector(selectNfc);
  const { business } = useSelector(selectService);
  const words = useMoneyWords(recharge);
  const buttons = useRechargeButtons(recharge);
  const { id, role, stage, refund, loadedAt, paidAt, createdAt } = recharge;
  const { topic } = words;

  const goTo = (name, params) => () => {
    onLeave();
    navigation.navigate(name, params);
  };
  const needsUser = topic === 'CODE' || topic === 'APPROVAL';
  const done = { label: t('common.done'), onPress: () => onClose() };
  const actions = [
    topic === 'READY' && role === 'PAYER' && done,
    awaitsCard(recharge) &&
      topic !== 'LAPSED' && {
        label: t('recharge.loadNow'),
        icon: 'cellphone-nfc',
        disabled: !online || nfc === 'UNSUPPORTED',
        onPress: goTo('Load', { id }),
      },
    needsUser && {
      label: t('recharge.paying.resume'),
      disabled: !online,
      onPress: goTo('FinishPayment', { id }),
    },
    (needsUser || (topic === 'CHECKING' && !recharge.unanswered)) &&
      buttons.cancelPayment,
    topic === 'READY' && buttons.refund,
    refund?.canTakeAsReward &&
      topic === stage && { ...buttons.takeAsReward, kind: 'primary' },
    topic === 'IN_REVIEW' && {
      kind: 'outline',
      label: t('recharge.support'),
      onPress: goTo('Support'),
    },
  ].filter(Boolean);

  return (
    <Receipt
      visible
      canShare={stage === 'LOADED' || stage === 'REFUNDED' || topic === 'READY'}
      tone={words.tone}
      icon={words.icon}
      title={words.title}
      amount={recharge.amount}
      date={refund?.doneAt ?? loadedAt ?? paidAt ?? createdAt}
      rows={rowsOf(t, recharge, words, business)}
      note={words.note}
      actions={actions.length > 0 ? actions : [done]}
      onClose={() => onClose()}
    >
      {(actions.length > 0 || topic !== stage) && <OfflineBanner />}
      {buttons.error && (
        <Notice tone="error" message={errorText(buttons.error)} />
      )}
      {children}
    </Receipt>
  );
}

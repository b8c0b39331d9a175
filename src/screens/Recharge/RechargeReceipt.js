import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { awaitsTap } from '../../../core/rules/index.js';
import { won } from '../../i18n';
import { confirm, Notice, OfflineBanner, Receipt } from '../../components';
import { selectCard } from '../../store/cards';
import { selectNfc, selectOnline } from '../../store/device';
import { money } from '../../store/server/account';
import { rechargeReturned } from '../../store/server/recharges';
import { formatDateTime } from '../../utils/dates';
import { errorText } from '../../utils/errorText';
import { labelOf, lookOf } from './looks';
import useRecharge from './useRecharge';

const ROLE_SUFFIXES = { SELF: '', PAYER: 'Payer', REQUESTER: 'Requester' };

/** The live receipt of a recharge, in any state, with what can be done about it. */
export default function RechargeReceipt({ id, known, ...receipt }) {
  const { recharge } = useRecharge(id, { known });
  return recharge ? <ReceiptOf recharge={recharge} {...receipt} /> : null;
}

function rowsOf(t, recharge, card, state) {
  const {
    role,
    payment,
    rewardPart,
    charged,
    balanceAfter,
    refundAt,
    refund,
    paymentRef,
  } = recharge;
  const row = (name, value, more) =>
    value && { label: t(`recharge.rows.${name}`), value, ...more };
  const wonIfKnown = amount => Number.isInteger(amount) && won(amount);
  const iPaid = role !== 'REQUESTER';
  const wasPaid = iPaid && recharge.paidAt;
  return [
    row('newBalance', state === 'LOADED' && wonIfKnown(balanceAfter), {
      strong: true,
    }),
    row('card', labelOf(recharge, card)),
    row('paidBy', !iPaid && t('recharge.rows.someoneElse')),
    iPaid && {
      label: t('payment.method.label'),
      value: t(`rules.methods.${recharge.method}`),
    },
    wasPaid &&
      rewardPart > 0 && {
        label: t('payment.reward.title'),
        value: won(-rewardPart),
      },
    row('charged', wasPaid && wonIfKnown(charged)),
    row('remainder', !refund && wonIfKnown(payment?.certificateRemainder)),
    row('refundAt', state === 'PAID' && formatDateTime(refundAt)),
    row('paidAt', refund?.doneAt && formatDateTime(recharge.paidAt)),
    row('reference', paymentRef),
  ];
}

function ReceiptOf({ recharge, onClose, onLeave = onClose, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const nfc = useSelector(selectNfc);
  const card = useSelector(state => selectCard(state, recharge.card.number));
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);
  const { id, amount, payment, role, rewardPart } = recharge;
  const { state, tone, icon } = lookOf(recharge);
  const words = `recharge.states.${state}`;

  const cancelling = (topic, cancel) => ({
    kind: 'outline',
    label: t(`${topic}.action`),
    busy,
    disabled: !online,
    async onPress() {
      const sure = await confirm({
        tone: 'pending',
        icon: 'undo-variant',
        title: t(`${topic}.title`),
        message: t(`${topic}.message`, { amount: won(amount) }),
        confirmLabel: t(`${topic}.action`),
        cancelLabel: t(`${topic}.keep`),
      });
      if (sure) {
        setBusy(true);
        setError(null);
        await cancel().catch(setError);
        setBusy(false);
      }
    },
  });
  const refund = async () =>
    dispatch(rechargeReturned(await dispatch(money('cancelRecharge', { id }))));
  const giveUp = () =>
    dispatch(money('cancelPayment', { ...payment, kind: 'PAYMENT' }));
  const goTo = (name, params) => () => {
    onLeave();
    navigation.navigate(name, params);
  };

  const done = { label: t('common.done'), onPress: () => onClose() };
  const actions = [
    state === 'PAID' && role === 'PAYER' && done,
    awaitsTap(recharge) &&
      role !== 'PAYER' && {
        label: t('recharge.loadNow'),
        icon: 'cellphone-nfc',
        disabled: busy || !online || nfc === 'UNSUPPORTED',
        onPress: goTo('Load', { id }),
      },
    state === 'PAID' && cancelling('recharge.cancel', refund),
    state === 'CREATED' && payment && cancelling('payment.cancel', giveUp),
    state === 'OPERATOR' && {
      kind: 'outline',
      label: t('recharge.support'),
      onPress: goTo('Support'),
    },
  ].filter(Boolean);
  const wording = part =>
    t([`${words}.${part}${ROLE_SUFFIXES[role]}`, `${words}.${part}`]);
  const refundsReward =
    recharge.refund && role !== 'REQUESTER' && rewardPart > 0;
  const notes = [
    (state === 'FAILED' && payment?.refusal?.message) || wording('note'),
    refundsReward && t('recharge.rewardBack', { amount: won(rewardPart) }),
  ];

  return (
    <Receipt
      visible
      tone={tone}
      icon={icon}
      title={wording('title')}
      amount={amount}
      date={
        recharge.refund?.doneAt ??
        recharge.loadedAt ??
        recharge.paidAt ??
        recharge.createdAt
      }
      rows={rowsOf(t, recharge, card, state)}
      note={notes.filter(Boolean).join(' ')}
      actions={actions.length > 0 ? actions : [done]}
      onClose={() => onClose()}
    >
      {actions.length > 0 && <OfflineBanner />}
      {error && <Notice tone="error" message={errorText(error)} />}
      {children}
    </Receipt>
  );
}

import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { awaitsTap } from '../../../core/rules/index.js';
import { won } from '../../i18n';
import { Notice } from '../../components';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectCard } from '../../store/cards';
import { recover } from '../../store/server/account';
import {
  outcomeTold,
  selectFound,
  selectWaiting,
} from '../../store/server/session';
import { formatDateTime } from '../../utils/dates';
import useEvery from '../../utils/useEvery';
import { labelOf, lookOf } from '../Recharge/looks';

const MOST_SHOWN = 2;
const ASK_EVERY_MS = 5000;

/** Every won that has left the user and not come to rest, and news of what has. */
export default function MoneyBanners() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const open = useMoneyAction();
  const focused = useIsFocused();
  const { recharges, orders } = useSelector(selectWaiting);
  const found = useSelector(selectFound);

  useFocusEffect(
    useCallback(() => {
      dispatch(recover());
    }, [dispatch]),
  );
  const beingChecked = [...recharges, ...orders, ...found].some(
    ({ status, productId }) =>
      productId ? status === 'PAID' : ['CREATED', 'PENDING'].includes(status),
  );
  useEvery(focused && beingChecked && ASK_EVERY_MS, () => dispatch(recover()));

  // A payment with no reply yet does not know its recharge, which says the same.
  const hasOwnBanner = ({ id, rechargeId }) =>
    id
      ? [...recharges, ...orders].some(one => [id, rechargeId].includes(one.id))
      : recharges.some(({ status }) => status === 'CREATED');
  const more = recharges.length - MOST_SHOWN;

  return (
    <>
      {found
        .filter(
          outcome => outcome.status === 'FAILED' || !hasOwnBanner(outcome),
        )
        .map(outcome => (
          <FoundBanner key={outcome.key} outcome={outcome} open={open} />
        ))}
      {recharges.slice(0, MOST_SHOWN).map(recharge => (
        <RechargeBanner key={recharge.id} recharge={recharge} open={open} />
      ))}
      {more > 0 && (
        <Notice
          tone="pending"
          title={t('recharge.banners.more', { number: more })}
          action={{ label: t('home.seeAll'), onPress: () => open('Recharges') }}
        />
      )}
      {orders.map(order => (
        <OrderBanner key={order.id} order={order} open={open} />
      ))}
    </>
  );
}

function RechargeBanner({ recharge, open }) {
  const { t } = useTranslation();
  const card = useSelector(state => selectCard(state, recharge.card.number));
  const { id, refundAt } = recharge;
  const { state, icon } = lookOf(recharge);
  const amount = won(recharge.amount);
  const facts = {
    amount,
    card: labelOf(recharge, card),
    when: refundAt && formatDateTime(refundAt),
  };
  const words = awaitsTap(recharge)
    ? {
        title: t(`recharge.banners.${state}.title`, facts),
        message: t(`recharge.banners.${state}.message`, facts),
        action: {
          label: t('recharge.loadNow'),
          onPress: () => open('Load', { id }),
        },
      }
    : {
        title: `${t(`recharge.states.${state}.title`)} · ${amount}`,
        message: t(`recharge.states.${state}.note`),
        action: {
          label: t('recharge.banners.see'),
          onPress: () => open('Recharges', { id }),
        },
      };
  return <Notice tone="pending" icon={icon} testID="money-banner" {...words} />;
}

function OrderBanner({ order, open }) {
  const { t } = useTranslation();
  const needsCard = order.status === 'DEBITING' && !order.withOperator;
  const topic = `recharge.banners.${needsCard ? 'debit' : 'voucher'}`;
  const words = order.withOperator
    ? { title: t('recharge.states.OPERATOR.title'), message: order.name }
    : {
        title: t(`${topic}.title`),
        message: t(`${topic}.message`, { name: order.name }),
      };
  return (
    <Notice
      tone="pending"
      icon="gift-outline"
      testID="money-banner"
      action={{
        label: t(needsCard ? 'recharge.load.again' : 'recharge.banners.see'),
        onPress: () => open(needsCard ? 'Scan' : 'Vouchers'),
      }}
      {...words}
    />
  );
}

const NEWS = {
  PENDING: ['PENDING', 'pending'],
  PAID: ['MADE', 'success'],
  ISSUED: ['MADE', 'success'],
};

function FoundBanner({ outcome, open }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [news, tone] = NEWS[outcome.status] ?? ['FAILED', 'gold'];
  const told = () => dispatch(outcomeTold(outcome.key));
  function see() {
    told();
    open(outcome.kind === 'ORDER' ? 'Vouchers' : 'Recharges', {
      id: outcome.rechargeId,
    });
  }
  const actions = {
    MADE: { label: t('recharge.banners.see'), onPress: see },
    FAILED: { label: t('common.ok'), onPress: told },
  };
  return (
    <Notice
      tone={tone}
      testID="money-banner"
      title={t(`recharge.banners.found.${news}.title`)}
      message={
        outcome.refusal?.message ?? t(`recharge.banners.found.${news}.message`)
      }
      action={actions[news]}
    />
  );
}

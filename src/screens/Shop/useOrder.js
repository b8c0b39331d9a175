import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectCard } from '../../store/cards';
import { money } from '../../store/server/account';

const ASK_EVERY_MS = 2000;

export const needsCard = order =>
  ['RESERVED', 'DEBITING'].includes(order.status) && !order.withOperator;

/** Follows an order to its end, waiting for its card when that is the next step. */
export default function useOrder(placed) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const [order, setOrder] = useState(placed);
  const [hold, setHold] = useState({ wanted: true });
  const card = useSelector(state => selectCard(state, order.card?.number));
  const holding = focused && hold.wanted && needsCard(order);
  const following = !holding && !['ISSUED', 'CANCELLED'].includes(order.status);

  const debit = useEffectEvent(signal => {
    const tap = { aid: card.aid, signal, prompt: t('shop.order.hold') };
    dispatch(money('debit', order, tap)).then(
      next => {
        setOrder(next);
        setHold({});
      },
      error => signal.aborted || setHold({ error }),
    );
  });
  useEffect(() => {
    const controller = new AbortController();
    if (holding) {
      debit(controller.signal);
    }
    return () => controller.abort();
  }, [holding]);

  const check = useEffectEvent(() =>
    dispatch(money('check', { ...order, kind: 'ORDER' })).catch(refusal =>
      refusal.didNothing ? { ...order, status: 'CANCELLED', refusal } : order,
    ),
  );
  useEffect(() => {
    let timer;
    let stopped = !following;
    async function ask() {
      const next = await check();
      if (!stopped) {
        setOrder(next);
        timer = setTimeout(ask, ASK_EVERY_MS);
      }
    }
    if (following) {
      ask();
    }
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [following]);

  const holdAgain = () => setHold({ wanted: true });
  return { order, card, holding, error: hold.error, holdAgain };
}

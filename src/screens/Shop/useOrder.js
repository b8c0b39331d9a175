import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { money, recover } from '../../store/server/account';
import { outcomeTold } from '../../store/server/session';
import useEvery from '../../utils/useEvery';

const ASK_EVERY_MS = 2000;

/** Follows an order to its end. `debit(tap)` pays it from its card. */
export default function useOrder(placed) {
  const dispatch = useDispatch();
  const [order, setOrder] = useState(placed);
  const [debiting, setDebiting] = useState(false);
  const ended = ['ISSUED', 'CANCELLED'].includes(order.status);

  async function check() {
    if (order.status === 'DEBITING') {
      // The card's proof may still be on the phone.
      await dispatch(recover());
    }
    const next = await dispatch(
      money('check', { ...order, kind: 'ORDER' }),
    ).catch(error =>
      error.didNothing ? { ...order, status: 'CANCELLED', error } : order,
    );
    // A debit that ended meanwhile knows better.
    setOrder(current => (current === order ? next : current));
  }
  useEvery(!ended && !debiting && ASK_EVERY_MS, check);

  useEffect(() => {
    if (ended && placed.key) {
      dispatch(outcomeTold(placed.key));
    }
  }, [ended, placed.key, dispatch]);

  async function debit(tap) {
    setDebiting(true);
    const next = await dispatch(money('debit', order, tap)).finally(() =>
      setDebiting(false),
    );
    setOrder(next);
    return next.status !== 'RESERVED';
  }

  return { order, debit };
}

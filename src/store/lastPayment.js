import { selectCard } from './cards';
import { tookMoney } from './money/selectors.js';
import { amountUsed, methodUsed } from './settings';

// Only a payment sent from this phone has a key: an allowance's has none.
const isPaidHere = record =>
  Boolean(record?.key) && record.kind === 'RECHARGE' && tookMoney(record);

/**
 * Has the next recharge start from a payment that has gone through since the
 * records were `before`, whether or not a screen was open on it.
 */
export const rememberPayments = before => (dispatch, getState) => {
  const paid = Object.values(getState().money.records).filter(
    record => isPaidHere(record) && !isPaidHere(before[record.id]),
  );
  for (const { role, card, amount, charged, method, payment } of paid) {
    if (charged > 0) {
      dispatch(methodUsed({ method, savedId: payment?.savedMethodId }));
    }
    const own = role === 'SELF' && selectCard(getState(), card.number);
    if (own) {
      dispatch(amountUsed({ cardId: own.id, amount }));
    }
  }
};

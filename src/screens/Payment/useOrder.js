import { shallowEqual, useSelector } from 'react-redux';
import {
  balanceAfterLoad,
  parseRechargeAmount,
  tryRule,
} from '../../../core/rules/index.js';
import { isRechargeable, selectCard } from '../../store/cards';
import { selectIncoming } from '../../store/money/index.js';

// A write that may have reached the card takes up room, but is left out of `newBalance`.
function orderOf(card, typed, { ready, unsure }) {
  const amount = parseRechargeAmount(typed);
  const { lastBalance: balance, maxBalance } = card;
  const waiting = ready + unsure;
  const atMost = balanceAfterLoad({ balance, maxBalance, waiting, amount });
  return { card, amount, newBalance: atMost - unsure };
}

/**
 * Recharging the card with this `number` by the `typed` amount: its `order`, or the
 * `refusal`. `card` is null unless it can be recharged.
 */
export default function useOrder(number, typed) {
  const stored = useSelector(state => selectCard(state, number));
  const incoming = useSelector(
    state => selectIncoming(state, number),
    shallowEqual,
  );
  const card = stored && isRechargeable(stored) ? stored : null;
  const { value: order, refusal } = card
    ? tryRule(orderOf, card, typed, incoming)
    : {};
  return { card, order, refusal, incoming };
}

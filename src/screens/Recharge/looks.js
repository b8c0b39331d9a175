import { cardLabel, cardTypeName } from '../../utils/cardWords';

const LOOKS = {
  CREATED: { tone: 'pending', icon: 'timer-sand' },
  PAID: { tone: 'pending', icon: 'cellphone-nfc' },
  LOADING: { tone: 'pending', icon: 'help-circle-outline' },
  LOADED: { tone: 'success', icon: 'check-bold' },
  FAILED: { tone: 'error', icon: 'close-thick' },
  REFUNDING: { tone: 'pending', icon: 'undo-variant' },
  REFUNDED: { tone: 'info', icon: 'undo-variant' },
  OPERATOR: { tone: 'pending', icon: 'headset' },
};

// A payer has nothing left to do, so theirs does not call for attention.
const PAID_FOR_ANOTHER = { tone: 'info', icon: 'check-bold' };

function stateOf({ status, refund, withOperator }) {
  if (withOperator && !['LOADED', 'REFUNDED'].includes(status)) {
    return 'OPERATOR';
  }
  return refund && status !== 'REFUNDED' ? 'REFUNDING' : status;
}

/** Where a recharge's money is: {state, tone, icon}. Words are under `recharge.states`. */
export function lookOf(recharge) {
  const state = stateOf(recharge);
  const forAnother = state === 'PAID' && recharge.role === 'PAYER';
  return { state, ...(forAnother ? PAID_FOR_ANOTHER : LOOKS[state]) };
}

/** The recharge's card, by its nickname if it is `saved` on this phone. */
export const labelOf = ({ card }, saved) =>
  saved
    ? cardLabel(saved)
    : [cardTypeName(card.type), card.masked].filter(Boolean).join(' ');

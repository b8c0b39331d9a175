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

function stateOf({ status, refund, withOperator }) {
  if (withOperator && !['LOADED', 'REFUNDED'].includes(status)) {
    return 'OPERATOR';
  }
  return refund && status !== 'REFUNDED' ? 'REFUNDING' : status;
}

/** Where a recharge's money is: {state, tone, icon}. Words are under `recharge.states`. */
export const lookOf = recharge => ({
  state: stateOf(recharge),
  ...LOOKS[stateOf(recharge)],
});

/** The recharge's card, by its nickname if it is `saved` on this phone. */
export const labelOf = ({ card }, saved) =>
  saved
    ? cardLabel(saved)
    : [cardTypeName(card.type), card.masked].filter(Boolean).join(' ');

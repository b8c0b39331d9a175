/** For each status, the ones that may follow it. The server makes no other change. */
export const MOVES = {
  recharge: {
    CREATED: ['PAID', 'FAILED'],
    FAILED: ['CREATED'],
    // Straight to LOADED only when an operator finds the money on the card.
    PAID: ['LOADING', 'REFUNDED', 'LOADED'],
    LOADING: ['LOADED', 'PAID'],
    LOADED: [],
    REFUNDED: [],
  },
  payment: {
    PENDING: ['PAID', 'FAILED', 'CANCELLING'],
    CANCELLING: ['PAID', 'FAILED'],
    PAID: [],
    FAILED: [],
  },
  request: {
    SENT: ['PAID', 'DECLINED', 'EXPIRED'],
    PAID: ['LOADED', 'EXPIRED'],
    DECLINED: [],
    EXPIRED: [],
    LOADED: [],
  },
  order: {
    CREATED: ['RESERVED', 'CANCELLED'],
    RESERVED: ['DEBITING', 'CANCELLED'],
    DEBITING: ['PAID', 'RESERVED'],
    PAID: ['ISSUED', 'CANCELLED'],
    ISSUED: [],
    CANCELLED: [],
  },
};

/** Throws on a move that `moves`, one of MOVES, does not list. Staying put is no move. */
export function checkMove(moves, from, to = from) {
  if (to !== from && !moves[from].includes(to)) {
    throw new Error(`Illegal move from ${from} to ${to}`);
  }
}

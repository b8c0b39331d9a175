// Where each field lies, as [offset, length] in bytes.

/** Inside tag B0 of the reply to selecting a purse. */
export const PURSE_INFO = {
  cardType: [0, 1],
  issuer: [3, 1],
  number: [4, 8],
  authenticationId: [12, 5],
  expiresOn: [21, 4],
  userCode: [25, 1],
  maxBalance: [27, 4],
  reserved: [39, 8],
};

/** Cashbee's records end before `time`, and Rail Plus's may end before `terminal`. */
export const MONEY_RECORD = {
  type: [0, 1],
  balanceAfter: [2, 4],
  counter: [6, 4],
  amount: [10, 4],
  terminal: [14, 12], // its security module's id and counter
  time: [26, 7],
};

export const TAP_RECORD = {
  type: [0, 1],
  end: [2, 1],
  transfers: [3, 1],
  journey: [4, 1],
  stop: [5, 4],
  transportCode: [9, 2],
  time: [11, 7],
  busanBoardTime: [11, 3],
  busanAlightTime: [14, 3],
  journeyFare: [21, 3],
  tensOfWon: [34, 2],
};

export const endOf = field => field[0] + field[1];

export const holds = (hex, field) => hex.length >= endOf(field) * 2;

export const hexOf = (hex, field) => hex.slice(field[0] * 2, endOf(field) * 2);

/** Null when the record ends before the field does. */
export const numberOf = (hex, field) =>
  holds(hex, field) ? parseInt(hexOf(hex, field), 16) : null;

export { capabilityOf, declaredTypeOf } from './cardTypes.js';
export { journeysOf } from './history/journeys.js';
export { journeyRows, transactionRows } from './history/lists.js';
export { noteOwnWrite } from './history/ownWrites.js';
export { spendingByMonth, spendingIn } from './history/spending.js';
export { isLow, journeysLeft } from './journeysLeft.js';
export { parseNickname } from './nickname.js';
export { operatorName } from './operators.js';
export { readCard } from './readCard.js';
export { describeStop, stopName } from './stops.js';
export { initialise, relay, selectPurse } from './write.js';

export const HISTORY_LIMIT = { rides: 2000, txns: 4500 };

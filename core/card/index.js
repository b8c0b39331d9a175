export { capabilityOf } from './cardTypes.js';
export { HISTORY_LIMIT, noteOwnWrite } from './history.js';
export { isLow, journeysLeft } from './journeysLeft.js';
export { parseNickname } from './nickname.js';
export { operatorName } from './operators.js';
export { readCard } from './readCard.js';
export { spendingByMonth } from './spending.js';
export { describeStop, stopName } from './stops.js';
export { initialise, relay, selectPurse } from './write.js';

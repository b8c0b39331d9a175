export { capabilityOf } from './cardTypes.js';
export { operatorName } from './operators.js';
export { initialise, relay, selectPurse } from './write.js';

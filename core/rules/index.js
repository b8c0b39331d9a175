export * from './amounts.js';
export * from './dates.js';
export * from './paymentMethods.js';
export * from './phone.js';
export * from './refusal.js';
export * from './statuses.js';
export * from './typed.js';
export * from './wallet.js';

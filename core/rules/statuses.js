import { HOUR } from './dates.js';

export const RECHARGE_STATUSES = [
  'CREATED',
  'PAID',
  'LOADING',
  'LOADED',
  'FAILED',
  'REFUNDED',
];
export const REQUEST_STATUSES = [
  'SENT',
  'PAID',
  'DECLINED',
  'EXPIRED',
  'LOADED',
];
export const PRODUCT_CATEGORIES = [
  'GIFT_CERTIFICATE',
  'STORE_CODE',
  'CONVENIENCE',
  'BAKERY',
  'COFFEE',
  'DRINKS',
];

export const REFUND_AFTER = 24 * HOUR;
export const REQUEST_LIFETIME = 72 * HOUR;

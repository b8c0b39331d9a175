const ring = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18z';
const card =
  'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2z';
const handset =
  'M8 2h8a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2z';
const certificate = 'M3 6h18v4a2 2 0 0 0 0 4v4H3v-4a2 2 0 0 0 0-4z';

/** Strokes on a 24 by 24 grid. A payment method's icon goes by the method's name. */
export const ICONS = {
  back: 'M15 5l-7 7 7 7',
  next: 'M9 6l6 6-6 6',
  done: 'M5 12.5l4.5 4.5L19 7.5',
  closed: 'M6 6l12 12M18 6L6 18',
  clock: `${ring}M12 7v5l3 2`,
  alert: `${ring}M12 7.5V13m0 3.5v.1`,
  returned: 'M8 4L4 8l4 4M4 8h10a6 6 0 0 1 0 12H8',
  shield: 'M12 3l8 3v6c0 4-3 7.5-8 9-5-1.5-8-5-8-9V6zM9 12l2 2 4-4',
  message: 'M4 4h16v12H9l-5 4zM8 10h.1M12 10h.1M16 10h.1',
  CREDIT_CARD: `${card}M3 10h18M7 15h3`,
  PHONE_BILLING: `${handset}M11 18h2`,
  OK_CASHBAG: `${ring}M10 16V8h2.5a2.5 2.5 0 0 1 0 5H10`,
  ACCOUNT_TRANSFER: 'M3 9l9-5 9 5zM6 12v5m6-5v5m6-5v5M3 20h18',
  MOBILE_PAY: `${handset}M9.5 12l2 2 3-4`,
  REWARD_CASH: `${ring}M8 9l2 7 2-6 2 6 2-7`,
  certificate: `${certificate}M14 9v1m0 4v1`,
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = {
  badge: 8,
  well: 12,
  button: 14,
  row: 16,
  card: 20,
  sheet: 28,
  hero: 32,
  pill: 999,
};

export const TOUCH_TARGET = 48;

export const motion = { calm: 260 };

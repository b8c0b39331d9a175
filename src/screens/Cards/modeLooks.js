export const MODE_LOOKS = {
  BUS: { icon: 'bus', tone: 'gold' },
  SUBWAY: { icon: 'subway-variant', tone: 'info' },
  OTHER: { icon: 'car-outline', tone: 'neutral' },
};

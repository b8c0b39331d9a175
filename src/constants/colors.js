// Bright gold is for dark surfaces, or a fill under navy text. On cream and
// white it fails AA contrast: use goldText there.
export const colors = {
  page: '#FAF3E1',
  card: '#F7EBCA',
  sand: '#F5E7C6',
  white: '#FFFFFF',
  black: '#000000',
  navy: '#1A1A2E',
  charcoal: '#2E2E2E',
  graphite: '#232323',
  nearBlack: '#141414',
  gold: '#D4B06A',

  text: '#222222',
  textSoft: '#5F5D5B',
  goldText: '#7A6020',
  placeholder: '#767472',
  textSoftOnDark: '#C4C2C0',
  success: '#166534',
  error: '#B91C1C',
  pending: '#92400E',
  pendingOnDark: '#FDBA74',

  line: 'rgba(245, 158, 11, 0.3)',
  rule: '#E5E7EB',
  fieldEdge: '#8A7440',
  barEdge: '#334155',
  goldEdge: 'rgba(212, 176, 106, 0.35)',
  goldWash: 'rgba(212, 176, 106, 0.16)',
  glass: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  clear: 'transparent',
};

export const gradients = {
  homeHeader: [colors.graphite, colors.black],
  balanceCard: ['#383838', '#0A0A0A'],
  navy: [colors.navy, '#2A2A2A'],
  gold: [colors.sand, colors.gold],
  welcome: ['#FDE4A8', colors.page],
  pageEnd: [`${colors.page}00`, colors.page, colors.page],
  success: ['#15803D', colors.success],
  pending: ['#B45309', colors.pending],
  error: ['#DC2626', colors.error],
};

// Each `color` passes AA on its own `tint`, on cream, and under white text.
export const tones = {
  neutral: { color: colors.textSoft, tint: '#EEECE8' },
  info: { color: colors.navy, tint: '#E9E9F0' },
  gold: { color: colors.goldText, tint: '#F8EED6' },
  success: { color: colors.success, tint: '#E3F1E6' },
  pending: { color: colors.pending, tint: '#FDE9CF' },
  error: { color: colors.error, tint: '#FCE8E6' },
};

// Our own card art, unrelated to the issuers' brands.
export const cardColors = {
  TMONEY: { from: '#3B3F8F', to: '#1A1A3E', accent: '#E9C77F' },
  CASHBEE: { from: '#A8561A', to: '#5E2A0B', accent: '#FDE4A8' },
  HANPAY: { from: '#1F7A5C', to: '#0D3B2E', accent: '#CFEBC4' },
  YUPAY: { from: '#9C3558', to: '#4A1429', accent: '#F7CDB9' },
  RAILPLUS: { from: '#1F6FA3', to: '#0D2F4D', accent: '#C5E4F5' },
  HIPASS: { from: '#1E7680', to: '#10343B', accent: '#F5E7C6' },
  UPASS: { from: '#6B4A9E', to: '#2E1F4D', accent: '#E5D4F7' },
  OTHER: { from: '#63605C', to: '#2E2E2E', accent: '#F5E7C6' },
};

export const stickerColors = [
  '#FDE047',
  '#86EFAC',
  '#7DD3FC',
  '#F9A8D4',
  '#FDBA74',
  '#C4B5FD',
  '#FFFFFF',
];

// The shop's pictures, by category: a ticket's two ends, and its backdrop.
export const productColors = {
  GIFT_CERTIFICATE: { from: '#3B3F8F', to: '#1A1A3E', wash: '#E6E5F3' },
  STORE_CODE: { from: '#6B4A9E', to: '#2E1F4D', wash: '#EEE5F6' },
  CONVENIENCE: { from: '#1F7A5C', to: '#0D3B2E', wash: '#E0EFE0' },
  BAKERY: { from: '#B4601C', to: '#6E330D', wash: '#FDE6C8' },
  COFFEE: { from: '#6F4A32', to: '#33200F', wash: '#EDDFCF' },
  DRINKS: { from: '#B03A62', to: '#5C1833', wash: '#FBE2DF' },
};

const ring = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const hexagon = (x, y) => `M${x} ${y - 12}l10.4 6v12l-10.4 6l-10.4 -6v-12z`;

// SVG paths on an 86 by 54 card: `faint` is a wide pale stroke, `bold` a thin bright one.
export const MOTIFS = {
  TMONEY: {
    faint: 'M44 58V44q0-5 4-9l14-14q4-4 9-4H90',
    bold: `M-2 43H27.5${ring(30, 43, 2.5)}M32.5 43H50q4 0 7-3l4-4${ring(
      63,
      34,
      2.5,
    )}M65 32l3-3q3-3 7-3H88`,
  },
  CASHBEE: {
    faint: hexagon(76, 46),
    bold: `${hexagon(52, 48)}${hexagon(64, 27)}${hexagon(88, 25)}`,
  },
  HANPAY: {
    faint: 'M40 58Q46 22 88 10',
    bold: 'M34 56Q44 30 78 16M47 37q-4-11 3-17q4 9-3 17M52 32q11-1 16 7q-10 3-16-7M62 24q-2-10 5-14q2 8-5 14M68 21q9 0 13 7q-9 2-13-7',
  },
  YUPAY: {
    faint: ring(78, 52, 20),
    bold: `${ring(78, 52, 30)}${ring(78, 52, 10)}`,
  },
  RAILPLUS: {
    faint: 'M-4 52H36Q62 52 92 30',
    bold: 'M-2 38H30Q58 38 88 16M-2 44H33Q61 44 88 24',
  },
  HIPASS: {
    faint: 'M30 60Q48 28 92 20',
    bold: 'M20 56Q42 20 88 12M44 56Q58 33 88 29M38 47l4-4M48 38l5-4M60 29l6-3M74 24l6-2',
  },
  UPASS: {
    faint: 'M-4 48q12-12 24 0t24 0t24 0t24 0',
    bold: 'M-4 38q12-12 24 0t24 0t24 0t24 0',
  },
  OTHER: { faint: 'M44 60L92 12', bold: 'M32 58L88 2M62 56L88 30' },
};

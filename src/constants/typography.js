const face = (fontSize, lineHeight, fontWeight, more) => ({
  fontSize,
  lineHeight,
  fontWeight,
  ...more,
});
const figures = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: face(40, 48, '700', { ...figures, letterSpacing: -0.5 }),
  money: face(30, 38, '700', { ...figures, letterSpacing: -0.3 }),
  hero: face(26, 34, '700', { letterSpacing: -0.4 }),
  title: face(20, 28, '700', { letterSpacing: -0.2 }),
  heading: face(16, 22, '700'),
  strong: face(14, 20, '700'),
  amount: face(15, 20, '700', figures),
  input: face(16, 22, '500'),
  body: face(14, 21, '500'),
  small: face(13, 19, '500'),
  caption: face(12, 17, '500'),
  label: face(12, 17, '700', { letterSpacing: 0.3 }),
};

// Already large: at 200% these would push a balance off a small phone.
export const maxFontScale = { display: 1.2, money: 1.4, hero: 1.5, title: 1.6 };

// Past this font scale, what sits side by side is stacked.
export const LARGE_TEXT = 1.25;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  wordmark: 'KaushanScript_400Regular',
};

function defineHeading(fontSize, lineHeight) {
  return { fontFamily: FONTS.semibold, fontSize, lineHeight, letterSpacing: fontSize * -0.025 };
}

export const TYPOGRAPHY = {
  display: defineHeading(30, 37),
  headline: defineHeading(24, 32),
  title: defineHeading(20, 26),
  answer: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 26, letterSpacing: -0.3 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.2 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.2 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

export const MAX_TEXT_SCALE = 2;
/** Limits the system text scale where text is large already or cannot wrap. */
export const MAX_FIXED_TEXT_SCALE = 1.3;

export const RADII = { tag: 8, control: 12, card: 20, pill: 999 };
export const PHOTO_RADIUS_RATIO = 0.3;
export const SPACING = { gutter: 20, gap: 12, section: 24, card: 16 };
export const SIZES = { button: 52, touchTarget: 44 };
export const CARD_SHADOW = '0px 4px 12px rgba(0, 0, 0, 0.05)';
export const ANIMATION_DURATION_MS = 220;

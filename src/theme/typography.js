import { FONT_FAMILIES } from './fonts';

const { regular, medium, semiBold, bold, scoreMedium, scoreSemiBold, scoreBold } = FONT_FAMILIES;

// Each weight is a separate family, so any other fontWeight would select a system font on Android.
const createFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal', letterSpacing: 0 });

const createVariant = (fontFamily, fontSize, lineHeight) => ({
  ...createFont(fontFamily),
  fontSize,
  lineHeight,
});

const createScoreVariant = (...args) => ({
  ...createVariant(...args),
  fontVariant: ['tabular-nums'],
});

/** The values of Paper's `variant` prop. */
export const TEXT_VARIANTS = {
  default: createFont(regular),
  headlineMedium: createVariant(bold, 25, 31),
  headlineSmall: createVariant(semiBold, 22, 28),
  titleLarge: createVariant(semiBold, 21, 26),
  titleMedium: createVariant(semiBold, 17, 22),
  titleSmall: createVariant(semiBold, 15, 20),
  bodyLarge: createVariant(regular, 16, 22),
  bodyMedium: createVariant(regular, 14, 18),
  bodySmall: createVariant(regular, 12, 16),
  labelLarge: createVariant(medium, 15, 20),
  labelMedium: createVariant(semiBold, 13, 16),
  labelSmall: createVariant(semiBold, 12, 16),
  scoreDisplay: createScoreVariant(scoreBold, 52, 58),
  scoreLarge: createScoreVariant(scoreSemiBold, 26, 30),
  scoreMedium: createScoreVariant(scoreSemiBold, 21, 26),
  scoreSmall: createScoreVariant(scoreBold, 17, 22),
  scoreCell: createScoreVariant(scoreMedium, 15, 20),
};

export const NAVIGATION_FONTS = {
  regular: createFont(regular),
  medium: createFont(medium),
  bold: createFont(semiBold),
  heavy: createFont(bold),
};

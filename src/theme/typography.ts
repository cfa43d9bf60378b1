import type { TextStyle } from 'react-native';

export const FONTS = {
  serif: 'InstrumentSerif_400Regular',
  serifItalic: 'InstrumentSerif_400Regular_Italic',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const TEXT_STYLES = {
  numeral: createTextStyle(FONTS.serif, 88, 96, -2.5),
  hero: createTextStyle(FONTS.serif, 58, 62, -1.5),
  title: createTextStyle(FONTS.serif, 36, 41, -0.7),
  subtitle: createTextStyle(FONTS.serif, 28, 33, -0.4),
  cardTitle: createTextStyle(FONTS.serif, 23, 27, -0.2),
  quote: createTextStyle(FONTS.serifItalic, 22, 27, -0.2),
  heading: createTextStyle(FONTS.semibold, 17, 22, -0.2),
  body: createTextStyle(FONTS.regular, 16, 24, -0.1),
  bodyStrong: createTextStyle(FONTS.semibold, 16, 21, -0.2),
  callout: createTextStyle(FONTS.regular, 15, 22, -0.1),
  calloutStrong: createTextStyle(FONTS.medium, 15, 20, -0.1),
  small: createTextStyle(FONTS.regular, 13.5, 19),
  smallStrong: createTextStyle(FONTS.semibold, 13.5, 18),
  caption: createTextStyle(FONTS.regular, 12, 16),
  captionStrong: createTextStyle(FONTS.semibold, 12, 16),
  label: { ...createTextStyle(FONTS.semibold, 11, 14, 1.4), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Serif text is already large, so it follows the system's text size less far than Inter does. */
export const MAX_FONT_SCALE = { serif: 1.2, sans: 2 } as const;

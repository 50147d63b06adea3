import type { TextStyle } from 'react-native';

const SERIF_BOLD = 'Fraunces-Bold';
const SANS_REGULAR = 'PlusJakartaSans-Regular';
const SANS_SEMIBOLD = 'PlusJakartaSans-SemiBold';
const SANS_BOLD = 'PlusJakartaSans-Bold';

export const TEXT_STYLES = {
  display: { fontFamily: SERIF_BOLD, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: SERIF_BOLD, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: SERIF_BOLD, fontSize: 18, lineHeight: 24 },
  itemLarge: { fontFamily: SANS_SEMIBOLD, fontSize: 22, lineHeight: 28 },
  total: { fontFamily: SANS_BOLD, fontSize: 18, lineHeight: 24 },
  item: { fontFamily: SANS_SEMIBOLD, fontSize: 16, lineHeight: 22 },
  itemStrong: { fontFamily: SANS_BOLD, fontSize: 16, lineHeight: 22 },
  field: { fontFamily: SANS_REGULAR, fontSize: 16 },
  reading: { fontFamily: SANS_REGULAR, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: SANS_REGULAR, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: SANS_SEMIBOLD, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: SANS_BOLD, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: SANS_REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SANS_SEMIBOLD, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: SANS_REGULAR, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: SANS_SEMIBOLD, fontSize: 12, lineHeight: 16, letterSpacing: -0.3 },
  label: { fontFamily: SANS_BOLD, fontSize: 12, lineHeight: 16 },
  section: { fontFamily: SANS_BOLD, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** Large styles grow less than body text, as the systems' own do, so that a word still fits on a line. */
export const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.35,
  heading: 1.6,
  itemLarge: 1.5,
  total: 1.6,
};

// A weight is its own family: Android would fake a `fontWeight` on a loaded font.
const MEDIUM = 'NunitoSans_500Medium';
const BOLD = 'NunitoSans_700Bold';
const EXTRA_BOLD = 'NunitoSans_800ExtraBold';

export const typography = {
  display: { fontFamily: EXTRA_BOLD, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 23, lineHeight: 30 },
  heading: { fontFamily: EXTRA_BOLD, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: EXTRA_BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: BOLD, fontSize: 10, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;

import type { TextStyle } from 'react-native';

// Each weight is a family of its own: with `fontWeight`, Android falls back to the system font.
const MEDIUM = 'Manrope_500Medium';
const BOLD = 'Manrope_700Bold';
const HEAVY = 'Manrope_800ExtraBold';

const SPACED_CAPITALS = { fontFamily: BOLD, textTransform: 'uppercase' } as const;

export const textStyles = {
  countdown: { fontFamily: HEAVY, fontSize: 46, lineHeight: 56, fontVariant: ['tabular-nums'] },
  clock: { fontFamily: HEAVY, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: HEAVY, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  section: { fontFamily: BOLD, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  name: { fontFamily: BOLD, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: BOLD, fontSize: 15, lineHeight: 21 },
  plain: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
  // A line height would push the text off center in an iOS input.
  input: { fontFamily: MEDIUM, fontSize: 16 },
  label: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  action: { ...SPACED_CAPITALS, fontSize: 12, lineHeight: 18, letterSpacing: 1.6 },
  eyebrow: { ...SPACED_CAPITALS, fontSize: 11, lineHeight: 16, letterSpacing: 2 },
  tab: { ...SPACED_CAPITALS, fontSize: 10, lineHeight: 14, letterSpacing: 0.6 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

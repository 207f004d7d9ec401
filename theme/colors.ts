import type { Accent } from '@/types/settings';
import type { Kind } from '@/types/sound';

export type Scheme = 'dark' | 'light';

interface SchemeColors {
  ground: string;
  /** The two soft lights on the ground: top left, and low on the right. */
  glowHigh: string;
  glowLow: string;
  /** Sheets, toasts and the mini bar. */
  sheet: string;
  scrim: string;
  shadow: string;
  glass: string;
  edge: string;
  /** The unfilled part of a slider, a bar or a ring. */
  track: string;
  /** The border of a field, and a switch that is off. */
  outline: string;
  knob: string;
  text: string;
  quiet: string;
  /** Text and icons on `accentFill` and `dangerFill`. */
  onFill: string;
  heart: string;
  caution: string;
  danger: string;
  dangerFill: string;
  /** For icons and shapes. Words stay in `text` or `quiet`. */
  kinds: Record<Kind, string>;
}

interface AccentColors {
  accentFill: string;
  /** The accent as text, an icon or a line. */
  accent: string;
}

export interface Palette extends SchemeColors, AccentColors {
  scheme: Scheme;
}

/** The colors that words may take. */
export type Tone = 'text' | 'quiet' | 'accent' | 'caution' | 'danger' | 'onFill';

const SCHEME_COLORS: Record<Scheme, SchemeColors> = {
  dark: {
    ground: '#0a0f1c',
    glowHigh: '#22306b',
    glowLow: '#0e4450',
    sheet: '#131a2b',
    scrim: '#02040a99',
    shadow: '#00000066',
    glass: '#ffffff12',
    edge: '#ffffff24',
    track: '#ffffff29',
    outline: '#8892ab',
    knob: '#ffffff',
    text: '#f5f7ff',
    quiet: '#b4bdd3',
    onFill: '#ffffff',
    heart: '#ffb497',
    caution: '#f5cf7a',
    danger: '#ffabab',
    dangerFill: '#cc3646',
    kinds: {
      rain: '#7db8f0',
      thunder: '#b3a2f7',
      fire: '#ffa062',
      water: '#56d0d6',
      forest: '#7fd693',
      night: '#ecd582',
      fan: '#aebbd0',
      noise: '#f0a3c6',
      own: '#dfb99a',
    },
  },
  light: {
    ground: '#f4f5fa',
    glowHigh: '#d5ddfb',
    glowLow: '#d3ecec',
    sheet: '#ffffff',
    scrim: '#171c3373',
    shadow: '#171c332e',
    glass: '#ffffffb8',
    edge: '#171c3317',
    track: '#171c3324',
    outline: '#737b94',
    knob: '#ffffff',
    text: '#171c33',
    quiet: '#535b75',
    onFill: '#ffffff',
    heart: '#c9532c',
    caution: '#7d5300',
    danger: '#b01e32',
    dangerFill: '#c2283b',
    kinds: {
      rain: '#2468a8',
      thunder: '#6549c4',
      fire: '#b84d0e',
      water: '#0c747c',
      forest: '#22763a',
      night: '#80650a',
      fan: '#55637c',
      noise: '#ad3a70',
      own: '#86573a',
    },
  },
};

const ACCENT_COLORS: Record<Scheme, Record<Accent, AccentColors>> = {
  dark: {
    indigo: { accentFill: '#4468e0', accent: '#a9bdff' },
    teal: { accentFill: '#0f7f8a', accent: '#7adde3' },
    green: { accentFill: '#27824a', accent: '#93dfa9' },
    amber: { accentFill: '#ad5f0c', accent: '#fbc57f' },
    rose: { accentFill: '#c73e70', accent: '#ffaec9' },
    violet: { accentFill: '#8156de', accent: '#cdb7ff' },
  },
  light: {
    indigo: { accentFill: '#3a59d1', accent: '#3350c4' },
    teal: { accentFill: '#0b737d', accent: '#08626b' },
    green: { accentFill: '#217542', accent: '#1a6538' },
    amber: { accentFill: '#a35607', accent: '#8a4703' },
    rose: { accentFill: '#bb3163', accent: '#a52353' },
    violet: { accentFill: '#7247cf', accent: '#663bc0' },
  },
};

/** The night view is black in every theme, and as dim as can still be read. */
export const NIGHT_COLORS = { ground: '#000000', clock: '#655b50', detail: '#807466' } as const;

/** Every color of one scheme with one accent. */
export function paletteFor(scheme: Scheme, accent: Accent): Palette {
  return { scheme, ...SCHEME_COLORS[scheme], ...ACCENT_COLORS[scheme][accent] };
}

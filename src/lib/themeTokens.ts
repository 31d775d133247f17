const SHARED_COLORS = {
  accent: '#FFC933',
  accentEdge: '#D69A00',
  onAccent: '#12301E',
  heroOverlay: '#0A3A23',
  onHero: '#FFFFFF',
  onHeroSecondary: '#D3EBDA',
  onHeroEdge: '#9ADBAE',
  scrim: '#06100A',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F8F7EF',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEEE3',
  surfaceInverse: '#000000',
  onSurfaceInverse: '#FFFFFF',
  border: '#E0E1D3',
  borderStrong: '#7C887D',
  textPrimary: '#16241B',
  textSecondary: '#55635A',
  primary: '#1E7A45',
  onPrimary: '#FFFFFF',
  primaryEdge: '#12542E',
  primarySubtle: '#E0F2E2',
  primaryText: '#17663A',
  accentSubtle: '#FFF2C7',
  accentText: '#7A5000',
  danger: '#C5362B',
  onDanger: '#FFFFFF',
  dangerEdge: '#8C2118',
  dangerSubtle: '#FCE7E1',
  dangerText: '#A82A20',
  streak: '#D9560B',
  heroStart: '#1C7444',
  heroEnd: '#0F4D2F',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0E1511',
  surface: '#19231C',
  surfaceMuted: '#253129',
  surfaceInverse: '#FFFFFF',
  onSurfaceInverse: '#000000',
  border: '#303E34',
  borderStrong: '#76877A',
  textPrimary: '#F1F4EC',
  textSecondary: '#A9B7AC',
  primary: '#5FD08A',
  onPrimary: '#06240F',
  primaryEdge: '#33935A',
  primarySubtle: '#173824',
  primaryText: '#82DFA5',
  accentSubtle: '#3A300E',
  accentText: '#FFD866',
  danger: '#FF8D7D',
  onDanger: '#330A05',
  dangerEdge: '#C4584A',
  dangerSubtle: '#3D1D19',
  dangerText: '#FFA99C',
  streak: '#FF9D4D',
  heroStart: '#1A6A3F',
  heroEnd: '#0F452B',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Colors of the mark, the mascots and the confetti, which are the same in both schemes. */
export const ILLUSTRATION_COLORS = {
  white: '#FFFFFF',
  whiteShade: '#DDE6D8',
  gold: SHARED_COLORS.accent,
  goldShade: '#EDAE0C',
  mint: '#9ADBAE',
  mintShade: '#74C48E',
  green: '#5FD08A',
  greenShade: '#3DB26C',
  forest: '#17663A',
  cream: '#F8F7EF',
  coral: '#FF8D7D',
  wood: '#FBE3B5',
  ink: SHARED_COLORS.onAccent,
};

export type Tone = 'neutral' | 'primary' | 'warning' | 'danger' | 'accent' | 'hero';

/** Background and foreground pairs that meet WCAG AA, for chips, tiles and notices. */
export const TONES: Record<Tone, { background: ColorToken; foreground: ColorToken }> = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  primary: { background: 'primarySubtle', foreground: 'primaryText' },
  warning: { background: 'accentSubtle', foreground: 'accentText' },
  danger: { background: 'dangerSubtle', foreground: 'dangerText' },
  accent: { background: 'accent', foreground: 'onAccent' },
  hero: { background: 'heroOverlay', foreground: 'onHero' },
};

export type FontWeight = 'regular' | 'bold' | 'heavy';

export const TEXT_VARIANTS = {
  display: { fontSize: 44, lineHeight: 52, weight: 'heavy' },
  title1: { fontSize: 28, lineHeight: 36, weight: 'heavy' },
  title2: { fontSize: 20, lineHeight: 26, weight: 'heavy' },
  question: { fontSize: 26, lineHeight: 40, weight: 'bold' },
  sentence: { fontSize: 21, lineHeight: 32, weight: 'bold' },
  sentenceSmall: { fontSize: 18, lineHeight: 27, weight: 'bold' },
  headline: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 24, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'bold' },
  note: { fontSize: 13, lineHeight: 19, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
} satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const RADII = { tile: 14, card: 20, hero: 24, sheet: 28 };

export const CARD_SHADOW = '0 4px 12px rgba(6, 16, 10, 0.08)';

export const DURATIONS_MS = {
  press: 80,
  selection: 160,
  transition: 220,
  shake: 240,
  ringFill: 700,
  skeletonPulse: 1200,
};

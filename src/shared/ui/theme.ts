import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const light = {
  background: '#FAFBFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  // A field's edge needs 3:1 against the card to be found in sunlight.
  outline: '#8291A7',
  muted: '#F1F5F9',
  text: '#0F172A',
  secondary: '#475569',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  onPrimarySoft: '#EFF6FF',
  onPrimaryRule: '#6D97F2',
  onWhite: '#1E3A8A',
  link: '#2563EB',
  accent: '#1E3A8A',
  accentTint: '#DBEAFE',
  profit: '#15803D',
  profitTint: '#F0FDF4',
  loss: '#B91C1C',
  lossTint: '#FEF2F2',
  attention: '#B45309',
  attentionTint: '#FFFBEB',
  secondaryTint: '#F1F5F9',
  danger: '#B91C1C',
  toast: '#0F172A',
  onToast: '#F8FAFC',
  toastLink: '#93C5FD',
  scrim: 'rgba(15, 23, 42, 0.55)',
  plant: '#3B82F6',
  labour: '#22C55E',
  material: '#FB923C',
  subcontractor: '#A855F7',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

/** A text colour that has a tint to sit on. */
export type Tone = 'accent' | 'profit' | 'loss' | 'attention' | 'secondary';

const dark: Palette = {
  ...light,
  background: '#0F172A',
  card: '#1E293B',
  border: '#334155',
  outline: '#8291A7',
  muted: '#334155',
  text: '#F8FAFC',
  secondary: '#CBD5E1',
  link: '#60A5FA',
  accent: '#DBEAFE',
  accentTint: '#1E3A8A',
  profit: '#4ADE80',
  profitTint: '#12312A',
  loss: '#F87171',
  lossTint: '#3B1D28',
  attention: '#FBBF24',
  attentionTint: '#372C1A',
  secondaryTint: '#283548',
  toast: '#F1F5F9',
  onToast: '#0F172A',
  toastLink: '#1D4ED8',
  scrim: 'rgba(2, 6, 23, 0.7)',
  plant: '#60A5FA',
  labour: '#4ADE80',
  subcontractor: '#C084FC',
};

export const PALETTES = { light, dark };

// Android finds only regular and bold by weight, so each weight is its own family.
const font = (
  weight: 'Regular' | 'Medium' | 'SemiBold' | 'Bold',
  fontSize: number,
  lineHeight: number,
) => ({
  fontFamily: `Inter-${weight}`,
  fontSize,
  lineHeight,
});

export const TYPE = {
  hero: { ...font('Bold', 30, 38), letterSpacing: -0.4 },
  heroLong: { ...font('Bold', 20, 28), letterSpacing: -0.4 },
  pageTitle: font('Bold', 26, 32),
  title: font('Bold', 18, 24),
  amount: { ...font('Bold', 15, 22), fontVariant: ['tabular-nums'] },
  button: font('SemiBold', 16, 22),
  strong: font('SemiBold', 15, 22),
  body: font('Regular', 15, 22),
  label: font('SemiBold', 14, 20),
  chip: font('Medium', 14, 20),
  status: font('SemiBold', 13, 18),
  small: font('Regular', 13, 18),
  eyebrow: {
    ...font('SemiBold', 12, 16),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: font('Medium', 12, 16),
} satisfies Record<string, TextStyle>;

export const TOUCH_TARGET = 48;
export const RADIUS = 12;
export const GUTTER = 16;

/** Keeps lines readable on a tablet. */
export const COLUMN = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
} as const;

export const SchemeContext = createContext<keyof typeof PALETTES>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(SchemeContext)];
}

/** Builds a style sheet once for each scheme, and gives the hook that picks one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
) {
  const sheets = {
    light: StyleSheet.create(build(light)),
    dark: StyleSheet.create(build(dark)),
  };
  return function useStyles(): T {
    return sheets[useContext(SchemeContext)];
  };
}

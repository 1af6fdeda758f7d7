import type { Category } from '@/domain/categories';

/** Colours that are the same in the dark and light themes. */
export const brandColors = {
  black: '#000000',
  white: '#FFFFFF',
  yellow: '#FFE66C',
  orange: '#FFB04A',
  halo: '#FFC857',
  gradient: ['#FFEE8C', '#FFE66C', '#FFB04A'],
  lockedGradient: ['#484848', '#444444', '#383838'],
} as const;

const darkCategoryColors: Record<Category, string> = {
  groceries: '#4ADE9B',
  dining: '#FF9F5A',
  transport: '#6CB8FF',
  shopping: '#C9A2FF',
  bills: '#9FA8FF',
  health: '#FF8FB3',
  entertainment: '#5FE0E0',
  travel: '#B8E06A',
  cash: '#D9C7A0',
  other: '#A3A3A3',
  income: '#FFE66C',
  transfer: '#C9A2FF',
};

const lightCategoryColors: Record<Category, string> = {
  groceries: '#087A4B',
  dining: '#A8480A',
  transport: '#1C68B8',
  shopping: '#7340C4',
  bills: '#4A52C7',
  health: '#B52A63',
  entertainment: '#0A7178',
  travel: '#4F7010',
  cash: '#766032',
  other: '#67635A',
  income: '#7A5C00',
  transfer: '#7340C4',
};

export const darkColors = {
  background: '#000000',
  surface: '#151515',
  surfaceBorder: '#00000000',
  elevatedSurface: '#242424',
  selectedSurface: '#303030',
  border: '#262626',
  skeleton: '#FFFFFF24',
  track: '#2A2A2A',
  strongTrack: '#484848',
  scrim: '#000000B3',
  shadow: '#00000099',
  glow: '#2A220E',
  selection: '#FFE66C99',

  text: '#FFFFFF',
  mutedText: '#A3A3A3',
  disabledText: '#707070',

  logo: '#FFE66C',
  accent: '#FFE66C',
  accentText: '#FFE66C',
  /** For thin bars and dots, which `accent` leaves too faint in the light theme. */
  accentIndicator: '#FFE66C',
  /** Beside `accentIndicator` in the payday bar. */
  earlierAdvance: '#FF9F5A',
  accentTint: '#FFE66C2A',
  onAccent: '#000000',
  onAccentDisabled: '#00000080',
  onAccentTrack: '#00000029',
  inverse: '#000000',
  onInverse: '#FFFFFF',

  positive: '#4ADE9B',
  positiveTint: '#4ADE9B24',
  warning: '#FFB347',
  warningTint: '#FFB34724',
  negative: '#FF7B7B',
  negativeTint: '#FF7B7B24',

  category: darkCategoryColors,
};

export type ThemeColors = typeof darkColors;

export const lightColors: ThemeColors = {
  background: '#FAF8F2',
  surface: '#FFFFFF',
  surfaceBorder: '#E8E4D8',
  elevatedSurface: '#EFECE2',
  selectedSurface: '#FFE98F',
  border: '#E8E4D8',
  skeleton: '#4A3A0A1A',
  track: '#4A3A0A1F',
  strongTrack: '#8F8A7E',
  scrim: '#14120C80',
  shadow: '#14120C24',
  glow: '#FCF0C8',
  selection: '#B88A0099',

  text: '#14120C',
  mutedText: '#67635A',
  disabledText: '#8F8A7E',

  logo: '#F5A623',
  accent: '#FFD93D',
  accentText: '#7A5C00',
  accentIndicator: '#C47D00',
  earlierAdvance: '#7A3406',
  accentTint: '#FFD93D4D',
  onAccent: '#000000',
  onAccentDisabled: '#00000080',
  onAccentTrack: '#00000029',
  inverse: '#000000',
  onInverse: '#FFFFFF',

  positive: '#087A4B',
  positiveTint: '#E0F3E8',
  warning: '#9A5B00',
  warningTint: '#FFA52E2E',
  negative: '#C62F2F',
  negativeTint: '#FDE9E6',

  category: lightCategoryColors,
};

/** Returns the translucent background for an icon drawn in `color`, a six-digit hex colour. */
export function getTintColor(color: string): string {
  return `${color}26`;
}

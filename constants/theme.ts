import { darkColors, lightColors, type ThemeColors } from './colors';

type ColorScheme = 'dark' | 'light';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

export const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};

function swapSurfaceAndBackground({ scheme, colors }: Theme): Theme {
  return { scheme, colors: { ...colors, background: colors.surface, surface: colors.background } };
}

/** A sheet is itself a surface, so the panels and fields in it take the screen's background. */
export const sheetThemes: Record<ColorScheme, Theme> = {
  dark: swapSurfaceAndBackground(themes.dark),
  light: swapSurfaceAndBackground(themes.light),
};

const colorKeyByTone = {
  default: 'text',
  muted: 'mutedText',
  disabled: 'disabledText',
  accent: 'accentText',
  positive: 'positive',
  warning: 'warning',
  negative: 'negative',
  onAccent: 'onAccent',
  onAccentDisabled: 'onAccentDisabled',
  onInverse: 'onInverse',
} as const;

const tintKeyByTone = {
  muted: 'elevatedSurface',
  accent: 'accentTint',
  positive: 'positiveTint',
  warning: 'warningTint',
  negative: 'negativeTint',
} as const;

/** The colour role of text or an icon. */
export type Tone = keyof typeof colorKeyByTone;

/** A tone that also has a tinted background. */
export type StatusTone = keyof typeof tintKeyByTone;

export function getToneColor(colors: ThemeColors, tone: Tone): string {
  return colors[colorKeyByTone[tone]];
}

export function getToneTint(colors: ThemeColors, tone: StatusTone): string {
  return colors[tintKeyByTone[tone]];
}

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  /** Between the screen's edge and its content. */
  gutter: 20,
  /** Between a panel's edge and its content. */
  panel: 18,
} as const;

export const radii = {
  small: 8,
  field: 16,
  banner: 20,
  panel: 24,
  hero: 28,
  sheet: 32,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, button: 52, icon: 20, listRow: 62, border: 1 } as const;

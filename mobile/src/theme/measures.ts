export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { small: 10, card: 14, control: 16, sheet: 24, menu: 34, round: 999 } as const;

export const sizes = {
  /** An avatar or a checkbox. */
  mark: 26,
  /** The least that a thumb can hit. */
  target: 44,
  control: 52,
  row: 56,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

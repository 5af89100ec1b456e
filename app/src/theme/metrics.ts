export const space = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export type Space = keyof typeof space;

export const radius = { sm: 6, md: 10, lg: 12, xl: 20, pill: 999 } as const;

export const shadow = {
  card: {
    boxShadow:
      '0 1px 2px rgba(17, 26, 46, 0.06), 0 2px 8px rgba(17, 26, 46, 0.05)',
  },
  raised: { boxShadow: '0 8px 28px rgba(17, 26, 46, 0.18)' },
} as const;

/** The least that a thumb can hit. */
export const touchTarget = 44;

/** From this width the app has a top bar, and lists stand beside their detail. */
export const wideFrom = 900;

export const topBarHeight = touchTarget + 2 * space.sm;

export const tabBarHeight = 60;

export const contentWidth = {
  narrow: 640,
  regular: 880,
  wide: 1200,
  full: '100%',
} as const;

export type ContentWidth = keyof typeof contentWidth;

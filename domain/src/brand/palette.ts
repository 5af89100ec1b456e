/**
 * The colours of the app, the public pages, the PDF and the icons.
 *
 * Each tone has three shades. White on `solid`, `solid` on white and `dark` on
 * `tint` all keep a contrast of 4.5.
 */
export const palette = {
  brand: { solid: '#1447C4', tint: '#E7EEFE', dark: '#0C2D80' },
  success: { solid: '#14783F', tint: '#E1F5E9', dark: '#0D542C' },
  warning: { solid: '#A85406', tint: '#FEF1D9', dark: '#7A3D05' },
  danger: { solid: '#C4231E', tint: '#FDE8E7', dark: '#8F1814' },
  info: { solid: '#0B7187', tint: '#DFF4F8', dark: '#095062' },
  accent: { solid: '#6B3CC9', tint: '#F0E9FD', dark: '#4A2596' },
  neutral: { solid: '#55617A', tint: '#EBEEF4', dark: '#333E54' },

  page: '#F5F7FB',
  surface: '#FFFFFF',
  /** Dividers and card edges. */
  line: '#E0E5EE',
  /** The edge of a control, which needs a contrast of 3. */
  outline: '#828DA4',
  text: '#111A2E',
  textMuted: '#55617A',
  onBrand: '#FFFFFF',
  onBrandMuted: '#D5E1FF',
  /** The bright core of the flame. */
  flame: '#6FD3FF',
} as const;

import { palette } from '@pilotlight/domain';

export const colors = {
  ...palette,
  /** Dims the page behind a sheet or a dialog. */
  scrim: 'rgba(17, 26, 46, 0.5)',
  /** A panel on the brand colour. Darker, so that white text keeps its contrast. */
  onBrandPanel: 'rgba(6, 22, 70, 0.28)',
} as const;

/** What a colour means. `colors[tone]` has a solid, a tint and a dark shade. */
export type Tone =
  'brand' | 'success' | 'warning' | 'danger' | 'info' | 'accent' | 'neutral';

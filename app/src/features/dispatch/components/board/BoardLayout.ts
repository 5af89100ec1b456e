import type { TrayGroup } from '@pilotlight/domain';
import type { ReactNode } from 'react';

export interface BoardLayoutProps {
  date: string;
  today: string;
  tray: TrayGroup[];
  /** The first steps, for a shop that has yet to take them. */
  guide: ReactNode;
}

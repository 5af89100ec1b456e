import type { Point } from '@pilotlight/domain';

// What the app and the map's page say to each other.

export interface MapPin extends Point {
  label: string;
  title: string;
  color: string;
  /** The shop's pin has none. */
  jobId?: string;
}

export interface MapLeg {
  from: Point;
  to: Point;
  /** `home` is the way back to the shop. */
  kind: 'driven' | 'ahead' | 'home';
  distance: string;
}

export interface MapScene {
  type: 'scene';
  pins: MapPin[];
  legs: MapLeg[];
}

export type MapEvent = { type: 'drawn' } | { type: 'open'; jobId: string };

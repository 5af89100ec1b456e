import {
  formatCoordinates,
  groupedBy,
  isPresent,
  pointOf,
  type Shop,
  type Stop,
} from '@pilotlight/domain';
import { jobStatusTones } from '../../shared/components';
import { colors, type Tone } from '../../theme';
import type { DayStop } from './hooks/useDay';
import type { MapPin, MapScene } from './mapScene.types';

export function toneOfStop({ job, outcome }: Stop): Tone {
  if (!outcome) return jobStatusTones[job.status];
  return outcome === 'completed' ? 'success' : 'warning';
}

/** Two jobs at one address would hide each other. */
const sharingOnePin = (first: MapPin, next: MapPin): MapPin => ({
  ...first,
  label: `${first.label}, ${next.label}`,
  color: next.color,
});

export function sceneOf(shop: Shop, stops: readonly DayStop[]): MapScene {
  const home = pointOf(shop);
  const numbered = stops.flatMap((stop, index): MapPin[] =>
    stop.point
      ? [
          {
            ...stop.point,
            label: `${index + 1}`,
            title: stop.facts.name,
            color: colors[toneOfStop(stop)].solid,
            jobId: stop.job.id,
          },
        ]
      : [],
  );
  const pins = Array.from(
    groupedBy(numbered, formatCoordinates).values(),
    group => group.reduce(sharingOnePin),
  );
  return {
    type: 'scene',
    pins: home
      ? [
          { ...home, label: 'Shop', title: shop.name, color: colors.text },
          ...pins,
        ]
      : pins,
    path: [home, ...stops.map(stop => stop.point), home].filter(isPresent),
  };
}

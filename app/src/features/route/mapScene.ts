import {
  formatCoordinates,
  groupedBy,
  milesBetween,
  pointOf,
  type Point,
  type Shop,
  type Stop,
} from '@pilotlight/domain';
import { jobStatusTones } from '../../shared/components';
import { colors, type Tone } from '../../theme';
import type { DayStop } from './hooks/useDay';
import type { MapLeg, MapPin, MapScene } from './mapScene.types';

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

function legsOf(home: Point | null, stops: readonly Stop[]): MapLeg[] {
  const arrival = (to: Point | null, kind: MapLeg['kind']) =>
    to ? [{ to, kind }] : [];
  return [
    ...stops.flatMap(stop =>
      arrival(
        stop.point,
        stop.outcome || stop.job.status === 'InProgress' ? 'driven' : 'ahead',
      ),
    ),
    ...arrival(home, 'home'),
  ].flatMap(({ to, kind }, index, arrivals) => {
    const from = arrivals[index - 1]?.to ?? home;
    return from
      ? { from, to, kind, distance: `${milesBetween(from, to).toFixed(1)} mi` }
      : [];
  });
}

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
    legs: legsOf(home, stops),
  };
}

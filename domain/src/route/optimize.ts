import { groupedBy, isPresent, sortedBy, sumOf } from '../core';
import type { ArrivalWindow } from '../jobs';
import { milesBetween, type Point } from './distance';
import { bestTour } from './tour';

export interface Waypoint {
  window: ArrivalWindow;
  point: Point | null;
  /** False for a stop that must keep its place in the order. */
  isMovable: boolean;
}

/** From the shop, by the stops that have coordinates, and back. */
export function routeMiles(
  shop: Point | null,
  stops: readonly Waypoint[],
): number {
  const points = [shop, ...stops.map(stop => stop.point), shop].filter(
    isPresent,
  );
  const legs = points.map((point, index) =>
    milesBetween(points[index - 1] ?? point, point),
  );
  return sumOf(legs, Number);
}

/** The stops in the order of the shortest round trip from the shop that does AM before PM. */
export function optimizeRoute<Stop extends Waypoint>(
  shop: Point,
  stops: readonly Stop[],
): Stop[] {
  const byWindow = sortedBy(stops, stop => stop.window);
  const located = byWindow.filter(stop => stop.point);
  const points = [shop, ...located.map(stop => stop.point).filter(isPresent)];
  const table = points.flatMap(from =>
    points.map(to => milesBetween(from, to)),
  );

  const places = located.map((_, index) => index + 1);
  const peersOf = (stop?: Stop) => (stop?.isMovable ? stop.window : stop);
  const peers = groupedBy(places, place => peersOf(located[place - 1]));
  const tour = bestTour(
    {
      miles: (from, to) => table[from * points.length + to] ?? 0,
      slots: located.map(stop => peers.get(peersOf(stop)) ?? []),
    },
    places,
  );

  const reordered = tour.map(place => located[place - 1]);
  return byWindow.map(stop => (stop.point && reordered.shift()) ?? stop);
}

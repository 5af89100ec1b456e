import { isPresent, type Rows } from '../core';
import { Address } from '../customers';
import type { ArrivalWindow } from '../jobs';
import { milesBetween, pointOf, type Point } from '../route';
import { shopOf } from '../shop';
import type { Lane, TechDay } from './capacity';

const pointsOf = (rows: Rows, lane: Lane) =>
  lane.jobs
    .map(job => pointOf(rows.find(Address, job.addressId)))
    .filter(isPresent);

function detourBetween(
  from: Point | null,
  stop: Point,
  to: Point | null,
): number | null {
  if (from && to)
    return (
      milesBetween(from, stop) + milesBetween(stop, to) - milesBetween(from, to)
    );
  const neighbour = from ?? to;
  return neighbour && milesBetween(neighbour, stop);
}

/**
 * The fewest straight-line miles by which one more stop in this window lengthens a person's
 * round trip from the shop. Null when coordinates are missing.
 */
export function addedMiles(
  rows: Rows,
  day: TechDay,
  window: ArrivalWindow,
  stop: Point | null,
): number | null {
  if (!stop) return null;
  const base = pointOf(shopOf(rows));
  const morning = pointsOf(rows, day.AM);
  const afternoon = pointsOf(rows, day.PM);
  const path =
    window === 'AM'
      ? [base, ...morning, afternoon[0] ?? base]
      : [morning.at(-1) ?? base, ...afternoon, base];
  const detours = path
    .slice(1)
    .map((next, index) => detourBetween(path[index] ?? null, stop, next))
    .filter(isPresent);
  return detours.length > 0 ? Math.max(0, Math.min(...detours)) : null;
}

const unknownDetourMiles = 8;
const fullLaneMiles = 3;

/** What a lane costs, in miles, so that a much shorter drive outweighs a slightly emptier lane. */
export const costOfLane = (lane: Lane, miles: number | null) =>
  (miles ?? unknownDetourMiles) +
  (fullLaneMiles * lane.jobs.length) / lane.capacity;

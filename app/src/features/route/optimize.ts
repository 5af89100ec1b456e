import {
  optimizeRoute,
  orderStops,
  routeMiles,
  type Point,
  type Stop,
} from '@pilotlight/domain';
import { save } from '../../services/sync';
import { notify } from '../../shared/components';

export async function optimize(shop: Point, stops: readonly Stop[]) {
  const best = optimizeRoute(shop, stops);
  if (best.every((stop, index) => stop === stops[index])) {
    const lacksPins = stops.some(stop => stop.isMovable && !stop.point);
    return notify(
      lacksPins
        ? 'Nothing to improve among the stops that have a pin'
        : 'This is already the shortest order',
    );
  }
  await save(...orderStops(best));
  const saved = routeMiles(shop, stops) - routeMiles(shop, best);
  notify(
    saved < 0.05
      ? 'Stops reordered. The distance is the same.'
      : `Saved ${saved.toFixed(1)} straight-line miles`,
    {
      label: 'Undo',
      onPress: () => save(...orderStops(stops)),
    },
  );
}

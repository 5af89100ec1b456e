import { palette } from '@pilotlight/domain/src/brand';
import * as L from 'leaflet';
import type { MapLeg } from '../src/features/route/mapScene.types';
import type { Labels } from './labels.web';

/** In pixels. Between pins any closer, an arrow would be hidden. */
const shortestWithArrow = 48;

const styles: Record<MapLeg['kind'], L.PolylineOptions> = {
  ahead: { color: palette.brand.solid, weight: 3 },
  driven: { color: palette.outline, weight: 3 },
  home: { color: palette.outline, weight: 2, dashArray: '2 6' },
};

/** Draws a leg at the present zoom, with an arrow just short of its end, and its length. */
export function drawLeg(
  map: L.Map,
  layer: L.LayerGroup,
  labels: Labels,
  { from, to, kind, distance }: MapLeg,
) {
  const draw = (points: L.LatLngExpression[], style: L.PolylineOptions) =>
    L.polyline(points, { ...style, interactive: false }).addTo(layer);
  if (kind !== 'home') draw([from, to], { color: 'white', weight: 6 });
  draw([from, to], styles[kind]);

  const start = map.latLngToContainerPoint(from);
  const end = map.latLngToContainerPoint(to);
  const length = start.distanceTo(end);
  if (kind === 'home' || length < shortestWithArrow) return;

  const step = end.subtract(start).divideBy(length);
  const at = (along: number, aside = 0) =>
    start.add(step.multiplyBy(along)).add([-step.y * aside, step.x * aside]);
  draw(
    [at(length - 26, 5), at(length - 19), at(length - 26, -5)].map(point =>
      map.containerPointToLatLng(point),
    ),
    styles[kind],
  );
  if (length < 2 * shortestWithArrow) return;
  labels.write(distance, `distance ${kind}`, [at(length / 2), at(length / 3)]);
}

import { palette } from '@pilotlight/domain/src/brand';
import * as L from 'leaflet';
import type {
  Detail,
  Geography,
  Line,
  NamedPlace,
  Places,
  Spot,
  Square,
} from './geography';
import { widthOf, type Labels } from './labels.web';

const zipsFromZoom = 10;
const mostLabelsTried = 400;
const pixelsPerTown = 8000;
/** In widths of the view. */
const signpostReach = 3;
const mostSignposts = 5;
/** That of a typical suburb. It turns a town's people into the size of its patch. */
const peoplePerSquareKm = 1900;
const arrows = '→↘↓↙←↖↑↗';

const positionOf = ([lat, lng]: Spot | NamedPlace) =>
  L.latLng(lat / 1000, lng / 1000);

const positionsOf = (lines: Line[]) => lines.map(line => line.map(positionOf));

const borders = (lines: Line[], look: L.PathOptions) =>
  L.polyline(positionsOf(lines), {
    ...look,
    color: palette.outline,
    interactive: false,
  });

/** Draws the land, with its state lines. */
export function drawLand(map: L.Map, { land, stateLines }: Geography) {
  L.polygon(land.map(positionsOf), {
    stroke: false,
    fillColor: '#E9F0E0',
    fillOpacity: 1,
    interactive: false,
  }).addTo(map);
  borders(stateLines, { opacity: 0.7, weight: 1.5 }).addTo(map);
}

const opened = new Map<Square, Detail>();

function open(map: L.Map, square: Square): Detail {
  const detail = JSON.parse(square.json) as Detail;
  borders(detail.countyLines, { opacity: 0.35, weight: 1 }).addTo(map);
  opened.set(square, detail);
  return detail;
}

/** The places in and around the view. Their county lines are drawn the first time. */
export function openSurroundings(map: L.Map, { squares }: Geography): Places {
  const area = map.getBounds().pad(signpostReach);
  const details = squares
    .filter(({ bounds }) =>
      area.intersects(L.latLngBounds(bounds.map(positionOf))),
    )
    .map(square => opened.get(square) ?? open(map, square));
  return {
    towns: details
      .flatMap(detail => detail.towns)
      .sort((one, other) => (other[3] ?? 0) - (one[3] ?? 0)),
    zips: details.flatMap(detail => detail.zips),
  };
}

const within = (area: L.LatLngBounds, places: readonly NamedPlace[]) =>
  places
    .filter(place => area.contains(positionOf(place)))
    .slice(0, mostLabelsTried);

/** The packages hold no town limits, so each town is a round patch sized by its people. */
export function drawTowns(map: L.Map, layer: L.LayerGroup, { towns }: Places) {
  for (const town of within(map.getBounds().pad(2), towns)) {
    const squareKm = (1000 * (town[3] ?? 0)) / peoplePerSquareKm;
    L.circle(positionOf(town), {
      radius: 1000 * Math.sqrt(squareKm / Math.PI),
      stroke: false,
      fillColor: '#E3D9C2',
      fillOpacity: 0.4,
      interactive: false,
    }).addTo(layer);
  }
}

/** Points from the edge of the view to the nearest towns beyond it, one in each direction. */
function signpost(map: L.Map, labels: Labels, towns: readonly NamedPlace[]) {
  const view = map.getBounds();
  const middle = map.getSize().divideBy(2);
  const beyond = within(view.pad(signpostReach), towns)
    .filter(town => !view.contains(positionOf(town)))
    .map(town => {
      const way = map.latLngToContainerPoint(positionOf(town)).subtract(middle);
      return {
        name: town[2],
        way,
        pull: (town[3] ?? 0) / (way.x ** 2 + way.y ** 2),
      };
    })
    .sort((one, other) => other.pull - one.pull);

  const posted = new Set<string>();
  for (const { name, way } of beyond) {
    const eighths = Math.round((4 * Math.atan2(way.y, way.x)) / Math.PI);
    // The selector keeps iOS from drawing a slanted arrow as an emoji.
    const arrow = `${arrows[(eighths + 8) % 8]}\uFE0E`;
    if (posted.has(arrow) || posted.size === mostSignposts) continue;
    const text = way.x < 0 ? `${arrow} ${name}` : `${name} ${arrow}`;
    const toEdge = Math.min(
      (middle.x - widthOf(text) / 2 - 2) / Math.abs(way.x),
      (middle.y - 12) / Math.abs(way.y),
    );
    const spots = [1, 0.85].map(share =>
      middle.add(way.multiplyBy(toEdge * share)),
    );
    if (labels.write(text, 'signpost', spots)) posted.add(arrow);
  }
}

/** Names the towns in view, then those beyond it, then the ZIP codes. */
export function namePlaces(
  map: L.Map,
  labels: Labels,
  { towns, zips }: Places,
) {
  const view = map.getBounds();
  const { x, y } = map.getSize();
  for (const town of within(view, towns).slice(0, (x * y) / pixelsPerTown)) {
    const [, , name, thousands = 0] = town;
    labels.writeAround(
      name,
      thousands >= 100 ? 'city' : 'town',
      positionOf(town),
    );
  }
  if (map.getZoom() < zipsFromZoom) return;
  signpost(map, labels, towns);
  for (const zip of within(view, zips))
    labels.writeAround(zip[2], 'zip', positionOf(zip));
}

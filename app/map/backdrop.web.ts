import { palette } from '@pilotlight/domain/src/brand';
import * as L from 'leaflet';
import { feature, mesh } from 'topojson-client';
import type { Geography, NamedPlace } from './geography';
import { textIcon } from './textIcon.web';

const zipsFromZoom = 10;
const mostLabelsTried = 400;

const positionOf = ([lat, lng]: NamedPlace) => L.latLng(lat / 1000, lng / 1000);

/** Draws the land, with its state and county lines. */
export function drawLand(map: L.Map, { atlas }: Geography) {
  const { nation, counties, states } = atlas.objects;
  const draw = (shape: GeoJSON.GeoJsonObject, style: L.PathOptions) =>
    L.geoJSON(shape, { style, interactive: false }).addTo(map);
  const linesBetween = (areas: typeof states) =>
    mesh(atlas, areas, (one, other) => one !== other);

  draw(feature(atlas, nation), {
    stroke: false,
    fillColor: '#F3F4EC',
    fillOpacity: 1,
  });
  draw(linesBetween(counties), {
    color: palette.outline,
    opacity: 0.35,
    weight: 1,
  });
  draw(linesBetween(states), {
    color: palette.outline,
    opacity: 0.7,
    weight: 1.5,
  });
}

/** Names the towns in view and then the ZIP codes, as many as fit clear of each other and of the pins. */
export function placeNames(
  map: L.Map,
  { towns, zips }: Geography,
  pins: readonly L.LatLngLiteral[],
): L.Layer[] {
  const view = map.getBounds();
  const frame = L.bounds([-8, -8], map.getSize().add([8, -8]));
  const roomAround = (
    position: L.LatLngLiteral,
    width: number,
    height: number,
  ) => {
    const middle = map.latLngToContainerPoint(position);
    return L.bounds(
      middle.subtract([width / 2, height / 2]),
      middle.add([width / 2, height / 2]),
    );
  };
  const taken = pins.map(pin => roomAround(pin, 20, 12));

  return (map.getZoom() >= zipsFromZoom ? [...towns, ...zips] : towns)
    .filter(place => view.contains(positionOf(place)))
    .slice(0, mostLabelsTried)
    .flatMap(place => {
      const [, , name, thousands] = place;
      const room = roomAround(positionOf(place), name.length * 7 + 20, 34);
      if (!frame.contains(room) || taken.some(other => other.overlaps(room))) {
        return [];
      }
      taken.push(room);
      const size = (thousands ?? 0) >= 100 ? 'city' : 'town';
      const icon = textIcon(
        name,
        `name ${thousands === undefined ? 'zip' : size}`,
      );
      return L.marker(positionOf(place), {
        icon,
        interactive: false,
        keyboard: false,
        pane: 'shadowPane',
      });
    });
}

import 'leaflet/dist/leaflet.css';
import './page.css';
import { palette } from '@pilotlight/domain/src/brand';
import * as L from 'leaflet';
import type {
  MapEvent,
  MapPin,
  MapScene,
} from '../src/features/route/mapScene.types';
import { drawLand, placeNames } from './backdrop.web';
import type { Geography } from './geography';
import { textElement, textIcon } from './textIcon.web';

declare const geography: Geography;

const tell = (event: MapEvent) => parent.postMessage(event, '*');

// The wheel is left to the page around the map.
const map = L.map('map', {
  minZoom: 3,
  maxZoom: 14,
  zoomSnap: 0.25,
  scrollWheelZoom: false,
  zoomControl: false,
});
map.attributionControl
  .setPrefix(false)
  .addAttribution('GeoNames (CC BY) · US Census');
L.control.zoom({ position: 'topright' }).addTo(map);
L.control.scale({ metric: false }).addTo(map);
drawLand(map, geography);

const names = L.layerGroup().addTo(map);
const route = L.layerGroup().addTo(map);
let pins: MapPin[] = [];
let framed = '';

/** Brings every pin into view, but leaves the view alone while only their order or colour changes. */
function frame() {
  const size = map.invalidateSize().getSize();
  if (pins.length === 0 || size.x === 0) return;
  const bounds = L.latLngBounds(pins);
  const wanted = `${bounds.toBBoxString()} ${size}`;
  if (wanted === framed) return;
  framed = wanted;
  map.fitBounds(bounds, {
    paddingTopLeft: [36, 28],
    paddingBottomRight: [84, 44],
    maxZoom: 13,
    animate: false,
  });
}

function markerFor({ jobId, label, title, color, ...position }: MapPin) {
  return L.marker(position, {
    icon: textIcon(label, 'pin', color),
    keyboard: !!jobId,
    zIndexOffset: jobId ? 1000 : 0,
    riseOnHover: true,
  })
    .bindTooltip(textElement(title), { direction: 'top', offset: [0, -14] })
    .on('click keypress', () => jobId && tell({ type: 'open', jobId }));
}

function show(scene: MapScene) {
  pins = scene.pins;
  frame();
  route.clearLayers();
  route.addLayer(
    L.polyline(scene.path, {
      color: palette.brand.solid,
      opacity: 0.75,
      weight: 3,
      dashArray: '1 7',
      interactive: false,
    }),
  );
  for (const pin of pins) route.addLayer(markerFor(pin));
  tell({ type: 'drawn' });
}

map.on('moveend', () => {
  names.clearLayers();
  for (const name of placeNames(map, geography, pins)) names.addLayer(name);
});
window.addEventListener('resize', frame);
window.addEventListener(
  'message',
  ({ data }: MessageEvent<MapScene | MapEvent | null>) => {
    if (data?.type === 'scene') show(data);
  },
);

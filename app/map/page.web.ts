import 'leaflet/dist/leaflet.css';
import './page.css';
import * as L from 'leaflet';
import type {
  MapEvent,
  MapLeg,
  MapPin,
  MapScene,
} from '../src/features/route/mapScene.types';
import {
  drawLand,
  drawTowns,
  namePlaces,
  openSurroundings,
} from './backdrop.web';
import type { Geography } from './geography';
import { Labels } from './labels.web';
import { drawLeg } from './route.web';
import { textElement, textIcon } from './textIcon.web';

declare const geography: Geography;

const tell = (event: MapEvent) => parent.postMessage(event, '*');

const shortened = (name: string) =>
  name.length > 20 ? `${name.slice(0, 18).trim()}…` : name;

// The wheel is left to the page around the map.
const map = L.map('map', {
  minZoom: 3,
  maxZoom: 15,
  zoomSnap: 0.1,
  scrollWheelZoom: false,
  zoomControl: false,
  trackResize: false,
});
map.attributionControl
  .setPrefix(false)
  .addAttribution('GeoNames (CC BY) · US Census');
L.control.zoom({ position: 'topright' }).addTo(map);
L.control.scale({ metric: false }).addTo(map);
drawLand(map, geography);

const drawing = L.layerGroup().addTo(map);
const markers = L.layerGroup().addTo(map);
let pins: MapPin[] = [];
let legs: MapLeg[] = [];
let framed = '';

/** Brings every pin into view, but leaves the view alone while only their order or colour changes. */
function frame() {
  const size = map.invalidateSize().getSize();
  const bounds = L.latLngBounds(pins);
  const wanted = `${bounds.toBBoxString()} ${size}`;
  if (wanted === framed) return;
  framed = wanted;
  map.fitBounds(bounds, {
    paddingTopLeft: [36, 24],
    paddingBottomRight: [84, 36],
    maxZoom: 13.5,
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

/** All that depends on the view. */
function redraw() {
  if (!framed) return;
  drawing.clearLayers();
  const places = openSurroundings(map, geography);
  drawTowns(map, drawing, places);
  const labels = new Labels(map, drawing);
  for (const leg of legs) drawLeg(map, drawing, labels, leg);
  for (const { from, to, kind } of legs) {
    if (kind !== 'home') labels.keepOff(from, to);
  }
  for (const pin of pins) {
    if (pin.jobId)
      labels.writeBeside(shortened(pin.title), 'customer', pin, 16);
  }
  namePlaces(map, labels, places);
}

/** The map has no size while another screen covers it, and is laid out when it gets one back. */
function layOut() {
  if (pins.length === 0 || map.getContainer().clientWidth === 0) return;
  frame();
  markers.clearLayers();
  for (const pin of pins) markers.addLayer(markerFor(pin));
  redraw();
}

const sizes = new ResizeObserver(layOut);

function show(scene: MapScene) {
  ({ pins, legs } = scene);
  layOut();
  // Observing afresh reports the next size, even if it is the one from before being covered.
  sizes.disconnect();
  sizes.observe(map.getContainer());
  tell({ type: 'drawn' });
}

// Leaflet's first move comes before it can draw a line.
map.whenReady(() => map.on('moveend', redraw));
window.addEventListener(
  'message',
  ({ data }: MessageEvent<MapScene | MapEvent | null>) => {
    if (data?.type === 'scene') show(data);
  },
);

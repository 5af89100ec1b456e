import { limits } from '../core';
import type { Point } from './distance';

export type CoordinatesReading = Point | { problem: string };

const problems = {
  shortLink:
    'A short link has no coordinates in it. Open it, press and hold the pin, and copy the two numbers.',
  noPlaceInLink:
    'This link has no coordinates in it. In the map, press and hold the spot, and copy the two numbers.',
  offTheEarth:
    'Latitude comes first and is at most 90. Longitude comes second and is at most 180.',
  unclear:
    'Paste a map link, or type latitude and longitude like 41.8781, -87.6298.',
};

const number = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const pair = String.raw`${number},[\s+]*${number}(?![\d.])`;

/** Most exact first: a link often has both its pin and the middle of the view. */
const placesInLinks = [
  String.raw`^.*!3d${number}!4d${number}`,
  String.raw`[?&]mlat=${number}&mlon=${number}`,
  String.raw`[?&](?:coordinate|destination|daddr|query|q)=(?:loc:)?${pair}`,
  String.raw`/maps/(?:place|search)/${pair}`,
  String.raw`[?&]ll=${pair}`,
  String.raw`^geo:${pair}`,
  String.raw`/@${pair}`,
  String.raw`[?&]center=${pair}`,
  String.raw`#map=\d+/${number}/${number}`,
].map(pattern => new RegExp(pattern, 'i'));

const link =
  /(?:https?:\/\/|geo:|www\.|maps\.|goo\.gl|google\.|openstreetmap\.|osm\.org)\S+/i;
const shortLink =
  /goo\.gl\/|g\.co\/|share\.google\/|maps\.apple\/p\/|(?:osm|openstreetmap)\.org\/go\//i;

/** `-87.6298`, `87.6298° W` or `87°37'47.3"W` */
const angle = (hemispheres: string) =>
  String.raw`([-+]?\d{1,3}(?:\.\d+)?)(?: ?°(?: ?(\d{1,2}(?:\.\d+)?)['′’](?: ?(\d{1,2}(?:\.\d+)?)["″”])?)?)?(?: ?([${hemispheres}]))?`;
const typedPair = new RegExp(
  String.raw`^\(?${angle('NS')}[ ,;]+${angle('EW')}\)?$`,
  'i',
);

function degreesOf([
  whole = '',
  minutes = '0',
  seconds = '0',
  hemisphere = '',
]: string[]) {
  const size =
    Math.abs(Number(whole)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return whole.startsWith('-') || /[SW]/i.test(hemisphere) ? -size : size;
}

/** Six decimals are about four inches. */
const rounded = (degrees: number) => Number(degrees.toFixed(6));

function checkedPoint(lat: number, lng: number): CoordinatesReading {
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    return { problem: problems.offTheEarth };
  }
  return { lat: rounded(lat), lng: rounded(lng) };
}

function readLink(url: string): CoordinatesReading {
  if (shortLink.test(url)) return { problem: problems.shortLink };
  const plain = url.replace(/%2C/gi, ',').replace(/%20|%2B/gi, '+');
  for (const pattern of placesInLinks) {
    const [, lat = 0, lng = 0] = (pattern.exec(plain) ?? []).map(Number);
    // `geo:0,0?q=an address` is how a link says that it has no coordinates.
    if (lat !== 0 || lng !== 0) return checkedPoint(lat, lng);
  }
  return { problem: problems.noPlaceInLink };
}

/** Reads a Google, Apple or OpenStreetMap link, a `geo:` address, or a typed latitude and longitude. */
export function parseCoordinates(pasted: string): CoordinatesReading {
  if (pasted.length > limits.textLength) return { problem: problems.unclear };
  const text = pasted.replace(/\s+/g, ' ').replace(/[−–]/g, '-').trim();
  const url = link.exec(text)?.[0];
  if (url) return readLink(url);
  const typed = typedPair.exec(text);
  if (!typed) return { problem: problems.unclear };
  return checkedPoint(degreesOf(typed.slice(1, 5)), degreesOf(typed.slice(5)));
}

/** `41.8781, -87.6298` */
export const formatCoordinates = ({ lat, lng }: Point) =>
  `${rounded(lat)}, ${rounded(lng)}`;

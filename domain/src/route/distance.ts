export interface Point {
  lat: number;
  lng: number;
}

/** An address or the shop, whose coordinates may be unknown. */
export interface Place {
  lat: number | null;
  lng: number | null;
}

export function pointOf(place: Place | undefined): Point | null {
  if (!place || place.lat === null || place.lng === null) return null;
  return { lat: place.lat, lng: place.lng };
}

const earthRadiusMiles = 3958.8;
const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

/** In a straight line over the earth's surface. Roads are longer. */
export function milesBetween(from: Point, to: Point): number {
  const spread =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      haversine(to.lng - from.lng);
  return 2 * earthRadiusMiles * Math.asin(Math.min(1, Math.sqrt(spread)));
}

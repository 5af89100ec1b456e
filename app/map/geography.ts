import type { GeometryCollection, Topology } from 'topojson-specification';

/** Latitude and longitude are in thousandths of a degree. */
export type NamedPlace = [
  lat: number,
  lng: number,
  name: string,
  thousandsOfPeople?: number,
];

export interface Geography {
  atlas: Topology<Record<'nation' | 'states' | 'counties', GeometryCollection>>;
  /** The largest first. */
  towns: NamedPlace[];
  zips: NamedPlace[];
}

/** In thousandths of a degree. */
export type Spot = [lat: number, lng: number];

export type Line = Spot[];

export type NamedPlace = [
  ...at: Spot,
  name: string,
  thousandsOfPeople?: number,
];

export interface Places {
  /** The largest first. */
  towns: NamedPlace[];
  zips: NamedPlace[];
}

export interface Detail extends Places {
  countyLines: Line[];
}

/** A part of the country. Its `Detail` stays text until it comes near the view. */
export interface Square {
  bounds: [Spot, Spot];
  json: string;
}

export interface Geography {
  land: Line[][];
  stateLines: Line[];
  squares: Square[];
}

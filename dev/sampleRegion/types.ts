// The fictional region that development and the end-to-end tests run on.
import type { Coordinates, LonLat } from '@throughline/shared';

export type RoadKind =
  | 'motorway'
  | 'ramp'
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'residential'
  | 'ferry';

/** Roads connect where they have a point in common, as in OpenStreetMap. */
export interface Road<Point = LonLat> {
  kind: RoadKind;
  points: Point[];
  name?: string;
  /** The route number in OSM's form: "I 92". */
  ref?: string;
  isOneWay?: boolean;
  isToll?: boolean;
  isRoundabout?: boolean;
  exitNumber?: string;
  /** The sign of a ramp in OSRM's form: "I 92 East: Fenwick Springs". */
  destinations?: string;
}

export interface Town {
  name: string;
  place: 'city' | 'town' | 'village';
  population: number;
  state: { name: string; code: string };
  postcode: string;
  location: LonLat;
}

export interface Address {
  houseNumber: string;
  street: string;
  town: Town;
  location: LonLat;
}

export interface Business {
  tags: Record<string, string>;
  location: LonLat;
}

export interface SampleRegion {
  roads: Road[];
  towns: Town[];
  addresses: Address[];
  businesses: Business[];
  /** The outer rings of the buildings. */
  buildings: LonLat[][];
}

/** `name` is a query for which the place is the first search result. */
export interface Landmark extends Coordinates {
  name: string;
}

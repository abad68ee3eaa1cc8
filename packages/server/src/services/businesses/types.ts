// The input of the import, and the record that it stores for each place.
import type { Place } from '@throughline/shared';
import type { LineString, MultiPolygon, Point, Polygon } from 'geojson';

export type OsmTags = Record<string, string | undefined>;

export interface OsmFeature {
  /** The OSM type and id: `n1`, `w1` or `r1`. */
  id: string;
  tags: OsmTags;
  geometry: Point | LineString | Polygon | MultiPolygon;
}

/** A business, or a landmark such as a park, which has no category. */
export interface PlaceRecord {
  place: Place;
  /** Display priority, as in `BusinessProperties`. */
  rank: number;
  /** Name, brand and alternative names. Empty for an unnamed place. */
  names: string[];
  /** Words that describe the kind of place: "gas", "station", "fuel". */
  kindWords: string[];
}

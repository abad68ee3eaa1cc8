// Builds GeoJSON features.
import type { LonLat } from '@throughline/shared';
import type { Feature, GeoJsonProperties, LineString, Point } from 'geojson';

export function buildPointFeature(
  coordinates: LonLat,
  properties: GeoJsonProperties = {}
): Feature<Point> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates },
    properties,
  };
}

export function buildLineFeature(
  coordinates: LonLat[],
  properties: GeoJsonProperties = {}
): Feature<LineString> {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates },
    properties,
  };
}

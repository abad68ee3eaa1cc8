// Builds GeoJSON features and hands them to a source of the style.
import type { LonLat } from '@throughline/shared';
import type { Feature, GeoJsonProperties, LineString, Point } from 'geojson';
import type { GeoJSONSource, Map as GlMap } from 'maplibre-gl';
import type { OverlaySourceId } from '../style/buildStyle';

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

export function setFeatures(
  glMap: GlMap,
  sourceId: OverlaySourceId,
  features: Feature[]
): void {
  void glMap
    .getSource<GeoJSONSource>(sourceId)!
    .setData({ type: 'FeatureCollection', features });
}

// Reduces a base map tile to the layers, features and attributes that the map
// style draws.
import { BASE_TILE_SCHEMA } from '@throughline/shared';
import { ramerDouglasPeucker } from 'clipper2-ts';
import { clipFeature } from './clipping';
import { stitchLines } from './stitchLines';
import {
  GEOMETRY_TYPE,
  MAX_TILE_ZOOM,
  type TileFeature,
  type TileLayers,
  type TileProperties,
} from './vectorTile';

const STATE_ADMIN_LEVEL = 4;
/** In tile units. The highest zoom is also drawn magnified, so it keeps more. */
const LABEL_TOLERANCE = { highestZoom: 3, lowerZooms: 12 };

/** Conditions that the schema's class lists cannot express, by layer. */
const FEATURE_FILTERS: Record<string, (feature: TileFeature) => boolean> = {
  aerodrome_label: hasName,
  boundary: ({ properties }) =>
    Number(properties.admin_level) <= STATE_ADMIN_LEVEL,
  place: hasName,
  poi: hasName,
  transportation_name: feature =>
    hasName(feature) || 'ref' in feature.properties,
  water_name: feature =>
    feature.type === GEOMETRY_TYPE.point && hasName(feature),
};

export function pruneLayers(layers: TileLayers, zoom: number): TileLayers {
  const prunedLayers: TileLayers = {};
  for (const [layerName, features] of Object.entries(layers)) {
    const schema = BASE_TILE_SCHEMA[layerName];
    if (!schema || zoom < (schema.minZoom ?? 0)) continue;
    const { attributes, classes } = schema;
    const drawnFeatures = features
      .filter(
        ({ properties }) => classes?.includes(String(properties.class)) ?? true
      )
      .map(feature => ({
        ...clipFeature(feature),
        properties: pickAttributes(feature.properties, attributes),
      }))
      .filter(feature => feature.geometry.length > 0)
      .filter(feature => FEATURE_FILTERS[layerName]?.(feature) ?? true);
    prunedLayers[layerName] = mergeEqualFeatures(
      prepareLabelLines(layerName, drawnFeatures, zoom)
    );
  }
  return prunedLayers;
}

/** MapLibre places a label only on a line that is long and nearly straight. */
function prepareLabelLines(
  layerName: string,
  features: TileFeature[],
  zoom: number
): TileFeature[] {
  // A waterway's line is also drawn, so it keeps its shape.
  if (layerName === 'waterway') return stitchLines(features);
  if (layerName !== 'transportation_name') return features;
  const tolerance =
    zoom === MAX_TILE_ZOOM
      ? LABEL_TOLERANCE.highestZoom
      : LABEL_TOLERANCE.lowerZooms;
  return stitchLines(features).map(feature => ({
    ...feature,
    geometry: feature.geometry.map(line => {
      const simplified = ramerDouglasPeucker(line, tolerance);
      // A small loop collapses to one point, which is not a valid line.
      return simplified.length > 1 ? simplified : line;
    }),
  }));
}

function hasName({ properties }: TileFeature): boolean {
  return 'name' in properties;
}

/** Omits empty values, and stores tilemaker's `name:latin` as `name`. */
function pickAttributes(
  properties: TileProperties,
  attributes: readonly string[]
): TileProperties {
  const pickedProperties: TileProperties = {};
  for (const attribute of attributes) {
    const value = properties[attribute];
    if (value === undefined || value === '') continue;
    pickedProperties[attribute === 'name:latin' ? 'name' : attribute] ??= value;
  }
  return pickedProperties;
}

/**
 * Joins consecutive lines or polygons with equal properties into one feature.
 * The drawing order is unchanged, and the properties are stored once.
 */
function mergeEqualFeatures(features: TileFeature[]): TileFeature[] {
  const groups: TileFeature[][] = [];
  let previousKey: string | undefined;
  for (const feature of features) {
    const key = JSON.stringify([feature.type, feature.properties]);
    if (key === previousKey && feature.type !== GEOMETRY_TYPE.point) {
      groups.at(-1)!.push(feature);
    } else {
      groups.push([feature]);
    }
    previousKey = key;
  }
  return groups.map(group => ({
    ...group[0]!,
    geometry: group.flatMap(feature => feature.geometry),
  }));
}

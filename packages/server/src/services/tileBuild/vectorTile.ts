// Decodes and encodes gzip-compressed Mapbox vector tiles.
import { gunzipSync, gzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import {
  fromVectorTileJs,
  type VectorTileFeatureLike,
  type VectorTileLayerLike,
} from '@maplibre/vt-pbf';
import { PbfReader } from 'pbf';

export const TILE_EXTENT = 4096;
export const MAX_TILE_ZOOM = 14;
export const GEOMETRY_TYPE = { point: 1, line: 2, polygon: 3 } as const;

/** An XYZ address: `y` increases southward. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export type TileFeature = VectorTileFeatureLike;
export type TileProperties = TileFeature['properties'];
/** Features by layer name. */
export type TileLayers = Record<string, TileFeature[]>;

export interface Tile extends TileAddress {
  layers: TileLayers;
}

export function decodeTile(gzipData: Buffer): TileLayers {
  const { layers } = new VectorTile(new PbfReader(gunzipSync(gzipData)));
  return Object.fromEntries(
    Object.values(layers).map(layer => [
      layer.name,
      Array.from({ length: layer.length }, (_, index) => layer.feature(index)),
    ])
  );
}

/** Returns null when no layer has a feature. */
export function encodeTile(layers: TileLayers): Buffer | null {
  const encodedLayers: Record<string, VectorTileLayerLike> = {};
  for (const [name, features] of Object.entries(layers)) {
    if (!features[0]) continue;
    encodedLayers[name] = {
      name,
      version: 2,
      extent: features[0].extent,
      length: features.length,
      feature: index => features[index]!,
    };
  }
  if (Object.keys(encodedLayers).length === 0) return null;
  return gzipSync(fromVectorTileJs({ layers: encodedLayers }));
}

/** A feature with the geometry of `feature`, other properties and no id. */
export function replaceProperties(
  feature: TileFeature,
  properties: TileProperties
): TileFeature {
  return {
    id: undefined,
    type: feature.type,
    extent: feature.extent,
    properties,
    loadGeometry: () => feature.loadGeometry(),
  };
}

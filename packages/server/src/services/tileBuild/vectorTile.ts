// Decodes and encodes gzip-compressed Mapbox vector tiles.
import { gunzipSync, gzipSync } from 'node:zlib';
import { VectorTile, type VectorTileLayer } from '@mapbox/vector-tile';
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

/** Integers, from 0 to `TILE_EXTENT` inside the tile. */
export interface TilePoint {
  x: number;
  y: number;
}

export type TileProperties = VectorTileFeatureLike['properties'];

export interface TileFeature {
  type: VectorTileFeatureLike['type'];
  properties: TileProperties;
  /** Points, lines, or outer rings that are each followed by their holes. */
  geometry: TilePoint[][];
}

/** Features by layer name. */
export type TileLayers = Record<string, TileFeature[]>;

export interface Tile extends TileAddress {
  layers: TileLayers;
}

export function decodeTile(gzipData: Buffer): TileLayers {
  const { layers } = new VectorTile(new PbfReader(gunzipSync(gzipData)));
  return Object.fromEntries(
    Object.values(layers).map(layer => [layer.name, decodeLayer(layer)])
  );
}

function decodeLayer(layer: VectorTileLayer): TileFeature[] {
  if (layer.extent !== TILE_EXTENT) {
    throw new Error(
      `the extent of layer ${layer.name} must be ${TILE_EXTENT}, received ${layer.extent}`
    );
  }
  return Array.from({ length: layer.length }, (_, index) => {
    const feature = layer.feature(index);
    const { type, properties } = feature;
    return { type, properties, geometry: feature.loadGeometry() };
  });
}

/** Returns null when no layer has a feature. */
export function encodeTile(layers: TileLayers): Buffer | null {
  const entries = Object.entries(layers)
    .filter(([, features]) => features.length > 0)
    .map(([name, features]) => [name, wrapLayer(name, features)]);
  if (entries.length === 0) return null;
  return gzipSync(fromVectorTileJs({ layers: Object.fromEntries(entries) }));
}

function wrapLayer(name: string, features: TileFeature[]): VectorTileLayerLike {
  return {
    name,
    version: 2,
    extent: TILE_EXTENT,
    length: features.length,
    feature(index) {
      const { type, properties, geometry } = features[index]!;
      // The encoder reads only `x` and `y` of a point.
      const points = geometry as ReturnType<
        VectorTileFeatureLike['loadGeometry']
      >;
      return {
        id: undefined,
        type,
        properties,
        extent: TILE_EXTENT,
        loadGeometry: () => points,
      };
    },
  };
}

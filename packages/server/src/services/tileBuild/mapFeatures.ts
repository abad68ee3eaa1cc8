// Cuts GeoJSON features into vector tiles.
import { GeoJSONWrapper, type Feature } from '@maplibre/vt-pbf';
import type { Geometry } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import {
  MAX_TILE_ZOOM,
  TILE_EXTENT,
  type TileAddress,
  type TileFeature,
  type TileLayers,
  type TileProperties,
} from './vectorTile';

/** In tile units, on each side. */
export const TILE_BUFFER = 64;

export interface MapFeature {
  layerName: string;
  minZoom: number;
  properties: TileProperties;
  geometry: Geometry;
}

/**
 * Clips and simplifies the features for one tile. Returns null if the tile
 * holds no geometry, even of a feature whose `minZoom` is higher.
 */
export type TileCutter = (address: TileAddress) => TileLayers | null;

export function createTileCutter(features: readonly MapFeature[]): TileCutter {
  const index = new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features.map(({ geometry }, featureIndex) => ({
        type: 'Feature',
        id: featureIndex,
        properties: null,
        geometry,
      })),
    },
    { maxZoom: MAX_TILE_ZOOM, extent: TILE_EXTENT, buffer: TILE_BUFFER }
  );

  return ({ z, x, y }) => {
    const tile = index.getTile(z, x, y);
    if (!tile?.features.length) return null;
    const layers: TileLayers = {};
    for (const { id, ...clipped } of tile.features) {
      const { layerName, minZoom, properties } = features[Number(id)]!;
      if (z < minZoom) continue;
      (layers[layerName] ??= []).push(
        createTileFeature({ ...clipped, tags: properties })
      );
    }
    return layers;
  };
}

/** Wraps a feature whose geometry is in tile units. */
export function createTileFeature(feature: Feature): TileFeature {
  return new GeoJSONWrapper([feature]).feature(0);
}

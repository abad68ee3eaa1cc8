// Cuts GeoJSON features into vector tiles.
import type { Geometry } from 'geojson';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import { TILE_BUFFER } from './clipping';
import {
  GEOMETRY_TYPE,
  MAX_TILE_ZOOM,
  TILE_EXTENT,
  type TileAddress,
  type TileLayers,
  type TilePoint,
  type TileProperties,
} from './vectorTile';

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
    for (const clipped of tile.features) {
      const { layerName, minZoom, properties } = features[Number(clipped.id)]!;
      if (z < minZoom) continue;
      (layers[layerName] ??= []).push({
        type: clipped.type,
        properties,
        geometry: convertGeometry(clipped),
      });
    }
    return layers;
  };
}

function convertGeometry({ type, geometry }: LegacyFeature): TilePoint[][] {
  const parts = type === GEOMETRY_TYPE.point ? [geometry] : geometry;
  return parts.map(part => part.map(([x, y]) => ({ x, y })));
}

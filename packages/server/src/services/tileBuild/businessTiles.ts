// Converts the businesses of one tile to the `business` layer.
import {
  BUSINESS_LAYER_NAME,
  BUSINESS_LAYER_ZOOM,
  toLonLat,
} from '@throughline/shared';
import type { BusinessTile } from '../businesses';
import { getCellOfPoint } from '../businesses/quadkey';
import { GEOMETRY_TYPE, TILE_EXTENT, type Tile } from './vectorTile';

/** A cell at this zoom is one unit of a business tile. */
const TILE_UNIT_ZOOM = BUSINESS_LAYER_ZOOM + Math.log2(TILE_EXTENT);

export function createBusinessTile({ x, y, businesses }: BusinessTile): Tile {
  const features = businesses.map(business => {
    const cell = getCellOfPoint(toLonLat(business), TILE_UNIT_ZOOM);
    const point = { x: cell.x - x * TILE_EXTENT, y: cell.y - y * TILE_EXTENT };
    return {
      type: GEOMETRY_TYPE.point,
      properties: business,
      geometry: [[point]],
    };
  });
  return {
    z: BUSINESS_LAYER_ZOOM,
    x,
    y,
    layers: { [BUSINESS_LAYER_NAME]: features },
  };
}

// Tile loading, the tile corridor along a route, and the stops inside it.
export { createCorridor, type Corridor } from './corridor';
export { NOT_CACHED_LAYER_NAME } from './placeholderTile';
export { MAX_TILE_ZOOM } from './tileGrid';
export {
  createTileLoader,
  TILE_PROTOCOL,
  TILE_URL_TEMPLATE,
} from './tileLoader';

// Writes the served tiles: the pruned base map, the overview zooms and the
// `business` layer.
import { setImmediate } from 'node:timers/promises';
import {
  BASE_TILE_SCHEMA,
  BUSINESS_LAYER_NAME,
  computeBoundingBox,
  toLonLat,
  type BusinessProperties,
} from '@throughline/shared';
import type { BusinessIndex } from '../businesses';
import type { BaseMap } from './baseMap';
import { createBusinessTile } from './businessTiles';
import { createMbtilesWriter } from './mbtilesWriter';
import {
  createOverviewTiles,
  hasOwnOverview,
  MAX_OVERVIEW_ZOOM,
} from './overviewTiles';
import { pruneLayers } from './pruneLayers';
import { MAX_TILE_ZOOM, type Tile } from './vectorTile';

export interface TileFileOptions {
  baseMap: BaseMap;
  businessIndex: Pick<BusinessIndex, 'iterateTiles'>;
  /** Plain text. */
  attribution: string;
  outputFile: string;
  onProgress?(percent: number): void;
}

/** Holds one tile in memory at a time, apart from the overview zooms. */
export async function writeTileFile(options: TileFileOptions): Promise<void> {
  const writer = createMbtilesWriter(options.outputFile);
  try {
    // Yielding to the event loop lets signal handlers run during a long build.
    for (const tile of generateMapTiles(options)) {
      writer.addTile(tile);
      await setImmediate();
    }
    let densestTileBusinesses: BusinessProperties[] = [];
    for (const businessTile of options.businessIndex.iterateTiles()) {
      writer.addTile(createBusinessTile(businessTile));
      if (businessTile.businesses.length > densestTileBusinesses.length) {
        densestTileBusinesses = businessTile.businesses;
      }
      await setImmediate();
    }
    writer.commit(createMetadata(options, densestTileBusinesses));
  } finally {
    writer.close();
  }
}

function* generateMapTiles({
  baseMap,
  onProgress,
}: TileFileOptions): Generator<Tile> {
  const needsOverview = !hasOwnOverview(baseMap);
  const lowZoomTiles: Tile[] = [];
  let readTileCount = 0;
  for (const baseTile of baseMap.readTiles()) {
    const tile = {
      ...baseTile,
      layers: pruneLayers(baseTile.layers, baseTile.z),
    };
    if (needsOverview && tile.z <= MAX_OVERVIEW_ZOOM) lowZoomTiles.push(tile);
    else yield tile;
    onProgress?.((100 * ++readTileCount) / baseMap.tileCount);
  }
  if (needsOverview) yield* createOverviewTiles(baseMap, lowZoomTiles);
}

/** `center` is in the middle of `centralBusinesses`, or else of the bounds. */
function createMetadata(
  { baseMap, attribution }: TileFileOptions,
  centralBusinesses: BusinessProperties[]
): Record<string, string> {
  const [west, south, east, north] =
    centralBusinesses.length > 0
      ? computeBoundingBox(centralBusinesses.map(toLonLat))
      : baseMap.bounds;
  const layerNames = [...Object.keys(BASE_TILE_SCHEMA), BUSINESS_LAYER_NAME];
  return {
    name: 'Throughline',
    format: 'pbf',
    minzoom: '0',
    maxzoom: String(MAX_TILE_ZOOM),
    bounds: baseMap.bounds.join(','),
    center: [(west + east) / 2, (south + north) / 2, MAX_TILE_ZOOM].join(','),
    attribution,
    json: JSON.stringify({
      vector_layers: layerNames.map(id => ({ id, fields: {} })),
    }),
  };
}

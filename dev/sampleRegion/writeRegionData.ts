// Runs the sample region through the production business import and tile writer.
import path from 'node:path';
import { computeBoundingBox } from '@throughline/shared';
import {
  importBusinesses,
  openBusinessIndex,
  type OsmFeature,
} from '../../packages/server/src/services/businesses';
import {
  BUSINESS_INDEX_FILE_NAME,
  TILE_FILE_NAME,
} from '../../packages/server/src/services/dataFiles';
import type { BaseMap } from '../../packages/server/src/services/tileBuild/baseMap';
import {
  createTileCutter,
  type TileCutter,
} from '../../packages/server/src/services/tileBuild/mapFeatures';
import {
  MAX_TILE_ZOOM,
  type Tile,
  type TileAddress,
} from '../../packages/server/src/services/tileBuild/vectorTile';
import { writeTileFile } from '../../packages/server/src/services/tileBuild/writeTileFile';
import { createMapFeatures } from './mapFeatures';
import type { SampleRegion } from './types';

const ATTRIBUTION = 'Fictional sample region · © OpenMapTiles';

export async function writeRegionData(
  region: SampleRegion,
  outputDirectory: string
): Promise<void> {
  const businessIndexFile = path.join(
    outputDirectory,
    BUSINESS_INDEX_FILE_NAME
  );
  await importBusinesses(createOsmFeatures(region), businessIndexFile);

  const businessIndex = openBusinessIndex(businessIndexFile);
  try {
    await writeTileFile({
      baseMap: createBaseMap(region),
      businessIndex,
      attribution: ATTRIBUTION,
      outputFile: path.join(outputDirectory, TILE_FILE_NAME),
    });
  } finally {
    businessIndex.close();
  }
}

function createOsmFeatures(region: SampleRegion): OsmFeature[] {
  const towns = region.towns.map(({ name, place, population, location }) => ({
    tags: { name, place, population: String(population) },
    location,
  }));
  const nodes = [...region.businesses, ...towns].map(
    ({ tags, location }, index): OsmFeature => ({
      id: `n${index + 1}`,
      tags,
      geometry: { type: 'Point', coordinates: location },
    })
  );
  const ways = region.roads.flatMap(
    ({ kind, name, points }, index): OsmFeature[] =>
      name
        ? [
            {
              id: `w${index + 1}`,
              tags: { highway: kind, name },
              geometry: { type: 'LineString', coordinates: points },
            },
          ]
        : []
  );
  return [...nodes, ...ways];
}

function createBaseMap(region: SampleRegion): BaseMap {
  const cutTile = createTileCutter(createMapFeatures(region));
  const tiles = [...cutTileTree({ z: 0, x: 0, y: 0 }, cutTile)];
  return {
    bounds: computeBoundingBox(region.roads.flatMap(road => road.points)),
    hasCoastline: false,
    tileCount: tiles.length,
    readTiles: () => tiles,
  };
}

/** The tile at `address` and its descendants, as far as they hold geometry. */
function* cutTileTree(
  address: TileAddress,
  cutTile: TileCutter
): Generator<Tile> {
  const layers = cutTile(address);
  if (!layers) return;
  yield { ...address, layers };
  if (address.z === MAX_TILE_ZOOM) return;
  for (const x of [2 * address.x, 2 * address.x + 1]) {
    for (const y of [2 * address.y, 2 * address.y + 1]) {
      yield* cutTileTree({ z: address.z + 1, x, y }, cutTile);
    }
  }
}

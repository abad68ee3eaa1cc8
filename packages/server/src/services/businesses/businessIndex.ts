// Opens a business index file for search and for writing the tile layer.
import {
  BUSINESS_LAYER_ZOOM,
  type BusinessProperties,
  type Place,
} from '@throughline/shared';
import Database from 'better-sqlite3';
import { openGazetteer, type Gazetteer, type StreetMatch } from './gazetteer';
import { prepareIntersectionFinder } from './intersectionFinder';
import {
  preparePlaceMatcher,
  type PlaceMatch,
  type PlaceQuery,
} from './placeMatcher';
import { KEY_ZOOM } from './quadkey';
import { getCellOfRowid } from './rowid';
import { INDEX_FORMAT_VERSION } from './schema';

export interface BusinessTile {
  x: number;
  y: number;
  businesses: BusinessProperties[];
}

export interface BusinessIndex extends Gazetteer {
  /** Businesses and landmarks, best first. */
  findPlaces(query: PlaceQuery): PlaceMatch[];
  /** Where the two streets in a query meet, nearest first. */
  findIntersections(query: PlaceQuery): StreetMatch[];
  /** Each tile at `BUSINESS_LAYER_ZOOM` that has a business, once. */
  iterateTiles(): Iterable<BusinessTile>;
  close(): void;
}

const MEMORY_MAP_BYTES = 2 ** 31;

function* iterateTiles(database: Database.Database): Iterable<BusinessTile> {
  const rows = database
    .prepare<[], { rowid: number; rank: number; placeJson: string }>(
      'SELECT rowid, rank, place_json AS placeJson FROM places ORDER BY rowid'
    )
    .iterate();
  let tile: BusinessTile | undefined;
  for (const { rowid, rank, placeJson } of rows) {
    const place: Place = JSON.parse(placeJson);
    if (!place.category) continue;
    const cell = getCellOfRowid(rowid);
    const x = cell.x >> (KEY_ZOOM - BUSINESS_LAYER_ZOOM);
    const y = cell.y >> (KEY_ZOOM - BUSINESS_LAYER_ZOOM);
    if (tile?.x !== x || tile.y !== y) {
      if (tile) yield tile;
      tile = { x, y, businesses: [] };
    }
    tile.businesses.push({ ...place, rank });
  }
  if (tile) yield tile;
}

export function openBusinessIndex(file: string): BusinessIndex {
  const database = new Database(file, { readonly: true });
  const formatVersion = database.pragma('user_version', { simple: true });
  if (formatVersion !== INDEX_FORMAT_VERSION) {
    database.close();
    throw new Error(
      `${file} has format version ${formatVersion}, expected ${INDEX_FORMAT_VERSION}; rebuild it with npm run data:build`
    );
  }
  database.pragma(`mmap_size = ${MEMORY_MAP_BYTES}`);

  return {
    ...openGazetteer(database),
    findPlaces: preparePlaceMatcher(database),
    findIntersections: prepareIntersectionFinder(database),
    iterateTiles: () => iterateTiles(database),
    close: () => database.close(),
  };
}

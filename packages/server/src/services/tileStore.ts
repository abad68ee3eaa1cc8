// Reads vector tiles from an MBTiles file.
import Database from 'better-sqlite3';
import type { TileStore } from './types';

const DEFAULT_ATTRIBUTION = '© OpenStreetMap contributors';

export function openTileStore(file: string): TileStore {
  const database = new Database(file, { readonly: true, fileMustExist: true });
  // One read transaction for the life of the store saves locking the file for
  // each tile. `data:build` replaces the file by renaming and never writes to it.
  database.exec('BEGIN');
  const selectTile = database
    .prepare<[number, number, number], Buffer>(
      `SELECT tile_data FROM tiles
       WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?`
    )
    .pluck();
  const attribution = database
    .prepare<[], string>(
      "SELECT value FROM metadata WHERE name = 'attribution'"
    )
    .pluck()
    .get();

  return {
    attribution: attribution ?? DEFAULT_ATTRIBUTION,
    // MBTiles numbers rows from the south, and XYZ from the north.
    getTile: (z, x, y) => selectTile.get(z, x, 2 ** z - 1 - y),
    close: () => database.close(),
  };
}

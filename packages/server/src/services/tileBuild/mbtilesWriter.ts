// Writes a new MBTiles file, one tile at a time.
import Database from 'better-sqlite3';
import {
  decodeTile,
  encodeTile,
  type Tile,
  type TileLayers,
} from './vectorTile';

export interface MbtilesWriter {
  /** Appends the tile's features to those already written at its address. */
  addTile(tile: Tile): void;
  commit(metadata: Record<string, string>): void;
  close(): void;
}

/** MBTiles rows increase northward. The conversion is its own inverse. */
export function flipTileRow(z: number, row: number): number {
  return 2 ** z - 1 - row;
}

export function createMbtilesWriter(file: string): MbtilesWriter {
  const database = new Database(file);
  database.exec(`
    BEGIN;
    CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT);
    CREATE TABLE tiles (
      zoom_level INTEGER,
      tile_column INTEGER,
      tile_row INTEGER,
      tile_data BLOB
    );
    CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);
  `);
  const selectTile = database
    .prepare<[number, number, number], Buffer>(
      'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?'
    )
    .pluck();
  const replaceTile = database.prepare(
    'REPLACE INTO tiles VALUES (?, ?, ?, ?)'
  );
  const insertMetadata = database.prepare('INSERT INTO metadata VALUES (?, ?)');

  return {
    addTile({ z, x, y, layers }) {
      const row = flipTileRow(z, y);
      const storedData = selectTile.get(z, x, row);
      const data = encodeTile(
        storedData ? concatenateLayers(decodeTile(storedData), layers) : layers
      );
      if (data) replaceTile.run(z, x, row, data);
    },
    commit(metadata) {
      for (const entry of Object.entries(metadata)) insertMetadata.run(entry);
      database.exec('COMMIT');
    },
    close() {
      database.close();
    },
  };
}

function concatenateLayers(first: TileLayers, second: TileLayers): TileLayers {
  const layers = { ...first };
  for (const [name, features] of Object.entries(second)) {
    layers[name] = [...(first[name] ?? []), ...features];
  }
  return layers;
}

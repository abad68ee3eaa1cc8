// Reads the OpenMapTiles base map from the MBTiles file of tilemaker or
// Planetiler.
import { boundingBoxSchema, type BoundingBox } from '@throughline/shared';
import Database from 'better-sqlite3';
import { z } from 'zod';
import { flipTileRow } from './mbtilesWriter';
import { decodeTile, MAX_TILE_ZOOM, type Tile } from './vectorTile';

/** Tiles in the OpenMapTiles schema, from zoom 0 to 14. */
export interface BaseMap {
  bounds: BoundingBox;
  /** Whether the `water` layer holds the ocean. */
  hasCoastline: boolean;
  tileCount: number;
  readTiles(): Iterable<Tile>;
}

interface TileRow {
  z: number;
  x: number;
  row: number;
  data: Buffer;
}

const metadataSchema = z.object({
  format: z.literal('pbf'),
  maxzoom: z.coerce.number().min(MAX_TILE_ZOOM),
  bounds: z
    .string()
    .transform(bounds => bounds.split(',').map(Number))
    .pipe(boundingBoxSchema),
  json: z.string().includes('"transportation"', {
    error: 'must list the OpenMapTiles layer "transportation"',
  }),
});

export function openBaseMap(file: string, hasCoastline: boolean): BaseMap {
  return {
    ...readSummary(file),
    hasCoastline,
    readTiles: () => readTiles(file),
  };
}

function readSummary(file: string): Pick<BaseMap, 'bounds' | 'tileCount'> {
  let database: Database.Database | undefined;
  try {
    database = new Database(file, { readonly: true });
    const entries = database
      .prepare<[], [string, string]>('SELECT name, value FROM metadata')
      .raw()
      .all();
    const { bounds } = metadataSchema.parse(Object.fromEntries(entries));
    const tileCount = database
      .prepare<[number], number>(
        'SELECT count(*) FROM tiles WHERE zoom_level <= ?'
      )
      .pluck()
      .get(MAX_TILE_ZOOM)!;
    return { bounds, tileCount };
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    throw new Error(`${file} is not an OpenMapTiles MBTiles file: ${reason}`, {
      cause: error,
    });
  } finally {
    database?.close();
  }
}

function* readTiles(file: string): Generator<Tile> {
  const database = new Database(file, { readonly: true });
  try {
    const rows = database
      .prepare<[number], TileRow>(
        `SELECT zoom_level AS z, tile_column AS x, tile_row AS row, tile_data AS data
         FROM tiles WHERE zoom_level <= ?`
      )
      .iterate(MAX_TILE_ZOOM);
    for (const { z, x, row, data } of rows) {
      yield { z, x, y: flipTileRow(z, row), layers: decodeTile(data) };
    }
  } finally {
    database.close();
  }
}

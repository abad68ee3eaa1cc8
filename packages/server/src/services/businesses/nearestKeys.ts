// Best-first traversal of the quadtree, so that the cost of a search depends on
// the matches near its center and not on the matches in the whole country.
import type { BoundingBox, LonLat } from '@throughline/shared';
import type { Database } from 'better-sqlite3';
import TinyQueue from 'tinyqueue';
import {
  computeBoxDistanceM,
  getCellBox,
  getCellOfKey,
  getKeyRange,
  intersectsBox,
  listChildCells,
  type Cell,
} from './quadkey';

export interface SearchArea {
  center: LonLat;
  bbox?: BoundingBox;
  radiusM?: number;
}

interface QueueEntry {
  cell: Cell;
  distanceM: number;
  /** Present when the entry is one place and not a cell to be searched. */
  key?: number;
}

/** A cell with more matches than this is split into its four children. */
const MAX_CELL_MATCHES = 64;

/** Returns a generator of the keys that match an FTS5 expression, nearest first. */
export function prepareNearestKeys(
  database: Database
): (expression: string, area: SearchArea) => Iterable<number> {
  const selectKeys = database
    .prepare<[string, bigint, bigint], number>(
      `SELECT rowid FROM place_terms
       WHERE place_terms MATCH ? AND rowid BETWEEN ? AND ?
       LIMIT ${MAX_CELL_MATCHES + 1}`
    )
    .pluck();

  return function* (expression, { center, bbox, radiusM = Infinity }) {
    const queue = new TinyQueue<QueueEntry>(
      [],
      (first, second) => first.distanceM - second.distanceM
    );
    const enqueue = (cell: Cell, key?: number): void => {
      const cellBox = getCellBox(cell);
      if (bbox && !intersectsBox(cellBox, bbox)) return;
      const distanceM = computeBoxDistanceM(center, cellBox);
      if (distanceM <= radiusM) queue.push({ cell, distanceM, key });
    };

    enqueue({ zoom: 0, x: 0, y: 0 });
    for (let entry = queue.pop(); entry; entry = queue.pop()) {
      if (entry.key !== undefined) {
        yield entry.key;
        continue;
      }
      // FTS5 seeks only to integer bounds, and a number is bound as a float.
      const [firstKey, lastKey] = getKeyRange(entry.cell);
      const keys = selectKeys.all(
        expression,
        BigInt(firstKey),
        BigInt(lastKey)
      );
      if (keys.length > MAX_CELL_MATCHES) {
        listChildCells(entry.cell).forEach(child => enqueue(child));
      } else {
        keys.forEach(key => enqueue(getCellOfKey(key), key));
      }
    }
  };
}

// Best-first traversal of the quadtree, so that the cost of a search depends on
// the matches near its center and not on the matches in the whole country.
import type { BoundingBox, Category, LonLat } from '@throughline/shared';
import type { Database } from 'better-sqlite3';
import TinyQueue from 'tinyqueue';
import {
  computeBoxDistanceM,
  getCellBox,
  getKeyRange,
  intersectsBox,
  listChildCells,
  type Cell,
} from './quadkey';
import {
  CATEGORY_CODE_COUNT,
  getCategoryCode,
  getCellOfRowid,
  toRowid,
} from './rowid';

export interface SearchScope {
  center: LonLat;
  bbox?: BoundingBox;
  radiusM?: number;
  category?: Category;
}

interface QueueEntry {
  cell: Cell;
  distanceM: number;
  /** Present when the entry is one place and not a cell to be searched. */
  rowid?: number;
}

/** A cell with more matches than this is split into its four children. */
const MAX_CELL_MATCHES = 64;

/** Returns a generator of the rowids that match an FTS5 expression, nearest first. */
export function prepareNearestRowids(
  database: Database
): (expression: string, scope: SearchScope) => Iterable<number> {
  const selectRowids = database
    .prepare<object, number>(
      `SELECT rowid FROM place_terms
       WHERE place_terms MATCH @expression AND rowid BETWEEN @first AND @last
         AND (@categoryCode IS NULL OR rowid % ${CATEGORY_CODE_COUNT} = @categoryCode)
       LIMIT ${MAX_CELL_MATCHES + 1}`
    )
    .pluck();

  return function* (
    expression,
    { center, bbox, radiusM = Infinity, category }
  ) {
    const categoryCode = category ? getCategoryCode(category) : null;
    const queue = new TinyQueue<QueueEntry>(
      [],
      (first, second) => first.distanceM - second.distanceM
    );

    function enqueue(cell: Cell, rowid?: number): void {
      const cellBox = getCellBox(cell);
      if (bbox && !intersectsBox(cellBox, bbox)) return;
      const distanceM = computeBoxDistanceM(center, cellBox);
      if (distanceM <= radiusM) queue.push({ cell, distanceM, rowid });
    }

    /** Null when the cell must be split. */
    function readCell(cell: Cell): number[] | null {
      const [firstKey, lastKey] = getKeyRange(cell);
      const rowids = selectRowids.all({
        expression,
        categoryCode,
        first: toRowid(firstKey, 0),
        last: toRowid(lastKey, CATEGORY_CODE_COUNT - 1),
      });
      return rowids.length > MAX_CELL_MATCHES ? null : rowids;
    }

    enqueue({ zoom: 0, x: 0, y: 0 });
    for (let entry = queue.pop(); entry; entry = queue.pop()) {
      if (entry.rowid !== undefined) {
        yield entry.rowid;
        continue;
      }
      const rowids = readCell(entry.cell);
      if (rowids)
        rowids.forEach(rowid => enqueue(getCellOfRowid(rowid), rowid));
      else listChildCells(entry.cell).forEach(child => enqueue(child));
    }
  };
}

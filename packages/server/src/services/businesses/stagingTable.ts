// Holds the records of an import on disk, so that merging and sorting them
// takes bounded memory.
import {
  isInsideBox,
  offsetPoint,
  toLonLat,
  type BoundingBox,
} from '@throughline/shared';
import Database from 'better-sqlite3';
import { isSameBusiness, mergeRecords } from './duplicates';
import { getKeyOfPoint } from './quadkey';
import type { PlaceRecord } from './types';

export interface StagingTable {
  /** `box` is the extent of an area, and absent for a node. */
  addRecord(record: PlaceRecord, box?: BoundingBox): void;
  /** Merges each area into a neighbor that is the same business. */
  mergeDuplicates(): void;
  iterateInKeyOrder(): Iterable<{ key: number; record: PlaceRecord }>;
  close(): void;
}

interface StagedRow {
  rowid: number;
  record: string;
  box: string;
}

/** A node is often on the sidewalk or the forecourt of its building. */
const MERGE_MARGIN_M = 40;
const AREA_BATCH_SIZE = 1000;

export function createStagingTable(): StagingTable {
  // An empty name opens a temporary file that SQLite deletes when it is closed.
  const database = new Database('');
  database.exec(`
    CREATE TABLE staged (
      key INTEGER, lon REAL, lat REAL, category TEXT, box TEXT, record TEXT
    );
    BEGIN`);
  const insertRow = database.prepare(
    'INSERT INTO staged VALUES (?, ?, ?, ?, ?, ?)'
  );
  const selectAreaRowids = database
    .prepare<[number], number>(
      `SELECT rowid FROM staged WHERE rowid > ? AND box IS NOT NULL
       ORDER BY rowid LIMIT ${AREA_BATCH_SIZE}`
    )
    .pluck();
  const selectRow = database.prepare<[number], StagedRow>(
    'SELECT rowid, record, box FROM staged WHERE rowid = ?'
  );
  const selectNeighbors = database.prepare<object, StagedRow>(`
    SELECT rowid, record FROM staged
    WHERE category IS @category AND lat BETWEEN @south AND @north
      AND lon BETWEEN @west AND @east AND rowid != @rowid
    ORDER BY box IS NOT NULL`);
  const updateRecord = database.prepare(
    'UPDATE staged SET record = ? WHERE rowid = ?'
  );
  const deleteRow = database.prepare('DELETE FROM staged WHERE rowid = ?');

  function mergeArea(rowid: number): void {
    const row = selectRow.get(rowid)!;
    const area: PlaceRecord = JSON.parse(row.record);
    const box: BoundingBox = JSON.parse(row.box);
    const margin = MERGE_MARGIN_M;
    const [west, south] = offsetPoint([box[0], box[1]], -margin, -margin);
    const [east, north] = offsetPoint([box[2], box[3]], margin, margin);
    const category = area.place.category ?? null;
    const parameters = { rowid, category, west, south, east, north };

    for (const neighborRow of selectNeighbors.all(parameters)) {
      const neighbor: PlaceRecord = JSON.parse(neighborRow.record);
      const isInside = isInsideBox(toLonLat(neighbor.place), box);
      if (!isSameBusiness(area, neighbor, isInside)) continue;
      const mergedRecord = JSON.stringify(mergeRecords(area, neighbor));
      updateRecord.run(mergedRecord, neighborRow.rowid);
      deleteRow.run(rowid);
      return;
    }
  }

  return {
    addRecord(record, box) {
      const { lon, lat, category = null } = record.place;
      insertRow.run(
        getKeyOfPoint([lon, lat]),
        lon,
        lat,
        category,
        box ? JSON.stringify(box) : null,
        JSON.stringify(record)
      );
    },

    mergeDuplicates() {
      database.exec('CREATE INDEX by_position ON staged (category, lat, lon)');
      let rowids = selectAreaRowids.all(0);
      while (rowids.length > 0) {
        rowids.forEach(mergeArea);
        rowids = selectAreaRowids.all(rowids.at(-1)!);
      }
    },

    *iterateInKeyOrder() {
      const rows = database
        .prepare<[], { key: number; record: string }>(
          'SELECT key, record FROM staged ORDER BY key'
        )
        .iterate();
      for (const { key, record } of rows) {
        yield { key, record: JSON.parse(record) };
      }
    },

    close: () => database.close(),
  };
}

// Builds the business index file from a stream of OSM features.
import { rmSync } from 'node:fs';
import {
  computeBoundingBox,
  type BoundingBox,
  type LonLat,
} from '@throughline/shared';
import Database from 'better-sqlite3';
import { isInUnitedStates } from '../coverage';
import { createGazetteerWriter } from './gazetteerWriter';
import { createIntersectionWriter } from './intersectionWriter';
import { createPlaceRecord } from './placeRecord';
import { getCategoryCode, toRowid } from './rowid';
import { INDEX_SCHEMA } from './schema';
import { createStagingTable, type StagingTable } from './stagingTable';
import { listTerms } from './terms';
import type { OsmFeature } from './types';

const PAGE_CACHE_KIB = 128 * 1024;

/** A point on a line or at the center of an area, and the extent of an area. */
function locateFeature({ geometry }: OsmFeature): {
  point: LonLat;
  box?: BoundingBox;
} {
  if (geometry.type === 'Point') {
    return { point: geometry.coordinates as LonLat };
  }
  if (geometry.type === 'LineString') {
    const middleIndex = Math.floor(geometry.coordinates.length / 2);
    return { point: geometry.coordinates[middleIndex] as LonLat };
  }
  const rings =
    geometry.type === 'Polygon'
      ? geometry.coordinates
      : geometry.coordinates.flat();
  const box = computeBoundingBox(rings.flat() as LonLat[]);
  return { point: [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2], box };
}

/** Returns the number of places that have a category. */
function writePlaces(
  database: Database.Database,
  stagingTable: StagingTable
): number {
  const insertPlace = database.prepare('INSERT INTO places VALUES (?, ?, ?)');
  const insertTerms = database.prepare(
    'INSERT INTO place_terms (rowid, terms) VALUES (?, ?)'
  );
  let businessCount = 0;
  let previousKey = -1;
  for (const { key, record } of stagingTable.iterateInKeyOrder()) {
    // Places at the same position take consecutive keys.
    previousKey = Math.max(key, previousKey + 1);
    const rowid = toRowid(previousKey, getCategoryCode(record.place.category));
    insertPlace.run(rowid, record.rank, JSON.stringify(record.place));
    insertTerms.run(rowid, listTerms(record).join(' '));
    if (record.place.category) businessCount++;
  }
  return businessCount;
}

/** Replaces `outputFile`. Features outside the United States are dropped. */
export async function importBusinesses(
  features: AsyncIterable<OsmFeature> | Iterable<OsmFeature>,
  outputFile: string
): Promise<{ businessCount: number }> {
  rmSync(outputFile, { force: true });
  const database = new Database(outputFile);
  const stagingTable = createStagingTable();
  try {
    database.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
    database.exec(`BEGIN; ${INDEX_SCHEMA}`);
    const addToGazetteer = createGazetteerWriter(database);
    const intersectionWriter = createIntersectionWriter(database);

    for await (const feature of features) {
      const { point, box } = locateFeature(feature);
      if (!isInUnitedStates(point)) continue;
      addToGazetteer(feature, point);
      intersectionWriter.addFeature(feature);
      const record = createPlaceRecord(feature, point);
      if (record) stagingTable.addRecord(record, box);
    }
    intersectionWriter.writeIntersections();
    stagingTable.mergeDuplicates();
    const businessCount = writePlaces(database, stagingTable);

    database.exec(`
      INSERT INTO place_terms (place_terms) VALUES ('optimize');
      CREATE VIRTUAL TABLE temp.term_counts USING fts5vocab(main, place_terms, row);
      INSERT INTO vocabulary SELECT term, doc FROM temp.term_counts;
      COMMIT`);
    return { businessCount };
  } finally {
    stagingTable.close();
    database.close();
  }
}

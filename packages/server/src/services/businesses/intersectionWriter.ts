// Stores the points where two named streets share a vertex.
import type { Database } from 'better-sqlite3';
import { isNamedStreet } from './gazetteerWriter';
import { parseStreetName } from './streetNames';
import type { OsmFeature } from './types';
import { splitWords } from './words';

export interface IntersectionWriter {
  /** Ignores a feature that is not a named street. */
  addFeature(feature: OsmFeature): void;
  /** Call once, after the last feature. */
  writeIntersections(): void;
}

export function createIntersectionWriter(
  database: Database
): IntersectionWriter {
  // A temporary table is in a file of its own, so memory stays bounded.
  database.exec(`
    CREATE TEMP TABLE street_vertices (
      lon REAL, lat REAL, name_key TEXT, suffix TEXT, name TEXT
    )`);
  const insertVertex = database.prepare(
    'INSERT INTO street_vertices VALUES (?, ?, ?, ?, ?)'
  );

  return {
    addFeature({ tags, geometry }) {
      if (!isNamedStreet(tags) || geometry.type !== 'LineString') return;
      const { baseWords, suffix } = parseStreetName(splitWords(tags.name));
      const nameKey = baseWords.join('');
      for (const [lon, lat] of geometry.coordinates) {
        insertVertex.run(lon, lat, nameKey, suffix, tags.name);
      }
    },

    writeIntersections() {
      // The direction is not compared: East Elm Street continues West Elm Street.
      database.exec(`
        CREATE INDEX temp.by_position ON street_vertices (lon, lat);
        INSERT OR IGNORE INTO intersections
        SELECT first.name_key, second.name_key, lon, lat, first.name, second.name
        FROM street_vertices AS first JOIN street_vertices AS second USING (lon, lat)
        WHERE (first.name_key, first.suffix) < (second.name_key, second.suffix)`);
    },
  };
}

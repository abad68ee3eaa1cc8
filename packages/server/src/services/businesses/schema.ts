// The tables of the business index file.
import { TERM_MARKERS } from './terms';

/** Increment when the tables or the terms change. */
export const INDEX_FORMAT_VERSION = 2;

export const INDEX_SCHEMA = `
  PRAGMA user_version = ${INDEX_FORMAT_VERSION};

  -- places and place_terms share their rowids.
  CREATE TABLE places (
    rowid INTEGER PRIMARY KEY, rank INTEGER NOT NULL, place_json TEXT NOT NULL
  );
  CREATE VIRTUAL TABLE place_terms USING fts5(
    terms, content = '', detail = none, columnsize = 0,
    tokenize = "ascii tokenchars '${TERM_MARKERS}'"
  );
  CREATE TABLE vocabulary (
    term TEXT PRIMARY KEY, place_count INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE towns (
    name_key TEXT, id TEXT, name TEXT NOT NULL, kind TEXT NOT NULL,
    state_code TEXT, population INTEGER NOT NULL,
    lon REAL NOT NULL, lat REAL NOT NULL,
    PRIMARY KEY (name_key, id)
  ) WITHOUT ROWID;
  -- One point for each street name in each cell of the quadtree.
  CREATE TABLE streets (
    name_key TEXT, cell_key INTEGER, direction TEXT, suffix TEXT,
    id TEXT NOT NULL, name TEXT NOT NULL, lon REAL NOT NULL, lat REAL NOT NULL,
    PRIMARY KEY (name_key, cell_key, direction, suffix)
  ) WITHOUT ROWID;
  -- Each pair of streets is stored in one order only.
  CREATE TABLE intersections (
    first_key TEXT, second_key TEXT, lon REAL, lat REAL,
    first_name TEXT, second_name TEXT,
    PRIMARY KEY (first_key, second_key, lon, lat, first_name, second_name)
  ) WITHOUT ROWID;
`;

// What differs between SQLite and PostgreSQL: connecting, and erasing the
// storage of deleted rows.
import Database from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './migrations';

/** Connecting and querying together stay below the request timeout. */
const POSTGRES_TIMEOUT_MS = 4000;

export interface Connection {
  database: Kysely<Tables>;
  purgeDeletedRows(): Promise<void>;
}

export function connectToSqlite(file: string): Connection {
  const sqlite = new Database(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma('temp_store = MEMORY');
  return {
    database: new Kysely({ dialect: new SqliteDialect({ database: sqlite }) }),
    async purgeDeletedRows() {
      // `secure_delete` misses the stale copies that B-tree rebalancing leaves
      // in live pages, and the old versions of pages in the WAL.
      sqlite.exec('VACUUM');
      sqlite.pragma('wal_checkpoint(TRUNCATE)');
    },
  };
}

export function connectToPostgres(connectionString: string): Connection {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: POSTGRES_TIMEOUT_MS,
    query_timeout: POSTGRES_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool discards a
  // broken connection by itself, and a query in progress rejects.
  const ignoreError = (): void => {};
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));

  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
  });
  return {
    database,
    async purgeDeletedRows() {
      await sql`VACUUM shared_routes`.execute(database);
    },
  };
}

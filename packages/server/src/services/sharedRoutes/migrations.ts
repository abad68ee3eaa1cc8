// The schema of the shared route database. Add a migration for each change and
// never edit a released one. Every statement must run on SQLite and PostgreSQL.
import { Migrator, type Kysely, type Migration } from 'kysely';

export interface Tables {
  shared_routes: {
    id: string;
    start_lat: number;
    start_lon: number;
    start_label: string;
    end_lat: number;
    end_lon: number;
    end_label: string;
    /** ISO 8601 in UTC, which sorts in time order. */
    created_at: string;
    expires_at: string;
  };
}

// On SQLite a migration and its record are separate transactions, so a
// migration must be repeatable after a crash between the two.
const MIGRATIONS: Record<string, Migration> = {
  '001_create_shared_routes': {
    async up({ schema }) {
      await schema
        .createTable('shared_routes')
        .ifNotExists()
        .addColumn('id', 'text', column => column.primaryKey())
        .addColumn('start_lat', 'double precision', column => column.notNull())
        .addColumn('start_lon', 'double precision', column => column.notNull())
        .addColumn('start_label', 'text', column => column.notNull())
        .addColumn('end_lat', 'double precision', column => column.notNull())
        .addColumn('end_lon', 'double precision', column => column.notNull())
        .addColumn('end_label', 'text', column => column.notNull())
        .addColumn('created_at', 'text', column => column.notNull())
        .addColumn('expires_at', 'text', column => column.notNull())
        .execute();
      await schema
        .createIndex('shared_routes_expires_at')
        .ifNotExists()
        .on('shared_routes')
        .column('expires_at')
        .execute();
    },
  },
};

/** On PostgreSQL, Kysely holds an advisory lock, so replicas take turns. */
export async function migrateToLatest(database: Kysely<Tables>): Promise<void> {
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
}

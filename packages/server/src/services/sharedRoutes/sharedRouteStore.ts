// Stores the endpoints of shared routes for 30 days.
import { RequestError } from '@throughline/shared';
import { customAlphabet } from 'nanoid';
import type { SharedRouteStore } from '../types';
import type { Connection } from './connections';
import { migrateToLatest } from './migrations';

export const SHARED_ROUTE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

/** Draws from the operating system's cryptographic generator. */
const generateId = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  10
);

function throwUnavailable(cause: unknown): never {
  const message = 'the shared route database is unavailable';
  throw Object.assign(new RequestError('upstream_unavailable', message), {
    cause,
  });
}

export async function openSharedRouteStore({
  database,
  purgeDeletedRows,
}: Connection): Promise<SharedRouteStore> {
  await migrateToLatest(database);

  return {
    async createRoute({ start, end }, now) {
      const id = generateId();
      const expiresAt = new Date(now.getTime() + SHARED_ROUTE_LIFETIME_MS);
      await database
        .insertInto('shared_routes')
        .values({
          id,
          start_lat: start.lat,
          start_lon: start.lon,
          start_label: start.label,
          end_lat: end.lat,
          end_lon: end.lon,
          end_label: end.label,
          created_at: now.toISOString(),
          expires_at: expiresAt.toISOString(),
        })
        .execute()
        .catch(throwUnavailable);
      return id;
    },

    async findRoute(id, now) {
      const row = await database
        .selectFrom('shared_routes')
        .selectAll()
        .where('id', '=', id)
        .where('expires_at', '>', now.toISOString())
        .executeTakeFirst()
        .catch(throwUnavailable);
      if (!row) return undefined;
      return {
        start: {
          lat: row.start_lat,
          lon: row.start_lon,
          label: row.start_label,
        },
        end: { lat: row.end_lat, lon: row.end_lon, label: row.end_label },
      };
    },

    async deleteExpiredRoutes(now) {
      const { numDeletedRows } = await database
        .deleteFrom('shared_routes')
        .where('expires_at', '<=', now.toISOString())
        .executeTakeFirstOrThrow();
      // Also with nothing deleted: an earlier run may have crashed here.
      await purgeDeletedRows();
      return Number(numDeletedRows);
    },

    close: () => database.destroy(),
  };
}

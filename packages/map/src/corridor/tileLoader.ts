// The `addProtocol` handler: a corridor tile, else the network, else the
// "Not cached" placeholder. It runs on the main thread, since in WebKit a
// MapLibre worker can bypass the service worker.
import type { ServerConnection } from '../api';
import type { Corridor } from './corridor';
import { fetchTile } from './fetchTile';
import { createPlaceholderTile } from './placeholderTile';

export const TILE_PROTOCOL = 'throughline';
const TILE_URL_PREFIX = `${TILE_PROTOCOL}://`;
export const TILE_URL_TEMPLATE = `${TILE_URL_PREFIX}{z}/{x}/{y}`;

export const MIN_RELOAD_DELAY_MS = 2000;
const MAX_RELOAD_DELAY_MS = 30_000;

export interface TileLoaderOptions {
  connection: ServerConnection;
  corridor: Pick<Corridor, 'readTile'>;
  /** Makes the map request its tiles again, to replace the placeholders. */
  reloadTiles(): void;
}

export type TileLoader = (
  request: { url: string },
  abortController: AbortController
) => Promise<{ data: ArrayBuffer }>;

export function createTileLoader({
  connection,
  corridor,
  reloadTiles,
}: TileLoaderOptions): TileLoader {
  let hasPlaceholders = false;
  let reloadDelayMs = MIN_RELOAD_DELAY_MS;
  let reloadTimer: ReturnType<typeof setTimeout> | undefined;

  function replacePlaceholders(): void {
    clearTimeout(reloadTimer);
    reloadTimer = undefined;
    if (!hasPlaceholders || !connection.isOnline()) return;
    hasPlaceholders = false;
    reloadTiles();
  }

  /** After a failure while online, no reconnection will trigger the reload. */
  function scheduleReload(): void {
    if (reloadTimer !== undefined) return;
    reloadTimer = setTimeout(replacePlaceholders, reloadDelayMs);
    reloadDelayMs = Math.min(reloadDelayMs * 2, MAX_RELOAD_DELAY_MS);
  }

  connection.subscribe(() => {
    reloadDelayMs = MIN_RELOAD_DELAY_MS;
    replacePlaceholders();
  });

  return async ({ url }, { signal }) => {
    const key = url.slice(TILE_URL_PREFIX.length);
    const storedData = await corridor.readTile(key);
    if (storedData) return { data: storedData };

    if (connection.isOnline()) {
      try {
        return { data: await fetchTile(connection, key, signal, 'high') };
      } catch {
        signal.throwIfAborted();
        scheduleReload();
      }
    }
    hasPlaceholders = true;
    return { data: createPlaceholderTile() };
  };
}

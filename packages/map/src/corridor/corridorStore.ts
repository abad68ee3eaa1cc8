// Keeps the corridor's tiles and plan in the Cache API. A tile's metadata is in
// the headers of its cache key, so that it is written atomically with the tile
// and one `keys()` call restores the index without reading any body.
import { parseJson } from '@throughline/shared';
import { z } from 'zod';
import { corridorPlanSchema } from './planCorridor';
import type { TileKey } from './tileGrid';
import { listBusinessCategories } from './vectorTile';

const CORRIDOR_CACHE_NAME = 'corridor-v1';

/** Cache keys must be HTTP URLs. They are never requested. */
const KEY_ORIGIN = 'https://corridor.invalid';
const RECORD_URL = `${KEY_ORIGIN}/record`;
const TILE_URL_PREFIX = `${KEY_ORIGIN}/tiles/`;
const METADATA_HEADER = 'X-Tile-Metadata';

const tileMetadataSchema = z.object({
  fetchedAtMs: z.number(),
  byteCount: z.number(),
  /** Lets a search for stops skip the tiles that have none. */
  categories: z.array(z.string()),
});
export type TileMetadata = z.infer<typeof tileMetadataSchema>;

/** Enough to continue a download. It has no geometry, endpoint or label. */
const corridorRecordSchema = z.object({
  routeId: z.string(),
  createdAtMs: z.number(),
  plan: corridorPlanSchema,
});
export type CorridorRecord = z.infer<typeof corridorRecordSchema>;

export interface CorridorStore {
  readonly tiles: ReadonlyMap<TileKey, TileMetadata>;
  getStoredBytes(): number;
  readTile(key: TileKey): Promise<ArrayBuffer | undefined>;
  writeTile(key: TileKey, data: ArrayBuffer): Promise<void>;
  deleteTiles(keys: readonly TileKey[]): Promise<void>;
  /** Null if there is none, or if it is corrupt. */
  readRecord(): Promise<CorridorRecord | null>;
  writeRecord(record: CorridorRecord): Promise<void>;
  deleteRecord(): Promise<void>;
}

export async function openCorridorStore(
  cacheStorage: CacheStorage
): Promise<CorridorStore> {
  const cache = await cacheStorage.open(CORRIDOR_CACHE_NAME);
  const tiles = await readTileIndex(cache);

  return {
    tiles,

    getStoredBytes() {
      let storedBytes = 0;
      for (const { byteCount } of tiles.values()) storedBytes += byteCount;
      return storedBytes;
    },

    async readTile(key) {
      const metadata = tiles.get(key);
      if (!metadata) return undefined;
      if (metadata.byteCount === 0) return new ArrayBuffer(0);
      const data = await cache
        .match(TILE_URL_PREFIX + key)
        .then(response => response?.arrayBuffer())
        .catch(() => undefined);
      if (data?.byteLength === metadata.byteCount) return data;
      // The browser evicted or damaged this entry, and possibly others.
      tiles.delete(key);
      const storedUrls = new Set((await cache.keys()).map(({ url }) => url));
      for (const indexedKey of tiles.keys()) {
        if (!storedUrls.has(TILE_URL_PREFIX + indexedKey))
          tiles.delete(indexedKey);
      }
      return undefined;
    },

    async writeTile(key, data) {
      const metadata: TileMetadata = {
        fetchedAtMs: Date.now(),
        byteCount: data.byteLength,
        categories: listBusinessCategories(data),
      };
      const headers = { [METADATA_HEADER]: JSON.stringify(metadata) };
      await cache.put(
        new Request(TILE_URL_PREFIX + key, { headers }),
        new Response(data)
      );
      tiles.set(key, metadata);
    },

    async deleteTiles(keys) {
      for (const key of keys) tiles.delete(key);
      await Promise.all(keys.map(key => cache.delete(TILE_URL_PREFIX + key)));
    },

    async readRecord() {
      const response = await cache.match(RECORD_URL);
      return parseJson(corridorRecordSchema, (await response?.text()) ?? '');
    },

    writeRecord: record =>
      cache.put(RECORD_URL, new Response(JSON.stringify(record))),

    async deleteRecord() {
      await cache.delete(RECORD_URL);
    },
  };
}

async function readTileIndex(
  cache: Cache
): Promise<Map<TileKey, TileMetadata>> {
  const tiles = new Map<TileKey, TileMetadata>();
  for (const { url, headers } of await cache.keys()) {
    if (url === RECORD_URL) continue;
    const json = headers.get(METADATA_HEADER) ?? '';
    const metadata = parseJson(tileMetadataSchema, json);
    if (metadata) tiles.set(url.slice(TILE_URL_PREFIX.length), metadata);
    else await cache.delete(url);
  }
  return tiles;
}

// The one stored corridor: its size limit, eviction, expiry and status.
import type { CorridorStatus } from '@throughline/shared';
import pLimit from 'p-limit';
import type { CorridorRecord, CorridorStore } from './corridorStore';
import { truncatePlan, type CorridorPlan } from './planCorridor';
import type { TileKey } from './tileGrid';

export const MAX_CORRIDOR_BYTES = 60_000_000;
export const DAY_MS = 86_400_000;
export const MAX_TILE_AGE_MS = 7 * DAY_MS;

/** An older tile is downloaded again, so that it cannot expire in mid-drive. */
const REFRESH_AGE_MS = MAX_TILE_AGE_MS - DAY_MS;

/** Its asynchronous methods run one at a time, in call order. */
export interface StoredCorridor {
  getRecord(): CorridorRecord | null;
  getStatus(isOnline: boolean): CorridorStatus | null;
  /** In driving order. */
  listTilesToDownload(): TileKey[];
  /** False for a tile beyond the size limit or the storage quota. */
  canStoreTile(key: TileKey): boolean;
  /** Evicts the farthest tiles if there is no other space for this one. */
  storeTile(key: TileKey, data: ArrayBuffer): Promise<void>;
  /**
   * The tiles that `plan` does not share with the previous one are evicted once
   * it is complete or stores a tile. Selecting another route with no signal,
   * and then the first one again, therefore loses nothing.
   */
  replacePlan(routeId: string, plan: CorridorPlan): Promise<void>;
  deleteExpiredTiles(): Promise<void>;
  clear(): Promise<void>;
}

export async function loadStoredCorridor(
  store: CorridorStore
): Promise<StoredCorridor> {
  const runExclusively = pLimit(1);
  let record: CorridorRecord | null = null;
  let planIndexes = new Map<TileKey, number>();
  /** The plan index of the first tile that did not fit in the storage quota. */
  let quotaLimitIndex = Infinity;

  function setRecord(nextRecord: CorridorRecord | null): void {
    record = nextRecord;
    planIndexes = new Map(
      record?.plan.tiles.map(({ key }, index) => [key, index])
    );
  }

  function canStoreTile(key: TileKey): boolean {
    return (planIndexes.get(key) ?? Infinity) < quotaLimitIndex;
  }

  function listUnneededTiles(): TileKey[] {
    return [...store.tiles.keys()].filter(key => !canStoreTile(key));
  }

  function deleteUnneededTiles(): Promise<void> {
    return store.deleteTiles(listUnneededTiles());
  }

  /** The index at which to cut the plan to free space for the tile at `index`. */
  function findCutIndex(index: number): number {
    const storedIndexes = [...store.tiles.keys()].map(
      key => planIndexes.get(key) ?? 0
    );
    return Math.max(index, ...storedIndexes);
  }

  /** Runs `write`, evicting from the far end down to `index` until it fits. */
  async function writeWithinQuota(
    index: number,
    write: () => Promise<void>
  ): Promise<void> {
    while (index < quotaLimitIndex) {
      try {
        return await write();
      } catch (error) {
        if (!isQuotaError(error)) throw error;
        if (listUnneededTiles().length === 0) {
          quotaLimitIndex = findCutIndex(index);
        }
        await deleteUnneededTiles();
      }
    }
  }

  async function saveRecord(nextRecord: CorridorRecord): Promise<void> {
    await store.deleteRecord();
    setRecord(nextRecord);
    await writeWithinQuota(0, () => store.writeRecord(nextRecord));
  }

  function exceedsSizeLimit(key: TileKey, data: ArrayBuffer): boolean {
    const replacedBytes = store.tiles.get(key)?.byteCount ?? 0;
    const addedBytes = data.byteLength - replacedBytes;
    return store.getStoredBytes() + addedBytes > MAX_CORRIDOR_BYTES;
  }

  async function storeTile(key: TileKey, data: ArrayBuffer): Promise<void> {
    const index = planIndexes.get(key) ?? Infinity;
    await deleteUnneededTiles();
    while (record && canStoreTile(key) && exceedsSizeLimit(key, data)) {
      const plan = truncatePlan(record.plan, findCutIndex(index));
      await saveRecord({ ...record, plan });
      await deleteUnneededTiles();
    }
    if (!canStoreTile(key)) return;
    await writeWithinQuota(index, () => store.writeTile(key, data));
  }

  async function clear(): Promise<void> {
    setRecord(null);
    await store.deleteRecord();
    await deleteUnneededTiles();
  }

  async function replacePlan(
    routeId: string,
    plan: CorridorPlan
  ): Promise<void> {
    quotaLimitIndex = Infinity;
    await saveRecord({ routeId, createdAtMs: Date.now(), plan });
    if (plan.tiles.every(({ key }) => store.tiles.has(key))) {
      await deleteUnneededTiles();
    }
  }

  function deleteExpiredTiles(): Promise<void> {
    if (!record || isExpired(record.createdAtMs)) return clear();
    return store.deleteTiles(
      [...store.tiles]
        .filter(([, { fetchedAtMs }]) => isExpired(fetchedAtMs))
        .map(([key]) => key)
    );
  }

  function getStatus(isOnline: boolean): CorridorStatus | null {
    if (!record) return null;
    const { routeId, plan } = record;
    const missingTiles = plan.tiles.filter(({ key }) => !store.tiles.has(key));
    const [firstMissingTile] = missingTiles;
    const savedUntilM = firstMissingTile?.neededFromM ?? plan.untilM;

    let phase: CorridorStatus['phase'] = isOnline ? 'downloading' : 'waiting';
    if (!firstMissingTile) phase = 'complete';
    else if (!canStoreTile(firstMissingTile.key)) phase = 'storageFull';

    return {
      routeId,
      phase,
      storedTileCount: plan.tiles.length - missingTiles.length,
      totalTileCount: plan.tiles.length,
      storedBytes: store.getStoredBytes(),
      savedUntilM,
      isSavedToDestination:
        phase === 'complete' && savedUntilM === plan.routeLengthM,
    };
  }

  setRecord(await store.readRecord());
  await deleteExpiredTiles();

  return {
    getRecord: () => record,
    getStatus,
    canStoreTile,
    listTilesToDownload: () =>
      [...planIndexes.keys()].filter(key => {
        const fetchedAtMs = store.tiles.get(key)?.fetchedAtMs ?? -Infinity;
        return canStoreTile(key) && Date.now() - fetchedAtMs > REFRESH_AGE_MS;
      }),
    storeTile: (key, data) => runExclusively(storeTile, key, data),
    replacePlan: (routeId, plan) => runExclusively(replacePlan, routeId, plan),
    deleteExpiredTiles: () => runExclusively(deleteExpiredTiles),
    clear: () => runExclusively(clear),
  };
}

function isExpired(timestampMs: number): boolean {
  return Date.now() - timestampMs > MAX_TILE_AGE_MS;
}

function isQuotaError(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'QuotaExceededError';
}

// The corridor as the page uses it: bridge commands in, status and tiles out.
import {
  measureLine,
  RequestError,
  type CorridorStatus,
  type DriveProgress,
  type MeasuredLine,
  type RouteLine,
  type StopsAheadRequest,
  type StopsAheadResult,
} from '@throughline/shared';
import pLimit from 'p-limit';
import type { ServerConnection } from '../api';
import { createCorridorCache, type CorridorCache } from './corridorCache';
import { openCorridorStore, type CorridorStore } from './corridorStore';
import { findStopsAhead } from './findStopsAhead';
import { loadStoredCorridor } from './storedCorridor';
import type { TileKey } from './tileGrid';

export const EXPIRY_CHECK_INTERVAL_MS = 3_600_000;

type CorridorRoute = Pick<RouteLine, 'id' | 'geometry'>;

export interface CorridorOptions {
  connection: ServerConnection;
  /** Undefined where the browser has no Cache API. */
  cacheStorage: CacheStorage | undefined;
  /** Also called at start. `status` is null when no corridor is stored. */
  onStatusChange(status: CorridorStatus | null): void;
}

export interface Corridor {
  /** The routes to which the other methods refer by id. */
  setRoutes(routes: readonly CorridorRoute[]): void;
  /** Makes a route the one corridor. An unknown `routeId` is ignored. */
  cacheRoute(routeId: string, fromDistanceM: number): void;
  setDriveProgress(
    progress: Pick<DriveProgress, 'routeId' | 'distanceAlongM'> | null
  ): void;
  findStopsAhead(
    request: StopsAheadRequest,
    signal?: AbortSignal
  ): Promise<StopsAheadResult>;
  /** Never uses the network. */
  readTile(key: TileKey): Promise<ArrayBuffer | undefined>;
  clear(): Promise<void>;
}

export function createCorridor({
  connection,
  cacheStorage,
  onStatusChange,
}: CorridorOptions): Corridor {
  const storage = openStorage().catch(() => null);
  const runInOrder = pLimit(1);
  const measuredLines = new WeakMap<CorridorRoute, MeasuredLine>();
  let routes: readonly CorridorRoute[] = [];
  let requestedRouteId: string | null = null;

  async function openStorage(): Promise<{
    store: CorridorStore;
    cache: CorridorCache;
  } | null> {
    if (!cacheStorage) return null;
    const store = await openCorridorStore(cacheStorage);
    const storedCorridor = await loadStoredCorridor(store);
    return {
      store,
      cache: createCorridorCache({
        connection,
        storedCorridor,
        onStatusChange,
      }),
    };
  }

  /** Reports `unavailable` if there is no storage or `update` fails. */
  function updateCache(
    update: (cache: CorridorCache) => Promise<void>
  ): Promise<void> {
    return runInOrder(async () => {
      const cache = (await storage)?.cache;
      if (cache) await update(cache).catch(reportUnavailable);
      else reportUnavailable();
    });
  }

  function reportUnavailable(): void {
    onStatusChange(
      requestedRouteId === null
        ? null
        : buildUnavailableStatus(requestedRouteId)
    );
  }

  function findLine(routeId: string): MeasuredLine | undefined {
    const route = routes.find(({ id }) => id === routeId);
    if (!route) return undefined;
    const line = measuredLines.get(route) ?? measureLine(route.geometry);
    measuredLines.set(route, line);
    return line;
  }

  function synchronizeCache(): void {
    void updateCache(cache => cache.synchronize());
  }

  async function moveWindow(routeId: string, fromM: number): Promise<void> {
    const line = findLine(routeId);
    if (!line || !(await storage)) return;
    await updateCache(async cache => {
      if (!cache.shouldMoveWindow(routeId, fromM)) return;
      await cache.cacheRoute(routeId, line, fromM);
    });
  }

  synchronizeCache();
  connection.subscribe(synchronizeCache);
  setInterval(synchronizeCache, EXPIRY_CHECK_INTERVAL_MS);

  return {
    setRoutes(nextRoutes) {
      routes = nextRoutes;
    },

    cacheRoute(routeId, fromDistanceM) {
      const line = findLine(routeId);
      if (!line) return;
      requestedRouteId = routeId;
      void updateCache(cache => cache.cacheRoute(routeId, line, fromDistanceM));
    },

    setDriveProgress(progress) {
      // With a complete corridor, a drive makes no request that could fail.
      connection.setHeartbeatEnabled(progress !== null);
      if (progress) void moveWindow(progress.routeId, progress.distanceAlongM);
    },

    async findStopsAhead({ routeId, ...request }, signal) {
      const line = findLine(routeId);
      if (!line) {
        throw new RequestError(
          'invalid_request',
          `routeId must be in the latest setRoutes command, received ${routeId}`
        );
      }
      const store = (await storage)?.store;
      if (store) return findStopsAhead(store, line, request, signal);
      const endM = request.fromDistanceM;
      return { stops: [], scannedUntilM: endM, cachedUntilM: endM };
    },

    async readTile(key) {
      const store = (await storage)?.store;
      if (!store?.tiles.has(key)) return undefined;
      const data = await store.readTile(key);
      if (!data) synchronizeCache();
      return data;
    },

    clear() {
      requestedRouteId = null;
      return runInOrder(async () => {
        const cache = (await storage)?.cache;
        if (cache) await cache.clear();
        else onStatusChange(null);
      });
    },
  };
}

function buildUnavailableStatus(routeId: string): CorridorStatus {
  return {
    routeId,
    phase: 'unavailable',
    storedTileCount: 0,
    totalTileCount: 0,
    storedBytes: 0,
    savedUntilM: 0,
    isSavedToDestination: false,
  };
}

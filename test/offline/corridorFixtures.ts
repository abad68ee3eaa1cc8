// A corridor over the fake network and the fake Cache API.
import {
  measureLine,
  offsetPoint,
  type CorridorStatus,
  type LonLat,
} from '@throughline/shared';
import { vi } from 'vitest';
import { createServerConnection } from '../../packages/map/src/api';
import { createCorridor } from '../../packages/map/src/corridor';
import { planCorridor } from '../../packages/map/src/corridor/planCorridor';
import { createFakeCacheStorage } from './fakeCacheStorage';
import { advanceTime, FAKE_ORIGIN, installFakeNetwork } from './fakeNetwork';

const ORIGIN: LonLat = [-110.97, 32.22];

export function toPoint([eastM, northM]: number[]) {
  return offsetPoint(ORIGIN, eastM!, northM!);
}

/** `points` are meters `[east, north]`. */
export function buildRoute(id: string, points: number[][]) {
  return { id, geometry: points.map(toPoint) };
}
type Route = ReturnType<typeof buildRoute>;

export function listPlannedKeys(route: Route, fromM = 0) {
  return planCorridor(measureLine(route.geometry), fromM).tiles.map(
    tile => tile.key
  );
}

export function setUpCorridor() {
  const network = installFakeNetwork();
  const storage = createFakeCacheStorage();

  function startPage({ hasCacheApi = true } = {}) {
    const statuses: (CorridorStatus | null)[] = [];
    const connection = createServerConnection(FAKE_ORIGIN);
    const corridor = createCorridor({
      connection,
      cacheStorage: hasCacheApi ? storage.cacheStorage : undefined,
      onStatusChange: status => statuses.push(status),
    });
    return {
      connection,
      corridor,
      statuses,
      getStatus: () => statuses.at(-1),
      /** Caches `route` for `durationMs`, by default enough to complete it. */
      async cacheRoute(route: Route, durationMs = 30_000) {
        corridor.setRoutes([route]);
        corridor.cacheRoute(route.id, 0);
        await advanceTime(durationMs);
      },
    };
  }

  /** Ends the pending work of the running page, and starts another. */
  async function restartPage(downtimeMs = 0) {
    const restartAtMs = Date.now() + downtimeMs;
    vi.clearAllTimers();
    vi.setSystemTime(restartAtMs);
    const page = startPage();
    await advanceTime(0);
    return page;
  }

  return { network, storage, startPage, restartPage };
}

// Lists the businesses ahead along a route, from stored tiles only.
import {
  BUSINESS_LAYER_ZOOM,
  clamp,
  RequestError,
  toLonLat,
  type MeasuredLine,
  type StopAhead,
  type StopsAheadRequest,
  type StopsAheadResult,
} from '@throughline/shared';
import { pMapIterable } from 'p-map';
import type { CorridorStore } from './corridorStore';
import { findNextApproach } from './findNextApproach';
import { MAX_CORRIDOR_LENGTH_M } from './planCorridor';
import {
  formatTileKey,
  listTileVisits,
  type TileKey,
  type TileVisit,
} from './tileGrid';
import { readBusinesses } from './vectorTile';

const READ_CONCURRENCY = 4;

type TileSource = Pick<CorridorStore, 'tiles' | 'readTile'>;

/**
 * Each business within `CORRIDOR_BUFFER_M` of the route is listed once, where
 * the route next passes it. Each tile is decoded in the task that completes its
 * read, so position fixes are handled between tiles.
 */
export async function findStopsAhead(
  store: TileSource,
  line: MeasuredLine,
  { category, fromDistanceM, limit }: Omit<StopsAheadRequest, 'routeId'>,
  signal?: AbortSignal
): Promise<StopsAheadResult> {
  const fromM = clamp(fromDistanceM, 0, line.lengthM);
  const storedRun = findStoredRun(store, line, fromM);
  const tiles = pMapIterable(
    [...storedRun.visitsByTile].filter(([key]) =>
      store.tiles.get(key)?.categories.includes(category)
    ),
    async ([key, visits]) => ({ visits, data: await store.readTile(key) }),
    { concurrency: READ_CONCURRENCY }
  );

  const stops: StopAhead[] = [];
  let cachedUntilM = storedRun.untilM;
  for await (const { visits, data } of tiles) {
    if (signal?.aborted) {
      throw new RequestError('cancelled', 'findStopsAhead was cancelled');
    }
    // No stop of this tile or a later one comes before `tileFromM`.
    const tileFromM = visits[0]!.fromM;
    if ((stops[limit - 1]?.distanceAlongM ?? Infinity) < tileFromM) break;
    if (!data) {
      cachedUntilM = tileFromM;
      break;
    }
    for (const place of readBusinesses(data, category)) {
      const approach = findNextApproach(line, visits, toLonLat(place), fromM);
      if (approach) stops.push({ place, ...approach });
    }
    stops.sort(compareStops);
  }

  const firstStops = stops
    .filter(({ distanceAlongM }) => distanceAlongM <= cachedUntilM)
    .slice(0, limit);
  return {
    stops: firstStops,
    scannedUntilM: firstStops[limit - 1]?.distanceAlongM ?? cachedUntilM,
    cachedUntilM,
  };
}

/** The tiles from `fromM` to the first one that is not stored, in route order. */
function findStoredRun(
  store: TileSource,
  line: MeasuredLine,
  fromM: number
): { visitsByTile: Map<TileKey, TileVisit[]>; untilM: number } {
  const visitsByTile = new Map<TileKey, TileVisit[]>();
  const untilM = Math.min(fromM + MAX_CORRIDOR_LENGTH_M, line.lengthM);
  for (const visit of listTileVisits(line, fromM, untilM)) {
    const key = formatTileKey(BUSINESS_LAYER_ZOOM, visit.x, visit.y);
    if (!store.tiles.has(key)) return { visitsByTile, untilM: visit.fromM };
    visitsByTile.set(key, [...(visitsByTile.get(key) ?? []), visit]);
  }
  return { visitsByTile, untilM };
}

function compareStops(first: StopAhead, second: StopAhead): number {
  return (
    first.distanceAlongM - second.distanceAlongM ||
    first.offsetM - second.offsetM
  );
}

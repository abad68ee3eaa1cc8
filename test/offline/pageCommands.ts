// Commands and queries that the corridor's browser tests and benchmarks share.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  toLonLat,
  type Coordinates,
  type CorridorStatus,
  type Route,
  type RouteLine,
} from '@throughline/shared';
import { NOT_CACHED_LAYER_NAME } from '../../packages/map/src/corridor';
import { mapOsrmResponse } from '../../packages/server/src/services/routing/mapOsrmResponse';
import { readVariable } from '../integration/environment';
import type { MapPageDriver } from '../support';
import type { RenderedFeature } from '../support/mapProbe';

export function toRouteLine({ id, geometry, start, end }: Route): RouteLine {
  return {
    id,
    geometry,
    start: toLonLat(start),
    end: toLonLat(end),
    label: '',
  };
}

export function getLongRouteFile(fileName: string) {
  return path.join(
    readVariable('TEST_DATA_DIRECTORY'),
    'long-routes',
    fileName
  );
}

export function readLongRoute(fileName: string) {
  const json = readFileSync(getLongRouteFile(fileName), 'utf8');
  return mapOsrmResponse(JSON.parse(json))[0]!;
}

export async function findRoute(
  mapPage: MapPageDriver,
  start: Coordinates,
  end: Coordinates
) {
  const { routes } = await mapPage.request('findRoutes', {
    start: toLonLat(start),
    end: toLonLat(end),
    avoid: [],
  });
  return toRouteLine(routes[0]!);
}

export async function startCaching(mapPage: MapPageDriver, route: RouteLine) {
  await mapPage.send({ type: 'setRoutes', routes: [route] });
  await mapPage.send({
    type: 'cacheCorridor',
    routeId: route.id,
    fromDistanceM: 0,
  });
}

export async function waitForStatus(
  mapPage: MapPageDriver,
  isMatch: (status: CorridorStatus) => boolean
) {
  const { status } = await mapPage.waitForMessage(
    'corridorChanged',
    message => message.status !== null && isMatch(message.status)
  );
  return status!;
}

/** The timeout restarts with each progress message. */
export async function cacheRoute(mapPage: MapPageDriver, route: RouteLine) {
  await startCaching(mapPage, route);
  let storedTileCount = -1;
  for (;;) {
    const status = await waitForStatus(
      mapPage,
      next =>
        next.phase === 'complete' || next.storedTileCount > storedTileCount
    );
    if (status.phase === 'complete') return status;
    storedTileCount = status.storedTileCount;
  }
}

export function summarizeFeatures(
  features: Pick<RenderedFeature, 'sourceLayer'>[]
) {
  const sourceLayers = features.map(feature => feature.sourceLayer);
  return {
    hasRoads: sourceLayers.includes('transportation'),
    hasRoadLabels: sourceLayers.includes('transportation_name'),
    hasPlaceholder: sourceLayers.includes(NOT_CACHED_LAYER_NAME),
  };
}

export async function summarizeMap(mapPage: MapPageDriver) {
  return summarizeFeatures(await mapPage.map.getRenderedFeatures());
}

/** Runs in the browser: whether a recovery load would work with no server. */
export async function isPageSaved() {
  const registration = await navigator.serviceWorker.getRegistration();
  return (
    registration?.active?.state === 'activated' &&
    (await caches.match('/', { ignoreVary: true })) !== undefined
  );
}

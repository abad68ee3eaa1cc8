// Requests routes, and gives their endpoints the labels that the user chose.
import {
  formatCoordinates,
  RequestError,
  type RequestErrorCode,
  toLonLat,
  type Endpoint,
  type LonLat,
  type RoadClass,
  type Route,
} from '@throughline/shared';
import type { MapBridge } from './mapBridge';

export interface RouteQuery {
  start: LonLat;
  end: Endpoint;
  stop?: Endpoint;
  headingDeg?: number;
  avoid: RoadClass[];
}

const MAX_ROUTE_COUNT = 3;

/**
 * Resolves with at least one route, best first. An endpoint without a label
 * keeps the router's, which is its street. Rejects with a `RequestError`.
 */
export async function findRoutes(
  bridge: MapBridge,
  { start, end, stop, headingDeg, avoid }: RouteQuery,
  signal: AbortSignal
): Promise<Route[]> {
  const params = {
    start,
    end: toLonLat(end),
    stop: stop && toLonLat(stop),
    headingDeg,
    avoid,
  };
  const { routes } = await bridge.request('findRoutes', params, signal);
  return routes.slice(0, MAX_ROUTE_COUNT).map(route => ({
    ...route,
    end: {
      ...end,
      label: end.label || route.end.label || formatCoordinates(end),
    },
    stop,
  }));
}

export function getErrorCode(error: unknown): RequestErrorCode {
  return error instanceof RequestError ? error.code : 'internal_error';
}

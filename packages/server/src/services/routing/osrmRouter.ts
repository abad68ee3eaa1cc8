// Requests driving routes from OSRM.
import {
  RequestError,
  ROAD_CLASSES,
  type LonLat,
  type RoadClass,
  type Route,
  type RouteRequest,
} from '@throughline/shared';
import { z } from 'zod';
import type { Router } from '../types';
import { fetchJson, UPSTREAM_TIMEOUT_MS } from '../upstream';
import { mapOsrmResponse } from './mapOsrmResponse';

const MAX_ROUTE_COUNT = 3;
/** Without a radius, OSRM snaps a point to a road at any distance. */
const SNAP_RADIUS_M = 5000;
/** A more distant road with a matching bearing is not the one being driven. */
const HEADING_SNAP_RADIUS_M = 50;
const HEADING_TOLERANCE_DEG = 45;
const NO_ROUTE_CODES = ['NoRoute', 'NoSegment'];

const osrmStatusSchema = z.object({ code: z.string().regex(/^[A-Za-z]+$/) });

/** OSRM rejects exponent notation. */
function formatPoint([lon, lat]: LonLat): string {
  return `${lon.toFixed(6)},${lat.toFixed(6)}`;
}

export function buildOsrmPath(request: RouteRequest): string {
  const { start, stop, end, headingDeg, avoid } = request;
  const points = stop ? [start, stop, end] : [start, end];
  const radiusesM = points.map(() => SNAP_RADIUS_M);
  const parameters = [
    'steps=true',
    'overview=false',
    'geometries=polyline6',
    'generate_hints=false',
    // OSRM has no alternatives through a stop. A driver can leave a stop in
    // either direction.
    stop ? 'continue_straight=false' : `alternatives=${MAX_ROUTE_COUNT - 1}`,
  ];
  if (headingDeg !== undefined) {
    const bearingDeg = ((Math.round(headingDeg) % 360) + 360) % 360;
    const bearings = points.map(() => '');
    bearings[0] = `${bearingDeg},${HEADING_TOLERANCE_DEG}`;
    radiusesM[0] = HEADING_SNAP_RADIUS_M;
    parameters.push(`bearings=${bearings.join(';')}`);
  }
  parameters.push(`radiuses=${radiusesM.join(';')}`);
  if (avoid.length > 0) parameters.push(`exclude=${avoid.join(',')}`);
  return `/route/v1/driving/${points.map(formatPoint).join(';')}?${parameters.join('&')}`;
}

/** Returns no routes when OSRM found none. */
function parseRoutes(body: unknown, request: RouteRequest): Route[] {
  const code = osrmStatusSchema.safeParse(body).data?.code ?? 'missing';
  if (NO_ROUTE_CODES.includes(code)) return [];
  if (code !== 'Ok') {
    throw new RequestError(
      'upstream_unavailable',
      `OSRM response code must be Ok, received ${code}`
    );
  }
  return mapOsrmResponse(body, request).slice(0, MAX_ROUTE_COUNT);
}

type FetchRoutes = (request: RouteRequest) => Promise<Route[]>;

/** In a parking lot or on an unmapped road, no road has the heading. */
async function fetchWithOptionalHeading(
  fetchRoutes: FetchRoutes,
  request: RouteRequest
): Promise<Route[]> {
  const routes = await fetchRoutes(request);
  if (routes.length > 0 || request.headingDeg === undefined) return routes;
  return fetchRoutes({ ...request, headingDeg: undefined });
}

/**
 * OSRM can exclude six of the seven combinations, and our profile omits toll
 * with motorway. Most tolls are on motorways; where one remains on the best
 * route, excluding all three classes removes it.
 */
async function fetchWithExclusions(
  fetchRoutes: FetchRoutes,
  request: RouteRequest
): Promise<Route[]> {
  const fetchAvoiding = (avoid: readonly RoadClass[]): Promise<Route[]> =>
    fetchWithOptionalHeading(fetchRoutes, { ...request, avoid: [...avoid] });

  const avoid = ROAD_CLASSES.filter(name => request.avoid.includes(name));
  if (avoid.join() !== 'toll,motorway') return fetchAvoiding(avoid);

  const routes = await fetchAvoiding(['motorway']);
  if (routes[0]?.hasToll) return fetchAvoiding(ROAD_CLASSES);
  return routes.filter(route => !route.hasToll);
}

export function createOsrmRouter(
  baseUrl: string,
  timeoutMs = UPSTREAM_TIMEOUT_MS
): Router {
  return {
    async findRoutes(request, signal) {
      const deadlineMs = performance.now() + timeoutMs;
      const routes = await fetchWithExclusions(async attempt => {
        const body = await fetchJson({
          engineName: 'OSRM',
          url: baseUrl + buildOsrmPath(attempt),
          signal,
          timeoutMs: Math.max(1, Math.ceil(deadlineMs - performance.now())),
          acceptedStatuses: [200, 400],
        });
        return parseRoutes(body, attempt);
      }, request);

      if (routes.length === 0) {
        throw new RequestError(
          'no_route',
          `no drivable route connects roads within ${SNAP_RADIUS_M} m of the requested points`
        );
      }
      return routes;
    },
  };
}

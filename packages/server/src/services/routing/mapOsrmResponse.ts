// Maps an OSRM response (`steps=true&geometries=polyline6`) to routes.
import { createHash } from 'node:crypto';
import polyline from '@mapbox/polyline';
import {
  abbreviateStreetName,
  formatRoadRef,
  MAX_LABEL_LENGTH,
  toCoordinates,
  type Endpoint,
  type LonLat,
  type Route,
  type RouteRequest,
} from '@throughline/shared';
import { mapOsrmStep } from './mapOsrmStep';
import {
  createInvalidResponseError,
  hasRoadClass,
  parseOsrmResponse,
  type OsrmRoute,
  type OsrmStep,
  type OsrmWaypoint,
} from './osrmResponse';
import { readSignage, type Signage } from './signage';

const POLYLINE_PRECISION = 6;
const ROUTE_ID_LENGTH = 16;
const MAX_VIA_ROAD_COUNT = 2;

type RouteEndpoints = Pick<Route, 'start' | 'end' | 'stop'>;

/**
 * Without `request`, the endpoints are the waypoints, which lie on the road.
 * Throws a `RequestError` that names the first invalid field of `body`.
 */
export function mapOsrmResponse(
  body: unknown,
  request?: Pick<RouteRequest, 'start' | 'end' | 'stop'>
): Route[] {
  const { routes, waypoints } = parseOsrmResponse(body);
  const endpoints: RouteEndpoints = {
    start: mapWaypoint(waypoints[0]!, request?.start),
    end: mapWaypoint(waypoints.at(-1)!, request?.end),
  };
  if (waypoints.length > 2)
    endpoints.stop = mapWaypoint(waypoints[1]!, request?.stop);
  return routes.map(route => mapRoute(route, endpoints));
}

function mapWaypoint(
  { name, location }: OsrmWaypoint,
  requestedPoint?: LonLat
): Endpoint {
  return {
    ...toCoordinates(requestedPoint ?? location),
    label: abbreviateStreetName(name).slice(0, MAX_LABEL_LENGTH),
  };
}

function mapRoute(route: OsrmRoute, endpoints: RouteEndpoints): Route {
  const steps = route.legs.flatMap(leg => leg.steps);
  const signages = readSignage(steps);
  const { geometry, geometryIndexes } = joinStepGeometries(steps);
  return {
    id: computeRouteId(geometry),
    ...endpoints,
    distanceM: route.distance,
    durationS: route.duration,
    geometry,
    steps: steps.map((step, index) => {
      const geometryIndex = geometryIndexes[index]!;
      return mapOsrmStep(
        {
          step,
          signage: signages[index]!,
          previousSignage: signages[index - 1],
          isStop: index < steps.length - 1,
        },
        { location: geometry[geometryIndex]!, geometryIndex },
        steps[index - 1]
      );
    }),
    viaRoads: selectViaRoads(steps, signages),
    hasToll: steps.some(step => hasRoadClass(step, 'toll')),
    hasFerry: steps.some(
      step => step.mode === 'ferry' || hasRoadClass(step, 'ferry')
    ),
  };
}

/**
 * Joining the steps' lines gives each maneuver's index exactly, where searching
 * the overview line would be ambiguous on a route that visits a point twice.
 */
function joinStepGeometries(steps: OsrmStep[]): {
  geometry: LonLat[];
  geometryIndexes: number[];
} {
  const geometry: LonLat[] = [];
  const geometryIndexes: number[] = [];
  for (const [stepIndex, step] of steps.entries()) {
    for (const [lat, lon] of polyline.decode(
      step.geometry,
      POLYLINE_PRECISION
    )) {
      if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
        throw createInvalidResponseError(
          `geometry in step ${stepIndex}`,
          'coordinates are out of range'
        );
      }
      const lastPoint = geometry.at(-1);
      if (lastPoint?.[0] !== lon || lastPoint[1] !== lat)
        geometry.push([lon, lat]);
      geometryIndexes[stepIndex] ??= geometry.length - 1;
    }
  }
  // A route from a point to itself is still a line.
  if (geometry.length === 1) geometry.push(geometry[0]!);
  return { geometry, geometryIndexes };
}

function computeRouteId(geometry: LonLat[]): string {
  const coordinates = new Float64Array(geometry.length * 2);
  geometry.forEach(([lon, lat], index) => {
    coordinates[index * 2] = lon;
    coordinates[index * 2 + 1] = lat;
  });
  return createHash('sha256')
    .update(coordinates)
    .digest('hex')
    .slice(0, ROUTE_ID_LENGTH);
}

/** The roads with the greatest total distance, in driving order. */
function selectViaRoads(steps: OsrmStep[], signages: Signage[]): string[] {
  const distanceByRoad = new Map<string, number>();
  for (const [
    index,
    {
      name,
      refs: [ref],
    },
  ] of signages.entries()) {
    const road =
      !name && ref
        ? formatRoadRef({ ...ref, direction: undefined })
        : abbreviateStreetName(name);
    if (!road) continue;
    distanceByRoad.set(
      road,
      (distanceByRoad.get(road) ?? 0) + steps[index]!.distance
    );
  }
  const roads = [...distanceByRoad.keys()];
  const longestRoads = roads
    .toSorted(
      (first, second) =>
        distanceByRoad.get(second)! - distanceByRoad.get(first)!
    )
    .slice(0, MAX_VIA_ROAD_COUNT);
  return roads.filter(road => longestRoads.includes(road));
}

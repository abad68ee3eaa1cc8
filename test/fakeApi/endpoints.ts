// The API's endpoints over in-memory data.
import { randomBytes } from 'node:crypto';
import {
  computeBoxWidthM,
  isInsideBox,
  MAX_SEARCH_AREA_WIDTH_M,
  RequestError,
  reverseRequestSchema,
  routeRequestSchema,
  searchRequestSchema,
  sharedRouteSchema,
  toLonLat,
  type Place,
  type Route,
  type SharedRoute,
} from '@throughline/shared';
import { assertInUnitedStates } from '../../packages/server/src/services/coverage';
import { SHARED_ROUTE_LIFETIME_MS } from '../../packages/server/src/services/sharedRoutes/sharedRouteStore';
import { buildStraightRoute, FAKE_STREET } from './fixtures';

export interface FakeApiState {
  places: Place[];
  /** Answers every route request; by default a straight line does. */
  routes?: Route[];
  sharedRoutes: Map<string, { route: SharedRoute; expiresAtMs: number }>;
  nowMs: number;
}

function readNumbers(query: URLSearchParams, name: string) {
  return query.get(name)?.split(',').map(parseFloat);
}

function searchPlaces({ places }: FakeApiState, query: URLSearchParams) {
  const request = searchRequestSchema.parse({
    query: query.get('q'),
    center: readNumbers(query, 'center'),
    category: query.get('category') ?? undefined,
    bbox: readNumbers(query, 'bbox'),
  });
  const { category, bbox } = request;
  if (bbox && computeBoxWidthM(bbox) > MAX_SEARCH_AREA_WIDTH_M) {
    throw new RequestError('area_too_large', 'bbox is too wide');
  }
  return places.filter(
    place =>
      place.name.toLowerCase().includes(request.query.toLowerCase()) &&
      (!category || place.category === category) &&
      (!bbox || isInsideBox(toLonLat(place), bbox))
  );
}

function findStreet(query: URLSearchParams) {
  assertInUnitedStates(
    reverseRequestSchema.parse({ point: readNumbers(query, 'point') })
  );
  return FAKE_STREET;
}

function findRoutes({ routes }: FakeApiState, query: URLSearchParams) {
  const { start, end, stop } = routeRequestSchema.parse({
    start: readNumbers(query, 'start'),
    end: readNumbers(query, 'end'),
    stop: readNumbers(query, 'stop'),
    headingDeg: readNumbers(query, 'heading')?.[0],
    avoid: query.get('avoid')?.split(',').filter(Boolean) ?? [],
  });
  assertInUnitedStates({ start, end, stop });
  return routes ?? [buildStraightRoute(start, end)];
}

function createSharedRoute(state: FakeApiState, body: string) {
  const route = sharedRouteSchema.parse(JSON.parse(body));
  assertInUnitedStates({
    start: toLonLat(route.start),
    end: toLonLat(route.end),
  });
  const id = randomBytes(5).toString('hex');
  const expiresAtMs = state.nowMs + SHARED_ROUTE_LIFETIME_MS;
  state.sharedRoutes.set(id, { route, expiresAtMs });
  return id;
}

function getSharedRoute(state: FakeApiState, id: string) {
  const record = state.sharedRoutes.get(id);
  if (!record || record.expiresAtMs <= state.nowMs) {
    throw new RequestError('expired', 'id is expired or unknown');
  }
  return record.route;
}

/** Returns the response body, or throws a `RequestError` or a parse error. */
export function callEndpoint(
  state: FakeApiState,
  method: string,
  { pathname, searchParams }: URL,
  body: string
): unknown {
  if (method === 'GET' && pathname.startsWith('/routes/')) {
    return getSharedRoute(state, pathname.slice('/routes/'.length));
  }
  switch (`${method} ${pathname}`) {
    case 'GET /health':
      return { status: 'ok', attribution: 'Fictional data' };
    case 'GET /search':
      return { places: searchPlaces(state, searchParams) };
    case 'GET /reverse':
      return { street: findStreet(searchParams) };
    case 'GET /route':
      return { routes: findRoutes(state, searchParams) };
    case 'POST /routes':
      return { id: createSharedRoute(state, body) };
    default:
      throw new RequestError('not_found', 'no such endpoint');
  }
}

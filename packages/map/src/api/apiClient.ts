// The HTTP API, with one method per network method of the bridge.
import {
  BRIDGE_METHODS,
  COORDINATE_DECIMALS,
  RequestError,
  SHARED_ROUTE_ID_PATTERN,
  type BridgeMethod,
  type BridgeParams,
  type BridgeResult,
} from '@throughline/shared';
import { HEALTH_PATH, type ServerConnection } from './serverConnection';

type NetworkMethod = Exclude<BridgeMethod, 'findStopsAhead' | 'clearCorridor'>;

/** Each method rejects with a `RequestError`. */
export type ApiClient = {
  [Method in NetworkMethod]: (
    params: BridgeParams<Method>,
    signal?: AbortSignal
  ) => Promise<BridgeResult<Method>>;
};

export function createApiClient(connection: ServerConnection): ApiClient {
  function requestJson<Method extends NetworkMethod>(
    method: Method,
    path: string,
    signal?: AbortSignal,
    init?: RequestInit
  ): Promise<BridgeResult<Method>> {
    const schema = BRIDGE_METHODS[method].result;
    return connection.sendRequest({
      path,
      init,
      signal,
      readResponse: async response =>
        schema.parse(await response.json()) as BridgeResult<Method>,
    });
  }

  return {
    checkHealth: (_params, signal) =>
      requestJson('checkHealth', HEALTH_PATH, signal),

    searchPlaces({ query, center, category, bbox }, signal) {
      const path = buildPath('/search', {
        q: query,
        center: formatDegrees(center),
        category,
        // Not rounded: every result must lie inside the box.
        bbox: bbox?.join(','),
      });
      return requestJson('searchPlaces', path, signal);
    },

    findStreet({ point }, signal) {
      const path = buildPath('/reverse', { point: formatDegrees(point) });
      return requestJson('findStreet', path, signal);
    },

    findRoutes({ start, end, stop, headingDeg, avoid }, signal) {
      const path = buildPath('/route', {
        start: formatDegrees(start),
        end: formatDegrees(end),
        stop: stop && formatDegrees(stop),
        heading: headingDeg === undefined ? '' : formatHeading(headingDeg),
        avoid: avoid.join(','),
      });
      return requestJson('findRoutes', path, signal);
    },

    createSharedRoute: (sharedRoute, signal) =>
      requestJson('createSharedRoute', '/routes', signal, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(sharedRoute),
      }),

    async getSharedRoute({ id }, signal) {
      // An id such as ".." would address another endpoint.
      if (!SHARED_ROUTE_ID_PATTERN.test(id)) {
        throw new RequestError('expired', 'id must be 10 letters or digits');
      }
      return requestJson('getSharedRoute', `/routes/${id}`, signal);
    },
  };
}

/** Omits each parameter that is undefined or empty. */
function buildPath(
  pathname: string,
  parameters: Record<string, string | undefined>
): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(parameters)) {
    if (value) query.set(name, value);
  }
  return `${pathname}?${query}`;
}

function formatDegrees(values: readonly number[]): string {
  return values.map(value => value.toFixed(COORDINATE_DECIMALS)).join(',');
}

/** An integer from 0 to 359. */
function formatHeading(headingDeg: number): string {
  return String(((Math.round(headingDeg) % 360) + 360) % 360);
}

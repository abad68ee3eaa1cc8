// The dependencies that the entry points pass to the app builder.
import type {
  LonLat,
  Place,
  Route,
  RouteRequest,
  SearchRequest,
  SharedRoute,
} from '@throughline/shared';

/** Methods of these services reject with a `RequestError`. */
export interface Router {
  findRoutes(request: RouteRequest, signal: AbortSignal): Promise<Route[]>;
}

export interface Geocoder {
  searchAddresses(
    request: SearchRequest,
    signal: AbortSignal
  ): Promise<Place[]>;
  findStreet(point: LonLat, signal: AbortSignal): Promise<string | null>;
}

export interface TileStore {
  /** Plain text credit for the data. */
  readonly attribution: string;
  /** The gzip-compressed vector tile at an XYZ address, if there is one. */
  getTile(z: number, x: number, y: number): Buffer | undefined;
  close(): void;
}

export interface SharedRouteStore {
  /** Resolves with the new id once the route is durably stored. */
  createRoute(route: SharedRoute, now: Date): Promise<string>;
  /** Resolves with `undefined` for an expired or unknown id. */
  findRoute(id: string, now: Date): Promise<SharedRoute | undefined>;
  /** Resolves with the number of deleted routes. */
  deleteExpiredRoutes(now: Date): Promise<number>;
  close(): Promise<void>;
}

// Stores a route's endpoints on the server, for a link.
import {
  COORDINATE_DECIMALS,
  formatCoordinates,
  MAX_LABEL_LENGTH,
  normalizeText,
  toLonLat,
  type Endpoint,
  type Route,
} from '@throughline/shared';
import { DROPPED_PIN_NAME } from '../helpers/places';
import type { MapBridge } from './mapBridge';

/** Resolves with the id of the link. Rejects with a `RequestError`. */
export async function createSharedRoute(
  bridge: MapBridge,
  route: Route
): Promise<string> {
  const [start, end] = await Promise.all([
    toSharedEndpoint(bridge, route.start),
    toSharedEndpoint(bridge, route.end),
  ]);
  const { id } = await bridge.request('createSharedRoute', { start, end });
  return id;
}

async function toSharedEndpoint(
  bridge: MapBridge,
  endpoint: Endpoint
): Promise<Endpoint> {
  const roundDegrees = (degrees: number): number =>
    Number(degrees.toFixed(COORDINATE_DECIMALS));
  const coordinates = {
    lat: roundDegrees(endpoint.lat),
    lon: roundDegrees(endpoint.lon),
  };
  const hasName = endpoint.label !== '' && endpoint.label !== DROPPED_PIN_NAME;
  const name = hasName
    ? endpoint.label
    : await bridge.request('findStreet', { point: toLonLat(coordinates) }).then(
        ({ street }) => street,
        () => null
      );
  return {
    ...coordinates,
    label: normalizeText(
      name ?? formatCoordinates(coordinates),
      MAX_LABEL_LENGTH
    ),
  };
}

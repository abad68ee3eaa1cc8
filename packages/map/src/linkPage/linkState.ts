// What the link page shows, and how it loads a shared route.
import {
  RequestError,
  toLonLat,
  type LabeledCoordinates,
  type Route,
  type SharedRoute,
} from '@throughline/shared';
import type { ApiClient } from '../api';

export type LinkState =
  | { type: 'loading' | 'expired' | 'invalid' | 'failed' }
  | { type: 'pin'; pin: LabeledCoordinates }
  /** `route` is null if the router found none or did not answer. */
  | { type: 'route'; id: string; endpoints: SharedRoute; route: Route | null };

export async function loadSharedRoute(
  api: Pick<ApiClient, 'getSharedRoute' | 'findRoutes'>,
  id: string
): Promise<LinkState> {
  let endpoints: SharedRoute;
  try {
    endpoints = await api.getSharedRoute({ id });
  } catch (error) {
    const isExpired = error instanceof RequestError && error.code === 'expired';
    return { type: isExpired ? 'expired' : 'failed' };
  }
  const route = await api
    .findRoutes({
      start: toLonLat(endpoints.start),
      end: toLonLat(endpoints.end),
      avoid: [],
    })
    .then(
      ({ routes }) => routes[0]!,
      () => null
    );
  return { type: 'route', id, endpoints, route };
}

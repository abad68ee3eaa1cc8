// Puts routes on a map page that a test drives in the app's role.
import {
  computeBoundingBox,
  formatDuration,
  type LonLat,
  type RouteLine,
} from '@throughline/shared';
import type { MapPageDriver } from './openMapPage';

/** Requests the routes, selects the first one and fits all of them. */
export async function showRoutes(
  mapPage: MapPageDriver,
  start: LonLat,
  end: LonLat
): Promise<RouteLine[]> {
  const response = await mapPage.request('findRoutes', {
    start,
    end,
    avoid: [],
  });
  const routes = response.routes.map(({ id, geometry, durationS }) => ({
    id,
    geometry,
    start,
    end,
    label: formatDuration(durationS),
  }));
  await mapPage.send({ type: 'setRoutes', routes });
  await mapPage.send({ type: 'setSelectedRoute', routeId: routes[0]!.id });
  await mapPage.send({
    type: 'showBounds',
    bbox: computeBoundingBox(routes.flatMap(route => route.geometry)),
  });
  return routes;
}

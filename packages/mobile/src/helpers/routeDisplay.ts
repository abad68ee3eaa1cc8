// A route as the map page and the screens show it.
import {
  formatDuration,
  toLonLat,
  type RoadClass,
  type Route,
  type RouteLine,
} from '@throughline/shared';

export const ROAD_CLASS_NAMES: Record<RoadClass, string> = {
  toll: 'tolls',
  motorway: 'highways',
  ferry: 'ferries',
};

export function toRouteLine(route: Route): RouteLine {
  return {
    id: route.id,
    geometry: route.geometry,
    start: toLonLat(route.start),
    end: toLonLat(route.end),
    stop: route.stop && toLonLat(route.stop),
    label: formatDuration(route.durationS),
  };
}

/** "tolls", "tolls and ferries" or "tolls, highways and ferries". */
export function describeAvoidedRoads(avoid: readonly RoadClass[]): string {
  return joinWithAnd(avoid.map(roadClass => ROAD_CLASS_NAMES[roadClass]));
}

/** "via W River Rd and I-10", or null for a route on unnamed roads. */
export function describeViaRoads({ viaRoads }: Route): string | null {
  return viaRoads.length > 0 ? `via ${joinWithAnd(viaRoads)}` : null;
}

function joinWithAnd(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

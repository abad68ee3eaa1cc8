// An endpoint can lie away from the road, as in a parking lot. The straight
// line between the two, its access path, counts as part of the route.
import {
  getPointAlong,
  measureLine,
  projectOntoSegment,
  toLonLat,
  type LonLat,
} from '@throughline/shared';
import { getLeg } from './routeIndex';
import type { GuidanceState } from './state';

/** Progress into a leg at which its first access path no longer counts. */
const DEPARTURE_LENGTH_M = 60;
/** Distance from a leg's end at which its last access path starts to count. */
const APPROACH_LENGTH_M = 300;

/** The requested point at which the current leg ends. */
export function getLegTarget({ route, isStopAhead }: GuidanceState): LonLat {
  return toLonLat(isStopAhead && route.stop ? route.stop : route.end);
}

/** Distance from `point` to the nearest access path that counts, or Infinity. */
export function computeAccessOffsetM(
  state: GuidanceState,
  point: LonLat
): number {
  const { routeIndex, accessPoint, distanceAlongM } = state;
  const { startM, endM } = getLeg(routeIndex, state.isStopAhead);
  const computeOffsetM = (endpoint: LonLat, roadAlongM: number): number => {
    const path = measureLine([
      endpoint,
      getPointAlong(routeIndex.line, roadAlongM),
    ]);
    return projectOntoSegment(path, 0, point).offsetM;
  };
  const isDeparting =
    accessPoint !== null && distanceAlongM - startM < DEPARTURE_LENGTH_M;
  const isApproaching = endM - distanceAlongM < APPROACH_LENGTH_M;
  return Math.min(
    isDeparting ? computeOffsetM(accessPoint, startM) : Infinity,
    isApproaching ? computeOffsetM(getLegTarget(state), endM) : Infinity
  );
}

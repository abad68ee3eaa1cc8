// An endpoint can lie away from the road, as in a parking lot. The straight
// line between the two, its access path, counts as part of the route.
import {
  getPointAlong,
  measureLine,
  projectOntoSegment,
  toLonLat,
  type LonLat,
} from '@throughline/shared';
import type { Motion } from './motion';
import { getLeg } from './routeIndex';
import type { GuidanceState } from './state';

/** A shorter path lies well within the route's own tolerance. */
const MIN_PATH_LENGTH_M = 30;
/** A faster driver near the destination is on a road, not in its parking lot. */
const MAX_APPROACH_SPEED_MPS = 8;
/** Progress into a leg at which its first access path no longer counts. */
const DEPARTURE_LENGTH_M = 60;
/** Distance from a leg's end at which its last access path starts to count. */
const APPROACH_LENGTH_M = 300;

/** The requested point at which the current leg ends. */
export function getLegTarget({ route, isStopAhead }: GuidanceState): LonLat {
  return toLonLat(isStopAhead && route.stop ? route.stop : route.end);
}

/** Distance from the fix to the nearest access path that counts, or Infinity. */
export function computeAccessOffsetM(
  state: GuidanceState,
  { point, speedMps }: Motion
): number {
  const { routeIndex, accessPoint, distanceAlongM } = state;
  const { startM, endM } = getLeg(routeIndex, state.isStopAhead);
  const computeOffsetM = (endpoint: LonLat, roadAlongM: number): number => {
    const path = measureLine([
      endpoint,
      getPointAlong(routeIndex.line, roadAlongM),
    ]);
    return path.lengthM < MIN_PATH_LENGTH_M
      ? Infinity
      : projectOntoSegment(path, 0, point).offsetM;
  };
  const isDeparting =
    accessPoint !== null && distanceAlongM - startM < DEPARTURE_LENGTH_M;
  const isApproaching =
    endM - distanceAlongM < APPROACH_LENGTH_M &&
    speedMps <= MAX_APPROACH_SPEED_MPS;
  return Math.min(
    isDeparting ? computeOffsetM(accessPoint, startM) : Infinity,
    isApproaching ? computeOffsetM(getLegTarget(state), endM) : Infinity
  );
}

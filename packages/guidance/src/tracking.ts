// Decides from each fix whether the driver follows the route, has left it, or
// has rejoined it somewhere else.
import { getPointAlong } from '@throughline/shared';
import { computeAccessOffsetM } from './accessPaths';
import { hasFixTimedOut } from './deadReckoning';
import { matchAnywhere, matchNearAnchor, type Match } from './matching';
import type { Motion } from './motion';
import { getLeg } from './routeIndex';
import type { Anchor, GuidanceState } from './state';
import { confirmProgress } from './stepProgress';

export const OFF_ROUTE_DISTANCE_M = 60;
const OFF_ROUTE_FIX_COUNT = 3;
/** Less than the off-route distance, so that the two states do not alternate. */
const REJOIN_DISTANCE_M = 40;
const REJOIN_FIX_COUNT = 2;
/** A fix this near the route is on the road, whatever else is nearer. */
export const ON_ROAD_DISTANCE_M = 25;
/** Movement along the route that GPS noise can explain. */
const NOISE_DISTANCE_M = 25;
const WRONG_WAY_HEADING_DEG = 120;
/** Backward movement that means the wrong way, by the evidence of the heading. */
const MAX_BACKTRACK_M = {
  reportedHeading: 25,
  derivedHeading: 55,
  anyHeading: 80,
};
const STANDSTILL_SPEED_MPS = 0.5;

const FOLLOWING_ROUTE = {
  offRouteFixCount: 0,
  rejoinFixCount: 0,
  isOffRoute: false,
  isOnAccessPath: false,
} as const;

/** `state.motion` is still that of the previous fix. */
export function trackMotion(
  state: GuidanceState,
  motion: Motion
): GuidanceState {
  if (state.isOffRoute) return trackDeviation(state, motion);

  const match = matchNearProgress(state, motion);
  if (!match || match.offsetM > ON_ROAD_DISTANCE_M) {
    const accessOffsetM = computeAccessOffsetM(state, motion);
    if (accessOffsetM <= (match?.offsetM ?? OFF_ROUTE_DISTANCE_M)) {
      return { ...state, ...FOLLOWING_ROUTE, isOnAccessPath: true };
    }
  }
  if (!match || isWrongWay(state, motion, match))
    return trackDeviation(state, motion);
  if (motion.isOutlier) return { ...state, offRouteFixCount: 0 };
  return followMatch(state, motion, match);
}

/** A fix cannot show a deviation that is smaller than its own error. */
function getMaxOffsetM(motion: Motion): number {
  return Math.max(OFF_ROUTE_DISTANCE_M, motion.accuracyM);
}

function matchNearProgress(state: GuidanceState, motion: Motion): Match | null {
  const { routeIndex, distanceAlongM, timestampMs } = state;
  const anchor: Anchor = state.anchor ?? {
    point: getPointAlong(routeIndex.line, distanceAlongM),
    distanceAlongM,
    timestampMs,
  };
  return matchNearAnchor(
    routeIndex,
    motion,
    anchor,
    (timestampMs - anchor.timestampMs) / 1000,
    {
      maxOffsetM: getMaxOffsetM(motion),
      fromM: 0,
      toM: getLeg(routeIndex, state.isStopAhead).endM,
    }
  );
}

function isWrongWay(
  state: GuidanceState,
  motion: Motion,
  match: Match
): boolean {
  const backtrackM = state.confirmedAlongM - match.distanceAlongM;
  if (match.headingErrorDeg <= WRONG_WAY_HEADING_DEG)
    return backtrackM > MAX_BACKTRACK_M.anyHeading;
  return (
    backtrackM >
    (motion.isHeadingDerived
      ? MAX_BACKTRACK_M.derivedHeading
      : MAX_BACKTRACK_M.reportedHeading)
  );
}

function followMatch(
  state: GuidanceState,
  motion: Motion,
  match: Match
): GuidanceState {
  const { confirmedAlongM } = state;
  // At a red light, noise must not carry the progress through the turn.
  const minAdvanceM =
    motion.speedMps < STANDSTILL_SPEED_MPS ? NOISE_DISTANCE_M : 0;
  const hasAdvanced = match.distanceAlongM > confirmedAlongM + minAdvanceM;
  return confirmProgress(
    {
      ...state,
      ...FOLLOWING_ROUTE,
      anchor: createAnchor(state, motion, match),
    },
    hasAdvanced ? match.distanceAlongM : confirmedAlongM
  );
}

function trackDeviation(state: GuidanceState, motion: Motion): GuidanceState {
  const match = matchOtherPart(state, motion);
  const rejoinFixCount = match ? state.rejoinFixCount + 1 : 0;
  if (match && (hasLostTrack(state) || rejoinFixCount >= REJOIN_FIX_COUNT)) {
    return rejoinRoute(state, motion, match);
  }
  const offRouteFixCount = state.offRouteFixCount + 1;
  return {
    ...state,
    rejoinFixCount,
    offRouteFixCount,
    isOffRoute: offRouteFixCount >= OFF_ROUTE_FIX_COUNT,
  };
}

/** At the start or after a gap in the fixes, the driver can be anywhere. */
function hasLostTrack(state: GuidanceState): boolean {
  return state.motion === null || hasFixTimedOut(state);
}

function matchOtherPart(state: GuidanceState, motion: Motion): Match | null {
  const { routeIndex, isOffRoute } = state;
  // Standing beside the route shows neither its direction nor a return to it.
  if (motion.isOutlier || (isOffRoute && motion.headingDeg === null))
    return null;
  const leg = getLeg(routeIndex, state.isStopAhead);
  // A driver who misses the stop is led back to it, if a reroute is possible.
  const maySkipStop = !state.isOnline || hasLostTrack(state);
  return matchAnywhere(routeIndex, motion, state.distanceAlongM, {
    maxOffsetM: isOffRoute ? REJOIN_DISTANCE_M : getMaxOffsetM(motion),
    fromM: leg.startM,
    toM: maySkipStop ? routeIndex.line.lengthM : leg.endM,
  });
}

function rejoinRoute(
  state: GuidanceState,
  motion: Motion,
  match: Match
): GuidanceState {
  const { endM } = getLeg(state.routeIndex, state.isStopAhead);
  return confirmProgress(
    {
      ...state,
      ...FOLLOWING_ROUTE,
      anchor: createAnchor(state, motion, match),
      accessPoint: null,
      isStopAhead: state.isStopAhead && match.distanceAlongM <= endM,
      announcement: { ...state.announcement, opening: 'update' },
    },
    match.distanceAlongM
  );
}

function createAnchor(
  { timestampMs }: GuidanceState,
  { point }: Motion,
  { distanceAlongM }: Match
): Anchor {
  return { point, distanceAlongM, timestampMs };
}

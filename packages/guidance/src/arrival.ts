// Detects arrival at the stop and at the destination.
import { computeDistanceM, getPointAlong } from '@throughline/shared';
import { getLegTarget } from './accessPaths';
import type { Motion } from './motion';
import { getLeg } from './routeIndex';
import type { GuidanceState } from './state';
import { confirmProgress } from './stepProgress';
import { OFF_ROUTE_DISTANCE_M, ON_ROAD_DISTANCE_M } from './tracking';

const ARRIVAL_DISTANCE_M = 25;
/** Applies while a turn is still ahead, so that the driver hears it first. */
const ARRIVAL_DISTANCE_BEFORE_TURN_M = 10;
const PARKING_SPEED_MPS = 3;
const PARKING_DISTANCE_M = 40;
/** The most route that a driver who is parked on it may leave undriven. */
const PARKING_REMAINDER_M = 60;

export function detectArrival(
  state: GuidanceState,
  motion: Motion
): GuidanceState {
  if (motion.isOutlier) return state;
  if (!isAtEndOfLeg(state, motion) && !isParkedAtTarget(state, motion))
    return state;

  const { arriveStepIndex, endM } = getLeg(state.routeIndex, state.isStopAhead);
  const arrivedState = { ...state, isOffRoute: false, offRouteFixCount: 0 };
  if (!state.isStopAhead) {
    return { ...confirmProgress(arrivedState, endM), hasArrived: true };
  }
  return {
    ...arrivedState,
    isStopAhead: false,
    stepIndex: arriveStepIndex + 1,
    confirmedAlongM: endM,
    distanceAlongM: endM,
    anchor: null,
    accessPoint: getLegTarget(state),
    announcement: { ...state.announcement, opening: 'departure' },
  };
}

function isAtEndOfLeg(state: GuidanceState, { point }: Motion): boolean {
  const hasFreshMatch = state.anchor?.timestampMs === state.timestampMs;
  if (!hasFreshMatch) return false;
  const { arriveStepIndex, endM } = getLeg(state.routeIndex, state.isStopAhead);
  const isOnLastStep = state.stepIndex === arriveStepIndex - 1;
  const arrivalDistanceM = isOnLastStep
    ? ARRIVAL_DISTANCE_M
    : ARRIVAL_DISTANCE_BEFORE_TURN_M;
  return (
    endM - state.distanceAlongM <= arrivalDistanceM &&
    computeDistanceM(point, getPointAlong(state.routeIndex.line, endM)) <=
      OFF_ROUTE_DISTANCE_M
  );
}

/**
 * A driver may park short of the route's end, or use another entrance. Waiting
 * on the road beside the target with a loop still to drive is no arrival.
 */
function isParkedAtTarget(
  state: GuidanceState,
  { point, speedMps }: Motion
): boolean {
  if (speedMps >= PARKING_SPEED_MPS) return false;
  const { line } = state.routeIndex;
  const { endM } = getLeg(state.routeIndex, state.isStopAhead);
  const targetDistanceM = Math.min(
    computeDistanceM(point, getLegTarget(state)),
    computeDistanceM(point, getPointAlong(line, endM))
  );
  if (targetDistanceM > PARKING_DISTANCE_M) return false;
  if (endM - state.distanceAlongM <= PARKING_REMAINDER_M) return true;

  const roadDistanceM = computeDistanceM(
    point,
    getPointAlong(line, state.anchor?.distanceAlongM ?? state.distanceAlongM)
  );
  return roadDistanceM > Math.max(ON_ROAD_DISTANCE_M, targetDistanceM);
}

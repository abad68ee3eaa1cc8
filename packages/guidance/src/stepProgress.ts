// Moves the progress along the route, and keeps the current step in line with it.
import { getLeg, getStepLengthM } from './routeIndex';
import type { GuidanceState } from './state';

/** A step starts this far past its maneuver, so that noise cannot start it. */
const STEP_ENTRY_M = 5;

export function moveProgress(
  state: GuidanceState,
  distanceAlongM: number
): GuidanceState {
  const { routeIndex } = state;
  const { maneuverAlongM } = routeIndex;
  const leg = getLeg(routeIndex, state.isStopAhead);
  const hasEnteredStep = (index: number): boolean =>
    distanceAlongM >
    maneuverAlongM[index]! +
      Math.min(STEP_ENTRY_M, getStepLengthM(routeIndex, index) / 2);

  let { stepIndex } = state;
  while (
    stepIndex > leg.departStepIndex &&
    distanceAlongM < maneuverAlongM[stepIndex]!
  )
    stepIndex--;
  while (stepIndex + 1 < leg.arriveStepIndex && hasEnteredStep(stepIndex + 1))
    stepIndex++;
  return { ...state, distanceAlongM, stepIndex };
}

export function confirmProgress(
  state: GuidanceState,
  confirmedAlongM: number
): GuidanceState {
  return moveProgress({ ...state, confirmedAlongM }, confirmedAlongM);
}

/** Negative in the first meters past the maneuver, until the next step starts. */
export function getDistanceToManeuverM(state: GuidanceState): number {
  return (
    state.routeIndex.maneuverAlongM[state.stepIndex + 1]! - state.distanceAlongM
  );
}

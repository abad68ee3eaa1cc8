// The driver's relation to the next maneuver that needs announcing, and the
// distances at which its lines are due.
import { clamp, type Step } from '@throughline/shared';
import { isRenaming, isRoundaboutExit } from './phrases';
import type { GuidanceState } from './state';

/** A warning is skipped once this fraction of its distance is all that is left. */
export const LATE_WARNING_FRACTION = 0.75;
const FIX_INTERVAL_S = 1;
const FINAL_LEAD_S = 2.5;
const MIN_FINAL_DISTANCE_M = 25;
const MAX_FINAL_DISTANCE_M = 80;
const CROSS_STREET_HALF_WIDTH_M = 5;
/** Less than the distance between two exits of a small roundabout. */
const ROUNDABOUT_EXIT_DISTANCE_M = 12;

export interface Approach {
  state: GuidanceState;
  currentStep: Step;
  targetStep: Step;
  targetStepIndex: number;
  /** Distance left to the target's maneuver. */
  distanceM: number;
  /** Distance to it from the maneuver before. */
  lengthM: number;
  speedMps: number;
}

/** Looks past changes of name, so that they cost no maneuver its warnings. */
export function getApproach(state: GuidanceState): Approach {
  const { steps } = state.route;
  const { maneuverAlongM } = state.routeIndex;
  let targetStepIndex = state.stepIndex + 1;
  while (isRenaming(steps[targetStepIndex]!)) targetStepIndex++;
  let originStepIndex = state.stepIndex;
  while (isRenaming(steps[originStepIndex]!)) originStepIndex--;
  return {
    state,
    currentStep: steps[state.stepIndex]!,
    targetStep: steps[targetStepIndex]!,
    targetStepIndex,
    distanceM: maneuverAlongM[targetStepIndex]! - state.distanceAlongM,
    lengthM:
      maneuverAlongM[targetStepIndex]! - maneuverAlongM[originStepIndex]!,
    speedMps: state.motion?.speedMps ?? 0,
  };
}

/** True at the fix nearest to `warningM`, and for a while after it. */
export function isWarningDue(
  { distanceM, lengthM, speedMps }: Approach,
  warningM: number
): boolean {
  return (
    lengthM >= warningM &&
    distanceM <= warningM + (speedMps * FIX_INTERVAL_S) / 2 &&
    distanceM >= warningM * LATE_WARNING_FRACTION
  );
}

/** A line without a distance must not be mistaken for a street before the turn. */
export function computeFinalDistanceM(step: Step, speedMps: number): number {
  if (isRoundaboutExit(step)) return ROUNDABOUT_EXIT_DISTANCE_M;
  const leadM = clamp(
    speedMps * FINAL_LEAD_S,
    MIN_FINAL_DISTANCE_M,
    MAX_FINAL_DISTANCE_M
  );
  const afterCrossStreetM =
    (step.crossStreetDistanceM ?? Infinity) - CROSS_STREET_HALF_WIDTH_M;
  // The line stays due for long enough that one of two fixes triggers it.
  const lastChanceM = speedMps * 2 * FIX_INTERVAL_S;
  return Math.min(leadM, Math.max(afterCrossStreetM, lastChanceM));
}

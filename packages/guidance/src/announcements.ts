// Decides which line about the next maneuver is due. A maneuver has up to three
// stages, each spoken at most once: at 800 m, at 150 m, and at the maneuver.
import { clamp, METERS_PER_MILE, type Step } from '@throughline/shared';
import {
  appendLength,
  composeChain,
  composeStretch,
  composeWarning,
  isRenaming,
  isRoundaboutExit,
  listChainedSteps,
  needsNoWarning,
} from './phrases';
import { getLeg, getStepLengthM } from './routeIndex';
import type { GuidanceState, GuidanceUpdate } from './state';
import { getDistanceToManeuverM } from './stepProgress';

const FAR_WARNING_M = 800;
const NEAR_WARNING_M = 150;
/** A warning is skipped once this fraction of its distance is all that is left. */
const LATE_WARNING_FRACTION = 0.75;
const FINAL_LEAD_S = 2.5;
const MIN_FINAL_DISTANCE_M = 25;
const MAX_FINAL_DISTANCE_M = 80;
const CROSS_STREET_HALF_WIDTH_M = 5;
/** Less than the distance between two exits of a small roundabout. */
const ROUNDABOUT_EXIT_DISTANCE_M = 12;
const LONG_STRETCH_M = 2 * METERS_PER_MILE;
const FIX_INTERVAL_S = 1;
/** With less time than this left, naming a maneuver only provokes a swerve. */
const REACTION_TIME_S = 1.5;
/** The time that an ordinary line takes to speak. */
const LINE_DURATION_S = 4;
const HIGHWAY_SPEED_MPS = 22;

/** Values of `stageCount` after each stage. */
const STAGE = { none: 0, stretch: 1, far: 2, near: 3, final: 4 } as const;

/** The driver's relation to the next maneuver. */
interface Approach {
  state: GuidanceState;
  currentStep: Step;
  targetStep: Step;
  targetStepIndex: number;
  distanceM: number;
  speedMps: number;
}

interface Line {
  text: string;
  stageCount: number;
  isUrgent?: boolean;
}

export function announceManeuver(state: GuidanceState): GuidanceUpdate {
  const { announcement, route, stepIndex } = state;
  const isPositionKnown = state.motion !== null || state.isSearchingForGps;
  if (!isPositionKnown || state.offRouteFixCount > 0)
    return { state, events: [] };

  const targetStepIndex = stepIndex + 1;
  const approach: Approach = {
    state,
    currentStep: route.steps[stepIndex]!,
    targetStep: route.steps[targetStepIndex]!,
    targetStepIndex,
    distanceM: getDistanceToManeuverM(state),
    speedMps: state.motion?.speedMps ?? 0,
  };
  const stageCount =
    announcement.targetStepIndex === targetStepIndex
      ? announcement.stageCount
      : STAGE.none;
  const line = announcement.opening
    ? composeOpening(approach)
    : composeDueLine(approach, stageCount);
  if (!line) return { state, events: [] };
  return {
    state: {
      ...state,
      announcement: {
        opening: null,
        targetStepIndex,
        stageCount: line.stageCount,
      },
    },
    events: [
      {
        type: 'instructionAnnounced',
        text: line.text,
        isUrgent: line.isUrgent ?? false,
      },
    ],
  };
}

/** The first line of a drive, or the first after a reroute, rejoin or resume. */
function composeOpening(approach: Approach): Line | null {
  const { state, currentStep, targetStep, distanceM, speedMps } = approach;
  if (
    state.announcement.opening === 'departure' &&
    currentStep.maneuver === 'depart'
  ) {
    return composeDeparture(approach);
  }
  // The line waits for the next step, or for the driver to miss the maneuver.
  if (distanceM <= speedMps * REACTION_TIME_S) return null;
  if (distanceM <= computeFinalDistanceM(approach))
    return composeFinalLine(approach);
  if (distanceM >= LONG_STRETCH_M) return composeStretchLine(approach);

  // This line replaces a warning that would follow it at once.
  const distanceAfterLineM =
    distanceM * LATE_WARNING_FRACTION - speedMps * LINE_DURATION_S;
  const stageCount =
    distanceAfterLineM <= NEAR_WARNING_M
      ? STAGE.near
      : distanceAfterLineM <= FAR_WARNING_M
        ? STAGE.far
        : STAGE.stretch;
  return {
    text: composeWarning(distanceM, targetStep.spokenInstruction),
    stageCount,
  };
}

function composeDeparture({ state, currentStep, distanceM }: Approach): Line {
  const { spokenInstruction } = currentStep;
  if (distanceM >= LONG_STRETCH_M) {
    return {
      text: appendLength(spokenInstruction, distanceM),
      stageCount: STAGE.stretch,
    };
  }
  return {
    text: composeChain(
      spokenInstruction,
      listChainedSteps(state, state.stepIndex)
    ),
    stageCount: STAGE.stretch,
  };
}

function composeDueLine(approach: Approach, stageCount: number): Line | null {
  const { currentStep, targetStep, distanceM } = approach;
  if (distanceM <= 0) return null;
  if (stageCount < STAGE.stretch && distanceM >= LONG_STRETCH_M) {
    // The line for a renaming has already given the length.
    return isRenaming(currentStep) ? null : composeStretchLine(approach);
  }
  if (distanceM <= computeFinalDistanceM(approach)) {
    return stageCount < STAGE.final ? composeFinalLine(approach) : null;
  }
  if (needsNoWarning(targetStep)) return null;
  if (stageCount < STAGE.near && isWarningDue(approach, NEAR_WARNING_M))
    return composeNearWarning(approach, stageCount);
  if (stageCount < STAGE.far && isWarningDue(approach, FAR_WARNING_M)) {
    return {
      text: composeWarning(FAR_WARNING_M, targetStep.spokenInstruction),
      stageCount: STAGE.far,
    };
  }
  return null;
}

function composeStretchLine({ currentStep, distanceM }: Approach): Line {
  return {
    text: composeStretch(currentStep, distanceM),
    stageCount: STAGE.stretch,
  };
}

/** True at the fix nearest to `warningM`, and for a while after it. */
function isWarningDue(
  { state, distanceM, speedMps }: Approach,
  warningM: number
): boolean {
  return (
    getStepLengthM(state.routeIndex, state.stepIndex) >= warningM &&
    distanceM <= warningM + (speedMps * FIX_INTERVAL_S) / 2 &&
    distanceM >= warningM * LATE_WARNING_FRACTION
  );
}

function composeNearWarning(
  { state, targetStep, targetStepIndex, speedMps }: Approach,
  stageCount: number
): Line {
  // At highway speed the final line follows within seconds, so an exit whose
  // sign was already read out gets only its number.
  const isBrief =
    speedMps >= HIGHWAY_SPEED_MPS &&
    stageCount >= STAGE.far &&
    targetStep.exitNumbers;
  const instruction =
    (isBrief && targetStep.spokenAction) || targetStep.spokenInstruction;
  return {
    text: composeWarning(
      NEAR_WARNING_M,
      composeChain(instruction, listChainedSteps(state, targetStepIndex))
    ),
    stageCount: STAGE.near,
  };
}

function composeFinalLine({
  state,
  targetStep,
  targetStepIndex,
  speedMps,
}: Approach): Line | null {
  // An arrival is announced when it happens.
  if (targetStep.maneuver === 'arrive') return null;
  // A driver who has not set off has just heard this maneuver in the departure.
  const hasSetOff =
    state.distanceAlongM > getLeg(state.routeIndex, state.isStopAhead).startM;
  if (!hasSetOff && !state.announcement.opening) return null;
  if (isRenaming(targetStep) && targetStep.distanceM >= LONG_STRETCH_M) {
    return {
      text: appendLength(targetStep.spokenInstruction, targetStep.distanceM),
      stageCount: STAGE.final,
    };
  }
  const stepDurationS =
    getStepLengthM(state.routeIndex, state.stepIndex) / speedMps;
  return {
    text: composeChain(
      targetStep.spokenInstruction,
      listChainedSteps(state, targetStepIndex)
    ),
    stageCount: STAGE.final,
    // After a very short step, the previous maneuver's line may still be playing.
    isUrgent: stepDurationS > LINE_DURATION_S && !needsNoWarning(targetStep),
  };
}

/** A line without a distance must not be mistaken for a street before the turn. */
function computeFinalDistanceM({ targetStep, speedMps }: Approach): number {
  if (isRoundaboutExit(targetStep)) return ROUNDABOUT_EXIT_DISTANCE_M;
  const leadM = clamp(
    speedMps * FINAL_LEAD_S,
    MIN_FINAL_DISTANCE_M,
    MAX_FINAL_DISTANCE_M
  );
  const afterCrossStreetM =
    (targetStep.crossStreetDistanceM ?? Infinity) - CROSS_STREET_HALF_WIDTH_M;
  // The line stays due for long enough that one of two fixes triggers it.
  const lastChanceM = speedMps * 2 * FIX_INTERVAL_S;
  return Math.min(leadM, Math.max(afterCrossStreetM, lastChanceM));
}

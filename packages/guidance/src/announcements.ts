// Decides which line about the next maneuver is due. A maneuver has up to three
// stages, each spoken at most once: at 800 m, at 150 m, and at the maneuver.
import { METERS_PER_MILE } from '@throughline/shared';
import {
  computeFinalDistanceM,
  getApproach,
  isWarningDue,
  LATE_WARNING_FRACTION,
  type Approach,
} from './approach';
import {
  appendLength,
  composeChain,
  composeStretch,
  composeWarning,
  isRenaming,
  listChainedSteps,
  needsNoWarning,
} from './phrases';
import { getLeg } from './routeIndex';
import type { GuidanceState, GuidanceUpdate } from './state';
import { getDistanceToManeuverM } from './stepProgress';

const FAR_WARNING_M = 800;
const NEAR_WARNING_M = 150;
const LONG_STRETCH_M = 2 * METERS_PER_MILE;
/** With less time than this left, naming a maneuver only provokes a swerve. */
const REACTION_TIME_S = 1.5;
/** The time that an ordinary line takes to speak. */
const LINE_DURATION_S = 4;
const HIGHWAY_SPEED_MPS = 22;

/** Values of `stageCount` after each stage. */
const STAGE = { none: 0, stretch: 1, far: 2, near: 3, final: 4 } as const;

interface Line {
  text: string;
  stageCount: number;
  isUrgent?: boolean;
  renamedStepIndex?: number;
}

export function announceManeuver(state: GuidanceState): GuidanceUpdate {
  const { announcement } = state;
  const isPositionKnown = state.motion !== null || state.isSearchingForGps;
  if (!isPositionKnown || state.offRouteFixCount > 0)
    return { state, events: [] };

  const approach = getApproach(state);
  const { targetStepIndex } = approach;
  const stageCount =
    announcement.targetStepIndex === targetStepIndex
      ? announcement.stageCount
      : STAGE.none;
  const line = announcement.opening
    ? composeOpening(approach)
    : (composeDueLine(approach, stageCount) ??
      composeRenaming(approach, stageCount));
  if (!line) return { state, events: [] };
  return {
    state: {
      ...state,
      announcement: {
        opening: null,
        targetStepIndex,
        stageCount: line.stageCount,
        renamedStepIndex:
          line.renamedStepIndex ?? announcement.renamedStepIndex,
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
  if (distanceM <= computeFinalDistanceM(targetStep, speedMps))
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
  const { targetStep, distanceM, speedMps } = approach;
  if (distanceM <= 0) return null;
  if (stageCount < STAGE.stretch && distanceM >= LONG_STRETCH_M) {
    return composeStretchLine(approach);
  }
  if (distanceM <= computeFinalDistanceM(targetStep, speedMps)) {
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

/** A new road name is mentioned once, unless a real maneuver is close. */
function composeRenaming(
  { state, currentStep, distanceM, speedMps }: Approach,
  stageCount: number
): Line | null {
  const nextStepIndex = state.stepIndex + 1;
  const nextStep = state.route.steps[nextStepIndex]!;
  const isDue =
    isRenaming(nextStep) &&
    nextStep.street !== currentStep.street &&
    nextStepIndex !== state.announcement.renamedStepIndex &&
    getDistanceToManeuverM(state) <=
      computeFinalDistanceM(nextStep, speedMps) &&
    distanceM > NEAR_WARNING_M + speedMps * LINE_DURATION_S;
  return isDue
    ? {
        text: nextStep.spokenInstruction,
        stageCount,
        renamedStepIndex: nextStepIndex,
      }
    : null;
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
  lengthM,
  speedMps,
}: Approach): Line | null {
  // An arrival is announced when it happens.
  if (targetStep.maneuver === 'arrive') return null;
  // A driver who has not set off has just heard this maneuver in the departure.
  const hasSetOff =
    state.distanceAlongM > getLeg(state.routeIndex, state.isStopAhead).startM;
  if (!hasSetOff && !state.announcement.opening) return null;
  return {
    text: composeChain(
      targetStep.spokenInstruction,
      listChainedSteps(state, targetStepIndex)
    ),
    stageCount: STAGE.final,
    // After a very short step, the previous maneuver's line may still be playing.
    isUrgent:
      lengthM > speedMps * LINE_DURATION_S && !needsNoWarning(targetStep),
  };
}

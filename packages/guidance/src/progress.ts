// What the screen and the map show for a state.
import {
  clamp,
  getBearingAlong,
  getPointAlong,
  type DriveProgress,
} from '@throughline/shared';
import { getTrustedPoint } from './motion';
import { listChainedSteps } from './phrases';
import { getStepLengthM } from './routeIndex';
import type { GuidanceState } from './state';
import { getDistanceToManeuverM } from './stepProgress';
import type { GuidanceProgress } from './types';

export function getProgress(state: GuidanceState): GuidanceProgress {
  const { route, routeIndex, stepIndex } = state;
  const distanceToManeuverM = Math.max(0, getDistanceToManeuverM(state));
  const stepLengthM = getStepLengthM(routeIndex, stepIndex);
  const stepFractionLeft =
    stepLengthM > 0 ? clamp(distanceToManeuverM / stepLengthM, 0, 1) : 0;
  const [chainedStep] = listChainedSteps(state, stepIndex + 1);
  return {
    stepIndex,
    distanceToManeuverM,
    remainingDistanceM: routeIndex.line.lengthM - state.distanceAlongM,
    remainingDurationS:
      route.steps[stepIndex]!.durationS * stepFractionLeft +
      routeIndex.durationToEndS[stepIndex + 1]!,
    isNextManeuverChained:
      chainedStep !== undefined && chainedStep === route.steps[stepIndex + 2],
    isOffRoute: state.isOffRoute,
    isRerouting: state.reroute.isPending,
    isSearchingForGps: state.isSearchingForGps,
    isStopAhead: state.isStopAhead,
    hasArrived: state.hasArrived,
    drive: getDriveProgress(state),
  };
}

function getDriveProgress(state: GuidanceState): DriveProgress {
  const { route, routeIndex, motion, distanceAlongM, stepIndex } = state;
  const routeBearingDeg = getBearingAlong(routeIndex.line, distanceAlongM);
  const isOnRoute = !motion || !(state.isOffRoute || state.isOnAccessPath);
  const isNextAnArrival = route.steps[stepIndex + 1]!.maneuver === 'arrive';
  return {
    routeId: route.id,
    point: isOnRoute
      ? getPointAlong(routeIndex.line, distanceAlongM)
      : getTrustedPoint(motion),
    headingDeg: isOnRoute
      ? routeBearingDeg
      : (motion.lastHeadingDeg ?? routeBearingDeg),
    speedMps: motion?.speedMps ?? 0,
    isOnRoute,
    distanceAlongM,
    maneuverAlongM: isNextAnArrival
      ? null
      : routeIndex.maneuverAlongM[stepIndex + 1]!,
  };
}

// Builds the state at the start of a route.
import { clamp, toLonLat, type Route } from '@throughline/shared';
import { IDLE_REROUTE } from './rerouting';
import { buildRouteIndex } from './routeIndex';
import type { GuidanceState } from './state';
import type { GuidanceOptions } from './types';

/** The departure is announced by the first update that has a position. */
export function startGuidance(
  route: Route,
  options: GuidanceOptions
): GuidanceState {
  const {
    timestampMs,
    isOnline,
    resumeStepIndex,
    resumeDistanceAlongM = 0,
  } = options;
  const routeIndex = buildRouteIndex(route);
  const { maneuverAlongM, stopStepIndex } = routeIndex;
  const storedStepIndex = clamp(
    resumeStepIndex ?? 0,
    0,
    route.steps.length - 2
  );
  // The stop's `arrive` step has no length, so nobody is ever driving it.
  const stepIndex =
    storedStepIndex === stopStepIndex ? storedStepIndex + 1 : storedStepIndex;
  const distanceAlongM = clamp(
    resumeDistanceAlongM,
    maneuverAlongM[stepIndex]!,
    maneuverAlongM[stepIndex + 1]!
  );
  const isStopAhead = stopStepIndex !== null && stepIndex < stopStepIndex;
  const legOrigin = route.stop && !isStopAhead ? route.stop : route.start;
  return {
    route,
    routeIndex,
    timestampMs,
    isOnline,
    motion: null,
    lastFixAtMs: timestampMs,
    isSearchingForGps: false,
    anchor: null,
    confirmedAlongM: distanceAlongM,
    distanceAlongM,
    stepIndex,
    accessPoint: toLonLat(legOrigin),
    isOnAccessPath: false,
    offRouteFixCount: 0,
    rejoinFixCount: 0,
    isOffRoute: false,
    reroute: IDLE_REROUTE,
    announcement: {
      opening: resumeStepIndex === undefined ? 'departure' : 'update',
      targetStepIndex: stepIndex + 1,
      stageCount: 0,
      renamedStepIndex: null,
    },
    isStopAhead,
    hasArrived: false,
  };
}

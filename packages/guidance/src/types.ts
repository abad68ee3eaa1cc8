// Inputs, events and progress of the guidance state machine.
import type {
  DriveProgress,
  LonLat,
  PositionFix,
  Route,
} from '@throughline/shared';

export interface GuidanceOptions {
  timestampMs: number;
  isOnline: boolean;
  /** The step being driven when a stored trip resumes. */
  resumeStepIndex?: number;
  /** The stored progress within that step; its start if absent. */
  resumeDistanceAlongM?: number;
}

/** `timestampMs` is the caller's clock at the time of the input. */
export type GuidanceInput = { timestampMs: number } & (
  | { type: 'positionFix'; fix: PositionFix }
  | { type: 'timerTick' }
  | { type: 'connectivityChanged'; isOnline: boolean }
  /** Answers `rerouteRequested`, or adds or removes a stop. */
  | { type: 'routeReplaced'; route: Route }
  | { type: 'rerouteFailed' }
);

export type GuidanceEvent =
  | {
      type: 'instructionAnnounced';
      text: string;
      /** Whether it interrupts the current speech instead of waiting for it. */
      isUrgent: boolean;
    }
  /** The index decreases if the driver rejoins an earlier step. */
  | { type: 'stepAdvanced'; stepIndex: number }
  | { type: 'offRouteDetected' }
  /** Cancels a pending reroute request: the caller drops its answer. */
  | { type: 'routeRejoined' }
  /** The caller answers with `routeReplaced` or `rerouteFailed`. */
  | {
      type: 'rerouteRequested';
      start: LonLat;
      headingDeg?: number;
      stop?: LonLat;
    }
  | { type: 'positionFixTimedOut' }
  | { type: 'stopReached' }
  | { type: 'destinationReached' };

export interface GuidanceProgress {
  /** The step being driven. The banner shows the maneuver of the next one. */
  stepIndex: number;
  distanceToManeuverM: number;
  remainingDistanceM: number;
  remainingDurationS: number;
  /** Whether the maneuver after the next one follows closely ("Then"). */
  isNextManeuverChained: boolean;
  isOffRoute: boolean;
  isRerouting: boolean;
  isSearchingForGps: boolean;
  isStopAhead: boolean;
  hasArrived: boolean;
  /** What the map page draws. Before the first fix, the start of the step. */
  drive: DriveProgress;
}

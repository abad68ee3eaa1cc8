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
}

/** `timestampMs` is the caller's clock at the time of the input. */
export type GuidanceInput = { timestampMs: number } & (
  | { type: 'positionFix'; fix: PositionFix }
  | { type: 'timerTick' }
  | { type: 'connectivityChanged'; isOnline: boolean }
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
  | { type: 'stepAdvanced'; stepIndex: number }
  | { type: 'offRouteDetected' }
  | { type: 'routeRejoined' }
  /** The caller answers with `routeReplaced` or `rerouteFailed`. */
  | { type: 'rerouteRequested'; start: LonLat; headingDeg?: number }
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
  hasArrived: boolean;
  /** What the map page draws. Before the first fix, the start of the step. */
  drive: DriveProgress;
}

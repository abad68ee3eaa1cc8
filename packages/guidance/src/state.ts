// The state of a drive. It is never mutated; each update returns a new one.
import type { LonLat, Route } from '@throughline/shared';
import type { Motion } from './motion';
import type { RouteIndex } from './routeIndex';
import type { GuidanceEvent } from './types';

/** The latest fix that matched the route. */
export interface Anchor {
  point: LonLat;
  distanceAlongM: number;
  /** On the caller's clock. */
  timestampMs: number;
}

export interface RerouteState {
  isPending: boolean;
  /** Requests since the driver last followed a route; sets the backoff. */
  attemptCount: number;
  earliestRequestMs: number;
}

export interface AnnouncementState {
  /** The line that is due before any other; null once it is spoken. */
  opening: 'departure' | 'update' | null;
  /** The step whose maneuver `stageCount` refers to. */
  targetStepIndex: number;
  /** How many stages of that maneuver's announcement are spoken or skipped. */
  stageCount: number;
  /** The latest step whose change of name was spoken. */
  renamedStepIndex: number | null;
}

export interface GuidanceState {
  route: Route;
  routeIndex: RouteIndex;
  /** The caller's clock at the latest input. */
  timestampMs: number;
  isOnline: boolean;

  /** Null until the first usable fix. */
  motion: Motion | null;
  /** The caller's clock at the latest usable fix, or at the start. */
  lastFixAtMs: number;
  isSearchingForGps: boolean;

  /** Null until a fix matches this route. */
  anchor: Anchor | null;
  /** Progress that fixes have shown. GPS noise never moves it backward. */
  confirmedAlongM: number;
  /** The confirmed progress, plus dead reckoning while there are no fixes. */
  distanceAlongM: number;
  stepIndex: number;
  /** Where the drive to the first road of the leg starts; null if unknown. */
  accessPoint: LonLat | null;
  /** Whether the driver is between an endpoint and the road. */
  isOnAccessPath: boolean;

  /** Consecutive fixes that were far from the route or going the wrong way. */
  offRouteFixCount: number;
  /** Consecutive fixes that matched another part of the route. */
  rejoinFixCount: number;
  isOffRoute: boolean;
  reroute: RerouteState;

  announcement: AnnouncementState;
  isStopAhead: boolean;
  hasArrived: boolean;
}

export interface GuidanceUpdate {
  state: GuidanceState;
  events: GuidanceEvent[];
}

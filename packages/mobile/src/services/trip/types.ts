// A trip, and the point up to which it has been driven.
import type { Place, RoadClass, Route } from '@throughline/shared';

/** A place that the driver chose without signal, so the route omits it. */
export interface PinnedPlace {
  place: Place;
  /** Absent once the route for which it was measured has been replaced. */
  distanceAlongM?: number;
}

export interface Trip {
  route: Route;
  /** The road classes that `route` avoids, and that a reroute must avoid. */
  avoid: RoadClass[];
  pinnedPlace: PinnedPlace | null;
  isMuted: boolean;
  startedAtMs: number;
}

export interface ResumePoint {
  stepIndex: number;
  distanceAlongM: number;
}

export interface TripCheckpoint extends Trip, ResumePoint {
  remainingDistanceM: number;
  remainingDurationS: number;
  updatedAtMs: number;
}

// Distances to the places along a route.
import {
  computeDistanceM,
  measureLine,
  METERS_PER_MILE,
  toLonLat,
  type DriveProgress,
  type Route,
  type StopsAheadResult,
} from '@throughline/shared';
import type { PinnedPlace } from '../services/trip/types';

export const MIN_GAS_GAP_M = 50 * METERS_PER_MILE;
/** Beyond this distance along the route, a pinned place counts as passed. */
const PASSED_DISTANCE_M = 150;

export interface GasGap {
  fromM: number;
  lengthM: number;
}

/** The longest stretch without a gas station, if it exceeds `MIN_GAS_GAP_M`. */
export function findLongestGasGap({
  stops,
  scannedUntilM,
}: StopsAheadResult): GasGap | null {
  const boundariesM = [
    ...stops.map(stop => stop.distanceAlongM),
    scannedUntilM,
  ];
  let longestGap: GasGap | null = null;
  let fromM = 0;
  for (const boundaryM of boundariesM) {
    const lengthM = boundaryM - fromM;
    if (lengthM > (longestGap?.lengthM ?? MIN_GAS_GAP_M))
      longestGap = { fromM, lengthM };
    fromM = boundaryM;
  }
  return longestGap;
}

/**
 * Along the route while the driver is on it, and in a straight line after
 * leaving it for the place. Null once the place has been passed.
 */
export function computePinnedDistanceM(
  { place, distanceAlongM }: PinnedPlace,
  progress: DriveProgress
): number | null {
  const straightDistanceM = computeDistanceM(progress.point, toLonLat(place));
  if (distanceAlongM === undefined || !progress.isOnRoute)
    return straightDistanceM;
  const aheadM = distanceAlongM - progress.distanceAlongM;
  return aheadM < -PASSED_DISTANCE_M
    ? null
    : Math.max(aheadM, straightDistanceM);
}

/** The distance along `route` of its first arrival, which is the stop's. */
export function computeStopDistanceM({ steps, geometry }: Route): number {
  const arrival = steps.find(step => step.maneuver === 'arrive');
  return measureLine(geometry.slice(0, (arrival?.geometryIndex ?? 0) + 1))
    .lengthM;
}

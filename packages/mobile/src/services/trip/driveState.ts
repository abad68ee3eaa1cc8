// What the Navigation screen shows of a drive.
import type { GuidanceProgress } from '@throughline/guidance';
import type { Endpoint } from '@throughline/shared';
import type { Trip } from './types';

export interface DriveState {
  trip: Trip;
  progress: GuidanceProgress;
  /** The clock at the latest fix or tick. */
  timestampMs: number;
  isLocationDenied: boolean;
  /** Whether no fix of this drive was precise, and the latest is very coarse. */
  isLocationApproximate: boolean;
  /** True until the first usable fix of the drive, and of each return to the app. */
  isAwaitingFix: boolean;
}

/** The route's stop, until the driver has reached it. */
export function selectStopAhead({
  trip,
  progress,
}: DriveState): Endpoint | undefined {
  return progress.isStopAhead ? trip.route.stop : undefined;
}

export function selectIsSearchingForGps({
  isAwaitingFix,
  progress,
}: DriveState): boolean {
  return isAwaitingFix || progress.isSearchingForGps;
}

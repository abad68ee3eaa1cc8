// Applies one position fix: filters it, tracks it, and checks for arrival.
import {
  computeDistanceM,
  toLonLat,
  type PositionFix,
} from '@throughline/shared';
import { detectArrival } from './arrival';
import { hasFixTimedOut } from './deadReckoning';
import { computeMotion, isMoving, type Motion } from './motion';
import { settleReroute } from './rerouting';
import type { GuidanceState } from './state';
import { ON_ROAD_DISTANCE_M, trackMotion } from './tracking';

/** A coarser fix comes from cell towers or Wi-Fi, and cannot identify a road. */
const MAX_ACCURACY_M = 100;
/** A first fix this near the requested start is taken as the true start. */
const MAX_START_SHIFT_M = 200;
/** An estimate that was ahead by more than this gave its lines too early. */
const MAX_ESTIMATE_ERROR_M = 100;

export function applyFix(
  state: GuidanceState,
  fix: PositionFix
): GuidanceState {
  if (!isUsableFix(state, fix)) return state;
  const motion = computeMotion(state.motion, fix);
  const isNewDrive =
    state.motion === null && state.announcement.opening !== 'update';
  const tracked =
    isNewDrive && !isMoving(motion)
      ? waitAtStart(state, motion)
      : trackMotion(state, motion);

  const hasOvershot =
    state.distanceAlongM - tracked.distanceAlongM > MAX_ESTIMATE_ERROR_M;
  const next = detectArrival(
    {
      ...tracked,
      motion,
      lastFixAtMs: state.timestampMs,
      isSearchingForGps: false,
      announcement: hasOvershot
        ? { ...tracked.announcement, opening: 'update' }
        : tracked.announcement,
    },
    motion
  );
  const hasRejoined = state.isOffRoute && !next.isOffRoute;
  return hasRejoined ? { ...next, reroute: settleReroute(next) } : next;
}

function isUsableFix(state: GuidanceState, fix: PositionFix): boolean {
  const { motion } = state;
  if (fix.accuracyM > MAX_ACCURACY_M) return false;
  if (!motion || fix.timestampMs > motion.timestampMs) return true;
  // If only older fixes arrive until the timeout, the receiver's clock moved back.
  return hasFixTimedOut(state) && fix.timestampMs < motion.timestampMs;
}

/**
 * A receiver's first fix is its least reliable, so it makes no progress. Near
 * the start it begins the access path; elsewhere it is a first off-route fix.
 */
function waitAtStart(state: GuidanceState, { point }: Motion): GuidanceState {
  const { start, geometry } = state.route;
  const roadDistanceM = computeDistanceM(point, geometry[0]!);
  if (
    Math.min(roadDistanceM, computeDistanceM(point, toLonLat(start))) >
    MAX_START_SHIFT_M
  ) {
    return { ...state, offRouteFixCount: 1 };
  }
  return {
    ...state,
    accessPoint: point,
    isOnAccessPath: roadDistanceM > ON_ROAD_DISTANCE_M,
  };
}

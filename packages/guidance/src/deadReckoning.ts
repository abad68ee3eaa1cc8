// Keeps the drive going on the clock alone while no fix arrives.
import { isMoving } from './motion';
import { getLeg } from './routeIndex';
import type { GuidanceState } from './state';
import { moveProgress } from './stepProgress';

const FIX_TIMEOUT_MS = 8000;
/** A browser may report nothing while the position does not change. */
const STATIONARY_FIX_TIMEOUT_MS = 30_000;
/** The usual interval between fixes. */
const MIN_ESTIMATE_MS = 1000;
const MAX_ESTIMATE_MS = 180_000;
/** An estimate stops this far short of the leg's end; only a fix arrives. */
const ARRIVAL_MARGIN_M = 50;

/** Reads the clock, since an app in the background sends no ticks. */
export function hasFixTimedOut({
  motion,
  timestampMs,
  lastFixAtMs,
}: GuidanceState): boolean {
  const isStationary = motion !== null && !isMoving(motion);
  const timeoutMs = isStationary ? STATIONARY_FIX_TIMEOUT_MS : FIX_TIMEOUT_MS;
  return timestampMs - lastFixAtMs >= timeoutMs;
}

export function advanceWithoutFix(state: GuidanceState): GuidanceState {
  const { motion, routeIndex, confirmedAlongM } = state;
  const elapsedMs = state.timestampMs - state.lastFixAtMs;
  const isSearchingForGps = hasFixTimedOut(state);
  const nextState =
    isSearchingForGps === state.isSearchingForGps
      ? state
      : { ...state, isSearchingForGps };

  const isOnRoad =
    state.anchor !== null && !state.isOffRoute && !state.isOnAccessPath;
  if (!motion || !isMoving(motion) || !isOnRoad || elapsedMs < MIN_ESTIMATE_MS)
    return nextState;

  const legLimitM =
    getLeg(routeIndex, state.isStopAhead).endM - ARRIVAL_MARGIN_M;
  // A few dropped fixes are no evidence that the driver made the turn.
  const stepLimitM = isSearchingForGps
    ? Infinity
    : routeIndex.maneuverAlongM[state.stepIndex + 1]!;
  const estimateM =
    confirmedAlongM +
    (motion.speedMps * Math.min(elapsedMs, MAX_ESTIMATE_MS)) / 1000;
  return moveProgress(
    nextState,
    Math.max(confirmedAlongM, Math.min(estimateM, legLimitM, stepLimitM))
  );
}

// The transition function: (state, input) -> (state, events).
import type { PositionFix, Route } from '@throughline/shared';
import { adoptFirstPosition } from './accessPaths';
import { announceManeuver } from './announcements';
import { detectArrival } from './arrival';
import { listChangeEvents } from './changeEvents';
import { advanceWithoutFix } from './deadReckoning';
import { computeMotion, MIN_MOVING_SPEED_MPS } from './motion';
import { IDLE_REROUTE, requestRerouteIfDue, settleReroute } from './rerouting';
import { startGuidance } from './startGuidance';
import type { GuidanceState, GuidanceUpdate } from './state';
import { trackMotion } from './tracking';
import type { GuidanceInput } from './types';

/** A coarser fix comes from cell towers or Wi-Fi, and cannot identify a road. */
const MAX_ACCURACY_M = 100;

export function updateGuidance(
  previous: GuidanceState,
  input: GuidanceInput
): GuidanceUpdate {
  if (previous.hasArrived) return { state: previous, events: [] };

  const timed = { ...previous, timestampMs: input.timestampMs };
  const before =
    input.type === 'routeReplaced' ? replaceRoute(timed, input.route) : timed;
  const after = applyInput(before, input);
  const changeEvents = listChangeEvents(before, after);
  if (after.hasArrived) return { state: after, events: changeEvents };

  const rerouted = requestRerouteIfDue(after);
  const announced = announceManeuver(rerouted.state);
  return {
    state: announced.state,
    events: [...changeEvents, ...rerouted.events, ...announced.events],
  };
}

function applyInput(state: GuidanceState, input: GuidanceInput): GuidanceState {
  switch (input.type) {
    case 'positionFix':
      return applyFix(state, input.fix);
    case 'timerTick':
      return advanceWithoutFix(state);
    case 'connectivityChanged':
      return applyConnectivity(state, input.isOnline);
    case 'rerouteFailed':
      return { ...state, reroute: settleReroute(state) };
    case 'routeReplaced':
      // The vehicle moved on while the request was pending.
      return state.motion ? trackMotion(state, state.motion) : state;
  }
}

function applyFix(state: GuidanceState, fix: PositionFix): GuidanceState {
  if (!isUsableFix(state, fix)) return state;
  const motion = computeMotion(state.motion, fix);
  const tracked = trackMotion(
    state.motion ? state : adoptFirstPosition(state, motion.point),
    motion
  );
  const next = detectArrival(
    {
      ...tracked,
      motion,
      lastFixAtMs: state.timestampMs,
      isSearchingForGps: false,
    },
    motion
  );
  const hasRejoined = state.isOffRoute && !next.isOffRoute;
  return hasRejoined ? { ...next, reroute: settleReroute(next) } : next;
}

function isUsableFix(
  { motion, isSearchingForGps }: GuidanceState,
  fix: PositionFix
): boolean {
  if (fix.accuracyM > MAX_ACCURACY_M) return false;
  if (!motion || fix.timestampMs > motion.timestampMs) return true;
  // If only older fixes arrive until the timeout, the receiver's clock moved back.
  return isSearchingForGps && fix.timestampMs < motion.timestampMs;
}

function applyConnectivity(
  state: GuidanceState,
  isOnline: boolean
): GuidanceState {
  // Requests that failed for lack of signal say nothing about the next one.
  const endsBackoff = isOnline && !state.isOnline && !state.reroute.isPending;
  return {
    ...state,
    isOnline,
    reroute: endsBackoff ? IDLE_REROUTE : state.reroute,
  };
}

function replaceRoute(state: GuidanceState, route: Route): GuidanceState {
  const { timestampMs, isOnline, motion, lastFixAtMs, isSearchingForGps } =
    state;
  const started = startGuidance(route, { timestampMs, isOnline });
  // "Head north" means nothing to a driver who is already under way.
  const isMoving = motion !== null && motion.speedMps >= MIN_MOVING_SPEED_MPS;
  return {
    ...started,
    motion,
    lastFixAtMs,
    isSearchingForGps,
    reroute: settleReroute(state),
    announcement: {
      ...started.announcement,
      opening: isMoving ? 'update' : 'departure',
    },
  };
}

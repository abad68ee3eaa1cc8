// The transition function: (state, input) -> (state, events).
import type { Route } from '@throughline/shared';

import { announceManeuver } from './announcements';
import { applyFix } from './applyFix';
import { listChangeEvents } from './changeEvents';
import { advanceWithoutFix } from './deadReckoning';
import { isMoving } from './motion';
import { IDLE_REROUTE, requestRerouteIfDue, settleReroute } from './rerouting';
import { startGuidance } from './startGuidance';
import type { GuidanceState, GuidanceUpdate } from './state';
import { trackMotion } from './tracking';
import type { GuidanceInput } from './types';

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
      return state.motion && isMoving(state.motion)
        ? trackMotion(state, state.motion)
        : state;
  }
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
  const opening = motion && isMoving(motion) ? 'update' : 'departure';
  return {
    ...started,
    motion,
    lastFixAtMs,
    isSearchingForGps,
    reroute: settleReroute(state),
    announcement: {
      ...started.announcement,
      opening,
    },
  };
}

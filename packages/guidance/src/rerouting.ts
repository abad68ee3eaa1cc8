// Decides when to ask for a new route: one request at a time, with backoff.
import { toLonLat } from '@throughline/shared';
import { hasFixTimedOut } from './deadReckoning';
import { getTrustedPoint } from './motion';
import type { GuidanceState, GuidanceUpdate, RerouteState } from './state';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 30_000;

export const IDLE_REROUTE: RerouteState = {
  isPending: false,
  attemptCount: 0,
  earliestRequestMs: -Infinity,
};

export function requestRerouteIfDue(state: GuidanceState): GuidanceUpdate {
  const { motion, reroute, route, timestampMs } = state;
  const isDue =
    state.isOffRoute &&
    state.isOnline &&
    !hasFixTimedOut(state) &&
    !reroute.isPending &&
    timestampMs >= reroute.earliestRequestMs;
  if (!isDue || !motion) return { state, events: [] };

  const isNewDeviation =
    timestampMs > reroute.earliestRequestMs + MAX_BACKOFF_MS;
  const attemptCount = isNewDeviation ? 1 : reroute.attemptCount + 1;
  return {
    state: { ...state, reroute: { ...reroute, isPending: true, attemptCount } },
    events: [
      {
        type: 'rerouteRequested',
        start: getTrustedPoint(motion),
        ...(motion.headingDeg !== null && { headingDeg: motion.headingDeg }),
        ...(state.isStopAhead && route.stop && { stop: toLonLat(route.stop) }),
      },
    ],
  };
}

/** Ends the pending request, whether it succeeded or failed. */
export function settleReroute({
  reroute,
  timestampMs,
}: GuidanceState): RerouteState {
  if (!reroute.isPending) return reroute;
  const backoffMs = Math.min(
    MAX_BACKOFF_MS,
    INITIAL_BACKOFF_MS * 2 ** (reroute.attemptCount - 1)
  );
  return {
    ...reroute,
    isPending: false,
    earliestRequestMs: timestampMs + backoffMs,
  };
}

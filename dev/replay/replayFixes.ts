// Runs recorded fixes through guidance, with a timer tick each second.
import {
  startGuidance,
  updateGuidance,
  type GuidanceEvent,
  type GuidanceInput,
  type GuidanceState,
} from '@throughline/guidance';
import type { PositionFix, Route } from '@throughline/shared';

const TICK_INTERVAL_MS = 1000;

export type ReplayedEvent = GuidanceEvent & {
  timestampMs: number;
  /** Index of the latest fix. */
  fixIndex: number;
};

export interface Replay {
  state: GuidanceState;
  events: ReplayedEvent[];
}

/** Nothing answers a reroute request, so the route never changes. */
export function replayFixes(
  route: Route,
  fixes: readonly PositionFix[],
  options: { isOnline: boolean; resumeStepIndex?: number }
): Replay {
  let clockMs = fixes[0]?.timestampMs ?? 0;
  let nextTickMs = clockMs + TICK_INTERVAL_MS;
  let state = startGuidance(route, { ...options, timestampMs: clockMs });
  const events: ReplayedEvent[] = [];

  function applyInput(input: GuidanceInput, fixIndex: number): void {
    const update = updateGuidance(state, input);
    state = update.state;
    for (const event of update.events)
      events.push({ timestampMs: input.timestampMs, fixIndex, ...event });
  }

  for (const [fixIndex, fix] of fixes.entries()) {
    // A fix that arrives out of order does not turn the clock back.
    clockMs = Math.max(clockMs, fix.timestampMs);
    for (; nextTickMs < clockMs; nextTickMs += TICK_INTERVAL_MS) {
      applyInput({ type: 'timerTick', timestampMs: nextTickMs }, fixIndex - 1);
    }
    applyInput({ type: 'positionFix', timestampMs: clockMs, fix }, fixIndex);
  }
  return { state, events };
}

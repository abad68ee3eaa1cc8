// Derives events from the difference between two states of the same route.
import { composeArrival } from './phrases';
import { getLeg, listIndexes } from './routeIndex';
import type { GuidanceState } from './state';
import type { GuidanceEvent } from './types';

export function listChangeEvents(
  before: GuidanceState,
  after: GuidanceState
): GuidanceEvent[] {
  const events: GuidanceEvent[] = [];
  if (after.isSearchingForGps && !before.isSearchingForGps)
    events.push({ type: 'positionFixTimedOut' });
  if (after.isOffRoute && !before.isOffRoute) {
    events.push(
      { type: 'offRouteDetected' },
      {
        type: 'instructionAnnounced',
        text: after.isOnline ? 'Rerouting' : 'Off route',
        isUrgent: true,
      }
    );
  }
  if (before.isOffRoute && !after.isOffRoute)
    events.push({ type: 'routeRejoined' });

  const { arriveStepIndex } = getLeg(before.routeIndex, before.isStopAhead);
  const hasPassedStop = before.isStopAhead && !after.isStopAhead;
  // A stop that was passed without being reached gets no event and no line.
  const isAtStop = hasPassedStop && after.announcement.opening === 'departure';
  if (isAtStop) events.push({ type: 'stopReached' });
  for (const stepIndex of listEnteredSteps(before, after))
    events.push({ type: 'stepAdvanced', stepIndex });

  if (isAtStop || after.hasArrived) {
    const text = after.hasArrived
      ? composeArrival(
          after.route.steps[after.route.steps.length - 1]!,
          'destination'
        )
      : composeArrival(after.route.steps[arriveStepIndex]!, 'stop');
    events.push({ type: 'instructionAnnounced', text, isUrgent: false });
  }
  if (after.hasArrived) events.push({ type: 'destinationReached' });
  return events;
}

/** Every step that was driven into, or after a jump only the step reached. */
function listEnteredSteps(
  before: GuidanceState,
  after: GuidanceState
): number[] {
  if (after.stepIndex === before.stepIndex) return [];
  const isJump =
    after.stepIndex < before.stepIndex ||
    before.isOffRoute ||
    after.announcement.opening === 'update';
  if (isJump) return [after.stepIndex];
  return listIndexes(before.stepIndex + 1, after.stepIndex).filter(
    stepIndex => stepIndex !== after.routeIndex.stopStepIndex
  );
}

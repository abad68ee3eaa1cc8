// The sentences that guidance speaks, assembled from the steps' spoken text.
import {
  METERS_PER_FOOT,
  METERS_PER_MILE,
  type Step,
} from '@throughline/shared';
import { getStepLengthM } from './routeIndex';
import type { GuidanceState } from './state';

/** A maneuver nearer than this to the one before is announced with it. */
const CHAIN_DISTANCE_M = 150;
/** A step this short can pass between two fixes, without a line of its own. */
const BRIEF_STEP_M = 30;
const MAX_CHAINED_COUNT = 3;

const QUARTER_MILE_PHRASES = [
  'a quarter mile',
  'half a mile',
  'three quarters of a mile',
  '1 mile',
];

export function formatSpokenDistance(distanceM: number): string {
  const feet = Math.max(1, Math.round(distanceM / METERS_PER_FOOT / 100)) * 100;
  if (feet <= 1000) return `${feet} feet`;
  const miles = distanceM / METERS_PER_MILE;
  if (miles < 1.25)
    return QUARTER_MILE_PHRASES[Math.min(4, Math.round(miles * 4)) - 1]!;
  return miles < 1.75 ? 'a mile and a half' : `${Math.round(miles)} miles`;
}

/** Whether following the road is enough, or an earlier line already covers it. */
export function needsNoWarning({ type, modifier = 'straight' }: Step): boolean {
  if (type === 'exit roundabout' || type === 'exit rotary') return true;
  const isRenaming = type === 'new name' || type === 'notification';
  return (
    isRenaming && (modifier === 'straight' || modifier.startsWith('slight'))
  );
}

/** The maneuvers that follow the one of `stepIndex` too closely for a warning. */
export function listChainedSteps(
  { route, routeIndex }: GuidanceState,
  stepIndex: number
): Step[] {
  const { maneuverAlongM } = routeIndex;
  const chainedSteps: Step[] = [];
  let previousIndex = stepIndex;
  for (
    let index = stepIndex + 1;
    route.steps[index - 1]!.maneuver !== 'arrive';
    index++
  ) {
    const step = route.steps[index];
    if (!step) break;
    const gapM = maneuverAlongM[index]! - maneuverAlongM[previousIndex]!;
    if (gapM >= (chainedSteps.length === 0 ? CHAIN_DISTANCE_M : BRIEF_STEP_M))
      break;
    if (needsNoWarning(step)) continue;
    chainedSteps.push(step);
    previousIndex = index;
    const getsOwnLine = getStepLengthM(routeIndex, index - 1) >= BRIEF_STEP_M;
    if (getsOwnLine || chainedSteps.length === MAX_CHAINED_COUNT) break;
  }
  return chainedSteps;
}

/** "Turn left onto A Street, then turn right". */
export function composeChain(
  instruction: string,
  chainedSteps: Step[]
): string {
  const actions = chainedSteps.map(step =>
    lowercaseFirst(step.spokenAction ?? step.spokenInstruction)
  );
  return [instruction, ...actions].join(', then ');
}

export function composeWarning(distanceM: number, instruction: string): string {
  return `In ${formatSpokenDistance(distanceM)}, ${lowercaseFirst(instruction)}`;
}

export function composeStretch(
  { spokenStreet }: Step,
  distanceM: number
): string {
  const road = spokenStreet ? ` on ${spokenStreet}` : '';
  return `Continue${road} for ${formatSpokenDistance(distanceM)}`;
}

export function composeArrival(
  { modifier }: Step,
  target: 'stop' | 'destination'
): string {
  const side = modifier?.match(/left|right/)?.[0];
  return `You have arrived at your ${target}${side ? `, on the ${side}` : ''}`;
}

function lowercaseFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

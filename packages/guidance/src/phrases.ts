// The sentences that guidance speaks, assembled from the steps' spoken text.
import {
  METERS_PER_FOOT,
  METERS_PER_MILE,
  type Step,
} from '@throughline/shared';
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

/** Whether the road only changes its name, with nothing for the driver to do. */
export function isRenaming({ type, modifier = 'straight' }: Step): boolean {
  const isSameRoad = type === 'new name' || type === 'notification';
  return (
    isSameRoad && (modifier === 'straight' || modifier.startsWith('slight'))
  );
}

export function isRoundaboutExit({ type }: Step): boolean {
  return type === 'exit roundabout' || type === 'exit rotary';
}

/** A roundabout's exit is already part of the warnings for its entry. */
export function needsNoWarning(step: Step): boolean {
  return isRenaming(step) || isRoundaboutExit(step);
}

/** The maneuvers that follow the one of `stepIndex` too closely for a warning. */
export function listChainedSteps(
  { route, routeIndex }: GuidanceState,
  stepIndex: number
): Step[] {
  const { steps } = route;
  const { maneuverAlongM } = routeIndex;
  const chainedSteps: Step[] = [];
  let limitM = maneuverAlongM[stepIndex]! + CHAIN_DISTANCE_M;
  for (let index = stepIndex + 1; index < steps.length; index++) {
    const step = steps[index]!;
    const isNextLeg = step.maneuver === 'depart';
    if (isNextLeg || maneuverAlongM[index]! >= limitM) break;
    if (needsNoWarning(step)) continue;
    chainedSteps.push(step);
    limitM = maneuverAlongM[index]! + BRIEF_STEP_M;
  }
  return chainedSteps.slice(0, MAX_CHAINED_COUNT);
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

/** "Head north on Main Street for 3 miles". */
export function appendLength(instruction: string, lengthM: number): string {
  return `${instruction} for ${formatSpokenDistance(lengthM)}`;
}

export function composeStretch(
  { spokenStreet }: Step,
  distanceM: number
): string {
  return appendLength(
    spokenStreet ? `Continue on ${spokenStreet}` : 'Continue',
    distanceM
  );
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

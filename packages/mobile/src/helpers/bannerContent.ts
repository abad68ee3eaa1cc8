// Chooses what the maneuver banner says about a step.
import {
  parseRoadRef,
  type RoadRef,
  type Route,
  type Step,
} from '@throughline/shared';

const MAX_SHIELD_COUNT = 2;
const MAX_DESTINATION_COUNT = 2;
/** A longer name does not fit one line of the narrowest banner. */
const MAX_UNBROKEN_LENGTH = 16;
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

export interface BannerContent {
  /** Empty when the shields say everything. */
  title: string;
  shields: RoadRef[];
  /** "Exit 258" on a freeway, or "2nd exit" in a roundabout. */
  exitLabel?: string;
}

export function getBannerContent(
  route: Route,
  stepIndex: number
): BannerContent {
  const step = route.steps[stepIndex]!;
  if (step.maneuver === 'arrive')
    return { title: getArrivalLabel(route, stepIndex), shields: [] };

  const shields = (step.refs ?? [])
    .flatMap(ref => parseRoadRef(ref) ?? [])
    .slice(0, MAX_SHIELD_COUNT);
  const street =
    parseRoadRef(step.street) && shields.length > 0 ? '' : step.street;
  const destinations = (step.destinations ?? [])
    .slice(0, MAX_DESTINATION_COUNT)
    .map(keepOnOneLine)
    .join(', ');
  return {
    title:
      destinations || street || (shields.length > 0 ? '' : step.instruction),
    shields,
    exitLabel: getExitLabel(step),
  };
}

/** The stop's name for the first of two arrivals, otherwise the destination's. */
export function getArrivalLabel(
  { steps, stop, end }: Route,
  stepIndex: number
): string {
  return stop && stepIndex < steps.length - 1 ? stop.label : end.label;
}

/** Gives a short text no-break spaces, so that a line wraps around it. */
export function keepOnOneLine(text: string): string {
  return text.length <= MAX_UNBROKEN_LENGTH
    ? text.replace(/ /g, '\u00A0')
    : text;
}

function getExitLabel({
  exitNumbers,
  roundaboutExit,
}: Step): string | undefined {
  if (exitNumbers?.length) return `Exit ${exitNumbers.join('/')}`;
  if (roundaboutExit === undefined) return undefined;
  return `${roundaboutExit}${ORDINAL_SUFFIXES[roundaboutExit] ?? 'th'} exit`;
}

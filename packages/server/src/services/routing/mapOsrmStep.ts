// Maps one OSRM step to a Step.
import {
  computeDistanceM,
  formatRoadRef,
  type LonLat,
  type Maneuver,
  type Step,
} from '@throughline/shared';
import type { OsrmStep } from './osrmResponse';
import {
  abbreviateDestination,
  composeWording,
  type StepContext,
} from './wording';

/** A nearer side road is part of the maneuver's own junction. */
const MIN_CROSS_STREET_DISTANCE_M = 20;
const MAX_CROSS_STREET_DISTANCE_M = 150;

const MANEUVER_BY_MODIFIER = new Map<string | undefined, Maneuver>([
  ['uturn', 'turn_left'],
  ['sharp left', 'turn_left'],
  ['left', 'turn_left'],
  ['slight left', 'slight_left'],
  ['slight right', 'slight_right'],
  ['right', 'turn_right'],
  ['sharp right', 'turn_right'],
]);

export interface StepPosition {
  location: LonLat;
  geometryIndex: number;
}

export function mapOsrmStep(
  context: StepContext,
  position: StepPosition,
  previousStep: OsrmStep | undefined
): Step {
  const { step, signage } = context;
  const { type, modifier, exit } = step.maneuver;
  const maneuver = classifyManeuver(type, modifier);
  // OSRM repeats the last road's sign on the arrival.
  const hasSign = maneuver !== 'arrive';
  const refs = signage.refs.length > 0 ? signage.refs : signage.destinationRefs;
  const lanes = step.intersections[0]?.lanes ?? [];
  const wording = composeWording(context);
  return {
    instruction: wording.instruction,
    spokenInstruction: wording.spokenInstruction,
    spokenAction: wording.spokenAction,
    street: wording.street,
    spokenStreet: wording.spokenStreet,
    location: position.location,
    geometryIndex: position.geometryIndex,
    maneuver,
    distanceM: step.distance,
    durationS: step.duration,
    type,
    modifier,
    refs: hasSign ? omitIfEmpty(refs.map(formatRoadRef)) : undefined,
    exitNumbers: hasSign ? omitIfEmpty(signage.exitNumbers) : undefined,
    destinations: hasSign
      ? omitIfEmpty(signage.destinationNames.map(abbreviateDestination))
      : undefined,
    lanes: omitIfEmpty(
      lanes.map(({ indications, valid }) => ({ indications, isValid: valid }))
    ),
    roundaboutExit: maneuver === 'roundabout' ? exit : undefined,
    crossStreetDistanceM:
      previousStep && findCrossStreetDistanceM(previousStep, position.location),
  };
}

function classifyManeuver(type: string, modifier?: string): Maneuver {
  if (type === 'depart' || type === 'arrive' || type === 'merge') return type;
  if (/roundabout|rotary/.test(type)) return 'roundabout';
  return MANEUVER_BY_MODIFIER.get(modifier) ?? 'continue';
}

function findCrossStreetDistanceM(
  approach: OsrmStep,
  maneuverLocation: LonLat
): number | undefined {
  // The first intersection of a step is its own maneuver.
  const crossStreet = approach.intersections.findLast(
    ({ bearings, location }, index) =>
      index > 0 &&
      bearings.length > 2 &&
      computeDistanceM(location, maneuverLocation) >=
        MIN_CROSS_STREET_DISTANCE_M
  );
  if (!crossStreet) return undefined;
  const distanceM = computeDistanceM(crossStreet.location, maneuverLocation);
  return distanceM <= MAX_CROSS_STREET_DISTANCE_M
    ? Math.round(distanceM)
    : undefined;
}

function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

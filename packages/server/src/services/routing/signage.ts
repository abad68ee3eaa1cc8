// Reads what the signs at each step say: road name, route numbers, destinations.
import { parseRoadRef, parseRoadRefs, type RoadRef } from '@throughline/shared';
import type { OsrmStep } from './osrmResponse';

export interface Signage {
  /** The road's name; empty if it has none or is known by its number. */
  name: string;
  /** The road's route numbers, main one first. */
  refs: RoadRef[];
  /** The route numbers on the guide sign, main one first. */
  destinationRefs: RoadRef[];
  /** The towns and streets on the guide sign. */
  destinationNames: string[];
  exitNumbers: string[];
}

/** How many later steps decide which of several route numbers is followed. */
const LOOKAHEAD_STEP_COUNT = 3;
const MAX_SLIP_LANE_LENGTH_M = 200;

export function isSameRoute(first: RoadRef, second: RoadRef): boolean {
  return (
    first.prefix === second.prefix &&
    first.number === second.number &&
    first.qualifier === second.qualifier
  );
}

/** Returns one `Signage` for each of `steps`. */
export function readSignage(steps: OsrmStep[]): Signage[] {
  const signages = steps
    .map(readStepSignage)
    .map((signage, index, all) =>
      isUnsignedLink(signage, steps[index]!, steps[index + 1])
        ? signToward(signage, all[index + 1]!)
        : signage
    );
  return signages.map((signage, index) => {
    const previous = signages[index - 1];
    const following = signages.slice(
      index + 1,
      index + 1 + LOOKAHEAD_STEP_COUNT
    );
    const signedRefs = [
      ...signage.destinationRefs,
      ...(previous?.destinationRefs ?? []),
    ];
    return {
      ...signage,
      refs: sortByRelevance(signage.refs, previous, following).map(ref =>
        addSignedDirection(ref, signedRefs)
      ),
      destinationRefs: sortByRelevance(
        signage.destinationRefs,
        undefined,
        following
      ),
    };
  });
}

function readStepSignage(step: OsrmStep): Signage {
  // Some routers append the ref to the name, or use it as the name.
  const name =
    step.name === step.ref
      ? ''
      : step.name.replace(` (${step.ref})`, '').split(';')[0]!.trim();
  // A decommissioned highway's number is on few signs.
  const taggedRefs = parseRoadRefs(step.ref ?? '').filter(
    ref => !name || ref.qualifier !== 'Historic'
  );
  const refs = taggedRefs.length > 0 ? taggedRefs : parseRoadRefs(name);
  // OSRM's format is "ref, ref: name, name", and either part can be absent.
  const destinations = splitList(step.destinations, /[:,;]| - /);
  return {
    name: isReadable(name) && !isKnownByNumber(step, name, refs) ? name : '',
    refs,
    destinationRefs: destinations.flatMap(text => parseRoadRef(text) ?? []),
    destinationNames: destinations.filter(text => !parseRoadRef(text)),
    exitNumbers: splitList(step.exits, /[,;]/),
  };
}

/** A ramp or slip lane with no mapped sign, which runs into the next road. */
function isUnsignedLink(
  signage: Signage,
  step: OsrmStep,
  nextStep: OsrmStep | undefined
): boolean {
  if (signage.name || step.ref || step.destinations) return false;
  if (!nextStep || nextStep.maneuver.type === 'arrive') return false;
  const { type, modifier = '' } = step.maneuver;
  const isSlipLane =
    /^(turn|fork)$/.test(type) &&
    modifier.startsWith('slight') &&
    step.distance <= MAX_SLIP_LANE_LENGTH_M;
  return isSlipLane || type.endsWith('ramp');
}

function signToward(link: Signage, road: Signage): Signage {
  return {
    ...link,
    destinationRefs: road.name ? [] : road.refs,
    destinationNames: road.name ? [road.name] : [],
  };
}

function splitList(text: string | undefined, separator: RegExp): string[] {
  const items = text?.split(separator).map(item => item.trim()) ?? [];
  return [...new Set(items)].filter(Boolean);
}

/** The map data has a few placeholder names, such as a row of asterisks. */
function isReadable(name: string): boolean {
  return /[\p{L}\d]/u.test(name);
}

/** A freeway's signs show its number, and seldom its memorial name. */
function isKnownByNumber(
  step: OsrmStep,
  name: string,
  refs: RoadRef[]
): boolean {
  const isFreeway = step.intersections[0]?.classes?.includes('motorway');
  return refs.some(
    ref =>
      isFreeway ||
      (ref.network === 'interstate' && !ref.qualifier) ||
      name.split(/[ -]/).includes(ref.number)
  );
}

/** Puts first the number that the route goes on to follow, or already follows. */
function sortByRelevance(
  refs: RoadRef[],
  previous: Signage | undefined,
  following: Signage[]
): RoadRef[] {
  const countMentions = (ref: RoadRef, signages: Signage[]): number =>
    signages
      .flatMap(signage => [...signage.refs, ...signage.destinationRefs])
      .filter(
        other =>
          isSameRoute(ref, other) &&
          (!ref.direction ||
            !other.direction ||
            ref.direction === other.direction)
      ).length;
  const computeRelevance = (ref: RoadRef): number =>
    countMentions(ref, following) +
    (previous ? countMentions(ref, [previous]) / 2 : 0);
  return refs.toSorted(
    (first, second) => computeRelevance(second) - computeRelevance(first)
  );
}

/** A road's ref has no direction, but the sign that led onto it often has. */
function addSignedDirection(ref: RoadRef, signedRefs: RoadRef[]): RoadRef {
  const directions = new Set(
    signedRefs.flatMap(
      other => (isSameRoute(ref, other) && other.direction) || []
    )
  );
  if (ref.direction || directions.size !== 1) return ref;
  return { ...ref, direction: [...directions][0] };
}

// Describes a path as a leg of an OSRM response.
import polyline from '@mapbox/polyline';
import {
  computeBearingDeg,
  computeDistanceM,
  computeTurnAngleDeg,
  type LonLat,
} from '@throughline/shared';
import { classifyManeuver, type Maneuver } from './maneuvers';
import {
  computeTurnCostS,
  isSamePoint,
  type Path,
  type Segment,
} from './roadNetwork';

const POLYLINE_PRECISION = 6;
/** OSRM gives the side of a destination that is at least this far from the road. */
const MIN_SIDE_OFFSET_M = 5;

/** The driven part of a segment. */
interface Traversal {
  segment: Segment;
  previous?: Segment;
  from: LonLat;
  to: LonLat;
}

interface StepPlan {
  maneuver: Partial<Maneuver>;
  traversals: Traversal[];
}

interface Totals {
  distance: number;
  duration: number;
  weight: number;
}

export interface OsrmLeg extends Totals {
  summary: string;
  steps: object[];
}

export function encodePolyline(points: LonLat[]): string {
  return polyline.encode(
    points.map(([lon, lat]) => [lat, lon]),
    POLYLINE_PRECISION
  );
}

export function listPathPoints(path: Path): LonLat[] {
  return listPoints(listTraversals(path));
}

export function measurePath(path: Path): Totals {
  return measureTraversals(listTraversals(path));
}

/** `destination` is the requested point, which can be beside the road. */
export function describeLeg(path: Path, destination: LonLat): OsrmLeg {
  const traversals = listTraversals(path);
  const plans = groupIntoSteps(traversals);
  const steps = plans.map((plan, index) =>
    describeStep(plan, plans[index + 1])
  );
  const longestSteps = steps
    .filter(step => step.name || step.ref)
    .toSorted((first, second) => second.distance - first.distance)
    .slice(0, 2);
  return {
    ...measureTraversals(traversals),
    summary: steps
      .filter(step => longestSteps.includes(step))
      .map(step => step.name || step.ref)
      .join(', '),
    steps: [...steps, describeArrival(traversals.at(-1)!, destination)],
  };
}

/** Omits a first or last segment of which nothing is driven. */
function listTraversals({ start, end, segments }: Path): Traversal[] {
  const traversals = segments.map((segment, index) => ({
    segment,
    previous: segments[index - 1],
    from: index === 0 ? start.location : segment.from,
    to: index === segments.length - 1 ? end.location : segment.to,
  }));
  const driven = traversals.filter(({ from, to }) => !isSamePoint(from, to));
  const [first, ...rest] = driven.length > 0 ? driven : traversals.slice(0, 1);
  return [{ ...first!, previous: undefined }, ...rest];
}

function listPoints(traversals: Traversal[]): LonLat[] {
  return [traversals[0]!.from, ...traversals.map(({ to }) => to)];
}

function measureTraversals(traversals: Traversal[]): Totals {
  let distance = 0;
  let duration = 0;
  for (const { segment, previous, from, to } of traversals) {
    const lengthM = computeDistanceM(from, to);
    distance += lengthM;
    duration += lengthM / segment.speedMps;
    if (previous) duration += computeTurnCostS(previous, segment);
  }
  return { distance, duration, weight: duration };
}

function groupIntoSteps(traversals: Traversal[]): StepPlan[] {
  const plans: StepPlan[] = [];
  for (const traversal of traversals) {
    const maneuver = traversal.previous
      ? classifyManeuver(traversal.previous, traversal.segment)
      : { type: 'depart' };
    if (maneuver) plans.push({ maneuver, traversals: [] });
    plans.at(-1)!.traversals.push(traversal);
  }
  return plans;
}

function describeStep(
  { maneuver: { lanes, ...maneuver }, traversals }: StepPlan,
  nextPlan: StepPlan | undefined
): Totals & { name: string; ref?: string; [field: string]: unknown } {
  const [first, ...rest] = traversals as [Traversal, ...Traversal[]];
  const { road } = first.segment;
  const junctions = rest.filter(
    ({ previous }) => previous!.successors.length > 1
  );
  // A roundabout step is named after the road that leaves it.
  const exitRoad = road.isRoundabout && nextPlan?.traversals[0]!.segment.road;
  const namedRoad = exitRoad || road;
  return {
    ...measureTraversals(traversals),
    geometry: encodePolyline(listPoints(traversals)),
    name: namedRoad.name ?? '',
    ref: namedRoad.ref,
    exits: road.exitNumber,
    destinations: road.destinations,
    mode: road.kind === 'ferry' ? 'ferry' : 'driving',
    driving_side: 'right',
    maneuver: {
      ...maneuver,
      location: first.from,
      bearing_before: roundBearing(first.previous?.bearingDeg ?? 0),
      bearing_after: roundBearing(first.segment.bearingDeg),
      exit: exitRoad ? junctions.length + 1 : undefined,
    },
    intersections: [
      { ...describeIntersection(first), lanes },
      ...junctions.map(describeIntersection),
    ],
  };
}

function describeIntersection({ segment, previous, from }: Traversal): object {
  const exits = previous?.successors ?? [segment];
  const exitBearings = exits.map(({ bearingDeg }) => roundBearing(bearingDeg));
  const entryBearings = previous
    ? [roundBearing(previous.bearingDeg + 180)]
    : [];
  return {
    location: from,
    bearings: [...exitBearings, ...entryBearings],
    entry: [...exitBearings.map(() => true), ...entryBearings.map(() => false)],
    in: previous && exits.length,
    out: exits.indexOf(segment),
    classes: segment.classes.length > 0 ? segment.classes : undefined,
  };
}

function describeArrival(
  { segment, to }: Traversal,
  destination: LonLat
): object {
  const angleDeg = computeTurnAngleDeg(
    segment.bearingDeg,
    computeBearingDeg(to, destination)
  );
  const side = angleDeg > 0 ? 'right' : 'left';
  const isBesideRoad = computeDistanceM(to, destination) >= MIN_SIDE_OFFSET_M;
  return {
    ...measureTraversals([]),
    geometry: encodePolyline([to, to]),
    name: segment.road.name ?? '',
    ref: segment.road.ref,
    mode: 'driving',
    driving_side: 'right',
    maneuver: {
      type: 'arrive',
      modifier: isBesideRoad ? side : undefined,
      location: to,
      bearing_before: roundBearing(segment.bearingDeg),
      bearing_after: 0,
    },
    intersections: [
      {
        location: to,
        bearings: [roundBearing(segment.bearingDeg + 180)],
        entry: [true],
        in: 0,
      },
    ],
  };
}

function roundBearing(bearingDeg: number): number {
  return Math.round(bearingDeg) % 360;
}

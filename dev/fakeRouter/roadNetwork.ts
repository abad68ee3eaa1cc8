// Snapping and fastest paths on the sample region's roads. A graph node is a
// directed segment and a link is a turn, so turns can have costs.
import {
  computeBearingDeg,
  computeDistanceM,
  computeTurnAngleDeg,
  getPointAlong,
  measureLine,
  projectOntoSegment,
  type LonLat,
  type MeasuredLine,
  type RoadClass,
} from '@throughline/shared';
import createGraph, { type Graph } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import type { Road, RoadKind } from '../sampleRegion/types';

const SPEEDS_MPS: Record<RoadKind, number> = {
  motorway: 31,
  primary: 20,
  ramp: 17,
  secondary: 15,
  tertiary: 13,
  residential: 10,
  ferry: 3,
};
const RIGHT_ANGLE_TURN_COST_S = 6;
/** Absorbs the rounding difference between the two directions of a road. */
const SNAP_TOLERANCE_M = 1e-6;
const SOURCE_ID = 'source';
const TARGET_ID = 'target';

/** The part of a road between two consecutive points, in one direction. */
export interface Segment {
  id: number;
  road: Road;
  from: LonLat;
  to: LonLat;
  line: MeasuredLine;
  bearingDeg: number;
  speedMps: number;
  classes: RoadClass[];
  /** The segments that leave `to`, with a U-turn only at a dead end. */
  successors: Segment[];
}

export interface SnappedPoint {
  segment: Segment;
  location: LonLat;
  distanceAlongM: number;
  offsetM: number;
}

export interface Path {
  start: SnappedPoint;
  end: SnappedPoint;
  /** From the segment of `start` to that of `end`. */
  segments: Segment[];
}

export interface PathOptions {
  isAllowed(segment: Segment): boolean;
  getCostFactor(segment: Segment): number;
}

export interface RoadNetwork {
  segments: Segment[];
  /** A link's data is its cost in seconds. */
  graph: Graph<Segment | undefined, number>;
}

export function buildRoadNetwork(roads: Road[]): RoadNetwork {
  const segments: Segment[] = [];
  const segmentsByStart = new Map<string, Segment[]>();
  function addSegment(road: Road, from: LonLat, to: LonLat): void {
    const segment: Segment = {
      id: segments.length,
      road,
      from,
      to,
      line: measureLine([from, to]),
      bearingDeg: computeBearingDeg(from, to),
      speedMps: SPEEDS_MPS[road.kind],
      classes: listRoadClasses(road),
      successors: [],
    };
    segments.push(segment);
    const key = String(from);
    segmentsByStart.set(key, [...(segmentsByStart.get(key) ?? []), segment]);
  }
  for (const road of roads) {
    road.points.slice(1).forEach((to, index) => {
      addSegment(road, road.points[index]!, to);
      if (!road.isOneWay) addSegment(road, to, road.points[index]!);
    });
  }

  const graph: RoadNetwork['graph'] = createGraph();
  for (const segment of segments) {
    const leaving = segmentsByStart.get(String(segment.to)) ?? [];
    const onward = leaving.filter(next => !isSamePoint(next.to, segment.from));
    segment.successors = onward.length > 0 ? onward : leaving;
    graph.addNode(segment.id, segment);
    for (const next of segment.successors) {
      graph.addLink(segment.id, next.id, computeCostS(segment, 0, next));
    }
  }
  return { segments, graph };
}

export function isSamePoint(first: LonLat, second: LonLat): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

function listRoadClasses({ kind, isToll }: Road): RoadClass[] {
  if (kind === 'ferry') return ['ferry'];
  if (isToll) return ['toll', 'motorway'];
  return kind === 'motorway' || kind === 'ramp' ? ['motorway'] : [];
}

/** The time to drive the rest of `segment` and turn onto `next`. */
function computeCostS(
  segment: Segment,
  distanceAlongM: number,
  next: Segment
): number {
  const remainingM = segment.line.lengthM - distanceAlongM;
  return remainingM / segment.speedMps + computeTurnCostS(segment, next);
}

export function computeTurnCostS(segment: Segment, next: Segment): number {
  const angleDeg = computeTurnAngleDeg(segment.bearingDeg, next.bearingDeg);
  return RIGHT_ANGLE_TURN_COST_S * (angleDeg / 90) ** 2;
}

/** The nearest point of `segments`, once for each direction of its road. */
export function snapToSegments(
  segments: Segment[],
  point: LonLat,
  radiusM: number
): SnappedPoint[] {
  const offsetsM = segments.map(
    ({ line }) => projectOntoSegment(line, 0, point).offsetM
  );
  const minOffsetM = offsetsM.reduce(
    (first, second) => Math.min(first, second),
    radiusM
  );
  return segments
    .filter((_, index) => offsetsM[index]! <= minOffsetM + SNAP_TOLERANCE_M)
    .map(segment => {
      const projection = projectOntoSegment(segment.line, 0, point);
      const location = getPointAlong(segment.line, projection.distanceAlongM);
      return { segment, location, ...projection };
    });
}

export function findFastestPath(
  { graph }: RoadNetwork,
  starts: SnappedPoint[],
  ends: SnappedPoint[],
  { isAllowed, getCostFactor }: PathOptions
): Path | null {
  for (const start of starts) {
    const end = ends.find(({ segment }) => segment === start.segment);
    if (end && end.distanceAlongM >= start.distanceAlongM) {
      return { start, end, segments: [start.segment] };
    }
  }

  // Temporary nodes let one search try every start and end.
  graph.addNode(SOURCE_ID);
  for (const { segment, distanceAlongM } of starts) {
    for (const next of segment.successors) {
      graph.addLink(
        SOURCE_ID,
        next.id,
        computeCostS(segment, distanceAlongM, next)
      );
    }
  }
  for (const { segment, distanceAlongM } of ends) {
    graph.addLink(segment.id, TARGET_ID, distanceAlongM / segment.speedMps);
  }
  const nodes = aStar(graph, {
    oriented: true,
    // The library passes the link's end first.
    blocked: to => to.data !== undefined && !isAllowed(to.data),
    distance: (to, _from, link) =>
      link.data * (to.data ? getCostFactor(to.data) : 1),
    heuristic: node =>
      node.data
        ? computeDistanceM(node.data.from, ends[0]!.location) /
          SPEEDS_MPS.motorway
        : 0,
  }).find(SOURCE_ID, TARGET_ID);
  graph.removeNode(SOURCE_ID);
  graph.removeNode(TARGET_ID);

  const segments = nodes.reverse().flatMap(node => node.data ?? []);
  if (segments.length === 0) return null;
  const start = starts.find(({ segment }) =>
    segment.successors.includes(segments[0]!)
  )!;
  const end = ends.find(({ segment }) => segment === segments.at(-1))!;
  return { start, end, segments: [start.segment, ...segments] };
}

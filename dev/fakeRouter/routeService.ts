// Answers a parsed request to OSRM's route service.
import {
  computeTurnAngleDeg,
  type LonLat,
  type RoadClass,
} from '@throughline/shared';
import {
  describeLeg,
  encodePolyline,
  listPathPoints,
  measurePath,
} from './osrmLeg';
import {
  findFastestPath,
  snapToSegments,
  type Path,
  type RoadNetwork,
  type Segment,
  type SnappedPoint,
} from './roadNetwork';

/** An alternative is the fastest path when the used segments cost this much more. */
const USED_SEGMENT_COST_FACTOR = 1.8;
const MAX_ALTERNATIVE_DURATION_RATIO = 1.6;
const MAX_ALTERNATIVE_SHARED_RATIO = 0.75;

export interface Waypoint {
  point: LonLat;
  radiusM: number;
  bearing?: { valueDeg: number; rangeDeg: number };
}

export interface RouteQuery {
  waypoints: Waypoint[];
  excludedClasses: RoadClass[];
  alternativeCount: number;
}

export interface OsrmResponse {
  code: 'Ok' | 'NoSegment' | 'NoRoute' | 'InvalidQuery';
  message?: string;
  routes?: object[];
  waypoints?: object[];
}

export function answerRouteQuery(
  network: RoadNetwork,
  { waypoints, excludedClasses, alternativeCount }: RouteQuery
): OsrmResponse {
  const isAllowed = ({ classes }: Segment): boolean =>
    !classes.some(roadClass => excludedClasses.includes(roadClass));
  const allowedSegments = network.segments.filter(isAllowed);
  const snaps = waypoints.map(waypoint =>
    snapWaypoint(allowedSegments, waypoint)
  );
  const unsnappedIndex = snaps.findIndex(points => points.length === 0);
  if (unsnappedIndex !== -1) {
    return {
      code: 'NoSegment',
      message: `Could not find a matching segment for coordinate ${unsnappedIndex}`,
    };
  }

  const usedSegments = new Set<Segment>();
  const findLegPath = (legIndex: number): Path | null =>
    findFastestPath(network, snaps[legIndex]!, snaps[legIndex + 1]!, {
      isAllowed,
      getCostFactor: segment =>
        usedSegments.has(segment) ? USED_SEGMENT_COST_FACTOR : 1,
    });
  const bestLegs = waypoints
    .slice(1)
    .map((_, legIndex) => findLegPath(legIndex));
  if (!bestLegs.every(path => path !== null)) {
    return { code: 'NoRoute', message: 'Impossible route between points' };
  }

  const routes = [bestLegs];
  while (waypoints.length === 2 && routes.length <= alternativeCount) {
    routes.at(-1)![0]!.segments.forEach(segment => usedSegments.add(segment));
    const path = findLegPath(0)!;
    if (!isUsefulAlternative(path, bestLegs[0]!, usedSegments)) break;
    routes.push([path]);
  }
  return {
    code: 'Ok',
    routes: routes.map(legs => describeRoute(legs, waypoints)),
    waypoints: [bestLegs[0]!.start, ...bestLegs.map(({ end }) => end)].map(
      ({ segment, location, offsetM }) => ({
        name: segment.road.name ?? '',
        location,
        distance: offsetM,
      })
    ),
  };
}

function snapWaypoint(
  segments: Segment[],
  { point, radiusM, bearing }: Waypoint
): SnappedPoint[] {
  const candidates = segments.filter(
    ({ bearingDeg }) =>
      !bearing ||
      Math.abs(computeTurnAngleDeg(bearing.valueDeg, bearingDeg)) <=
        bearing.rangeDeg
  );
  return snapToSegments(candidates, point, radiusM);
}

function isUsefulAlternative(
  path: Path,
  bestPath: Path,
  usedSegments: Set<Segment>
): boolean {
  const sharedSegments = path.segments.filter(segment =>
    usedSegments.has(segment)
  );
  return (
    sharedSegments.length / path.segments.length <=
      MAX_ALTERNATIVE_SHARED_RATIO &&
    measurePath(path).duration / measurePath(bestPath).duration <=
      MAX_ALTERNATIVE_DURATION_RATIO
  );
}

function describeRoute(paths: Path[], waypoints: Waypoint[]): object {
  const legs = paths.map((path, index) =>
    describeLeg(path, waypoints[index + 1]!.point)
  );
  const duration = legs.reduce((sum, leg) => sum + leg.duration, 0);
  return {
    legs,
    // A leg starts at the last point of the leg before it.
    geometry: encodePolyline(
      paths.flatMap((path, index) =>
        listPathPoints(path).slice(index > 0 ? 1 : 0)
      )
    ),
    distance: legs.reduce((sum, leg) => sum + leg.distance, 0),
    duration,
    weight: duration,
    weight_name: 'duration',
  };
}

// Finds where a route next passes a point.
import {
  CORRIDOR_BUFFER_M,
  findSegmentIndex,
  projectOntoSegment,
  type LonLat,
  type MeasuredLine,
  type SegmentProjection,
} from '@throughline/shared';

/** Approaches within this distance along the route are one pass of a point. */
const PASS_LENGTH_M = 2 * CORRIDOR_BUFFER_M;
const TOLERANCE_M = 0.001;

export interface RouteSection {
  fromM: number;
  untilM: number;
}

/**
 * An approach is a local minimum of the distance from the route to `point`,
 * within `CORRIDOR_BUFFER_M`. Returns the closest one of the first pass at or
 * after `fromM`, so a point that is behind is found only if the route returns.
 * `sections`, in route order, must contain every approach.
 */
export function findNextApproach(
  line: MeasuredLine,
  sections: readonly RouteSection[],
  point: LonLat,
  fromM: number
): SegmentProjection | undefined {
  const approaches = sections
    .flatMap(section => listLocalMinima(line, section, point))
    .filter(
      ({ distanceAlongM, offsetM }) =>
        distanceAlongM >= fromM && offsetM <= CORRIDOR_BUFFER_M
    );
  const [firstApproach] = approaches;
  if (!firstApproach) return undefined;
  const passEndM = firstApproach.distanceAlongM + PASS_LENGTH_M;
  return approaches
    .filter(({ distanceAlongM }) => distanceAlongM <= passEndM)
    .reduce((closest, approach) =>
      approach.offsetM < closest.offsetM - TOLERANCE_M ? approach : closest
    );
}

function listLocalMinima(
  line: MeasuredLine,
  { fromM, untilM }: RouteSection,
  point: LonLat
): SegmentProjection[] {
  const minima: SegmentProjection[] = [];
  const firstIndex = findSegmentIndex(line, fromM);
  // One more segment decides whether the section's last vertex is a minimum.
  const lastIndex = Math.min(
    findSegmentIndex(line, untilM) + 1,
    line.points.length - 2
  );
  let wasApproaching = line.distancesM[firstIndex] === 0;

  for (let index = firstIndex; index <= lastIndex; index++) {
    const startM = line.distancesM[index]!;
    const endM = line.distancesM[index + 1]!;
    if (endM === startM && line.lengthM > 0) continue;
    const projection = projectOntoSegment(line, index, point);
    const isAtStart = projection.distanceAlongM < startM + TOLERANCE_M;
    const isApproaching =
      projection.distanceAlongM > endM - TOLERANCE_M && endM < line.lengthM;
    if (!isApproaching && (!isAtStart || wasApproaching)) {
      minima.push(projection);
    }
    wasApproaching = isApproaching;
  }
  return minima;
}

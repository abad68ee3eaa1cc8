// A polyline addressed by distance from its first point. Every "distance along
// the route" in the app, the page and the guidance uses this measure.
import {
  computeBearingDeg,
  computeDistanceM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LonLat,
} from './geometry';

export interface MeasuredLine {
  /** At least two points. */
  points: readonly LonLat[];
  /** `distancesM[i]` is the distance along the line to `points[i]`. */
  distancesM: Float64Array;
  lengthM: number;
}

export interface SegmentProjection {
  distanceAlongM: number;
  /** Distance from the projected point to the line. */
  offsetM: number;
}

export function measureLine(points: readonly LonLat[]): MeasuredLine {
  const distancesM = new Float64Array(points.length);
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += computeDistanceM(points[index - 1]!, points[index]!);
    distancesM[index] = lengthM;
  }
  return { points, distancesM, lengthM };
}

/** Binary search for the segment that contains `distanceAlongM`, clamped. */
export function findSegmentIndex(
  line: MeasuredLine,
  distanceAlongM: number
): number {
  let low = 0;
  let high = line.points.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (line.distancesM[middle]! <= distanceAlongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function getPointAlong(
  line: MeasuredLine,
  distanceAlongM: number
): LonLat {
  const index = findSegmentIndex(line, distanceAlongM);
  const from = line.points[index]!;
  const to = line.points[index + 1]!;
  const startM = line.distancesM[index]!;
  const segmentLengthM = line.distancesM[index + 1]! - startM;
  const fraction =
    segmentLengthM > 0
      ? clamp((distanceAlongM - startM) / segmentLengthM, 0, 1)
      : 0;
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

export function getBearingAlong(
  line: MeasuredLine,
  distanceAlongM: number
): number {
  const index = findSegmentIndex(line, distanceAlongM);
  return computeBearingDeg(line.points[index]!, line.points[index + 1]!);
}

/** The part of `line` between two distances, with interpolated ends. */
export function sliceLine(
  line: MeasuredLine,
  fromM: number,
  toM: number
): LonLat[] {
  return [
    getPointAlong(line, fromM),
    ...line.points.slice(
      findSegmentIndex(line, fromM) + 1,
      findSegmentIndex(line, toM) + 1
    ),
    getPointAlong(line, toM),
  ];
}

/** Projects `point` onto one segment, in the plane tangent at `point`. */
export function projectOntoSegment(
  line: MeasuredLine,
  segmentIndex: number,
  point: LonLat
): SegmentProjection {
  const from = line.points[segmentIndex]!;
  const to = line.points[segmentIndex + 1]!;
  const longitudeScale = Math.cos(point[1] * RADIANS_PER_DEGREE);
  const segmentX = (to[0] - from[0]) * longitudeScale;
  const segmentY = to[1] - from[1];
  const pointX = (point[0] - from[0]) * longitudeScale;
  const pointY = point[1] - from[1];
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const fraction =
    squaredLength > 0
      ? clamp((pointX * segmentX + pointY * segmentY) / squaredLength, 0, 1)
      : 0;
  const offsetX = pointX - segmentX * fraction;
  const offsetY = pointY - segmentY * fraction;
  const startM = line.distancesM[segmentIndex]!;
  return {
    distanceAlongM:
      startM + (line.distancesM[segmentIndex + 1]! - startM) * fraction,
    offsetM:
      Math.sqrt(offsetX * offsetX + offsetY * offsetY) * METERS_PER_DEGREE,
  };
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

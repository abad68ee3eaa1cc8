// Finds the point of the route that best explains a fix. A candidate's cost is
// the sum of its squared errors, each in units of that error's usual size.
import {
  computeBearingDeg,
  computeDistanceM,
  computeTurnAngleDeg,
  findSegmentIndex,
  projectOntoSegment,
  type MeasuredLine,
  type SegmentProjection,
} from '@throughline/shared';
import type { Motion } from './motion';
import { findSegmentsNear, listIndexes, type RouteIndex } from './routeIndex';
import type { Anchor } from './state';

const MIN_POSITION_ERROR_M = 10;
const HEADING_ERROR_DEG = 40;
/** The search window's margin beyond the distance that the vehicle moved. */
const WINDOW_MARGIN_M = 50;
/** Bounds the work for one fix; `matchAnywhere` covers a longer move. */
const MAX_WINDOW_M = 3000;
const MAX_REJOIN_HEADING_ERROR_DEG = 45;
/** Makes a later part of the route win over an equally near earlier part. */
const BACKTRACK_COST = 10;

export interface Match extends SegmentProjection {
  /** Angle between the heading and the route; 0 if the heading is unknown. */
  headingErrorDeg: number;
}

export interface MatchLimits {
  maxOffsetM: number;
  fromM: number;
  toM: number;
}

/** Searches the part of the route that the vehicle can have reached from `anchor`. */
export function matchNearAnchor(
  { line }: RouteIndex,
  motion: Motion,
  anchor: Anchor,
  elapsedS: number,
  limits: MatchLimits
): Match | null {
  const displacementM = computeDistanceM(anchor.point, motion.point);
  const travelM = Math.max(displacementM, motion.speedMps * elapsedS);
  const windowM = Math.min(MAX_WINDOW_M, 1.5 * travelM + WINDOW_MARGIN_M);
  const expectedAlongM = anchor.distanceAlongM + travelM;
  const alongErrorM = MIN_POSITION_ERROR_M + travelM;
  const windowLimits = {
    maxOffsetM: limits.maxOffsetM,
    fromM: Math.max(limits.fromM, anchor.distanceAlongM - windowM),
    toM: Math.min(limits.toM, anchor.distanceAlongM + windowM),
  };
  const segmentIndexes = listIndexes(
    findSegmentIndex(line, windowLimits.fromM),
    findSegmentIndex(line, windowLimits.toM)
  );
  return selectMatch(
    line,
    segmentIndexes,
    motion,
    windowLimits,
    ({ distanceAlongM }) =>
      ((distanceAlongM - expectedAlongM) / alongErrorM) ** 2
  );
}

/** Searches the whole route, and prefers the first match after `progressM`. */
export function matchAnywhere(
  routeIndex: RouteIndex,
  motion: Motion,
  progressM: number,
  limits: MatchLimits
): Match | null {
  const segmentIndexes = findSegmentsNear(
    routeIndex,
    motion.point,
    limits.maxOffsetM
  );
  return selectMatch(
    routeIndex.line,
    segmentIndexes,
    motion,
    limits,
    ({ distanceAlongM, headingErrorDeg }) => {
      // Crossing the route, as on an overpass, is not driving it.
      if (headingErrorDeg > MAX_REJOIN_HEADING_ERROR_DEG) return Infinity;
      const advanceM = distanceAlongM - progressM;
      const backtrackCost = advanceM < -WINDOW_MARGIN_M ? BACKTRACK_COST : 0;
      return (
        backtrackCost + Math.log2(1 + Math.abs(advanceM) / WINDOW_MARGIN_M)
      );
    }
  );
}

function selectMatch(
  line: MeasuredLine,
  segmentIndexes: number[],
  { point, accuracyM, headingDeg }: Motion,
  { maxOffsetM, fromM, toM }: MatchLimits,
  computeProgressCost: (match: Match) => number
): Match | null {
  const positionErrorM = Math.max(MIN_POSITION_ERROR_M, accuracyM);
  let bestMatch: Match | null = null;
  let lowestCost = Infinity;
  for (const index of segmentIndexes) {
    const { distanceAlongM, offsetM } = projectOntoSegment(line, index, point);
    if (offsetM > maxOffsetM || distanceAlongM < fromM || distanceAlongM > toM)
      continue;
    const headingErrorDeg =
      headingDeg === null ? 0 : computeHeadingErrorDeg(line, index, headingDeg);
    const match = { distanceAlongM, offsetM, headingErrorDeg };
    const cost =
      (offsetM / positionErrorM) ** 2 +
      (headingErrorDeg / HEADING_ERROR_DEG) ** 2 +
      computeProgressCost(match);
    if (cost < lowestCost) {
      lowestCost = cost;
      bestMatch = match;
    }
  }
  return bestMatch;
}

function computeHeadingErrorDeg(
  { points }: MeasuredLine,
  segmentIndex: number,
  headingDeg: number
): number {
  const bearingDeg = computeBearingDeg(
    points[segmentIndex]!,
    points[segmentIndex + 1]!
  );
  return Math.abs(computeTurnAngleDeg(bearingDeg, headingDeg));
}

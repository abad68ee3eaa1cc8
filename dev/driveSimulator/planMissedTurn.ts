// The path of a driver who keeps straight on where the route turns.
import {
  computeTurnAngleDeg,
  getBearingAlong,
  measureLine,
  offsetPoint,
  RADIANS_PER_DEGREE,
  sliceLine,
  type LonLat,
  type Route,
} from '@throughline/shared';

const MIN_TURN_ANGLE_DEG = 45;
/** The turn's angle is measured this far before and after it. */
const TURN_RADIUS_M = 10;
const OVERSHOOT_M = 600;

/** A line from `fromDistanceM` through the next turn; null if none is left. */
export function planMissedTurn(
  route: Pick<Route, 'geometry' | 'steps'>,
  fromDistanceM: number
): LonLat[] | null {
  const line = measureLine(route.geometry);
  for (const { geometryIndex, location, maneuver } of route.steps) {
    const turnM = line.distancesM[geometryIndex]!;
    if (turnM <= fromDistanceM || maneuver === 'arrive') continue;
    const approachDeg = getBearingAlong(line, turnM - TURN_RADIUS_M);
    const exitDeg = getBearingAlong(line, turnM + TURN_RADIUS_M);
    if (
      Math.abs(computeTurnAngleDeg(approachDeg, exitDeg)) < MIN_TURN_ANGLE_DEG
    )
      continue;

    const angle = approachDeg * RADIANS_PER_DEGREE;
    const end = offsetPoint(
      location,
      OVERSHOOT_M * Math.sin(angle),
      OVERSHOOT_M * Math.cos(angle)
    );
    return [...sliceLine(line, fromDistanceM, turnM), end];
  }
  return null;
}

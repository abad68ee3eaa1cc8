// The arrows of maneuvers and lanes, as SVG path data in a 48 x 48 box.
import {
  clamp,
  computeBearingDeg,
  computeDistanceM,
  computeTurnAngleDeg,
  RADIANS_PER_DEGREE,
  type Lane,
  type LonLat,
  type Route,
  type Step,
} from '@throughline/shared';

export interface ArrowShape {
  /** The way to drive. */
  path: string;
  /** The roads that are not taken, drawn faintly. */
  contextPath?: string;
  /** Shapes are defined to the right, and mirrored for the left. */
  isMirrored?: boolean;
}

/** The size of a turn, without its side. */
type Bend = 'straight' | 'slight' | 'normal' | 'sharp' | 'uturn';

const MODIFIER_ANGLES_DEG: Record<string, number> = {
  straight: 0,
  'slight right': 45,
  right: 90,
  'sharp right': 135,
  'slight left': -45,
  left: -90,
  'sharp left': -135,
  uturn: -180,
};
const BENDS: Bend[] = ['straight', 'slight', 'normal', 'sharp', 'uturn'];

/** The length of road from which a direction of travel is measured. */
const BEARING_BASELINE_M = 30;

function formatPoint(
  x: number,
  y: number,
  bearingDeg: number,
  length: number
): string {
  const radians = bearingDeg * RADIANS_PER_DEGREE;
  return `${(x + length * Math.sin(radians)).toFixed(1)} ${(y - length * Math.cos(radians)).toFixed(1)}`;
}

/** An arrowhead with its tip at `x`, `y`, pointing along `bearingDeg`. */
function drawHead(x: number, y: number, bearingDeg: number, size = 13): string {
  return `M${formatPoint(x, y, bearingDeg + 135, size)}L${x} ${y}L${formatPoint(x, y, bearingDeg - 135, size)}`;
}

const TURN_PATHS: Record<Bend, string> = {
  straight: `M24 43V6${drawHead(24, 6, 0, 15)}`,
  slight: `M15 43V32q0-4 3-7L35 8${drawHead(35, 8, 45, 15)}`,
  normal: `M9 43V26q0-9 9-9H41${drawHead(41, 17, 90, 15)}`,
  sharp: `M10 43V13c0-6 6-8 10-4L39 28${drawHead(39, 28, 135, 15)}`,
  uturn: `M10 43V17a11 11 0 0 1 22 0V38${drawHead(32, 38, 180)}`,
};

/** Every lane arrow has the same stem, so that several can share a lane. */
const LANE_PATHS: Record<Bend, string> = {
  straight: `M24 45V4${drawHead(24, 4, 0, 11)}`,
  slight: `M24 45V41q0-3 2-5L44 18${drawHead(44, 18, 45, 10)}`,
  normal: `M24 45V34q0-8 8-8H45${drawHead(45, 26, 90, 11)}`,
  sharp: `M24 45V26c0-5 5-6 8-3L44 35${drawHead(44, 35, 135, 10)}`,
  uturn: `M24 45V26a7.5 7.5 0 0 1 15 0V41${drawHead(39, 41, 180, 9)}`,
};

const FORK: ArrowShape = {
  path: `M22 43V31q0-4 3-7L40 9${drawHead(40, 9, 45)}`,
  contextPath: 'M22 31q0-4-3-7L7 12',
};
const RAMP: ArrowShape = {
  path: `M13 43V36q0-4 3-7L37 8${drawHead(37, 8, 45, 14)}`,
  contextPath: 'M13 36V6',
};
const MERGE: ArrowShape = {
  path: `M12 43c0-12 17-12 17-26V6${drawHead(29, 6, 0)}`,
  contextPath: 'M29 43V18',
};
const END_OF_ROAD: ArrowShape = {
  path: `M20 43V26q0-9 9-9H43${drawHead(43, 17, 90)}`,
  contextPath: 'M4 17H29',
};
const DEPART: ArrowShape = {
  path: `M24 31V6${drawHead(24, 6, 0, 15)}M24 40a1.5 1.5 0 1 0 .01 0`,
};

function drawPin(x: number, y: number): string {
  return `M${x} ${y}c-6-6-10-11-10-16a10 10 0 0 1 20 0c0 5-4 10-10 16zM${x} ${y - 16.5}a.5 .5 0 1 0 .01 0`;
}
const ARRIVE_AHEAD: ArrowShape = {
  path: drawPin(24, 31),
  contextPath: 'M24 39V45',
};
const ARRIVE_BESIDE: ArrowShape = {
  path: drawPin(32, 37),
  contextPath: 'M9 43V6',
};

function getAngleDeg(modifier: string | undefined): number {
  return MODIFIER_ANGLES_DEG[modifier ?? 'straight'] ?? 0;
}

function getBend(angleDeg: number): Bend {
  return BENDS[Math.abs(angleDeg) / 45] ?? 'straight';
}

/** Traffic circles counterclockwise, entering from the bottom. */
function drawRoundabout(exitAngleDeg: number): ArrowShape {
  const isLargeArc = exitAngleDeg < 0 ? 1 : 0;
  const tip = formatPoint(24, 25, exitAngleDeg, 21.5);
  const [tipX = 0, tipY = 0] = tip.split(' ').map(Number);
  return {
    path: `M24 45V33A8 8 0 ${isLargeArc} 0 ${formatPoint(24, 25, exitAngleDeg, 8)}L${tip}${drawHead(tipX, tipY, exitAngleDeg, 9)}`,
    contextPath: 'M24 33a8 8 0 1 1 .01 0',
  };
}

/** The first point at least `BEARING_BASELINE_M` before (-1) or after (1) `step`. */
function findBaselinePoint(
  geometry: LonLat[],
  step: Step,
  direction: -1 | 1
): LonLat {
  let point = step.location;
  for (let index = step.geometryIndex; geometry[index]; index += direction) {
    point = geometry[index]!;
    if (computeDistanceM(step.location, point) >= BEARING_BASELINE_M) break;
  }
  return point;
}

/**
 * Where a separate step leaves the roundabout, the modifiers describe only the
 * entry and the exit curves. The geometry gives the turn as a whole.
 */
function computeRoundaboutAngleDeg(
  { steps, geometry }: Route,
  stepIndex: number
): number {
  const isExit = (step: Step | undefined): boolean =>
    step?.type?.startsWith('exit ') ?? false;
  const entryIndex = isExit(steps[stepIndex]) ? stepIndex - 1 : stepIndex;
  const [entry, exit] = [steps[entryIndex], steps[entryIndex + 1]];
  if (entry?.maneuver !== 'roundabout' || !exit || !isExit(exit)) {
    return clamp(getAngleDeg(steps[stepIndex]?.modifier), -135, 135);
  }
  const angleDeg = computeTurnAngleDeg(
    computeBearingDeg(findBaselinePoint(geometry, entry, -1), entry.location),
    computeBearingDeg(exit.location, findBaselinePoint(geometry, exit, 1))
  );
  // A full reversal goes all the way around, whichever sign its angle has.
  return Math.abs(angleDeg) > 157.5 ? -135 : Math.round(angleDeg / 45) * 45;
}

export function getManeuverShape(route: Route, stepIndex: number): ArrowShape {
  const { maneuver, type, modifier } = route.steps[stepIndex]!;
  const angleDeg = getAngleDeg(modifier);
  const bend = getBend(angleDeg);
  const isMirrored = angleDeg < 0;

  if (maneuver === 'depart') return DEPART;
  if (maneuver === 'roundabout')
    return drawRoundabout(computeRoundaboutAngleDeg(route, stepIndex));
  if (maneuver === 'arrive')
    return bend === 'straight'
      ? ARRIVE_AHEAD
      : { ...ARRIVE_BESIDE, isMirrored };
  if (maneuver === 'merge' && bend !== 'straight')
    return { ...MERGE, isMirrored };
  if (type === 'fork' && (bend === 'slight' || bend === 'normal'))
    return { ...FORK, isMirrored };
  if (type?.endsWith(' ramp') && bend === 'slight')
    return { ...RAMP, isMirrored };
  if (type === 'end of road' && bend === 'normal')
    return { ...END_OF_ROAD, isMirrored };
  return { path: TURN_PATHS[bend], isMirrored };
}

export interface LaneArrow extends ArrowShape {
  isActive: boolean;
}

/** In a valid lane, the arrow that is closest to `modifier` is active and last. */
export function getLaneArrows(
  { indications, isValid }: Lane,
  modifier: string | undefined
): LaneArrow[] {
  const computeDifferenceDeg = (angleDeg: number): number =>
    Math.abs(angleDeg - getAngleDeg(modifier));
  // A lane without markings goes straight on.
  const anglesDeg = [
    ...new Set(indications.length > 0 ? indications.map(getAngleDeg) : [0]),
  ];
  return anglesDeg
    .sort(
      (first, second) =>
        computeDifferenceDeg(second) - computeDifferenceDeg(first)
    )
    .map((angleDeg, index) => ({
      path: LANE_PATHS[getBend(angleDeg)],
      isMirrored: angleDeg < 0,
      isActive: isValid && index === anglesDeg.length - 1,
    }));
}

// Turns raw position fixes into speed and heading, and flags outliers.
import {
  computeBearingDeg,
  computeDistanceM,
  toLonLat,
  type LonLat,
  type PositionFix,
} from '@throughline/shared';

/** Below this speed a receiver's heading is noise. */
const MIN_MOVING_SPEED_MPS = 2;
/** Displacement that exceeds GPS noise, for deriving speed and heading. */
const MIN_BASELINE_M = 25;
const HISTORY_LENGTH = 10;
const MAX_SPEED_MPS = 40;
const MAX_ACCELERATION_MPS2 = 4;
const OUTLIER_MARGIN_M = 25;

interface TimedPoint {
  point: LonLat;
  /** On the receiver's clock. */
  timestampMs: number;
}

export interface Motion extends TimedPoint {
  accuracyM: number;
  speedMps: number;
  /** Null when the vehicle is stationary or its direction is unknown. */
  headingDeg: number | null;
  /** Whether the heading comes from displacement, which noise can imitate. */
  isHeadingDerived: boolean;
  /** The last known heading, kept while the vehicle is stationary. */
  lastHeadingDeg: number | null;
  /** Whether the fix is farther from the last one than a vehicle can travel. */
  isJump: boolean;
  /** A jump is an outlier unless it directly follows another. */
  isOutlier: boolean;
  /** Recent fixes that were not outliers, newest first. */
  history: TimedPoint[];
}

export function isMoving({ speedMps }: Motion): boolean {
  return speedMps >= MIN_MOVING_SPEED_MPS;
}

/** The latest position that was not an outlier. */
export function getTrustedPoint({ history }: Motion): LonLat {
  return history[0]!.point;
}

export function computeMotion(
  previous: Motion | null,
  fix: PositionFix
): Motion {
  const current = { point: toLonLat(fix), timestampMs: fix.timestampMs };
  const isInSequence =
    previous !== null && fix.timestampMs > previous.timestampMs;
  const isJump = isInSequence && exceedsReach(previous, fix);
  if (previous && isJump && !previous.isJump) {
    return {
      ...previous,
      ...current,
      accuracyM: fix.accuracyM,
      isJump,
      isOutlier: true,
    };
  }

  // A confirmed jump in position or time makes the earlier fixes useless.
  const history = isInSequence && !isJump ? previous.history : [];
  const derived = deriveVelocity(history, current);
  const speedMps = fix.speedMps ?? derived?.speedMps ?? 0;
  const isStationary =
    fix.speedMps !== null && fix.speedMps < MIN_MOVING_SPEED_MPS;
  const reportedHeadingDeg = readHeadingDeg(fix);
  const headingDeg = isStationary
    ? null
    : (reportedHeadingDeg ?? derived?.headingDeg ?? null);
  return {
    point: current.point,
    timestampMs: fix.timestampMs,
    accuracyM: fix.accuracyM,
    speedMps,
    headingDeg,
    isHeadingDerived: reportedHeadingDeg === null,
    lastHeadingDeg: headingDeg ?? previous?.lastHeadingDeg ?? null,
    isJump,
    isOutlier: false,
    history: [current, ...history.slice(0, HISTORY_LENGTH - 1)],
  };
}

/** Browsers report an unknown heading as null or NaN, and iOS as -1. */
function readHeadingDeg({ headingDeg }: PositionFix): number | null {
  return headingDeg !== null && headingDeg >= 0 ? headingDeg % 360 : null;
}

function exceedsReach(previous: Motion, fix: PositionFix): boolean {
  const lastGoodFix = previous.history[0]!;
  // One fix without a speed says nothing about how fast the vehicle moves.
  const isSpeedUnknown = fix.speedMps === null && previous.history.length === 1;
  const elapsedS = (fix.timestampMs - lastGoodFix.timestampMs) / 1000;
  const speedMps = isSpeedUnknown
    ? MAX_SPEED_MPS
    : Math.max(previous.speedMps, fix.speedMps ?? 0);
  const reachM =
    speedMps * elapsedS +
    (MAX_ACCELERATION_MPS2 * elapsedS ** 2) / 2 +
    Math.max(OUTLIER_MARGIN_M, fix.accuracyM);
  return computeDistanceM(lastGoodFix.point, toLonLat(fix)) > reachM;
}

function deriveVelocity(
  history: TimedPoint[],
  current: TimedPoint
): { speedMps: number; headingDeg: number } | null {
  for (const { point, timestampMs } of history) {
    const distanceM = computeDistanceM(point, current.point);
    if (distanceM < MIN_BASELINE_M) continue;
    return {
      speedMps: distanceM / ((current.timestampMs - timestampMs) / 1000),
      headingDeg: computeBearingDeg(point, current.point),
    };
  }
  return null;
}

// Drives a vehicle along a line and reports what a GPS receiver in it would.
import {
  clamp,
  computeTurnAngleDeg,
  getBearingAlong,
  getPointAlong,
  measureLine,
  offsetPoint,
  type LonLat,
  type MeasuredLine,
  type PositionFix,
} from '@throughline/shared';
import { createRandom, type Random } from './random';

const ACCELERATION_MPS2 = 2.5;
const CORNER_SPEED_MPS = 7;
const CORNER_ANGLE_DEG = 45;
/** The vehicle slows for a corner that it would reach within this time. */
const CORNER_LOOKAHEAD_S = 2;
const PARKED_FIX_COUNT = 15;
/** Correlation of the position error between consecutive fixes. */
const NOISE_CORRELATION = 0.9;

export interface DriveOptions {
  /** Cruising speed; the vehicle slows for corners and stops. */
  speedMps: number;
  startTimestampMs?: number;
  fromDistanceM?: number;
  seed?: number;
  /** Standard deviation of the position error on each axis. */
  noiseM?: number;
  /** Stops of 5 to 40 seconds, as at traffic lights. */
  stopsPerKm?: number;
  dropProbability?: number;
  /** Chance that a fix is 80 to 300 m off. Two outliers are never adjacent. */
  outlierProbability?: number;
  /** False leaves speed and heading out, as some browsers do. */
  hasVelocity?: boolean;
}

export interface SimulatedFix {
  fix: PositionFix;
  /** The vehicle's true position on the line. */
  distanceAlongM: number;
}

interface VehicleState {
  distanceAlongM: number;
  speedMps: number;
}

/** Yields one fix for each simulated second, less the dropped ones. */
export function* simulateDrive(
  geometry: readonly LonLat[],
  options: DriveOptions
): Generator<SimulatedFix> {
  const {
    seed = 1,
    noiseM = 0,
    dropProbability = 0,
    outlierProbability = 0,
    hasVelocity = true,
  } = options;
  if (!(options.speedMps > 0))
    throw new RangeError(
      `speedMps must be greater than 0, received ${options.speedMps}`
    );
  const line = measureLine(geometry);
  const random = createRandom(seed);
  const noiseStepM = noiseM * Math.sqrt(1 - NOISE_CORRELATION ** 2);
  let eastErrorM = random.drawNormal(noiseM);
  let northErrorM = random.drawNormal(noiseM);
  let timestampMs = (options.startTimestampMs ?? 0) - 1000;
  let wasOutlier = false;

  for (const { distanceAlongM, speedMps } of moveVehicle(
    line,
    options,
    random
  )) {
    timestampMs += 1000;
    eastErrorM = eastErrorM * NOISE_CORRELATION + random.drawNormal(noiseStepM);
    northErrorM =
      northErrorM * NOISE_CORRELATION + random.drawNormal(noiseStepM);
    if (random.drawBoolean(dropProbability)) continue;

    const isOutlier: boolean =
      !wasOutlier && random.drawBoolean(outlierProbability);
    wasOutlier = isOutlier;
    const point = offsetPoint(
      getPointAlong(line, distanceAlongM),
      eastErrorM,
      northErrorM
    );
    // The velocity's error grows with the position's: 8 m gives 8° and 0.5 m/s.
    const headingDeg =
      (getBearingAlong(line, distanceAlongM) +
        random.drawNormal(noiseM) +
        360) %
      360;
    const isMoving = speedMps > 0;
    const reportedSpeedMps = isMoving
      ? Math.max(0, speedMps + random.drawNormal(noiseM / 16))
      : 0;
    const [lon, lat] = isOutlier ? displacePoint(point, random) : point;
    yield {
      distanceAlongM,
      fix: {
        lat,
        lon,
        timestampMs,
        accuracyM: Math.max(5, noiseM),
        speedMps: hasVelocity ? reportedSpeedMps : null,
        headingDeg: hasVelocity && isMoving ? headingDeg : null,
      },
    };
  }
}

function* moveVehicle(
  line: MeasuredLine,
  options: DriveOptions,
  random: Random
): Generator<VehicleState> {
  const { speedMps: cruiseSpeedMps, stopsPerKm = 0 } = options;
  let distanceAlongM = options.fromDistanceM ?? 0;
  // A drive that starts partway along is already under way.
  let speedMps = distanceAlongM > 0 ? cruiseSpeedMps : 0;
  let stopSecondsLeft = 0;

  while (distanceAlongM < line.lengthM) {
    yield { distanceAlongM, speedMps };
    if (stopSecondsLeft > 0 && speedMps === 0) {
      stopSecondsLeft--;
    } else if (
      stopSecondsLeft <= 0 &&
      random.drawBoolean((stopsPerKm * speedMps) / 1000)
    ) {
      stopSecondsLeft = random.drawUniform(5, 40);
    }
    const isCornerAhead = hasCorner(
      line,
      distanceAlongM,
      speedMps * CORNER_LOOKAHEAD_S
    );
    const roadSpeedMps = Math.min(
      cruiseSpeedMps,
      isCornerAhead ? CORNER_SPEED_MPS : Infinity
    );
    const targetSpeedMps = stopSecondsLeft > 0 ? 0 : roadSpeedMps;
    speedMps += clamp(
      targetSpeedMps - speedMps,
      -2 * ACCELERATION_MPS2,
      ACCELERATION_MPS2
    );
    distanceAlongM += speedMps;
  }
  for (let count = 0; count < PARKED_FIX_COUNT; count++)
    yield { distanceAlongM: line.lengthM, speedMps: 0 };
}

function hasCorner(
  line: MeasuredLine,
  fromM: number,
  lengthM: number
): boolean {
  const angleDeg = computeTurnAngleDeg(
    getBearingAlong(line, fromM),
    getBearingAlong(line, fromM + lengthM)
  );
  return Math.abs(angleDeg) >= CORNER_ANGLE_DEG;
}

function displacePoint(point: LonLat, random: Random): LonLat {
  const distanceM = random.drawUniform(80, 300);
  const angle = random.drawUniform(0, 2 * Math.PI);
  return offsetPoint(
    point,
    distanceM * Math.sin(angle),
    distanceM * Math.cos(angle)
  );
}

// The vehicle's drawn position between two fixes, and the camera that follows
// it. Pure: a motion is a function of time.
import {
  clamp,
  computeBearingDeg,
  computeDistanceM,
  getPointAlong,
  type DriveProgress,
  type LonLat,
  type MeasuredLine,
} from '@throughline/shared';
import {
  interpolateBearingDeg,
  interpolateNumber,
  interpolateVector,
} from '../camera/pose';

export interface VehicleState {
  point: LonLat;
  headingDeg: number;
  cameraBearingDeg: number;
  /** MapLibre zoom. */
  cameraZoom: number;
  distanceAlongM: number;
  /** The route that `point` is on; null while the vehicle is off it. */
  line: MeasuredLine | null;
}

export interface VehicleMotion {
  from: VehicleState;
  to: VehicleState;
  startMs: number;
  durationMs: number;
}

/** Both zooms read the zoom 14 tiles, and lower ones toward the horizon. */
const SLOW = { speedMps: 6, zoom: 16 };
const FAST = { speedMps: 31, zoom: 14.5 };
/** Keeps the vehicle marker from covering the arrow of a near maneuver. */
const MANEUVER_ZOOM_INCREMENT = 1;
const MANEUVER_APPROACH_M = 300;
/** The part of the remaining zoom change that is applied each second. */
const ZOOM_RATE_PER_S = 0.25;

const STATIONARY_SPEED_MPS = 0.7;
const STATIONARY_DRIFT_M = 12;
/** A prediction that overshot by less than this waits, and does not reverse. */
const MAX_OVERSHOOT_M = 40;
const MAX_ANIMATED_DISTANCE_M = 500;

function computeTargetZoom(progress: DriveProgress): number {
  const speedFraction =
    (progress.speedMps - SLOW.speedMps) / (FAST.speedMps - SLOW.speedMps);
  const zoom = interpolateNumber(
    SLOW.zoom,
    FAST.zoom,
    clamp(speedFraction, 0, 1)
  );
  const isNearManeuver =
    progress.maneuverAlongM !== null &&
    progress.maneuverAlongM - progress.distanceAlongM < MANEUVER_APPROACH_M;
  return isNearManeuver ? zoom + MANEUVER_ZOOM_INCREMENT : zoom;
}

function computeChordBearingDeg(
  line: MeasuredLine,
  fromM: number,
  toM: number
): number {
  return computeBearingDeg(
    getPointAlong(line, fromM),
    getPointAlong(line, toM)
  );
}

function getStateOnRoute(
  line: MeasuredLine,
  distanceAlongM: number
): Omit<VehicleState, 'cameraZoom'> {
  const alongM = clamp(distanceAlongM, 0, line.lengthM);
  return {
    point: getPointAlong(line, alongM),
    headingDeg: computeChordBearingDeg(line, alongM - 4, alongM + 4),
    // The longer chord starts a turn early, and ignores small bends.
    cameraBearingDeg: computeChordBearingDeg(line, alongM - 12, alongM + 20),
    distanceAlongM: alongM,
    line,
  };
}

/** The state `leadMs` after `progress`, if the vehicle keeps its speed. */
function predictState(
  progress: DriveProgress,
  line: MeasuredLine | null,
  leadMs: number
): VehicleState {
  const cameraZoom = computeTargetZoom(progress);
  if (line && progress.isOnRoute) {
    const leadM = (progress.speedMps * leadMs) / 1000;
    const alongM = progress.distanceAlongM + leadM;
    return { ...getStateOnRoute(line, alongM), cameraZoom };
  }
  const { point, headingDeg, distanceAlongM } = progress;
  return {
    point,
    headingDeg,
    cameraBearingDeg: headingDeg,
    cameraZoom,
    distanceAlongM,
    line: null,
  };
}

export function getVehicleState(
  { from, to, startMs, durationMs }: VehicleMotion,
  nowMs: number
): VehicleState {
  if (nowMs >= startMs + durationMs) return to;
  const fraction = Math.max(0, nowMs - startMs) / durationMs;
  const mix = (start: number, end: number): number =>
    interpolateNumber(start, end, fraction);
  const mixBearing = (startDeg: number, endDeg: number): number =>
    interpolateBearingDeg(startDeg, endDeg, fraction);

  const cameraBearingDeg = mixBearing(
    from.cameraBearingDeg,
    to.cameraBearingDeg
  );
  const cameraZoom = mix(from.cameraZoom, to.cameraZoom);
  if (to.line && to.line === from.line) {
    const alongM = mix(from.distanceAlongM, to.distanceAlongM);
    return {
      ...getStateOnRoute(to.line, alongM),
      cameraBearingDeg,
      cameraZoom,
    };
  }
  return {
    point: interpolateVector(from.point, to.point, fraction),
    headingDeg: mixBearing(from.headingDeg, to.headingDeg),
    cameraBearingDeg,
    cameraZoom,
    distanceAlongM: to.distanceAlongM,
    line: null,
  };
}

export interface MotionUpdate {
  progress: DriveProgress;
  line: MeasuredLine | null;
  nowMs: number;
  /** The time until the next update is due; 0 moves the vehicle at once. */
  durationMs: number;
}

/** Returns `previous` itself when the vehicle has nowhere new to go. */
export function planMotion(
  previous: VehicleMotion | null,
  { progress, line, nowMs, durationMs }: MotionUpdate
): VehicleMotion {
  const target = predictState(progress, line, durationMs);
  const from = previous && getVehicleState(previous, nowMs);
  const distanceM = from
    ? computeDistanceM(from.point, target.point)
    : Infinity;
  if (!previous || !from || distanceM > MAX_ANIMATED_DISTANCE_M) {
    const state = predictState(progress, line, 0);
    return { from: state, to: state, startMs: nowMs, durationMs: 0 };
  }

  if (previous.to.line === target.line) {
    const isStationary = progress.speedMps < STATIONARY_SPEED_MPS;
    const isDrifting =
      isStationary &&
      computeDistanceM(previous.to.point, target.point) < STATIONARY_DRIFT_M;
    if (isDrifting) return previous;

    const hasOvershot =
      !isStationary &&
      target.line !== null &&
      target.distanceAlongM < from.distanceAlongM &&
      distanceM < MAX_OVERSHOOT_M;
    if (hasOvershot) return { from, to: from, startMs: nowMs, durationMs: 0 };
  }

  const elapsedS = (nowMs - previous.startMs) / 1000;
  const cameraZoom = interpolateNumber(
    from.cameraZoom,
    target.cameraZoom,
    Math.min(2, elapsedS) * ZOOM_RATE_PER_S
  );
  return { from, to: { ...target, cameraZoom }, startMs: nowMs, durationMs };
}

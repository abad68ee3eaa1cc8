// A camera pose, and the interpolation between two poses.
import {
  computeTurnAngleDeg,
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  type LonLat,
} from '@throughline/shared';

export type Vector = [x: number, y: number];

export interface Pose {
  center: LonLat;
  /** MapLibre zoom. */
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
  /** Screen position of `center`, in pixels from the middle of the screen. */
  offsetPx: Vector;
}

/** Leaflet's zoom less MapLibre's, whose tiles are twice as wide. */
export const LEAFLET_ZOOM_OFFSET = 1;

const WORLD_SIZE_AT_ZOOM_0_PX = 512;

export function computeMetersPerPixel(latitude: number, zoom: number): number {
  const parallelLengthM =
    2 * Math.PI * EARTH_RADIUS_M * Math.cos(latitude * RADIANS_PER_DEGREE);
  return parallelLengthM / (WORLD_SIZE_AT_ZOOM_0_PX * 2 ** zoom);
}

/** Web Mercator, from [0, 0] in the north-west to [1, 1] in the south-east. */
function projectToWorld([lon, lat]: LonLat): Vector {
  const northing = Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE));
  return [0.5 + lon / 360, 0.5 - northing / (2 * Math.PI)];
}

function unprojectFromWorld([x, y]: Vector): LonLat {
  const latitudeRad = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return [(x - 0.5) * 360, latitudeRad / RADIANS_PER_DEGREE];
}

export function interpolateNumber(
  from: number,
  to: number,
  fraction: number
): number {
  return from + (to - from) * fraction;
}

export function interpolateVector(
  from: Vector,
  to: Vector,
  fraction: number
): Vector {
  return [
    interpolateNumber(from[0], to[0], fraction),
    interpolateNumber(from[1], to[1], fraction),
  ];
}

export function interpolateBearingDeg(
  fromDeg: number,
  toDeg: number,
  fraction: number
): number {
  return (fromDeg + computeTurnAngleDeg(fromDeg, toDeg) * fraction + 360) % 360;
}

/**
 * The path of van Wijk and Nuij, "Smooth and efficient zooming and panning",
 * which zooms out between distant views. This form is stable as `distance`
 * approaches zero, where d3-interpolate's returns NaN.
 */
function interpolateFlight(
  fromWidth: number,
  toWidth: number,
  distance: number,
  fraction: number
): { width: number; distanceFraction: number } {
  const span = 2 * Math.max(distance, Number.EPSILON);
  const widthTerm = toWidth ** 2 - fromWidth ** 2;
  const start = -Math.asinh((widthTerm + span ** 2) / (2 * fromWidth * span));
  const end = -Math.asinh((widthTerm - span ** 2) / (2 * toWidth * span));
  const current = interpolateNumber(start, end, fraction);
  const scale = fromWidth / Math.cosh(current);
  return {
    width: scale * Math.cosh(start),
    distanceFraction: (scale * Math.sinh(current - start)) / span,
  };
}

export function interpolatePose(from: Pose, to: Pose, fraction: number): Pose {
  const start = projectToWorld(from.center);
  const end = projectToWorld(to.center);
  const { width, distanceFraction } = interpolateFlight(
    2 ** -from.zoom,
    2 ** -to.zoom,
    Math.hypot(end[0] - start[0], end[1] - start[1]),
    fraction
  );
  return {
    center: unprojectFromWorld(interpolateVector(start, end, distanceFraction)),
    zoom: -Math.log2(width),
    bearingDeg: interpolateBearingDeg(from.bearingDeg, to.bearingDeg, fraction),
    pitchDeg: interpolateNumber(from.pitchDeg, to.pitchDeg, fraction),
    offsetPx: interpolateVector(from.offsetPx, to.offsetPx, fraction),
  };
}

/**
 * Applies to `pose`, which can have any bearing, the gesture that moved a
 * north-up camera from `gestureStart` to `gestureEnd`. The result is not tilted.
 */
export function applyGesture(
  pose: Pose,
  gestureStart: Pose,
  gestureEnd: Pose
): Pose {
  const [startX, startY] = projectToWorld(gestureStart.center);
  const [endX, endY] = projectToWorld(gestureEnd.center);
  const scale = 2 ** (gestureStart.zoom - pose.zoom);
  const right = (endX - startX) * scale;
  const down = (endY - startY) * scale;
  const cosine = Math.cos(pose.bearingDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(pose.bearingDeg * RADIANS_PER_DEGREE);
  const [x, y] = projectToWorld(pose.center);
  return {
    ...pose,
    center: unprojectFromWorld([
      x + right * cosine - down * sine,
      y + right * sine + down * cosine,
    ]),
    zoom: pose.zoom + gestureEnd.zoom - gestureStart.zoom,
    pitchDeg: 0,
  };
}

// A camera pose, and the interpolation between two poses.
import {
  computeTurnAngleDeg,
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  type LonLat,
} from '@throughline/shared';
import { interpolateNumber, interpolateZoom } from 'd3-interpolate';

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

export function interpolateBearingDeg(
  fromDeg: number,
  toDeg: number,
  fraction: number
): number {
  return (fromDeg + computeTurnAngleDeg(fromDeg, toDeg) * fraction + 360) % 360;
}

/** Zooms out on the way between distant poses, so that both stay in context. */
export function interpolatePose(from: Pose, to: Pose, fraction: number): Pose {
  // The interpolator treats a distance below 1e-6 as zero, so use fine units.
  const unitsPerWorld = 2 ** 20;
  const toView = ({ center, zoom }: Pose): [number, number, number] => {
    const [x, y] = projectToWorld(center);
    return [x * unitsPerWorld, y * unitsPerWorld, unitsPerWorld / 2 ** zoom];
  };
  const [x, y, width] = interpolateZoom(toView(from), toView(to))(fraction);
  return {
    center: unprojectFromWorld([x / unitsPerWorld, y / unitsPerWorld]),
    zoom: Math.log2(unitsPerWorld / width),
    bearingDeg: interpolateBearingDeg(from.bearingDeg, to.bearingDeg, fraction),
    pitchDeg: interpolateNumber(from.pitchDeg, to.pitchDeg)(fraction),
    offsetPx: [
      interpolateNumber(from.offsetPx[0], to.offsetPx[0])(fraction),
      interpolateNumber(from.offsetPx[1], to.offsetPx[1])(fraction),
    ],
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

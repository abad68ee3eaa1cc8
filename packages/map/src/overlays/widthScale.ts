// How much wider a line must be on the ground to keep its width on a tilted map.
import {
  clamp,
  computeBearingDeg,
  computeDistanceM,
  RADIANS_PER_DEGREE,
  type LonLat,
} from '@throughline/shared';
import { computeMetersPerPixel, type Pose } from '../camera/pose';

/** MapLibre's camera distance in screen heights, at its default field of view. */
const CAMERA_DISTANCE_RATIO = 1.5;
/** A larger scale makes a visible bulge where the route turns a corner. */
const MAX_WIDTH_SCALE = 2;

export function computeWidthScale(
  pose: Pose,
  screenHeightPx: number,
  from: LonLat,
  to: LonLat
): number {
  const getViewAngleRad = (start: LonLat, end: LonLat): number =>
    (computeBearingDeg(start, end) - pose.bearingDeg) * RADIANS_PER_DEGREE;
  const pitchRad = pose.pitchDeg * RADIANS_PER_DEGREE;

  const aheadM =
    computeDistanceM(pose.center, from) *
    Math.cos(getViewAngleRad(pose.center, from));
  const aheadPx =
    Math.max(0, aheadM) / computeMetersPerPixel(pose.center[1], pose.zoom);
  const cameraDistancePx = CAMERA_DISTANCE_RATIO * screenHeightPx;
  const scaleX = 1 / (1 + (aheadPx * Math.sin(pitchRad)) / cameraDistancePx);
  const scaleY = scaleX ** 2 * Math.cos(pitchRad);

  // The drawn width of a segment is its drawn area over its drawn length.
  const angleRad = getViewAngleRad(from, to);
  const lengthScale = Math.hypot(
    scaleX * Math.sin(angleRad),
    scaleY * Math.cos(angleRad)
  );
  return clamp(lengthScale / (scaleX * scaleY), 1, MAX_WIDTH_SCALE);
}

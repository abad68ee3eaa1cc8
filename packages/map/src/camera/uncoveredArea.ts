// The part of the screen that the app's controls leave uncovered.
import type { MapInsets } from '@throughline/shared';
import type { Vector } from './pose';

/** A fully expanded sheet must not shrink the camera's subject to nothing. */
const MIN_UNCOVERED_FRACTION = 0.2;

/** The vehicle's position down the uncovered area; most of it shows the road ahead. */
const VEHICLE_HEIGHT_FRACTION = 0.76;

export const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

export function limitInsets(
  insets: MapInsets,
  [width, height]: Vector
): MapInsets {
  const maxCoveredWidth = width * (1 - MIN_UNCOVERED_FRACTION);
  const maxCoveredHeight = height * (1 - MIN_UNCOVERED_FRACTION);
  const top = Math.min(insets.top, maxCoveredHeight);
  const left = Math.min(insets.left, maxCoveredWidth);
  return {
    top,
    left,
    bottom: Math.min(insets.bottom, maxCoveredHeight - top),
    right: Math.min(insets.right, maxCoveredWidth - left),
  };
}

/** Adds `margin`, reduced so that it takes at most half of the uncovered area. */
export function addMargin(
  insets: MapInsets,
  margin: MapInsets,
  [width, height]: Vector
): MapInsets {
  const scale = Math.min(
    1,
    (width - insets.left - insets.right) /
      2 /
      (margin.left + margin.right || 1),
    (height - insets.top - insets.bottom) /
      2 /
      (margin.top + margin.bottom || 1)
  );
  return {
    top: insets.top + margin.top * scale,
    right: insets.right + margin.right * scale,
    bottom: insets.bottom + margin.bottom * scale,
    left: insets.left + margin.left * scale,
  };
}

/** In pixels from the middle of the screen. */
export function computeVehicleOffsetPx(
  insets: MapInsets,
  [, height]: Vector
): Vector {
  const uncoveredHeight = height - insets.top - insets.bottom;
  return [
    (insets.left - insets.right) / 2,
    insets.top + uncoveredHeight * VEHICLE_HEIGHT_FRACTION - height / 2,
  ];
}

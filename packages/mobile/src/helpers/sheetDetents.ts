// The heights at which a sheet rests.
export const DETENTS = ['collapsed', 'half', 'expanded'] as const;
export type Detent = (typeof DETENTS)[number];

const HALF_HEIGHT_FRACTION = 0.52;

/** `collapsed` shows only the header. No detent is lower than the header. */
export function computeDetentHeights(
  collapsedHeight: number,
  maxHeight: number,
  screenHeight: number
): Record<Detent, number> {
  const collapsed = Math.min(collapsedHeight, maxHeight);
  const half = Math.max(
    collapsed,
    Math.round(screenHeight * HALF_HEIGHT_FRACTION)
  );
  return { collapsed, half: Math.min(half, maxHeight), expanded: maxHeight };
}

export function findNearestIndex(
  values: readonly number[],
  target: number
): number {
  const distances = values.map(value => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}

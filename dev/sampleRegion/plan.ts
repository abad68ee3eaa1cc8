// The region is laid out on a flat plan in meters, where every street is
// straight and its points lie on one lattice, so streets that cross connect.
// `projectPlanPoint` then bends the suburbs and the highway.
import { clamp, offsetPoint, type LonLat } from '@throughline/shared';

/** `[east, north]` from the centre of the first town. */
export type PlanPoint = [number, number];
/** `[west, south, east, north]`. */
export type PlanBox = [number, number, number, number];

export const LATTICE_STEP_M = 20;
/** A multiple of the lattice step, for roads outside the towns. */
export const RURAL_STEP_M = 200;
export const SECOND_TOWN_X = 840_000;

/** Open country in Nebraska; the second town is in Illinois. */
const ORIGIN: LonLat = [-99.6, 41.9];
const SUBURB_BEND_M = 70;

/** Each is enclosed by through roads, which stay straight. */
export const SUBURBS: PlanBox[] = [
  [-720, 600, 0, 1800],
  [0, 600, 720, 1800],
  [720, 600, 1560, 1800],
  [720, 0, 1560, 600],
  [1560, 0, 2400, 600],
  [-2400, 0, -1440, 1200],
  [-720, -2400, 0, -1560],
  [0, -2400, 720, -1560],
];

/** The numbers from `first` to `last` inclusive. */
export function listRange(first: number, last: number, step: number): number[] {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}

export function traceEastward(
  y: number,
  [fromX, toX]: [number, number],
  stepM = LATTICE_STEP_M
): PlanPoint[] {
  return listRange(fromX, toX, stepM).map(x => [x, y]);
}

export function traceNorthward(
  x: number,
  [fromY, toY]: [number, number]
): PlanPoint[] {
  return listRange(fromY, toY, LATTICE_STEP_M).map(y => [x, y]);
}

export function traceBox([west, south, east, north]: PlanBox): PlanPoint[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** A closed counterclockwise ring that starts due east of its centre. */
export function traceRing(
  [centerX, centerY]: PlanPoint,
  pointCount: number,
  getRadiusM: (angle: number) => number
): PlanPoint[] {
  return listRange(0, pointCount, 1).map(index => {
    const angle = (2 * Math.PI * (index % pointCount)) / pointCount;
    return [
      centerX + getRadiusM(angle) * Math.cos(angle),
      centerY + getRadiusM(angle) * Math.sin(angle),
    ];
  });
}

export function doBoxesOverlap(first: PlanBox, second: PlanBox): boolean {
  return (
    first[0] < second[2] &&
    second[0] < first[2] &&
    first[1] < second[3] &&
    second[1] < first[3]
  );
}

/** Rounds to OSRM's precision, which also makes common points identical. */
export function projectPlanPoint(point: PlanPoint): LonLat {
  const [x, y] = bendSuburb(point);
  const [lon, lat] = offsetPoint(ORIGIN, x, y + getHighwayOffsetM(x));
  return [Number(lon.toFixed(6)), Number(lat.toFixed(6))];
}

/** Displaces a point by a wave that fades to zero at the suburb's edges. */
function bendSuburb([x, y]: PlanPoint): PlanPoint {
  const suburb = SUBURBS.find(box => doBoxesOverlap(box, [x, y, x, y]));
  if (!suburb) return [x, y];
  const [west, south, east, north] = suburb;
  const amplitudeM =
    SUBURB_BEND_M *
    Math.sin((Math.PI * (x - west)) / (east - west)) *
    Math.sin((Math.PI * (y - south)) / (north - south));
  return [
    x + amplitudeM * Math.sin(y / 190 + west),
    y + amplitudeM * Math.sin(x / 140 + south),
  ];
}

/** Long and short waves that fade to zero at both towns. */
function getHighwayOffsetM(x: number): number {
  const envelope = Math.sin(Math.PI * clamp(x / SECOND_TOWN_X, 0, 1)) ** 2;
  return (
    30_000 * envelope * Math.sin(x / 90_000) +
    900 * Math.sqrt(envelope) * Math.sin(x / 5_000)
  );
}

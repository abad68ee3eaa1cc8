// The spatial index: a linear quadtree over Web Mercator tiles. A place's key is
// its position on the Z-order curve, so every tile is one range of keys.
import {
  computeDistanceM,
  RADIANS_PER_DEGREE,
  type BoundingBox,
  type LonLat,
} from '@throughline/shared';

export interface Cell {
  zoom: number;
  x: number;
  y: number;
}

/** 50 bits, so that a number holds a rowid exactly. A cell is at most 1.2 m wide. */
export const KEY_ZOOM = 25;

export function getCellOfPoint([lon, lat]: LonLat, zoom: number): Cell {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    zoom,
    x: Math.floor((lon / 360 + 0.5) * 2 ** zoom),
    y: Math.floor((0.5 - mercatorY / (2 * Math.PI)) * 2 ** zoom),
  };
}

/** The first and last key in `cell`. */
export function getKeyRange({ zoom, x, y }: Cell): [number, number] {
  let quadkey = 0;
  for (let bit = zoom - 1; bit >= 0; bit--) {
    quadkey = quadkey * 4 + ((y >> bit) & 1) * 2 + ((x >> bit) & 1);
  }
  const keyCount = 4 ** (KEY_ZOOM - zoom);
  return [quadkey * keyCount, (quadkey + 1) * keyCount - 1];
}

export function getKeyOfPoint(point: LonLat, zoom = KEY_ZOOM): number {
  return getKeyRange(getCellOfPoint(point, zoom))[0];
}

export function getCellOfKey(key: number): Cell {
  const cell = { zoom: KEY_ZOOM, x: 0, y: 0 };
  for (let bit = 0, remainder = key; remainder > 0; bit++) {
    // Bitwise operators keep the low 32 bits, which include the 2 read here.
    cell.x |= (remainder & 1) << bit;
    cell.y |= ((remainder >> 1) & 1) << bit;
    remainder = Math.floor(remainder / 4);
  }
  return cell;
}

export function listChildCells({ zoom, x, y }: Cell): Cell[] {
  return [0, 1, 2, 3].map(quadrant => ({
    zoom: zoom + 1,
    x: x * 2 + (quadrant & 1),
    y: y * 2 + (quadrant >> 1),
  }));
}

export function getCellBox({ zoom, x, y }: Cell): BoundingBox {
  const cellCount = 2 ** zoom;
  const toLon = (column: number): number => (column / cellCount - 0.5) * 360;
  const toLat = (row: number): number =>
    Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / cellCount))) /
    RADIANS_PER_DEGREE;
  return [toLon(x), toLat(y + 1), toLon(x + 1), toLat(y)];
}

/** Only `bbox` may cross the antimeridian. */
export function intersectsBox(
  cellBox: BoundingBox,
  [west, south, east, north]: BoundingBox
): boolean {
  const overlapsLongitude =
    west <= east
      ? cellBox[2] >= west && cellBox[0] <= east
      : cellBox[2] >= west || cellBox[0] <= east;
  return overlapsLongitude && cellBox[3] >= south && cellBox[1] <= north;
}

/** The great-circle distance from `point` to the nearest point of a box. */
export function computeBoxDistanceM(
  point: LonLat,
  [west, south, east, north]: BoundingBox
): number {
  const [lon, lat] = point;
  const clampLatitude = (value: number): number =>
    Math.min(north, Math.max(south, value));
  if (lon >= west && lon <= east) {
    return computeDistanceM(point, [lon, clampLatitude(lat)]);
  }

  const westCosine = Math.cos((west - lon) * RADIANS_PER_DEGREE);
  const eastCosine = Math.cos((east - lon) * RADIANS_PER_DEGREE);
  const edgeLon = westCosine > eastCosine ? west : east;
  const edgeCosine = Math.max(westCosine, eastCosine);
  if (edgeCosine <= 0) {
    return Math.min(
      computeDistanceM(point, [edgeLon, south]),
      computeDistanceM(point, [edgeLon, north])
    );
  }
  // The nearest point of a meridian is poleward of the point's own latitude.
  const nearestLat =
    Math.atan(Math.tan(lat * RADIANS_PER_DEGREE) / edgeCosine) /
    RADIANS_PER_DEGREE;
  return computeDistanceM(point, [edgeLon, clampLatitude(nearestLat)]);
}

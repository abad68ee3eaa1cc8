// Web Mercator tile addresses, and the tiles that a route passes.
import {
  clamp,
  CORRIDOR_BUFFER_M,
  EARTH_RADIUS_M,
  getPointAlong,
  RADIANS_PER_DEGREE,
  type LonLat,
  type MeasuredLine,
} from '@throughline/shared';

/** The highest data zoom. MapLibre scales these tiles for closer views. */
export const MAX_TILE_ZOOM = 14;

const GRID_SIZE = 2 ** MAX_TILE_ZOOM;
const MAX_LATITUDE = 85;
const SAMPLE_INTERVAL_M = 40;

/** A tile address as "z/x/y". */
export type TileKey = string;

/** A section of a route that is within the buffer of one highest-zoom tile. */
export interface TileVisit {
  x: number;
  y: number;
  fromM: number;
  untilM: number;
}

/** Wraps `x` at the antimeridian, and clamps `y` at the poles. */
export function formatTileKey(z: number, x: number, y: number): TileKey {
  const gridSize = 2 ** z;
  return `${z}/${(x + gridSize) % gridSize}/${clamp(y, 0, gridSize - 1)}`;
}

export function getTilePath(key: TileKey): string {
  return `/tiles/${key}.pbf`;
}

/**
 * Lists, in order of `fromM`, the visits of all highest-zoom tiles within
 * `CORRIDOR_BUFFER_M` of `line` between two distances. A route that returns to
 * a tile visits it again.
 */
export function listTileVisits(
  line: MeasuredLine,
  fromM: number,
  untilM: number
): TileVisit[] {
  const visits: TileVisit[] = [];
  const latestVisits = new Map<number, TileVisit>();

  // Each section is represented by its midpoint. The radius exceeds the buffer
  // by half a section, and 1 m for the change of scale with latitude.
  const radiusM = CORRIDOR_BUFFER_M + SAMPLE_INTERVAL_M / 2 + 1;
  let sectionFromM = fromM;
  do {
    const sectionUntilM = Math.min(sectionFromM + SAMPLE_INTERVAL_M, untilM);
    const midpoint = getPointAlong(line, (sectionFromM + sectionUntilM) / 2);
    forEachTileInRadius(midpoint, radiusM, (x, y) => {
      const tileIndex = y * GRID_SIZE + x;
      const latestVisit = latestVisits.get(tileIndex);
      if (latestVisit?.untilM === sectionFromM) {
        latestVisit.untilM = sectionUntilM;
      } else {
        const visit = { x, y, fromM: sectionFromM, untilM: sectionUntilM };
        visits.push(visit);
        latestVisits.set(tileIndex, visit);
      }
    });
    sectionFromM = sectionUntilM;
  } while (sectionFromM < untilM);
  return visits;
}

function forEachTileInRadius(
  [lon, lat]: LonLat,
  radiusM: number,
  callback: (x: number, y: number) => void
): void {
  const latitudeRad =
    clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  const centerX = (lon / 360 + 0.5) * GRID_SIZE;
  const centerY =
    (0.5 - Math.asinh(Math.tan(latitudeRad)) / (2 * Math.PI)) * GRID_SIZE;
  const tileWidthM =
    (2 * Math.PI * EARTH_RADIUS_M * Math.cos(latitudeRad)) / GRID_SIZE;
  const radius = radiusM / tileWidthM;

  for (let y = Math.floor(centerY - radius); y <= centerY + radius; y++) {
    for (let x = Math.floor(centerX - radius); x <= centerX + radius; x++) {
      const offsetX = centerX - clamp(centerX, x, x + 1);
      const offsetY = centerY - clamp(centerY, y, y + 1);
      if (offsetX ** 2 + offsetY ** 2 <= radius ** 2) callback(x, y);
    }
  }
}

// Computes which tiles a route's corridor holds, in download order.
import { clamp, type MeasuredLine } from '@throughline/shared';
import { z } from 'zod';
import {
  formatTileKey,
  listTileVisits,
  MAX_TILE_ZOOM,
  type TileKey,
} from './tileGrid';

export const MAX_CORRIDOR_LENGTH_M = 800_000;
export const MAX_CORRIDOR_TILE_COUNT = 2500;

/** Display zoom 12. A Leaflet zoom is one more than its data zoom. */
export const MIN_DETAIL_ZOOM = 11;

export const corridorPlanSchema = z.object({
  /** The section of the route that `tiles` covers. */
  fromM: z.number(),
  untilM: z.number(),
  routeLengthM: z.number(),
  /** In order of `neededFromM`, the distance at which the route first needs it. */
  tiles: z.array(z.object({ key: z.string(), neededFromM: z.number() })),
});
export type CorridorPlan = z.infer<typeof corridorPlanSchema>;

export function planCorridor(
  line: MeasuredLine,
  fromDistanceM: number
): CorridorPlan {
  const fromM = clamp(fromDistanceM, 0, line.lengthM);
  const untilM = Math.min(fromM + MAX_CORRIDOR_LENGTH_M, line.lengthM);
  const tiles: CorridorPlan['tiles'] = [];
  const plannedKeys = new Set<TileKey>();

  for (const visit of listTileVisits(line, fromM, untilM)) {
    for (const key of listTilesAtAllZooms(visit.x, visit.y)) {
      if (plannedKeys.has(key)) continue;
      plannedKeys.add(key);
      tiles.push({ key, neededFromM: visit.fromM });
    }
  }
  return truncatePlan(
    { fromM, untilM, routeLengthM: line.lengthM, tiles },
    MAX_CORRIDOR_TILE_COUNT
  );
}

/** Shortens the far end of `plan` to at most `tileCount` tiles. */
export function truncatePlan(
  plan: CorridorPlan,
  tileCount: number
): CorridorPlan {
  const firstDroppedTile = plan.tiles[tileCount];
  if (!firstDroppedTile) return plan;
  return {
    ...plan,
    untilM: firstDroppedTile.neededFromM,
    tiles: plan.tiles.slice(0, tileCount),
  };
}

/**
 * A highest-zoom tile, its ancestors at the detail zooms, and the 2 x 2 tiles
 * around it at each overview zoom. Zoomed out, the buffer is only a few pixels
 * wide; half a tile (256 px or more) on each side fills the width of a phone.
 */
function listTilesAtAllZooms(x: number, y: number): TileKey[] {
  const keys: TileKey[] = [];
  for (let zoom = MAX_TILE_ZOOM; zoom >= 0; zoom--) {
    const scale = 2 ** (zoom - MAX_TILE_ZOOM);
    const centerX = (x + 0.5) * scale;
    const centerY = (y + 0.5) * scale;
    const offsets = zoom >= MIN_DETAIL_ZOOM ? [0] : [-0.5, 0.5];
    for (const offsetY of offsets) {
      for (const offsetX of offsets) {
        const column = Math.floor(centerX + offsetX);
        keys.push(formatTileKey(zoom, column, Math.floor(centerY + offsetY)));
      }
    }
  }
  return keys;
}

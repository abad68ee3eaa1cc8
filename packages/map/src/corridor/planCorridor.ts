// Computes which tiles a route's corridor holds, in download order.
import { clamp, type MeasuredLine } from '@throughline/shared';
import { z } from 'zod';
import {
  formatTileKey,
  listTileVisits,
  MAX_TILE_ZOOM,
  type TileKey,
  type TileVisit,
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
    // Visits inside one tile of `MIN_DETAIL_ZOOM` have the same overview tiles.
    const keys = listDetailTiles(visit);
    if (!plannedKeys.has(keys.at(-1)!)) keys.push(...listOverviewTiles(visit));
    for (const key of keys) {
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

/** The visited tile and its ancestors, from the highest zoom down. */
function listDetailTiles({ x, y }: TileVisit): TileKey[] {
  const keys: TileKey[] = [];
  for (let zoom = MAX_TILE_ZOOM; zoom >= MIN_DETAIL_ZOOM; zoom--) {
    const shift = MAX_TILE_ZOOM - zoom;
    keys.push(formatTileKey(zoom, x >> shift, y >> shift));
  }
  return keys;
}

/**
 * The 2 x 2 tiles around the visited tile at each overview zoom. Zoomed out,
 * the buffer is only a few pixels wide; half a tile (256 px or more) on each
 * side fills the width of a phone.
 */
function listOverviewTiles({ x, y }: TileVisit): TileKey[] {
  const keys: TileKey[] = [];
  for (let zoom = MIN_DETAIL_ZOOM - 1; zoom >= 0; zoom--) {
    const scale = 2 ** (zoom - MAX_TILE_ZOOM);
    const cornerX = Math.round(x * scale);
    const cornerY = Math.round(y * scale);
    for (const row of [cornerY - 1, cornerY]) {
      for (const column of [cornerX - 1, cornerX]) {
        keys.push(formatTileKey(zoom, column, row));
      }
    }
  }
  return keys;
}

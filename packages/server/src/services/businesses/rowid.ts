// A place's rowid is its quadkey followed by three bits for its category, so a
// full-text match can be located and filtered without reading the place.
import { CATEGORIES, type Category } from '@throughline/shared';
import { getCellOfKey, type Cell } from './quadkey';

export const CATEGORY_CODE_COUNT = 8;

/** 0 for a landmark, which has no category. */
export function getCategoryCode(category: Category | undefined): number {
  return category ? CATEGORIES.indexOf(category) + 1 : 0;
}

/** A bigint, since FTS5 needs an integer and a number is bound as a float. */
export function toRowid(key: number, categoryCode: number): bigint {
  return BigInt(key * CATEGORY_CODE_COUNT + categoryCode);
}

export function getCellOfRowid(rowid: number): Cell {
  return getCellOfKey(Math.floor(rowid / CATEGORY_CODE_COUNT));
}

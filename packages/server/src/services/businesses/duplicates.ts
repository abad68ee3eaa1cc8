// Decides whether two OSM features are one business, and merges their records.
import type { PlaceRecord } from './types';
import { splitWords, toNameKey } from './words';

function sharesName(first: PlaceRecord, second: PlaceRecord): boolean {
  const nameKeys = first.names.map(name => toNameKey(splitWords(name)));
  return second.names.some(name =>
    nameKeys.includes(toNameKey(splitWords(name)))
  );
}

/**
 * For an area and a neighboring feature. `isInside` is whether the neighbor is
 * within the area's bounding box, as opposed to only beside it.
 */
export function isSameBusiness(
  area: PlaceRecord,
  neighbor: PlaceRecord,
  isInside: boolean
): boolean {
  if (area.place.category !== neighbor.place.category) return false;
  const isSameKind = area.place.kind === neighbor.place.kind;
  const unnamedCount = [area, neighbor].filter(
    ({ names }) => names.length === 0
  ).length;

  if (unnamedCount === 2) return isSameKind;
  if (unnamedCount === 1) return isSameKind && isInside;
  // A store and its garden center share a brand, but not a name or a kind.
  return (
    sharesName(area, neighbor) &&
    (isSameKind ||
      toNameKey(splitWords(area.place.name)) ===
        toNameKey(splitWords(neighbor.place.name)))
  );
}

/** The record with the better rank wins, and `neighbor` wins a tie. */
export function mergeRecords(
  area: PlaceRecord,
  neighbor: PlaceRecord
): PlaceRecord {
  const isAreaPreferred =
    neighbor.names.length === 0 || area.rank < neighbor.rank;
  const [preferred, other] = isAreaPreferred
    ? [area, neighbor]
    : [neighbor, area];
  const { id, lat, lon } = neighbor.place;
  return {
    place: { ...other.place, ...preferred.place, id, lat, lon },
    rank: preferred.rank,
    names: [...new Set([...preferred.names, ...other.names])],
    kindWords: [...new Set([...preferred.kindWords, ...other.kindWords])],
  };
}

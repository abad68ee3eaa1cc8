// Finds the businesses and landmarks that match a query, and ranks them.
import {
  computeDistanceM,
  isInsideBox,
  MAX_SEARCH_RESULTS,
  toLonLat,
  type Category,
  type Place,
} from '@throughline/shared';
import type { Database } from 'better-sqlite3';
import {
  matchCategory,
  matchNameAndKind,
  parseCategoryLabel,
  matchExactly,
  matchNamePrefix,
  matchNameWithTypo,
  matchWords,
  matchWordsWithTypo,
  restrictToCategory,
} from './matchExpressions';
import { prepareNearestKeys, type SearchArea } from './nearestKeys';
import { openVocabulary } from './vocabulary';

/** Lower is better. */
export const MATCH_QUALITY = {
  exact: 0,
  namePrefix: 1,
  nameAndKind: 2,
  words: 3,
  nameWithTypo: 4,
  wordsWithTypo: 5,
} as const;

/** Any match within this distance ranks above a better match beyond it. */
export const NEARBY_RADIUS_M = 80_000;

export interface PlaceQuery extends SearchArea {
  /** At least one word, from `splitWords`. */
  words: string[];
  category?: Category;
}

export interface PlaceMatch {
  place: Place;
  quality: number;
  distanceM: number;
}

export function isNearby({ distanceM }: { distanceM: number }): boolean {
  return distanceM <= NEARBY_RADIUS_M;
}

export function hasTypo({ quality }: { quality: number }): boolean {
  return quality >= MATCH_QUALITY.nameWithTypo;
}

function compareMatches(first: PlaceMatch, second: PlaceMatch): number {
  return (
    Number(isNearby(second)) - Number(isNearby(first)) ||
    first.quality - second.quality ||
    first.distanceM - second.distanceM
  );
}

export function preparePlaceMatcher(
  database: Database
): (query: PlaceQuery) => PlaceMatch[] {
  const iterateNearestKeys = prepareNearestKeys(database);
  const vocabulary = openVocabulary(database);
  const selectPlace = database
    .prepare<[number], string>('SELECT place_json FROM places WHERE key = ?')
    .pluck();

  return ({ words, category, center, bbox, radiusM = Infinity }) => {
    const matchesByKey = new Map<number, PlaceMatch>();
    let nearbyCount = 0;
    let hasLiteralMatch = false;

    /** Adds the nearest matches that can still be among the results. */
    function collectMatches(quality: number, expression: string | null): void {
      if (!expression || nearbyCount >= MAX_SEARCH_RESULTS) return;
      const isFull = (): boolean => matchesByKey.size >= MAX_SEARCH_RESULTS;
      // A distant correction is noise once the text matches as it was typed.
      const isNearbyOnly =
        isFull() || (hasTypo({ quality }) && hasLiteralMatch);
      const keys = iterateNearestKeys(
        restrictToCategory(expression, category),
        {
          center,
          bbox,
          radiusM: isNearbyOnly ? Math.min(radiusM, NEARBY_RADIUS_M) : radiusM,
        }
      );
      for (const key of keys) {
        if (matchesByKey.has(key)) continue;
        const place: Place = JSON.parse(selectPlace.get(key)!);
        const point = toLonLat(place);
        if (bbox && !isInsideBox(point, bbox)) continue;

        const distanceM = computeDistanceM(center, point);
        const match = { place, quality, distanceM };
        matchesByKey.set(key, match);
        hasLiteralMatch ||= !hasTypo(match);
        if (isNearby(match)) nearbyCount++;
        if (isNearby(match) ? nearbyCount >= MAX_SEARCH_RESULTS : isFull()) {
          return;
        }
      }
    }

    const labelCategory = parseCategoryLabel(words);
    if (labelCategory && labelCategory === (category ?? labelCategory)) {
      collectMatches(MATCH_QUALITY.exact, matchCategory(labelCategory));
    } else {
      collectMatches(MATCH_QUALITY.exact, matchExactly(words));
      collectMatches(MATCH_QUALITY.namePrefix, matchNamePrefix(words));
      collectMatches(MATCH_QUALITY.nameAndKind, matchNameAndKind(words));
      collectMatches(MATCH_QUALITY.words, matchWords(words, vocabulary));
    }
    if (nearbyCount === 0 && !labelCategory) {
      const { nameWithTypo, wordsWithTypo } = MATCH_QUALITY;
      collectMatches(nameWithTypo, matchNameWithTypo(words, vocabulary));
      collectMatches(wordsWithTypo, matchWordsWithTypo(words, vocabulary));
    }
    return [...matchesByKey.values()]
      .sort(compareMatches)
      .slice(0, MAX_SEARCH_RESULTS);
  };
}

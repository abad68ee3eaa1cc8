// Finds the businesses and landmarks that match a query, and ranks them.
import {
  computeDistanceM,
  isInsideBox,
  MAX_SEARCH_RESULTS,
  toLonLat,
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
  restrictKindsToCategory,
} from './matchExpressions';
import { prepareNearestRowids, type SearchScope } from './nearestRowids';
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

/** With this many words, a nearby exact match makes looser matches needless. */
const SPECIFIC_QUERY_WORDS = 3;

export interface PlaceQuery extends SearchScope {
  /** At least one word, from `splitWords`. */
  words: string[];
  /** The worst `MATCH_QUALITY` to search for. */
  worstQuality?: number;
}

export interface PlaceMatch {
  place: Place;
  quality: number;
  distanceM: number;
}

export function isNearby({ distanceM }: { distanceM: number }): boolean {
  return distanceM <= NEARBY_RADIUS_M;
}

export function isExact({ quality }: PlaceMatch): boolean {
  return quality === MATCH_QUALITY.exact;
}

export function hasMatchingName({ quality }: PlaceMatch): boolean {
  return quality <= MATCH_QUALITY.namePrefix;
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
  const iterateNearestRowids = prepareNearestRowids(database);
  const vocabulary = openVocabulary(database);
  const selectPlace = database
    .prepare<[number], string>('SELECT place_json FROM places WHERE rowid = ?')
    .pluck();

  return ({
    words,
    category,
    center,
    bbox,
    radiusM = Infinity,
    worstQuality = Infinity,
  }) => {
    const matchesByRowid = new Map<number, PlaceMatch>();
    let nearbyCount = 0;
    let hasLiteralMatch = false;

    /** Adds the nearest matches that can still be among the results. */
    function collectMatches(quality: number, expression: string | null): void {
      if (!expression || quality > worstQuality) return;
      if (nearbyCount >= MAX_SEARCH_RESULTS) return;
      const isFull = (): boolean => matchesByRowid.size >= MAX_SEARCH_RESULTS;
      // A distant correction is noise once the text matches as it was typed.
      const isNearbyOnly =
        isFull() || (hasTypo({ quality }) && hasLiteralMatch);
      const rowids = iterateNearestRowids(
        restrictKindsToCategory(expression, category),
        {
          center,
          bbox,
          category,
          radiusM: isNearbyOnly ? Math.min(radiusM, NEARBY_RADIUS_M) : radiusM,
        }
      );
      for (const rowid of rowids) {
        if (matchesByRowid.has(rowid)) continue;
        const place: Place = JSON.parse(selectPlace.get(rowid)!);
        const point = toLonLat(place);
        if (bbox && !isInsideBox(point, bbox)) continue;

        const distanceM = computeDistanceM(center, point);
        const match = { place, quality, distanceM };
        matchesByRowid.set(rowid, match);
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
      const isIdentified =
        nearbyCount > 0 && words.length >= SPECIFIC_QUERY_WORDS;
      collectMatches(MATCH_QUALITY.namePrefix, matchNamePrefix(words));
      if (!isIdentified) {
        collectMatches(MATCH_QUALITY.nameAndKind, matchNameAndKind(words));
        collectMatches(MATCH_QUALITY.words, matchWords(words, vocabulary));
      }
    }
    const { nameWithTypo, wordsWithTypo } = MATCH_QUALITY;
    if (nearbyCount === 0 && !labelCategory && worstQuality >= nameWithTypo) {
      collectMatches(nameWithTypo, matchNameWithTypo(words, vocabulary));
      collectMatches(wordsWithTypo, matchWordsWithTypo(words, vocabulary));
    }
    return [...matchesByRowid.values()]
      .sort(compareMatches)
      .slice(0, MAX_SEARCH_RESULTS);
  };
}

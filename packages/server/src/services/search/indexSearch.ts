// Answers a query from the business index alone, near the map center or in a
// town that the query names.
import { toLonLat, type Place } from '@throughline/shared';
import type { BusinessIndex } from '../businesses';
import {
  hasMatchingName,
  hasTypo,
  isExact,
  isNearby,
  MATCH_QUALITY,
  type PlaceQuery,
} from '../businesses/placeMatcher';
import {
  isLikelyTown,
  listPlaces,
  mergeMatches,
  type IndexResults,
} from './mergeMatches';

/** "pizza in tucson" has the subject "pizza" and the location "tucson". */
export interface LocatedQuery {
  subjectWords: string[];
  locationWords: string[];
  hasPreposition: boolean;
}

const PREPOSITIONS = ['in', 'near', 'around'];
const MAX_LOCATION_WORDS = 5;
/** How far from a town's center a search in that town reaches. */
const LOCATION_RADIUS_M = 40_000;

/** Every way to read the end of `words` as a location, longest location first. */
export function listLocatedQueries(words: string[]): LocatedQuery[] {
  const queries: LocatedQuery[] = [];
  const firstStart = Math.max(1, words.length - MAX_LOCATION_WORDS);
  for (let start = firstStart; start < words.length; start++) {
    const hasPreposition =
      start > 1 && PREPOSITIONS.includes(words[start - 1]!);
    queries.push({
      subjectWords: words.slice(0, hasPreposition ? start - 1 : start),
      locationWords: words.slice(start),
      hasPreposition,
    });
  }
  return queries;
}

/** Searches for `words` around `location` instead of the map center. */
export function searchNearLocation(
  index: BusinessIndex,
  query: PlaceQuery,
  words: string[],
  location: Place
): Place[] {
  const center = toLonLat(location);
  const localQuery = { ...query, words, center, radiusM: LOCATION_RADIUS_M };
  return mergeMatches(index, localQuery, index.findPlaces(localQuery)).places;
}

/** The town at the end of a query, unless the whole query is a town. */
function findNamedTown(
  index: BusinessIndex,
  { words, center }: PlaceQuery
): (LocatedQuery & { town: Place }) | undefined {
  if (index.findTowns(words, center).length > 0) return undefined;
  for (const locatedQuery of listLocatedQueries(words)) {
    const { locationWords, hasPreposition } = locatedQuery;
    const town = index
      .findTowns(locationWords, center)
      .find(({ place }) => place.kind !== 'State');
    // Nearly any single word is the name of some distant hamlet.
    const isExplicit = hasPreposition || locationWords.length > 1;
    if (town && (isExplicit || isLikelyTown(town))) {
      return { ...locatedQuery, town: town.place };
    }
  }
  return undefined;
}

export function searchIndex(
  index: BusinessIndex,
  query: PlaceQuery
): IndexResults {
  const namedTown = findNamedTown(index, query);
  // "in tucson" is either a location or part of a name, as in "Made in Tucson".
  const matches = index.findPlaces(
    namedTown?.hasPreposition
      ? { ...query, worstQuality: MATCH_QUALITY.namePrefix }
      : query
  );
  const results = mergeMatches(index, query, matches);
  const isName = matches.filter(isNearby).some(hasMatchingName);
  if (!namedTown || isName) return results;

  const { subjectWords, town } = namedTown;
  const townPlaces = searchNearLocation(index, query, subjectWords, town);
  if (townPlaces.length === 0) return results;

  const literalMatches = matches.filter(
    match => hasMatchingName(match) || (isNearby(match) && !hasTypo(match))
  );
  return {
    places: [...listPlaces(literalMatches), ...townPlaces, ...results.places],
    isConclusive: true,
  };
}

/** For a query that starts with a number, "7 eleven", and may be an address. */
export function searchIndexByName(
  index: BusinessIndex,
  query: PlaceQuery
): IndexResults {
  const matches = index.findPlaces(query);
  return {
    places: listPlaces(matches),
    isConclusive:
      matches.some(isExact) || matches.filter(isNearby).some(hasMatchingName),
  };
}

// Answers a query from the business index alone: businesses, landmarks, towns
// and streets, near the map center or in a town that the query names.
import {
  isInsideBox,
  toLonLat,
  type LonLat,
  type Place,
} from '@throughline/shared';
import type { BusinessIndex } from '../businesses';
import type { StreetMatch, TownMatch } from '../businesses/gazetteer';
import { parseCategoryLabel } from '../businesses/matchExpressions';
import {
  hasTypo,
  isNearby,
  MATCH_QUALITY,
  type PlaceMatch,
  type PlaceQuery,
} from '../businesses/placeMatcher';

export interface IndexResults {
  places: Place[];
  /** The results are good enough that the geocoder need not be asked. */
  isConclusive: boolean;
}

/** "pizza in tucson" has the subject "pizza" and the location "tucson". */
export interface LocatedQuery {
  subjectWords: string[];
  locationWords: string[];
  hasPreposition: boolean;
}

const PREPOSITIONS = ['in', 'near', 'around'];
const MAX_LOCATION_WORDS = 5;
/** How far from a town's center a search in that town reaches. */
const TOWN_RADIUS_M = 40_000;
/** A town of this size is likely to be meant at any distance. */
const MAJOR_TOWN_POPULATION = 50_000;
/** A farther street is unlikely to be meant when businesses are nearby. */
const LOCAL_STREET_RADIUS_M = 25_000;
/** The businesses that precede a town or street that is less likely meant. */
const LEADING_MATCH_COUNT = 3;
const MAX_TOWN_RESULTS = 3;
const MAX_STREET_RESULTS = 2;

function isExact({ quality }: PlaceMatch): boolean {
  return quality === MATCH_QUALITY.exact;
}

function hasMatchingName({ quality }: PlaceMatch): boolean {
  return quality <= MATCH_QUALITY.namePrefix;
}

function isMajorTown({ population }: TownMatch): boolean {
  return population >= MAJOR_TOWN_POPULATION;
}

function isLikelyTown(town: TownMatch): boolean {
  return isMajorTown(town) || isNearby(town);
}

function listPlaces(...matchLists: { place: Place }[][]): Place[] {
  return matchLists.flat().map(({ place }) => place);
}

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

function findTownsAndStreets(
  index: BusinessIndex,
  { words, center, category, bbox, radiusM = Infinity }: PlaceQuery
): { towns: TownMatch[]; completions: TownMatch[]; streets: StreetMatch[] } {
  if (category || parseCategoryLabel(words))
    return { towns: [], completions: [], streets: [] };
  const isInArea = ({ place, distanceM }: StreetMatch): boolean =>
    distanceM <= radiusM && (!bbox || isInsideBox(toLonLat(place), bbox));
  return {
    towns: index
      .findTowns(words, center)
      .filter(isInArea)
      .slice(0, MAX_TOWN_RESULTS),
    completions: index
      .completeTowns(words, center)
      .filter(isInArea)
      .slice(0, MAX_TOWN_RESULTS),
    streets: index
      .findStreets(words, center)
      .filter(isInArea)
      .slice(0, MAX_STREET_RESULTS),
  };
}

/** Orders towns and streets among the businesses that share their name. */
function mergeMatches(
  index: BusinessIndex,
  query: PlaceQuery,
  allMatches: PlaceMatch[]
): IndexResults {
  const { towns, completions, streets } = findTownsAndStreets(index, query);
  const likelyTowns = towns.filter(isLikelyTown);
  const likelyCompletions = completions.filter(isLikelyTown);
  const isSpelledCorrectly = likelyTowns.length > 0 || streets.some(isNearby);
  const matches = allMatches.filter(
    match => !(isSpelledCorrectly && hasTypo(match))
  );
  const isConclusive =
    isSpelledCorrectly ||
    likelyCompletions.length > 0 ||
    matches.some(
      match =>
        isNearby(match) ||
        hasMatchingName(match) ||
        match.quality === MATCH_QUALITY.nameWithTypo
    );

  const [bestMatch] = matches;
  if (!bestMatch || !isNearby(bestMatch)) {
    const places = listPlaces(
      likelyTowns,
      streets.filter(isNearby),
      matches.filter(isExact).slice(0, LEADING_MATCH_COUNT),
      towns,
      completions,
      streets,
      matches
    );
    return { places, isConclusive };
  }

  const localStreets = streets.filter(
    ({ distanceM }) => distanceM <= LOCAL_STREET_RADIUS_M
  );
  const places = isExact(bestMatch)
    ? listPlaces(
        towns.filter(isMajorTown),
        matches.slice(0, LEADING_MATCH_COUNT),
        towns.slice(0, 1),
        [...matches.filter(isExact), ...localStreets]
          .sort((first, second) => first.distanceM - second.distanceM)
          .filter(isNearby),
        matches
      )
    : listPlaces(
        likelyTowns,
        localStreets,
        completions.filter(town => isMajorTown(town) && isNearby(town)),
        matches.slice(0, LEADING_MATCH_COUNT),
        likelyCompletions.slice(0, 1),
        towns.slice(0, 1),
        matches
      );
  return { places, isConclusive };
}

/** Searches for `words` around a town instead of the map center. */
export function searchNearTown(
  index: BusinessIndex,
  query: PlaceQuery,
  words: string[],
  townCenter: LonLat
): Place[] {
  const townQuery = {
    ...query,
    words,
    center: townCenter,
    radiusM: TOWN_RADIUS_M,
  };
  return mergeMatches(index, townQuery, index.findPlaces(townQuery)).places;
}

function searchNamedTown(index: BusinessIndex, query: PlaceQuery): Place[] {
  for (const located of listLocatedQueries(query.words)) {
    const { subjectWords, locationWords, hasPreposition } = located;
    const town = index
      .findTowns(locationWords, query.center)
      .find(({ place }) => place.kind !== 'State');
    // Nearly any word is the name of some distant hamlet.
    const isIntended =
      town &&
      (hasPreposition || locationWords.length > 1 || isLikelyTown(town));
    if (isIntended) {
      return searchNearTown(index, query, subjectWords, toLonLat(town.place));
    }
  }
  return [];
}

/** A place can be listed more than once; its first position is its rank. */
export function searchIndex(
  index: BusinessIndex,
  query: PlaceQuery
): IndexResults {
  const matches = index.findPlaces(query);
  const results = mergeMatches(index, query, matches);
  const isName =
    matches.some(match => hasMatchingName(match) && isNearby(match)) ||
    index.findTowns(query.words, query.center).length > 0;
  const townPlaces = isName ? [] : searchNamedTown(index, query);
  if (townPlaces.length === 0) return results;

  const literalMatches = matches.filter(
    match => hasMatchingName(match) || (isNearby(match) && !hasTypo(match))
  );
  return {
    places: [...listPlaces(literalMatches), ...townPlaces, ...results.places],
    isConclusive: true,
  };
}

/** For a query that starts with a number: "7 eleven", "24 hour fit". */
export function searchIndexByName(
  index: BusinessIndex,
  query: PlaceQuery
): IndexResults {
  const matches = index.findPlaces(query);
  return {
    places: listPlaces(matches),
    isConclusive: matches.some(
      match => isExact(match) || (hasMatchingName(match) && isNearby(match))
    ),
  };
}

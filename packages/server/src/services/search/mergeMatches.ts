// Orders towns, streets and intersections among the businesses that share their name.
import { isInsideBox, toLonLat, type Place } from '@throughline/shared';
import type { BusinessIndex } from '../businesses';
import type { StreetMatch, TownMatch } from '../businesses/gazetteer';
import { parseCategoryLabel } from '../businesses/matchExpressions';
import {
  hasMatchingName,
  hasTypo,
  isExact,
  isNearby,
  MATCH_QUALITY,
  type PlaceMatch,
  type PlaceQuery,
} from '../businesses/placeMatcher';

export interface IndexResults {
  /** A place can be listed more than once; its first position is its rank. */
  places: Place[];
  /** The results are good enough that the geocoder need not be asked. */
  isConclusive: boolean;
}

interface GazetteerMatches {
  towns: TownMatch[];
  /** Towns whose name only starts with the query. */
  completions: TownMatch[];
  streets: StreetMatch[];
}

/** A town of this size is likely to be meant at any distance. */
const MAJOR_TOWN_POPULATION = 50_000;
/** A farther street is unlikely to be meant when businesses are nearby. */
const LOCAL_STREET_RADIUS_M = 25_000;
/** The businesses that precede a town or street that is less likely meant. */
const LEADING_MATCH_COUNT = 3;
const MAX_TOWN_RESULTS = 3;
const MAX_STREET_RESULTS = 2;

function isMajorTown({ population }: TownMatch): boolean {
  return population >= MAJOR_TOWN_POPULATION;
}

export function isLikelyTown(town: TownMatch): boolean {
  return isMajorTown(town) || isNearby(town);
}

export function listPlaces(...matchLists: { place: Place }[][]): Place[] {
  return matchLists.flat().map(({ place }) => place);
}

function findGazetteerMatches(
  index: BusinessIndex,
  { words, center, category, bbox, radiusM = Infinity }: PlaceQuery
): GazetteerMatches {
  if (category || parseCategoryLabel(words)) {
    return { towns: [], completions: [], streets: [] };
  }
  const isInScope = ({ place, distanceM }: StreetMatch): boolean =>
    distanceM <= radiusM && (!bbox || isInsideBox(toLonLat(place), bbox));
  return {
    towns: index
      .findTowns(words, center)
      .filter(isInScope)
      .slice(0, MAX_TOWN_RESULTS),
    completions: index
      .completeTowns(words, center)
      .filter(isInScope)
      .slice(0, MAX_TOWN_RESULTS),
    streets: index
      .findStreets(words, center)
      .filter(isInScope)
      .slice(0, MAX_STREET_RESULTS),
  };
}

function rankPlaces(
  matches: PlaceMatch[],
  { towns, completions, streets }: GazetteerMatches
): Place[] {
  const [bestMatch] = matches;
  const exactMatches = matches.filter(isExact);
  const leadingMatches = matches.slice(0, LEADING_MATCH_COUNT);
  const localStreets = streets.filter(
    ({ distanceM }) => distanceM <= LOCAL_STREET_RADIUS_M
  );

  // No business is nearby, as on the map of the whole country.
  if (!bestMatch || !isNearby(bestMatch)) {
    return listPlaces(
      towns.filter(isLikelyTown),
      streets.filter(isNearby),
      leadingMatches.filter(isExact),
      towns,
      completions,
      streets,
      matches
    );
  }
  // "speedway" or "hotel" more likely means the business than the street.
  if (isExact(bestMatch)) {
    return listPlaces(
      towns.filter(isMajorTown),
      leadingMatches,
      towns.slice(0, 1),
      [...exactMatches.filter(isNearby), ...localStreets].sort(
        (first, second) => first.distanceM - second.distanceM
      ),
      matches
    );
  }
  // "broadway" more likely means the street than Broadway Bicycles.
  return listPlaces(
    towns.filter(isLikelyTown),
    localStreets,
    completions.filter(isMajorTown).filter(isNearby),
    leadingMatches,
    completions.filter(isLikelyTown).slice(0, 1),
    towns.slice(0, 1),
    matches
  );
}

/** Distant places that only have the words of the query are not convincing. */
function isConvincing(match: PlaceMatch): boolean {
  return (
    isNearby(match) ||
    hasMatchingName(match) ||
    match.quality === MATCH_QUALITY.nameWithTypo
  );
}

/** "barnes and noble" is a business, even where those two streets meet. */
function rankIntersections(
  matches: PlaceMatch[],
  intersections: StreetMatch[]
): Place[] {
  const nearbyMatches = matches.filter(isNearby);
  return listPlaces(
    nearbyMatches.filter(hasMatchingName),
    intersections.filter(isNearby),
    nearbyMatches,
    matches.filter(hasMatchingName),
    intersections,
    matches
  );
}

/** Adds the towns, streets or intersections that `query` names to its `matches`. */
export function mergeMatches(
  index: BusinessIndex,
  query: PlaceQuery,
  matches: PlaceMatch[]
): IndexResults {
  const gazetteerMatches = findGazetteerMatches(index, query);
  const { towns, completions, streets } = gazetteerMatches;
  // "Lewis and Clark Road" is one street.
  const intersections =
    query.category || streets.some(isNearby)
      ? []
      : index.findIntersections(query);
  if (intersections.length > 0) {
    return {
      places: rankIntersections(matches, intersections),
      isConclusive: true,
    };
  }

  const isSpelledCorrectly = towns.some(isLikelyTown) || streets.some(isNearby);
  return {
    places: rankPlaces(
      isSpelledCorrectly ? matches.filter(match => !hasTypo(match)) : matches,
      gazetteerMatches
    ),
    isConclusive:
      towns.length > 0 ||
      streets.length > 0 ||
      completions.some(isLikelyTown) ||
      matches.some(isConvincing),
  };
}

// Answers a search request from the business index, and asks the geocoder only
// for what the index cannot answer.
import {
  computeDistanceM,
  isInsideBox,
  MAX_SEARCH_RESULTS,
  RequestError,
  toLonLat,
  type Place,
  type SearchRequest,
} from '@throughline/shared';
import type { BusinessIndex } from '../businesses';
import { NEARBY_RADIUS_M, type PlaceQuery } from '../businesses/placeMatcher';
import { splitWords } from '../businesses/words';
import { isInUnitedStates } from '../coverage';
import type { Geocoder } from '../types';
import {
  hasHouseNumber,
  isAddressLike,
  normalizeAddress,
} from './addressQuery';
import {
  listLocatedQueries,
  searchIndex,
  searchIndexByName,
  searchNearLocation,
} from './indexSearch';

export interface SearchServices {
  businessIndex: BusinessIndex;
  geocoder: Geocoder;
}

/** How long the geocoder may delay a response that does not depend on it. */
export const OPTIONAL_GEOCODER_TIMEOUT_MS = 1000;

/** Words that ask for the default order, which is nearest first. */
const PROXIMITY_PATTERN =
  /^(nearest|closest|nearby)\s+(?=\S)|(?<=\S)\s+(near me|near here|nearby|around me|close by)$/gi;
/** Results with the same name within this distance are one place. */
const DUPLICATE_RADIUS_M = 2000;

function isSamePlace(first: Place, second: Place): boolean {
  return (
    first.name === second.name &&
    computeDistanceM(toLonLat(first), toLonLat(second)) < DUPLICATE_RADIUS_M
  );
}

/** The geocoder's results inside the search area, with nearby ones first. */
async function geocode(
  geocoder: Geocoder,
  request: SearchRequest,
  signal: AbortSignal
): Promise<Place[]> {
  const { center, bbox } = request;
  const getSortDistanceM = (place: Place): number =>
    Math.min(NEARBY_RADIUS_M, computeDistanceM(center, toLonLat(place)));
  // An address has no kind; a street is the geocoder's fallback for one.
  const isAddress = (place: Place): number => Number(place.kind === undefined);

  return (await geocoder.searchAddresses(request, signal))
    .filter(place => isInUnitedStates(toLonLat(place)))
    .filter(place => !bbox || isInsideBox(toLonLat(place), bbox))
    .sort(
      (first, second) =>
        isAddress(second) - isAddress(first) ||
        getSortDistanceM(first) - getSortDistanceM(second)
    )
    .filter(
      (place, index, places) =>
        !places.slice(0, index).some(earlier => isSamePlace(earlier, place))
    );
}

/** As `geocode`, but a slow or failing geocoder gives no results. */
async function tryGeocode(
  geocoder: Geocoder,
  request: SearchRequest,
  signal: AbortSignal
): Promise<Place[]> {
  const timeoutSignal = AbortSignal.timeout(OPTIONAL_GEOCODER_TIMEOUT_MS);
  try {
    const anySignal = AbortSignal.any([signal, timeoutSignal]);
    return await geocode(geocoder, request, anySignal);
  } catch (error) {
    if (error instanceof RequestError && !signal.aborted) return [];
    throw error;
  }
}

/** "pizza in 85701": the geocoder locates what is not a town in the index. */
async function searchGeocodedLocation(
  { businessIndex, geocoder }: SearchServices,
  query: PlaceQuery,
  signal: AbortSignal
): Promise<Place[]> {
  const located = listLocatedQueries(query.words).find(
    ({ hasPreposition }) => hasPreposition
  );
  if (!located) return [];
  const [location] = await tryGeocode(
    geocoder,
    { query: located.locationWords.join(' '), center: query.center },
    signal
  );
  if (!location) return [];
  const { subjectWords } = located;
  return searchNearLocation(businessIndex, query, subjectWords, location);
}

async function collectPlaces(
  services: SearchServices,
  request: SearchRequest,
  signal: AbortSignal
): Promise<Place[]> {
  const { businessIndex, geocoder } = services;
  const { query: text, center, category, bbox } = request;
  const query = { words: splitWords(text), center, category, bbox };
  if (query.words.length === 0) return [];

  const { places, isConclusive } = hasHouseNumber(text)
    ? searchIndexByName(businessIndex, query)
    : searchIndex(businessIndex, query);
  if (isConclusive) return places;

  const locatedPlaces = await searchGeocodedLocation(services, query, signal);
  if (locatedPlaces.length > 0) return locatedPlaces;
  if (category) return places;

  if (places.length === 0 && isAddressLike(text)) {
    return geocode(geocoder, request, signal);
  }
  return [...(await tryGeocode(geocoder, request, signal)), ...places];
}

/** Rejects with an upstream error only for an address with no other result. */
export async function searchPlaces(
  services: SearchServices,
  request: SearchRequest,
  signal: AbortSignal
): Promise<Place[]> {
  const query = normalizeAddress(request.query.replace(PROXIMITY_PATTERN, ''));
  const places = await collectPlaces(services, { ...request, query }, signal);
  const seenIds = new Set<string>();
  return places
    .filter(({ id }) => !seenIds.has(id) && seenIds.add(id))
    .slice(0, MAX_SEARCH_RESULTS);
}

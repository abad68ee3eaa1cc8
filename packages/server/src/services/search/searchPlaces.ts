// Answers a search request from the business index, and asks the geocoder only
// for what the index cannot answer.
import {
  MAX_SEARCH_RESULTS,
  type Place,
  type SearchRequest,
} from '@throughline/shared';
import type { BusinessIndex } from '../businesses';
import type { PlaceQuery } from '../businesses/placeMatcher';
import { splitWords } from '../businesses/words';
import type { Geocoder } from '../types';
import {
  hasHouseNumber,
  isAddressLike,
  isZipCode,
  normalizeAddress,
} from './addressQuery';
import { geocode, tryGeocode } from './geocode';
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

/** Words that ask for the default order, which is nearest first. */
const PROXIMITY_PATTERN =
  /^(nearest|closest|nearby)\s+(?=\S)|(?<=\S)\s+(near me|near here|nearby|around me|close by)$/gi;

/** "pizza in 85701" or "gas near oak and 6th": a location that is not a town. */
async function searchOtherLocation(
  { businessIndex, geocoder }: SearchServices,
  query: PlaceQuery,
  signal: AbortSignal
): Promise<Place[]> {
  const locatedQuery = listLocatedQueries(query.words).find(
    ({ hasPreposition }) => hasPreposition
  );
  if (!locatedQuery) return [];
  const { subjectWords, locationWords } = locatedQuery;
  const { center } = query;
  const [intersection] = businessIndex.findIntersections({
    words: locationWords,
    center,
  });
  const [location] = intersection
    ? [intersection.place]
    : await tryGeocode(
        geocoder,
        { query: locationWords.join(' '), center },
        signal
      );
  if (!location) return [];
  return searchNearLocation(businessIndex, query, subjectWords, location);
}

/** "Tucson, AZ 85719": the geocoder would match the town's name to buildings. */
async function searchTownWithZipCode(
  { businessIndex, geocoder }: SearchServices,
  { words, center, category, bbox }: PlaceQuery,
  signal: AbortSignal
): Promise<Place[]> {
  const zipCode = words.at(-1)!;
  if (category || !isZipCode(zipCode)) return [];
  if (businessIndex.findTowns(words.slice(0, -1), center).length === 0)
    return [];
  return tryGeocode(geocoder, { query: zipCode, center, bbox }, signal);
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

  const zipCodePlaces = await searchTownWithZipCode(services, query, signal);
  if (zipCodePlaces.length > 0) return zipCodePlaces;

  // The "IN" of an address is Indiana.
  if (!hasHouseNumber(text)) {
    const locatedPlaces = await searchOtherLocation(services, query, signal);
    if (locatedPlaces.length > 0) return locatedPlaces;
  }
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
  // A map keeps the position of the first entry with a key.
  const placesById = new Map(places.map(place => [place.id, place]));
  return [...placesById.values()].slice(0, MAX_SEARCH_RESULTS);
}

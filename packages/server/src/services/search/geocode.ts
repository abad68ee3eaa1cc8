// Asks the geocoder, and filters and orders its results.
import {
  computeDistanceM,
  isInsideBox,
  RequestError,
  toLonLat,
  type Place,
  type SearchRequest,
} from '@throughline/shared';
import { NEARBY_RADIUS_M } from '../businesses/placeMatcher';
import { isInUnitedStates } from '../coverage';
import type { Geocoder } from '../types';
import { relaxAddress } from './addressQuery';

/** How long the geocoder may delay a response that does not depend on it. */
const OPTIONAL_REQUEST_TIMEOUT_MS = 1000;
/** Results with the same name within this distance are one place. */
const DUPLICATE_RADIUS_M = 2000;

function isSamePlace(first: Place, second: Place): boolean {
  return (
    first.name === second.name &&
    computeDistanceM(toLonLat(first), toLonLat(second)) < DUPLICATE_RADIUS_M
  );
}

/** A house has no kind, unlike the street that stands in for a missing one. */
function isHouse(place: Place): boolean {
  return place.kind === undefined;
}

function isInOtherState({ locality }: Place, stateCode: string): boolean {
  const localityStateCode = locality?.match(/\b[A-Z]{2}\b/)?.[0];
  return localityStateCode !== undefined && localityStateCode !== stateCode;
}

/** Retries once with a shorter address, since Nominatim must match every word. */
async function requestPlaces(
  geocoder: Geocoder,
  request: SearchRequest,
  signal: AbortSignal
): Promise<Place[]> {
  const places = await geocoder.searchAddresses(request, signal);
  const relaxedAddress = relaxAddress(request.query);
  if (places.length > 0 || !relaxedAddress) return places;

  const { query, stateCode } = relaxedAddress;
  const retriedPlaces = await geocoder.searchAddresses(
    { ...request, query },
    signal
  );
  return retriedPlaces.filter(place => !isInOtherState(place, stateCode));
}

/** Houses first, then nearby places by distance, then the geocoder's order. */
export async function geocode(
  geocoder: Geocoder,
  request: SearchRequest,
  signal: AbortSignal
): Promise<Place[]> {
  const { center, bbox } = request;
  const getSortDistanceM = (place: Place): number =>
    Math.min(NEARBY_RADIUS_M, computeDistanceM(center, toLonLat(place)));

  return (await requestPlaces(geocoder, request, signal))
    .filter(place => isInUnitedStates(toLonLat(place)))
    .filter(place => !bbox || isInsideBox(toLonLat(place), bbox))
    .sort(
      (first, second) =>
        Number(isHouse(second)) - Number(isHouse(first)) ||
        getSortDistanceM(first) - getSortDistanceM(second)
    )
    .filter(
      (place, index, places) =>
        !places.slice(0, index).some(earlier => isSamePlace(earlier, place))
    );
}

/** As `geocode`, but a slow or failing geocoder gives no results. */
export async function tryGeocode(
  geocoder: Geocoder,
  request: SearchRequest,
  signal: AbortSignal
): Promise<Place[]> {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    OPTIONAL_REQUEST_TIMEOUT_MS
  );
  try {
    const anySignal = AbortSignal.any([signal, controller.signal]);
    return await geocode(geocoder, request, anySignal);
  } catch (error) {
    if (error instanceof RequestError && !signal.aborted) return [];
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

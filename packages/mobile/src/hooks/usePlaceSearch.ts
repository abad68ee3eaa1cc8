// Searches as the user types, and drops the responses to earlier input.
import {
  computeBoxWidthM,
  MAX_QUERY_LENGTH,
  MAX_SEARCH_AREA_WIDTH_M,
  MIN_QUERY_LENGTH,
  parseTypedCoordinates,
  type LonLat,
  type Place,
  type RequestError,
  type RequestErrorCode,
} from '@throughline/shared';
import { useEffect, useReducer, useState } from 'react';
import { useMap, useMapState, type MapConnection } from '../context/MapContext';
import { createPin } from '../helpers/places';
import type { SearchInput } from '../helpers/searchInput';

const DEBOUNCE_MS = 120;

export type SearchOutcome =
  | { type: 'idle' }
  /** Distances are measured from `center`. */
  | { type: 'found'; places: Place[]; center: LonLat }
  | { type: 'failed'; code: RequestErrorCode | 'query_too_long' };

interface SearchOptions extends SearchInput {
  isAreaOnly: boolean;
  /** Replaces the map centre. */
  center?: LonLat;
}

interface PlaceSearch {
  /** The outcome of the previous input while `isLoading`. */
  outcome: SearchOutcome;
  isLoading: boolean;
  repeatSearch(): void;
}

const IDLE: SearchOutcome = { type: 'idle' };

/** The length by which the request's schema measures a query. */
function countCodePoints(text: string): number {
  return [...text].length;
}

async function runSearch(
  { bridge, store }: MapConnection,
  options: SearchOptions,
  signal: AbortSignal
): Promise<SearchOutcome> {
  const { query, category, isAreaOnly } = options;
  const { viewport } = store.getState();
  const center = options.center ?? viewport.center;

  const coordinates = parseTypedCoordinates(query);
  if (coordinates)
    return { type: 'found', places: [createPin(coordinates)], center };
  if (countCodePoints(query) > MAX_QUERY_LENGTH)
    return { type: 'failed', code: 'query_too_long' };
  if (isAreaOnly && computeBoxWidthM(viewport.bbox) > MAX_SEARCH_AREA_WIDTH_M) {
    return { type: 'failed', code: 'area_too_large' };
  }

  try {
    const bbox = isAreaOnly ? viewport.bbox : undefined;
    const { places } = await bridge.request(
      'searchPlaces',
      { query, category, center, bbox },
      signal
    );
    return { type: 'found', places, center };
  } catch (error) {
    return { type: 'failed', code: (error as RequestError).code };
  }
}

export function usePlaceSearch({
  query: typedQuery,
  category,
  isAreaOnly,
  center,
}: SearchOptions): PlaceSearch {
  const map = useMap();
  const query = typedQuery.trim();
  const isSearchable = countCodePoints(query) >= MIN_QUERY_LENGTH;
  const [attempt, repeatSearch] = useReducer((count: number) => count + 1, 0);
  const searchKey = JSON.stringify([
    query,
    category,
    isAreaOnly,
    center,
    attempt,
  ]);
  const [result, setResult] = useState({ searchKey: '', outcome: IDLE });

  useEffect(() => {
    if (!isSearchable) return setResult({ searchKey: '', outcome: IDLE });
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const outcome = await runSearch(
        map,
        { query, category, isAreaOnly, center },
        controller.signal
      );
      if (!controller.signal.aborted) setResult({ searchKey, outcome });
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [map, isSearchable, searchKey, query, category, isAreaOnly, center]);

  const isOnline = useMapState(state => state.isOnline);
  const hasFailed = result.outcome.type === 'failed';
  useEffect(
    () =>
      hasFailed && !isOnline
        ? map.bridge.subscribe('connectivityChanged', repeatSearch)
        : undefined,
    [map, hasFailed, isOnline]
  );

  return {
    outcome: result.outcome,
    isLoading: isSearchable && result.searchKey !== searchKey,
    repeatSearch,
  };
}

// Keeps the map camera and the search results consistent with each other.
import { useIsFocused } from '@react-navigation/native';
import type { Viewport } from '@throughline/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useMap } from '../context/MapContext';
import { frameResults } from '../helpers/places';
import { usePageEvent } from './usePageEvent';
import type { SearchOutcome } from './usePlaceSearch';

interface SearchCameraOptions {
  outcome: SearchOutcome;
  isAreaOnly: boolean;
  /** The camera stays still while the results are loading or being typed. */
  isSettled: boolean;
  repeatSearch(): void;
}

/** Returns whether the user has moved the map away from the searched area. */
export function useSearchCamera({
  outcome,
  isAreaOnly,
  isSettled,
  repeatSearch,
}: SearchCameraOptions): boolean {
  const { bridge, store } = useMap();
  const isFocused = useIsFocused();
  const [outcomeBeforeGesture, setOutcomeBeforeGesture] =
    useState<SearchOutcome | null>(null);
  const hasMapMoved = outcomeBeforeGesture === outcome;

  usePageEvent('viewportChanged', ({ isUserGesture }) => {
    const needsZoom =
      outcome.type === 'failed' && outcome.code === 'area_too_large';
    if (isUserGesture && !needsZoom) setOutcomeBeforeGesture(outcome);
    // The sheet or the locate button changed which part of the map is visible.
    else if (isAreaOnly && !hasMapMoved) repeatSearch();
  });

  const showResults = useEffectEvent(() => {
    if (isAreaOnly || hasMapMoved || outcome.type !== 'found') return;
    const command = frameResults(outcome.places, store.getState().viewport);
    if (command) bridge.send(command);
  });
  useEffect(() => {
    if (isSettled) showResults();
  }, [isSettled, outcome]);

  // The centre of the map moves up with the sheet when the search opens, and
  // returning from a place restores the view from which it was opened.
  const viewportOnBlur = useRef<Viewport | null>(store.getState().viewport);
  useEffect(() => {
    const viewport = viewportOnBlur.current;
    if (isFocused && viewport)
      bridge.send({
        type: 'showPoint',
        point: viewport.center,
        zoom: viewport.zoom,
      });
    viewportOnBlur.current = isFocused ? null : store.getState().viewport;
  }, [bridge, store, isFocused]);

  return hasMapMoved && outcome.type === 'found';
}

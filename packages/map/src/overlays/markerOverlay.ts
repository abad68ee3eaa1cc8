// Draws the search results, the selected pin and the user's position.
import {
  computeDistanceM,
  toLonLat,
  type Category,
  type Place,
  type PositionFix,
} from '@throughline/shared';
import type { Map as GlMap } from 'maplibre-gl';
import { computeMetersPerPixel } from '../camera/pose';
import { buildPointFeature, setFeatures } from './geoJson';

export interface MarkerOverlay {
  setCategoryFilter(category: Category | null): void;
  setResults(places: Place[]): void;
  setPin(place: Place | null): void;
  setPosition(fix: PositionFix | null): void;
  /** During a drive the vehicle replaces the position dot. */
  setDriving(isDriving: boolean): void;
}

/** A smaller change is receiver noise, and does not justify a redraw. */
const MIN_POSITION_CHANGE_M = 3;

function isSamePosition(a: PositionFix | null, b: PositionFix | null): boolean {
  if (!a || !b) return a === b;
  const changeM = Math.max(
    computeDistanceM(toLonLat(a), toLonLat(b)),
    Math.abs(a.accuracyM - b.accuracyM)
  );
  return changeM < MIN_POSITION_CHANGE_M;
}

export function createMarkerOverlay(glMap: GlMap): MarkerOverlay {
  let results: Place[] = [];
  let pin: Place | null = null;
  let latestFix: PositionFix | null = null;
  let drawnFix: PositionFix | null = null;
  let isDriving = false;

  function drawResults(): void {
    const features = results
      .filter(place => place.id !== pin?.id)
      .map((place, resultIndex) =>
        buildPointFeature(toLonLat(place), { ...place, resultIndex })
      );
    setFeatures(glMap, 'results', features);
  }

  function drawPosition(): void {
    const fix = isDriving ? null : latestFix;
    if (isSamePosition(fix, drawnFix)) return;
    drawnFix = fix;
    if (!fix) return setFeatures(glMap, 'position', []);
    const radiusAtZoom0Px = fix.accuracyM / computeMetersPerPixel(fix.lat, 0);
    setFeatures(glMap, 'position', [
      buildPointFeature(toLonLat(fix), { radiusAtZoom0Px }),
    ]);
  }

  return {
    setCategoryFilter(category) {
      glMap.setGlobalStateProperty('category', category);
    },
    setResults(places) {
      results = places;
      glMap.setGlobalStateProperty('hasResults', places.length > 0);
      drawResults();
    },
    setPin(place) {
      pin = place;
      setFeatures(
        glMap,
        'pin',
        pin ? [buildPointFeature(toLonLat(pin), pin)] : []
      );
      drawResults();
    },
    setPosition(fix) {
      latestFix = fix;
      drawPosition();
    },
    setDriving(value) {
      isDriving = value;
      drawPosition();
    },
  };
}

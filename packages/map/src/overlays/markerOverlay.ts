// Draws the search results, the selected pin and the user's position.
import {
  computeDistanceM,
  toLonLat,
  type Category,
  type Place,
  type PositionFix,
} from '@throughline/shared';
import { computeMetersPerPixel } from '../camera/pose';
import type { StyleInputs } from '../style/styleInputs';
import { buildPointFeature } from './geoJson';

export interface MarkerOverlay {
  setCategoryFilter(category: Category | null): void;
  setResults(places: Place[]): void;
  setPin(place: Place | null): void;
  setPosition(fix: PositionFix | null): void;
  /** A drive hides most markers, and the vehicle replaces the position dot. */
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

export function createMarkerOverlay(style: StyleInputs): MarkerOverlay {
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
    style.setFeatures('results', features);
  }

  function drawPosition(): void {
    const fix = isDriving ? null : latestFix;
    if (isSamePosition(fix, drawnFix)) return;
    drawnFix = fix;
    if (!fix) return style.setFeatures('position', []);
    const radiusAtZoom0Px = fix.accuracyM / computeMetersPerPixel(fix.lat, 0);
    style.setFeatures('position', [
      buildPointFeature(toLonLat(fix), { radiusAtZoom0Px }),
    ]);
  }

  return {
    setCategoryFilter(category) {
      style.setState('category', category);
    },
    setResults(places) {
      results = places;
      style.setState('hasResults', places.length > 0);
      drawResults();
    },
    setPin(place) {
      pin = place;
      style.setFeatures(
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
      style.setState('isDriving', isDriving);
      drawPosition();
    },
  };
}

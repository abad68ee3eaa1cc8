// Finds the marker or the route that a tap selects.
import { parseBusinessProperties, type Place } from '@throughline/shared';
import type { MapGeoJSONFeature, Map as GlMap } from 'maplibre-gl';
import type { Vector } from '../camera/pose';
import { PLACE_LAYER_IDS } from '../style/markerLayers';
import { ROUTE_LAYER_IDS } from '../style/routeLayers';

export type TapTarget = { place: Place } | { routeId: string } | null;

/** Tried in order, so the nearest feature wins. The last makes a 44 pt target. */
const SEARCH_RADII_PX = [2, 10, 18];

function toTapTarget({ properties }: MapGeoJSONFeature): TapTarget {
  if (typeof properties.routeId === 'string') {
    return { routeId: properties.routeId };
  }
  const place = parseBusinessProperties(properties);
  return place && { place };
}

export function findTapTarget(glMap: GlMap, [x, y]: Vector): TapTarget {
  for (const radiusPx of SEARCH_RADII_PX) {
    const [topFeature] = glMap.queryRenderedFeatures(
      [
        [x - radiusPx, y - radiusPx],
        [x + radiusPx, y + radiusPx],
      ],
      { layers: [...PLACE_LAYER_IDS, ...ROUTE_LAYER_IDS] }
    );
    if (topFeature) return toTapTarget(topFeature);
  }
  return null;
}

// Coasts, borders and cities outside a regional tile file. They come from its
// deepest nationwide zoom, and are drawn beneath the region's own data.
import type { LayerSpecification } from 'maplibre-gl';
import { hasClass } from './expressions';
import { getColor } from './palette';
import { CITY_LABEL_LAYER } from './placeLabelLayers';

export const OVERVIEW_SOURCE_ID = 'overview';
export const OVERVIEW_TILE_ZOOM = 6;

/** Beyond `maxzoom` these outlines are too coarse to draw beside streets. */
const OVERVIEW_BASE = {
  source: OVERVIEW_SOURCE_ID,
  'source-layer': 'overview',
  minzoom: OVERVIEW_TILE_ZOOM + 1,
  maxzoom: 12,
};

export const OVERVIEW_LAYERS: LayerSpecification[] = [
  ...(['water', 'land'] as const).map((surface): LayerSpecification => ({
    ...OVERVIEW_BASE,
    id: `overview-${surface}`,
    type: 'fill',
    filter: hasClass(surface),
    paint: { 'fill-color': getColor(surface) },
  })),
  {
    ...OVERVIEW_BASE,
    id: 'overview-boundary',
    type: 'line',
    filter: hasClass('boundary'),
    paint: { 'line-color': getColor('stateBoundary'), 'line-width': 1.4 },
  },
];

export const OVERVIEW_CITY_LAYER: LayerSpecification = {
  ...CITY_LABEL_LAYER,
  ...OVERVIEW_BASE,
  id: 'overview-city-label',
};

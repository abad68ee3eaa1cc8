// The map style: its sources, its global state and the order of its layers.
import type { Category, ColorScheme } from '@throughline/shared';
import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import {
  MAX_TILE_ZOOM,
  NOT_CACHED_LAYER_NAME,
  TILE_URL_TEMPLATE,
} from '../corridor';
import { buildImageExpression } from '../images/imageIds';
import { IS_DRIVING, selectTileLayer, TILE_SOURCE_ID } from './expressions';
import {
  BUSINESS_LAYER,
  DRIVE_BUSINESS_LAYER,
  MARKER_SOURCE_IDS,
  PIN_LAYER,
  POSITION_HALO_LAYERS,
  POSITION_LAYER,
  RESULT_LAYERS,
} from './markerLayers';
import {
  OVERVIEW_CITY_LAYER,
  OVERVIEW_LAYERS,
  OVERVIEW_SOURCE_ID,
  OVERVIEW_TILE_ZOOM,
} from './overviewLayers';
import { getColor } from './palette';
import {
  DISTRICT_LABEL_LAYERS,
  LANDMARK_LABEL_LAYERS,
  SETTLEMENT_LABEL_LAYERS,
} from './placeLabelLayers';
import {
  ARTERIAL_NAME_LAYERS,
  ROAD_NAME_LAYERS,
  SHIELD_LAYERS,
} from './roadLabelLayers';
import { ROAD_LAYERS } from './roadLayers';
import {
  MANEUVER_LAYERS,
  ROUTE_CLEARANCE_LAYER,
  ROUTE_LABEL_LAYER,
  ROUTE_LINE_LAYERS,
  ROUTE_PIN_LAYER,
  ROUTE_SOURCE_IDS,
  ROUTE_START_LAYER,
} from './routeLayers';
import { TERRAIN_LAYERS } from './terrainLayers';

export const VECTOR_SOURCE_IDS = [TILE_SOURCE_ID, OVERVIEW_SOURCE_ID];

const OVERLAY_SOURCE_IDS = [...MARKER_SOURCE_IDS, ...ROUTE_SOURCE_IDS];
export type OverlaySourceId = (typeof OVERLAY_SOURCE_IDS)[number];

/** The values that `global-state` expressions read. */
export interface GlobalState {
  colorScheme: ColorScheme;
  category: Category | null;
  hasResults: boolean;
  isDriving: boolean;
  /** The first section of the route that is drawn as lying ahead. */
  firstSectionIndex: number;
}

const EMPTY_OVERLAY_SOURCE: SourceSpecification = {
  type: 'geojson',
  data: { type: 'FeatureCollection', features: [] },
  // The default drops a route's sections at the zoom of the whole country.
  tolerance: 0.1,
};

const NOT_CACHED_LAYERS: LayerSpecification[] = [
  {
    id: 'not-cached',
    type: 'fill',
    ...selectTileLayer(NOT_CACHED_LAYER_NAME),
    paint: { 'fill-color': getColor('notCached'), 'fill-antialias': false },
  },
  {
    id: 'not-cached-label',
    type: 'fill',
    ...selectTileLayer(NOT_CACHED_LAYER_NAME),
    paint: {
      'fill-pattern': buildImageExpression('notCached', [
        'global-state',
        'colorScheme',
      ]),
      // Toward the horizon of the tilted view the text is only specks.
      'fill-opacity': ['case', IS_DRIVING, 0.3, 1],
      'fill-antialias': false,
    },
  },
];

/** From the bottom to the top. Among symbols, the top one wins a collision. */
const LAYERS: LayerSpecification[] = [
  {
    id: 'land',
    type: 'background',
    paint: { 'background-color': getColor('land') },
  },
  ...OVERVIEW_LAYERS,
  ...TERRAIN_LAYERS,
  ...ROAD_LAYERS,
  ...NOT_CACHED_LAYERS,
  ...POSITION_HALO_LAYERS,
  ...ROUTE_LINE_LAYERS,
  ...LANDMARK_LABEL_LAYERS,
  ...DISTRICT_LABEL_LAYERS,
  ...ROAD_NAME_LAYERS,
  BUSINESS_LAYER,
  ...ARTERIAL_NAME_LAYERS,
  ROUTE_CLEARANCE_LAYER,
  DRIVE_BUSINESS_LAYER,
  ...SHIELD_LAYERS,
  OVERVIEW_CITY_LAYER,
  ...SETTLEMENT_LABEL_LAYERS,
  ...MANEUVER_LAYERS,
  ...RESULT_LAYERS,
  ROUTE_LABEL_LAYER,
  ROUTE_START_LAYER,
  POSITION_LAYER,
  PIN_LAYER,
  ROUTE_PIN_LAYER,
];

export function buildStyle(colorScheme: ColorScheme): StyleSpecification {
  return {
    version: 8,
    state: {
      colorScheme: { default: colorScheme },
      category: { default: null },
      hasResults: { default: false },
      isDriving: { default: false },
      firstSectionIndex: { default: 0 },
    },
    sources: {
      [TILE_SOURCE_ID]: {
        type: 'vector',
        tiles: [TILE_URL_TEMPLATE],
        maxzoom: MAX_TILE_ZOOM,
      },
      [OVERVIEW_SOURCE_ID]: {
        type: 'vector',
        tiles: [TILE_URL_TEMPLATE],
        minzoom: OVERVIEW_TILE_ZOOM,
        maxzoom: OVERVIEW_TILE_ZOOM,
      },
      ...Object.fromEntries(
        OVERLAY_SOURCE_IDS.map(id => [id, EMPTY_OVERLAY_SOURCE])
      ),
    },
    layers: LAYERS,
  };
}

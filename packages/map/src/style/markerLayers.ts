// Businesses, search results, pins and the position dot. All are symbols, so
// that they share one collision pass with the street labels.
import {
  BUSINESS_LAYER_NAME,
  BUSINESS_LAYER_ZOOM,
  PRIMARY_COLOR,
} from '@throughline/shared';
import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { buildImageExpression, getImageId } from '../images/imageIds';
import {
  buildLabelPaint,
  interpolateByZoom,
  IS_DRIVING,
  selectTileLayer,
  SEMIBOLD_FONT,
} from './expressions';
import { getCategoryLabelColor, getColor } from './palette';

export const MARKER_SOURCE_IDS = ['results', 'pin', 'position'] as const;

/** Layers whose features have the attributes of a place. */
export const PLACE_LAYER_IDS = [
  'business',
  'drive-business',
  'result-label',
  'result-dot',
  'result',
  'pin',
];

const CATEGORY_FILTER: ExpressionSpecification = ['global-state', 'category'];

const HAS_RESULTS: ExpressionSpecification = [
  'to-boolean',
  ['global-state', 'hasResults'],
];

const MARKER_IMAGE = buildImageExpression(
  'marker',
  ['get', 'category'],
  ['get', 'kind']
);

const MAX_LABEL_LENGTH = 42;

/** A longer name would cover the streets around its marker. */
const PLACE_NAME: ExpressionSpecification = [
  'case',
  ['>', ['length', ['get', 'name']], MAX_LABEL_LENGTH],
  ['concat', ['slice', ['get', 'name'], 0, MAX_LABEL_LENGTH - 1], '…'],
  ['get', 'name'],
];

const LABEL_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-field': PLACE_NAME,
  'text-font': SEMIBOLD_FONT,
  'text-size': 11.5,
  'text-max-width': 8,
  'text-line-height': 1.1,
  'text-justify': 'auto',
  'text-variable-anchor': ['left', 'right'],
  'text-radial-offset': 1.35,
};

/** Each zoom level adds one rank. A category filter shows all of its ranks. */
const IS_BUSINESS_SHOWN: ExpressionSpecification = [
  'case',
  IS_DRIVING,
  false,
  ['to-boolean', CATEGORY_FILTER],
  ['==', ['get', 'category'], CATEGORY_FILTER],
  HAS_RESULTS,
  false,
  ['<=', ['get', 'rank'], ['-', ['zoom'], BUSINESS_LAYER_ZOOM - 2]],
];

export const BUSINESS_LAYER: SymbolLayerSpecification = {
  id: 'business',
  type: 'symbol',
  ...selectTileLayer(BUSINESS_LAYER_NAME),
  minzoom: BUSINESS_LAYER_ZOOM,
  filter: IS_BUSINESS_SHOWN,
  layout: {
    ...LABEL_LAYOUT,
    'symbol-sort-key': ['get', 'rank'],
    'icon-image': MARKER_IMAGE,
    'icon-size': 0.82,
    'icon-padding': ['step', ['zoom'], 16, 15, 8, 16, 2, 17, 0],
  },
  paint: buildLabelPaint(getCategoryLabelColor()),
};

/** A layer of its own, so that a gas station wins against the route's clearance. */
export const DRIVE_BUSINESS_LAYER: SymbolLayerSpecification = {
  ...BUSINESS_LAYER,
  id: 'drive-business',
  filter: [
    'all',
    IS_DRIVING,
    ['!', HAS_RESULTS],
    ['==', ['get', 'category'], 'gas'],
  ],
};

export const RESULT_LAYERS: LayerSpecification[] = [
  // A layer of its own, so that a label gives way to every marker and dot.
  {
    id: 'result-label',
    type: 'symbol',
    source: 'results',
    layout: {
      ...LABEL_LAYOUT,
      'symbol-sort-key': ['get', 'resultIndex'],
      'text-size': 12,
      'text-radial-offset': 1.5,
    },
    paint: buildLabelPaint(getCategoryLabelColor()),
  },
  // A result whose marker loses a collision stays visible as this dot.
  {
    id: 'result-dot',
    type: 'symbol',
    source: 'results',
    layout: {
      'icon-image': buildImageExpression('dot', ['get', 'category']),
      'icon-allow-overlap': true,
    },
  },
  {
    id: 'result',
    type: 'symbol',
    source: 'results',
    layout: {
      'symbol-sort-key': ['get', 'resultIndex'],
      'icon-image': MARKER_IMAGE,
      'icon-padding': -3,
    },
  },
];

const ACCURACY_LAYER: LayerSpecification = {
  id: 'position-accuracy',
  type: 'circle',
  source: 'position',
  paint: {
    'circle-color': PRIMARY_COLOR,
    'circle-opacity': 0.12,
    'circle-radius': interpolateByZoom(
      [
        [0, ['get', 'radiusAtZoom0Px']],
        [20, ['*', ['get', 'radiusAtZoom0Px'], 2 ** 20]],
      ],
      2
    ),
  },
};

export const POSITION_HALO_LAYERS: LayerSpecification[] = [
  ACCURACY_LAYER,
  // An accurate fix has a circle smaller than its dot, which then looks like a marker.
  {
    id: 'position-halo',
    type: 'circle',
    source: 'position',
    paint: {
      'circle-color': getColor('route'),
      'circle-opacity': 0.18,
      'circle-radius': 21,
    },
  },
];

export const POSITION_LAYER: LayerSpecification = {
  id: 'position',
  type: 'symbol',
  source: 'position',
  layout: {
    'icon-image': getImageId('position'),
    'icon-allow-overlap': true,
    // Only the blue centre displaces the marker of a nearby result.
    'icon-padding': ['case', HAS_RESULTS, -7, 2],
  },
};

/** The offset puts the tip, which is above the image's shadow, on the point. */
export const PIN_ICON_LAYOUT: SymbolLayerSpecification['layout'] = {
  'icon-anchor': 'bottom',
  'icon-offset': [0, 5],
  'icon-allow-overlap': true,
};

export const PIN_LAYER: LayerSpecification = {
  id: 'pin',
  type: 'symbol',
  source: 'pin',
  layout: {
    ...PIN_ICON_LAYOUT,
    'icon-image': buildImageExpression(
      'pin',
      ['get', 'category'],
      ['get', 'kind']
    ),
    'text-field': PLACE_NAME,
    'text-font': SEMIBOLD_FONT,
    'text-size': 13,
    'text-line-height': 1.1,
    'text-anchor': 'top',
    'text-offset': [0, 0.4],
    'text-optional': true,
  },
  paint: buildLabelPaint(getCategoryLabelColor()),
};

// Names of water, parks, campuses, airports and settlements. A later layer wins
// a collision.
import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import {
  buildLabelPaint,
  FEATURE_NAME,
  hasClass,
  interpolateByZoom,
  IS_DRIVING,
  IS_POINT,
  MEDIUM_FONT,
  selectTileLayer,
  SEMIBOLD_FONT,
} from './expressions';
import { getImageId } from '../images/imageIds';
import { getColor, type ColorName } from './palette';

/** 1 is the largest. tilemaker ranks only countries. */
const RANK: ExpressionSpecification = ['coalesce', ['get', 'rank'], 6];

interface LabelOptions {
  id: string;
  tileLayer: string;
  filter: ExpressionSpecification;
  zoomRange: [minimum: number, maximum: number];
  color: ColorName;
  layout?: SymbolLayerSpecification['layout'];
}

function buildLabelLayer(options: LabelOptions): SymbolLayerSpecification {
  return {
    id: `${options.id}-label`,
    type: 'symbol',
    ...selectTileLayer(options.tileLayer),
    minzoom: options.zoomRange[0],
    maxzoom: options.zoomRange[1],
    filter: options.filter,
    layout: {
      'text-field': FEATURE_NAME,
      'text-font': MEDIUM_FONT,
      'text-size': 11,
      'text-max-width': 7,
      'text-line-height': 1.15,
      'text-padding': 6,
      ...options.layout,
    },
    paint: buildLabelPaint(getColor(options.color)),
  };
}

function buildSettlementLayer(
  classes: string[],
  zoomRange: LabelOptions['zoomRange'],
  color: ColorName,
  layout: LabelOptions['layout']
): SymbolLayerSpecification {
  return buildLabelLayer({
    id: classes[0]!,
    tileLayer: 'place',
    filter: hasClass(...classes),
    zoomRange,
    color,
    layout: { 'text-font': SEMIBOLD_FONT, 'symbol-sort-key': RANK, ...layout },
  });
}

function scaleByRank(
  largestPx: number,
  smallestPx: number
): ExpressionSpecification {
  return ['interpolate', ['linear'], RANK, 1, largestPx, 8, smallestPx];
}

const SPACED_CAPITALS = {
  'text-transform': 'uppercase',
  'text-letter-spacing': 0.08,
} as const;

export const LANDMARK_LABEL_LAYERS: LayerSpecification[] = [
  buildLabelLayer({
    id: 'waterway',
    tileLayer: 'waterway',
    filter: hasClass('river', 'canal'),
    zoomRange: [11, 24],
    color: 'waterLabel',
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 450,
      'text-max-angle': 30,
      'text-letter-spacing': 0.04,
      'text-pitch-alignment': 'viewport',
    },
  }),
  buildLabelLayer({
    id: 'water',
    tileLayer: 'water_name',
    filter: IS_POINT,
    zoomRange: [0, 24],
    color: 'waterLabel',
  }),
  buildLabelLayer({
    id: 'campus',
    tileLayer: 'poi',
    filter: ['all', hasClass('college', 'school'), ['!', IS_DRIVING]],
    zoomRange: [15.5, 24],
    color: 'campusLabel',
  }),
  buildLabelLayer({
    id: 'park',
    tileLayer: 'poi',
    filter: ['all', hasClass('park', 'cemetery'), ['!', IS_DRIVING]],
    zoomRange: [14.5, 24],
    color: 'parkLabel',
  }),
  buildLabelLayer({
    id: 'reserve',
    tileLayer: 'park',
    filter: IS_POINT,
    zoomRange: [8, 15],
    color: 'parkLabel',
  }),
  buildLabelLayer({
    id: 'airport',
    tileLayer: 'aerodrome_label',
    filter: ['to-boolean', ['get', 'iata']],
    zoomRange: [10, 24],
    color: 'airportLabel',
  }),
];

export const DISTRICT_LABEL_LAYERS: LayerSpecification[] = [
  buildSettlementLayer(
    ['neighbourhood', 'quarter', 'suburb'],
    [12, 15],
    'districtLabel',
    { ...SPACED_CAPITALS, 'text-size': 10, 'text-padding': 22 }
  ),
  buildSettlementLayer(['hamlet'], [12, 15], 'districtLabel', {}),
];

export const CITY_LABEL_LAYER = buildSettlementLayer(
  ['city'],
  [2, 13],
  'placeLabel',
  {
    // A dot marks the city until its streets do.
    'icon-image': ['step', ['zoom'], getImageId('cityDot'), 8, ''],
    'text-variable-anchor-offset': [
      'step',
      ['zoom'],
      [
        'literal',
        [
          'bottom',
          [0, -0.35],
          'top',
          [0, 0.35],
          'left',
          [0.5, 0],
          'right',
          [-0.5, 0],
        ],
      ],
      8,
      ['literal', ['center', [0, 0], 'bottom', [0, -0.6], 'top', [0, 0.6]]],
    ],
    'text-padding': 3,
    'text-size': interpolateByZoom([
      [2, scaleByRank(11, 9)],
      [6, scaleByRank(16, 11)],
      [11, scaleByRank(24, 15)],
    ]),
  }
);

export const SETTLEMENT_LABEL_LAYERS: LayerSpecification[] = [
  buildSettlementLayer(['state'], [2.8, 7], 'stateLabel', {
    ...SPACED_CAPITALS,
    'text-padding': 2,
    'text-size': interpolateByZoom([
      [3, 8.5],
      [6, 14],
    ]),
  }),
  buildSettlementLayer(['village'], [9, 15], 'roadLabel', {
    'text-size': interpolateByZoom([
      [9, 10.5],
      [14, 14],
    ]),
  }),
  buildSettlementLayer(['town'], [6, 14], 'placeLabel', {
    'text-font': MEDIUM_FONT,
    'text-size': interpolateByZoom([
      [6, 10.5],
      [13, 16],
    ]),
  }),
  CITY_LABEL_LAYER,
  {
    ...buildSettlementLayer(['country'], [0, 4], 'stateLabel', {
      ...SPACED_CAPITALS,
      'text-max-width': 12,
      'text-size': scaleByRank(12, 7),
    }),
    filter: [
      'all',
      hasClass('country'),
      ['<=', RANK, ['max', 1, ['-', ['zoom'], 1]]],
    ],
  },
];

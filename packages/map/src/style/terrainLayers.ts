// Land, land use, water, buildings and boundaries.
import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
} from 'maplibre-gl';
import {
  hasClass,
  interpolateByZoom,
  IS_LINE,
  ROUND_LINE,
  selectTileLayer,
} from './expressions';
import { getColor, type ColorName } from './palette';

function buildAreaLayer(
  tileLayer: string,
  color: ColorName,
  classes: string[]
): FillLayerSpecification {
  return {
    id: `${tileLayer}-${color}`,
    type: 'fill',
    ...selectTileLayer(tileLayer),
    filter: hasClass(...classes),
    paint: { 'fill-color': getColor(color), 'fill-antialias': false },
  };
}

function isLandBoundary(adminLevel: number): ExpressionSpecification {
  return [
    'all',
    ['==', ['get', 'admin_level'], adminLevel],
    ['!=', ['get', 'maritime'], 1],
  ];
}

export const TERRAIN_LAYERS: LayerSpecification[] = [
  {
    id: 'reserve',
    type: 'fill',
    ...selectTileLayer('park'),
    paint: { 'fill-color': getColor('reserve') },
  },
  buildAreaLayer('landuse', 'commercial', ['commercial', 'retail']),
  buildAreaLayer('landuse', 'campus', ['college', 'school', 'university']),
  buildAreaLayer('landuse', 'hospital', ['hospital']),
  buildAreaLayer('aeroway', 'airport', ['aerodrome']),
  buildAreaLayer('landcover', 'sand', ['sand']),
  buildAreaLayer('landcover', 'reserve', ['wood', 'wetland']),
  buildAreaLayer('landcover', 'park', ['grass']),
  buildAreaLayer('landuse', 'park', ['cemetery', 'pitch', 'stadium', 'zoo']),
  {
    id: 'waterway',
    type: 'line',
    ...selectTileLayer('waterway'),
    filter: [
      'all',
      hasClass('river', 'canal', 'stream'),
      ['!=', ['get', 'brunnel'], 'tunnel'],
    ],
    layout: ROUND_LINE,
    paint: {
      'line-color': getColor('water'),
      'line-width': interpolateByZoom(
        [
          [7, ['match', ['get', 'class'], 'river', 0.7, 0]],
          [12, ['match', ['get', 'class'], 'river', 2, 0.3]],
          [18, ['match', ['get', 'class'], 'river', 14, 4]],
        ],
        1.4
      ),
    },
  },
  {
    id: 'water',
    type: 'fill',
    ...selectTileLayer('water'),
    paint: {
      'fill-color': [
        'case',
        ['==', ['to-string', ['get', 'intermittent']], '1'],
        getColor('dryWater'),
        getColor('water'),
      ],
    },
  },
  {
    id: 'runway',
    type: 'line',
    ...selectTileLayer('aeroway'),
    filter: ['all', IS_LINE, hasClass('runway', 'taxiway')],
    paint: {
      'line-color': getColor('runway'),
      'line-width': interpolateByZoom(
        [
          [10, ['match', ['get', 'class'], 'runway', 1.5, 0.2]],
          [17, ['match', ['get', 'class'], 'runway', 90, 30]],
        ],
        1.8
      ),
    },
  },
  {
    id: 'building',
    type: 'fill',
    ...selectTileLayer('building'),
    minzoom: 14,
    paint: {
      'fill-color': getColor('building'),
      'fill-outline-color': interpolateByZoom([
        [15, getColor('building')],
        [16.5, getColor('buildingOutline')],
      ]),
      'fill-opacity': interpolateByZoom([
        [14, 0.35],
        [15.2, 1],
      ]),
    },
  },
  {
    id: 'state-boundary',
    type: 'line',
    ...selectTileLayer('boundary'),
    filter: isLandBoundary(4),
    layout: ROUND_LINE,
    paint: {
      'line-color': getColor('stateBoundary'),
      'line-width': interpolateByZoom([
        [2, 0.6],
        [6, 1.2],
        [12, 2],
      ]),
    },
  },
  {
    id: 'country-boundary',
    type: 'line',
    ...selectTileLayer('boundary'),
    filter: isLandBoundary(2),
    layout: ROUND_LINE,
    paint: {
      'line-color': getColor('countryBoundary'),
      'line-width': interpolateByZoom([
        [2, 0.9],
        [6, 1.6],
        [12, 2.6],
      ]),
    },
  },
];

// Roads, railways and ferries: tunnels, then the ground level, then bridges.
import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';
import { getImageId } from '../images/imageIds';
import {
  hasClass,
  interpolateByZoom,
  IS_LINE,
  ROUND_LINE,
  selectTileLayer,
  type ZoomStops,
} from './expressions';
import { getColor, type ColorName } from './palette';

type Level = 'tunnel' | 'ground' | 'bridge';

/** The tile classes that share colours, from the lowest to the highest. */
interface RoadGroup {
  /** Pixels at each zoom of `WIDTH_ZOOMS`, by class. */
  widthsByClass: Record<string, number[]>;
  color: ColorName;
  casingColor: ColorName;
  /** Below `casingZoom` a road is too thin for a casing, and has this colour. */
  distantColor: ColorName;
  casingZoom: number;
}

const WIDTH_ZOOMS = [4, 7, 10, 12, 14, 16, 19];
const WIDTH_BASE = 1.4;
const RAMP_WIDTH_RATIO = 0.55;

const ROAD_GROUPS: RoadGroup[] = [
  {
    widthsByClass: {
      track: [0, 0, 0, 0, 0.4, 2, 12],
      service: [0, 0, 0, 0, 0.6, 3.2, 20],
      minor: [0, 0, 0, 0.5, 2.6, 9, 50],
    },
    color: 'street',
    casingColor: 'streetCasing',
    distantColor: 'distantStreet',
    casingZoom: 13.8,
  },
  {
    widthsByClass: {
      tertiary: [0, 0, 0.3, 1.6, 4.6, 12, 60],
      secondary: [0, 0.2, 0.9, 2.8, 6, 14, 68],
      primary: [0, 0.6, 1.6, 3.8, 7.5, 16, 74],
    },
    color: 'arterial',
    casingColor: 'arterialCasing',
    distantColor: 'distantArterial',
    casingZoom: 12,
  },
  {
    widthsByClass: {
      trunk: [0.2, 0.9, 1.9, 3, 4.6, 13, 74],
      motorway: [0.7, 1.7, 3, 4, 5.4, 16, 84],
    },
    color: 'freeway',
    casingColor: 'freewayCasing',
    distantColor: 'distantFreeway',
    casingZoom: 9,
  },
];

function buildLevelFilter(level: Level): ExpressionSpecification {
  return level === 'ground'
    ? ['match', ['get', 'brunnel'], ['bridge', 'tunnel'], false, true]
    : ['==', ['get', 'brunnel'], level];
}

/** `casingPx` is added to the width at each zoom of `WIDTH_ZOOMS`. */
function buildWidth(
  group: RoadGroup,
  casingPx: number[] = []
): ExpressionSpecification {
  const stops: ZoomStops = WIDTH_ZOOMS.map((zoom, index) => {
    const classWidth = Object.entries(group.widthsByClass).reduce<
      number | ExpressionSpecification
    >(
      (fallback, [roadClass, widths]) => [
        'match',
        ['get', 'class'],
        roadClass,
        widths[index]!,
        fallback,
      ],
      0
    );
    const ratio: ExpressionSpecification = [
      'case',
      ['==', ['get', 'ramp'], 1],
      RAMP_WIDTH_RATIO,
      1,
    ];
    return [zoom, ['+', ['*', classWidth, ratio], casingPx[index] ?? 0]];
  });
  return interpolateByZoom(stops, WIDTH_BASE);
}

function buildRoadBase(
  group: RoadGroup,
  level: Level
): Omit<LineLayerSpecification, 'id'> {
  return {
    type: 'line',
    ...selectTileLayer('transportation'),
    filter: [
      'all',
      IS_LINE,
      hasClass(...Object.keys(group.widthsByClass)),
      buildLevelFilter(level),
    ],
    layout: ROUND_LINE,
  };
}

function buildCasingLayer(group: RoadGroup, level: Level): LayerSpecification {
  return {
    ...buildRoadBase(group, level),
    id: `${level}-${group.color}-casing`,
    minzoom: group.casingZoom - 0.5,
    // A round cap would draw across the road at each end of a bridge.
    layout: {
      ...ROUND_LINE,
      'line-cap': level === 'ground' ? 'round' : 'butt',
    },
    paint: {
      'line-color': getColor(group.casingColor),
      'line-width': buildWidth(group, [0, 0, 1, 1.6, 1.7, 2, 3]),
      'line-opacity': interpolateByZoom([
        [group.casingZoom - 0.5, 0],
        [group.casingZoom, level === 'tunnel' ? 0.5 : 1],
      ]),
    },
  };
}

function buildSurfaceLayer(group: RoadGroup, level: Level): LayerSpecification {
  return {
    ...buildRoadBase(group, level),
    id: `${level}-${group.color}`,
    paint: {
      'line-color': interpolateByZoom([
        [group.casingZoom - 0.5, getColor(group.distantColor)],
        [group.casingZoom, getColor(group.color)],
      ]),
      'line-width': buildWidth(group),
      'line-opacity': level === 'tunnel' ? 0.55 : 1,
    },
  };
}

/** All casings come first, so that roads of one level join at intersections. */
function buildLevelLayers(level: Level): LayerSpecification[] {
  return [
    ...ROAD_GROUPS.map(group => buildCasingLayer(group, level)),
    ...ROAD_GROUPS.map(group => buildSurfaceLayer(group, level)),
  ];
}

const RAIL_LAYER: LineLayerSpecification = {
  id: 'rail',
  type: 'line',
  ...selectTileLayer('transportation'),
  minzoom: 11,
  filter: ['all', hasClass('rail'), ['!=', ['get', 'brunnel'], 'tunnel']],
  paint: {
    'line-color': getColor('rail'),
    'line-width': interpolateByZoom([
      [11, 0.4],
      [17, 1.5],
    ]),
    // The parallel tracks of a yard would outweigh the streets.
    'line-opacity': interpolateByZoom([
      [11, 0.5],
      [16, 1],
    ]),
  },
};

export const ROAD_LAYERS: LayerSpecification[] = [
  {
    id: 'ferry',
    type: 'line',
    ...selectTileLayer('transportation'),
    minzoom: 8,
    filter: hasClass('ferry'),
    paint: { 'line-color': getColor('ferry'), 'line-dasharray': [4, 3] },
  },
  ...buildLevelLayers('tunnel'),
  ...buildLevelLayers('ground'),
  RAIL_LAYER,
  {
    ...RAIL_LAYER,
    id: 'rail-ties',
    minzoom: 16.5,
    paint: {
      'line-color': getColor('rail'),
      'line-width': 5,
      'line-dasharray': [0.2, 2.4],
    },
  },
  ...buildLevelLayers('bridge'),
  {
    id: 'one-way-arrow',
    type: 'symbol',
    ...selectTileLayer('transportation'),
    minzoom: 15.5,
    filter: [
      'all',
      hasClass('trunk', 'primary', 'secondary', 'tertiary', 'minor'),
      ['match', ['get', 'oneway'], [1, -1], true, false],
    ],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 180,
      'icon-image': getImageId('oneWayArrow'),
      'icon-rotate': ['case', ['==', ['get', 'oneway'], -1], 180, 0],
      'icon-padding': 8,
    },
  },
];

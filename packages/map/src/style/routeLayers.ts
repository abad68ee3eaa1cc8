// Route lines, their endpoints and labels, and the arrow at the next maneuver.
import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';
import { buildImageExpression, getImageId } from '../images/imageIds';
import { MANEUVER_OUTLINE_COLOR } from '../images/symbolImages';
import {
  interpolateByZoom,
  IS_DRIVING,
  IS_LINE,
  IS_POINT,
  ROUND_LINE,
  SEMIBOLD_FONT,
} from './expressions';
import { PIN_ICON_LAYOUT } from './markerLayers';
import { getColor, selectByScheme, type ColorName } from './palette';

export const ROUTE_SOURCE_IDS = [
  'alternatives',
  'routeSections',
  'routeAhead',
  'routePoints',
  'routeLabels',
  'maneuver',
] as const;

/** Layers whose features have a `routeId` attribute, and select that route. */
export const ROUTE_LAYER_IDS = ['alternatives', 'route-label'];

const CASING_PX = 3;
const MANEUVER_MIN_ZOOM = 13.5;

/** A feature's `widthScale` offsets the foreshortening of the tilted view. */
function buildRouteWidth(extraPx: number): ExpressionSpecification {
  const scale: ExpressionSpecification = ['coalesce', ['get', 'widthScale'], 1];
  return interpolateByZoom([
    [4, 3.5 + extraPx],
    [12, 5.5 + extraPx],
    [14.5, ['*', ['+', ['case', IS_DRIVING, 11.5, 7], extraPx], scale]],
  ]);
}

function buildLineLayer(
  id: string,
  source: (typeof ROUTE_SOURCE_IDS)[number],
  color: ColorName,
  extraPx: number
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source,
    layout: ROUND_LINE,
    paint: {
      'line-color': getColor(color),
      'line-width': buildRouteWidth(extraPx),
    },
  };
}

function buildManeuverShaftLayer(
  id: string,
  color: string,
  widthPx: number
): LayerSpecification {
  return {
    id,
    type: 'line',
    source: 'maneuver',
    minzoom: MANEUVER_MIN_ZOOM,
    filter: IS_LINE,
    layout: ROUND_LINE,
    paint: { 'line-color': color, 'line-width': widthPx },
  };
}

function buildManeuverHeadLayer(
  id: string,
  part: 'outline' | 'fill'
): LayerSpecification {
  return {
    id,
    type: 'symbol',
    source: 'maneuver',
    minzoom: MANEUVER_MIN_ZOOM,
    filter: IS_POINT,
    layout: {
      'icon-image': getImageId('arrowHead', part),
      'icon-rotate': ['get', 'bearingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-size': 1.15,
      'icon-allow-overlap': true,
    },
  };
}

const IS_SECTION_AHEAD: ExpressionSpecification = [
  '>=',
  ['get', 'sectionIndex'],
  ['global-state', 'firstSectionIndex'],
];

/** The whole route is drawn dimmed, and the part ahead is drawn over it. */
export const ROUTE_LINE_LAYERS: LayerSpecification[] = [
  buildLineLayer(
    'alternatives-casing',
    'alternatives',
    'alternativeRouteCasing',
    2
  ),
  buildLineLayer('alternatives', 'alternatives', 'alternativeRoute', -0.5),
  {
    id: 'route-connector',
    type: 'line',
    source: 'routePoints',
    filter: IS_LINE,
    layout: ROUND_LINE,
    paint: {
      'line-color': getColor('route'),
      'line-width': 4.5,
      'line-dasharray': [0, 1.8],
    },
  },
  buildLineLayer('route-driven', 'routeSections', 'drivenRoute', 0),
  {
    ...buildLineLayer(
      'route-casing',
      'routeSections',
      'routeCasing',
      CASING_PX
    ),
    filter: IS_SECTION_AHEAD,
  },
  buildLineLayer('route-ahead-casing', 'routeAhead', 'routeCasing', CASING_PX),
  {
    ...buildLineLayer('route', 'routeSections', 'route', 0),
    filter: IS_SECTION_AHEAD,
  },
  buildLineLayer('route-ahead', 'routeAhead', 'route', 0),
];

/** Invisible symbols that keep the labels of lower layers off the route line. */
export const ROUTE_CLEARANCE_LAYER: LayerSpecification = {
  id: 'route-clearance',
  type: 'symbol',
  source: 'routeSections',
  layout: {
    'symbol-placement': 'line',
    'symbol-spacing': 12,
    'icon-image': getImageId('cityDot'),
    'icon-padding': 0,
    'icon-allow-overlap': true,
  },
  paint: { 'icon-opacity': 0 },
};

export const MANEUVER_LAYERS: LayerSpecification[] = [
  buildManeuverShaftLayer('maneuver-outline', MANEUVER_OUTLINE_COLOR, 14.5),
  buildManeuverHeadLayer('maneuver-head-outline', 'outline'),
  buildManeuverShaftLayer('maneuver', '#FFFFFF', 10),
  buildManeuverHeadLayer('maneuver-head', 'fill'),
];

const IS_SELECTED: ExpressionSpecification = [
  '==',
  ['get', 'isSelected'],
  true,
];

export const ROUTE_LABEL_LAYER: LayerSpecification = {
  id: 'route-label',
  type: 'symbol',
  source: 'routeLabels',
  filter: ['!', IS_DRIVING],
  layout: {
    'symbol-sort-key': ['case', IS_SELECTED, 0, 1],
    'icon-image': buildImageExpression('routeLabel', [
      'case',
      IS_SELECTED,
      'selected',
      selectByScheme({ light: 'light', dark: 'dark' }),
    ]),
    'icon-text-fit': 'both',
    'text-field': ['get', 'label'],
    'text-font': SEMIBOLD_FONT,
    'text-size': 13,
    // Centered on its line, a label stays inside the margin of a fitted route.
    'text-variable-anchor': ['center', 'bottom', 'top', 'left', 'right'],
    'text-radial-offset': 1.1,
  },
  paint: {
    'text-color': ['case', IS_SELECTED, '#FFFFFF', getColor('routeLabel')],
  },
};

export const ROUTE_START_LAYER: LayerSpecification = {
  id: 'route-start',
  type: 'symbol',
  source: 'routePoints',
  filter: ['all', ['==', ['get', 'role'], 'start'], ['!', IS_DRIVING]],
  layout: { 'icon-image': getImageId('start'), 'icon-allow-overlap': true },
};

export const ROUTE_PIN_LAYER: LayerSpecification = {
  id: 'route-pin',
  type: 'symbol',
  source: 'routePoints',
  filter: ['match', ['get', 'role'], ['stop', 'destination'], true, false],
  layout: {
    ...PIN_ICON_LAYOUT,
    'icon-image': buildImageExpression('pin', ['get', 'role']),
    'icon-size': 0.85,
  },
};

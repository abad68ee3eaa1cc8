// Expressions and properties that several layers share. Every zoom in the style
// is a MapLibre zoom, which is the Leaflet zoom less one.
import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { getColor } from './palette';

export const TILE_SOURCE_ID = 'tiles';

/** MapLibre reads the weight from the first name and finds it in the second. */
export const MEDIUM_FONT = ['Inter Medium', 'Inter'];
export const SEMIBOLD_FONT = ['Inter SemiBold', 'Inter'];

export const FEATURE_NAME: ExpressionSpecification = [
  'to-string',
  ['coalesce', ['get', 'name'], ['get', 'name:latin']],
];
export const IS_POINT: ExpressionSpecification = [
  '==',
  ['geometry-type'],
  'Point',
];
export const IS_LINE: ExpressionSpecification = [
  '==',
  ['geometry-type'],
  'LineString',
];
export const IS_DRIVING: ExpressionSpecification = [
  '==',
  ['global-state', 'isDriving'],
  true,
];

export const ROUND_LINE = {
  'line-cap': 'round',
  'line-join': 'round',
} as const;

type StopValue = number | ExpressionSpecification;
export type ZoomStops<Value = StopValue> = [zoom: number, value: Value][];

export function selectTileLayer(name: string): {
  source: string;
  'source-layer': string;
} {
  return { source: TILE_SOURCE_ID, 'source-layer': name };
}

export function hasClass(...classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

/** A `base` above 1 concentrates the change near the higher zoom. */
export function interpolateByZoom(
  stops: ZoomStops,
  base: number = 1
): ExpressionSpecification {
  return ['interpolate', ['exponential', base], ['zoom'], ...stops.flat()];
}

export function buildLabelPaint(
  color: ExpressionSpecification
): SymbolLayerSpecification['paint'] {
  return {
    'text-color': color,
    'text-halo-color': getColor('labelHalo'),
    'text-halo-width': 1.5,
    'text-halo-blur': 0.3,
  };
}

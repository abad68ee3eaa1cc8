// Street names, route shields and exit numbers. A later layer wins a collision.
import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { buildImageExpression } from '../images/imageIds';
import {
  buildLabelPaint,
  hasClass,
  interpolateByZoom,
  IS_DRIVING,
  IS_LINE,
  MEDIUM_FONT,
  selectTileLayer,
} from './expressions';
import { getColor, type ColorName } from './palette';
import { STREET_NAME } from './streetName';

const IS_EXIT: ExpressionSpecification = [
  '==',
  ['get', 'subclass'],
  'junction',
];

function buildNameLayer(
  classes: string[],
  minzoom: number,
  color: ColorName,
  sizePx: number
): SymbolLayerSpecification {
  return {
    id: `${classes[0]}-name`,
    type: 'symbol',
    ...selectTileLayer('transportation_name'),
    minzoom,
    filter: ['all', IS_LINE, hasClass(...classes)],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': interpolateByZoom([
        [12, 150],
        [15, 200],
      ]),
      'text-field': STREET_NAME,
      'text-font': MEDIUM_FONT,
      'text-size': interpolateByZoom([
        [12, sizePx],
        [17, ['+', sizePx, ['case', IS_DRIVING, 4, 2.5]]],
      ]),
      'text-max-angle': 45,
      'text-padding': ['case', IS_DRIVING, 8, 1],
      // Upright in the tilted view.
      'text-pitch-alignment': 'viewport',
    },
    paint: buildLabelPaint(getColor(color)),
  };
}

function buildShieldLayer(
  classes: string[],
  minzoom: number
): SymbolLayerSpecification {
  return {
    id: `${classes[0]}-shield`,
    type: 'symbol',
    ...selectTileLayer('transportation_name'),
    minzoom,
    filter: ['all', IS_LINE, hasClass(...classes), ['has', 'ref']],
    layout: {
      // A line at a low zoom is often shorter than its shield.
      'symbol-placement': ['step', ['zoom'], 'point', 13, 'line'],
      'symbol-spacing': 420,
      'icon-image': buildImageExpression(
        'shield',
        ['get', 'ref'],
        ['get', 'network']
      ),
      'icon-rotation-alignment': 'viewport',
      'icon-padding': ['step', ['zoom'], 34, 13, 70],
    },
  };
}

export const ROAD_NAME_LAYERS: LayerSpecification[] = [
  buildNameLayer(['minor'], 14, 'streetLabel', 9.5),
  {
    ...buildNameLayer(['motorway'], 14, 'roadLabel', 10.5),
    // A driver goes by the shields, and the name would run beneath the vehicle.
    filter: ['all', IS_LINE, hasClass('motorway'), ['!', IS_DRIVING]],
  },
  buildNameLayer(['tertiary'], 12.5, 'roadLabel', 10),
];

/** These orient the user, so they win a collision with a business. */
export const ARTERIAL_NAME_LAYERS: LayerSpecification[] = [
  buildNameLayer(['secondary'], 11, 'roadLabel', 10.5),
  buildNameLayer(['trunk', 'primary'], 10, 'roadLabel', 10.5),
];

export const SHIELD_LAYERS: LayerSpecification[] = [
  {
    id: 'exit-number',
    type: 'symbol',
    ...selectTileLayer('transportation_name'),
    minzoom: 13,
    filter: ['all', IS_EXIT, ['has', 'ref']],
    layout: { 'icon-image': buildImageExpression('exit', ['get', 'ref']) },
  },
  buildShieldLayer(['primary', 'secondary'], 9),
  buildShieldLayer(['trunk'], 7),
  buildShieldLayer(['motorway'], 5.5),
];

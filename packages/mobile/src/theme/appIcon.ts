// The app's icon: a route that runs through a street grid to a heading arrow.
// `npm run icons` draws the launcher icons and launch screens from these shapes.
import { PRIMARY_COLOR } from '@throughline/shared';

/** The attributes of an SVG path. Strokes have round caps and joins. */
export interface IconShape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

/** The canvas of an Android adaptive icon, of which the middle is visible. */
export const ICON_CANVAS_SIZE = 108;
export const ICON_VISIBLE_AREA = { offset: 18, size: 72, cornerRadius: 16 };

const STREET_COLOR = '#2878EA';
const ROUTE_COLOR = '#FFFFFF';

export const ICON_BACKGROUND_SHAPES: IconShape[] = [
  { d: 'M0 0H108V108H0Z', fill: PRIMARY_COLOR },
  {
    d: 'M41 0V108M65 0V108M0 58H108',
    fill: 'none',
    stroke: STREET_COLOR,
    strokeWidth: 6,
  },
];

/** Inside the 66-unit circle that every Android launcher mask keeps. */
export const ICON_FOREGROUND_SHAPES: IconShape[] = [
  {
    d: 'M41 68.5V66a8 8 0 0 1 8-8H57a8 8 0 0 0 8-8V44',
    fill: 'none',
    stroke: ROUTE_COLOR,
    strokeWidth: 6,
  },
  {
    d: 'M36 75a5 5 0 1 0 10 0a5 5 0 1 0-10 0Z',
    fill: 'none',
    stroke: ROUTE_COLOR,
    strokeWidth: 4.5,
  },
  {
    d: 'M65 27L73.5 45L65 41L56.5 45Z',
    fill: ROUTE_COLOR,
    stroke: ROUTE_COLOR,
    strokeWidth: 3,
  },
];

export const ICON_SHAPES = [
  ...ICON_BACKGROUND_SHAPES,
  ...ICON_FOREGROUND_SHAPES,
];

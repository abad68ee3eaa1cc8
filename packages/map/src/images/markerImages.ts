// Images of places: category markers, pins, and the dots of a position.
import {
  CATEGORY_COLORS,
  categorySchema,
  getPlaceIconName,
  PIN_COLOR,
  PRIMARY_COLOR,
} from '@throughline/shared';
import { CircleSmall, Flag, Plus, type IconNode } from 'lucide';
import {
  createCircle,
  createContext,
  drawIcon,
  drawShape,
  WHITE,
  type MapImage,
} from './canvas';
import { PLACE_ICONS } from './placeIcons';

const PIN_PATH =
  'M24 54C20 48.5 6 36.5 6 23.5a18 18 0 0 1 36 0C42 36.5 28 48.5 24 54Z';

/** `variant` is a category, a role on a route, or empty for an address. */
function getAppearance(
  variant: string,
  kind?: string
): { color: string; icon: IconNode } {
  const category = categorySchema.safeParse(variant).data;
  if (category) {
    return {
      color: CATEGORY_COLORS[category],
      icon: PLACE_ICONS[getPlaceIconName(category, kind)],
    };
  }
  if (variant === 'stop') return { color: PRIMARY_COLOR, icon: Plus };
  if (variant === 'destination') return { color: PIN_COLOR, icon: Flag };
  return { color: PIN_COLOR, icon: CircleSmall };
}

function drawDisc(
  fill: string,
  radiusPx: number,
  outlinePx: number,
  outline: string = WHITE
): MapImage {
  const shadowPx = 2;
  const centerPx = Math.ceil(radiusPx + outlinePx + shadowPx);
  const context = createContext(2 * centerPx, 2 * centerPx);
  drawShape(context, createCircle(centerPx, radiusPx), {
    fill,
    outline,
    outlinePx,
    shadowPx,
  });
  return { context };
}

export async function drawMarker(
  variant: string,
  kind: string
): Promise<MapImage> {
  const { color, icon } = getAppearance(variant, kind);
  const image = drawDisc(color, 12.25, 1.75);
  await drawIcon(image.context, icon, [16, 16], 14);
  return image;
}

export function drawResultDot(variant: string): MapImage {
  return drawDisc(getAppearance(variant).color, 4.5, 1.5);
}

export async function drawPin(
  variant: string,
  kind?: string
): Promise<MapImage> {
  const { color, icon } = getAppearance(variant, kind);
  const context = createContext(48, 61);
  drawShape(context, new Path2D(PIN_PATH), {
    fill: color,
    outline: WHITE,
    outlinePx: 2.25,
    shadowPx: 3,
  });
  await drawIcon(context, icon, [24, 23.5], 20);
  return { context };
}

export function drawPositionDot(): MapImage {
  return drawDisc(PRIMARY_COLOR, 7.5, 3.5);
}

export function drawRouteStart(): MapImage {
  return drawDisc(WHITE, 4.5, 3.5, PRIMARY_COLOR);
}

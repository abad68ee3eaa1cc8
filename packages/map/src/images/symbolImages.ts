// Arrows, the background of a route label, and the "Not cached" pattern.
import { PRIMARY_COLOR } from '@throughline/shared';
import {
  createCircle,
  createContext,
  createRoundedRectangle,
  drawShape,
  drawText,
  IMAGE_PIXEL_RATIO,
  WHITE,
  type MapImage,
} from './canvas';

export const MANEUVER_OUTLINE_COLOR = '#0B2B5C';

export function drawCityDot(): MapImage {
  const context = createContext(6, 6);
  drawShape(context, createCircle(3, 1.6), {
    fill: WHITE,
    outline: '#565B66',
    outlinePx: 1.1,
  });
  return { context };
}

export function drawOneWayArrow(): MapImage {
  const context = createContext(14, 8);
  context.strokeStyle = '#9BA1AC';
  context.lineWidth = 1.2;
  context.stroke(new Path2D('M1 4H13M10 1.5L13 4L10 6.5'));
  return { context };
}

/** The outline is a separate image, so that the shaft can cover its base. */
export function drawArrowHead(part: string): MapImage {
  const context = createContext(36, 56);
  const color = part === 'outline' ? MANEUVER_OUTLINE_COLOR : WHITE;
  drawShape(context, new Path2D('M18 9L30 30H6Z'), {
    fill: color,
    outline: color,
    outlinePx: part === 'outline' ? 3 : 1,
  });
  return { context };
}

/** `variant` is `selected`, or the colour scheme of an alternative's label. */
export function drawRouteLabel(variant: string): MapImage {
  const context = createContext(36, 32);
  const alternativeFill = variant === 'dark' ? '#3A3A3C' : WHITE;
  drawShape(context, createRoundedRectangle(4, 4, 28, 24, 8), {
    fill: variant === 'selected' ? PRIMARY_COLOR : alternativeFill,
    outline: variant === 'dark' ? '#58585C' : WHITE,
    outlinePx: 1,
    shadowPx: 2.5,
  });
  const ratio = IMAGE_PIXEL_RATIO;
  return {
    context,
    metadata: {
      stretchX: [[13 * ratio, 23 * ratio]],
      stretchY: [[13 * ratio, 19 * ratio]],
      content: [12 * ratio, 8 * ratio, 24 * ratio, 24 * ratio],
    },
  };
}

/** Its size divides a tile's 512 pixels, so no label is cut at a tile edge. */
export async function drawNotCachedPattern(
  colorScheme: string
): Promise<MapImage> {
  const context = createContext(256, 256);
  const color = colorScheme === 'dark' ? '#AEAEB2' : '#5F5F64';
  await drawText(context, 'Not cached', [64, 68], 13, color);
  await drawText(context, 'Not cached', [192, 196], 13, color);
  return { context };
}

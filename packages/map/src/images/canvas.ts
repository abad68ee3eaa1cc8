// Drawing primitives for the map's images, in CSS pixels.
import { createElement, type IconNode } from 'lucide';
import type { StyleImageMetadata } from 'maplibre-gl';

export const IMAGE_PIXEL_RATIO = 3;
export const WHITE = '#FFFFFF';

export type Context = CanvasRenderingContext2D;

export interface MapImage {
  context: Context;
  metadata?: Partial<StyleImageMetadata>;
}

export function createContext(widthPx: number, heightPx: number): Context {
  const canvas = document.createElement('canvas');
  canvas.width = widthPx * IMAGE_PIXEL_RATIO;
  canvas.height = heightPx * IMAGE_PIXEL_RATIO;
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.scale(IMAGE_PIXEL_RATIO, IMAGE_PIXEL_RATIO);
  context.lineJoin = 'round';
  context.lineCap = 'round';
  return context;
}

export function createCircle(centerPx: number, radiusPx: number): Path2D {
  const path = new Path2D();
  path.arc(centerPx, centerPx, radiusPx, 0, 2 * Math.PI);
  return path;
}

export function createRoundedRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number
): Path2D {
  const path = new Path2D();
  path.moveTo(x + radius, y);
  path.arcTo(x + width, y, x + width, y + height, radius);
  path.arcTo(x + width, y + height, x, y + height, radius);
  path.arcTo(x, y + height, x, y, radius);
  path.arcTo(x, y, x + width, y, radius);
  path.closePath();
  return path;
}

export interface ShapeStyle {
  fill: string;
  outline: string;
  /** Drawn outside the path. */
  outlinePx: number;
  shadowPx?: number;
}

export function drawShape(
  context: Context,
  path: Path2D,
  { fill, outline, outlinePx, shadowPx = 0 }: ShapeStyle
): void {
  context.save();
  // A canvas does not scale its shadows.
  context.shadowColor = 'rgba(0, 0, 0, 0.32)';
  context.shadowBlur = shadowPx * IMAGE_PIXEL_RATIO;
  context.shadowOffsetY = (shadowPx / 3) * IMAGE_PIXEL_RATIO;
  context.strokeStyle = outline;
  context.lineWidth = 2 * outlinePx;
  context.stroke(path);
  context.restore();
  context.fillStyle = fill;
  context.fill(path);
}

export async function drawIcon(
  context: Context,
  icon: IconNode,
  [centerX, centerY]: [number, number],
  sizePx: number
): Promise<void> {
  const svg = createElement(icon, {
    stroke: WHITE,
    'stroke-width': 2.3,
    width: sizePx * IMAGE_PIXEL_RATIO,
    height: sizePx * IMAGE_PIXEL_RATIO,
  });
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  const halfPx = sizePx / 2;
  context.drawImage(image, centerX - halfPx, centerY - halfPx, sizePx, sizePx);
}

export async function drawText(
  context: Context,
  text: string,
  [centerX, baselineY]: [number, number],
  sizePx: number,
  color: string
): Promise<void> {
  const font = `600 ${sizePx}px Inter, sans-serif`;
  await Promise.allSettled([document.fonts.load(font)]);
  context.font = font;
  context.fillStyle = color;
  context.textAlign = 'center';
  context.fillText(text, centerX, baselineY);
}

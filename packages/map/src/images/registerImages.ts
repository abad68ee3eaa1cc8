// Draws each image of the style on demand, so that none needs a request.
import type { Map as GlMap } from 'maplibre-gl';
import { IMAGE_PIXEL_RATIO, type MapImage } from './canvas';
import { parseImageId, type ImageKind } from './imageIds';
import {
  drawMarker,
  drawPin,
  drawPositionDot,
  drawResultDot,
  drawRouteStart,
} from './markerImages';
import { drawExitNumber, drawShield } from './shieldImages';
import {
  drawArrowHead,
  drawCityDot,
  drawNotCachedPattern,
  drawOneWayArrow,
  drawRouteLabel,
} from './symbolImages';

type DrawImage = (...values: string[]) => MapImage | Promise<MapImage>;

const DRAW_FUNCTIONS: Record<ImageKind, DrawImage> = {
  arrowHead: drawArrowHead,
  cityDot: drawCityDot,
  dot: drawResultDot,
  exit: drawExitNumber,
  marker: drawMarker,
  notCached: drawNotCachedPattern,
  oneWayArrow: drawOneWayArrow,
  pin: drawPin,
  position: drawPositionDot,
  routeLabel: drawRouteLabel,
  shield: drawShield,
  start: drawRouteStart,
};

export function registerImages(glMap: GlMap): void {
  glMap.setMissingStyleImageResolver(async id => {
    const { kind, values } = parseImageId(id);
    const { context, metadata } = await DRAW_FUNCTIONS[kind](...values);
    // Another tile can request the same image while this one is drawn.
    if (glMap.hasImage(id)) return;
    const { width, height } = context.canvas;
    glMap.addImage(id, context.getImageData(0, 0, width, height), {
      pixelRatio: IMAGE_PIXEL_RATIO,
      ...metadata,
    });
  });
}

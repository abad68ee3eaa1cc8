// Interstate, US and state route shields, and exit numbers.
import { parseRoadRefs, type RoadRef } from '@throughline/shared';
import {
  createContext,
  createRoundedRectangle,
  drawShape,
  drawText,
  WHITE,
  type Context,
  type MapImage,
} from './canvas';

const SHIELD_HEIGHT_PX = 24;
const MAX_SHIELD_COUNT = 2;
const MAX_NUMBER_LENGTH = 4;
const TEXT_COLOR = '#1C1C1E';
const OUTLINE_COLOR = '#6C7280';

/** Outlines in a 24 x 24 box, which is stretched for a longer number. */
const INTERSTATE_PATH =
  'M4 2.6Q8 4.2 12 2.2Q16 4.2 20 2.6C23.5 8 23 18 12 22.4C1 18 .5 8 4 2.6Z';
const US_HIGHWAY_PATH =
  'M5 2.5Q8.5 4.8 12 2.5Q15.5 4.8 19 2.5L21.8 5.5C19.5 9 22 11.5 22 15C22 20.5 15 19.5 12 22C9 19.5 2 20.5 2 15C2 11.5 4.5 9 2.2 5.5Z';

/** Planetiler moves a ref's prefix into the `network` attribute. */
const PREFIXES_BY_NETWORK: Record<string, string> = {
  'us-interstate': 'I',
  'us-highway': 'US',
  'us-state': 'SR',
};

export function selectShieldRefs(ref: string, network: string): RoadRef[] {
  const prefix = /^\d/.test(ref) ? PREFIXES_BY_NETWORK[network] : undefined;
  return (
    parseRoadRefs(prefix ? `${prefix} ${ref}` : ref)
      .filter(({ network }) => ['interstate', 'us', 'state'].includes(network))
      // A business loop with a plain shield would pass for its parent route.
      .filter(({ qualifier }) => !qualifier)
      .filter(({ number }) => number.length <= MAX_NUMBER_LENGTH)
      .slice(0, MAX_SHIELD_COUNT)
  );
}

function getShieldWidthPx({ number }: RoadRef): number {
  return 24 + 6 * Math.max(0, number.length - 2);
}

function stretchPath(pathData: string, widthPx: number): Path2D {
  const path = new Path2D();
  path.addPath(new Path2D(pathData), { a: widthPx / SHIELD_HEIGHT_PX });
  return path;
}

function drawInterstateShape(context: Context, widthPx: number): void {
  const path = stretchPath(INTERSTATE_PATH, widthPx);
  drawShape(context, path, { fill: '#1D4FA8', outline: WHITE, outlinePx: 1 });
  context.save();
  context.clip(path);
  context.fillStyle = '#D7282F';
  context.fillRect(0, 0, widthPx, 6.6);
  context.fillStyle = WHITE;
  context.fillRect(0, 6.6, widthPx, 0.7);
  context.restore();
}

async function drawRef(context: Context, ref: RoadRef): Promise<void> {
  const widthPx = getShieldWidthPx(ref);
  if (ref.network === 'interstate') {
    drawInterstateShape(context, widthPx);
    return drawText(context, ref.number, [widthPx / 2, 16.8], 10.5, WHITE);
  }
  const path =
    ref.network === 'us'
      ? stretchPath(US_HIGHWAY_PATH, widthPx)
      : createRoundedRectangle(2, 4, widthPx - 4, 16, 6);
  drawShape(context, path, {
    fill: WHITE,
    outline: OUTLINE_COLOR,
    outlinePx: 0.9,
  });
  return drawText(context, ref.number, [widthPx / 2, 15.9], 10.5, TEXT_COLOR);
}

/** Concurrent routes are drawn side by side. A ref with no shield draws nothing. */
export async function drawShield(
  ref: string,
  network: string
): Promise<MapImage> {
  const refs = selectShieldRefs(ref, network);
  const widthPx = refs.reduce((sum, item) => sum + getShieldWidthPx(item), 0);
  const context = createContext(Math.max(1, widthPx), SHIELD_HEIGHT_PX);
  for (const item of refs) {
    await drawRef(context, item);
    context.translate(getShieldWidthPx(item), 0);
  }
  return { context };
}

export async function drawExitNumber(ref: string): Promise<MapImage> {
  const text = ref.split(';').join('/');
  const widthPx = 10 + 7 * text.length;
  const context = createContext(widthPx, 18);
  drawShape(context, createRoundedRectangle(1, 2, widthPx - 2, 14, 3), {
    fill: '#0F7B40',
    outline: WHITE,
    outlinePx: 0.8,
  });
  await drawText(context, text, [widthPx / 2, 12.6], 10, WHITE);
  return { context };
}

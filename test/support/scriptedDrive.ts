// For Jest: takes the app on a scripted page to Route Preview, and drives it.
import { act } from '@testing-library/react-native';
import type { Route } from '@throughline/shared';
import { buildFix, type MeterOffset } from '../fixtures/routeFixtures';
import type { FakePlatform, FakePlatformOptions } from './fakePlatform';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';

export const DESTINATION_NAME = 'Night Diner';
const SPEED_MPS = 15;

/** Taps a marker at the end of the first route, and then Directions. */
export async function openDirections(
  routes: Route[],
  options: FakePlatformOptions = {}
): Promise<FakePlatform> {
  const platform = await renderApp({
    ...options,
    handlers: { findRoutes: () => ({ routes }), ...options.handlers },
  });
  const { lat, lon } = routes[0]!.end;
  await platform.page.send({
    type: 'markerTapped',
    place: {
      id: 'n1',
      name: DESTINATION_NAME,
      category: 'restaurant',
      lat,
      lon,
    },
  });
  await pressButton('Directions');
  return platform;
}

/** The position is the fixtures' origin. */
export async function previewRoutes(
  routes: Route[],
  options?: FakePlatformOptions
): Promise<FakePlatform> {
  const platform = await openDirections(routes, options);
  await sendFix(platform, [0, 0]);
  return platform;
}

export async function startDrive(
  route: Route,
  options?: FakePlatformOptions
): Promise<FakePlatform> {
  const platform = await previewRoutes([route], options);
  await pressButton('Start drive');
  return platform;
}

/** Advances the clock by a second, and reports a fix at `offset`. */
export async function sendFix(
  { device, page }: FakePlatform,
  offset: MeterOffset,
  speedMps = 0,
  headingDeg: number | null = null
): Promise<void> {
  device.clock.advance(1000);
  device.speech.syncWithClock();
  const fix = buildFix(offset, {
    timestampMs: device.clock.getTimeMs(),
    speedMps,
    headingDeg,
  });
  await page.send({ type: 'positionChanged', fix });
}

/** Drives from the first of `points` to the last, at one fix a second. */
export async function driveThrough(
  platform: FakePlatform,
  points: MeterOffset[]
): Promise<void> {
  for (const [index, [toEastM, toNorthM]] of points.slice(1).entries()) {
    const [fromEastM, fromNorthM] = points[index]!;
    const [eastM, northM] = [toEastM - fromEastM, toNorthM - fromNorthM];
    const fixCount = Math.ceil(Math.hypot(eastM, northM) / SPEED_MPS);
    const headingDeg =
      ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360;
    for (let fixNumber = 1; fixNumber <= fixCount; fixNumber++) {
      const fraction = fixNumber / fixCount;
      await sendFix(
        platform,
        [fromEastM + eastM * fraction, fromNorthM + northM * fraction],
        SPEED_MPS,
        headingDeg
      );
    }
  }
}

/** Leaves the app for `durationMs`, and returns to it. */
export async function interruptApp(
  { device }: FakePlatform,
  durationMs: number
): Promise<void> {
  await act(async () => device.setAppState('background'));
  device.clock.advance(durationMs);
  await act(async () => device.setAppState('active'));
}

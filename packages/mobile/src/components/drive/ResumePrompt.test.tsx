import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  jest,
} from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import {
  buildRouteFixture,
  buildStepFixtures,
  type MeterOffset,
} from '../../../../../test/fixtures/routeFixtures';
import type { FakePlatform } from '../../../../../test/support/fakePlatform';
import { pressButton } from '../../../../../test/support/pressButton';
import { renderApp } from '../../../../../test/support/renderApp';
import {
  driveThrough,
  interruptApp,
  startDrive,
} from '../../../../../test/support/scriptedDrive';
import { ACTIVE_TRIP_KEY } from '../../services/trip/activeTripStore';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const PROMPT_TITLE = 'Resume your drive?';
const ROUTE_POINTS: MeterOffset[] = [
  [0, 0],
  [240, 0],
  [240, 240],
  [480, 240],
  [480, 480],
  [240, 480],
];
const ROUTE = buildRouteFixture(buildStepFixtures(ROUTE_POINTS));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** The new process sees only what was stored before the old one stopped. */
async function forceStopAndRelaunch(
  { device }: FakePlatform,
  delayMs = MINUTE_MS
) {
  const { storedItems } = device.store.getState();
  screen.unmount();
  jest.setSystemTime(device.clock.getTimeMs() + delayMs);
  return renderApp({ storedItems });
}

function getStoredStatus({ device }: FakePlatform) {
  const json = device.store.getState().storedItems[ACTIVE_TRIP_KEY];
  return json && JSON.parse(json).status;
}

describe('after a force-stop', () => {
  it.each([0, 1, 2, 3, 4])(
    'resumes in step %i without a route request',
    async stepIndex => {
      const platform = await startDrive(ROUTE);
      const [from, to] = ROUTE_POINTS.slice(stepIndex) as [
        MeterOffset,
        MeterOffset,
      ];
      const stepMiddle: MeterOffset = [
        (from[0] + to[0]) / 2,
        (from[1] + to[1]) / 2,
      ];
      await driveThrough(platform, [
        ...ROUTE_POINTS.slice(0, stepIndex + 1),
        stepMiddle,
      ]);

      const { page } = await forceStopAndRelaunch(platform);
      await pressButton('Resume drive');
      const { instruction } = ROUTE.steps[stepIndex + 1]!;
      expect(
        screen.getByRole('heading', { name: new RegExp(`: ${instruction}$`) })
      ).toBeOnTheScreen();
      expect(page.getRequests('findRoutes')).toEqual([]);
    }
  );

  it('names the destination and the time since the interruption', async () => {
    await forceStopAndRelaunch(await startDrive(ROUTE), 12 * MINUTE_MS);
    expect(screen.getByText('You left off 12 minutes ago.')).toBeOnTheScreen();
    expect(screen.getByText('Night Diner')).toBeOnTheScreen();
  });

  it('starts the position watch only on Resume', async () => {
    const { page } = await forceStopAndRelaunch(await startDrive(ROUTE));
    expect(page.getLatest('setPositionWatch')?.isEnabled).toBe(false);
    await pressButton('Resume drive');
    expect(page.getLatest('setPositionWatch')?.isEnabled).toBe(true);
  });

  it('keeps the mute setting', async () => {
    const platform = await startDrive(ROUTE);
    await pressButton('Mute');
    const relaunched = await forceStopAndRelaunch(platform);
    await pressButton('Resume drive');
    await driveThrough(relaunched, ROUTE_POINTS.slice(0, 2));
    expect(relaunched.device.store.getState().spokenLines).toEqual([]);
  });

  it('keeps the rerouted route', async () => {
    const detour = buildRouteFixture(
      buildStepFixtures([
        [330, 0],
        [900, 0],
        [900, 480],
        [240, 480],
      ])
    );
    const platform = await startDrive(ROUTE);
    platform.page.handle('findRoutes', () => ({ routes: [detour] }));
    await driveThrough(platform, [
      [0, 0],
      [375, 0],
    ]);
    const { page } = await forceStopAndRelaunch(platform);
    await pressButton('Resume drive');
    expect(page.getLatest('setRoutes')?.routes[0]?.geometry).toEqual(
      detour.geometry
    );
  });

  it('keeps the stop', async () => {
    const route = buildRouteFixture(buildStepFixtures(ROUTE_POINTS), {
      stopAfterStepIndex: 1,
    });
    const place = {
      id: 'n7',
      name: 'Prairie Fuel',
      lat: route.stop!.lat,
      lon: route.stop!.lon,
    };
    const platform = await startDrive(ROUTE, {
      handlers: {
        findStopsAhead: () => ({
          stops: [{ place, distanceAlongM: 480, offsetM: 0 }],
          scannedUntilM: 1200,
          cachedUntilM: 1200,
        }),
      },
    });
    platform.page.handle('findRoutes', () => ({ routes: [route] }));
    await pressButton('Stops ahead');
    await pressButton(/^Add stop/);
    await forceStopAndRelaunch(platform);
    await pressButton('Resume drive');
    expect(screen.getByText('Stop in 0.3 mi')).toBeOnTheScreen();
  });

  it('marks the trip as discarded on Discard', async () => {
    const relaunched = await forceStopAndRelaunch(await startDrive(ROUTE));
    await pressButton('Discard');
    expect(getStoredStatus(relaunched)).toBe('discarded');
  });

  it('deletes a trip of 12 hours ago silently', async () => {
    const relaunched = await forceStopAndRelaunch(
      await startDrive(ROUTE),
      12 * HOUR_MS
    );
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(getStoredStatus(relaunched)).toBeUndefined();
  });

  it('offers nothing after an arrival', async () => {
    const platform = await startDrive(ROUTE);
    await driveThrough(platform, ROUTE_POINTS);
    expect(getStoredStatus(platform)).toBe('finished');
    await forceStopAndRelaunch(platform);
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});

describe('on return from the background', () => {
  it('continues guidance behind the prompt', async () => {
    const platform = await startDrive(ROUTE);
    await interruptApp(platform, MINUTE_MS);
    await driveThrough(platform, ROUTE_POINTS.slice(0, 2));
    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
    expect(platform.device.store.getState().spokenLines.at(-1)).toMatch(
      /^Turn left/
    );
  });

  it('does not estimate progress for the time in the background', async () => {
    const platform = await startDrive(ROUTE);
    await driveThrough(platform, [
      [0, 0],
      [60, 0],
    ]);
    await interruptApp(platform, 12 * MINUTE_MS);
    await act(() => jest.advanceTimersByTimeAsync(3000));
    expect(
      platform.page.getLatest('setDriveProgress')?.progress?.distanceAlongM
    ).toBeCloseTo(60, 0);
  });

  it('ends the drive on Discard', async () => {
    const platform = await startDrive(ROUTE);
    await interruptApp(platform, MINUTE_MS);
    await pressButton('Discard');
    expect(platform.page.getLatest('setDriveProgress')?.progress).toBeNull();
  });

  it('resumes on the back button', async () => {
    const platform = await startDrive(ROUTE);
    await interruptApp(platform, MINUTE_MS);
    await act(async () => void platform.device.pressBack());
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(getStoredStatus(platform)).toBe('active');
  });

  it('deletes the trip silently after 12 hours', async () => {
    const platform = await startDrive(ROUTE);
    await interruptApp(platform, 12 * HOUR_MS);
    expect(
      screen.getByRole('button', { name: 'Search places or addresses' })
    ).toBeOnTheScreen();
    expect(getStoredStatus(platform)).toBeUndefined();
  });

  it('shows no prompt after the permission dialog', async () => {
    const relaunched = await forceStopAndRelaunch(await startDrive(ROUTE));
    await pressButton('Resume drive');
    await interruptApp(relaunched, 5000);
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('shows no prompt after the share sheet', async () => {
    const { device } = await startDrive(ROUTE, {
      handlers: { createSharedRoute: () => ({ id: 'a1B2c3D4e5' }) },
    });
    await pressButton('Show more');
    await pressButton('Share route');
    expect(device.store.getState().sharedTexts).toHaveLength(1);
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});

describe('storage faults', () => {
  it('starts on the Map screen with a corrupt row', async () => {
    await renderApp({
      storedItems: { [ACTIVE_TRIP_KEY]: '{"formatVersion":1,"sta' },
    });
    expect(
      screen.getByRole('button', { name: 'Search places or addresses' })
    ).toBeOnTheScreen();
  });

  it('drives on, and says so, when the trip cannot be saved', async () => {
    await driveThrough(
      await startDrive(ROUTE, { isStorageFull: true }),
      ROUTE_POINTS
    );
    expect(screen.getByText(/^Couldn’t save this trip/)).toBeOnTheScreen();
    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  });
});

import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  jest,
} from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  METERS_PER_MILE,
  RequestError,
  toLonLat,
  type CorridorStatus,
  type RequestErrorCode,
} from '@throughline/shared';
import {
  buildRouteFixture,
  buildStepFixtures,
  toFixturePoint,
} from '../../../../test/fixtures/routeFixtures';
import { TEST_SERVER_URL } from '../../../../test/support/fakePlatform';
import { pressButton } from '../../../../test/support/pressButton';
import {
  DESTINATION_NAME,
  openDirections,
  previewRoutes,
  sendFix,
  startDrive,
} from '../../../../test/support/scriptedDrive';

const ROUTE = buildRouteFixture(
  buildStepFixtures([
    [0, 0],
    [1000, 0],
    [1000, 1000],
  ])
);
const TOLL_ROUTE = {
  ...buildRouteFixture(
    buildStepFixtures([
      [0, 0],
      [0, 1500],
      [1000, 1500],
      [1000, 1000],
    ])
  ),
  hasToll: true,
};
const GAS_STOP = {
  place: {
    id: 'n7',
    name: 'Prairie Fuel',
    category: 'gas' as const,
    lat: 38.001,
    lon: -99.99,
  },
  distanceAlongM: 800,
  offsetM: 150,
};
const COMPLETE_CORRIDOR: CorridorStatus = {
  routeId: ROUTE.id,
  phase: 'complete',
  storedTileCount: 200,
  totalTileCount: 200,
  storedBytes: 3_200_000,
  savedUntilM: 2000,
  isSavedToDestination: true,
};

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function failWith(code: RequestErrorCode) {
  return () => Promise.reject(new RequestError(code, code));
}

describe('endpoints', () => {
  it('asks for a start point without prompting for the position', async () => {
    const { page } = await openDirections([ROUTE]);
    expect(screen.getByText('Where are you starting?')).toBeOnTheScreen();
    expect(page.getLatest('setPositionWatch')?.isEnabled).toBe(false);
  });

  it('shows the toast when the position is denied', async () => {
    const { page } = await openDirections([ROUTE]);
    await pressButton('Use my location');
    await page.send({ type: 'positionFailed', reason: 'denied' });
    expect(
      screen.getByText('Location unavailable — search a start point instead')
    ).toBeOnTheScreen();
  });

  it('does not request the route again when the position moves', async () => {
    const platform = await previewRoutes([ROUTE]);
    await sendFix(platform, [20, 0]);
    expect(platform.page.getRequests('findRoutes')).toHaveLength(1);
  });

  it('swaps the start and the destination', async () => {
    const { page } = await previewRoutes([ROUTE]);
    await pressButton('Swap start and destination');
    expect(page.getRequests('findRoutes').at(-1)).toMatchObject({
      start: toLonLat(ROUTE.end),
      end: toFixturePoint([0, 0]),
    });
  });

  it('restores the route without a request when a failed change is undone', async () => {
    const { page } = await previewRoutes([ROUTE]);
    page.handle('findRoutes', failWith('offline'));
    await pressButton('Swap start and destination');
    await pressButton('Swap start and destination');
    expect(
      screen.getByRole('button', { name: 'Start drive' })
    ).toBeOnTheScreen();
  });
});

describe('routes', () => {
  it('shows the time, the distance and the steps', async () => {
    await previewRoutes([ROUTE]);
    expect(screen.getByText('2 min')).toBeOnTheScreen();
    expect(screen.getByText(/^1\.2 mi · Arrive \d/)).toBeOnTheScreen();
    expect(screen.getByText('Turn left onto Road1')).toBeOnTheScreen();
  });

  it('caches only the selected alternative', async () => {
    const { page } = await previewRoutes([ROUTE, TOLL_ROUTE]);
    await pressButton(/Toll/, 'radio');
    const cachedRouteIds = page.messages.flatMap(message =>
      message.type === 'cacheCorridor' ? [message.routeId] : []
    );
    expect(cachedRouteIds).toEqual([ROUTE.id, TOLL_ROUTE.id]);
  });

  it('selects the alternative that is tapped on the map', async () => {
    const { page } = await previewRoutes([ROUTE, TOLL_ROUTE]);
    await page.send({ type: 'routeTapped', routeId: TOLL_ROUTE.id });
    expect(screen.getByRole('radio', { name: /Toll/ })).toBeChecked();
  });

  it('remembers an avoid option and requests routes with it', async () => {
    const { page, device } = await previewRoutes([ROUTE]);
    await pressButton('Avoid ferries', 'checkbox');
    expect(page.getRequests('findRoutes').at(-1)?.avoid).toEqual(['ferry']);
    expect(device.store.getState().storedItems.settings).toContain('ferry');
  });

  it('offers the normal route when none avoids the chosen roads', async () => {
    const { page } = await previewRoutes([ROUTE]);
    page.handle('findRoutes', failWith('no_route'));
    await pressButton('Avoid ferries', 'checkbox');
    expect(screen.getByText('No route avoids ferries')).toBeOnTheScreen();
    await pressButton('Show the normal route');
    expect(screen.getByText('This is the normal route')).toBeOnTheScreen();
  });

  it.each<RequestErrorCode>([
    'no_route',
    'upstream_unavailable',
    'upstream_timeout',
    'offline',
  ])('offers Retry after %s', async code => {
    const { page } = await previewRoutes([ROUTE], {
      handlers: { findRoutes: failWith(code) },
    });
    expect(
      screen.getByText("Couldn't find a drivable route")
    ).toBeOnTheScreen();
    page.handle('findRoutes', () => ({ routes: [ROUTE] }));
    await pressButton('Retry');
    expect(
      screen.getByRole('button', { name: 'Start drive' })
    ).toBeOnTheScreen();
  });

  it('says that an endpoint is outside coverage', async () => {
    await previewRoutes([ROUTE], {
      handlers: { findRoutes: failWith('outside_coverage') },
    });
    expect(screen.getByText('Outside coverage')).toBeOnTheScreen();
  });
});

describe('corridor', () => {
  it('shows the progress of the download', async () => {
    const { page } = await previewRoutes([ROUTE]);
    await page.send({
      type: 'corridorChanged',
      status: {
        ...COMPLETE_CORRIDOR,
        phase: 'downloading',
        storedTileCount: 128,
      },
    });
    expect(screen.getByText('Caching route… 64%')).toBeOnTheScreen();
  });

  it('caches nothing while another trip is unfinished', async () => {
    const { storedItems } = (
      await startDrive(TOLL_ROUTE)
    ).device.store.getState();
    screen.unmount();
    const { page } = await previewRoutes([ROUTE], { storedItems });
    expect(screen.getByText('Caches when you start')).toBeOnTheScreen();
    expect(page.getLatest('cacheCorridor')).toBeUndefined();
  });

  it('notes a stretch of more than 50 miles without gas', async () => {
    const scannedUntilM = GAS_STOP.distanceAlongM + 70 * METERS_PER_MILE;
    const findStopsAhead = () => ({
      stops: [GAS_STOP],
      scannedUntilM,
      cachedUntilM: scannedUntilM,
    });
    const { page } = await previewRoutes([ROUTE], {
      handlers: { findStopsAhead },
    });
    await page.send({
      type: 'corridorChanged',
      status: { ...COMPLETE_CORRIDOR, savedUntilM: scannedUntilM },
    });
    expect(screen.getByText('No mapped gas for 70.0 mi')).toBeOnTheScreen();
  });
});

describe('stops ahead', () => {
  const handlers = {
    findStopsAhead: () => ({
      stops: [GAS_STOP],
      scannedUntilM: 2000,
      cachedUntilM: 2000,
    }),
  };

  it('routes through the chosen place', async () => {
    const { page } = await previewRoutes([ROUTE], { handlers });
    await pressButton('Gas');
    await pressButton(
      /^Add stop: Prairie Fuel, 0.5 mi ahead, 500 ft off route/
    );
    expect(page.getRequests('findRoutes').at(-1)?.stop).toEqual(
      toLonLat(GAS_STOP.place)
    );
  });

  it('carries a place that was pinned without signal into the drive', async () => {
    const { page } = await previewRoutes([ROUTE], { handlers });
    await page.send({ type: 'connectivityChanged', isOnline: false });
    await pressButton('Gas');
    await pressButton(/^Pin: Prairie Fuel/);
    await pressButton('Start drive');
    expect(screen.getByText(/^Pinned · /)).toBeOnTheScreen();
    expect(page.getRequests('findRoutes')).toHaveLength(1);
  });
});

describe('sharing', () => {
  const handlers = {
    createSharedRoute: () => ({ id: 'a1B2c3D4e5' }),
    findStreet: () => ({ street: 'x'.repeat(200) }),
  };

  it('shares the link of the stored endpoints', async () => {
    const { device } = await previewRoutes([ROUTE], { handlers });
    await pressButton('Share route');
    expect(device.store.getState().sharedTexts).toEqual([
      `${TEST_SERVER_URL}/r/a1B2c3D4e5`,
    ]);
  });

  it('labels the position with its street and rounds the coordinates', async () => {
    const { page } = await previewRoutes([ROUTE], { handlers });
    await pressButton('Share route');
    expect(page.getRequests('createSharedRoute')).toEqual([
      {
        start: { lat: 38, lon: -100, label: 'Road0' },
        end: { lat: 38.00899, lon: -99.98859, label: DESTINATION_NAME },
      },
    ]);
  });

  it('looks up the street of an unnamed start, and cuts it to 120 characters', async () => {
    const { page } = await previewRoutes(
      [{ ...ROUTE, start: { ...ROUTE.start, label: '' } }],
      { handlers }
    );
    await pressButton('Share route');
    expect(page.getRequests('createSharedRoute')[0]?.start.label).toBe(
      'x'.repeat(120)
    );
  });

  it('offers a coordinates link when the route link fails', async () => {
    const { device } = await previewRoutes([ROUTE], {
      handlers: { createSharedRoute: failWith('offline') },
    });
    await pressButton('Share route');
    await pressButton('Share coordinates');
    expect(device.store.getState().sharedTexts).toEqual([
      `${TEST_SERVER_URL}/p#38.00899,-99.98859,Night%20Diner`,
    ]);
  });
});

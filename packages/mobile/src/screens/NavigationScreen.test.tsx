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
  RequestError,
  toCoordinates,
  toLonLat,
  type Route,
} from '@throughline/shared';
import { AccessibilityInfo } from 'react-native';
import {
  buildRouteFixture,
  buildStepFixtures,
  toFixturePoint,
  type MeterOffset,
} from '../../../../test/fixtures/routeFixtures';
import type { FakePlatform } from '../../../../test/support/fakePlatform';
import { pressButton } from '../../../../test/support/pressButton';
import {
  driveThrough,
  sendFix,
  startDrive,
} from '../../../../test/support/scriptedDrive';
import * as themeContext from '../context/ThemeContext';

const ROUTE_POINTS: MeterOffset[] = [
  [0, 0],
  [300, 0],
  [300, 400],
];
const ROUTE = buildRouteFixture(buildStepFixtures(ROUTE_POINTS));
const MISSED_TURN_POINTS: MeterOffset[] = [
  [0, 0],
  [420, 0],
];
const DETOUR = buildRouteFixture([
  {
    points: [
      [400, 0],
      [800, 0],
    ],
    name: 'Road0',
  },
  {
    points: [
      [800, 0],
      [800, 400],
    ],
    name: 'Detour Road',
  },
  {
    points: [
      [800, 400],
      [300, 400],
    ],
    name: 'Back Road',
  },
]);
const ROUTE_WITH_STOP = buildRouteFixture(
  buildStepFixtures([
    [0, 0],
    [300, 0],
    [300, 200],
    [300, 400],
  ]),
  { stopAfterStepIndex: 1 }
);
const GAS_STOP = {
  place: {
    id: 'n7',
    name: 'Prairie Fuel',
    category: 'gas' as const,
    ...toCoordinates(toFixturePoint([300, 200])),
  },
  distanceAlongM: 500,
  offsetM: 0,
};

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function answerRoutesWith({ page }: FakePlatform, route: Route) {
  page.handle('findRoutes', () => ({ routes: [route] }));
}

function getBanner(name: RegExp) {
  return screen.getByRole('heading', { name });
}

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('banner', () => {
  it('counts down to the next maneuver', async () => {
    await driveThrough(await startDrive(ROUTE), [
      [0, 0],
      [150, 0],
    ]);
    expect(getBanner(/^In 500 ft: Turn left onto Road1$/)).toBeOnTheScreen();
  });

  it('reads each maneuver to screen reader users', async () => {
    await startDrive(ROUTE);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Turn left onto Road1'
    );
  });

  it('shows the exit, the shield, the destinations, the lanes and the following turn', async () => {
    const lanes = [
      { valid: false, indications: ['straight'] },
      { valid: true, indications: ['slight right'] },
    ];
    await startDrive(
      buildRouteFixture([
        {
          points: [
            [0, 0],
            [500, 0],
          ],
          ref: 'I 10',
        },
        {
          points: [
            [500, 0],
            [560, -30],
          ],
          type: 'off ramp',
          exits: '258',
          destinations: 'I 19 South: Nogales',
          lanes,
        },
        {
          points: [
            [560, -30],
            [400, -500],
          ],
          name: 'Congress Street',
        },
      ])
    );
    expect(screen.getByText('Exit 258')).toBeOnTheScreen();
    expect(screen.getByLabelText('I-19 South')).toBeOnTheScreen();
    expect(screen.getByText('Nogales')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Use lane 2 of 2/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Then Turn right onto Congress St')
    ).toBeOnTheScreen();
  });

  it('says that it is searching for GPS when fixes stop', async () => {
    await driveThrough(await startDrive(ROUTE), [
      [0, 0],
      [45, 0],
    ]);
    await advanceTimers(15_000);
    expect(screen.getByText('Searching for GPS')).toBeOnTheScreen();
  });

  it('says that the location is denied', async () => {
    const { page } = await startDrive(ROUTE);
    await page.send({ type: 'positionFailed', reason: 'denied' });
    expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
  });
});

describe('work per fix', () => {
  const LONG_ROUTE = buildRouteFixture(
    buildStepFixtures([
      [0, 0],
      [30_000, 0],
      [30_000, 9000],
    ])
  );

  async function startCruising() {
    const platform = await startDrive(LONG_ROUTE);
    platform.device.clock.setTimeMs(
      Math.ceil(Date.now() / 60_000 + 1) * 60_000
    );
    await driveThrough(platform, [
      [0, 0],
      [90, 0],
    ]);
    await advanceTimers(0);
    return platform;
  }

  it('renders nothing when no text changes', async () => {
    const platform = await startCruising();
    // Every component that draws something reads the theme.
    const useTheme = jest.spyOn(themeContext, 'useTheme');
    await sendFix(platform, [105, 0], 15, 90);
    expect(useTheme).not.toHaveBeenCalled();
  });

  it('renders only the speed badge and its two texts when the speed changes', async () => {
    const platform = await startCruising();
    const useTheme = jest.spyOn(themeContext, 'useTheme');
    await sendFix(platform, [105, 0], 17, 90);
    expect(useTheme).toHaveBeenCalledTimes(3);
  });

  it('sends only the progress to the page, and stores nothing', async () => {
    const platform = await startCruising();
    const { storedItems } = platform.device.store.getState();
    platform.page.messages.length = 0;
    await sendFix(platform, [105, 0], 15, 90);
    expect(platform.page.messages.map(({ type }) => type)).toEqual([
      'setDriveProgress',
    ]);
    expect(platform.device.store.getState().storedItems).toBe(storedItems);
  });
});

describe('speech', () => {
  it('stops at once on mute, and stays silent', async () => {
    const platform = await startDrive(ROUTE);
    await pressButton('Mute');
    expect(platform.device.store.getState().isSpeaking).toBe(false);
    await driveThrough(platform, [
      [0, 0],
      [300, 0],
    ]);
    expect(platform.device.store.getState().spokenLines).toHaveLength(1);
  });

  it('shows "Voice unavailable" once', async () => {
    const platform = await startDrive(ROUTE, { hasVoice: false });
    expect(screen.getByText('Voice unavailable')).toBeOnTheScreen();
    await advanceTimers(6000);
    await driveThrough(platform, [
      [0, 0],
      [300, 0],
    ]);
    expect(screen.queryByText('Voice unavailable')).toBeNull();
  });
});

describe('reroute', () => {
  it('keeps the heading and the avoid options, and caches the new route', async () => {
    const platform = await startDrive(ROUTE, {
      storedItems: { settings: '{"avoid":["toll"]}' },
    });
    answerRoutesWith(platform, DETOUR);
    await driveThrough(platform, MISSED_TURN_POINTS);
    expect(platform.page.getRequests('findRoutes').slice(1)).toMatchObject([
      { headingDeg: 90, avoid: ['toll'] },
    ]);
    expect(platform.page.getLatest('cacheCorridor')?.routeId).toBe(DETOUR.id);
  });

  it('waits for the signal, and then reroutes unprompted', async () => {
    const platform = await startDrive(ROUTE);
    answerRoutesWith(platform, DETOUR);
    await platform.page.send({ type: 'connectivityChanged', isOnline: false });
    await driveThrough(platform, MISSED_TURN_POINTS);
    expect(
      screen.getByText('Off route — reconnect to reroute')
    ).toBeOnTheScreen();
    await platform.page.send({ type: 'connectivityChanged', isOnline: true });
    expect(getBanner(/Detour Rd/)).toBeOnTheScreen();
  });

  it('keeps the old route when the request fails', async () => {
    const platform = await startDrive(ROUTE);
    platform.page.handle('findRoutes', () =>
      Promise.reject(new RequestError('upstream_unavailable', 'down'))
    );
    await driveThrough(platform, MISSED_TURN_POINTS);
    expect(
      platform.page.getLatest('setRoutes')?.routes.map(({ id }) => id)
    ).toEqual([ROUTE.id]);
  });

  it('drops an answer that arrives after the driver has rejoined the route', async () => {
    const platform = await startDrive(ROUTE);
    let answerRequest = () => {};
    platform.page.handle(
      'findRoutes',
      () =>
        new Promise(
          resolve => (answerRequest = () => resolve({ routes: [DETOUR] }))
        )
    );
    await driveThrough(platform, [
      ...MISSED_TURN_POINTS,
      [300, 100],
      [300, 200],
    ]);
    await act(async () => answerRequest());
    expect(platform.page.getLatest('setSelectedRoute')?.routeId).toBe(ROUTE.id);
  });

  it('uses the normal route, and says so, when none avoids the chosen roads', async () => {
    const platform = await startDrive(ROUTE, {
      storedItems: { settings: '{"avoid":["ferry"]}' },
    });
    platform.page.handle('findRoutes', ({ avoid }) =>
      avoid.length > 0
        ? Promise.reject(new RequestError('no_route', 'none'))
        : { routes: [DETOUR] }
    );
    await driveThrough(platform, MISSED_TURN_POINTS);
    expect(
      screen.getByText(
        'No route from here avoids ferries — using the normal route'
      )
    ).toBeOnTheScreen();
  });
});

describe('stops', () => {
  const handlers = {
    findStopsAhead: () => ({
      stops: [GAS_STOP],
      scannedUntilM: 700,
      cachedUntilM: 700,
    }),
  };

  async function addGasStop() {
    const platform = await startDrive(ROUTE, { handlers });
    answerRoutesWith(platform, ROUTE_WITH_STOP);
    await pressButton('Stops ahead');
    await pressButton(/^Add stop: Prairie Fuel/);
    return platform;
  }

  it('omits a place that has been passed', async () => {
    const platform = await startDrive(ROUTE, { handlers });
    await pressButton('Stops ahead');
    await driveThrough(platform, [
      [0, 0],
      [300, 0],
      [300, 260],
    ]);
    expect(screen.queryByText('Prairie Fuel')).toBeNull();
  });

  it('keeps the stop in a reroute', async () => {
    const platform = await addGasStop();
    await driveThrough(platform, MISSED_TURN_POINTS);
    expect(platform.page.getRequests('findRoutes')[2]?.stop).toEqual(
      toLonLat(GAS_STOP.place)
    );
  });

  it('announces the arrival at the stop, and continues', async () => {
    await driveThrough(await addGasStop(), [
      [0, 0],
      [300, 0],
      [300, 230],
    ]);
    expect(screen.getByText('You have arrived at your stop')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
  });

  it('removes the stop', async () => {
    const platform = await addGasStop();
    answerRoutesWith(platform, ROUTE);
    await pressButton('Remove stop');
    expect(
      platform.page.getRequests('findRoutes').at(-1)?.stop
    ).toBeUndefined();
    expect(screen.queryByText(/^Stop in/)).toBeNull();
  });

  it('pins the place and counts down to it without signal', async () => {
    const platform = await startDrive(ROUTE, { handlers });
    await platform.page.send({ type: 'connectivityChanged', isOnline: false });
    await pressButton('Stops ahead');
    await pressButton(/^Pin: Prairie Fuel/);
    await driveThrough(platform, [
      [0, 0],
      [300, 0],
      [300, 45],
    ]);
    expect(screen.getByText('Pinned · 500 ft away')).toBeOnTheScreen();
    expect(platform.page.getRequests('findRoutes')).toHaveLength(1);
  });
});

describe('camera', () => {
  it('follows again on Re-center after a drag', async () => {
    const { page } = await startDrive(ROUTE);
    await page.send({ type: 'cameraReleased' });
    await pressButton('Re-center');
    expect(page.getLatest('setCameraMode')?.mode).toBe('follow');
  });

  it('shows the route overview', async () => {
    const { page } = await startDrive(ROUTE);
    await pressButton('Route overview');
    expect(page.getLatest('setCameraMode')?.mode).toBe('overview');
  });
});

describe('end of the drive', () => {
  it('keeps the screen on until End', async () => {
    const { device } = await startDrive(ROUTE);
    expect(device.store.getState().isScreenKeptAwake).toBe(true);
    await pressButton('End');
    expect(device.store.getState().isScreenKeptAwake).toBe(false);
  });

  it('asks before the back button ends the drive', async () => {
    const { device, page } = await startDrive(ROUTE);
    await act(async () => void device.pressBack());
    expect(page.getLatest('setDriveProgress')?.progress).not.toBeNull();
    await pressButton('End drive');
    expect(page.getLatest('setDriveProgress')?.progress).toBeNull();
  });

  it('shows the arrival, and then returns to the Map screen', async () => {
    await driveThrough(await startDrive(ROUTE), ROUTE_POINTS);
    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
    await advanceTimers(10_000);
    expect(
      screen.getByRole('button', { name: 'Search places or addresses' })
    ).toBeOnTheScreen();
  });
});

describe('renderer recovery', () => {
  it('restores the route and the corridor without a health check', async () => {
    const { page } = await startDrive(ROUTE);
    await page.killRenderer();
    page.messages.length = 0;
    await page.finishLoading();
    expect(page.getLatest('setRoutes')?.routes).toHaveLength(1);
    expect(page.getLatest('cacheCorridor')?.routeId).toBe(ROUTE.id);
    expect(page.getRequests('checkHealth')).toEqual([]);
  });
});

import { describe, expect, test } from 'vitest';
import {
  buildRoute,
  listPlannedKeys,
  setUpCorridor,
} from '../../../../test/offline/corridorFixtures';
import {
  advanceTime,
  buildHtmlResponse,
  buildTileResponse,
} from '../../../../test/offline/fakeNetwork';
import { buildPaddedTile } from '../../../../test/offline/tileFixtures';
import { WINDOW_STEP_M } from './corridorCache';

const ROUTE = buildRoute('east', [
  [0, 0],
  [40_000, 0],
]);
const ROUTE_KEYS = listPlannedKeys(ROUTE);

describe('download', () => {
  test('reports null at start when no corridor is stored', async () => {
    const page = setUpCorridor().startPage();
    await advanceTime(0);
    expect(page.statuses).toEqual([null]);
  });

  test('requests each planned tile once, in driving order', async () => {
    const { network, startPage } = setUpCorridor();
    await startPage().cacheRoute(ROUTE);
    expect(network.tileRequests).toEqual(ROUTE_KEYS);
  });

  test('reports the count, size and distance of a complete corridor', async () => {
    const page = setUpCorridor().startPage();
    await page.cacheRoute(ROUTE);
    expect(page.getStatus()).toEqual({
      routeId: 'east',
      phase: 'complete',
      storedTileCount: ROUTE_KEYS.length,
      totalTileCount: ROUTE_KEYS.length,
      storedBytes: ROUTE_KEYS.length * buildPaddedTile(1000).length,
      savedUntilM: expect.closeTo(40_000, -1),
      isSavedToDestination: true,
    });
  });

  test('stores an empty tile as a tile', async () => {
    const { network, startPage } = setUpCorridor();
    network.respondToTile = () => new Response(null, { status: 204 });
    const page = startPage();
    await page.cacheRoute(ROUTE);
    expect(page.getStatus()).toMatchObject({ phase: 'complete' });
    expect((await page.corridor.readTile(ROUTE_KEYS[0])).byteLength).toBe(0);
  });

  test.each(['down', 'hang', 'captivePortal', 'proxy502'])(
    'waits during %s in mid-download, then completes',
    async mode => {
      const { network, storage, startPage } = setUpCorridor();
      const page = startPage();
      await page.cacheRoute(ROUTE, 500);
      network.mode = mode;
      await advanceTime(15_000);
      expect(page.getStatus()).toMatchObject({
        phase: 'waiting',
        storedTileCount: storage.listTileKeys().length,
        isSavedToDestination: false,
      });

      network.mode = 'up';
      await advanceTime(10_000);
      expect(page.getStatus().phase).toBe('complete');
    }
  );

  test('continues after a restart, with the missing tiles only', async () => {
    const { network, storage, startPage, restartPage } = setUpCorridor();
    await startPage().cacheRoute(ROUTE, 500);
    const storedTileCount = storage.listTileKeys().length;
    network.tileRequests = [];

    const page = await restartPage();
    await advanceTime(10_000);
    expect(network.tileRequests).toEqual(ROUTE_KEYS.slice(storedTileCount));
    expect(page.getStatus().phase).toBe('complete');
  });

  test.each([
    ['an error page', () => buildHtmlResponse(500)],
    ['a 200 HTML page', () => buildHtmlResponse(200)],
    ['HTML labelled as a tile', () => buildTileResponse('<html></html>')],
    [
      'a truncated body',
      () => buildTileResponse(buildPaddedTile(1000).slice(0, 600)),
    ],
    ['a hanging request', () => undefined],
  ])('does not store %s, and retries the tile', async (_name, respond) => {
    const { network, storage, startPage } = setUpCorridor();
    const failingKey = ROUTE_KEYS[0];
    const respondNormally = network.respondToTile;
    network.respondToTile = key =>
      key === failingKey ? respond() : respondNormally(key);
    const page = startPage();
    await page.cacheRoute(ROUTE);
    expect(storage.listTileKeys()).not.toContain(failingKey);
    expect(page.getStatus()).toMatchObject({
      phase: 'downloading',
      storedTileCount: ROUTE_KEYS.length - 1,
      savedUntilM: 0,
    });

    network.respondToTile = respondNormally;
    await advanceTime(40_000);
    expect(page.getStatus().phase).toBe('complete');
  });

  test('backs off on a tile that keeps failing', async () => {
    const { network, startPage } = setUpCorridor();
    network.respondToTile = () => buildHtmlResponse(500);
    await startPage().cacheRoute(ROUTE, 60_000);
    const attempts = network.tileRequests.filter(key => key === ROUTE_KEYS[0]);
    expect(attempts.length).toBeGreaterThan(3);
    expect(attempts.length).toBeLessThan(10);
  });

  test('downloads a tile again after the browser evicted it', async () => {
    const { storage, startPage } = setUpCorridor();
    const page = startPage();
    await page.cacheRoute(ROUTE);
    storage.entries.clear();
    expect(await page.corridor.readTile(ROUTE_KEYS[0])).toBeUndefined();
    await advanceTime(30_000);
    expect(storage.listTileKeys()).toEqual(ROUTE_KEYS);
  });
});

describe('without storage', () => {
  test('is unavailable with no Cache API', async () => {
    const page = setUpCorridor().startPage({ hasCacheApi: false });
    await page.cacheRoute(ROUTE);
    expect(page.getStatus().phase).toBe('unavailable');
  });

  test('is unavailable when a write fails in mid-download', async () => {
    const { storage, startPage } = setUpCorridor();
    const page = startPage();
    await page.cacheRoute(ROUTE, 500);
    storage.state.writeError = new DOMException('I/O error', 'UnknownError');
    await advanceTime(5000);
    expect(page.getStatus().phase).toBe('unavailable');
  });
});

describe('window', () => {
  const LONG_ROUTE = buildRoute('long', [
    [0, 0],
    [1_000_000, 0],
  ]);

  async function setUpLongRoute() {
    const setup = setUpCorridor();
    setup.network.respondToTile = () => new Response(null, { status: 204 });
    const page = setup.startPage();
    await page.cacheRoute(LONG_ROUTE);
    async function driveTo(distanceAlongM) {
      page.corridor.setDriveProgress({ routeId: 'long', distanceAlongM });
      await advanceTime(15_000);
    }
    return { ...setup, page, driveTo };
  }

  test('starts as the first 800 km', async () => {
    const { page } = await setUpLongRoute();
    expect(page.getStatus()).toMatchObject({
      phase: 'complete',
      savedUntilM: 800_000,
      isSavedToDestination: false,
    });
  });

  test('reports the download at most once per percent', async () => {
    const { page } = await setUpLongRoute();
    const downloadStatuses = page.statuses.filter(
      status => status?.phase === 'downloading'
    );
    expect(downloadStatuses).toHaveLength(100);
  });

  test('moves forward, and evicts the tiles behind', async () => {
    const { page, storage, driveTo } = await setUpLongRoute();
    await driveTo(WINDOW_STEP_M);
    expect(page.getStatus().savedUntilM).toBe(800_000 + WINDOW_STEP_M);
    expect(new Set(storage.listTileKeys())).toEqual(
      new Set(listPlannedKeys(LONG_ROUTE, WINDOW_STEP_M))
    );
  });

  test('does not move before the step distance', async () => {
    const { page, driveTo } = await setUpLongRoute();
    await driveTo(WINDOW_STEP_M - 1);
    expect(page.getStatus().savedUntilM).toBe(800_000);
  });

  test('stays complete offline, and moves after the reconnection', async () => {
    const { page, network, driveTo } = await setUpLongRoute();
    network.mode = 'down';
    await driveTo(1000);
    await driveTo(250_000);
    expect(page.getStatus()).toMatchObject({
      phase: 'complete',
      savedUntilM: 800_000,
    });

    network.mode = 'up';
    await advanceTime(5000);
    await driveTo(250_030);
    expect(page.getStatus().isSavedToDestination).toBe(true);
  });
});

test('a drive with a complete corridor detects the loss of signal', async () => {
  const { network, startPage } = setUpCorridor();
  const page = startPage();
  await page.cacheRoute(ROUTE);
  page.corridor.setDriveProgress({ routeId: 'east', distanceAlongM: 0 });
  network.mode = 'down';
  await advanceTime(11_000);
  expect(page.connection.isOnline()).toBe(false);
});

import { describe, expect, test, vi } from 'vitest';
import {
  buildRoute,
  listPlannedKeys,
  setUpCorridor,
} from '../../../../test/offline/corridorFixtures';
import {
  advanceTime,
  buildTileResponse,
} from '../../../../test/offline/fakeNetwork';
import { buildPaddedTile } from '../../../../test/offline/tileFixtures';
import { EXPIRY_CHECK_INTERVAL_MS } from './corridor';
import { DAY_MS, MAX_CORRIDOR_BYTES, MAX_TILE_AGE_MS } from './storedCorridor';

const ROUTE = buildRoute('east', [
  [0, 0],
  [40_000, 0],
]);
const ROUTE_KEYS = listPlannedKeys(ROUTE);
/** Shares its last 20 km with `ROUTE`. */
const OTHER_ROUTE = buildRoute('other', [
  [20_000, 30_000],
  [20_000, 0],
  [40_000, 0],
]);
const OTHER_KEYS = listPlannedKeys(OTHER_ROUTE);

async function setUpCachedRoute() {
  const setup = setUpCorridor();
  const page = setup.startPage();
  await page.cacheRoute(ROUTE);
  setup.network.tileRequests = [];
  return { ...setup, page };
}

function expectNearestTiles(storedKeys, plannedKeys) {
  expect(storedKeys.length).toBeGreaterThan(0);
  expect(new Set(storedKeys)).toEqual(
    new Set(plannedKeys.slice(0, storedKeys.length))
  );
}

describe('eviction', () => {
  test('a new corridor replaces the previous one', async () => {
    const { page, storage } = await setUpCachedRoute();
    await page.cacheRoute(OTHER_ROUTE);
    expect(new Set(storage.listTileKeys())).toEqual(new Set(OTHER_KEYS));
  });

  test('shared tiles are not downloaded again', async () => {
    const { page, network } = await setUpCachedRoute();
    await page.cacheRoute(OTHER_ROUTE);
    expect(network.tileRequests).toEqual(
      OTHER_KEYS.filter(key => !ROUTE_KEYS.includes(key))
    );
  });

  test('selecting another route with no signal loses no tile', async () => {
    const { page, network } = await setUpCachedRoute();
    network.mode = 'down';
    await page.cacheRoute(OTHER_ROUTE);
    await page.cacheRoute(ROUTE);
    expect(page.getStatus()).toMatchObject({
      routeId: ROUTE.id,
      phase: 'complete',
    });
  });

  test('a route inside the previous corridor evicts the rest of it', async () => {
    const { page, storage } = await setUpCachedRoute();
    const shorterRoute = buildRoute('shorter', [
      [0, 0],
      [10_000, 0],
    ]);
    await page.cacheRoute(shorterRoute);
    expect(storage.listTileKeys()).toEqual(listPlannedKeys(shorterRoute));
  });

  test('a replaced download leaves no tile behind', async () => {
    const { storage, startPage } = setUpCorridor();
    const page = startPage();
    await page.cacheRoute(ROUTE, 250);
    await page.cacheRoute(OTHER_ROUTE);
    expect(new Set(storage.listTileKeys())).toEqual(new Set(OTHER_KEYS));
  });

  test('a repeated command for a resumed drive keeps every tile', async () => {
    const { page, storage } = await setUpCachedRoute();
    page.corridor.cacheRoute(ROUTE.id, 30_000);
    await advanceTime(1000);
    expect(storage.listTileKeys()).toEqual(ROUTE_KEYS);
  });

  test('clear in mid-download leaves the storage empty', async () => {
    const { storage, startPage } = setUpCorridor();
    const page = startPage();
    await page.cacheRoute(ROUTE, 550);
    await page.corridor.clear();
    await advanceTime(5000);
    expect(storage.entries.size).toBe(0);
    expect(page.getStatus()).toBeNull();
  });

  test('a corrupt record is deleted with its tiles', async () => {
    const { storage, restartPage } = await setUpCachedRoute();
    const [recordEntry] = storage.entries.values();
    recordEntry.body = new ArrayBuffer(10);
    const page = await restartPage();
    expect(storage.entries.size).toBe(0);
    expect(page.getStatus()).toBeNull();
  });
});

describe('limits', () => {
  test('a full quota is reported, and keeps the nearest tiles', async () => {
    const { storage, startPage } = setUpCorridor();
    storage.state.quotaBytes = 70_000;
    const page = startPage();
    await page.cacheRoute(ROUTE);
    expectNearestTiles(storage.listTileKeys(), ROUTE_KEYS);
    expect(page.getStatus()).toMatchObject({
      phase: 'storageFull',
      storedTileCount: storage.listTileKeys().length,
      totalTileCount: ROUTE_KEYS.length,
      isSavedToDestination: false,
    });
  });

  test('a full quota evicts shared far tiles for near ones', async () => {
    const { page, storage } = await setUpCachedRoute();
    storage.state.quotaBytes = 70_000;
    await page.cacheRoute(OTHER_ROUTE);
    expectNearestTiles(storage.listTileKeys(), OTHER_KEYS);
  });

  test('a quota of zero bytes is reported with no download', async () => {
    const { network, storage, startPage } = setUpCorridor();
    storage.state.quotaBytes = 0;
    const page = startPage();
    await page.cacheRoute(ROUTE);
    expect(page.getStatus().phase).toBe('storageFull');
    expect(network.tileRequests).toEqual([]);
  });

  test('the next command uses space that has become free', async () => {
    const { storage, startPage } = setUpCorridor();
    storage.state.quotaBytes = 70_000;
    const page = startPage();
    await page.cacheRoute(ROUTE);
    storage.state.quotaBytes = Infinity;
    await page.cacheRoute(ROUTE);
    expect(page.getStatus().phase).toBe('complete');
  });

  test('the size limit shortens the far end, also after a restart', async () => {
    const { network, storage, startPage, restartPage } = setUpCorridor();
    const tile = buildPaddedTile(1_000_000);
    network.respondToTile = () => buildTileResponse(tile);
    await startPage().cacheRoute(ROUTE);

    const status = (await restartPage()).getStatus();
    expectNearestTiles(storage.listTileKeys(), ROUTE_KEYS);
    expect(status).toMatchObject({
      phase: 'complete',
      totalTileCount: Math.floor(MAX_CORRIDOR_BYTES / tile.length),
      isSavedToDestination: false,
    });
    expect(status.savedUntilM).toBeLessThan(39_000);
  });
});

describe('expiry', () => {
  test('a corridor younger than 7 days is complete offline', async () => {
    const { network, restartPage } = await setUpCachedRoute();
    network.mode = 'down';
    const page = await restartPage(MAX_TILE_AGE_MS - 60_000);
    expect(page.getStatus().phase).toBe('complete');
  });

  test('a corridor older than 7 days is deleted at start', async () => {
    const { storage, restartPage } = await setUpCachedRoute();
    const page = await restartPage(MAX_TILE_AGE_MS);
    expect(storage.entries.size).toBe(0);
    expect(page.getStatus()).toBeNull();
  });

  test('a corridor expires while the page runs', async () => {
    const { storage } = await setUpCachedRoute();
    vi.setSystemTime(Date.now() + MAX_TILE_AGE_MS);
    vi.advanceTimersByTime(EXPIRY_CHECK_INTERVAL_MS);
    await advanceTime(0);
    expect(storage.entries.size).toBe(0);
  });

  test('a shared tile expires by its own age', async () => {
    const { network, storage, restartPage } = await setUpCachedRoute();
    await (await restartPage(4 * DAY_MS)).cacheRoute(OTHER_ROUTE);
    network.mode = 'down';
    await restartPage(4 * DAY_MS);
    expect(storage.listTileKeys()).toEqual(
      OTHER_KEYS.filter(key => !ROUTE_KEYS.includes(key))
    );
  });

  test('a tile that would expire within a day is downloaded again', async () => {
    const { network, restartPage } = await setUpCachedRoute();
    await (await restartPage(6.5 * DAY_MS)).cacheRoute(ROUTE);
    network.mode = 'down';
    const page = await restartPage(DAY_MS);
    expect(page.getStatus().phase).toBe('complete');
  });
});

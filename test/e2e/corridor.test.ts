import {
  getPointAlong,
  measureLine,
  offsetPoint,
  toLonLat,
} from '@throughline/shared';
import { expect } from 'vitest';
import { LANDMARKS } from '../../dev/sampleRegion/landmarks';
import {
  cacheRoute,
  findRoute,
  startCaching,
  summarizeMap,
  waitForStatus,
} from '../offline/pageCommands';
import { createTest } from '../support/fixtures';

const test = createTest({ page: 'production' });

/** Below this display zoom, one tile is wider than 5 km. */
const DISPLAY_ZOOM = 15;
const DRAWN = { hasRoads: true, hasPlaceholder: false };
const NOT_CACHED = { hasRoads: false, hasPlaceholder: true };

/** Offline tests pan to this route after caching it with the map elsewhere. */
function findTownRoute(mapPage) {
  return findRoute(mapPage, LANDMARKS.start, LANDMARKS.nearbyDestination);
}

/** On the highway, 5 km east of the end of the town route. */
async function findDistantPoint(mapPage) {
  const highway = await findRoute(
    mapPage,
    LANDMARKS.start,
    LANDMARKS.secondTown
  );
  const [lon] = offsetPoint(toLonLat(LANDMARKS.nearbyDestination), 5000, 0);
  const line = measureLine(highway.geometry);
  let alongM = 0;
  while (getPointAlong(line, alongM)[0] < lon) alongM += 50;
  return getPointAlong(line, alongM);
}

test('acceptance check 6: the corridor draws offline, and 5 km away is grey until reconnection', async ({
  server,
  openMapPage,
}) => {
  const mapPage = await openMapPage();
  const route = await findTownRoute(mapPage);
  const distantPoint = await findDistantPoint(mapPage);
  await cacheRoute(mapPage, route);
  server.setSignal('offline');

  const line = measureLine(route.geometry);
  for (const fraction of [0, 0.5, 1]) {
    await mapPage.map.setView(
      getPointAlong(line, line.lengthM * fraction),
      DISPLAY_ZOOM
    );
    expect(await summarizeMap(mapPage)).toMatchObject({
      hasRoads: true,
      hasRoadLabels: true,
    });
  }

  await mapPage.map.setView(distantPoint, DISPLAY_ZOOM);
  expect(await summarizeMap(mapPage)).toMatchObject(NOT_CACHED);

  server.setSignal('online');
  await expect.poll(() => summarizeMap(mapPage)).toMatchObject(DRAWN);
});

test('a placeholder at street zoom also fills in on reconnection', async ({
  server,
  openMapPage,
}) => {
  const mapPage = await openMapPage();
  server.setSignal('offline');
  await mapPage.map.setView(toLonLat(LANDMARKS.start), 17);
  expect(await summarizeMap(mapPage)).toMatchObject(NOT_CACHED);

  server.setSignal('online');
  await expect.poll(() => summarizeMap(mapPage)).toMatchObject(DRAWN);
});

test('a hanging connection draws the corridor and is reported as offline', async ({
  server,
  openMapPage,
}) => {
  const mapPage = await openMapPage();
  const route = await findTownRoute(mapPage);
  const distantPoint = await findDistantPoint(mapPage);
  await cacheRoute(mapPage, route);
  server.setSignal('hanging');

  await mapPage.map.setView(route.start, 17);
  expect(await summarizeMap(mapPage)).toMatchObject(DRAWN);
  await mapPage.map.setView(distantPoint, DISPLAY_ZOOM);
  expect(await summarizeMap(mapPage)).toMatchObject(NOT_CACHED);
  await mapPage.waitForMessage(
    'connectivityChanged',
    ({ isOnline }) => !isOnline
  );
});

test('a download that is cut continues in the next page', async ({
  server,
  openMapPage,
}) => {
  const mapPage = await openMapPage();
  const { geometry, ...route } = await findRoute(
    mapPage,
    LANDMARKS.start,
    LANDMARKS.secondTown
  );
  const { distancesM } = measureLine(geometry);
  await startCaching(mapPage, {
    ...route,
    geometry: geometry.filter((_, index) => distancesM[index] < 200_000),
  });
  await waitForStatus(mapPage, status => status.storedTileCount > 0);
  server.setSignal('offline');
  await waitForStatus(mapPage, status => status.phase === 'waiting');

  await mapPage.page.goto('about:blank');
  server.setSignal('online');
  await mapPage.page.goto(server.url);
  const status = await waitForStatus(
    mapPage,
    ({ phase }) => phase === 'complete'
  );
  expect(status).toMatchObject({
    routeId: route.id,
    isSavedToDestination: true,
  });
});

test("the browser's quota error is reported as full storage", async ({
  server,
  openMapPage,
}) => {
  const mapPage = await openMapPage();
  await mapPage.page.evaluate(() =>
    navigator.serviceWorker.ready.then(() => {})
  );
  const { usage } = await mapPage.page.evaluate(() =>
    navigator.storage.estimate()
  );
  const session = await mapPage.page.context().newCDPSession(mapPage.page);
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: server.url,
    quotaSize: usage + 300_000,
  });

  await startCaching(
    mapPage,
    await findRoute(mapPage, LANDMARKS.start, LANDMARKS.secondTown)
  );
  const status = await waitForStatus(
    mapPage,
    ({ phase }) => phase === 'storageFull'
  );
  expect(status.storedTileCount).toBeGreaterThan(0);
  expect(status.savedUntilM).toBeLessThan(800_000);
});

test('the map works online with no service worker and no Cache API', async ({
  openMapPage,
}) => {
  const mapPage = await openMapPage();
  await mapPage.page.addInitScript(() => {
    delete Navigator.prototype.serviceWorker;
    delete window.caches;
  });
  await mapPage.reload();
  const route = await findTownRoute(mapPage);
  await startCaching(mapPage, route);
  await waitForStatus(mapPage, ({ phase }) => phase === 'unavailable');

  await mapPage.map.setView(route.start, DISPLAY_ZOOM);
  expect(await summarizeMap(mapPage)).toMatchObject(DRAWN);
});

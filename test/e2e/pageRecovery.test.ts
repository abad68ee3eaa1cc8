import { RECOVERY_PARAMETER } from '@throughline/shared';
import { expect } from 'vitest';
import { LANDMARKS } from '../../dev/sampleRegion/landmarks';
import { copyProductionPage, upgradePage } from '../offline/editablePage';
import {
  cacheRoute,
  findRoute,
  isPageSaved,
  summarizeMap,
  waitForStatus,
} from '../offline/pageCommands';
import { openMapPage, startServer } from '../support';
import { createTest } from '../support/fixtures';

const UPGRADED_TITLE = 'Upgraded';
const RECOVERY_PATH = `/?${RECOVERY_PARAMETER}=1`;

const test = createTest().extend({
  async savedPage({ browser }, provide) {
    const pageDirectory = await copyProductionPage();
    const server = await startServer({ page: 'production', pageDirectory });
    const mapPage = await openMapPage(browser, server);
    const { page } = mapPage;
    await expect.poll(() => page.evaluate(isPageSaved)).toBe(true);

    // Without the HTTP cache, only the service worker can supply a file.
    async function loadPage(path) {
      const session = await page.context().newCDPSession(page);
      await session.send('Network.clearBrowserCache');
      await page.goto('about:blank');
      mapPage.messages.length = 0;
      await page.goto(server.url + path);
      await mapPage.waitForMessage('pageReady');
    }
    const upgradeServer = () => upgradePage(pageDirectory, UPGRADED_TITLE);

    await provide({ server, mapPage, page, loadPage, upgradeServer });
    await mapPage.close().finally(server.close);
  },
});

test.for(['offline', 'hanging'])(
  'a recovery load draws the corridor while the server is %s',
  async (signal, { savedPage: { server, mapPage, page, loadPage } }) => {
    const route = await findRoute(
      mapPage,
      LANDMARKS.start,
      LANDMARKS.nearbyDestination
    );
    await cacheRoute(mapPage, route);
    server.setSignal(signal);

    await loadPage(RECOVERY_PATH);
    await waitForStatus(mapPage, status => status.isSavedToDestination);
    await mapPage.send({
      type: 'setAppearance',
      colorScheme: 'dark',
      isMotionReduced: true,
    });
    await mapPage.map.setView(route.start, 17);
    expect(await summarizeMap(mapPage)).toEqual({
      hasRoads: true,
      hasRoadLabels: true,
      hasPlaceholder: false,
    });
    const fontStatuses = await page.evaluate(() =>
      Promise.all(
        [...document.fonts].map(async font => (await font.load()).status)
      )
    );
    expect(new Set(fontStatuses)).toEqual(new Set(['loaded']));
  }
);

test('a cold start fails offline, although the page is saved', async ({
  savedPage: { server, loadPage },
}) => {
  server.setSignal('offline');
  await expect(loadPage('/')).rejects.toThrow('net::ERR_');
});

test('after a server upgrade, a recovery load gets the version that was running', async ({
  savedPage: { mapPage, page, loadPage, upgradeServer },
}) => {
  const originalTitle = await page.title();
  upgradeServer();
  await page.evaluate(async () => {
    await (await navigator.serviceWorker.ready).update();
  });

  await loadPage(RECOVERY_PATH);
  await mapPage.map.waitUntilDrawn();
  expect(await page.title()).toBe(originalTitle);
});

test('after a server upgrade, a cold start gets and saves the new version', async ({
  savedPage: { server, page, loadPage, upgradeServer },
}) => {
  upgradeServer();
  await loadPage('/');
  expect(await page.title()).toBe(UPGRADED_TITLE);

  const listOutdatedAssets = () =>
    page.evaluate(async () =>
      (await (await caches.open('page')).keys())
        .map(request => request.url)
        .filter(url => /\/assets\/(?!upgraded-)/.test(url))
    );
  await expect.poll(listOutdatedAssets).toEqual([]);
  server.setSignal('offline');
  await loadPage(RECOVERY_PATH);
  expect(await page.title()).toBe(UPGRADED_TITLE);
});

test('the service worker answers neither the API nor the preview', async ({
  savedPage: { page, loadPage },
}) => {
  await loadPage('/');
  for (const path of ['/health', '/tiles/0/0/0.pbf', '/preview/']) {
    const [response] = await Promise.all([
      page.waitForResponse(`**${path}`),
      page.evaluate(url => fetch(url).then(() => {}), path),
    ]);
    expect(response.fromServiceWorker()).toBe(false);
  }
});

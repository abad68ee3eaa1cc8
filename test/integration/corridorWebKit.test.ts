// The corridor and the recovery load in WebKit, the engine of the iOS WebView.
import { offsetPoint, RECOVERY_PARAMETER } from '@throughline/shared';
import { expect, onTestFinished, test } from 'vitest';
import { addInitScript, copyProductionPage } from '../offline/editablePage';
import { launchWebKit } from '../offline/launchWebKit';
import {
  isPageSaved,
  summarizeFeatures,
  toRouteLine,
} from '../offline/pageCommands';
import { startServer } from '../support';
import { installMapProbe } from '../support/mapProbe';

const START = [-111.0, 32.22];
const END = [-110.985, 32.235];
const DISTANT_POINT = offsetPoint(END, 5000, 0);
const DISPLAY_ZOOM = 15;

function installHost() {
  window.latestMessages = {};
  window.ReactNativeWebView = {
    postMessage(json) {
      const message = JSON.parse(json);
      window.latestMessages[message.type] = message;
    },
  };
}

async function openWebKitPage() {
  const pageDirectory = await copyProductionPage();
  addInitScript(pageDirectory, `(${installHost})(); (${installMapProbe})();`);
  const server = await startServer({
    data: 'real',
    page: 'production',
    pageDirectory,
  });
  onTestFinished(server.close);
  const { driver, close } = await launchWebKit();
  onTestFinished(close);
  await driver.manage().window().setRect({ width: 500, height: 800 });

  const getLatestMessage = type =>
    driver.executeScript(name => window.latestMessages[name], type);
  return {
    server,
    driver,
    getStatus: async () => (await getLatestMessage('corridorChanged'))?.status,
    async load(path) {
      await driver.get(server.url + path);
      await expect.poll(() => getLatestMessage('pageReady')).toBeTruthy();
    },
    send: message =>
      driver.executeScript(data => {
        window.dispatchEvent(new MessageEvent('message', { data }));
      }, JSON.stringify(message)),
    setView: ([lng, lat]) =>
      driver.executeScript(
        view => {
          window.probedMaps.leaflet.setView(view, view.zoom, {
            animate: false,
          });
        },
        { lat, lng, zoom: DISPLAY_ZOOM }
      ),
    summarizeMap: async () =>
      summarizeFeatures(
        await driver.executeScript(() =>
          window.probedMaps.mapLibre
            .queryRenderedFeatures()
            .map(({ sourceLayer }) => ({ sourceLayer }))
        )
      ),
  };
}

test('acceptance check 6 passes in WebKit, in a page recovered offline', async () => {
  const page = await openWebKitPage();
  const [route] = await page.server.services.router.findRoutes(
    { start: START, end: END, avoid: [] },
    AbortSignal.timeout(10_000)
  );
  await page.load('/');
  await page.send({ type: 'setRoutes', routes: [toRouteLine(route)] });
  await page.send({
    type: 'cacheCorridor',
    routeId: route.id,
    fromDistanceM: 0,
  });
  await expect.poll(page.getStatus).toMatchObject({ phase: 'complete' });
  await expect.poll(() => page.driver.executeScript(isPageSaved)).toBe(true);

  page.server.setSignal('offline');
  await page.load(`/?${RECOVERY_PARAMETER}=1`);
  await expect.poll(page.getStatus).toMatchObject({ phase: 'complete' });
  await page.setView(START);
  await expect
    .poll(page.summarizeMap)
    .toMatchObject({ hasRoads: true, hasRoadLabels: true });

  await page.setView(DISTANT_POINT);
  await expect
    .poll(page.summarizeMap)
    .toMatchObject({ hasRoads: false, hasPlaceholder: true });

  page.server.setSignal('online');
  await expect
    .poll(page.summarizeMap)
    .toMatchObject({ hasRoads: true, hasPlaceholder: false });
});

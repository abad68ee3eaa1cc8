// What the production page sends, stores and downloads.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { buildCoordinatesLink, toLonLat } from '@throughline/shared';
import { expect } from 'vitest';
import { LANDMARKS } from '../../dev/sampleRegion/landmarks';
import { ensureBuild } from '../support/builds';
import { createTest } from '../support/fixtures';
import { showRoutes } from '../support/mapPageRoutes';

const test = createTest({ page: 'production' });

const MAX_PAGE_BYTES = 550_000;

/** Records from the next page load on. */
async function recordActivity({ page }) {
  const activity = { requests: [], policyViolations: [] };
  page.context().on('request', request => activity.requests.push(request));
  await page.exposeFunction('reportViolation', text =>
    activity.policyViolations.push(text)
  );
  await page.addInitScript(
    "addEventListener('securitypolicyviolation', event => reportViolation(`${event.violatedDirective} ${event.blockedURI}`))"
  );
  return activity;
}

test('in the app it contacts only its origin, sets no cookie and obeys its policy', async ({
  server,
  openMapPage,
}) => {
  const mapPage = await openMapPage();
  const { requests, policyViolations } = await recordActivity(mapPage);
  await mapPage.reload();
  const start = toLonLat(LANDMARKS.start);
  const { places } = await mapPage.request('searchPlaces', {
    query: 'coffee',
    center: start,
  });
  await mapPage.send({ type: 'setResultMarkers', places });
  const [route] = await showRoutes(mapPage, start, toLonLat(places[0]));
  await mapPage.send({
    type: 'cacheCorridor',
    routeId: route.id,
    fromDistanceM: 0,
  });
  await mapPage.waitForMessage(
    'corridorChanged',
    ({ status }) => status?.phase === 'complete'
  );
  await mapPage.map.waitUntilDrawn();

  const origins = requests
    .filter(request => !request.url().startsWith('data:'))
    .map(request => new URL(request.url()).origin);
  expect(new Set(origins)).toEqual(new Set([server.url]));
  expect(await mapPage.page.context().cookies()).toEqual([]);
  expect(policyViolations).toEqual([]);
});

test('a coordinates link sends no coordinates, label or referrer, and stores nothing', async ({
  server,
  openMapPage,
}) => {
  const mapPage = await openMapPage({ hasHost: false });
  const { page } = mapPage;
  const { requests, policyViolations } = await recordActivity(mapPage);
  await page.goto(
    buildCoordinatesLink(server.url, {
      lat: 41.90123,
      lon: -99.60456,
      label: 'Cabin',
    })
  );
  await mapPage.map.waitUntilDrawn();

  expect(requests.map(request => request.url()).join()).not.toMatch(
    /41\.90123|99\.60456|Cabin/
  );
  expect(requests.filter(request => request.headers().referer)).toEqual([]);
  expect(await page.context().storageState()).toEqual({
    cookies: [],
    origins: [],
  });
  expect(await page.evaluate(() => caches.keys())).toEqual([]);
  expect(policyViolations).toEqual([]);
});

test('the whole page is at most 550 kB with Brotli', async () => {
  const directory = await ensureBuild('productionPage');
  const fileNames = readdirSync(directory, { recursive: true });
  const pageBytes = fileNames
    .filter(name => !name.endsWith('.gz') && !fileNames.includes(`${name}.br`))
    .map(name => statSync(path.join(directory, name)))
    .filter(stats => stats.isFile())
    .reduce((sum, stats) => sum + stats.size, 0);

  expect(pageBytes).toBeLessThanOrEqual(MAX_PAGE_BYTES);
});

// What a link's recipient sees in a browser, without the app.
import { buildCoordinatesLink } from '@throughline/shared';
import { expect } from 'vitest';
import { LANDMARKS } from '../../dev/sampleRegion/landmarks';
import { createTest } from '../support/fixtures';

const test = createTest({ page: 'production' });

const DAY_MS = 86_400_000;
const MARKUP_LABEL = '<b>Tom & Jo’s</b>';

function toEndpoint({ name, lat, lon }) {
  return { label: name, lat, lon };
}

function createSharedRoute(
  server,
  { end = LANDMARKS.nearbyDestination, ageMs = 0 } = {}
) {
  return server.services.sharedRouteStore.createRoute(
    { start: toEndpoint(LANDMARKS.start), end: toEndpoint(end) },
    new Date(Date.now() - ageMs)
  );
}

function getCardText({ page }) {
  return page.getByRole('main').innerText();
}

function getAppLink({ page }) {
  return page
    .getByRole('link', { name: 'Open in Throughline' })
    .getAttribute('href');
}

async function listDrawnLayers({ map }) {
  await map.waitUntilDrawn();
  return (await map.getRenderedFeatures()).map(({ layerId }) => layerId);
}

test('a route link shows the route, its time, distance and endpoints', async ({
  server,
  openMapPage,
}) => {
  const id = await createSharedRoute(server);
  const mapPage = await openMapPage({ hasHost: false, path: `/r/${id}).` });

  expect(await getAppLink(mapPage)).toBe(`throughline://r/${id}`);
  expect(await getCardText(mapPage)).toMatch(
    /^\d+ min [\d.]+ mi.*488 Market Street.*Juniper Café/s
  );
  await expect.poll(() => listDrawnLayers(mapPage)).toContain('route');
});

test('a coordinates link shows a pin, and its label as text', async ({
  openMapPage,
}) => {
  const path = buildCoordinatesLink('', {
    lat: 41.9,
    lon: -99.6,
    label: MARKUP_LABEL,
  });
  const mapPage = await openMapPage({ hasHost: false, path });

  expect(await getAppLink(mapPage)).toBe(`throughline:/${path}`);
  expect(await getCardText(mapPage)).toContain(
    `${MARKUP_LABEL}\n\n41.90000, -99.60000`
  );
  await expect.poll(() => listDrawnLayers(mapPage)).toContain('pin');
});

test('an expired link says so', async ({ server, openMapPage }) => {
  const id = await createSharedRoute(server, { ageMs: 31 * DAY_MS });
  const mapPage = await openMapPage({ hasHost: false, path: `/r/${id}` });

  await expect
    .poll(() => getCardText(mapPage))
    .toContain('This link has expired');
});

test('a truncated coordinates link says so', async ({ openMapPage }) => {
  const mapPage = await openMapPage({ hasHost: false, path: '/p#41.9' });

  expect(await getCardText(mapPage)).toContain("This link isn't complete");
});

test('a link with no drivable route still opens in the app', async ({
  server,
  openMapPage,
}) => {
  const id = await createSharedRoute(server, {
    end: { name: 'Hilo', lat: 19.72, lon: -155.09 },
  });
  const mapPage = await openMapPage({ hasHost: false, path: `/r/${id}` });

  expect(await getAppLink(mapPage)).toBe(`throughline://r/${id}`);
  expect(await getCardText(mapPage)).toContain(
    "Couldn't find a drivable route"
  );
});

test('Retry loads a route whose request failed', async ({
  server,
  openMapPage,
}) => {
  const id = await createSharedRoute(server);
  const mapPage = await openMapPage({ hasHost: false });
  const { page } = mapPage;
  await page.route('**/routes/*', route => route.abort());
  await page.goto(`${server.url}/r/${id}`);
  await page.getByText("Couldn't load this route").waitFor();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  expect(await getAppLink(mapPage)).toBe(`throughline://r/${id}`);
});

test('the root page is a map with attribution and no card', async ({
  openMapPage,
}) => {
  const mapPage = await openMapPage({ hasHost: false });

  expect(await listDrawnLayers(mapPage)).toContain('state-boundary');
  expect(await mapPage.page.getByRole('link').innerText()).not.toBe('');
  expect(await mapPage.page.getByRole('main').count()).toBe(0);
});

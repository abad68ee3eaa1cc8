// The production map page with the test in the app's role: camera, gestures,
// markers, routes and the bridge.
import {
  computeBoundingBox,
  computeDistanceM,
  isInsideBox,
  toLonLat,
} from '@throughline/shared';
import { expect } from 'vitest';
import { LANDMARKS } from '../../dev/sampleRegion/landmarks';
import { createTest } from '../support/fixtures';
import { showRoutes } from '../support/mapPageRoutes';

const test = createTest({ page: 'production' });

const CAFE = toLonLat(LANDMARKS.nearbyDestination);
const START = toLonLat(LANDMARKS.start);
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

async function showPoint(mapPage, point, zoom) {
  await mapPage.send({ type: 'showPoint', point, zoom });
  await mapPage.waitForMessage(
    'viewportChanged',
    ({ viewport }) => viewport.zoom === zoom
  );
  await mapPage.map.waitUntilDrawn();
}

test('opens on the United States, in the uncovered part of the screen', async ({
  openMapPage,
}) => {
  const mapPage = await openMapPage();
  await mapPage.send({
    type: 'setInsets',
    insets: { ...NO_INSETS, bottom: 500 },
  });
  const { viewport } = await mapPage.waitForMessage(
    'viewportChanged',
    message => message.viewport.bbox[1] > 0
  );

  const [seattle, miami, bangor] = [
    [-122.3, 47.6],
    [-80.2, 25.8],
    [-68.8, 44.8],
  ];
  expect(
    [seattle, miami, bangor].filter(city => !isInsideBox(city, viewport.bbox))
  ).toEqual([]);
});

test('keeps a point centered in the uncovered part when the insets change', async ({
  openMapPage,
}) => {
  const mapPage = await openMapPage();
  await showPoint(mapPage, CAFE, 16);
  await mapPage.send({
    type: 'setInsets',
    insets: { ...NO_INSETS, top: 44, bottom: 400 },
  });

  await expect
    .poll(async () => Math.abs((await mapPage.map.projectPoint(CAFE)).y - 244))
    .toBeLessThan(1.5);
});

test('reports a drag as a user gesture', async ({ openMapPage }) => {
  const mapPage = await openMapPage();
  await showPoint(mapPage, CAFE, 16);
  const { mouse } = mapPage.page;
  await mouse.move(300, 400);
  await mouse.down();
  await mouse.move(100, 400, { steps: 4 });
  await mouse.up();

  const { viewport } = await mapPage.waitForMessage(
    'viewportChanged',
    message => message.isUserGesture
  );
  expect(viewport.center[0]).toBeGreaterThan(CAFE[0]);
});

test('selects a business from a touch beside its marker', async ({
  openMapPage,
}) => {
  const mapPage = await openMapPage({ hasTouch: true });
  const { places } = await mapPage.request('searchPlaces', {
    query: LANDMARKS.nearbyDestination.name,
    center: CAFE,
  });
  await showPoint(mapPage, toLonLat(places[0]), 19);
  const { x, y } = await mapPage.map.projectPoint(toLonLat(places[0]));
  await mapPage.page.touchscreen.tap(x, y + 21);

  const { place } = await mapPage.waitForMessage('markerTapped');
  expect(place).toMatchObject({ id: places[0].id, category: 'restaurant' });
});

test('reports the point under a long touch', async ({ openMapPage }) => {
  const mapPage = await openMapPage({ hasTouch: true });
  await showPoint(mapPage, START, 15);
  const session = await mapPage.page.context().newCDPSession(mapPage.page);
  const { x, y } = await mapPage.map.projectPoint(START);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y }],
  });

  const { point } = await mapPage.waitForMessage('mapLongPressed');
  expect(computeDistanceM(point, START)).toBeLessThan(5);
});

test('draws a marker for every search result, however close they are', async ({
  openMapPage,
}) => {
  const mapPage = await openMapPage();
  const { places } = await mapPage.request('searchPlaces', {
    query: 'restaurants',
    center: START,
  });
  await mapPage.send({ type: 'setResultMarkers', places });
  await mapPage.send({
    type: 'showBounds',
    bbox: computeBoundingBox(places.map(toLonLat)),
  });
  await mapPage.map.waitUntilDrawn();

  const features = await mapPage.map.getRenderedFeatures();
  const drawnIds = features
    .filter(({ layerId }) => layerId === 'result-dot')
    .map(({ properties }) => properties.id);
  expect(places.length).toBeGreaterThan(20);
  expect(new Set(drawnIds)).toEqual(new Set(places.map(place => place.id)));
});

test('reports a tap on an alternative route', async ({ openMapPage }) => {
  const mapPage = await openMapPage();
  const [selected, alternative] = await showRoutes(mapPage, START, CAFE);
  await mapPage.map.waitUntilDrawn();
  const ownPoint = alternative.geometry.find(point =>
    selected.geometry.every(other => computeDistanceM(point, other) > 100)
  );
  const { x, y } = await mapPage.map.projectPoint(ownPoint);
  await mapPage.page.mouse.click(x, y);

  const { routeId } = await mapPage.waitForMessage('routeTapped');
  expect(routeId).not.toBe(selected.id);
});

test("accepts the app's messages on document, and none from a window", async ({
  openMapPage,
}) => {
  const mapPage = await openMapPage();
  await mapPage.page.evaluate(async () => {
    const buildRequest = id =>
      JSON.stringify({
        type: 'request',
        id,
        method: 'checkHealth',
        params: {},
      });
    const delivery = new Promise(resolve =>
      addEventListener('message', resolve)
    );
    postMessage(buildRequest(1));
    await delivery;
    document.dispatchEvent(
      new MessageEvent('message', { data: buildRequest(2) })
    );
  });

  await mapPage.waitForMessage('response', ({ id }) => id === 2);
  expect(
    mapPage.messages.filter(({ type }) => type === 'response')
  ).toHaveLength(1);
});

test('zooms with a pinch', async ({ openMapPage }) => {
  const mapPage = await openMapPage({ hasTouch: true });
  await showPoint(mapPage, START, 13);
  const session = await mapPage.page.context().newCDPSession(mapPage.page);
  for (const [type, spreadPx] of [
    ['touchStart', 40],
    ['touchMove', 60],
    ['touchMove', 80],
  ]) {
    const touchPoints = [-1, 1].map(side => ({
      x: 195 + side * spreadPx,
      y: 400,
    }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  const { viewport } = await mapPage.waitForMessage(
    'viewportChanged',
    message => message.isUserGesture
  );
  expect(viewport.zoom).toBeCloseTo(14, 1);
});

test('zooms in one level with a double click', async ({ openMapPage }) => {
  const mapPage = await openMapPage();
  await showPoint(mapPage, START, 13);
  await mapPage.page.mouse.dblclick(100, 300);

  const { viewport } = await mapPage.waitForMessage(
    'viewportChanged',
    message => message.isUserGesture
  );
  expect(viewport.zoom).toBe(14);
});

// The production map page during a drive, with the test in the app's role.
import {
  computeTurnAngleDeg,
  getBearingAlong,
  getPointAlong,
  isInsideBox,
  measureLine,
  toLonLat,
} from '@throughline/shared';
import { expect } from 'vitest';
import { LANDMARKS } from '../../dev/sampleRegion/landmarks';
import { createTest } from '../support/fixtures';
import { showRoutes } from '../support/mapPageRoutes';

const test = createTest({ page: 'production' });

/** On Main Street, heading east. */
const DISTANCE_ALONG_M = 700;

function getCamera({ page }) {
  return page.evaluate(() => {
    const map = window.probedMaps.mapLibre;
    return { bearingDeg: map.getBearing(), pitchDeg: map.getPitch() };
  });
}

async function startDrive(openMapPage) {
  const mapPage = await openMapPage();
  const [route] = await showRoutes(
    mapPage,
    toLonLat(LANDMARKS.start),
    toLonLat(LANDMARKS.nearbyDestination)
  );
  const line = measureLine(route.geometry);
  const progress = {
    routeId: route.id,
    point: getPointAlong(line, DISTANCE_ALONG_M),
    headingDeg: getBearingAlong(line, DISTANCE_ALONG_M),
    speedMps: 0,
    isOnRoute: true,
    distanceAlongM: DISTANCE_ALONG_M,
    maneuverAlongM: null,
  };
  await mapPage.send({ type: 'setCameraMode', mode: 'follow' });
  await mapPage.send({ type: 'setDriveProgress', progress });
  await expect
    .poll(() => getCamera(mapPage))
    .toMatchObject({ pitchDeg: expect.closeTo(50, 5) });
  await mapPage.map.waitUntilDrawn();
  return { mapPage, route, progress };
}

test('follows heading-up, with the vehicle low in the uncovered part', async ({
  openMapPage,
}) => {
  const { mapPage, progress } = await startDrive(openMapPage);
  const { bearingDeg } = await getCamera(mapPage);
  const box = await mapPage.page
    .getByRole('img', { name: 'Your vehicle' })
    .boundingBox();

  expect(computeTurnAngleDeg(bearingDeg, progress.headingDeg)).toBeCloseTo(
    0,
    0
  );
  expect(box.x + box.width / 2).toBeCloseTo(195, 0);
  expect(box.y).toBeGreaterThan(844 * 0.7);
});

test('draws no frame while the vehicle is stationary', async ({
  openMapPage,
}) => {
  const { mapPage, progress } = await startDrive(openMapPage);
  const counter = await mapPage.page.evaluateHandle(() => {
    const counter = { frameCount: 0 };
    window.probedMaps.mapLibre.on('render', () => counter.frameCount++);
    return counter;
  });
  for (const driftM of [2, -3, 1]) {
    const distanceAlongM = DISTANCE_ALONG_M + driftM;
    await mapPage.send({
      type: 'setDriveProgress',
      progress: { ...progress, distanceAlongM },
    });
    await mapPage.page.waitForTimeout(200);
  }

  expect(await counter.jsonValue()).toEqual({ frameCount: 0 });
});

test('a drag frees the camera, and the map moves with the pointer', async ({
  openMapPage,
}) => {
  const { mapPage, progress } = await startDrive(openMapPage);
  const before = await mapPage.map.projectPoint(progress.point);
  const { mouse } = mapPage.page;
  await mouse.move(200, 400);
  await mouse.down();
  await mouse.move(260, 300, { steps: 4 });
  await mapPage.waitForMessage('cameraReleased');
  await expect.poll(() => getCamera(mapPage)).toMatchObject({ pitchDeg: 0 });

  const after = await mapPage.map.projectPoint(progress.point);
  expect(
    Math.hypot(after.x - before.x - 60, after.y - before.y + 100)
  ).toBeLessThan(2);
});

test('the overview is north-up and shows the rest of the route', async ({
  openMapPage,
}) => {
  const { mapPage, route, progress } = await startDrive(openMapPage);
  mapPage.messages.length = 0;
  await mapPage.send({ type: 'setCameraMode', mode: 'overview' });

  const { viewport } = await mapPage.waitForMessage('viewportChanged');
  expect(
    [route.start, progress.point, route.geometry.at(-1)].map(point =>
      isInsideBox(point, viewport.bbox)
    )
  ).toEqual([false, true, true]);
  await expect
    .poll(() => getCamera(mapPage))
    .toEqual({ bearingDeg: 0, pitchDeg: 0 });
});

test('the end of the drive removes the vehicle and levels the map', async ({
  openMapPage,
}) => {
  const { mapPage } = await startDrive(openMapPage);
  await mapPage.send({ type: 'setDriveProgress', progress: null });

  await expect
    .poll(() => getCamera(mapPage))
    .toEqual({ bearingDeg: 0, pitchDeg: 0 });
  expect(
    await mapPage.page.getByRole('img', { name: 'Your vehicle' }).count()
  ).toBe(0);
});

test('draws what arrived while the WebGL context was lost', async ({
  openMapPage,
}) => {
  const { mapPage, progress } = await startDrive(openMapPage);
  const extension = await mapPage.page.evaluateHandle(async () => {
    const map = window.probedMaps.mapLibre;
    const extension = map
      .getCanvas()
      .getContext('webgl2')
      .getExtension('WEBGL_lose_context');
    extension.loseContext();
    await map.once('webglcontextlost');
    return extension;
  });
  await mapPage.send({
    type: 'setDriveProgress',
    progress: { ...progress, maneuverAlongM: DISTANCE_ALONG_M + 100 },
  });
  await extension.evaluate(async extension => {
    extension.restoreContext();
    await window.probedMaps.mapLibre.once('style.load');
  });
  await mapPage.map.waitUntilDrawn();

  const features = await mapPage.map.getRenderedFeatures();
  expect(features.map(({ layerId }) => layerId)).toEqual(
    expect.arrayContaining(['ground-street', 'route-ahead', 'maneuver'])
  );
});

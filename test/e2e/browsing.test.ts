import { isInsideBox, toLonLat } from '@throughline/shared';
import { expect } from 'vitest';
import { LANDMARKS } from '../../dev/sampleRegion/landmarks';
import { createTest } from '../support/fixtures';
import { searchGasInArea } from '../support/searchFlows';

const test = createTest();
const { start, nearbyDestination } = LANDMARKS;

test('check 3: with "This area only" every gas station is inside the visible map', async ({
  launchApp,
}) => {
  const app = await launchApp();
  const { places, viewport } = await searchGasInArea(app, toLonLat(start), 13);

  expect(places.length).toBeGreaterThan(1);
  expect(places.filter(place => place.category !== 'gas')).toEqual([]);
  expect(
    places.filter(place => !isInsideBox(toLonLat(place), viewport.bbox))
  ).toEqual([]);
});

test('check 4: a denied location shows the toast, and search still works', async ({
  launchApp,
}) => {
  const app = await launchApp({ isLocationDenied: true });
  await app.screen.getByRole('button', { name: 'Locate me' }).click();
  await app.screen
    .getByText('Location unavailable — search a start point instead')
    .waitFor();

  await app.screen
    .getByRole('button', { name: 'Search places or addresses' })
    .click();
  await app.screen.getByRole('searchbox').fill('juniper cafe');
  await expect
    .poll(() =>
      app.screen.getByRole('button', { name: nearbyDestination.name }).count()
    )
    .toBe(1);
});

test('locate centres the map on the position', async ({ launchApp }) => {
  const app = await launchApp();
  await app.screen.getByRole('button', { name: 'Locate me' }).click();

  await expect
    .poll(
      async () =>
        (await app.getLatestMessage('viewportChanged'))?.viewport.center
    )
    .toEqual([expect.closeTo(start.lon, 3), expect.closeTo(start.lat, 3)]);
});

test('a tap on a business marker opens its details', async ({ launchApp }) => {
  const app = await launchApp();
  await app.map.setView(toLonLat(nearbyDestination), 18);
  const features = await app.map.getRenderedFeatures();
  const { properties } = features.find(
    feature => feature.properties.name === nearbyDestination.name
  )!;
  await app.tapMap({
    lat: Number(properties.lat),
    lon: Number(properties.lon),
  });

  await expect
    .poll(() =>
      app.screen.getByRole('heading', { name: nearbyDestination.name }).count()
    )
    .toBe(1);
});

test('a long press drops a pin and shows its coordinates', async ({
  launchApp,
}) => {
  const app = await launchApp();
  await app.map.setView(toLonLat(start), 16);
  await app.longPressMap(start);

  await app.screen.getByRole('heading', { name: 'Dropped pin' }).waitFor();
  expect((await app.getLatestMessage('setPin'))?.place).toMatchObject({
    lat: expect.closeTo(start.lat, 3),
    lon: expect.closeTo(start.lon, 3),
  });
});

test('dragging the results sheet down uncovers the map', async ({
  launchApp,
}) => {
  const app = await launchApp();
  await app.screen.getByRole('button', { name: 'Gas' }).click();
  const getCoveredHeight = async () =>
    (await app.getLatestMessage('setInsets'))!.insets.bottom;
  await expect.poll(getCoveredHeight).toBeGreaterThan(400);

  await app.screen.getByRole('button', { name: 'Show more' }).hover();
  await app.page.mouse.down();
  await app.page.mouse.move(195, 760, { steps: 8 });
  await app.page.mouse.up();
  await expect.poll(getCoveredHeight).toBeLessThan(200);
});

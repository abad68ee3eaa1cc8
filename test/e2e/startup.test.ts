import { expect } from 'vitest';
import type { AppDriver } from '../support';
import { createTest } from '../support/fixtures';

const test = createTest();
const NO_CONNECTION = 'A connection is needed to start';

async function waitForMap(app: AppDriver) {
  await app.screen
    .getByRole('button', { name: 'Search places or addresses' })
    .waitFor();
  await app.map.waitUntilDrawn();
}

test('check 1: a cold start opens on the United States with its attribution and no dialog', async ({
  launchApp,
}) => {
  const app = await launchApp();
  await waitForMap(app);

  const labels = (await app.map.getRenderedFeatures()).map(
    ({ properties }) => properties.name
  );
  expect(labels).toEqual(expect.arrayContaining(['Los Angeles', 'Chicago']));
  expect(await app.screen.getByText(/Fictional/i).isVisible()).toBe(true);
  expect(await app.screen.getByRole('alertdialog').count()).toBe(0);
  expect(await app.getLocationRequestCount()).toBe(0);
});

test('check 2: an offline start needs a connection, and Retry loads the map', async ({
  server,
  launchApp,
}) => {
  server.setSignal('offline');
  const app = await launchApp();
  await app.screen.getByText(NO_CONNECTION).waitFor();

  await app.setSignal('online');
  await app.screen.getByRole('button', { name: 'Retry' }).click();
  await waitForMap(app);
  expect(await app.screen.getByText(NO_CONNECTION).count()).toBe(0);
});

test('check 2: an offline start needs a connection with a warm cache too', async ({
  launchApp,
}) => {
  const app = await launchApp();
  await waitForMap(app);
  await expect
    .poll(() =>
      app.page.evaluate(
        async () =>
          (await navigator.serviceWorker.getRegistration('/'))?.active?.state
      )
    )
    .toBe('activated');

  await app.forceStop();
  await app.setSignal('offline');
  await app.launch();
  await app.screen.getByText(NO_CONNECTION).waitFor();
});

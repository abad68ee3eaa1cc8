import { expect } from 'vitest';
import { LANDMARKS } from '../../dev/sampleRegion/landmarks';
import type { AppDriver } from '../support';
import { createTest } from '../support/fixtures';

const test = createTest();
const { start, nearbyDestination } = LANDMARKS;
const DAY_MS = 24 * 60 * 60 * 1000;

async function openDestination(app: AppDriver) {
  await app.screen.getByRole('button', { name: 'Locate me' }).click();
  await app.screen
    .getByRole('button', { name: 'Search places or addresses' })
    .click();
  await app.screen.getByRole('searchbox').fill(nearbyDestination.name);
  await app.screen
    .getByRole('button', { name: nearbyDestination.name })
    .first()
    .click();
}

async function shareLink(app: AppDriver, buttonName: string) {
  await app.screen.getByRole('button', { name: buttonName }).click();
  await expect
    .poll(async () => (await app.getDeviceState()).sharedTexts)
    .toHaveLength(1);
  const [text] = (await app.getDeviceState()).sharedTexts;
  return /http\S+/.exec(text!)![0];
}

async function getRouteEndpoints(app: AppDriver) {
  await app.screen.getByRole('button', { name: 'Start drive' }).waitFor();
  const [route] = (await app.getLatestMessage('setRoutes'))!.routes;
  return [...route!.start, ...route!.end].map(degrees => degrees.toFixed(5));
}

test('check 9: a shared route opens on a second phone with the same endpoints', async ({
  launchApp,
}) => {
  const sender = await launchApp();
  await openDestination(sender);
  await sender.screen.getByRole('button', { name: 'Directions' }).click();
  const expectedEndpoints = await getRouteEndpoints(sender);

  const recipient = await launchApp({
    initialUrl: await shareLink(sender, 'Share route'),
  });
  expect(await getRouteEndpoints(recipient)).toEqual(expectedEndpoints);
  expect(
    await recipient.screen
      .getByRole('button', { name: /^Start.*Market St/ })
      .count()
  ).toBe(1);
});

test('check 10: an expired link shows the message and the Map screen', async ({
  server,
  launchApp,
}) => {
  const id = await server.services.sharedRouteStore.createRoute(
    {
      start: { ...start, label: 'Start' },
      end: { ...nearbyDestination, label: 'End' },
    },
    new Date(Date.now() - 31 * DAY_MS)
  );
  const app = await launchApp({ initialUrl: `${server.url}/r/${id}` });

  await app.screen.getByText('This link has expired').waitFor();
  expect(
    await app.screen
      .getByRole('button', { name: 'Search places or addresses' })
      .isVisible()
  ).toBe(true);
});

test('shared coordinates show a pin in an app that is already running', async ({
  launchApp,
}) => {
  const sender = await launchApp();
  await openDestination(sender);
  const link = await shareLink(sender, 'Share coordinates');

  const recipient = await launchApp();
  await recipient.screen.getByRole('button', { name: 'Locate me' }).waitFor();
  await recipient.openLink(link);
  await expect
    .poll(async () => (await recipient.getLatestMessage('setPin'))?.place)
    .toMatchObject({
      name: nearbyDestination.name,
      lat: expect.closeTo(nearbyDestination.lat, 3),
    });
});

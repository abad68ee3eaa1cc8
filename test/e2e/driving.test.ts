import { computeDistanceM, toLonLat } from '@throughline/shared';
import { expect } from 'vitest';
import { LANDMARKS } from '../../dev/sampleRegion/landmarks';
import { isPageSaved, summarizeFeatures } from '../offline/pageCommands';
import {
  chooseResult,
  driveUntilBanner,
  driveUntilText,
  getBannerLabel,
  getButton,
  openDirections,
  previewRoute,
  startCachedDrive,
  startDrive,
  waitUntilCached,
} from '../support/driveFlows';
import { createTest } from '../support/fixtures';

const test = createTest();
const { start, nearbyDestination, secondTown } = LANDMARKS;

test('check 5: a route from a searched start shows distance, ETA and steps, and caching reaches 100%', async ({
  launchApp,
}) => {
  const app = await launchApp();
  await openDirections(app, nearbyDestination.name);
  await getButton(app, 'Search a start point').click();
  await chooseResult(app, start.name);
  await waitUntilCached(app);

  expect(
    await app.screen.getByText(/^1\.\d mi · Arrive \d+:\d\d [AP]M$/).count()
  ).toBe(1);
  expect(
    await app.screen.getByRole('listitem').allTextContents()
  ).toContainEqual(expect.stringContaining('Turn right onto Main St'));
  expect(
    await app.screen
      .getByRole('progressbar', { name: /cached/ })
      .getAttribute('aria-valuenow')
  ).toBe('100');
  expect(await app.getLocationRequestCount()).toBe(0);
});

test('check 7: a turn is spoken about 150 m before it, and mute silences the rest', async ({
  launchApp,
}) => {
  const app = await launchApp();
  await startCachedDrive(app, nearbyDestination.name);
  await driveUntilBanner(app, /^In 0\.2 mi: Turn left onto 9th Ave/);
  await app.car.driveUntil(async () =>
    (await app.getSpokenLines()).some(line =>
      /^In 500 feet, turn left onto 9th Avenue/.test(line)
    )
  );

  const { progress } = (await app.getLatestMessage('setDriveProgress'))!;
  const distanceToTurnM = progress!.maneuverAlongM! - progress!.distanceAlongM;
  expect(distanceToTurnM).toBeGreaterThan(120);
  expect(distanceToTurnM).toBeLessThan(180);

  await getButton(app, 'Mute').click();
  const expectedLines = await app.getSpokenLines();
  await driveUntilText(app, 'You have arrived');
  expect(await app.getSpokenLines()).toEqual(expectedLines);
});

test('check 8: a force-stopped drive resumes at the same step once the server is reachable', async ({
  launchApp,
}) => {
  const app = await launchApp();
  await startCachedDrive(app, nearbyDestination.name);
  await driveUntilBanner(app, /Turn left onto 9th Ave/);
  await app.forceStop();

  await app.setSignal('offline');
  await app.launch();
  await app.screen
    .getByText(/Your trip can resume once you.re online/)
    .waitFor();
  await app.setSignal('online');
  await getButton(app, 'Retry').click();
  await getButton(app, 'Resume drive').click();

  expect(await getBannerLabel(app)).toMatch(/Turn left onto 9th Ave/);
  expect(
    (await app.getMessages('request')).map(({ method }) => method)
  ).not.toContain('findRoutes');
});

test('with the server unreachable, guidance continues, and a missed turn reroutes when it returns', async ({
  launchApp,
}) => {
  const app = await launchApp();
  await startCachedDrive(app, nearbyDestination.name);
  await app.setSignal('offline');
  await driveUntilBanner(app, /ft: Turn left onto 9th Ave/);
  await app.screen
    .getByText('No signal · Map saved to your destination')
    .waitFor();
  expect(await app.getSpokenLines()).toContainEqual(
    expect.stringMatching(/^Turn right onto Main Street/)
  );

  await app.car.missNextTurn();
  await driveUntilText(app, 'Off route — reconnect to reroute');
  await app.setSignal('online');
  await getBannerLabel(app);
  await driveUntilText(app, 'You have arrived');
  expect(
    computeDistanceM(
      toLonLat(await app.car.getLatestFix()),
      toLonLat(nearbyDestination)
    )
  ).toBeLessThan(100);
});

test('a renderer that is killed with the server unreachable recovers the map and the guidance', async ({
  launchApp,
}) => {
  const app = await launchApp();
  await startCachedDrive(app, nearbyDestination.name);
  await expect
    .poll(async () => (await app.map.getFrame()).evaluate(isPageSaved))
    .toBe(true);
  await app.setSignal('offline');
  await app.killRenderer();

  await expect.poll(() => app.getMessages('pageReady')).toHaveLength(2);
  await driveUntilBanner(app, /Turn left onto 9th Ave/);
  await app.map.waitUntilDrawn();
  expect(summarizeFeatures(await app.map.getRenderedFeatures()).hasRoads).toBe(
    true
  );
});

test('the gas stations along a cached long route are listed with the server unreachable', async ({
  launchApp,
}) => {
  const app = await launchApp();
  await previewRoute(app, secondTown.name);
  await waitUntilCached(app);
  await app.setSignal('offline');
  await app.screen.getByText(/^No mapped gas for \d+/).waitFor();
  await startDrive(app);
  await getButton(app, 'Stops ahead').click();
  await app.screen.getByText(/^Next 49\d mi$/).waitFor();

  const labels = await getButton(
    app,
    /^(Pin|Add stop): .* mi ahead/
  ).evaluateAll(rows => rows.map(row => row.ariaLabel ?? ''));
  const milesAhead = labels.map(label =>
    Number(/([\d.]+) mi ahead/.exec(label)![1])
  );
  expect(milesAhead).toEqual(
    milesAhead.toSorted((first, second) => first - second)
  );
  expect(milesAhead.at(-1)).toBeGreaterThan(100);
});

import { describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { RequestError } from '@throughline/shared';
import {
  buildFix,
  buildRouteFixture,
  buildStepFixtures,
} from '../../../../test/fixtures/routeFixtures';
import { TEST_SERVER_URL } from '../../../../test/support/fakePlatform';
import { pressButton } from '../../../../test/support/pressButton';
import {
  renderApp,
  renderLoadingApp,
} from '../../../../test/support/renderApp';
import { interruptApp } from '../../../../test/support/scriptedDrive';
import type { RequestHandlers } from '../../../../test/support/scriptedPage';

jest.useFakeTimers();

const ROUTE_LINK = `${TEST_SERVER_URL}/r/a1B2c3D4e5`;
const ROUTE = buildRouteFixture(
  buildStepFixtures([
    [0, 0],
    [1000, 0],
    [1000, 1000],
  ])
);
const handlers: RequestHandlers = {
  getSharedRoute: () => ({
    start: { ...ROUTE.start, label: 'Elm Street' },
    end: { ...ROUTE.end, label: 'Night Diner' },
  }),
  findRoutes: () => ({ routes: [ROUTE] }),
  findStopsAhead: () => ({ stops: [], scannedUntilM: 0, cachedUntilM: 0 }),
  searchPlaces: () => ({ places: [] }),
};

function failWith(code: 'expired' | 'offline') {
  return () => Promise.reject(new RequestError(code, code));
}

it.each([
  ROUTE_LINK,
  `${ROUTE_LINK}).`,
  `${ROUTE_LINK}?utm_source=sms`,
  'throughline://r/a1B2c3D4e5',
])('opens %s on a cold start', async initialUrl => {
  const { page } = await renderApp({ handlers, initialUrl });
  expect(
    await screen.findByRole('button', { name: 'Destination: Night Diner' })
  ).toBeOnTheScreen();
  expect(page.getRequests('getSharedRoute')).toEqual([{ id: 'a1B2c3D4e5' }]);
});

it('keeps a link through a failed start', async () => {
  const { page } = await renderLoadingApp({ handlers, initialUrl: ROUTE_LINK });
  await page.failLoading();
  await pressButton('Retry');
  await page.finishLoading();
  expect(
    await screen.findByRole('button', { name: 'Destination: Night Diner' })
  ).toBeOnTheScreen();
});

it('opens a link that arrives while Settings is open', async () => {
  const { device } = await renderApp({ handlers });
  await pressButton('Settings');
  await act(async () => device.openLink(ROUTE_LINK));
  expect(
    await screen.findByRole('button', { name: 'Destination: Night Diner' })
  ).toBeOnTheScreen();
});

it.each([
  `${TEST_SERVER_URL}/p#32.2,-110.9,Gate%204`,
  'geo:0,0?q=32.2,-110.9(Gate+4)',
])('shows the pin of %s', async url => {
  const { device, page } = await renderApp();
  await act(async () => device.openLink(url));
  expect(page.getLatest('setPin')?.place).toMatchObject({
    lat: 32.2,
    lon: -110.9,
    name: 'Gate 4',
  });
});

it('searches for the text of a geo URI', async () => {
  await renderApp({
    handlers,
    initialUrl: 'geo:0,0?q=120%20Main%20St%0ASpringfield',
  });
  expect(
    await screen.findByDisplayValue('120 Main St, Springfield')
  ).toBeOnTheScreen();
});

it('says that a link has expired', async () => {
  await renderApp({
    handlers: { getSharedRoute: failWith('expired') },
    initialUrl: ROUTE_LINK,
  });
  expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
});

it('says that a truncated link is incomplete', async () => {
  await renderApp({ initialUrl: `${TEST_SERVER_URL}/p#32.2` });
  expect(await screen.findByText(/This link is incomplete/)).toBeOnTheScreen();
});

it('offers Retry when the server does not answer', async () => {
  const { page } = await renderApp({
    handlers: { ...handlers, getSharedRoute: failWith('offline') },
    initialUrl: ROUTE_LINK,
  });
  page.handle('getSharedRoute', handlers.getSharedRoute!);
  await pressButton('Retry');
  expect(
    await screen.findByRole('button', { name: 'Destination: Night Diner' })
  ).toBeOnTheScreen();
});

describe('during a drive', () => {
  async function openLinkWhileDriving(url: string) {
    const platform = await renderApp({ handlers, initialUrl: ROUTE_LINK });
    await platform.page.send({
      type: 'positionChanged',
      fix: buildFix([0, 0]),
    });
    await pressButton('Start drive');
    platform.page.handle('getSharedRoute', failWith('expired'));
    await act(async () => platform.device.openLink(url));
    return platform;
  }

  it('continues the drive when the user declines', async () => {
    await openLinkWhileDriving('geo:32.2,-110.9');
    await pressButton('Keep driving');
    expect(screen.getByRole('button', { name: /^End/ })).toBeOnTheScreen();
  });

  it('asks only once when the link brings the app back from the background', async () => {
    await interruptApp(await openLinkWhileDriving('geo:32.2,-110.9'), 60_000);
    expect(screen.queryByText('Resume your drive?')).toBeNull();
    await pressButton('Keep driving');
    expect(screen.queryByText('Resume your drive?')).toBeNull();
  });

  it('ends the drive and opens the link when the user accepts', async () => {
    const { page } = await openLinkWhileDriving('geo:0,0?q=coffee');
    await pressButton('End drive and open');
    expect(screen.getByDisplayValue('coffee')).toBeOnTheScreen();
    expect(page.getLatest('setDriveProgress')?.progress).toBeNull();
  });

  it('continues the drive when the link has expired', async () => {
    const { page } = await openLinkWhileDriving(ROUTE_LINK);
    expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
    expect(page.getLatest('setDriveProgress')?.progress).not.toBeNull();
  });
});

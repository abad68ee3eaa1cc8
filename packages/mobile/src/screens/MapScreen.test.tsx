import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildFix } from '../../../../test/fixtures/routeFixtures';
import { TEST_SERVER_URL } from '../../../../test/support/fakePlatform';
import { pressButton } from '../../../../test/support/pressButton';
import { renderApp } from '../../../../test/support/renderApp';

jest.useFakeTimers();

const FIX = buildFix([0, 0]);

describe('locate', () => {
  it('does not watch the position before a tap', async () => {
    const { page } = await renderApp();
    expect(page.getLatest('setPositionWatch')?.isEnabled).toBe(false);
  });

  it('centres the map on the first fix', async () => {
    const { page } = await renderApp();
    await pressButton('Locate me');
    await page.send({ type: 'positionChanged', fix: FIX });
    expect(page.getLatest('showPoint')?.point).toEqual([FIX.lon, FIX.lat]);
  });

  it('shows the toast when permission is denied', async () => {
    const { page } = await renderApp();
    await pressButton('Locate me');
    await page.send({ type: 'positionFailed', reason: 'denied' });
    expect(
      screen.getByText('Location unavailable — search a start point instead')
    ).toBeOnTheScreen();
  });

  it('restarts the watch on a tap after a denial', async () => {
    const { page } = await renderApp();
    await pressButton('Locate me');
    await page.send({ type: 'positionFailed', reason: 'denied' });
    page.messages.length = 0;
    await pressButton('Locate me');
    await page.send({ type: 'positionChanged', fix: FIX });
    expect(page.getLatest('setPositionWatch')?.isEnabled).toBe(true);
  });
});

describe('share', () => {
  it('shares the map centre when there is no pin and no position', async () => {
    const { device } = await renderApp();
    await pressButton('Share location');
    expect(device.store.getState().sharedTexts).toEqual([
      `${TEST_SERVER_URL}/p#32.22000,-110.97000`,
    ]);
  });

  it('prefers the position to the centre', async () => {
    const { device, page } = await renderApp();
    await page.send({ type: 'positionChanged', fix: FIX });
    await pressButton('Share location');
    expect(device.store.getState().sharedTexts).toEqual([
      `${TEST_SERVER_URL}/p#38.00000,-100.00000`,
    ]);
  });

  it('prefers the pin to the position', async () => {
    const { device, page } = await renderApp();
    await page.send({ type: 'positionChanged', fix: FIX });
    await page.send({
      type: 'mapLongPressed',
      point: [-110.1234567, 32.7654321],
    });
    await pressButton('Close');
    await pressButton('Share location');
    expect(device.store.getState().sharedTexts).toEqual([
      `${TEST_SERVER_URL}/p#32.76543,-110.12346`,
    ]);
  });
});

it('removes the pin from the map', async () => {
  const { page } = await renderApp();
  await page.send({ type: 'mapLongPressed', point: [-110, 32] });
  await pressButton('Close');
  await pressButton('Remove pin');
  expect(page.getLatest('setPin')?.place).toBeNull();
});

it('says that the phone is offline', async () => {
  const { page } = await renderApp();
  await page.send({ type: 'connectivityChanged', isOnline: false });
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

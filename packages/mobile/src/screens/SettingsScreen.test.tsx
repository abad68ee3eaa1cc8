import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type { FakePlatformOptions } from '../../../../test/support/fakePlatform';
import { pressButton } from '../../../../test/support/pressButton';
import { renderApp } from '../../../../test/support/renderApp';

jest.useFakeTimers();

async function openSettings(options?: FakePlatformOptions) {
  const platform = await renderApp(options);
  await pressButton('Settings');
  return platform;
}

it('applies the appearance to the map', async () => {
  const { page } = await openSettings();
  await pressButton('Dark', 'radio');
  expect(page.getLatest('setAppearance')?.colorScheme).toBe('dark');
});

it('stores a route option', async () => {
  const { device } = await openSettings();
  await pressButton('Avoid tolls', 'switch');
  expect(JSON.parse(device.store.getState().storedItems.settings!)).toEqual({
    formatVersion: 1,
    appearance: 'system',
    avoid: ['toll'],
  });
});

it('says when a setting could not be stored', async () => {
  await openSettings({ isStorageFull: true });
  await pressButton('Avoid tolls', 'switch');
  expect(
    screen.getByText('Couldn’t save this setting for next time')
  ).toBeOnTheScreen();
});

it('says when the voice test finds no voice', async () => {
  await openSettings({ hasVoice: false });
  await pressButton('Test voice');
  expect(screen.getByText('Voice unavailable')).toBeOnTheScreen();
});

it('clears the saved map after a confirmation', async () => {
  const { page } = await openSettings({
    handlers: { clearCorridor: () => ({}) },
  });
  await page.send({
    type: 'corridorChanged',
    status: {
      routeId: 'a',
      phase: 'complete',
      storedTileCount: 9,
      totalTileCount: 9,
      storedBytes: 2_400_000,
      savedUntilM: 5000,
      isSavedToDestination: true,
    },
  });
  expect(screen.getByText('2.4 MB')).toBeOnTheScreen();

  await pressButton('Clear saved map');
  await pressButton('Clear');
  expect(page.getRequests('clearCorridor')).toHaveLength(1);
});

it('keeps the same page loaded below the settings', async () => {
  const { page } = await openSettings();
  await pressButton('Back');
  expect(page.loadedUrls).toHaveLength(1);
});

import { expect, it, jest } from '@jest/globals';
import { toFixturePoint } from '../../../../test/fixtures/routeFixtures';
import { pressButton } from '../../../../test/support/pressButton';
import { renderApp } from '../../../../test/support/renderApp';
import { interruptApp, sendFix } from '../../../../test/support/scriptedDrive';

jest.useFakeTimers();

async function locateAfterInterruption(durationMs: number) {
  const platform = await renderApp();
  await sendFix(platform, [0, 0]);
  await interruptApp(platform, durationMs);
  await pressButton('Locate me');
  return platform;
}

it('waits for a new fix after an hour in the background', async () => {
  const platform = await locateAfterInterruption(3_600_000);
  await sendFix(platform, [50_000, 0]);
  expect(platform.page.getLatest('showPoint')?.point).toEqual(
    toFixturePoint([50_000, 0])
  );
});

it('keeps the position through a brief interruption', async () => {
  const { page } = await locateAfterInterruption(5000);
  expect(page.getLatest('showPoint')?.point).toEqual(toFixturePoint([0, 0]));
});

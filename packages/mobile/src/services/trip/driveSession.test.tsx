import { expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import {
  buildFix,
  buildRouteThrough,
} from '../../../../../test/fixtures/routeFixtures';
import type { FakePlatform } from '../../../../../test/support/fakePlatform';
import { pressButton } from '../../../../../test/support/pressButton';
import {
  driveThrough,
  interruptApp,
  openDirections,
  sendFix,
  startDrive,
} from '../../../../../test/support/scriptedDrive';

jest.useFakeTimers();

const ROUTE = buildRouteThrough([
  [0, 0],
  [300, 0],
  [300, 4000],
]);
const PRECISE_LOCATION_HINT = /Precise Location/;

function sendCoarseFix({ device, page }: FakePlatform) {
  const timestampMs = device.clock.getTimeMs();
  const fix = buildFix([0, 0], { timestampMs, accuracyM: 2000 });
  return page.send({ type: 'positionChanged', fix });
}

async function getDistanceAlongAfter({ page }: FakePlatform, delayMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  return page.getLatest('setDriveProgress')?.progress?.distanceAlongM;
}

async function startDriveWithApproximateLocation() {
  const platform = await openDirections([ROUTE]);
  await sendCoarseFix(platform);
  await pressButton('Start drive');
  return platform;
}

it('estimates no progress from a coarse fix after the background', async () => {
  const platform = await startDrive(ROUTE);
  await driveThrough(platform, [
    [0, 0],
    [60, 0],
  ]);
  await interruptApp(platform, 600_000);
  await sendCoarseFix(platform);
  expect(await getDistanceAlongAfter(platform, 3000)).toBeCloseTo(60, 0);
});

it('estimates no progress from the speed of a fix before the drive', async () => {
  const platform = await openDirections([ROUTE]);
  await sendFix(platform, [0, 0], 10, 90);
  await pressButton('Start drive');
  expect(await getDistanceAlongAfter(platform, 40_000)).toBe(0);
});

it('names Precise Location when every fix is approximate', async () => {
  await startDriveWithApproximateLocation();
  expect(screen.getByText(PRECISE_LOCATION_HINT)).toBeOnTheScreen();
});

it('does not name Precise Location once a fix was precise', async () => {
  const platform = await startDriveWithApproximateLocation();
  await sendFix(platform, [0, 0]);
  await interruptApp(platform, 600_000);
  await sendCoarseFix(platform);
  expect(screen.queryByText(PRECISE_LOCATION_HINT)).toBeNull();
});

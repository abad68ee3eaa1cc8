// Guidance while no fixes arrive.
import { expect, test } from 'vitest';
import { buildRouteThrough } from '../../../test/fixtures/routeFixtures';
import { startTestDrive } from '../../../test/guidance/testDrive';

/** At 20 m/s, 900 m before a turn that is 200 m before the destination. */
function enterTunnel() {
  const drive = startTestDrive(
    buildRouteThrough([
      [0, 0],
      [1000, 0],
      [1000, -200],
    ])
  );
  drive.driveAlong(
    [
      [0, 0],
      [101, 0],
    ],
    20
  );
  return drive;
}

test('a gap in the fixes times out once', () => {
  const drive = enterTunnel();
  drive.waitWithoutFixes(60);
  expect(drive.listEvents('positionFixTimedOut')).toHaveLength(1);
  expect(drive.getProgress().isSearchingForGps).toBe(true);
});

test('the maneuver is announced from the estimated position', () => {
  const drive = enterTunnel();
  drive.waitWithoutFixes(45);
  expect(drive.listSpokenLines().slice(1)).toEqual([
    'In half a mile, turn right onto Road1',
    'In 500 feet, turn right onto Road1',
    'Turn right onto Road1',
  ]);
});

test('an estimate causes no reroute and no arrival', () => {
  const drive = enterTunnel();
  drive.waitWithoutFixes(600);
  expect(drive.getProgress()).toMatchObject({
    isOffRoute: false,
    hasArrived: false,
  });
});

test('a fix that agrees with the estimate repeats no line', () => {
  const drive = enterTunnel();
  drive.waitWithoutFixes(40);
  drive.driveAlong(
    [
      [910, 0],
      [1000, 0],
    ],
    20
  );
  const lines = drive.listSpokenLines();
  expect(lines).toEqual([...new Set(lines)]);
  expect(drive.getProgress().isSearchingForGps).toBe(false);
});

test.each([43, 60])(
  'a driver who was held up for %i s hears the maneuver again',
  durationS => {
    const drive = enterTunnel();
    drive.waitWithoutFixes(durationS);
    drive.driveAlong([
      [600, 0],
      [1000, 0],
    ]);
    expect(drive.listSpokenLines().slice(-3)).toEqual([
      'In a quarter mile, turn right onto Road1',
      'In 500 feet, turn right onto Road1',
      'Turn right onto Road1',
    ]);
  }
);

test('a few dropped fixes do not start the next step', () => {
  const drive = enterTunnel();
  drive.driveAlong(
    [
      [120, 0],
      [981, 0],
    ],
    20
  );
  drive.waitWithoutFixes(5);
  expect(drive.getProgress()).toMatchObject({
    stepIndex: 0,
    isSearchingForGps: false,
  });
});

test('a stationary vehicle stays in place without fixes', () => {
  const drive = enterTunnel();
  drive.standAt([100, 0], 2);
  drive.waitWithoutFixes(20);
  expect(drive.getProgress().distanceToManeuverM).toBeCloseTo(900, 0);
  expect(drive.getProgress().isSearchingForGps).toBe(false);
});

test('the departure is spoken at the timeout if no fix ever arrives', () => {
  const drive = startTestDrive(
    buildRouteThrough([
      [0, 0],
      [1000, 0],
    ])
  );
  drive.waitWithoutFixes(10);
  expect(drive.listSpokenLines()).toEqual(['Head east on Road0']);
});

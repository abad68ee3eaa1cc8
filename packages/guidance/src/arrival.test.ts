// Arrival at the destination and at a stop.
import { describe, expect, test } from 'vitest';
import {
  buildRouteThrough,
  toFixturePoint,
} from '../../../test/fixtures/routeFixtures';
import { startTestDrive } from '../../../test/guidance/testDrive';

const STRAIGHT = [
  [0, 0],
  [1000, 0],
];
const HAIRPIN = [
  [0, 0],
  [1500, 0],
  [1500, 20],
  [500, 20],
];

describe('the destination', () => {
  test('is announced once, with its side', () => {
    const drive = startTestDrive(
      buildRouteThrough(STRAIGHT, { arrivalSide: 'left' })
    );
    drive.driveAlong([
      [0, 0],
      [1200, 0],
      [1000, 0],
    ]);
    expect(drive.listEvents('destinationReached')).toHaveLength(1);
    expect(drive.listSpokenLines().at(-1)).toBe(
      'You have arrived at your destination, on the left'
    );
  });

  test('is reached by parking near it, away from the road', () => {
    const drive = startTestDrive(
      buildRouteThrough(STRAIGHT, { end: [1000, 90] })
    );
    drive.driveAlong([
      [0, 0],
      [900, 0],
    ]);
    drive.driveAlong(
      [
        [900, 0],
        [985, 90],
      ],
      5
    );
    drive.standAt([985, 90], 10);
    expect(drive.listEvents('destinationReached')).toHaveLength(1);
    expect(drive.listEvents('offRouteDetected')).toEqual([]);
  });

  test('is reached by a driver who is off the route', () => {
    const drive = startTestDrive(buildRouteThrough(STRAIGHT), {
      isOnline: false,
    });
    drive.driveAlong([
      [0, 0],
      [100, 0],
      [100, 300],
      [1000, 300],
      [1000, 30],
    ]);
    drive.standAt([1000, 30], 1);
    expect(drive.getProgress()).toMatchObject({
      hasArrived: true,
      isOffRoute: false,
    });
  });

  test('is not reached by passing it with 2 km left', () => {
    const drive = startTestDrive(buildRouteThrough(HAIRPIN));
    drive.driveAlong(
      [
        [0, 0],
        [1000, 0],
      ],
      30
    );
    expect(drive.listEvents('destinationReached')).toEqual([]);
  });

  test('is not reached by waiting in traffic across from it', () => {
    const drive = startTestDrive(buildRouteThrough(HAIRPIN));
    drive.driveAlong([
      [0, 0],
      [500, 0],
    ]);
    drive.standAt([500, 5], 30);
    expect(drive.listEvents('destinationReached')).toEqual([]);
  });

  test('of a 0 m route is reached at the first fix', () => {
    const drive = startTestDrive(
      buildRouteThrough([
        [0, 0],
        [0, 0],
      ])
    );
    drive.standAt([3, 4], 1);
    expect(drive.getProgress()).toMatchObject({
      hasArrived: true,
      remainingDistanceM: 0,
      remainingDurationS: 0,
    });
  });
});

describe('a stop', () => {
  // The stop is at the end of a spur, so the route passes [500, 0] twice.
  const points = [
    [0, 0],
    [500, 0],
    [500, 300],
    [500, 0],
    [1500, 0],
  ];
  const route = buildRouteThrough(points, { stopAfterStepIndex: 1 });

  test('has its own arrival, and the drive goes on to the destination', () => {
    const drive = startTestDrive(route);
    drive.driveAlong(points);
    const milestones = drive.events.filter(
      ({ type }) => type !== 'instructionAnnounced'
    );
    expect(milestones).toMatchObject([
      { stepIndex: 1 },
      { type: 'stopReached' },
      { stepIndex: 3 },
      { stepIndex: 4 },
      { type: 'destinationReached' },
    ]);
  });

  test('is announced before the next departure', () => {
    const drive = startTestDrive(route);
    drive.driveAlong(points.slice(0, 3));
    expect(drive.listSpokenLines().slice(-2)).toEqual([
      'You have arrived at your stop',
      'Head south on Road2',
    ]);
  });

  test('stays in the request when the driver misses it', () => {
    const drive = startTestDrive(route);
    drive.driveAlong([
      [0, 0],
      [800, 0],
    ]);
    expect(drive.listEvents('rerouteRequested')).toMatchObject([
      { stop: toFixturePoint([500, 300]) },
    ]);
  });

  test('is left out of requests once it is reached', () => {
    const drive = startTestDrive(route);
    drive.driveAlong([...points.slice(0, 3), [500, 600]]);
    expect(drive.listEvents('rerouteRequested')[0]).not.toHaveProperty('stop');
  });

  test('is dropped silently when the driver passes it offline', () => {
    const drive = startTestDrive(route, { isOnline: false });
    drive.driveAlong([
      [0, 0],
      [1500, 0],
    ]);
    expect(drive.listEvents('destinationReached')).toHaveLength(1);
    expect(drive.listSpokenLines()).not.toContain(
      'You have arrived at your stop'
    );
  });

  test('reports no arrival when the driver passes it offline', () => {
    const drive = startTestDrive(route, { isOnline: false });
    drive.driveAlong([
      [0, 0],
      [1000, 0],
    ]);
    expect(drive.listEvents('stopReached')).toEqual([]);
  });

  test('is not rerouted to after it was passed in the background', () => {
    const drive = startTestDrive(route);
    drive.driveAlong([
      [0, 0],
      [300, 0],
    ]);
    drive.advanceClock(600);
    drive.driveAlong([
      [900, 0],
      [1200, 0],
    ]);
    expect(drive.listEvents('rerouteRequested')).toEqual([]);
    expect(drive.getProgress().isStopAhead).toBe(false);
  });

  test.each([
    [1, true],
    [3, false],
  ])(
    'after resuming at step %i, isStopAhead is %s',
    (resumeStepIndex, isStopAhead) => {
      expect(
        startTestDrive(route, { resumeStepIndex }).getProgress()
      ).toMatchObject({ isStopAhead });
    }
  );
});

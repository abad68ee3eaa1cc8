// Tracking on routes that cross or overlap themselves, and under bad fixes.
import { describe, expect, test } from 'vitest';
import {
  buildFix,
  buildRouteFixture,
  buildRouteThrough,
} from '../../../test/fixtures/routeFixtures';
import { startTestDrive } from '../../../test/guidance/testDrive';

const STRAIGHT = [
  [0, 0],
  [3000, 0],
];
const CORNER = [
  [0, 0],
  [1000, 0],
  [1000, -1000],
];

describe('route shapes', () => {
  test('a fix on a later crossing of the route skips no step', () => {
    const points = [
      [0, 0],
      [1000, 0],
      [1000, 200],
      [800, 200],
      [800, -1000],
    ];
    const drive = startTestDrive(buildRouteThrough(points));
    drive.driveAlong([
      [0, 0],
      [800, 0],
    ]);
    drive.sendFix([800, -15], { speedMps: 15, headingDeg: 90 });
    expect(drive.getProgress().stepIndex).toBe(0);

    drive.driveAlong([[815, 0], ...points.slice(1)]);
    expect(drive.listStepIndexes()).toEqual([1, 2, 3]);
  });

  test.each([
    [
      'an out-and-back route',
      [
        [0, 0],
        [600, 0],
        [0, 0],
        [0, 300],
      ],
    ],
    [
      'a U-turn on a divided road',
      [
        [0, 0],
        [600, 0],
        [600, 12],
        [0, 12],
      ],
    ],
    [
      'a round trip',
      [
        [0, 0],
        [400, 0],
        [400, 400],
        [0, 400],
        [0, 0],
      ],
    ],
    [
      'a cloverleaf',
      [
        [0, 0],
        [560, 0],
        [560, -60],
        [500, -60],
        [500, 600],
      ],
    ],
    [
      'steps shorter than a second',
      [
        [0, 0],
        [300, 0],
        [300, 6],
        [305, 6],
        [305, 400],
      ],
    ],
  ])('%s is followed step by step', (_name, points) => {
    const drive = startTestDrive(buildRouteThrough(points));
    drive.driveAlong(points);
    expect(drive.listStepIndexes()).toEqual(
      points.slice(2).map((_, index) => index + 1)
    );
    expect(drive.listEvents('offRouteDetected')).toEqual([]);
    expect(drive.listEvents('destinationReached')).toHaveLength(1);
  });

  test('an out-and-back route is followed without speed or heading', () => {
    const points = [
      [0, 0],
      [600, 0],
      [0, 0],
      [0, 300],
    ];
    const drive = startTestDrive(buildRouteThrough(points));
    drive.driveAlong(points, 12, { speedMps: null, headingDeg: null });
    expect(drive.listStepIndexes()).toEqual([1, 2]);
    expect(drive.listEvents('offRouteDetected')).toEqual([]);
  });

  test('driving straight past a turn does not start the next step', () => {
    const drive = startTestDrive(buildRouteThrough(CORNER));
    drive.driveAlong([
      [0, -10],
      [1200, -10],
    ]);
    expect(drive.listStepIndexes()).toEqual([]);
  });

  test('a shortcut onto a later step needs no reroute', () => {
    const drive = startTestDrive(
      buildRouteThrough([
        [0, 0],
        [1000, 0],
        [1000, -70],
        [0, -70],
      ])
    );
    drive.driveAlong([
      [0, 0],
      [400, 0],
      [400, -70],
      [200, -70],
    ]);
    expect(drive.listStepIndexes()).toEqual([2]);
    expect(drive.listEvents('rerouteRequested')).toEqual([]);
  });
});

describe('bad fixes', () => {
  test('noise at a red light does not start the next step', () => {
    const drive = startTestDrive(buildRouteThrough(CORNER));
    drive.driveAlong(
      [
        [0, 0],
        [991, 0],
      ],
      10
    );
    drive.standAt([1000, -12], 20);
    expect(drive.getProgress().stepIndex).toBe(0);
  });

  test.each([
    ['far from the route', [510, 400]],
    ['ahead on the route', [600, 0]],
    ['on a later step', [1000, -300]],
  ])('an outlier %s changes nothing', (_name, outlier) => {
    const drive = startTestDrive(buildRouteThrough(CORNER));
    drive.driveAlong(
      [
        [0, 0],
        [501, 0],
      ],
      10
    );
    const eventCount = drive.events.length;
    drive.sendFix(outlier, { speedMps: 10, headingDeg: 90 });
    drive.sendFix([520, 0], { speedMps: 10, headingDeg: 90 });
    expect(drive.getProgress().drive.distanceAlongM).toBeCloseTo(520, 0);
    expect(drive.events).toHaveLength(eventCount);
  });

  test('an outlier as the first fix skips no step', () => {
    const drive = startTestDrive(buildRouteThrough(CORNER));
    drive.sendFix([1000, -300]);
    drive.driveAlong([
      [0, 0],
      [100, 0],
    ]);
    expect(drive.listStepIndexes()).toEqual([]);
  });

  test('a repeated fix counts once toward a reroute', () => {
    const drive = startTestDrive(buildRouteThrough(STRAIGHT));
    drive.driveAlong([
      [0, 0],
      [300, 0],
    ]);
    for (let count = 0; count < 3; count++)
      drive.sendFix([300, 90], { timestampMs: 21_000 });
    expect(drive.getProgress().isOffRoute).toBe(false);
  });

  test('a fix that arrives out of order is ignored', () => {
    const drive = startTestDrive(buildRouteThrough(STRAIGHT));
    drive.driveAlong([
      [0, 0],
      [300, 0],
    ]);
    const expectedProgress = drive.getProgress();
    drive.sendInput({
      type: 'positionFix',
      fix: buildFix([320, 0], { timestampMs: 5000 }),
    });
    expect(drive.getProgress()).toEqual(expectedProgress);
  });

  test("tracking recovers after the receiver's clock moves back", () => {
    const drive = startTestDrive(buildRouteThrough(STRAIGHT));
    drive.driveAlong([
      [0, 0],
      [300, 0],
    ]);
    for (let second = 0; second < 15; second++) {
      drive.sendFix([300 + 10 * second, 0], {
        timestampMs: -60_000 + 1000 * second,
        speedMps: 10,
      });
    }
    expect(drive.getProgress().drive.distanceAlongM).toBeCloseTo(440, 0);
  });

  test('an offset within the accuracy of the fixes is no deviation', () => {
    const drive = startTestDrive(buildRouteThrough(STRAIGHT));
    drive.driveAlong([
      [0, 0],
      [300, 0],
    ]);
    drive.driveAlong(
      [
        [300, 75],
        [600, 75],
      ],
      15,
      { accuracyM: 90 }
    );
    expect(drive.listEvents('offRouteDetected')).toEqual([]);
  });

  test('cell tower fixes count as no GPS', () => {
    const drive = startTestDrive(buildRouteThrough(STRAIGHT));
    drive.driveAlong([
      [0, 0],
      [300, 0],
    ]);
    drive.driveAlong(
      [
        [300, 700],
        [600, 700],
      ],
      15,
      { accuracyM: 1500 }
    );
    expect(drive.getProgress()).toMatchObject({
      isSearchingForGps: true,
      isOffRoute: false,
    });
  });
});

describe('progress', () => {
  test("the remaining time follows the remaining steps' durations", () => {
    const drive = startTestDrive(
      buildRouteFixture([
        {
          points: [
            [0, 0],
            [1000, 0],
          ],
          speedMps: 25,
        },
        {
          points: [
            [1000, 0],
            [1000, 500],
          ],
          speedMps: 5,
        },
      ])
    );
    drive.driveAlong(
      [
        [0, 0],
        [501, 0],
      ],
      20
    );
    expect(drive.getProgress().remainingDurationS).toBeCloseTo(20 + 100, 0);
    expect(drive.getProgress().remainingDistanceM).toBeCloseTo(1000, 0);
  });

  test('before the first fix, the position is the start of the route', () => {
    const route = buildRouteThrough(CORNER);
    expect(startTestDrive(route).getProgress().drive).toMatchObject({
      point: route.geometry[0],
      isOnRoute: true,
    });
  });
});

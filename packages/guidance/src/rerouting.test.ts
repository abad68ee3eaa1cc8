// Leaving the route, asking for a new one, and rejoining the old one.
import { describe, expect, test } from 'vitest';
import {
  buildRouteThrough,
  toFixturePoint,
} from '../../../test/fixtures/routeFixtures';
import { startTestDrive } from '../../../test/guidance/testDrive';

const STRAIGHT = [
  [0, 0],
  [3000, 0],
];
const CORNER = [
  [0, 0],
  [500, 0],
  [500, -1000],
];
const STAIRS = [
  [0, 0],
  [500, 0],
  [500, 500],
  [1000, 500],
  [1000, 1000],
  [3000, 1000],
];

/** Stops at the third fix that is more than 60 m past the turn. */
function missTurn(options) {
  const drive = startTestDrive(buildRouteThrough(CORNER), options);
  drive.driveAlong([
    [0, 0],
    [601, 0],
  ]);
  return drive;
}

describe('detection', () => {
  test('a parallel road causes one reroute, on the third fix beyond 60 m', () => {
    const drive = startTestDrive(buildRouteThrough(STRAIGHT));
    drive.driveAlong([
      [0, 35],
      [1000, 35],
    ]);
    drive.driveAlong([
      [1000, 80],
      [1500, 80],
    ]);
    expect(drive.listEvents('rerouteRequested')).toMatchObject([
      { position: [1030, 80] },
    ]);
  });

  test('two fixes beyond 60 m cause no reroute', () => {
    const drive = startTestDrive(buildRouteThrough(STRAIGHT));
    drive.driveAlong([
      [0, 0],
      [300, 0],
    ]);
    drive.driveAlong([
      [300, 80],
      [330, 80],
    ]);
    drive.driveAlong([
      [330, 0],
      [600, 0],
    ]);
    expect(drive.listEvents('offRouteDetected')).toEqual([]);
  });

  test.each([
    [5, {}],
    [15, {}],
    [30, {}],
    [15, { speedMps: null, headingDeg: null }],
  ])(
    'turning around at %i m/s reroutes within 100 m, with %o',
    (speedMps, overrides) => {
      const drive = startTestDrive(buildRouteThrough(STRAIGHT));
      drive.driveAlong(
        [
          [0, 0],
          [1500, 0],
          [1000, 0],
        ],
        speedMps,
        overrides
      );
      const requests = drive.listEvents('rerouteRequested');
      expect(requests).toHaveLength(1);
      expect(requests[0].position[0]).toBeGreaterThanOrEqual(1400);
    }
  );

  test('a start far from the driver reroutes from the driver', () => {
    const drive = startTestDrive(buildRouteThrough(CORNER));
    drive.standAt([-4000, 2000], 3);
    expect(drive.listEvents('rerouteRequested')).toMatchObject([
      { start: toFixturePoint([-4000, 2000]) },
    ]);
    expect(drive.listSpokenLines()).toEqual(['Rerouting']);
  });

  test.each([
    ['the requested start', { start: [0, -120] }],
    ['the first fix', {}],
  ])('the path from %s to the first road counts as route', (_name, options) => {
    const drive = startTestDrive(buildRouteThrough(STRAIGHT, options));
    drive.standAt([0, -120], 30);
    drive.driveAlong(
      [
        [0, -120],
        [0, 0],
        [200, 0],
      ],
      5
    );
    expect(drive.listEvents('offRouteDetected')).toEqual([]);
  });

  test('a missed last turn is detected although the destination is away from the road', () => {
    const drive = startTestDrive(
      buildRouteThrough(
        [
          [0, 0],
          [500, 0],
          [500, -80],
        ],
        { end: [600, -50] }
      )
    );
    drive.driveAlong([
      [0, 0],
      [601, 0],
    ]);
    expect(drive.listEvents('rerouteRequested')).toHaveLength(1);
  });

  test('noise at a standstill is not the wrong way when fixes have no heading', () => {
    const drive = startTestDrive(buildRouteThrough(STRAIGHT));
    drive.driveAlong(
      [
        [0, 0],
        [500, 0],
      ],
      10,
      { speedMps: null, headingDeg: null }
    );
    for (const eastM of [500, 510, 520, 505, 490, 488, 485, 495])
      drive.sendFix([eastM, 0]);
    expect(drive.listEvents('offRouteDetected')).toEqual([]);
  });

  test('a long driveway counts as route', () => {
    const drive = startTestDrive(
      buildRouteThrough(STRAIGHT, { start: [0, -600] })
    );
    drive.standAt([0, -300], 1);
    drive.driveAlong(
      [
        [0, -300],
        [0, 0],
        [200, 0],
      ],
      5
    );
    expect(drive.listEvents('offRouteDetected')).toEqual([]);
  });
});

describe('requests', () => {
  test('a moving request carries the heading', () => {
    expect(missTurn().listEvents('rerouteRequested')).toMatchObject([
      { headingDeg: 90 },
    ]);
  });

  test('a stationary request carries no heading', () => {
    const drive = startTestDrive(buildRouteThrough(CORNER));
    drive.driveAlong([
      [0, 0],
      [571, 0],
    ]);
    drive.standAt([575, 0], 2);
    expect(drive.listEvents('rerouteRequested')[0]).not.toHaveProperty(
      'headingDeg'
    );
  });

  test('a request never starts from an outlier', () => {
    const drive = startTestDrive(buildRouteThrough(CORNER));
    drive.driveAlong([
      [0, 0],
      [586, 0],
    ]);
    drive.sendFix([600, 300], { speedMps: 15, headingDeg: 90 });
    expect(drive.listEvents('rerouteRequested')).toMatchObject([
      { start: toFixturePoint([585, 0]) },
    ]);
  });

  test('no second request is made while one is pending', () => {
    const drive = missTurn();
    drive.driveAlong([
      [615, 0],
      [2000, 0],
    ]);
    expect(drive.listEvents('rerouteRequested')).toHaveLength(1);
  });

  test('the wait after a failure doubles, up to 30 s', () => {
    const drive = missTurn();
    for (let second = 0; second < 95; second++) {
      if (drive.getProgress().isRerouting)
        drive.sendInput({ type: 'rerouteFailed' });
      drive.standAt([600, 0], 1);
    }
    const timesS = drive
      .listEvents('rerouteRequested')
      .map(({ timestampMs }) => timestampMs / 1000);
    expect(
      timesS.slice(1).map((timeS, index) => timeS - timesS[index])
    ).toEqual([2, 4, 8, 16, 30, 30]);
  });

  test('a failed reroute keeps the old route', () => {
    const drive = missTurn();
    drive.sendInput({ type: 'rerouteFailed' });
    drive.driveAlong([
      [600, 0],
      [500, -200],
      [500, -1000],
    ]);
    expect(drive.listEvents('destinationReached')).toHaveLength(1);
  });

  test('offline, the request waits for the signal and then goes out unprompted', () => {
    const drive = missTurn({ isOnline: false });
    expect(drive.getProgress()).toMatchObject({
      isOffRoute: true,
      isRerouting: false,
    });
    drive.sendInput({ type: 'connectivityChanged', isOnline: true });
    expect(drive.listEvents('rerouteRequested')).toHaveLength(1);
  });
});

describe('a new route', () => {
  test('opens with its next maneuver', () => {
    const drive = missTurn();
    drive.sendInput({
      type: 'routeReplaced',
      route: buildRouteThrough([
        [600, 0],
        [1000, 0],
        [1000, -900],
      ]),
    });
    expect(drive.listSpokenLines().slice(-2)).toEqual([
      'Rerouting',
      'In a quarter mile, turn right onto Road1',
    ]);
    expect(drive.getProgress()).toMatchObject({
      isOffRoute: false,
      isRerouting: false,
    });
  });

  test('does not speak a maneuver that was passed during the request', () => {
    const drive = missTurn();
    drive.driveAlong(
      [
        [620, 0],
        [661, 0],
      ],
      20
    );
    drive.sendInput({
      type: 'routeReplaced',
      route: buildRouteThrough([
        [600, 0],
        [640, 0],
        [640, 900],
      ]),
    });
    drive.driveAlong(
      [
        [680, 0],
        [900, 0],
      ],
      20
    );
    expect(drive.listSpokenLines().join()).not.toContain('left');
    expect(drive.listEvents('rerouteRequested')).toHaveLength(2);
  });
});

describe('rejoining', () => {
  test('continues from the step rejoined and speaks no skipped step', () => {
    const drive = startTestDrive(buildRouteThrough(STAIRS), {
      isOnline: false,
    });
    drive.driveAlong([
      [0, 0],
      [500, 0],
      [500, 200],
      [1500, 200],
      [1500, 1000],
      [1700, 1000],
    ]);
    expect(drive.listEvents('routeRejoined')).toHaveLength(1);
    expect(drive.listStepIndexes()).toEqual([1, 4]);
    expect(drive.listSpokenLines().join()).not.toMatch(/Road[234]/);
  });

  test('crossing the route is not rejoining it', () => {
    const drive = missTurn({ isOnline: false });
    drive.driveAlong([
      [615, 0],
      [700, 0],
      [700, -500],
      [200, -500],
    ]);
    expect(drive.listEvents('routeRejoined')).toEqual([]);
  });

  test('circling back to an earlier step announces its maneuver again', () => {
    const drive = missTurn({ isOnline: false });
    drive.driveAlong([
      [615, 0],
      [700, 0],
      [700, 200],
      [100, 200],
      [100, 0],
      [500, 0],
    ]);
    expect(
      drive.listSpokenLines().filter(text => text === 'Turn right onto Road1')
    ).toHaveLength(2);
  });
});

describe('resuming', () => {
  test('continues at the stored step without a departure', () => {
    const drive = startTestDrive(buildRouteThrough(STAIRS), {
      resumeStepIndex: 2,
    });
    expect(drive.getProgress().stepIndex).toBe(2);
    drive.standAt([600, 500], 1);
    expect(drive.listSpokenLines()).toEqual([
      'In a quarter mile, turn left onto Road3',
    ]);
  });

  test('finds a driver who has moved on by many miles', () => {
    const route = buildRouteThrough([
      [0, 0],
      [500, 0],
      [500, 500],
      [90_000, 500],
    ]);
    const drive = startTestDrive(route, {
      resumeStepIndex: 0,
      isOnline: false,
    });
    drive.standAt([40_000, 500], 1);
    expect(drive.listStepIndexes()).toEqual([2]);
    expect(drive.listSpokenLines()).toEqual(['Continue on Road2 for 31 miles']);
  });

  test('stays on the return half of an out-and-back route', () => {
    const drive = startTestDrive(
      buildRouteThrough([
        [0, 0],
        [9000, 0],
        [0, 0],
      ]),
      { resumeStepIndex: 1 }
    );
    drive.standAt([2000, 0], 3);
    expect(drive.getProgress().stepIndex).toBe(1);
    expect(drive.getProgress().remainingDistanceM).toBeCloseTo(2000, 0);
  });

  test('a stored step beyond the route becomes its last step', () => {
    const drive = startTestDrive(buildRouteThrough(CORNER), {
      resumeStepIndex: 99,
    });
    expect(drive.getProgress().stepIndex).toBe(1);
  });
});

test('no request starts from a position from before the background', () => {
  const route = buildRouteThrough([
    [0, 0],
    [300, 0],
    [300, 1000],
  ]);
  const drive = startTestDrive(route, { isOnline: false });
  drive.driveAlong([
    [0, 0],
    [500, 0],
  ]);
  drive.advanceClock(600);
  drive.sendInput({ type: 'connectivityChanged', isOnline: true });
  expect(drive.getProgress().isOffRoute).toBe(true);
  expect(drive.listEvents('rerouteRequested')).toEqual([]);
});

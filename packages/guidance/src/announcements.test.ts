// Which lines are spoken on the way to a maneuver, and where.
import { expect, test } from 'vitest';
import {
  buildRouteFixture,
  buildRouteThrough,
} from '../../../test/fixtures/routeFixtures';
import { startTestDrive } from '../../../test/guidance/testDrive';

function driveSteps(steps, speedMps) {
  const drive = startTestDrive(buildRouteFixture(steps));
  drive.driveAlong(
    steps.flatMap(step => step.points),
    speedMps
  );
  return drive;
}

function findLine(drive, text) {
  return drive
    .listEvents('instructionAnnounced')
    .find(event => event.text === text);
}

const MAIN_STREET = {
  points: [
    [0, 0],
    [2000, 0],
  ],
  name: 'N Main St',
};
const OAK_COURT = {
  points: [
    [2000, 0],
    [2000, 1000],
  ],
  name: 'Oak Ct',
};

test('a drive is spoken from departure to arrival', () => {
  expect(driveSteps([MAIN_STREET, OAK_COURT]).listSpokenLines()).toEqual([
    'Head east on North Main Street',
    'In half a mile, turn left onto Oak Court',
    'In 500 feet, turn left onto Oak Court',
    'Turn left onto Oak Court',
    'In half a mile, arrive at your destination',
    'In 500 feet, arrive at your destination',
    'You have arrived at your destination',
  ]);
});

test.each([5, 15, 31])(
  'at %i m/s the warnings come at the fixes nearest to 800 m and 150 m',
  speedMps => {
    const drive = driveSteps([MAIN_STREET, OAK_COURT], speedMps);
    const [, far, near] = drive.listEvents('instructionAnnounced');
    expect(Math.abs(2000 - far.position[0] - 800)).toBeLessThanOrEqual(
      speedMps / 2
    );
    expect(Math.abs(2000 - near.position[0] - 150)).toBeLessThanOrEqual(
      speedMps / 2
    );
  }
);

test('a distance that is already past is skipped', () => {
  const points = [
    [0, 0],
    [700, 0],
    [700, 300],
  ];
  const drive = startTestDrive(buildRouteThrough(points));
  drive.driveAlong(points);
  expect(drive.listSpokenLines().join()).not.toContain('half a mile');
});

test('two maneuvers 90 m apart are chained', () => {
  const drive = driveSteps([
    MAIN_STREET,
    {
      points: [
        [2000, 0],
        [2000, 90],
      ],
      name: 'A St',
    },
    {
      points: [
        [2000, 90],
        [2500, 90],
      ],
      name: 'B St',
    },
  ]);
  expect(drive.listSpokenLines().slice(3, 5)).toEqual([
    'Turn left onto A Street, then turn right',
    'Turn right onto B Street',
  ]);
});

test('a maneuver right after the start is chained to the departure', () => {
  const drive = startTestDrive(
    buildRouteThrough([
      [0, 0],
      [20, 0],
      [20, 500],
    ])
  );
  drive.standAt([0, 0], 10);
  expect(drive.listSpokenLines()).toEqual([
    'Head east on Road0, then turn left',
  ]);
});

test.each([
  [90, true],
  [400, false],
])(
  'with %i m between two maneuvers, isNextManeuverChained is %s',
  (gapM, isNextManeuverChained) => {
    const drive = startTestDrive(
      buildRouteThrough([
        [0, 0],
        [500, 0],
        [500, gapM],
        [1000, gapM],
      ])
    );
    expect(drive.getProgress()).toMatchObject({ isNextManeuverChained });
  }
);

test.each([
  [80, 15],
  [80, 31],
  [35, 14],
])(
  'with a cross street %i m before the turn, at %i m/s, the bare instruction follows it',
  (distanceM, speedMps) => {
    const drive = driveSteps(
      [{ ...MAIN_STREET, crossStreets: [[2000 - distanceM, 0]] }, OAK_COURT],
      speedMps
    );
    expect(
      findLine(drive, 'In 500 feet, turn left onto Oak Court').position[0]
    ).toBeLessThan(2000 - distanceM);
    expect(
      findLine(drive, 'Turn left onto Oak Court').position[0]
    ).toBeGreaterThan(2000 - distanceM);
  }
);

const FREEWAY_EXIT = [
  {
    points: [
      [0, 0],
      [20_000, 0],
    ],
    ref: 'I 10',
  },
  {
    points: [
      [20_000, 0],
      [20_500, -100],
    ],
    type: 'off ramp',
    exits: '257',
    destinations: 'Speedway Blvd',
  },
];

test('at 31 m/s the last line starts before the ramp and interrupts any other', () => {
  const line = findLine(
    driveSteps(FREEWAY_EXIT, 31),
    'Take exit two fifty-seven toward Speedway Boulevard'
  );
  expect(20_000 - line.position[0]).toBeGreaterThan(45);
  expect(line.isUrgent).toBe(true);
});

test('at 31 m/s the 150 m warning is short enough to end before the last line', () => {
  expect(driveSteps(FREEWAY_EXIT, 31).listSpokenLines()).toContain(
    'In 500 feet, take exit two fifty-seven'
  );
});

test('a long first step is announced with its length', () => {
  expect(driveSteps(FREEWAY_EXIT, 31).listSpokenLines()[0]).toBe(
    'Head east on Interstate ten for 12 miles'
  );
});

test('a long stretch is announced after its maneuver', () => {
  const drive = driveSteps([
    MAIN_STREET,
    {
      points: [
        [2000, 0],
        [2000, 8000],
      ],
      ref: 'US 101',
    },
  ]);
  expect(drive.listSpokenLines()[4]).toBe(
    'Continue on U S one oh one for 5 miles'
  );
});

test('a change of name gets a single line', () => {
  const drive = driveSteps([
    MAIN_STREET,
    {
      points: [
        [2000, 0],
        [10_000, 0],
      ],
      name: 'Elm Rd',
      type: 'new name',
    },
  ]);
  expect(drive.listSpokenLines().filter(text => text.includes('Elm'))).toEqual([
    'Continue onto Elm Road',
  ]);
});

test('a change of name shortly before a turn costs it no warning', () => {
  const drive = driveSteps([
    {
      points: [
        [0, 0],
        [1900, 0],
      ],
      name: 'N Main St',
    },
    {
      points: [
        [1900, 0],
        [2000, 0],
      ],
      name: 'Elm Rd',
      type: 'new name',
    },
    OAK_COURT,
  ]);
  expect(drive.listSpokenLines()).toEqual(
    driveSteps([MAIN_STREET, OAK_COURT]).listSpokenLines()
  );
});

test("a freeway's change of memorial name is not spoken", () => {
  const drive = driveSteps([
    {
      points: [
        [0, 0],
        [2000, 0],
      ],
      name: 'Eastshore Freeway',
      ref: 'I 80',
    },
    {
      points: [
        [2000, 0],
        [3000, 0],
      ],
      name: 'Kingery Expressway',
      ref: 'I 80',
      type: 'new name',
    },
  ]);
  expect(drive.listSpokenLines().join()).not.toContain('Continue onto');
});

test("a roundabout's exit is not chained to its entry", () => {
  const drive = driveSteps(
    [
      MAIN_STREET,
      {
        points: [
          [2000, 0],
          [2020, -15],
          [2040, 0],
        ],
        name: 'Elm Rd',
        type: 'roundabout',
        exit: 2,
      },
      {
        points: [
          [2040, 0],
          [2600, 0],
        ],
        name: 'Elm Rd',
        type: 'exit roundabout',
      },
    ],
    8
  );
  expect(drive.listSpokenLines().slice(3, 5)).toEqual([
    'Enter the roundabout and take the second exit onto Elm Road',
    'Exit the roundabout onto Elm Road',
  ]);
});

test('waiting at a warning distance repeats nothing', () => {
  const drive = startTestDrive(buildRouteFixture([MAIN_STREET, OAK_COURT]));
  drive.driveAlong([
    [0, 0],
    [1860, 0],
  ]);
  for (const eastM of [1850, 1835, 1860, 1840, 1855])
    drive.standAt([eastM, 0], 5);
  expect(drive.listSpokenLines()).toHaveLength(3);
});

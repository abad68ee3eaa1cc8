// The streets of the towns and villages, on the plan.
import {
  LATTICE_STEP_M,
  listRange,
  SECOND_TOWN_X,
  SUBURBS,
  traceEastward,
  traceNorthward,
  traceRing,
  type PlanBox,
  type PlanPoint,
} from './plan';
import { VILLAGES } from './towns';
import type { Road, RoadKind } from './types';

export type PlanRoad = Road<PlanPoint>;

export const BLOCK_SIZE_M = 120;
export const DOWNTOWN: PlanBox = [-720, -600, 720, 600];
export const SECOND_DOWNTOWN: PlanBox = [
  SECOND_TOWN_X - 600,
  -360,
  SECOND_TOWN_X + 600,
  360,
];
export const HIGHWAY_REF = 'US 147';
const ROUNDABOUT_CENTER: PlanPoint = [0, 600];

/** From south to north and from west to east. An empty name is a through road. */
const DOWNTOWN_STREETS =
  'Depot,Water,Market,St. Charles,,Oak,Walnut,Cedar,Chestnut';
const DOWNTOWN_AVENUES = '1st,2nd,3rd,4th,5th,,6th,7th,8th,9th,10th';
const SECOND_DOWNTOWN_STREETS = 'Canal,Union,Spring,,Court,Church,College';
const SECOND_DOWNTOWN_AVENUES =
  'Adams,Blaine,Clay,Douglas,Ellis,,Garfield,Hayes,Irving,Jackson,Knox';

const SUBURB_NAME_PREFIXES =
  'Aspen,Briar,Clover,Dove,Elder,Fox,Heather,Laurel,Willow'.split(',');
const SUBURB_NAME_SUFFIXES =
  'Hill,Meadow,Glen,Brook,Field,Ridge,Hollow,Run'.split(',');

export function createEastWestRoad(
  kind: RoadKind,
  name: string,
  y: number,
  xRange: [number, number]
): PlanRoad {
  return { kind, name, points: traceEastward(y, xRange) };
}

export function createNorthSouthRoad(
  kind: RoadKind,
  name: string,
  x: number,
  yRange: [number, number]
): PlanRoad {
  return { kind, name, points: traceNorthward(x, yRange) };
}

export function createStreets(): PlanRoad[] {
  return [
    ...addRoundabout(createThroughRoads(), ROUNDABOUT_CENTER),
    ...createGrid(DOWNTOWN, BLOCK_SIZE_M, DOWNTOWN_STREETS, DOWNTOWN_AVENUES),
    ...SUBURBS.flatMap(createSuburbStreets),
    ...createGrid(
      SECOND_DOWNTOWN,
      0,
      SECOND_DOWNTOWN_STREETS,
      SECOND_DOWNTOWN_AVENUES
    ),
    ...VILLAGES.flatMap(({ x }) => createVillageStreets(x)),
  ];
}

function createThroughRoads(): PlanRoad[] {
  const mainStreetRanges: [number, number][] = [
    [-2400, 2400],
    [SECOND_DOWNTOWN[0], SECOND_DOWNTOWN[2]],
  ];
  return [
    ...mainStreetRanges.map(xRange => ({
      ...createEastWestRoad('primary', 'Main Street', 0, xRange),
      ref: HIGHWAY_REF,
    })),
    createEastWestRoad('secondary', 'Lincoln Boulevard', 600, [-720, 2400]),
    createEastWestRoad('secondary', 'Commerce Boulevard', -600, [-720, 2400]),
    createEastWestRoad('secondary', 'Southgate Boulevard', -1560, [-720, 2400]),
    createEastWestRoad('tertiary', 'Orchard Road', 1800, [-720, 2400]),
    createEastWestRoad('tertiary', 'Quarry Road', -2400, [-720, 720]),
    createNorthSouthRoad('secondary', 'Central Avenue', 0, [-2400, 1800]),
    createNorthSouthRoad('tertiary', 'Riverside Drive', -720, [-2400, 1800]),
    createNorthSouthRoad('tertiary', 'Mill Avenue', 720, [-2400, 1800]),
    createNorthSouthRoad('tertiary', 'Lakeview Avenue', 1560, [-600, 1800]),
    createNorthSouthRoad('secondary', 'County Line Road', 2400, [-1560, 1800]),
    createNorthSouthRoad(
      'secondary',
      'Station Avenue',
      SECOND_TOWN_X,
      [-1400, 360]
    ),
    // The west bank. Its landing is near by ferry and far by road.
    createNorthSouthRoad('secondary', 'North Ridge Road', -2400, [-1400, 2800]),
    createEastWestRoad('tertiary', 'Prospect Road', 1200, [-2400, -1440]),
    createNorthSouthRoad('tertiary', 'Bluff Avenue', -1440, [0, 1200]),
    createEastWestRoad('tertiary', 'Sawmill Road', 2800, [-2400, -1440]),
    createNorthSouthRoad('tertiary', 'Landing Road', -1440, [1800, 2800]),
    createEastWestRoad('tertiary', 'West Ferry Street', 1800, [-1440, -1080]),
    createEastWestRoad('ferry', 'Alder River Ferry', 1800, [-1080, -920]),
    createEastWestRoad('tertiary', 'East Ferry Street', 1800, [-920, -720]),
  ];
}

/** Replaces the crossing at `center` with a ring through its four neighbours. */
function addRoundabout(roads: PlanRoad[], center: PlanPoint): PlanRoad[] {
  const splitRoads = roads.flatMap(road => {
    const centerIndex = road.points.findIndex(
      ([x, y]) => x === center[0] && y === center[1]
    );
    if (centerIndex === -1) return [road];
    return [
      { ...road, points: road.points.slice(0, centerIndex) },
      { ...road, points: road.points.slice(centerIndex + 1) },
    ];
  });
  const ring: PlanRoad = {
    kind: 'secondary',
    points: traceRing(center, 16, () => LATTICE_STEP_M),
    isOneWay: true,
    isRoundabout: true,
  };
  return [...splitRoads, ring];
}

/** The first street and avenue are `insetM` inside the box. */
function createGrid(
  [west, south, east, north]: PlanBox,
  insetM: number,
  streetNames: string,
  avenueNames: string
): PlanRoad[] {
  const streets = streetNames.split(',').flatMap((name, index) => {
    const y = south + insetM + index * BLOCK_SIZE_M;
    return name
      ? createEastWestRoad('residential', `${name} Street`, y, [west, east])
      : [];
  });
  const avenues = avenueNames.split(',').flatMap((name, index) => {
    const x = west + insetM + index * BLOCK_SIZE_M;
    return name
      ? createNorthSouthRoad('residential', `${name} Avenue`, x, [south, north])
      : [];
  });
  return [...streets, ...avenues];
}

/** One collector road, crossed by through streets and cul-de-sacs. */
function createSuburbStreets(
  [west, south, east, north]: PlanBox,
  suburbIndex: number
): PlanRoad[] {
  const suffix = SUBURB_NAME_SUFFIXES[suburbIndex]!;
  const crossStreets = listRange(
    south + BLOCK_SIZE_M,
    north - BLOCK_SIZE_M,
    BLOCK_SIZE_M
  ).map((y, index) => {
    const name = `${SUBURB_NAME_PREFIXES[index]} ${suffix}`;
    const pattern = (index + suburbIndex) % 3;
    if (pattern === 0) {
      return createEastWestRoad('residential', `${name} Drive`, y, [
        west,
        east,
      ]);
    }
    return pattern === 1
      ? createEastWestRoad('residential', `${name} Court`, y, [
          west + 80,
          east - 140,
        ])
      : createEastWestRoad('residential', `${name} Lane`, y, [
          west + 140,
          east - 80,
        ]);
  });
  const collector = createNorthSouthRoad(
    'residential',
    `${suffix} Parkway`,
    (west + east) / 2,
    [south, north]
  );
  return [collector, ...crossStreets];
}

function createVillageStreets(x: number): PlanRoad[] {
  return [
    createEastWestRoad('residential', 'Front Street', -120, [x - 200, x + 200]),
    createEastWestRoad('residential', 'School Street', -240, [
      x - 200,
      x + 200,
    ]),
    createNorthSouthRoad('residential', 'West Avenue', x - 200, [-240, 0]),
    createNorthSouthRoad('residential', 'East Avenue', x + 200, [-240, 0]),
  ];
}

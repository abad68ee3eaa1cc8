// The freeway between the towns, its interchanges and its toll section, and the
// free highway beside it.
import { METERS_PER_MILE } from '@throughline/shared';
import {
  listRange,
  RURAL_STEP_M,
  SECOND_TOWN_X,
  traceEastward,
  type PlanPoint,
} from './plan';
import {
  createNorthSouthRoad,
  HIGHWAY_REF,
  SECOND_DOWNTOWN,
  type PlanRoad,
} from './streets';
import { FIRST_TOWN, SECOND_TOWN, VILLAGES } from './towns';

export const FREEWAY_Y = -1200;
export const WEST_END_X = -20_000;
const FREEWAY_REF = 'I 92';
const CARRIAGEWAY_OFFSET_M = 14;
const RAMP_LENGTH_M = 400;
/** The distance from the freeway's centre line to the top of a ramp. */
const RAMP_OFFSET_M = 100;
const TOLL_SECTION: [number, number] = [200_400, 319_600];
const FREEWAY_SECTION: [number, number] = [
  WEST_END_X + RAMP_LENGTH_M,
  SECOND_TOWN_X - RAMP_LENGTH_M,
];

/** 1 is eastbound and -1 is westbound. */
type Direction = 1 | -1;
const DIRECTIONS: Direction[] = [1, -1];

interface Interchange {
  x: number;
  crossroadName: string;
}

const RURAL_INTERCHANGES: Interchange[] = [
  { x: WEST_END_X, crossroadName: 'Windmill Road' },
  ...VILLAGES,
];
const TOWN_INTERCHANGES: Interchange[] = [
  { x: -2400, crossroadName: 'North Ridge Road' },
  { x: 0, crossroadName: 'Central Avenue' },
  { x: 2400, crossroadName: 'County Line Road' },
  { x: SECOND_TOWN_X, crossroadName: 'Station Avenue' },
];

export function createHighways(): PlanRoad[] {
  const freeHighwayRanges: [number, number][] = [
    [WEST_END_X, -2400],
    [2400, SECOND_DOWNTOWN[0]],
  ];
  return [
    ...DIRECTIONS.flatMap(createCarriageway),
    ...[...TOWN_INTERCHANGES, ...RURAL_INTERCHANGES].flatMap(interchange =>
      DIRECTIONS.flatMap(direction => createRamps(interchange, direction))
    ),
    ...RURAL_INTERCHANGES.map(({ x, crossroadName }) =>
      createNorthSouthRoad('secondary', crossroadName, x, [-1500, 0])
    ),
    ...freeHighwayRanges.map((xRange): PlanRoad => ({
      kind: 'primary',
      name: 'Old Prairie Highway',
      ref: HIGHWAY_REF,
      points: traceEastward(0, xRange, RURAL_STEP_M),
    })),
  ];
}

function createCarriageway(direction: Direction): PlanRoad[] {
  const y = FREEWAY_Y - direction * CARRIAGEWAY_OFFSET_M;
  function createSection(xRange: [number, number]): PlanRoad {
    const points = traceEastward(y, xRange, RURAL_STEP_M);
    return {
      kind: 'motorway',
      ref: FREEWAY_REF,
      isOneWay: true,
      points: direction === 1 ? points : points.reverse(),
    };
  }
  return [
    createSection([FREEWAY_SECTION[0], TOLL_SECTION[0]]),
    { ...createSection(TOLL_SECTION), name: 'Prairie Turnpike', isToll: true },
    createSection([TOLL_SECTION[1], FREEWAY_SECTION[1]]),
  ];
}

/** The exit and entrance of a diamond interchange, on one side. */
function createRamps(
  { x, crossroadName }: Interchange,
  direction: Direction
): PlanRoad[] {
  const exitX = x - direction * RAMP_LENGTH_M;
  const entranceX = x + direction * RAMP_LENGTH_M;
  const exitRamp: PlanRoad = {
    kind: 'ramp',
    isOneWay: true,
    exitNumber: String(100 + Math.round(x / METERS_PER_MILE)),
    destinations: crossroadName,
    points: traceRamp(exitX, x, direction),
  };
  const entranceRamp: PlanRoad = {
    kind: 'ramp',
    isOneWay: true,
    destinations: describeEntrance(x, direction),
    points: traceRamp(entranceX, x, direction).reverse(),
  };
  return [
    ...(isOnFreeway(exitX) ? [exitRamp] : []),
    ...(isOnFreeway(entranceX) ? [entranceRamp] : []),
  ];
}

function isOnFreeway(x: number): boolean {
  return x >= FREEWAY_SECTION[0] && x <= FREEWAY_SECTION[1];
}

function describeEntrance(x: number, direction: Direction): string {
  if (direction === 1) return `${FREEWAY_REF} East: ${SECOND_TOWN.name}`;
  return x > 0
    ? `${FREEWAY_REF} West: ${FIRST_TOWN.name}`
    : `${FREEWAY_REF} West`;
}

/** An S-curve from the carriageway to the crossroad. */
function traceRamp(
  freewayX: number,
  crossroadX: number,
  direction: Direction
): PlanPoint[] {
  const segmentCount = 10;
  return listRange(0, segmentCount, 1).map(index => {
    const fraction = index / segmentCount;
    const easedFraction = (1 - Math.cos(Math.PI * fraction)) / 2;
    const offsetM =
      CARRIAGEWAY_OFFSET_M +
      (RAMP_OFFSET_M - CARRIAGEWAY_OFFSET_M) * easedFraction;
    return [
      freewayX + (crossroadX - freewayX) * fraction,
      FREEWAY_Y - direction * offsetM,
    ];
  });
}

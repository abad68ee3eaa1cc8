// The river, parks, woods and other areas of the region, on the plan.
import {
  listRange,
  SECOND_TOWN_X,
  traceRing,
  type PlanBox,
  type PlanPoint,
} from './plan';

export const RIVER_NAME = 'Alder River';
export const RIVER_WIDTH_M = 130;
export const RAILWAY_Y = -900;

/** An area on which no ordinary building stands. */
export interface Grounds {
  name: string;
  kind: 'park' | 'cemetery' | 'school' | 'hospital';
  box: PlanBox;
}

interface NaturalArea {
  isLake: boolean;
  ring: PlanPoint[];
}

export const GROUNDS: Grounds[] = [
  { name: 'Courthouse Square', kind: 'park', box: [10, 10, 110, 110] },
  { name: 'Founders Park', kind: 'park', box: [-470, 250, -250, 470] },
  { name: 'Depot Green', kind: 'park', box: [370, -470, 590, -370] },
  { name: 'Riverside Park', kind: 'park', box: [-900, -580, -735, 1500] },
  { name: 'Heron Lake Park', kind: 'park', box: [1575, 615, 2385, 1785] },
  {
    name: 'Evergreen Cemetery',
    kind: 'cemetery',
    box: [-1900, -380, -1460, -20],
  },
  {
    name: 'Alder Bend High School',
    kind: 'school',
    box: [740, -330, 1140, -20],
  },
  { name: 'Mercy Hospital', kind: 'hospital', box: [1580, -300, 1900, -20] },
  {
    name: 'Springs Park',
    kind: 'park',
    box: [SECOND_TOWN_X + 10, 130, SECOND_TOWN_X + 230, 230],
  },
];

export const TOWN_LAKE = {
  name: 'Heron Lake',
  center: [2000, 1330] as PlanPoint,
  radiusM: 230,
};

export const NEIGHBORHOODS: { name: string; center: PlanPoint }[] = [
  { name: 'Alder Heights', center: [-360, 1260] },
  { name: 'Meadowlark', center: [720, 1260] },
  { name: 'Eastfield', center: [1560, 300] },
  { name: 'West Bluff', center: [-1920, 660] },
  { name: 'Southgate', center: [0, -1980] },
];

export const COMMERCIAL_AREAS: PlanBox[] = [
  [-720, -720, 2400, -600],
  [720, -600, 2400, -480],
  [-720, -1560, 2400, -1440],
];

/** Woods around the two towns. Each larger one has a lake at its centre. */
const TOWN_WOODS: { center: PlanPoint; radiusM: number }[] = [
  { center: [300, 2600], radiusM: 520 },
  { center: [2700, 4300], radiusM: 1500 },
  { center: [3200, 900], radiusM: 480 },
  { center: [1650, -2350], radiusM: 500 },
  { center: [-1950, 2050], radiusM: 300 },
  { center: [-4800, 2300], radiusM: 1400 },
  { center: [-3600, -3600], radiusM: 1300 },
  { center: [5200, -4600], radiusM: 1900 },
  { center: [-7000, 8000], radiusM: 2600 },
  { center: [9500, 7500], radiusM: 2300 },
  { center: [SECOND_TOWN_X - 500, 950], radiusM: 400 },
  { center: [SECOND_TOWN_X + 2100, -400], radiusM: 1000 },
];
const MIN_LAKE_WOOD_RADIUS_M = 1000;

/** Runs from south to north, and crosses the ferry's line at its middle. */
export function traceRiver(eastOffsetM = 0): PlanPoint[] {
  return listRange(-30_000, 30_000, 60).map(y => {
    const distanceFromTownM = Math.max(0, Math.abs(y) - 3000);
    const meanderM =
      -140 * Math.sin((y - 1800) / 900) ** 2 +
      0.15 * distanceFromTownM * Math.sin(y / 2300);
    return [-1000 + meanderM + eastOffsetM, y];
  });
}

export function traceRiverBand(widthM: number): PlanPoint[] {
  const eastBank = traceRiver(widthM / 2);
  return [...eastBank, ...traceRiver(-widthM / 2).reverse(), eastBank[0]!];
}

/** An irregular outline whose shape depends only on its arguments. */
export function traceNaturalArea(
  center: PlanPoint,
  radiusM: number
): PlanPoint[] {
  const phase = center[0] + center[1] + radiusM;
  return traceRing(
    center,
    48,
    angle =>
      radiusM *
      (1 +
        0.22 * Math.sin(2 * angle + phase) +
        0.12 * Math.sin(3 * angle - phase) +
        0.06 * Math.sin(5 * angle))
  );
}

export function listNaturalAreas(): NaturalArea[] {
  const woods = TOWN_WOODS.map(({ center, radiusM }) => ({
    isLake: false,
    ring: traceNaturalArea(center, radiusM),
  }));
  const lakes = TOWN_WOODS.filter(
    wood => wood.radiusM >= MIN_LAKE_WOOD_RADIUS_M
  ).map(({ center, radiusM }) => ({
    isLake: true,
    ring: traceNaturalArea(center, radiusM / 3),
  }));
  return [...woods, ...lakes, ...listHighwayAreas()];
}

/** Woods and lakes on alternating sides of the highway, clear of its roads. */
function listHighwayAreas(): NaturalArea[] {
  return listRange(4500, SECOND_TOWN_X, 7000).map((x, index) => {
    const radiusM = 300 + 70 * (index % 5);
    const y = index % 2 === 0 ? 1.5 * radiusM : -1400 - 1.5 * radiusM;
    return { isLake: index % 3 === 1, ring: traceNaturalArea([x, y], radiusM) };
  });
}

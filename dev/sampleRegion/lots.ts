// Places buildings along both sides of the east-west streets, and numbers them.
import type { PRNG } from 'seedrandom';
import {
  doBoxesOverlap,
  listRange,
  SUBURBS,
  type PlanBox,
  type PlanPoint,
} from './plan';
import { DOWNTOWN, SECOND_DOWNTOWN, type PlanRoad } from './streets';
import { GROUNDS } from './terrain';
import { FIRST_TOWN, SECOND_TOWN, VILLAGES } from './towns';
import type { Town } from './types';

export interface Lot {
  building: PlanBox;
  entrance: PlanPoint;
  houseNumber: string;
  street: string;
  town: Town;
  businessProbability: number;
}

/** A range is `[minimum, maximum]`. */
interface Zoning {
  spacingM: number;
  widthM: [number, number];
  depthM: [number, number];
  setbackM: [number, number];
  businessProbability: number;
}

const ZONINGS = {
  downtown: {
    spacingM: 24,
    widthM: [17, 23],
    depthM: [22, 45],
    setbackM: [11, 13],
    businessProbability: 0.24,
  },
  strip: {
    spacingM: 120,
    widthM: [45, 85],
    depthM: [30, 60],
    setbackM: [25, 45],
    businessProbability: 0.85,
  },
  houses: {
    spacingM: 30,
    widthM: [12, 19],
    depthM: [10, 15],
    setbackM: [14, 21],
    businessProbability: 0.003,
  },
} satisfies Record<string, Zoning>;

interface District {
  box: PlanBox;
  zoning: Zoning;
  town: Town;
}

const DISTRICTS: District[] = [
  { box: DOWNTOWN, zoning: ZONINGS.downtown, town: FIRST_TOWN },
  { box: [720, -720, 2400, -480], zoning: ZONINGS.strip, town: FIRST_TOWN },
  { box: [-720, -720, 720, -600], zoning: ZONINGS.strip, town: FIRST_TOWN },
  { box: [-720, -1560, 2400, -1440], zoning: ZONINGS.strip, town: FIRST_TOWN },
  { box: [-1440, 1740, -1110, 1860], zoning: ZONINGS.houses, town: FIRST_TOWN },
  ...SUBURBS.map(box => ({ box, zoning: ZONINGS.houses, town: FIRST_TOWN })),
  {
    box: SECOND_DOWNTOWN,
    zoning: { ...ZONINGS.downtown, businessProbability: 0.1 },
    town: SECOND_TOWN,
  },
  ...VILLAGES.map(({ x, town }): District => ({
    box: [x - 200, -300, x + 200, -60],
    zoning: ZONINGS.houses,
    town,
  })),
];

/** The least distance from a building to the centre line of a road. */
const ROAD_CLEARANCE_M = 9;
/** House number 0 would be this far west of a town's centre, within its cell. */
const NUMBERING_OFFSET_M = 2500;
const NUMBERING_CELL_M = 20_000;

export function createLots(roads: PlanRoad[], random: PRNG): Lot[] {
  const obstacles = [
    ...GROUNDS.map(({ box }) => box),
    ...roads.map(getClearanceBox),
  ];
  return DISTRICTS.flatMap(district =>
    roads
      .filter(road => road.name && isEastWest(road))
      .filter(road => doBoxesOverlap(getClearanceBox(road), district.box))
      .flatMap(street => createStreetLots(street, district, random))
      .filter(({ building }) => doBoxesOverlap(building, district.box))
      .filter(
        ({ building }) => !obstacles.some(box => doBoxesOverlap(box, building))
      )
  );
}

function isEastWest({ points }: PlanRoad): boolean {
  return points[0]![1] === points.at(-1)![1];
}

function getClearanceBox({ points }: PlanRoad): PlanBox {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return [
    Math.min(...xs) - ROAD_CLEARANCE_M,
    Math.min(...ys) - ROAD_CLEARANCE_M,
    Math.max(...xs) + ROAD_CLEARANCE_M,
    Math.max(...ys) + ROAD_CLEARANCE_M,
  ];
}

function createStreetLots(
  street: PlanRoad,
  { box, zoning, town }: District,
  random: PRNG
): Lot[] {
  const pickBetween = ([minimum, maximum]: [number, number]): number =>
    minimum + (maximum - minimum) * random();
  const [streetWestX, y] = street.points[0]!;
  const westX = Math.max(box[0], streetWestX);
  const eastX = Math.min(box[2], street.points.at(-1)![0]);
  const { spacingM, businessProbability } = zoning;

  return listRange(westX + spacingM, eastX - spacingM / 2, spacingM).flatMap(
    x =>
      [1, -1].map(side => {
        const halfWidthM = pickBetween(zoning.widthM) / 2;
        const frontY = y + side * pickBetween(zoning.setbackM);
        const backY = frontY + side * pickBetween(zoning.depthM);
        return {
          building: [
            x - halfWidthM,
            Math.min(frontY, backY),
            x + halfWidthM,
            Math.max(frontY, backY),
          ],
          entrance: [x, frontY + side * 6],
          houseNumber: computeHouseNumber(x, side),
          street: street.name!,
          town,
          businessProbability,
        };
      })
  );
}

/** Increases eastward, and is odd on the south side. */
function computeHouseNumber(x: number, side: number): string {
  const distanceM = (x + NUMBERING_OFFSET_M) % NUMBERING_CELL_M;
  return String(2 * Math.round(distanceM / 8) + (side === 1 ? 0 : 1));
}

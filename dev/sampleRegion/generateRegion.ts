// Generates the sample region. The result is the same on every call.
import seedrandom from 'seedrandom';
import { createBusinesses } from './businesses';
import { createHighways } from './highways';
import { createLots } from './lots';
import { projectPlanPoint, traceBox } from './plan';
import { createStreets } from './streets';
import { FIRST_TOWN, SECOND_TOWN, VILLAGES } from './towns';
import type { SampleRegion } from './types';

export function generateRegion(): SampleRegion {
  const random = seedrandom('sample region');
  const streets = createStreets();
  const highways = createHighways();
  const crossroads = highways.filter(road => road.kind === 'secondary');
  const lots = createLots([...streets, ...crossroads], random);
  return {
    roads: [...streets, ...highways].map(road => ({
      ...road,
      points: road.points.map(projectPlanPoint),
    })),
    towns: [FIRST_TOWN, SECOND_TOWN, ...VILLAGES.map(({ town }) => town)],
    addresses: lots.map(({ houseNumber, street, town, entrance }) => ({
      houseNumber,
      street,
      town,
      location: projectPlanPoint(entrance),
    })),
    businesses: createBusinesses(lots, random),
    buildings: lots.map(({ building }) =>
      traceBox(building).map(projectPlanPoint)
    ),
  };
}

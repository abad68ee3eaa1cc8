// The two towns, and the villages on the highway between them.
import { projectPlanPoint, SECOND_TOWN_X } from './plan';
import type { Town } from './types';

const NEBRASKA = { name: 'Nebraska', code: 'NE' };
const IOWA = { name: 'Iowa', code: 'IA' };
const ILLINOIS = { name: 'Illinois', code: 'IL' };

export const FIRST_TOWN: Town = {
  name: 'Alder Bend',
  place: 'city',
  population: 52_000,
  state: NEBRASKA,
  postcode: '68800',
  location: projectPlanPoint([0, 0]),
};

export const SECOND_TOWN: Town = {
  name: 'Fenwick Springs',
  place: 'town',
  population: 12_000,
  state: ILLINOIS,
  postcode: '61300',
  location: projectPlanPoint([SECOND_TOWN_X, 0]),
};

/** Each has a gas station at its exit. There is none from 380 to 500 km. */
export const VILLAGES = (
  [
    [20, 'Tallgrass', NEBRASKA],
    [60, 'Corliss Flat', NEBRASKA],
    [100, 'Dunmore Wells', NEBRASKA],
    [160, 'Halcott', NEBRASKA],
    [200, 'Ember Creek', NEBRASKA],
    [260, 'Ransome', NEBRASKA],
    [320, 'Wrenfield', IOWA],
    [380, 'Lantern Hill', IOWA],
    [500, 'Oxley Junction', IOWA],
    [560, 'Pardee Grove', IOWA],
    [620, 'Sable Prairie', IOWA],
    [680, 'Thornby', IOWA],
    [740, 'Ivy Crossing', IOWA],
    [800, 'Marrow Lake', ILLINOIS],
  ] as const
).map(([distanceKm, name, state], index) => {
  const x = distanceKm * 1000;
  const town: Town = {
    name,
    place: 'village',
    population: 2500,
    state,
    postcode: String((state === NEBRASKA ? 68_801 : 50_801) + index),
    location: projectPlanPoint([x, 0]),
  };
  return { x, town, crossroadName: `${name} Road` };
});

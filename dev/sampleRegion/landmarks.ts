// Fixed places that tests and the preview refer to.
import { toCoordinates } from '@throughline/shared';
import { projectPlanPoint, SECOND_TOWN_X, type PlanPoint } from './plan';
import type { Landmark } from './types';

export interface LandmarkBusiness {
  name: string;
  tags: Record<string, string>;
  /** The business takes the address of the nearest lot. */
  point: PlanPoint;
}

export const LANDMARK_BUSINESSES = {
  /** Several turns from `start`, on town streets. */
  nearbyDestination: {
    name: 'Juniper Café',
    tags: { amenity: 'cafe', cuisine: 'coffee_shop' },
    point: [552, 259],
  },
  /** Reached from `start` through the roundabout. */
  pastRoundabout: {
    name: 'Meadowlark Nursery',
    tags: { shop: 'garden_centre' },
    point: [60, 1776],
  },
  /** South of the freeway. */
  acrossFreeway: {
    name: 'Southgate Cinema',
    tags: { amenity: 'cinema' },
    point: [240, -1520],
  },
  /** The best route from `start` takes the ferry. */
  acrossFerry: {
    name: 'Ferryman Chowder House',
    tags: { amenity: 'restaurant', cuisine: 'seafood' },
    point: [-1290, 1823],
  },
  /** Over 800 km from `start`, by the freeway and its toll section. */
  secondTown: {
    name: 'Fenwick Springs Diner',
    tags: { amenity: 'restaurant', cuisine: 'american' },
    point: [SECOND_TOWN_X + 192, 18],
  },
} satisfies Record<string, LandmarkBusiness>;

function toLandmark({ name, point }: Omit<LandmarkBusiness, 'tags'>): Landmark {
  return { name, ...toCoordinates(projectPlanPoint(point)) };
}

export const LANDMARKS = {
  /** On a downtown street, in front of this address. */
  start: toLandmark({ name: '488 Market Street', point: [-552, -240] }),
  nearbyDestination: toLandmark(LANDMARK_BUSINESSES.nearbyDestination),
  pastRoundabout: toLandmark(LANDMARK_BUSINESSES.pastRoundabout),
  acrossFreeway: toLandmark(LANDMARK_BUSINESSES.acrossFreeway),
  acrossFerry: toLandmark(LANDMARK_BUSINESSES.acrossFerry),
  secondTown: toLandmark(LANDMARK_BUSINESSES.secondTown),
};
export type Landmarks = typeof LANDMARKS;

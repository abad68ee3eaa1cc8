// Fills lots with businesses, and gives each highway exit a gas station.
import type { PRNG } from 'seedrandom';
import {
  BUSINESS_KINDS,
  GAS_STATION,
  NAME_PREFIXES,
  type BusinessKind,
} from './businessKinds';
import { FREEWAY_Y } from './highways';
import { LANDMARK_BUSINESSES, type LandmarkBusiness } from './landmarks';
import type { Lot } from './lots';
import { projectPlanPoint } from './plan';
import { VILLAGES } from './towns';
import type { Address, Business } from './types';

type Tags = Business['tags'];
type StreetAddress = Omit<Address, 'location'>;

const CHAIN_PROBABILITY = 0.45;
/** The share of businesses that have each optional field. */
const FIELD_PROBABILITIES = {
  address: 0.9,
  hours: 0.8,
  phone: 0.75,
  website: 0.5,
};
const WEIGHTED_KINDS = BUSINESS_KINDS.flatMap(kind =>
  Array<BusinessKind>(kind.weight).fill(kind)
);

export function createBusinesses(lots: Lot[], random: PRNG): Business[] {
  const landmarkLots = new Map(
    Object.values(LANDMARK_BUSINESSES).map(landmark => [
      findNearestLot(lots, landmark),
      landmark,
    ])
  );
  const townBusinesses = lots
    .filter(lot => !landmarkLots.has(lot) && random() < lot.businessProbability)
    .map(lot => ({
      tags: createRandomTags(pickItem(WEIGHTED_KINDS, random), lot, random),
      location: projectPlanPoint(lot.entrance),
    }));
  const gasStations = VILLAGES.map(({ x, town, crossroadName }) => ({
    tags: createRandomTags(
      GAS_STATION,
      { houseNumber: '100', street: crossroadName, town },
      random
    ),
    location: projectPlanPoint([x + 30, FREEWAY_Y - 170]),
  }));
  const landmarks = [...landmarkLots].map(([lot, { name, tags, point }]) => ({
    tags: {
      ...tags,
      ...createAddressTags(lot),
      name,
      opening_hours: 'Mo-Su 07:00-22:00',
      phone: '+1 308-555-0100',
      website: createWebsite(name),
    },
    location: projectPlanPoint(point),
  }));
  return [...landmarks, ...townBusinesses, ...gasStations];
}

function findNearestLot(lots: Lot[], { point }: LandmarkBusiness): Lot {
  const getDistanceM = ({ entrance }: Lot): number =>
    Math.hypot(entrance[0] - point[0], entrance[1] - point[1]);
  return lots.reduce((nearest, lot) =>
    getDistanceM(lot) < getDistanceM(nearest) ? lot : nearest
  );
}

function pickItem<Item>(items: readonly Item[], random: PRNG): Item {
  return items[Math.floor(random() * items.length)]!;
}

function createRandomTags(
  kind: BusinessKind,
  address: StreetAddress,
  random: PRNG
): Tags {
  const brand = random() < CHAIN_PROBABILITY ? kind.chain : undefined;
  const name = brand ?? `${pickItem(NAME_PREFIXES, random)} ${kind.noun}`;
  const tags: Tags = { ...kind.tags, name };
  if (brand) tags.brand = brand;
  if (random() < FIELD_PROBABILITIES.address) {
    Object.assign(tags, createAddressTags(address));
  }
  if (random() < FIELD_PROBABILITIES.hours) tags.opening_hours = kind.hours;
  if (random() < FIELD_PROBABILITIES.phone) {
    // 555-0100 to 555-0199 are reserved for fiction.
    tags.phone = `+1 308-555-0${100 + Math.floor(random() * 100)}`;
  }
  if (random() < FIELD_PROBABILITIES.website)
    tags.website = createWebsite(name);
  return tags;
}

function createAddressTags({ houseNumber, street, town }: StreetAddress): Tags {
  return {
    'addr:housenumber': houseNumber,
    'addr:street': street,
    'addr:city': town.name,
    'addr:state': town.state.code,
    'addr:postcode': town.postcode,
  };
}

/** The top-level domain `example` is reserved and never resolves. */
function createWebsite(name: string): string {
  const label = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  return `https://www.${label}.example`;
}

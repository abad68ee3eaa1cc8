// The towns, streets and addresses of the sample region, as Nominatim results.
import { computeDistanceM, type LonLat } from '@throughline/shared';
import type { Address, SampleRegion, Town } from '../sampleRegion/types';

/** Keeps address ids apart from those of the region's businesses and towns. */
const FIRST_ADDRESS_ID = 1_000_000;

const ABBREVIATIONS: Record<string, string> = {
  n: 'north',
  s: 'south',
  e: 'east',
  w: 'west',
  st: 'street',
  ave: 'avenue',
  blvd: 'boulevard',
  rd: 'road',
  dr: 'drive',
  ln: 'lane',
  ct: 'court',
  pkwy: 'parkway',
  hwy: 'highway',
};

export interface Entry {
  location: LonLat;
  /** A query matches if it has all of these words, and only `allowedWords`. */
  requiredWords: string[];
  allowedWords: Set<string>;
  result: object;
}

export function splitIntoWords(text: string): string[] {
  const words = text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
  return words.map(word => ABBREVIATIONS[word] ?? word);
}

/** Like Nominatim, matches whole words only. */
export function matchesQuery(entry: Entry, queryWords: string[]): boolean {
  return (
    queryWords.every(word => entry.allowedWords.has(word)) &&
    entry.requiredWords.every(word => queryWords.includes(word))
  );
}

export function listEntries(region: SampleRegion): Entry[] {
  const towns = region.towns.map((town, index) =>
    createEntry(town.location, town, splitIntoWords(town.name), {
      osm_type: 'node',
      osm_id: region.businesses.length + index + 1,
      category: 'place',
      type: town.place,
      addresstype: town.place,
      name: town.name,
    })
  );
  const streets = region.roads.flatMap(({ points }, roadIndex) => {
    const middlePoint = points[Math.floor(points.length / 2)]!;
    return createStreetEntry(region, roadIndex, middlePoint) ?? [];
  });
  return [...towns, ...streets, ...region.addresses.map(createAddressEntry)];
}

/** Returns null for a road with no name. */
export function createStreetEntry(
  { roads, towns }: SampleRegion,
  roadIndex: number,
  location: LonLat
): Entry | null {
  const { name, kind } = roads[roadIndex]!;
  if (!name) return null;
  const [nearestTown] = towns.toSorted(
    (first, second) =>
      computeDistanceM(first.location, location) -
      computeDistanceM(second.location, location)
  );
  return createEntry(location, nearestTown!, listRequiredStreetWords(name), {
    osm_type: 'way',
    osm_id: roadIndex + 1,
    category: 'highway',
    type: kind,
    addresstype: 'road',
    name,
    address: { road: name },
  });
}

function createAddressEntry(
  { houseNumber, street, town, location }: Address,
  index: number
): Entry {
  const requiredWords = [houseNumber, ...listRequiredStreetWords(street)];
  return createEntry(location, town, requiredWords, {
    osm_type: 'node',
    osm_id: FIRST_ADDRESS_ID + index,
    category: 'place',
    type: 'house',
    addresstype: 'place',
    name: '',
    address: { house_number: houseNumber, road: street },
  });
}

/** A direction or a street type can be left out of a query. */
function listRequiredStreetWords(streetName: string): string[] {
  const optionalWords = Object.values(ABBREVIATIONS);
  const words = splitIntoWords(streetName);
  const requiredWords = words.filter(word => !optionalWords.includes(word));
  return requiredWords.length > 0 ? requiredWords : words;
}

function createEntry(
  location: LonLat,
  town: Town,
  requiredWords: string[],
  fields: { address?: Record<string, string>; [field: string]: unknown }
): Entry {
  const { name, place, state, postcode } = town;
  const displayName = [
    ...Object.values(fields.address ?? {}),
    name,
    state.name,
    postcode,
    'United States',
  ].join(', ');
  return {
    location,
    requiredWords,
    allowedWords: new Set(splitIntoWords(`${displayName} ${state.code} USA`)),
    result: {
      ...fields,
      lon: String(location[0]),
      lat: String(location[1]),
      display_name: displayName,
      address: {
        ...fields.address,
        [place]: name,
        state: state.name,
        'ISO3166-2-lvl4': `US-${state.code}`,
        postcode,
        country: 'United States',
        country_code: 'us',
      },
    },
  };
}

// Converts the tags of an OSM feature to the record of a business or landmark.
import { COORDINATE_DECIMALS, type LonLat } from '@throughline/shared';
import { find as findTimeZones } from 'geo-tz';
import { formatLocality, formatStreetLine } from './addressText';
import { findKind, formatTagValue } from './kinds';
import type { OsmFeature, OsmTags, PlaceRecord } from './types';
import { splitWords, stemWord } from './words';

const LOWEST_RANK = 4;
const MAX_DISPLAYED_CUISINES = 2;
// prettier-ignore
const NAME_KEYS = ['name', 'brand', 'name:en', 'short_name', 'alt_name', 'official_name', 'iata'];

/** Many restaurants have no `cuisine` tag but have it in their name. */
// prettier-ignore
const CUISINES_BY_NAME_WORD = new Map(Object.entries({
  pizza: 'pizza', pizzeria: 'pizza', burger: 'burger', taco: 'taco', taqueria: 'taco',
  sushi: 'sushi', bbq: 'bbq', barbecue: 'bbq', coffee: 'coffee', donut: 'donut',
  bagel: 'bagel', chicken: 'chicken', steakhouse: 'steak', seafood: 'seafood',
  mexican: 'mexican', chinese: 'chinese', thai: 'thai', italian: 'italian',
  indian: 'indian', ramen: 'ramen', deli: 'deli', bakery: 'bakery', diner: 'diner',
}));

export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/** The first of `keys` that has a value. */
function readTag(tags: OsmTags, ...keys: string[]): string | undefined {
  return keys.map(key => tags[key]?.trim()).find(Boolean);
}

function splitTagValues(value: string | undefined): string[] {
  return value?.split(';').filter(part => part.trim()) ?? [];
}

function inferCuisines(name: string): string[] {
  return splitWords(name).flatMap(
    word => CUISINES_BY_NAME_WORD.get(stemWord(word)) ?? []
  );
}

/** Null when the feature is neither a business nor a named landmark. */
export function createPlaceRecord(
  { id, tags }: OsmFeature,
  [lon, lat]: LonLat
): PlaceRecord | null {
  const kind = findKind(tags);
  const name = readTag(tags, 'name', 'brand');
  if (!kind || (!name && !kind.category)) return null;

  const cuisines = splitTagValues(tags.cuisine);
  const hours = readTag(tags, 'opening_hours');
  const isRestaurant = kind.category === 'restaurant';
  const descriptions = [
    kind.label,
    kind.searchWords,
    ...cuisines,
    ...(isRestaurant ? inferCuisines(name ?? '') : []),
  ];
  return {
    place: {
      id,
      name: name ?? kind.label,
      lat: roundCoordinate(lat),
      lon: roundCoordinate(lon),
      category: kind.category,
      kind: kind.label,
      brand: readTag(tags, 'brand'),
      cuisine:
        cuisines
          .slice(0, MAX_DISPLAYED_CUISINES)
          .map(formatTagValue)
          .join(', ') || undefined,
      address: formatStreetLine(
        readTag(tags, 'addr:housenumber'),
        readTag(tags, 'addr:street')
      ),
      locality: formatLocality({
        city: readTag(tags, 'addr:city'),
        state: readTag(tags, 'addr:state'),
        postcode: readTag(tags, 'addr:postcode'),
      }),
      hours,
      timeZone: hours && findTimeZones(lat, lon)[0],
      phone: readTag(tags, 'phone', 'contact:phone'),
      website: readTag(tags, 'website', 'contact:website'),
    },
    rank: name ? kind.rank : LOWEST_RANK,
    names: NAME_KEYS.flatMap(key => splitTagValues(tags[key])),
    kindWords: splitWords(descriptions.join(' ')),
  };
}

// Finds where two streets meet, for a query such as "speedway and campbell".
import {
  abbreviateStreetName,
  computeDistanceM,
  isInsideBox,
  toLonLat,
  type Place,
} from '@throughline/shared';
import type { Database } from 'better-sqlite3';
import type { StreetMatch } from './gazetteer';
import type { PlaceQuery } from './placeMatcher';
import { parseStreetName, type StreetName } from './streetNames';
import { splitWords } from './words';

interface IntersectionRow {
  lon: number;
  lat: number;
  firstName: string;
  secondName: string;
}

/** `splitWords` reads "&" as "and". */
const CONNECTING_WORDS = ['and', 'at'];
const MAX_INTERSECTION_RESULTS = 3;
/** Two divided roads share four vertices within this distance. */
const DUPLICATE_RADIUS_M = 100;

/** A direction or a suffix that the query omits matches any. */
function matchesStreet(query: StreetName, name: string): boolean {
  const { direction, suffix } = parseStreetName(splitWords(name));
  return (
    ['', direction].includes(query.direction) &&
    ['', suffix].includes(query.suffix)
  );
}

function isSameIntersection(first: StreetMatch, second: StreetMatch): boolean {
  return (
    computeDistanceM(toLonLat(first.place), toLonLat(second.place)) <
    DUPLICATE_RADIUS_M
  );
}

function toPlace({ lon, lat, firstName, secondName }: IntersectionRow): Place {
  return {
    id: `${lat},${lon}`,
    name: [firstName, secondName].map(abbreviateStreetName).join(' & '),
    lat,
    lon,
    kind: 'Intersection',
  };
}

export function prepareIntersectionFinder(
  database: Database
): (query: PlaceQuery) => StreetMatch[] {
  const selectIntersections = database.prepare<object, IntersectionRow>(`
    SELECT lon, lat, first_name AS firstName, second_name AS secondName
    FROM intersections WHERE first_key = @firstKey AND second_key = @secondKey
    UNION ALL
    SELECT lon, lat, second_name, first_name
    FROM intersections WHERE first_key = @secondKey AND second_key = @firstKey`);

  return ({ words, center, bbox, radiusM = Infinity }) => {
    const index = words.findIndex(word => CONNECTING_WORDS.includes(word));
    if (index < 1 || index === words.length - 1) return [];
    const first = parseStreetName(words.slice(0, index));
    const second = parseStreetName(words.slice(index + 1));
    const rows = selectIntersections
      .all({
        firstKey: first.baseWords.join(''),
        secondKey: second.baseWords.join(''),
      })
      .map(row => ({
        row,
        distanceM: computeDistanceM(center, toLonLat(row)),
      }))
      .filter(
        ({ row, distanceM }) =>
          distanceM <= radiusM && (!bbox || isInsideBox(toLonLat(row), bbox))
      )
      .sort((nearer, farther) => nearer.distanceM - farther.distanceM);

    const matches: StreetMatch[] = [];
    for (const { row, distanceM } of rows) {
      if (
        !matchesStreet(first, row.firstName) ||
        !matchesStreet(second, row.secondName)
      )
        continue;
      const match = { place: toPlace(row), distanceM };
      if (matches.some(other => isSameIntersection(match, other))) continue;
      matches.push(match);
      if (matches.length === MAX_INTERSECTION_RESULTS) break;
    }
    return matches;
  };
}

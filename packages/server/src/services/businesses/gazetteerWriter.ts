// Stores the names of towns and streets, so that a search for a word that they
// share with businesses can return both without a request to the geocoder.
import type { LonLat } from '@throughline/shared';
import type { Database } from 'better-sqlite3';
import { roundCoordinate } from './placeRecord';
import { getKeyOfPoint } from './quadkey';
import { createStateLocator, parseStateCode } from './states';
import { parseStreetName } from './streetNames';
import type { OsmFeature, OsmTags } from './types';
import { splitWords, toNameKey } from './words';

/** By `place` tag. `population` is assumed where the feature states none. */
export const TOWN_KINDS = new Map([
  ['state', { label: 'State', population: 500_000 }],
  ['city', { label: 'City', population: 100_000 }],
  ['borough', { label: 'Borough', population: 50_000 }],
  ['town', { label: 'Town', population: 10_000 }],
  ['suburb', { label: 'Neighborhood', population: 2_000 }],
  ['village', { label: 'Village', population: 1_000 }],
  ['quarter', { label: 'Neighborhood', population: 500 }],
  ['neighbourhood', { label: 'Neighborhood', population: 200 }],
  ['hamlet', { label: 'Community', population: 100 }],
]);

// prettier-ignore
export const STREET_HIGHWAY_VALUES = ['trunk', 'primary', 'secondary', 'tertiary', 'unclassified', 'residential'];

/** A cell of this zoom is about 4 km wide. */
const STREET_CELL_ZOOM = 13;

export function isNamedStreet(
  tags: OsmTags
): tags is OsmTags & { name: string } {
  return (
    Boolean(tags.name) && STREET_HIGHWAY_VALUES.includes(tags.highway ?? '')
  );
}

/** Returns a function that stores a feature if it is a town or a street. */
export function createGazetteerWriter(
  database: Database
): (feature: OsmFeature, point: LonLat) => void {
  const locateState = createStateLocator();
  const insertTown = database.prepare(`
    INSERT OR IGNORE INTO towns VALUES
    (@nameKey, @id, @name, @kind, @stateCode, @population, @lon, @lat)`);
  const insertStreet = database.prepare(`
    INSERT OR IGNORE INTO streets VALUES
    (@nameKey, @cellKey, @direction, @suffix, @id, @name, @lon, @lat)`);

  return ({ id, tags, geometry }, point) => {
    const { name, place = '' } = tags;
    if (!name) return;
    const [lon, lat] = point.map(roundCoordinate);
    const townKind = TOWN_KINDS.get(place);

    if (townKind && geometry.type === 'Point') {
      // An article title, "en:Texarkana, Texas", is exact on a state line.
      const titleState = tags.wikipedia?.split(', ').at(-1) ?? '';
      insertTown.run({
        nameKey: toNameKey(splitWords(name)),
        id,
        name,
        kind: townKind.label,
        stateCode: parseStateCode(titleState) ?? locateState(point) ?? null,
        population:
          parseInt(tags.population?.replaceAll(',', '') ?? '') ||
          townKind.population,
        lon,
        lat,
      });
    } else if (isNamedStreet(tags)) {
      const { baseWords, direction, suffix } = parseStreetName(
        splitWords(name)
      );
      insertStreet.run({
        nameKey: baseWords.join(''),
        cellKey: getKeyOfPoint(point, STREET_CELL_ZOOM),
        direction,
        suffix,
        id,
        name,
        lon,
        lat,
      });
    }
  };
}

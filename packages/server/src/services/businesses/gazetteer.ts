// Finds towns and streets by name.
import {
  computeDistanceM,
  RADIANS_PER_DEGREE,
  toLonLat,
  US_STATE_NAMES,
  type LonLat,
  type Place,
} from '@throughline/shared';
import type { Database } from 'better-sqlite3';
import { splitTrailingState } from './states';
import { parseStreetName } from './streetNames';
import { toNameKey } from './words';

export interface StreetMatch {
  place: Place;
  distanceM: number;
}

export interface TownMatch extends StreetMatch {
  population: number;
}

export interface Gazetteer {
  /** Towns named `words`, which may end with a state. Likeliest first. */
  findTowns(words: string[], center: LonLat): TownMatch[];
  /** Larger towns whose name starts with `words`. Likeliest first. */
  completeTowns(words: string[], center: LonLat): TownMatch[];
  /** Streets named `words`, at their nearest point. Nearest first. */
  findStreets(words: string[], center: LonLat): StreetMatch[];
}

type StreetRow = Pick<Place, 'id' | 'name' | 'lon' | 'lat'>;
type TownRow = StreetRow & {
  kind: string;
  stateCode: string | null;
  population: number;
};

const MIN_COMPLETED_LENGTH = 3;
const MIN_COMPLETED_POPULATION = 5_000;
const MAX_STREET_NAMES = 10;
/** Towns within about this distance are compared by population alone. */
const TOWN_DISTANCE_OFFSET_M = 20_000;

/** The gravity model: population over the square of the distance. */
function computeLikelihood({ population, distanceM }: TownMatch): number {
  return population / (distanceM + TOWN_DISTANCE_OFFSET_M) ** 2;
}

function rankTowns(rows: TownRow[], center: LonLat): TownMatch[] {
  return rows
    .map(({ stateCode, population, ...town }) => {
      const stateName = stateCode ? US_STATE_NAMES[stateCode] : undefined;
      const locality = town.kind === 'State' ? undefined : stateName;
      const distanceM = computeDistanceM(center, toLonLat(town));
      return { place: { ...town, locality }, population, distanceM };
    })
    .sort(
      (first, second) => computeLikelihood(second) - computeLikelihood(first)
    );
}

export function openGazetteer(database: Database): Gazetteer {
  const townQuery = `
    SELECT id, name, kind, state_code AS stateCode, population, lon, lat
    FROM towns`;
  const selectTowns = database.prepare<[string], TownRow>(
    `${townQuery} WHERE name_key = ?`
  );
  const selectTownCompletions = database.prepare<object, TownRow>(`
    ${townQuery} WHERE name_key > @prefix AND name_key < @prefix || '~'
      AND population >= ${MIN_COMPLETED_POPULATION}`);
  // With min(), SQLite takes the other columns from the row of the minimum.
  const selectStreets = database.prepare<object, StreetRow>(`
    SELECT id, name, lon, lat FROM (
      SELECT *, min(pow((lon - @lon) * @lonScale, 2) + pow(lat - @lat, 2)) AS separation
      FROM streets
      WHERE name_key = @nameKey
        AND @direction IN ('', direction) AND @suffix IN ('', suffix)
      GROUP BY direction, suffix
    ) ORDER BY separation LIMIT ${MAX_STREET_NAMES}`);

  function selectTownsInState(words: string[]): TownRow[] {
    const state = splitTrailingState(words);
    if (!state) return [];
    return selectTowns
      .all(toNameKey(state.leadingWords))
      .filter(({ stateCode }) => stateCode === state.stateCode);
  }

  return {
    findTowns(words, center) {
      const rows = selectTowns.all(toNameKey(words));
      return rankTowns([...rows, ...selectTownsInState(words)], center);
    },

    completeTowns(words, center) {
      const prefix = toNameKey(words);
      if (prefix.length < MIN_COMPLETED_LENGTH) return [];
      return rankTowns(selectTownCompletions.all({ prefix }), center);
    },

    findStreets(words, center) {
      const { baseWords, direction, suffix } = parseStreetName(words);
      const [lon, lat] = center;
      const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
      const nameKey = baseWords.join('');
      return selectStreets
        .all({ nameKey, direction, suffix, lon, lat, lonScale })
        .map(street => ({
          place: { ...street, kind: 'Street' },
          distanceM: computeDistanceM(center, toLonLat(street)),
        }));
    },
  };
}

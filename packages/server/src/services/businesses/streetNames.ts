// Splits a US street name into its direction, base name and suffix.
import { getCanonicalWord } from './words';

export interface StreetName {
  /** "speedway" for East Speedway Boulevard. */
  baseWords: string[];
  /** Postal abbreviations, or empty strings. */
  direction: string;
  suffix: string;
}

/** Maps each word, and each abbreviation, to the abbreviation. */
function indexAbbreviations(
  table: Record<string, string>
): Map<string, string> {
  return new Map(
    Object.entries(table).flatMap(([word, abbreviation]) => [
      [word, abbreviation],
      [abbreviation, abbreviation],
    ])
  );
}

// prettier-ignore
const DIRECTIONS = indexAbbreviations({
  north: 'n', south: 's', east: 'e', west: 'w',
  northeast: 'ne', northwest: 'nw', southeast: 'se', southwest: 'sw',
});

// prettier-ignore
const SUFFIXES = indexAbbreviations({
  street: 'st', avenue: 'ave', av: 'ave', boulevard: 'blvd', road: 'rd', drive: 'dr',
  lane: 'ln', court: 'ct', place: 'pl', circle: 'cir', terrace: 'ter', trail: 'trl',
  parkway: 'pkwy', highway: 'hwy', freeway: 'fwy', expressway: 'expy', turnpike: 'tpke',
  square: 'sq', alley: 'aly', way: 'way', loop: 'loop', pike: 'pike',
});

export function isStreetSuffix(word: string): boolean {
  return SUFFIXES.has(word);
}

/** The base name keeps at least one word, as in "North Street". */
export function parseStreetName(words: string[]): StreetName {
  const baseWords = [...words];
  const takeWord = (index: 0 | -1, table: Map<string, string>): string => {
    const abbreviation = table.get(baseWords.at(index) ?? '');
    if (!abbreviation || baseWords.length === 1) return '';
    baseWords.splice(index, 1);
    return abbreviation;
  };
  const trailingDirection = takeWord(-1, DIRECTIONS);
  const suffix = takeWord(-1, SUFFIXES);
  const leadingDirection = takeWord(0, DIRECTIONS);
  return {
    baseWords: baseWords.map(getCanonicalWord),
    direction: leadingDirection || trailingDirection,
    suffix,
  };
}

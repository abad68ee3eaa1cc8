// Splits a US street name into its direction, base name and suffix.
import {
  DIRECTION_ABBREVIATIONS,
  STREET_TYPE_ABBREVIATIONS,
} from '@throughline/shared';
import { getCanonicalWord } from './words';

export interface StreetName {
  /** "speedway" for East Speedway Boulevard. */
  baseWords: string[];
  /** Postal abbreviations, or empty strings. */
  direction: string;
  suffix: string;
}

/** Maps each word, and each abbreviation, to the abbreviation, in lower case. */
function indexAbbreviations(
  table: Iterable<[string, string]>
): Map<string, string> {
  return new Map(
    [...table].flatMap(([word, abbreviation]) =>
      [word, abbreviation].map(
        text => [text.toLowerCase(), abbreviation.toLowerCase()] as const
      )
    )
  );
}

const DIRECTIONS = indexAbbreviations(DIRECTION_ABBREVIATIONS);
const SUFFIXES = indexAbbreviations([
  ...STREET_TYPE_ABBREVIATIONS,
  ['Av', 'Ave'],
]);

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

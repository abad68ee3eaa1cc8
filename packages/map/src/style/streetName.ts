// Abbreviates a street name as US signs do: "West River Road" is "W River Rd".
// It is an expression because labels are laid out in MapLibre's worker.
import {
  DIRECTION_ABBREVIATIONS,
  STREET_TYPE_ABBREVIATIONS,
} from '@throughline/shared';
import type { ExpressionSpecification } from 'maplibre-gl';
import { FEATURE_NAME } from './expressions';

const DIRECTIONS = Object.fromEntries(DIRECTION_ABBREVIATIONS);
const SUFFIXES = {
  ...DIRECTIONS,
  ...Object.fromEntries(STREET_TYPE_ABBREVIATIONS),
};

const WORDS: ExpressionSpecification = ['var', 'words'];
const WORD_COUNT: ExpressionSpecification = ['length', WORDS];
const LAST_INDEX: ExpressionSpecification = ['-', WORD_COUNT, 1];

function abbreviateWord(
  index: number | ExpressionSpecification,
  abbreviations: Record<string, string>
): ExpressionSpecification {
  const word: ExpressionSpecification = ['at', index, WORDS];
  return ['coalesce', ['get', word, ['literal', abbreviations]], word];
}

/** In a name of two words the direction is the name: "North Street". */
export const STREET_NAME: ExpressionSpecification = [
  'let',
  'words',
  ['split', FEATURE_NAME, ' '],
  [
    'case',
    ['<', WORD_COUNT, 2],
    FEATURE_NAME,
    ['==', WORD_COUNT, 2],
    ['concat', ['at', 0, WORDS], ' ', abbreviateWord(1, SUFFIXES)],
    [
      'concat',
      abbreviateWord(0, DIRECTIONS),
      ' ',
      ['join', ['slice', WORDS, 1, LAST_INDEX], ' '],
      ' ',
      abbreviateWord(LAST_INDEX, SUFFIXES),
    ],
  ],
];

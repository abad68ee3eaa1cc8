// `abbreviateStreetName` as a style expression, since labels are laid out in
// MapLibre's worker: "West River Road" is drawn as "W River Rd".
import {
  DIRECTION_ABBREVIATIONS,
  STREET_TYPE_ABBREVIATIONS,
} from '@throughline/shared';
import type { ExpressionSpecification as Expression } from 'maplibre-gl';
import { FEATURE_NAME } from './expressions';

const DIRECTIONS: Expression = [
  'literal',
  Object.fromEntries(DIRECTION_ABBREVIATIONS),
];
const STREET_TYPES: Expression = [
  'literal',
  Object.fromEntries(STREET_TYPE_ABBREVIATIONS),
];

const WORDS: Expression = ['var', 'words'];
const WORD_COUNT: Expression = ['length', WORDS];
const FIRST_WORD: Expression = ['at', 0, WORDS];
const LAST_WORD: Expression = ['at', ['-', WORD_COUNT, 1], WORDS];
const PENULTIMATE_WORD: Expression = ['at', ['-', WORD_COUNT, 2], WORDS];

function abbreviateWord(word: Expression, table: Expression): Expression {
  return ['coalesce', ['get', word, table], word];
}

function joinWords(...words: Expression[]): Expression {
  return ['concat', ...words.flatMap(word => [' ', word]).slice(1)];
}

export const STREET_NAME: Expression = [
  'let',
  'words',
  ['split', FEATURE_NAME, ' '],
  [
    'case',
    ['<', WORD_COUNT, 2],
    FEATURE_NAME,
    // "North Street": the direction is the name.
    ['all', ['==', WORD_COUNT, 2], ['has', LAST_WORD, STREET_TYPES]],
    joinWords(FIRST_WORD, abbreviateWord(LAST_WORD, STREET_TYPES)),
    // "East Broadway"
    ['==', WORD_COUNT, 2],
    joinWords(abbreviateWord(FIRST_WORD, DIRECTIONS), LAST_WORD),
    // "Rhode Island Avenue Northwest"
    ['has', LAST_WORD, DIRECTIONS],
    joinWords(
      ['join', ['slice', WORDS, 0, -2], ' '],
      abbreviateWord(PENULTIMATE_WORD, STREET_TYPES),
      abbreviateWord(LAST_WORD, DIRECTIONS)
    ),
    // "West River Road"
    joinWords(
      abbreviateWord(FIRST_WORD, DIRECTIONS),
      ['join', ['slice', WORDS, 1, -1], ' '],
      abbreviateWord(LAST_WORD, STREET_TYPES)
    ),
  ],
];

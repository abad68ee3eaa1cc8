// The FTS5 expression for each quality of match. A function here returns null
// when nothing can match at its quality.
import {
  CATEGORIES,
  CATEGORY_LABELS,
  type Category,
} from '@throughline/shared';
import {
  KIND_MARKER,
  listNameKeys,
  MAX_NAME_PREFIX_LENGTH,
  toCategoryTerm,
  toKindTerm,
  toNamePrefixTerm,
  toNameTerm,
  toStreetTerm,
  toWordPrefixTerm,
} from './terms';
import { listSingleEdits, type Vocabulary } from './vocabulary';
import { getCanonicalWord, removeStopWords } from './words';

const MIN_COMPLETED_KIND_LENGTH = 3;
const MAX_KIND_COMPLETIONS = 3;
/** A shorter text is one edit away from too many unrelated names. */
const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTED_LENGTH = 40;
const MAX_NAME_CORRECTIONS = 12;
const MAX_WORD_CORRECTIONS = 4;

/** A quoted term is a string to FTS5, even when it spells an operator. */
function matchAnyTerm(terms: string[]): string {
  return `(${[...new Set(terms)].map(term => `"${term}"`).join(' OR ')})`;
}

function matchAll(expressions: string[]): string {
  return `(${expressions.join(' AND ')})`;
}

/**
 * Replaces each kind term by its twin for `category`. "pizza" among gas stations
 * then reads the few that sell pizza instead of every pizzeria in the country.
 */
export function restrictKindsToCategory(
  expression: string,
  category: Category | undefined
): string {
  if (!category) return expression;
  return expression.replaceAll(
    KIND_MARKER,
    toCategoryTerm(category) + KIND_MARKER
  );
}

/** The category that `words` are the label of, which is what a chip sends. */
export function parseCategoryLabel(words: string[]): Category | undefined {
  const queryTerm = toKindTerm(words.join(''));
  return CATEGORIES.find(
    category =>
      toKindTerm(CATEGORY_LABELS[category].plural.toLowerCase()) === queryTerm
  );
}

export function matchCategory(category: Category): string {
  return matchAnyTerm([toCategoryTerm(category)]);
}

/** The whole name or brand, or nothing but words for the kind of place. */
export function matchExactly(words: string[]): string {
  const name = matchAnyTerm(listNameKeys(words).map(toNameTerm));
  const kind = matchAll(
    removeStopWords(words).map(word => matchAnyTerm([toKindTerm(word)]))
  );
  return `${name} OR ${kind}`;
}

export function matchNamePrefix(words: string[]): string {
  // "the h" starts "The Hut" more closely than it starts "Hub".
  const nameKeys = words[0] === 'the' ? [words.join('')] : listNameKeys(words);
  const prefix = matchAnyTerm(nameKeys.map(toNamePrefixTerm));
  if (words.join('').length <= MAX_NAME_PREFIX_LENGTH) return prefix;
  // The indexed prefix is shorter than the query, so the words check the rest.
  return matchAll([
    prefix,
    ...removeStopWords(words).map(word => matchAnyTerm(listNameTerms(word))),
  ]);
}

/** Words of the name and then the kind: "tucson airport", "shell station". */
export function matchNameAndKind(words: string[]): string | null {
  if (words.length < 2) return null;
  const nameWords = removeStopWords(words.slice(0, -1));
  return matchAll([
    ...nameWords.map(word => matchAnyTerm(listNameTerms(word))),
    matchAnyTerm([toKindTerm(words.at(-1)!)]),
  ]);
}

function listNameTerms(word: string): string[] {
  return [word, getCanonicalWord(word)].map(toWordPrefixTerm);
}

/** For each word, the terms of which one must match. */
function listWordTerms(words: string[], vocabulary: Vocabulary): string[][] {
  return words.map((word, index) => {
    const terms = [...listNameTerms(word), toKindTerm(word)];
    // A street only narrows a search, as in "starbucks on broadway".
    if (index > 0) terms.push(toStreetTerm(word));
    const isBeingTyped = index === words.length - 1;
    if (isBeingTyped && word.length >= MIN_COMPLETED_KIND_LENGTH) {
      terms.push(
        ...vocabulary.completeTerm(toKindTerm(word), MAX_KIND_COMPLETIONS)
      );
    }
    return terms;
  });
}

/** Each word, in any order, starts a word of the name or describes the place. */
export function matchWords(words: string[], vocabulary: Vocabulary): string {
  return matchAll(
    listWordTerms(removeStopWords(words), vocabulary).map(matchAnyTerm)
  );
}

function isCorrectable(text: string): boolean {
  return (
    text.length >= MIN_CORRECTED_LENGTH &&
    text.length <= MAX_CORRECTED_LENGTH &&
    /\D/.test(text)
  );
}

/** The whole name, but for one edit. */
export function matchNameWithTypo(
  words: string[],
  vocabulary: Vocabulary
): string | null {
  const nameKeys = listNameKeys(words);
  const corrections = vocabulary.filterTerms(
    nameKeys.filter(isCorrectable).flatMap(listSingleEdits).map(toNameTerm),
    MAX_NAME_CORRECTIONS
  );
  return corrections.length > 0 ? matchAnyTerm(corrections) : null;
}

/** As `matchWords`, with one edit to the word that the fewest places have. */
export function matchWordsWithTypo(
  words: string[],
  vocabulary: Vocabulary
): string | null {
  const queryWords = removeStopWords(words);
  const wordTerms = listWordTerms(queryWords, vocabulary);
  const placeCounts = wordTerms.map(terms =>
    Math.max(...terms.map(vocabulary.countPlaces))
  );
  const typoIndex = placeCounts.indexOf(Math.min(...placeCounts));
  const misspelledWord = queryWords[typoIndex]!;
  if (!isCorrectable(misspelledWord)) return null;

  const corrections = vocabulary.filterTerms(
    listSingleEdits(misspelledWord)
      .filter(edit => edit.length >= MIN_CORRECTED_LENGTH)
      .flatMap(edit => [toWordPrefixTerm(edit), toKindTerm(edit)]),
    MAX_WORD_CORRECTIONS
  );
  if (corrections.length === 0) return null;
  return matchAll(wordTerms.with(typoIndex, corrections).map(matchAnyTerm));
}

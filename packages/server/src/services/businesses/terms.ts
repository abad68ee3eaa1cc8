// The terms of the full-text index. Each prefix is a term of its own, because
// FTS5 can seek to a rowid range in a term but not in a `prefix*` query.
import type { Category } from '@throughline/shared';
import { parseStreetName } from './streetNames';
import type { PlaceRecord } from './types';
import { getCanonicalWord, splitWords, stemWord, toNameKey } from './words';

const MAX_WORD_PREFIX_LENGTH = 10;
export const MAX_NAME_PREFIX_LENGTH = 12;

/** The first characters that separate the types of term. */
export const TERM_MARKERS = '=^#@%';
export const KIND_MARKER = '#';

export const toNameTerm = (nameKey: string): string => `=${nameKey}`;
export const toNamePrefixTerm = (nameKey: string): string =>
  `^${nameKey.slice(0, MAX_NAME_PREFIX_LENGTH)}`;
export const toWordPrefixTerm = (word: string): string =>
  word.slice(0, MAX_WORD_PREFIX_LENGTH);
export const toKindTerm = (word: string): string =>
  KIND_MARKER + stemWord(getCanonicalWord(word));
export const toStreetTerm = (word: string): string =>
  `@${getCanonicalWord(word)}`;
export const toCategoryTerm = (category: Category): string => `%${category}`;

/** A name without spaces, as written and in its canonical form. */
export function listNameKeys(words: string[]): string[] {
  return [...new Set([words.join(''), toNameKey(words)])];
}

export function listTerms({ place, names, kindWords }: PlaceRecord): string[] {
  const terms = new Set(kindWords.map(toKindTerm));
  const addPrefixes = (term: string): void => {
    for (let end = 1; end <= term.length; end++) terms.add(term.slice(0, end));
  };

  for (const words of names.map(splitWords)) {
    for (const word of words) {
      addPrefixes(toWordPrefixTerm(word));
      terms.add(toWordPrefixTerm(getCanonicalWord(word)));
    }
    for (const nameKey of listNameKeys(words)) {
      addPrefixes(toNamePrefixTerm(nameKey));
      terms.add(toNameTerm(nameKey));
    }
  }
  if (place.category) {
    const categoryTerm = toCategoryTerm(place.category);
    terms.add(categoryTerm);
    for (const word of kindWords) terms.add(categoryTerm + toKindTerm(word));
  }
  if (place.address) {
    const street = splitWords(place.address.replace(/^\d\S*\s/, ''));
    for (const word of parseStreetName(street).baseWords) {
      terms.add(toStreetTerm(word));
    }
  }
  return [...terms];
}

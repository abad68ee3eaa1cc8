// Text normalization that the import and the queries share.
const CONNECTING_WORDS = new Set(['and', 'n', 'of', 'on', 'at']);

/** Words that are written in more than one way, with the form that is indexed. */
// prettier-ignore
const CANONICAL_WORDS = new Map(Object.entries({
  saint: 'st', mount: 'mt', fort: 'ft', doctor: 'dr', mister: 'mr', brothers: 'bros',
  company: 'co', barbecue: 'bbq', barbeque: 'bbq', theatre: 'theater', centre: 'center',
  grille: 'grill', doughnut: 'donut', doughnuts: 'donuts',
  one: '1', two: '2', three: '3', four: '4', five: '5', six: '6', seven: '7',
  eight: '8', nine: '9', ten: '10', eleven: '11', twelve: '12',
  first: '1st', second: '2nd', third: '3rd', fourth: '4th', fifth: '5th',
  sixth: '6th', seventh: '7th', eighth: '8th', ninth: '9th', tenth: '10th',
}));

/**
 * Lower-case words without accents or apostrophes. A word has only letters and
 * digits, so it can never be full-text query syntax.
 */
export function splitWords(text: string): string[] {
  return (
    text
      .replace(/['’‘`´ʻʼ™®]/g, '')
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .replace(/[&+]/g, ' and ')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export function getCanonicalWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? word;
}

/** Keeps a connecting word that starts a name, as in "AT&T", and a lone "the". */
export function removeStopWords(words: string[]): string[] {
  const remainingWords = words.filter(
    (word, index) =>
      word !== 'the' && (index === 0 || !CONNECTING_WORDS.has(word))
  );
  return remainingWords.length > 0 ? remainingWords : words;
}

/** Equal for "The Saint Louis Bar & Grille" and "st louis bar and grill". */
export function toNameKey(words: string[]): string {
  return removeStopWords(words).map(getCanonicalWord).join('');
}

/** The singular of a regular plural, applied to both sides of a comparison. */
export function stemWord(word: string): string {
  if (word.length <= 3) return word;
  return word
    .replace(/(ies|ie)$/, 'y')
    .replace(/(ch|sh|ss)es$/, '$1')
    .replace(/([^s])s$/, '$1');
}

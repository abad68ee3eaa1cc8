// Recognizes US addresses, and removes the parts that Nominatim cannot match.
import { splitTrailingState } from '../businesses/states';
import { isStreetSuffix } from '../businesses/streetNames';
import { splitWords } from '../businesses/words';

/** "120", "120B", "37-12" in Queens, or "N56W123" in Wisconsin; then a word. */
const HOUSE_NUMBER_PATTERN = /^(\d+[a-z]?(-\w+)?|([nsew]\d+){1,2})[\s,]+\S/i;
const ZIP_CODE_PATTERN = /\b\d{5}\b/;

const ZIP_EXTENSION_PATTERN = /\b(\d{5})(-\d{0,4}| ?\d{4})$/;
/** "120 1/2 Main St" is beside number 120, whereas "29 1/2 Road" is a street. */
const HALF_NUMBER_PATTERN = /^(\d+)( 1\/2| ?½)(?= \S+ \S)/;
const COUNTRY_PATTERN = /(,|(?<=\d{4})) ?(usa?|united states( of america)?)$/i;

const UNIT_DESIGNATOR =
  '(?:apartment|apt|suite|ste|unit|building|bldg|floor|room|rm|space|spc|lot|trlr)';
/** One letter or a value with a digit, which "Ste Genevieve" does not have. */
const UNIT_VALUE = String.raw`(?:[a-z]?-?\d[\w-]*|[a-z])\b`;
const UNIT_PATTERN = new RegExp(
  [
    String.raw`\b${UNIT_DESIGNATOR}(?:[\s.#]+|(?=\d))${UNIT_VALUE}`,
    String.raw`#\s*[\w-]*`,
    String.raw`\b\d+(?:st|nd|rd|th) (?:floor|fl)\b\.?`,
    // Florida's code is followed by a ZIP code, which has more digits.
    String.raw`\bfl\.? \d{1,2}\b`,
    String.raw`\b${UNIT_DESIGNATOR}\.?$`,
  ].join('|'),
  'gi'
);

export function hasHouseNumber(query: string): boolean {
  return HOUSE_NUMBER_PATTERN.test(query);
}

export function isZipCode(word: string): boolean {
  return ZIP_CODE_PATTERN.test(word);
}

/** Whether `query` has a house number, a ZIP code or a street suffix. */
export function isAddressLike(query: string): boolean {
  return (
    hasHouseNumber(query) ||
    ZIP_CODE_PATTERN.test(query) ||
    splitWords(query).slice(1).some(isStreetSuffix)
  );
}

/** Removes the unit, a half number, the ZIP+4 extension and the country. */
export function normalizeAddress(query: string): string {
  const singleLine = query
    .replace(/[\r\n]+/g, ', ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(COUNTRY_PATTERN, '')
    .replace(ZIP_EXTENSION_PATTERN, '$1')
    .replace(HALF_NUMBER_PATTERN, '$1');
  const withoutUnit = singleLine.replace(UNIT_PATTERN, ' ');
  const parts = withoutUnit.split(',').map(part => part.trim());
  const address = parts.filter(Boolean).join(', ').replace(/ +/g, ' ');
  // Without a house number, "Suite 16" is a name.
  return hasHouseNumber(address) ? address : singleLine;
}

/**
 * A shorter form of an address that ends with a state, for data in which the
 * state is missing or the town differs from the postal one. With a ZIP code it
 * is the street and the ZIP code; without, it is all but the state.
 */
export function relaxAddress(
  address: string
): { query: string; stateCode: string } | undefined {
  if (!hasHouseNumber(address)) return undefined;
  const [, head = '', zipCode] = /^(.*?)[ ,]*(\d{5})?$/.exec(address) ?? [];
  const state = splitTrailingState(head.split(/[ ,]+/));
  if (!state) return undefined;

  const withoutState = state.leadingWords.join(' ');
  const street = head.includes(',') ? head.split(',')[0] : withoutState;
  return {
    query: zipCode ? `${street}, ${zipCode}` : withoutState,
    stateCode: state.stateCode,
  };
}

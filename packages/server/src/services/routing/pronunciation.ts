// Spells out street names, route numbers and exit numbers as a US driver says
// them, so that the result does not depend on the phone's speech engine.
import {
  DIRECTION_ABBREVIATIONS,
  parseRoadRef,
  splitStreetName,
  STREET_TYPE_ABBREVIATIONS,
  US_STATE_NAMES,
  type RoadRef,
} from '@throughline/shared';
import numberToWords from 'number-to-words';

const SPOKEN_PREFIXES: Readonly<Record<string, string>> = {
  ...US_STATE_NAMES,
  I: 'Interstate',
  US: 'U S',
  DC: 'D C',
  SR: 'State Route',
  SH: 'State Highway',
  CR: 'County Road',
  FM: 'F M',
  RM: 'R M',
  FR: 'Forest Road',
  BIA: 'B I A',
  Hwy: 'Highway',
};

const DIRECTION_WORDS = invertMap(DIRECTION_ABBREVIATIONS);

const EXPANSIONS = new Map([
  ...invertMap(STREET_TYPE_ABBREVIATIONS),
  ...Object.entries({
    AFB: 'Air Force Base',
    Av: 'Avenue',
    Brg: 'Bridge',
    Ctr: 'Center',
    EB: 'eastbound',
    Ext: 'Extension',
    Ft: 'Fort',
    Hts: 'Heights',
    Intl: 'International',
    Jct: 'Junction',
    Jr: 'Junior',
    MLK: 'Martin Luther King',
    Mt: 'Mount',
    Mtn: 'Mountain',
    Natl: 'National',
    NB: 'northbound',
    Pky: 'Parkway',
    Pt: 'Point',
    Rte: 'Route',
    SB: 'southbound',
    Sr: 'Senior',
    Ste: 'Sainte',
    Tpk: 'Turnpike',
    Univ: 'University',
    US: 'U S',
    WB: 'westbound',
    Wy: 'Way',
    Xing: 'Crossing',
    '&': 'and',
  }),
]);

/** Abbreviations that are a title before a name and a street type after one. */
const TITLES = new Map([
  ['St', 'Saint'],
  ['Dr', 'Doctor'],
]);

/** Words that follow a street type: "Main St Bridge", "Lake Dr Ext". */
const STREET_SUFFIX_PATTERN =
  /^(Bridge|Brg|Bypass|Byp|Connector|Exit|Expressway|Expy|Ext|Extension|Ramp|Tunnel|Viaduct)$/;

const NUMBER_WITH_LETTERS_PATTERN = /^\d{1,4}[A-Z]{0,2}$/;

function invertMap(map: ReadonlyMap<string, string>): Map<string, string> {
  return new Map([...map].map(([key, value]) => [value, key]));
}

/** Reads digits in pairs: "one oh one", "two eighty", "nineteen sixty". */
function pronounceNumber(value: number): string {
  if (value < 100 || value % 1000 === 0 || value > 9999) {
    return numberToWords.toWords(value);
  }
  const leadingPair = numberToWords.toWords(Math.floor(value / 100));
  const lastPair = value % 100;
  if (lastPair === 0) return `${leadingPair} hundred`;
  return `${leadingPair} ${lastPair < 10 ? 'oh ' : ''}${numberToWords.toWords(lastPair)}`;
}

/** A route or exit number: "137B" becomes "one thirty-seven B". */
export function pronounceDesignation(designation: string): string {
  return (designation.match(/\d{1,6}|[A-Za-z]/g) ?? [])
    .map(part =>
      /\d/.test(part) ? pronounceNumber(Number(part)) : part.toUpperCase()
    )
    .join(' ');
}

export function pronounceRoadRef({
  prefix,
  number,
  qualifier,
  direction,
}: RoadRef): string {
  return [
    SPOKEN_PREFIXES[prefix] ?? prefix,
    pronounceDesignation(number),
    qualifier,
    direction,
  ]
    .filter(Boolean)
    .join(' ');
}

/** A street or town: "N St. Charles St" becomes "North Saint Charles Street". */
export function pronounceName(name: string): string {
  return name
    .split(/\s*\/\s*(?=\D)/)
    .map(pronounceSingleName)
    .join(', ');
}

function pronounceSingleName(name: string): string {
  const { leadingDirection, words, trailingDirection } = splitStreetName(
    name.replace(/[.,()]/g, '')
  );
  const pronounceDirection = (word = ''): string =>
    DIRECTION_WORDS.get(word) ?? word;
  return [
    pronounceDirection(leadingDirection),
    pronounceWords(words),
    pronounceDirection(trailingDirection),
  ]
    .join(' ')
    .trim();
}

function pronounceWords(words: string[]): string {
  const spokenWords: string[] = [];
  for (const [index, word] of words.entries()) {
    // A name can end in a route number: "Old US 80".
    const ref = parseRoadRef(words.slice(index).join(' '));
    if (ref) return [...spokenWords, pronounceRoadRef(ref)].join(' ');
    spokenWords.push(pronounceWord(word, words[index - 1], words[index + 1]));
  }
  return spokenWords.join(' ');
}

function pronounceWord(
  word: string,
  previousWord?: string,
  nextWord?: string
): string {
  if (NUMBER_WITH_LETTERS_PATTERN.test(word)) return pronounceDesignation(word);
  const precedesName =
    nextWord !== undefined &&
    /^[A-Z]/.test(nextWord) &&
    (previousWord === undefined ||
      !(STREET_SUFFIX_PATTERN.test(nextWord) || /^\d/.test(previousWord)));
  return (
    (precedesName ? TITLES.get(word) : undefined) ??
    EXPANSIONS.get(word) ??
    word
  );
}

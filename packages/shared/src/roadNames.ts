// Street names in the abbreviations of US street signs.

/** Street types and their USPS abbreviations. */
export const STREET_TYPE_ABBREVIATIONS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    Alley: 'Aly',
    Avenue: 'Ave',
    Boulevard: 'Blvd',
    Bypass: 'Byp',
    Causeway: 'Cswy',
    Circle: 'Cir',
    Court: 'Ct',
    Cove: 'Cv',
    Drive: 'Dr',
    Expressway: 'Expy',
    Freeway: 'Fwy',
    Highway: 'Hwy',
    Lane: 'Ln',
    Loop: 'Loop',
    Parkway: 'Pkwy',
    Pike: 'Pike',
    Place: 'Pl',
    Plaza: 'Plz',
    Road: 'Rd',
    Square: 'Sq',
    Street: 'St',
    Terrace: 'Ter',
    Trail: 'Trl',
    Turnpike: 'Tpke',
    Way: 'Way',
  })
);

export const DIRECTION_ABBREVIATIONS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    North: 'N',
    South: 'S',
    East: 'E',
    West: 'W',
    Northeast: 'NE',
    Northwest: 'NW',
    Southeast: 'SE',
    Southwest: 'SW',
  })
);

const STREET_TYPES = new Set([...STREET_TYPE_ABBREVIATIONS].flat());
const DIRECTIONS = new Set([...DIRECTION_ABBREVIATIONS].flat());

/** "350", "12B" or "12–14", before at least two more words. */
const HOUSE_NUMBER_PATTERN = /^(\d+[A-Z]?(?:[-–]\d+)?) (\S+ .+)$/;

export interface StreetNameParts {
  leadingDirection?: string;
  /** The words between the directions, including the street type. */
  words: string[];
  trailingDirection?: string;
}

/** Whether `word` is a street type, in full or abbreviated. */
export function isStreetType(word: string): boolean {
  return STREET_TYPES.has(word);
}

/**
 * Separates the directions from a name. A direction word that is the name
 * itself, as in "North Street", "E Street" and "Avenue N", stays in `words`.
 */
export function splitStreetName(name: string): StreetNameParts {
  const words = name.trim().split(/\s+/);
  const hasNameWord = (candidates: string[]): boolean =>
    candidates.length > 1 || !candidates.every(isStreetType);

  const trailingDirection =
    DIRECTIONS.has(words[words.length - 1]!) && hasNameWord(words.slice(0, -1))
      ? words.pop()
      : undefined;
  const leadingDirection =
    DIRECTIONS.has(words[0]!) && hasNameWord(words.slice(1))
      ? words.shift()
      : undefined;
  return { leadingDirection, words, trailingDirection };
}

/** "West River Road" becomes "W River Rd", also after a house number. */
export function abbreviateStreetName(text: string): string {
  const [, houseNumber = '', name = text] =
    HOUSE_NUMBER_PATTERN.exec(text) ?? [];
  const { leadingDirection, words, trailingDirection } = splitStreetName(name);
  const abbreviateDirection = (word = ''): string =>
    DIRECTION_ABBREVIATIONS.get(word) ?? word;
  const abbreviatedWords = words.map((word, index) =>
    index > 0 && index === words.length - 1
      ? (STREET_TYPE_ABBREVIATIONS.get(word) ?? word)
      : word
  );
  return [
    houseNumber,
    abbreviateDirection(leadingDirection),
    ...abbreviatedWords,
    abbreviateDirection(trailingDirection),
  ]
    .filter(Boolean)
    .join(' ');
}

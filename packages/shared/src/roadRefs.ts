// Route numbers such as "I 10" and "AZ-77": parsing and display form.
import { US_STATE_NAMES } from './usStates';

/** Selects the shape of the shield. */
export type RoadNetwork = 'interstate' | 'us' | 'state' | 'county' | 'other';

export interface RoadRef {
  network: RoadNetwork;
  /** "I", "US", a state's postal code, "SR", "CR", "FM", "Loop" and so on. */
  prefix: string;
  /** The text on the shield: "10", "35E", "A1A". */
  number: string;
  /** "Business", "Alternate", "Truck" and so on. */
  qualifier?: string;
  /** "North", "South", "East" or "West". */
  direction?: string;
}

/** A prefix, its network, and its other spellings in OpenStreetMap. */
const PREFIX_TABLE: [string, RoadNetwork, ...string[]][] = [
  ['I', 'interstate', 'IH', 'Interstate'],
  [
    'US',
    'us',
    'U.S.',
    'US Highway',
    'US Hwy',
    'US Route',
    'U.S. Highway',
    'U.S. Route',
  ],
  ['SR', 'state', 'State Route'],
  ['SH', 'state', 'STH', 'State Highway'],
  ['M', 'state', 'MI'],
  ['K', 'state', 'KS'],
  ['FM', 'state'],
  ['RM', 'state'],
  ['Loop', 'state', 'SL'],
  ['Spur', 'state'],
  [
    'CR',
    'county',
    'Co',
    'CH',
    'CTH',
    'CSAH',
    'Co Rd',
    'County Road',
    'County Route',
  ],
  ['FR', 'other', 'FS', 'NF', 'NFSR'],
  ['BIA', 'other'],
  ['Hwy', 'other', 'Highway'],
  ['Route', 'other', 'Rte', 'Rt'],
];

const PREFIXES = new Map<string, Pick<RoadRef, 'network' | 'prefix'>>([
  ...Object.keys(US_STATE_NAMES).map(
    code => [code, { network: 'state', prefix: code }] as const
  ),
  ...PREFIX_TABLE.flatMap(([prefix, network, ...spellings]) =>
    [prefix, ...spellings].map(text => [text, { network, prefix }] as const)
  ),
]);

const QUALIFIERS = new Map(
  Object.entries({
    alt: 'Alternate',
    alternate: 'Alternate',
    bl: 'Business',
    bus: 'Business',
    business: 'Business',
    byp: 'Bypass',
    bypass: 'Bypass',
    conn: 'Connector',
    connector: 'Connector',
    expr: 'Express',
    express: 'Express',
    hist: 'Historic',
    historic: 'Historic',
    local: 'Local',
    loop: 'Loop',
    scenic: 'Scenic',
    spur: 'Spur',
    toll: 'Toll',
    truck: 'Truck',
  })
);

const DIRECTIONS = new Map(
  ['North', 'South', 'East', 'West'].flatMap(direction => [
    [direction.toLowerCase(), direction],
    [direction.charAt(0).toLowerCase(), direction],
  ])
);

const NUMBERED_REF_PATTERN =
  /^([A-Za-z. ]+?)[ -]?((?:\b[A-Z]-?)?\d{1,4}[A-Z]{0,2})(?: (.+))?$/;
/** Missouri's and Wisconsin's lettered roads: "MO AA", "CTH K". */
const LETTERED_REF_PATTERN = /^(MO|SR|CR|CTH)[ -]([A-Z]{1,3})(?: (.+))?$/;

/** Reads OpenStreetMap's form and the display form; null for other text. */
export function parseRoadRef(text: string): RoadRef | null {
  const trimmedText = text.trim();
  const [, prefixText = '', number = '', suffix] =
    NUMBERED_REF_PATTERN.exec(trimmedText) ??
    LETTERED_REF_PATTERN.exec(trimmedText) ??
    [];
  const prefix = PREFIXES.get(prefixText);
  if (!prefix) return null;

  const ref: RoadRef = { ...prefix, number };
  for (const word of suffix?.toLowerCase().split(' ') ?? []) {
    if (DIRECTIONS.has(word)) ref.direction = DIRECTIONS.get(word);
    else if (QUALIFIERS.has(word)) ref.qualifier ??= QUALIFIERS.get(word);
    else return null;
  }
  return ref;
}

/** The route numbers of a semicolon-separated `ref` tag, in order. */
export function parseRoadRefs(text: string): RoadRef[] {
  return text.split(';').flatMap(part => parseRoadRef(part) ?? []);
}

/** "I-10 East", "US-1 Business", "Loop 375". */
export function formatRoadRef({
  prefix,
  number,
  qualifier,
  direction,
}: RoadRef): string {
  const separator = prefix === prefix.toUpperCase() ? '-' : ' ';
  return [`${prefix}${separator}${number}`, qualifier, direction]
    .filter(Boolean)
    .join(' ');
}

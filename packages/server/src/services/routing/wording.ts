// Words a step for the screen and for speech, on osrm-text-instructions' templates.
import {
  abbreviateStreetName,
  formatRoadRef,
  isStreetType,
  type RoadRef,
  type Step,
} from '@throughline/shared';
import numberToWords from 'number-to-words';
import createCompiler from 'osrm-text-instructions';
import type { OsrmStep } from './osrmResponse';
import {
  pronounceDesignation,
  pronounceName,
  pronounceRoadRef,
} from './pronunciation';
import { isSameRoute, type Signage } from './signage';

export interface StepContext {
  step: OsrmStep;
  signage: Signage;
  previousSignage?: Signage;
  /** Whether an `arrive` step is the stop's rather than the destination's. */
  isStop: boolean;
}

/** How the variable parts of an instruction are written in one medium. */
interface TextStyle {
  formatStreet(name: string): string;
  formatDestination(name: string): string;
  formatRef(ref: RoadRef): string;
  formatExits(exitNumbers: string[]): string;
  formatOrdinal(value: number): string;
  joinNameAndRef(name: string, ref: string): string;
}

const DISPLAY_STYLE: TextStyle = {
  formatStreet: abbreviateStreetName,
  formatDestination: abbreviateDestination,
  formatRef: formatRoadRef,
  formatExits: exitNumbers => exitNumbers.join('/'),
  formatOrdinal: numberToWords.toOrdinal,
  joinNameAndRef: (name, ref) => `${name} (${ref})`,
};

const SPOKEN_STYLE: TextStyle = {
  formatStreet: pronounceName,
  formatDestination: pronounceName,
  formatRef: pronounceRoadRef,
  formatExits: exitNumbers =>
    exitNumbers.map(pronounceDesignation).join(' and '),
  formatOrdinal: numberToWords.toWordsOrdinal,
  joinNameAndRef: (name, ref) => `${name}, ${ref}`,
};

/** OSRM may add types, and asks clients to treat an unknown one as a turn. */
const TEMPLATE_TYPES = new Set([
  'continue',
  'depart',
  'end of road',
  'exit rotary',
  'exit roundabout',
  'fork',
  'merge',
  'new name',
  'notification',
  'off ramp',
  'on ramp',
  'rotary',
  'roundabout',
  'roundabout turn',
  'turn',
]);

const compiler = createCompiler('v5');

/** Abbreviates a street on a guide sign, and leaves "South Tucson" whole. */
export function abbreviateDestination(name: string): string {
  return name.split(' ').some(isStreetType) ? abbreviateStreetName(name) : name;
}

export function composeWording(
  context: StepContext
): Pick<
  Step,
  | 'instruction'
  | 'spokenInstruction'
  | 'spokenAction'
  | 'street'
  | 'spokenStreet'
> {
  const { signage } = context;
  const unnamedSignage = {
    ...signage,
    name: '',
    refs: [],
    destinationRefs: [],
    destinationNames: [],
  };
  return {
    instruction: composeInstruction(context, DISPLAY_STYLE),
    spokenInstruction: composeInstruction(context, SPOKEN_STYLE),
    spokenAction: composeInstruction(
      { ...context, signage: unnamedSignage },
      SPOKEN_STYLE
    ),
    street: formatRoad(signage, DISPLAY_STYLE),
    spokenStreet: formatRoad(signage, SPOKEN_STYLE),
  };
}

function composeInstruction(context: StepContext, style: TextStyle): string {
  const { step, signage } = context;
  const { type, exit } = step.maneuver;
  if (type === 'arrive') return composeArrival(context);

  const tokens: Record<string, string> = {
    way_name: formatRoadWithNewRef(context, style),
    destination: formatGuideSign(signage, style),
    exit: style.formatExits(signage.exitNumbers),
    exit_number: exit ? style.formatOrdinal(exit) : '',
  };
  const maneuver = selectTemplate(step);
  const instruction = compiler
    .compile(
      'en',
      {
        maneuver,
        mode: step.mode,
        driving_side: step.driving_side,
        name: tokens.way_name,
        destinations: tokens.destination,
        exits: maneuver.type === 'off ramp' ? tokens.exit : undefined,
      },
      { formatToken: (token, value) => tokens[token] ?? value }
    )
    .replace(' towards ', ' toward ')
    .replace(/^Continue (left|right)/, 'Bear $1');

  if (maneuver.type === 'roundabout turn') {
    return `At the roundabout, ${instruction.charAt(0).toLowerCase()}${instruction.slice(1)}`;
  }
  return staysOnRoad(context) &&
    /^(fork|turn|end of road)$/.test(maneuver.type) &&
    maneuver.modifier !== 'uturn'
    ? instruction.replace(' onto ', ' to stay on ')
    : instruction;
}

/** Replaces the templates that a US driver would find odd. */
function selectTemplate({ maneuver, exits }: OsrmStep): OsrmStep['maneuver'] {
  const { type, modifier = 'straight' } = maneuver;
  if (!TEMPLATE_TYPES.has(type)) return { ...maneuver, type: 'turn', modifier };
  // A numbered fork is signed as an exit.
  if (type === 'fork' && exits) return { type: 'off ramp', modifier };
  // A bend in the road needs no "Continue slightly left".
  const isBend =
    (type === 'new name' || type === 'notification') &&
    modifier.startsWith('slight');
  // Merging has one possible side.
  if (isBend || type === 'merge') return { type, modifier: 'straight' };
  // "Continue straight", rather than "Go straight" or "Keep straight".
  if ((type === 'turn' || type === 'fork') && modifier === 'straight') {
    return { type: 'end of road', modifier };
  }
  // "Make a sharp left", rather than "Turn sharp left".
  if (type === 'end of road' && modifier.includes(' '))
    return { type: 'turn', modifier };
  return { ...maneuver, modifier };
}

/** The library words an arrival in the past tense, which suits no step list. */
function composeArrival({ step, isStop }: StepContext): string {
  const target = isStop ? 'stop' : 'destination';
  const side = step.maneuver.modifier?.match(/left|right/)?.[0];
  return side ? `Your ${target} is on the ${side}` : `Arrive at your ${target}`;
}

function formatRoad({ name, refs: [ref] }: Signage, style: TextStyle): string {
  if (name) return style.formatStreet(name);
  return ref ? style.formatRef(ref) : '';
}

/** A named road's number is given once, where the route joins it. */
function formatRoadWithNewRef(
  { signage, previousSignage }: StepContext,
  style: TextStyle
): string {
  const road = formatRoad(signage, style);
  const [ref] = signage.refs;
  return signage.name && ref && !hasRef(previousSignage, ref)
    ? style.joinNameAndRef(road, style.formatRef(ref))
    : road;
}

function formatGuideSign(
  { destinationRefs: [ref], destinationNames: [name] }: Signage,
  style: TextStyle
): string {
  return [ref && style.formatRef(ref), name && style.formatDestination(name)]
    .filter(Boolean)
    .join(', ');
}

function hasRef(signage: Signage | undefined, ref: RoadRef): boolean {
  return signage?.refs.some(other => isSameRoute(ref, other)) ?? false;
}

function staysOnRoad({ signage, previousSignage }: StepContext): boolean {
  if (signage.name) return signage.name === previousSignage?.name;
  const [ref] = signage.refs;
  return ref !== undefined && hasRef(previousSignage, ref);
}

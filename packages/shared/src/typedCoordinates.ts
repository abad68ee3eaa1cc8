// Coordinates as people type or paste them, in decimal or sexagesimal degrees.
import { coordinatesSchema, type Coordinates } from './geometry';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
/** Degrees with optional minutes and seconds: `32.2`, `32°13.3'`, `32°13'21"`. */
const ANGLE = String.raw`[-+]?${NUMBER}(?:\s*°(?:\s*${NUMBER}\s*'(?:\s*${NUMBER}\s*"?)?)?)?`;
/** Beside a hemisphere letter, the unit symbols may be omitted: `32 13 21 N`. */
const UNSIGNED_ANGLE = String.raw`${NUMBER}(?:[\s°:']+${NUMBER}){0,2}[\s°'"]*`;

/** Each pattern captures the two components. */
const PAIR_PATTERNS = [
  String.raw`(${ANGLE})\s*[\s,;/]\s*(${ANGLE})`,
  String.raw`(${UNSIGNED_ANGLE}[NSEW])[\s,;/]*(${UNSIGNED_ANGLE}[NSEW])`,
  String.raw`([NSEW]\s*${UNSIGNED_ANGLE})[,;/]?\s*([NSEW]\s*${UNSIGNED_ANGLE})`,
].map(source => new RegExp(`^${source}$`));

/** Replaces typographic symbols and removes brackets and axis labels. */
function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/^\s*[([]|[)\]]\s*$/g, '')
    .replace(/^\s*LAT\w*[:=\s]+(.+?)(?:LON|LNG)\w*[:=\s]+/, '$1')
    .replace(/\s+/g, ' ')
    .trim();
}

/** NaN when the minutes or seconds are out of range. */
function parseDegrees(component: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = component
    .match(/[\d.]+/g)!
    .map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  const sign = /[-SW]/.test(component) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/** Null for any other text, which the caller searches for instead. */
export function parseTypedCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeSymbols(text);
  // Two integers, as in "7 11" or "12 N 34 W", are part of a name or address.
  if (!/[.°]|\d[ :]\d+[ :]\d/.test(normalizedText)) return null;

  const match = PAIR_PATTERNS.map(pattern => pattern.exec(normalizedText)).find(
    Boolean
  );
  if (!match) return null;

  const [, first = '', second = ''] = match;
  // GeoJSON order is recognizable where the first value cannot be a latitude.
  const isLongitudeFirst = /[EW]/.test(first) || parseDegrees(first) < -90;
  const [latitude, longitude] = isLongitudeFirst
    ? [second, first]
    : [first, second];
  if (/[EW]/.test(latitude) || /[NS]/.test(longitude)) return null;

  return (
    coordinatesSchema.safeParse({
      lat: parseDegrees(latitude),
      lon: parseDegrees(longitude),
    }).data ?? null
  );
}

// Builds and parses the links that open the app or the link page.
import { MAX_QUERY_LENGTH } from './api';
import { COORDINATE_DECIMALS } from './formatting';
import { coordinatesSchema, type Coordinates, type LonLat } from './geometry';
import { MAX_LABEL_LENGTH } from './route';

export const APP_LINK_SCHEME = 'throughline';

export type LabeledCoordinates = Coordinates & { label?: string };
export type SharedLink =
  { type: 'route'; id: string } | ({ type: 'pin' } & LabeledCoordinates);
export type DeepLink =
  SharedLink | { type: 'search'; query: string; center?: LonLat };

/**
 * The grammar of RFC 3986, appendix B, with a required scheme. React Native's
 * `URL` loses the host and the path of a custom scheme.
 */
const URI_PATTERN =
  /^([^:/?#]+):(?:\/\/([^/?#]*))?([^?#]*)(?:\?([^#]*))?(?:#([^]*))?$/;

/** Characters of the surrounding sentence that a messaging app includes. */
const TRAILING_PUNCTUATION = new Set('.,;:!?)]}>\'"*’”… ');

const DECIMAL = String.raw`[-+]?\d+(?:\.\d+)?`;
const COORDINATES = String.raw`\s*(${DECIMAL})\s*,\s*(${DECIMAL})\s*`;
const PIN_FRAGMENT_PATTERN = new RegExp(`^${COORDINATES}(?:,([^]*))?$`);
/** `lat,lon`, then an altitude, RFC 5870 parameters or a label. */
const GEO_POINT_PATTERN = new RegExp(
  String.raw`^${COORDINATES}(?:,${DECIMAL})?(?:;[^(]*)?(?:\(([^]*)\))?[\s.]*$`
);

export function buildRouteLink(serverUrl: string, id: string): string {
  return `${serverUrl.replace(/\/$/, '')}/${formatPath({ type: 'route', id })}`;
}

/** The coordinates are in the fragment, which a browser does not send. */
export function buildCoordinatesLink(
  serverUrl: string,
  pin: LabeledCoordinates
): string {
  return `${serverUrl.replace(/\/$/, '')}/${formatPath({ ...pin, type: 'pin' })}`;
}

/** The form of `link` that opens the installed app from a web page. */
export function buildAppLink(link: SharedLink): string {
  return `${APP_LINK_SCHEME}://${formatPath(link)}`;
}

/**
 * Returns null for a URL that names no route, pin or search. A route id is not
 * validated further than its path segment: the server decides if it is known.
 */
export function parseDeepLink(url: string): DeepLink | null {
  const match = URI_PATTERN.exec(url.trim());
  if (!match) return null;
  const [, scheme = '', host = '', path = '', query = '', fragment = ''] =
    match;

  switch (scheme.toLowerCase()) {
    case 'http':
    case 'https':
      return parseSharedLink(path, fragment);
    case APP_LINK_SCHEME:
      return parseSharedLink(`${host}/${path}`, fragment);
    case 'geo':
      return parseGeoUri(host + path, query);
    default:
      return null;
  }
}

function formatPath(link: SharedLink): string {
  if (link.type === 'route') return `r/${link.id}`;
  const fields = [link.lat, link.lon].map(degrees =>
    degrees.toFixed(COORDINATE_DECIMALS)
  );
  const label = normalizeText(link.label ?? '', MAX_LABEL_LENGTH);
  if (label) fields.push(encodeLabel(label));
  return `p#${fields.join(',')}`;
}

/** Also escapes the punctuation that the parser removes from a link's end. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replace(
    /[.!'()*]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`
  );
}

function parseSharedLink(path: string, fragment: string): SharedLink | null {
  const [kind, idSegment = ''] = path.split('/').filter(Boolean);
  if (kind === 'r') {
    const id = /^[0-9A-Za-z]+/.exec(idSegment)?.[0];
    return id ? { type: 'route', id } : null;
  }
  if (kind !== 'p') return null;

  // Some apps append tracking parameters after the fragment.
  const [encodedPin = ''] = fragment.split(/[?&#]/);
  return parsePin(
    PIN_FRAGMENT_PATTERN,
    decodePercentEscapes(removeTrailingPunctuation(encodedPin))
  );
}

function parseGeoUri(path: string, query: string): DeepLink | null {
  const pathPin = parsePin(GEO_POINT_PATTERN, decodePercentEscapes(path));
  // Android documents `0,0` as the placeholder for an absent position.
  const pin = pathPin && (pathPin.lat || pathPin.lon) ? pathPin : null;

  const encodedText = /(?:^|[&?])q=([^&]*)/.exec(query)?.[1] ?? '';
  const text = decodePercentEscapes(encodedText.replace(/\+/g, ' ')).trim();
  if (!text) return pin;
  if (GEO_POINT_PATTERN.test(text)) return parsePin(GEO_POINT_PATTERN, text);

  const addressLines = text.split(/[\r\n]+/).map(line => line.trim());
  return {
    type: 'search',
    query: normalizeText(addressLines.join(', '), MAX_QUERY_LENGTH),
    ...(pin && { center: [pin.lon, pin.lat] }),
  };
}

/** `pattern` captures the latitude, the longitude and an optional label. */
function parsePin(
  pattern: RegExp,
  text: string
): Extract<SharedLink, { type: 'pin' }> | null {
  const [, lat, lon, rawLabel = ''] = pattern.exec(text) ?? [];
  const coordinates = coordinatesSchema.safeParse({
    lat: Number(lat),
    lon: Number(lon),
  }).data;
  if (!coordinates) return null;
  const label = normalizeText(rawLabel, MAX_LABEL_LENGTH);
  return { type: 'pin', ...coordinates, ...(label ? { label } : {}) };
}

function removeTrailingPunctuation(text: string): string {
  let length = text.length;
  while (TRAILING_PUNCTUATION.has(text.charAt(length - 1))) length--;
  return text.slice(0, length);
}

/** A sequence that is not valid UTF-8, and a lone `%`, stay as written. */
function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[0-9a-f]{2})+/gi, sequence => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      return sequence;
    }
  });
}

/** One trimmed line of at most `maxLength` code units, with no lone surrogate. */
export function normalizeText(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim().slice(0, maxLength);
  return Array.from(line)
    .filter(codePoint => !/^[\uD800-\uDFFF]$/.test(codePoint))
    .join('')
    .trim();
}

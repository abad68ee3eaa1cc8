import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildAppLink,
  buildCoordinatesLink,
  buildRouteLink,
  parseDeepLink,
} from './links';

const SERVER_URL = 'https://maps.example.com';
const SEED = { seed: 7 };

const routeIds = fc.stringMatching(/^[0-9A-Za-z]{10}$/);
const labels = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 12 })
  .map(text => text.replace(/\s+/g, ' ').trim())
  .filter(Boolean);
const pins = fc.record(
  {
    lat: fc.integer({ min: -9e6, max: 9e6 }).map(units => units / 1e5),
    lon: fc.integer({ min: -18e6, max: 18e6 }).map(units => units / 1e5),
    label: labels,
  },
  { requiredKeys: ['lat', 'lon'] }
);
const suffixes = fc.constantFrom(
  '',
  '.',
  ').',
  '!?',
  ',',
  '”',
  '\n',
  '?utm_source=sms&utm_medium=a@b',
  '&fbclid=IwAR0'
);

describe('route links', () => {
  it('joins a server URL that ends in a slash', () => {
    expect(buildRouteLink(`${SERVER_URL}/`, 'aB3dE5gH7j')).toBe(
      `${SERVER_URL}/r/aB3dE5gH7j`
    );
  });

  it('parses to the same id with any appended suffix', () => {
    fc.assert(
      fc.property(routeIds, suffixes, (id, suffix) => {
        expect(parseDeepLink(buildRouteLink(SERVER_URL, id) + suffix)).toEqual({
          type: 'route',
          id,
        });
      }),
      SEED
    );
  });

  it.each([
    'throughline://r/aB3dE5gH7j',
    'throughline:///r/aB3dE5gH7j',
    'HTTPS://maps.example.com/r/aB3dE5gH7j/',
    'https://maps.example.com/r/aB3dE5gH7j%E2%80%9D',
  ])('parses %s', url => {
    expect(parseDeepLink(url)).toEqual({ type: 'route', id: 'aB3dE5gH7j' });
  });
});

describe('coordinates links', () => {
  it('puts coordinates of 5 decimals and the label in the fragment', () => {
    const pin = { lat: 32.2122349, lon: -110.968976, label: 'Cafe Desta' };
    expect(buildCoordinatesLink(SERVER_URL, pin)).toBe(
      `${SERVER_URL}/p#32.21223,-110.96898,Cafe%20Desta`
    );
  });

  it('parses to the same pin with any appended suffix', () => {
    fc.assert(
      fc.property(pins, suffixes, (pin, suffix) => {
        const url = buildCoordinatesLink(SERVER_URL, pin) + suffix;
        expect(parseDeepLink(url)).toEqual({ type: 'pin', ...pin });
      }),
      SEED
    );
  });

  it('parses to the same pin in the app scheme', () => {
    fc.assert(
      fc.property(pins, pin => {
        const link = { type: 'pin', ...pin };
        expect(parseDeepLink(buildAppLink(link))).toEqual(link);
      }),
      SEED
    );
  });

  it('truncates a label without splitting a surrogate pair', () => {
    const label = `${'a'.repeat(119)}🌵`;
    const url = buildCoordinatesLink(SERVER_URL, { lat: 1, lon: 2, label });
    expect(parseDeepLink(url).label).toBe('a'.repeat(119));
  });

  it.each([
    ['https://maps.example.com/p?fbclid=1#32.2,-110.9,100%', '100%'],
    ['https://maps.example.com/p/#32.2%2C-110.9%2CA,%20B', 'A, B'],
  ])('parses %s', (url, label) => {
    expect(parseDeepLink(url)).toEqual({
      type: 'pin',
      lat: 32.2,
      lon: -110.9,
      label,
    });
  });
});

describe('geo URIs', () => {
  it.each([
    ['geo:32.2,-110.9', undefined],
    ['geo:32.2,-110.9.', undefined],
    ['geo:32.2,-110.9?z=11', undefined],
    ['geo:32.2,-110.9,728;crs=wgs84;u=35', undefined],
    ['geo://32.2,%20-110.9', undefined],
    ['geo:0,0?q=32.2,-110.9', undefined],
    ['geo:0,0?q=32.2,-110.9(Cafe+Desta)', 'Cafe Desta'],
    ['geo:1,2?z=9&q=32.2%2C-110.9%20(A%26W%20(east))', 'A&W (east)'],
  ])('parses %s as a pin', (url, label) => {
    expect(parseDeepLink(url)).toEqual({
      type: 'pin',
      lat: 32.2,
      lon: -110.9,
      label,
    });
  });

  it('parses an address at 0,0 as a search with no center', () => {
    expect(parseDeepLink('geo:0,0?q=120%20Main%20St%0ASpringfield')).toEqual({
      type: 'search',
      query: '120 Main St, Springfield',
    });
  });

  it('centers a search on the position in the path', () => {
    expect(parseDeepLink('geo:32.2,-110.9?q=gas+station')).toEqual({
      type: 'search',
      query: 'gas station',
      center: [-110.9, 32.2],
    });
  });
});

describe('invalid links', () => {
  it.each([
    '',
    'not a link',
    'geo:0,0',
    'geo:0,0?q=95,10',
    'ftp://maps.example.com/r/aB3dE5gH7j',
    'https://maps.example.com/',
    'https://maps.example.com/r/',
    'https://maps.example.com/p',
    'https://maps.example.com/p#91,0',
    'https://maps.example.com/p#32.2',
  ])('returns null for "%s"', url => {
    expect(parseDeepLink(url)).toBeNull();
  });

  it('never throws', () => {
    const prefixes = fc.constantFrom('geo:', 'geo:0,0?q=', 'https://a/p#1,2,');
    fc.assert(
      fc.property(prefixes, fc.string({ unit: 'binary' }), (prefix, text) => {
        expect(() => parseDeepLink(`${prefix}%E0${text}`)).not.toThrow();
      }),
      SEED
    );
  });
});

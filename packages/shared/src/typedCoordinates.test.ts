import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCoordinates } from './formatting';
import { coordinatesSchema } from './geometry';
import { parseTypedCoordinates } from './typedCoordinates';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };

function buildExpected(lat, lon) {
  return { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) };
}

function formatArcSeconds(arcSeconds, positiveLetter, negativeLetter) {
  const total = Math.abs(arcSeconds);
  const degrees = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  const letter = arcSeconds < 0 ? negativeLetter : positiveLetter;
  return `${degrees}°${minutes}'${total % 60}"${letter}`;
}

describe('parseTypedCoordinates', () => {
  it.each([
    '32.2225, -110.9700',
    '32.2225,-110.97',
    '  32.2225   -110.97\n',
    '(32.2225, −110.97)',
    '+32.2225°, -110.97°',
    '32.2225° N, 110.97° W',
    '32.2225n 110.97w',
    'N 32.2225, W 110.97',
    'Lat: 32.2225, Long: -110.97',
    '[-110.97, 32.2225]',
    `32°13'21"N 110°58'12"W`,
    '32° 13′ 21″ N, 110° 58′ 12″ W',
    '32°13’21.0”N 110°58’12.0”W',
    `32°13'21''N 110°58'12''W`,
    `110°58'12"W 32°13'21"N`,
    `32°13'21", -110°58'12"`,
    `N32° 13.350' W110° 58.200'`,
    '32 13 21 N 110 58 12 W',
  ])('parses %j', text => {
    expect(parseTypedCoordinates(text)).toEqual(
      buildExpected(32.2225, -110.97)
    );
  });

  it.each([
    '',
    '7 11',
    '12 N 34 W',
    '120 N 4th St.',
    '85701-1234',
    '520.370.7000',
    '32.2225',
    '95.0, -110.97',
    '32.2225, -190.0',
    `32°60'21"N 110°58'12"W`,
    '32.2N 110.9N',
    '32.2E 11.9W',
  ])('returns null for %j', text => {
    expect(parseTypedCoordinates(text)).toBeNull();
  });

  it('parses the coordinates that the app displays', () => {
    fc.assert(
      fc.property(
        fc.double({ min: -90, max: 90, noNaN: true }),
        fc.double({ min: -180, max: 180, noNaN: true }),
        (lat, lon) => {
          expect(
            parseTypedCoordinates(formatCoordinates({ lat, lon }))
          ).toEqual(buildExpected(lat, lon));
        }
      ),
      PROPERTY_OPTIONS
    );
  });

  it('parses degrees, minutes and seconds in every hemisphere', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -90 * 3600, max: 90 * 3600 }),
        fc.integer({ min: -180 * 3600, max: 180 * 3600 }),
        (latSeconds, lonSeconds) => {
          const text = `${formatArcSeconds(latSeconds, 'N', 'S')} ${formatArcSeconds(lonSeconds, 'E', 'W')}`;
          expect(parseTypedCoordinates(text)).toEqual(
            buildExpected(latSeconds / 3600, lonSeconds / 3600)
          );
        }
      ),
      PROPERTY_OPTIONS
    );
  });

  it('returns null or valid coordinates for any text', () => {
    const character = fc.constantFrom(...`0123456789 .,-°'"NSEW`);
    fc.assert(
      fc.property(fc.string({ unit: character, maxLength: 30 }), text => {
        const coordinates = parseTypedCoordinates(text);
        expect(() =>
          coordinatesSchema.nullable().parse(coordinates)
        ).not.toThrow();
      }),
      PROPERTY_OPTIONS
    );
  });
});

// Reading traces as they are saved, and the errors for malformed ones.
import { expect, test } from 'vitest';
import { parseTrace } from './parseTrace';

const HEADER = 'timestampMs,lat,lon,accuracyM,speedMps,headingDeg';
const ROW = '1000,32.2,-110.9,5,,';
const TRACE = `${HEADER}\n${ROW}\n`;

test.each([
  ['a plain file', TRACE],
  ['a byte order mark and CRLF', `\uFEFF${TRACE.replaceAll('\n', '\r\n')}`],
  ['UTF-16', Buffer.from(`\uFEFF${TRACE}`, 'utf16le')],
  ['semicolons', TRACE.replaceAll(',', ';')],
  ['spaces and empty rows', `\n${TRACE.replaceAll(',', ' , ')},,,,,\n\n`],
  [
    'reordered and extra columns',
    'Lon,Lat,note,timestampMs,accuracyM,speedMps,headingDeg\n-110.9,32.2,x,1000,5,,',
  ],
])('%s gives the same fix', (_name, csv) => {
  expect(parseTrace(csv)).toEqual([
    {
      timestampMs: 1000,
      lat: 32.2,
      lon: -110.9,
      accuracyM: 5,
      speedMps: null,
      headingDeg: null,
    },
  ]);
});

test.each([
  ['', /^line 1: expected the header/],
  [ROW, /^line 1: expected the header/],
  [HEADER, /^line 2: expected at least one fix/],
  [`${TRACE}\n2000,north,-110.9,5,,`, /^line 4: lat must be a number.*"north"/],
  [`${TRACE}2000,32.2,-110.9,,,`, /^line 3: accuracyM must be a number/],
  [`${TRACE}2000,132.2,-110.9,5,,`, /^line 3: lat is out of range/],
  [`${TRACE}2000,32.2,-110.9`, /^line 3: expected 6 fields, received 3/],
  [
    `${TRACE}1700000000000,32.2,-110.9,5,,`,
    /^line 3: timestampMs must be within/,
  ],
  [`${TRACE}2000,"32.2,-110.9,5,,`, /line 3/],
])('%j is rejected with %s', (csv, expectedMessage) => {
  expect(() => parseTrace(csv)).toThrow(expectedMessage);
});

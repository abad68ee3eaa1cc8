// Parsing and display of route numbers.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRoadRef, parseRoadRef, parseRoadRefs } from './roadRefs';
import { US_STATE_NAMES } from './usStates';

test.each([
  ['I 280', 'interstate', 'I-280'],
  ['I-35 south', 'interstate', 'I-35 South'],
  ['I 35E', 'interstate', 'I-35E'],
  ['I 10 BL', 'interstate', 'I-10 Business'],
  ['I H-1', 'interstate', 'I-H-1'],
  ['US 101', 'us', 'US-101'],
  ['US 1 Alt N', 'us', 'US-1 Alternate North'],
  ['AZ 77', 'state', 'AZ-77'],
  ['NM302', 'state', 'NM-302'],
  ['FL A1A', 'state', 'FL-A1A'],
  ['MI 14', 'state', 'M-14'],
  ['MO AA', 'state', 'MO-AA'],
  ['Loop 375 East', 'state', 'Loop 375 East'],
  ['CO 7', 'state', 'CO-7'],
  ['Co7010', 'county', 'CR-7010'],
  ['CTH K', 'county', 'CR-K'],
])(
  '"%s" is on the %s network, displayed as "%s"',
  (text, network, expectedText) => {
    const ref = parseRoadRef(text);
    expect([ref.network, formatRoadRef(ref)]).toEqual([network, expectedText]);
  }
);

test.each([
  '',
  'Phoenix',
  '22nd Street',
  'Terminal 2',
  'I 70 Exit 53',
  'I Street',
])('"%s" is no route number', text => {
  expect(parseRoadRef(text)).toBeNull();
});

test('a ref tag lists its route numbers in order', () => {
  expect(parseRoadRefs('US 1; US 50;Scenic;VA 7').map(formatRoadRef)).toEqual([
    'US-1',
    'US-50',
    'VA-7',
  ]);
});

test('the display form parses back to the same ref', () => {
  const textArbitrary = fc
    .tuple(
      fc.constantFrom(
        'I',
        'US',
        'SR',
        'CR',
        'FM',
        'Loop',
        ...Object.keys(US_STATE_NAMES)
      ),
      fc.stringMatching(
        /^ [1-9]\d{0,3}[A-Z]?( Bus| Alt| Truck)?( North| West)?$/
      )
    )
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(textArbitrary, text => {
      const ref = parseRoadRef(text);
      expect(parseRoadRef(formatRoadRef(ref))).toEqual(ref);
    }),
    { seed: 1 }
  );
});

// Names and numbers as a US driver says them.
import { parseRoadRef, US_STATE_NAMES } from '@throughline/shared';
import { expect, test } from 'vitest';
import { pronounceName, pronounceRoadRef } from './pronunciation';

test.each([
  ['CT 145', 'Connecticut one forty-five'],
  ['I 280', 'Interstate two eighty'],
  ['US 101', 'U S one oh one'],
  ['I 5 North', 'Interstate five North'],
  ['I 35E', 'Interstate thirty-five E'],
  ['GA 400', 'Georgia four hundred'],
  ['FM 1960', 'F M nineteen sixty'],
  ['Loop 1604', 'Loop sixteen oh four'],
  ['CR 2000', 'County Road two thousand'],
  ['SR 99', 'State Route ninety-nine'],
  ['FL A1A', 'Florida A one A'],
  ['M-14', 'M fourteen'],
  ['US 1 Bus', 'U S one Business'],
])('the ref "%s" is "%s"', (text, expectedText) => {
  expect(pronounceRoadRef(parseRoadRef(text))).toBe(expectedText);
});

test("no state's postal code is left for the speech engine to guess", () => {
  for (const code of Object.keys(US_STATE_NAMES)) {
    expect(pronounceRoadRef(parseRoadRef(`${code} 9`))).toMatch(
      /^([A-Z][a-z].*|M|K|D C) nine$/
    );
  }
});

test.each([
  ['Oak Ct', 'Oak Court'],
  ['St. Charles St', 'Saint Charles Street'],
  ['Dr. King Jr Dr', 'Doctor King Junior Drive'],
  ['N Main St', 'North Main Street'],
  ['N Street NW', 'N Street Northwest'],
  ['E St', 'E Street'],
  ['W E St', 'West E Street'],
  ['Avenue N', 'Avenue N'],
  ['N St Clair St', 'North Saint Clair Street'],
  ['Port St. Lucie Blvd', 'Port Saint Lucie Boulevard'],
  ['Main St Bridge', 'Main Street Bridge'],
  ['14th St Viaduct', '14th Street Viaduct'],
  ['Ft Lowell Rd', 'Fort Lowell Road'],
  ['Old US 80', 'Old U S eighty'],
  ['Hwy 99', 'Highway ninety-nine'],
  ['W 1300 S', 'West thirteen hundred South'],
  ['Harry S Truman Dr', 'Harry S Truman Drive'],
  ['Main St/Oak Ave', 'Main Street, Oak Avenue'],
  ['Main St & 5th Ave', 'Main Street and 5th Avenue'],
  ['North la Cañada Drive', 'North la Cañada Drive'],
])('the name "%s" is "%s"', (name, expectedText) => {
  expect(pronounceName(name)).toBe(expectedText);
});

// Street name abbreviations.
import { expect, test } from 'vitest';
import { abbreviateStreetName } from './roadNames';

test.each([
  ['West River Road', 'W River Rd'],
  ['North Broadway', 'N Broadway'],
  ['Connecticut Avenue Northwest', 'Connecticut Ave NW'],
  ['North Street', 'North St'],
  ['South Street Northeast', 'South St NE'],
  ['Avenue North', 'Avenue North'],
  ['Court Street', 'Court St'],
  ['Avenue of the Americas', 'Avenue of the Americas'],
  ['  East  22nd Street ', 'E 22nd St'],
  ['W River Rd', 'W River Rd'],
  ['350 East Congress Street', '350 E Congress St'],
  ['12–14 North Street', '12–14 North St'],
  ['100 Avenue', '100 Ave'],
  ['West', 'West'],
  ['', ''],
])('"%s" is displayed as "%s"', (name, expectedText) => {
  expect(abbreviateStreetName(name)).toBe(expectedText);
});

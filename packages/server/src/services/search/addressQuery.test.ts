import { expect, it } from 'vitest';
import { normalizeAddress, relaxAddress } from './addressQuery';

it.each([
  ['120 main st #225, springfield', '120 main st, springfield'],
  ['120 Main Street, Apt 11', '120 Main Street'],
  ['120 MAIN ST APT. #4-B SPRINGFIELD', '120 MAIN ST SPRINGFIELD'],
  ['120 Main St Suite 200, Lyons, KS', '120 Main St, Lyons, KS'],
  ['120 Main St Bldg C Unit B12', '120 Main St'],
  ['120 Main St, 2nd Floor', '120 Main St'],
  ['120 Main St apt', '120 Main St'],
  ['Apt 4, 120 Main St', '120 Main St'],
  ['120 Main St, Lyons, KS 67554-1234, USA', '120 Main St, Lyons, KS 67554'],
  ['120 Main St Lyons KS 67554 1234', '120 Main St Lyons KS 67554'],
  ['120 Main St Lyons KS 675541234', '120 Main St Lyons KS 67554'],
  ['120 1/2 Main St', '120 Main St'],
  ['120½ Main St', '120 Main St'],
  ['120 Main St\nSpringfield', '120 Main St, Springfield'],
])('normalizes %j', (query, expectedAddress) => {
  expect(normalizeAddress(query)).toBe(expectedAddress);
});

it.each([
  '120 Main St, Miami, FL 33101',
  '120 Market St, Ste. Genevieve, MO',
  '120 Unity Ave',
  '120 Avenue B',
  '29 1/2 Road',
  'Suite 16 Salon',
  'Pizza #1',
  'Toys R Us',
  'Carpet USA',
])('leaves %j unchanged', query => {
  expect(normalizeAddress(query)).toBe(query);
});

it.each([
  ['120 Main St, Lyons, KS 67554', '120 Main St, 67554', 'KS'],
  ['120 main st lyons kansas', '120 main st lyons', 'KS'],
  ['120 Main St, Elkins, West Virginia', '120 Main St Elkins', 'WV'],
])('relaxes %j', (address, query, stateCode) => {
  expect(relaxAddress(address)).toEqual({ query, stateCode });
});

it('does not relax an address without a state', () => {
  expect(relaxAddress('120 Main St, Lyons')).toBeUndefined();
});

import { createExpression } from '@maplibre/maplibre-gl-style-spec';
import { abbreviateStreetName } from '@throughline/shared';
import { expect, it } from 'vitest';
import { STREET_NAME } from './streetName';

function evaluateLabel(properties) {
  const { value } = createExpression(STREET_NAME, 'text-field');
  return value.evaluateWithoutErrorHandling({ zoom: 15 }, { properties });
}

it.each([
  'West River Road',
  'North La Cholla Boulevard',
  'North Street',
  'East Broadway',
  'Broadway',
  'Avenue of the Americas',
  'Pennsylvania Avenue Northwest',
  'Rhode Island Avenue Northeast',
  'Court Street',
])('labels "%s" as the instructions write it', name => {
  expect(evaluateLabel({ name })).toBe(abbreviateStreetName(name));
});

it("reads tilemaker's name attribute", () => {
  expect(evaluateLabel({ 'name:latin': 'Oak Court' })).toBe('Oak Ct');
});

it('has no label for an unnamed road', () => {
  expect(evaluateLabel({})).toBe('');
});

import { expect, test } from 'vitest';
import { getPlaceIconName } from './placeIcons';

test('a listed kind has its own icon', () => {
  expect(getPlaceIconName('service', 'Motel')).toBe('lodging');
});

test.each(['Self storage', undefined])(
  'the kind %s has the icon of its category',
  kind => {
    expect(getPlaceIconName('service', kind)).toBe('service');
  }
);

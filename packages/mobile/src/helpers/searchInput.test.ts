import { describe, expect, it } from '@jest/globals';
import { toggleCategory } from './searchInput';

describe('toggleCategory', () => {
  it('fills an empty field with the name of the category', () => {
    expect(toggleCategory({ query: ' ' }, 'grocery')).toEqual({
      query: 'Groceries',
      category: 'grocery',
    });
  });

  it('keeps typed text', () => {
    expect(toggleCategory({ query: 'station' }, 'gas')).toEqual({
      query: 'station',
      category: 'gas',
    });
  });

  it('replaces the name that another chip filled in', () => {
    expect(toggleCategory({ query: 'Gas', category: 'gas' }, 'retail')).toEqual(
      { query: 'Retail', category: 'retail' }
    );
  });

  it('clears the name along with its category', () => {
    expect(toggleCategory({ query: 'Gas', category: 'gas' }, 'gas')).toEqual({
      query: '',
    });
  });
});
